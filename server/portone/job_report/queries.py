from uuid import UUID

from sqlalchemy import bindparam, func, select

from portone.accounts.models import Role
from portone.accounts.sessions import Context
from portone.core.sql import build_in_condition
from portone.duvri.models import DuvriAcknowledgementModel, DuvriVersionModel
from portone.job_report.content import EVENT_TEMPLATES, AcknowledgedDuvri, JobReportContent, OfferEvent
from portone.jobs.access import get_job_row
from portone.jobs.detail import get_job_document
from portone.jobs.models import JobEventModel, JobModel
from portone.jobs.schemas import Job
from portone.reports.queries import get_report
from portone.statements.queries import get_statement
from portone.updates.models import UpdateModel
from portone.updates.queries import SELECT_VISIBLE_UPDATES
from portone.updates.schemas import Update
from portone.visits.models import VisitModel
from portone.visits.queries import SELECT_JOB_VISITS
from portone.visits.schemas import Visit

SELECT_OFFER_EVENTS = (
    select(
        JobEventModel.kind,
        JobEventModel.created_at,
        func.coalesce(JobModel.supplier_company, JobModel.supplier_name).label("supplier_label"),
        JobModel.decline_reason,
        JobModel.cancel_reason,
    )
    .join_from(JobEventModel, JobModel)
    .where(
        JobEventModel.job_id.in_(bindparam("job_ids", expanding=True)),
        build_in_condition(JobEventModel.kind, *EVENT_TEMPLATES),
    )
    # A decline is recorded after the offer to the backup supplier that it causes, hence `attempt` first.
    .order_by(JobModel.attempt, JobEventModel.id)
)
SELECT_ACKNOWLEDGED_DUVRIS = (
    select(DuvriVersionModel, DuvriAcknowledgementModel.ack_at)
    .join_from(DuvriAcknowledgementModel, DuvriVersionModel)
    .where(DuvriAcknowledgementModel.job_id == bindparam("job_id"))
    .order_by(DuvriAcknowledgementModel.ack_at)
)
SELECT_VISITS = SELECT_JOB_VISITS.order_by(VisitModel.check_in_at)
SELECT_UPDATES = SELECT_VISIBLE_UPDATES.order_by(UpdateModel.created_at, UpdateModel.id)


async def get_job_report_content(context: Context, job_id: UUID) -> JobReportContent:
    job = Job.model_validate_json(await get_job_document(context, job_id))
    # A supplier's `attempts` is empty, which keeps other suppliers' offers out of that copy.
    job_ids = [attempt.id for attempt in job.attempts] or [job_id]
    parameters = {"job_id": job_id, "now": context.now}
    offer_events = await context.fetch_all(SELECT_OFFER_EVENTS, {"job_ids": job_ids})
    acknowledged_duvris = await context.fetch_all(SELECT_ACKNOWLEDGED_DUVRIS, parameters)
    return JobReportContent(
        job=job.model_copy(update={"access_notes": None}),
        is_admin_copy=context.caller.role == Role.ADMIN,
        generated_at=context.now,
        offer_events=[OfferEvent.model_validate(row) for row in offer_events],
        acknowledged_duvris=[AcknowledgedDuvri.model_validate(row) for row in acknowledged_duvris],
        visits=[Visit.model_validate(row) for row in await context.fetch_all(SELECT_VISITS, parameters)],
        updates=[Update.model_validate(row) for row in await context.fetch_all(SELECT_UPDATES, parameters)],
        report=await get_report(context, await get_job_row(context, job_id)),
        statement=await get_statement(context, job_id) if job.statement else None,
    )
