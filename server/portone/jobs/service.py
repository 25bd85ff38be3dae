"""What the two parties do to an offer. Each function returns early if its request is a replay."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction
from portone.core.errors import ConflictError, NotFoundError
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.jobs import messages
from portone.jobs.access import get_job_row, lock_job, update_job
from portone.jobs.events import record_job_event
from portone.jobs.models import OPEN_STATUSES, CancelCause, JobEventKind, JobModel, JobStatus
from portone.jobs.offers import JobIdTakenError, create_next_offer, lock_job_for_dispatch
from portone.jobs.schemas import ReassignInput
from portone.jobs.transitions import JobAction, check_transition
from portone.visits.closing import close_visit_of_cancelled_job

ARRIVAL_REPLAY_WINDOW = timedelta(minutes=1)
EVENT_KINDS_BY_CANCEL_CAUSE = {
    CancelCause.ADMIN: JobEventKind.CANCELLED,
    CancelCause.REASSIGNED: JobEventKind.REASSIGNED,
    CancelCause.TIMEOUT: JobEventKind.TIMED_OUT,
}


async def mark_job_seen(context: Context, job_id: UUID) -> None:
    job = await lock_job(context, job_id)
    if job.status == JobStatus.OFFERED and job.seen_at is None:
        job = await update_job(context, job, seen_at=context.now)
        await record_job_event(context, job, JobEventKind.SEEN)


async def accept_job(context: Context, job_id: UUID, arrival_minutes: int | None) -> None:
    job = await lock_job(context, job_id)
    if job.accepted_at is not None and job.status != JobStatus.CANCELLED:
        return
    job = await update_job(
        context,
        job,
        status=check_transition(job, JobAction.ACCEPT),
        seen_at=job.seen_at or context.now,
        accepted_at=context.now,
        arrival_at=compute_arrival_time(context.now, arrival_minutes),
        offer_expires_at=None,
    )
    await record_job_event(context, job, JobEventKind.ACCEPTED, messages.build_accept_messages(job))


async def set_arrival(context: Context, job_id: UUID, arrival_minutes: int | None) -> None:
    job = await lock_job(context, job_id)
    check_transition(job, JobAction.SET_ARRIVAL)
    arrival_at = compute_arrival_time(context.now, arrival_minutes)
    if is_same_estimate(arrival_at, job.arrival_at):
        return
    job = await update_job(context, job, arrival_at=arrival_at)
    await record_job_event(context, job, JobEventKind.ARRIVAL_CHANGED, messages.build_arrival_messages(job))


async def decline_job(context: Context, job_id: UUID, reason: str) -> None:
    job, backups = await lock_job_for_dispatch(context, await get_job_row(context, job_id))
    if job.declined_at is not None:
        return
    job = await update_job(
        context,
        job,
        status=check_transition(job, JobAction.DECLINE),
        decline_reason=reason,
        seen_at=job.seen_at or context.now,
        declined_at=context.now,
        closed_at=context.now,
        offer_expires_at=None,
    )
    next_job = await create_next_offer(context, job, backups) if backups else None
    await record_job_event(context, job, JobEventKind.DECLINED, messages.build_decline_messages(job, next_job))


async def cancel_job(context: Context, job_id: UUID, reason: str | None) -> None:
    job = await lock_job(context, job_id)
    if job.status == JobStatus.CANCELLED and job.is_latest:
        return
    check_transition(job, JobAction.CANCEL)
    await withdraw_job(context, job, CancelCause.ADMIN, reason)


async def reassign_job(context: Context, job_id: UUID, reassignment: ReassignInput) -> None:
    job, suppliers = await lock_job_for_dispatch(context, await get_job_row(context, job_id), reassignment.supplier_id)
    existing = await context.fetch_optional(select(JobModel.previous_job_id).where(JobModel.id == reassignment.id))
    if existing is not None and existing.previous_job_id == job.id:
        return
    if existing is not None:
        raise JobIdTakenError
    check_transition(job, JobAction.REASSIGN)
    if job.status == JobStatus.ACTIVE and reassignment.expected_status not in (None, JobStatus.ACTIVE):
        raise ConflictError("job_active", f"{messages.get_supplier_label(job)} has just accepted this job.")

    if not suppliers or suppliers[0].id != reassignment.supplier_id:
        raise NotFoundError("supplier")
    if job.status in OPEN_STATUSES:
        job = await withdraw_job(context, job, CancelCause.REASSIGNED)
    await create_next_offer(context, job, suppliers, reassignment.id)
    # A job that was already finished gets no event of its own, but its attempts and actions have changed.
    await publish_change(context, [job.admin_id], [Topic.JOB], job.id)


async def withdraw_job(transaction: Transaction, job: Record, cause: CancelCause, reason: str | None = None) -> Record:
    """Cancel the locked `job`. A supplier who had already declined it is not notified."""
    was_open = job.status in OPEN_STATUSES
    job = await update_job(
        transaction,
        job,
        status=JobStatus.CANCELLED,
        cancel_cause=cause,
        cancel_reason=reason,
        closed_at=transaction.now,
        offer_expires_at=None,
    )
    await close_visit_of_cancelled_job(transaction, job)
    notifications = messages.build_cancel_messages(job) if was_open else []
    await record_job_event(transaction, job, EVENT_KINDS_BY_CANCEL_CAUSE[cause], notifications)
    return job


def compute_arrival_time(now: datetime, arrival_minutes: int | None) -> datetime | None:
    return now + timedelta(minutes=arrival_minutes) if arrival_minutes else None


def is_same_estimate(first: datetime | None, second: datetime | None) -> bool:
    if first is None or second is None:
        return first is second
    return abs(first - second) < ARRIVAL_REPLAY_WINDOW
