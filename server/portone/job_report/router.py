from fastapi import APIRouter, Response

from portone.accounts.dependencies import MemberCaller
from portone.core.path_parameters import JobId
from portone.core.runtime import RuntimeDependency
from portone.files.schemas import BINARY_SCHEMA
from portone.job_report import service

router = APIRouter(tags=["job report"])


@router.get(
    "/jobs/{jobId}/report.pdf",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {"schema": BINARY_SCHEMA}}}},
)
async def get_job_report_pdf(runtime: RuntimeDependency, caller: MemberCaller, job_id: JobId) -> Response:
    """The administrator's copy lists every offer of the job; a supplier's lists only that supplier's."""
    content = await service.load_content(runtime, caller, job_id)
    pdf = await service.render_pdf(runtime.services.file_storage, content)
    headers = {"Content-Disposition": f'attachment; filename="job-{content.job.number}-report.pdf"'}
    return Response(pdf, media_type="application/pdf", headers=headers)
