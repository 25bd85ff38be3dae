"""Queues notifications in the transaction that causes them. The worker delivers them."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert

from portone.core.database import Transaction
from portone.notifications.models import Channel, OutboxModel

INSERT_NOTIFICATION = insert(OutboxModel).inline()


@dataclass(frozen=True, slots=True)
class Notification:
    channel: Channel
    user_id: UUID | None
    title: str
    body: str
    job_id: UUID | None = None
    email: str | None = None


async def enqueue_notifications(transaction: Transaction, notifications: Iterable[Notification]) -> None:
    rows = [
        {
            "channel": notification.channel,
            "user_id": notification.user_id,
            "email": notification.email,
            "job_id": notification.job_id,
            "title": notification.title,
            "body": notification.body,
            "next_attempt_at": transaction.now,
        }
        for notification in notifications
    ]
    if rows:
        await transaction.execute(INSERT_NOTIFICATION, rows)
