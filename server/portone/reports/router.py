from fastapi import APIRouter

from portone.accounts.dependencies import MemberContext, SupplierContext
from portone.core.paging import Page
from portone.core.path_parameters import JobId, LineId
from portone.jobs.access import get_job_row
from portone.reports import queries, service
from portone.reports.schemas import MaterialSuggestion, Report, ReportLine, ReportLineInput

router = APIRouter(tags=["reports"])


@router.get("/jobs/{jobId}/report")
async def get_report(context: MemberContext, job_id: JobId) -> Report:
    return await queries.get_report(context, await get_job_row(context, job_id))


@router.put("/jobs/{jobId}/report-lines/{lineId}")
async def save_report_line(
    context: SupplierContext, job_id: JobId, line_id: LineId, body: ReportLineInput
) -> ReportLine:
    return await service.save_line(context, job_id, line_id, body)


@router.delete("/jobs/{jobId}/report-lines/{lineId}", status_code=204)
async def delete_report_line(context: SupplierContext, job_id: JobId, line_id: LineId) -> None:
    await service.delete_line(context, job_id, line_id)


@router.get("/material-suggestions")
async def list_material_suggestions(context: SupplierContext) -> Page[MaterialSuggestion]:
    """The materials that the caller used most recently, each with its last unit and price."""
    return await queries.list_material_suggestions(context)
