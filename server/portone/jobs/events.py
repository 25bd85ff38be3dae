from collections.abc import Sequence

from sqlalchemy import bindparam, insert

from portone.core.database import Record, Transaction
from portone.core.sql import NOW
from portone.events.publisher import NOTIFY, encode_envelope, publish_change
from portone.events.schemas import ChangeEvent, Topic
from portone.jobs.models import JobEventKind, JobEventModel
from portone.notifications.outbox import INSERT_NOTIFICATIONS, Notification, build_outbox_parameters

INSERT_JOB_EVENT = insert(JobEventModel).values(
    job_id=bindparam("event_job_id"), kind=bindparam("event_kind"), created_at=NOW
)
RECORD_JOB_EVENT = NOTIFY.add_cte(INSERT_JOB_EVENT.cte(), INSERT_NOTIFICATIONS.cte())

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
    JobEventKind.DUVRI_ACKNOWLEDGED: (*CARD_TOPICS, Topic.BUILDINGS),
    JobEventKind.CHECKED_IN: VISIT_TOPICS,
    JobEventKind.CHECKED_OUT: VISIT_TOPICS,
    JobEventKind.VISIT_AUTO_CLOSED: VISIT_TOPICS,
    JobEventKind.UPDATE_POSTED: (*CARD_TOPICS, Topic.UPDATES),
    JobEventKind.STATEMENT_SUBMITTED: (*CARD_TOPICS, Topic.STATEMENT),
    JobEventKind.STATEMENT_RETURNED: (*CARD_TOPICS, Topic.STATEMENT),
    JobEventKind.CLOSED: (*STATUS_TOPICS, Topic.STATEMENT),
}


async def record_job_event(
    transaction: Transaction, job: Record, kind: JobEventKind, notifications: Sequence[Notification] = ()
) -> None:
    """Write the event and its notifications, and tell both parties' sockets, all in `transaction`."""
    change = ChangeEvent(topics=list(TOPICS_BY_KIND[kind]), job_id=job.id)
    parameters = {
        **build_outbox_parameters(transaction, notifications),
        "event_job_id": job.id,
        "event_kind": kind,
        "payload": encode_envelope([job.admin_id, job.supplier_id], change),
    }
    await transaction.execute(RECORD_JOB_EVENT, parameters)


async def publish_job_change(transaction: Transaction, job: Record, *topics: Topic) -> None:
    await publish_change(transaction, [job.admin_id, job.supplier_id], topics, job.id)
