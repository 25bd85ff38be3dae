"""Publishes events to every API process. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select

from portone.core.database import Transaction
from portone.events.schemas import ChangeEvent, Envelope, PendingPushSignal, Topic

CHANNEL = "portone_events"
# A NOTIFY payload holds 8,000 bytes.
MAX_RECIPIENTS_PER_ENVELOPE = 100

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload", type_=Text)))


def encode_envelope(recipient_ids: list[UUID], event: ChangeEvent | PendingPushSignal | None) -> str:
    message = event.model_dump_json(by_alias=True) if event else None
    return Envelope(recipient_ids=recipient_ids, message=message).model_dump_json()


async def publish_change(
    transaction: Transaction, user_ids: Iterable[UUID], topics: Iterable[Topic], job_id: UUID | None = None
) -> None:
    await publish_event(transaction, user_ids, ChangeEvent(topics=list(topics), job_id=job_id))


async def publish_event(
    transaction: Transaction, recipient_ids: Iterable[UUID], event: ChangeEvent | PendingPushSignal
) -> None:
    unique_ids = list(set(recipient_ids))
    for start in range(0, len(unique_ids), MAX_RECIPIENTS_PER_ENVELOPE):
        payload = encode_envelope(unique_ids[start : start + MAX_RECIPIENTS_PER_ENVELOPE], event)
        await transaction.execute(NOTIFY, {"payload": payload})


async def publish_sign_out(transaction: Transaction, session_id: UUID) -> None:
    await transaction.execute(NOTIFY, {"payload": encode_envelope([session_id], None)})
