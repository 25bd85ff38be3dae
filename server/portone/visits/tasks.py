from datetime import timedelta

from sqlalchemy import update

from portone.core.database import Transaction
from portone.core.runtime import Runtime
from portone.jobs.messages import build_push
from portone.jobs.models import JobModel
from portone.notifications.outbox import enqueue_notifications
from portone.visits.closing import close_overdue_visits
from portone.visits.duration import MAX_VISIT_HOURS
from portone.visits.models import VisitModel

REMINDER_HOURS = 10


async def process_long_visits(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        await close_overdue_visits(transaction)
        await remind_suppliers_on_site(transaction)


async def remind_suppliers_on_site(transaction: Transaction) -> None:
    jobs = await transaction.fetch_all(
        update(VisitModel)
        .where(
            JobModel.id == VisitModel.job_id,
            VisitModel.check_out_at.is_(None),
            VisitModel.reminded_at.is_(None),
            VisitModel.check_in_at <= transaction.now - timedelta(hours=REMINDER_HOURS),
        )
        .values(reminded_at=transaction.now)
        .returning(JobModel.id, JobModel.supplier_id, JobModel.building_name)
    )
    body = (
        f"You checked in {REMINDER_HOURS} hours ago. Scan to check out, or the visit closes at {MAX_VISIT_HOURS} hours."
    )
    await enqueue_notifications(
        transaction, [build_push(job.supplier_id, job, f"Still at {job.building_name}?", body) for job in jobs]
    )
