"""Closes visits that no scan closed."""

from sqlalchemy import ColumnElement, func, update

from portone.core.database import Record, Transaction
from portone.events.schemas import Topic
from portone.jobs.events import publish_job_change, record_job_event
from portone.jobs.messages import build_push, format_job_label
from portone.jobs.models import JobEventKind, JobModel
from portone.visits.duration import AUTO_CLOSE_AT, IS_OVERDUE, MAX_VISIT_HOURS
from portone.visits.models import VisitModel


async def close_overdue_visits(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    jobs = await transaction.fetch_all(
        update(VisitModel)
        .where(IS_OVERDUE, JobModel.id == VisitModel.job_id, *conditions)
        .values(check_out_at=AUTO_CLOSE_AT, auto_closed=True)
        .returning(JobModel.id, JobModel.admin_id, JobModel.supplier_id, JobModel.number, JobModel.building_name),
        {"now": transaction.now},
    )
    for job in jobs:
        body = f"{format_job_label(job)}. There was no check-out within {MAX_VISIT_HOURS} hours."
        notifications = [
            build_push(user_id, job, "Visit closed automatically", body) for user_id in (job.admin_id, job.supplier_id)
        ]
        await record_job_event(transaction, job, JobEventKind.VISIT_AUTO_CLOSED, notifications)


async def close_visit_of_cancelled_job(transaction: Transaction, job: Record) -> None:
    if job.accepted_at is None:
        return
    await close_overdue_visits(transaction, VisitModel.job_id == job.id)
    was_on_site = await transaction.has_rows(
        update(VisitModel)
        .where(VisitModel.job_id == job.id, VisitModel.check_out_at.is_(None))
        # A check-in that won the race for the job's lock can be later than `now`.
        .values(check_out_at=func.greatest(VisitModel.check_in_at, transaction.now), closed_by_cancellation=True)
        .returning(VisitModel.id)
    )
    if was_on_site:
        await publish_job_change(transaction, job, Topic.VISITS, Topic.ATTENDANCE)
