from collections.abc import Iterable

from sqlalchemy import insert

from portone.core.database import Record, Transaction
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.jobs.models import JobEventKind, JobEventModel
from portone.notifications.outbox import Notification, enqueue_notifications

INSERT_JOB_EVENT = insert(JobEventModel).inline()

CARD_TOPICS = (Topic.JOB, Topic.JOBS)
# Building and supplier lists show counts of open and active jobs.
STATUS_TOPICS = (*CARD_TOPICS, Topic.BUILDINGS, Topic.SUPPLIERS)
VISIT_TOPICS = (*CARD_TOPICS, Topic.VISITS, Topic.ATTENDANCE)

TOPICS_BY_KIND = {
    JobEventKind.OFFERED: STATUS_TOPICS,
    JobEventKind.SEEN: CARD_TOPICS,
    JobEventKind.UNANSWERED: CARD_TOPICS,
    JobEventKind.ACCEPTED: (*CARD_TOPICS, Topic.SUPPLIERS),
    JobEventKind.DECLINED: STATUS_TOPICS,
    JobEventKind.ARRIVAL_CHANGED: CARD_TOPICS,
    JobEventKind.TIMED_OUT: STATUS_TOPICS,
    JobEventKind.REASSIGNED: STATUS_TOPICS,
    JobEventKind.CANCELLED: STATUS_TOPICS,
    JobEventKind.DUVRI_ACKNOWLEDGED: (Topic.JOB, Topic.BUILDINGS),
    JobEventKind.CHECKED_IN: VISIT_TOPICS,
    JobEventKind.CHECKED_OUT: VISIT_TOPICS,
    JobEventKind.VISIT_AUTO_CLOSED: VISIT_TOPICS,
    JobEventKind.UPDATE_POSTED: (Topic.JOB, Topic.UPDATES),
    JobEventKind.STATEMENT_SUBMITTED: (*CARD_TOPICS, Topic.STATEMENT),
    JobEventKind.STATEMENT_RETURNED: (*CARD_TOPICS, Topic.STATEMENT),
    JobEventKind.CLOSED: (*STATUS_TOPICS, Topic.STATEMENT),
}


async def record_job_event(
    transaction: Transaction, job: Record, kind: JobEventKind, notifications: Iterable[Notification] = ()
) -> None:
    """Write the event and its notifications, and tell both parties' sockets, all in `transaction`."""
    await transaction.execute(INSERT_JOB_EVENT, {"job_id": job.id, "kind": kind, "created_at": transaction.now})
    await enqueue_notifications(transaction, notifications)
    await publish_job_change(transaction, job, *TOPICS_BY_KIND[kind])


async def publish_job_change(transaction: Transaction, job: Record, *topics: Topic) -> None:
    await publish_change(transaction, [job.admin_id, job.supplier_id], topics, job.id)
