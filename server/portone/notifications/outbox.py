"""Queues notifications in the transaction that causes them. The worker delivers them."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, Text, bindparam, cast, column, func, insert, select

from portone.core.database import Parameters, Transaction
from portone.core.sql import NOW
from portone.notifications.models import Channel, OutboxModel


@dataclass(frozen=True, slots=True)
class Notification:
    channel: Channel
    user_id: UUID | None
    title: str
    body: str
    job_id: UUID | None = None
    email: str | None = None


NOTIFICATION_LIST = TypeAdapter(list[Notification])
COLUMN_NAMES = [field.name for field in fields(Notification)]

# The rows arrive as one JSON parameter, so that the statement is the same for any number of them.
NEW_ROWS = (
    func.json_to_recordset(cast(bindparam("notifications", type_=Text), JSON))
    .table_valued(*(column(name, OutboxModel.__table__.columns[name].type) for name in COLUMN_NAMES))
    .render_derived(with_types=True)
)
INSERT_NOTIFICATIONS = insert(OutboxModel).from_select([*COLUMN_NAMES, "next_attempt_at"], select(NEW_ROWS, NOW))


def build_outbox_parameters(transaction: Transaction, notifications: Sequence[Notification]) -> Parameters:
    return {"notifications": NOTIFICATION_LIST.dump_json(list(notifications)).decode(), "now": transaction.now}


async def enqueue_notifications(transaction: Transaction, notifications: Sequence[Notification]) -> None:
    if notifications:
        await transaction.execute(INSERT_NOTIFICATIONS, build_outbox_parameters(transaction, notifications))
