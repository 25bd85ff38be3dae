"""The sweep of offer timers. It rechecks each job under its lock, so any number of workers can run it at once."""

from datetime import datetime

from sqlalchemy import or_, select

from portone.core.database import Record, Transaction
from portone.core.failures import log_failure
from portone.core.runtime import Runtime
from portone.core.sql import build_in_condition
from portone.jobs import messages
from portone.jobs.access import update_job
from portone.jobs.events import record_job_event
from portone.jobs.models import CancelCause, JobEventKind, JobModel, JobStatus
from portone.jobs.offers import create_next_offer, lock_job_for_dispatch
from portone.jobs.service import withdraw_job
from portone.notifications.outbox import enqueue_notifications

BATCH_SIZE = 200


async def process_due_offers(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        due_jobs = await transaction.fetch_all(
            select(JobModel.id, JobModel.admin_id, JobModel.fallback_supplier_ids)
            .where(
                build_in_condition(JobModel.status, JobStatus.OFFERED),
                or_(JobModel.offer_expires_at <= transaction.now, JobModel.reminder_due_at <= transaction.now),
            )
            .limit(BATCH_SIZE)
        )
    for due_job in due_jobs:
        try:
            async with runtime.begin_transaction() as transaction:
                await process_offer(transaction, due_job)
        except Exception as error:
            # The job stays due, and must not hold back the timers after it.
            log_failure("offer_timer_failed", error)


async def process_offer(transaction: Transaction, due_job: Record) -> None:
    job, backups = await lock_job_for_dispatch(transaction, due_job)
    is_expired = is_due(job.offer_expires_at, transaction.now)
    if job.status != JobStatus.OFFERED or not (is_expired or is_due(job.reminder_due_at, transaction.now)):
        return
    if is_expired and backups:
        await offer_to_backup(transaction, job, backups)
        return
    if job.offer_expires_at and not backups:
        # The links of all backups were removed, so the offer stays open.
        job = await update_job(transaction, job, offer_expires_at=None, fallback_supplier_ids=[])
    await report_unanswered_offer(transaction, job)


def is_due(time: datetime | None, now: datetime) -> bool:
    return time is not None and time <= now


async def offer_to_backup(transaction: Transaction, job: Record, backups: list[Record]) -> None:
    job = await withdraw_job(transaction, job, CancelCause.TIMEOUT)
    next_job = await create_next_offer(transaction, job, backups)
    await enqueue_notifications(transaction, messages.build_no_reply_messages(job, next_job))


async def report_unanswered_offer(transaction: Transaction, job: Record) -> None:
    job = await update_job(transaction, job, unanswered_at=transaction.now, reminder_due_at=None)
    notifications = [*messages.build_reminder_messages(job), *messages.build_no_reply_messages(job, None)]
    await record_job_event(transaction, job, JobEventKind.UNANSWERED, notifications)
