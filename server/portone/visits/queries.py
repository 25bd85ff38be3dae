from uuid import UUID

from sqlalchemy import bindparam, select

from portone.accounts.sessions import Context
from portone.core.database import Transaction
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.jobs.access import get_job_row
from portone.jobs.models import JobModel
from portone.visits.duration import CHECK_OUT_AT, DURATION_SECONDS, IS_AUTO_CLOSED, IS_ON_SITE
from portone.visits.models import VisitModel
from portone.visits.schemas import Visit

SELECT_VISITS = select(
    VisitModel.id,
    VisitModel.job_id,
    VisitModel.supplier_id,
    VisitModel.building_id,
    VisitModel.check_in_at,
    VisitModel.closed_by_cancellation,
    VisitModel.duvri_on_file,
    CHECK_OUT_AT.label("check_out_at"),
    DURATION_SECONDS.label("duration_seconds"),
    IS_AUTO_CLOSED.label("auto_closed"),
    JobModel.number.label("job_number"),
    JobModel.work_type,
    JobModel.building_name,
).join_from(VisitModel, JobModel)
SELECT_VISIT = SELECT_VISITS.where(VisitModel.id == bindparam("visit_id"))
SELECT_OPEN_VISIT = SELECT_VISITS.where(VisitModel.supplier_id == bindparam("user_id"), IS_ON_SITE)
SELECT_JOB_VISITS = SELECT_VISITS.where(VisitModel.job_id == bindparam("job_id"))
LIST_JOB_VISITS = PagedStatement(SELECT_JOB_VISITS, VisitModel.check_in_at, VisitModel.id)


async def get_visit(transaction: Transaction, visit_id: UUID) -> Visit:
    return Visit.model_validate(
        await transaction.fetch_one(SELECT_VISIT, {"visit_id": visit_id, "now": transaction.now})
    )


async def get_open_visit(context: Context) -> Visit | None:
    row = await context.fetch_optional(SELECT_OPEN_VISIT, {"user_id": context.caller.id, "now": context.now})
    return Visit.model_validate(row) if row else None


async def list_visits(context: Context, job_id: UUID, page: PageRequest) -> Page[Visit]:
    await get_job_row(context, job_id)
    return await LIST_JOB_VISITS.fetch_page(context, page, {"job_id": job_id, "now": context.now}, Visit.model_validate)
