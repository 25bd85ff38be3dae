"""Sweeps of the outbox. A row is deleted only after its delivery, so each goes out at least once."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, func, select, true, update

from portone.accounts.models import SessionModel, UserModel
from portone.core.database import Record, Transaction
from portone.core.runtime import Runtime
from portone.events.schemas import PushEvent
from portone.notifications.mail import RecipientRejectedError
from portone.notifications.mail_format import render_mail
from portone.notifications.models import Channel, OutboxModel
from portone.notifications.pending_pushes import delete_expired_pushes
from portone.notifications.push import PushMessage

logger = structlog.get_logger()

PUSH_BATCH_SIZE = 500
MAIL_BATCH_SIZE = 20
MAX_RETRY_DELAY_SECONDS = 120


async def send_due_pushes(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        notifications = await lock_due_notifications(transaction, Channel.PUSH, PUSH_BATCH_SIZE)
        if not notifications:
            return
        messages = await build_push_messages(transaction, [row for row in notifications if row.is_enabled])
        if messages:
            await runtime.services.push_sender.send_messages(messages)
        await delete_notifications(transaction, notifications)


async def purge_pending_pushes(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        await delete_expired_pushes(transaction)


async def send_due_mail(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        notifications = await lock_due_notifications(transaction, Channel.MAIL, MAIL_BATCH_SIZE)
        outcomes = await asyncio.gather(*(try_sending_mail(runtime, row) for row in notifications))
        for notification, is_finished in zip(notifications, outcomes, strict=True):
            if is_finished:
                await delete_notifications(transaction, [notification])
            else:
                await schedule_retry(transaction, notification)


async def lock_due_notifications(transaction: Transaction, channel: Channel, batch_size: int) -> Sequence[Record]:
    return await transaction.fetch_all(
        select(
            OutboxModel,
            func.coalesce(UserModel.email, OutboxModel.email).label("recipient_email"),
            func.coalesce(UserModel.notifications_enabled, true()).label("is_enabled"),
        )
        .outerjoin(UserModel, UserModel.id == OutboxModel.user_id)
        .where(OutboxModel.channel == channel, OutboxModel.next_attempt_at <= transaction.now)
        .order_by(OutboxModel.next_attempt_at, OutboxModel.id)
        .limit(batch_size)
        .with_for_update(of=OutboxModel, skip_locked=True)
    )


async def build_push_messages(transaction: Transaction, notifications: Sequence[Record]) -> list[PushMessage]:
    sessions = await transaction.fetch_all(
        select(SessionModel).where(
            SessionModel.user_id.in_({row.user_id for row in notifications}),
            SessionModel.push_token.is_not(None),
            SessionModel.expires_at > transaction.now,
        )
    )
    return [
        PushMessage(
            session.id,
            session.push_token,
            PushEvent(id=row.message_id, title=row.title, body=row.body, job_id=row.job_id),
        )
        for row in notifications
        for session in sessions
        if session.user_id == row.user_id
    ]


async def try_sending_mail(runtime: Runtime, notification: Record) -> bool:
    """Return False if `notification` needs another attempt."""
    if not notification.is_enabled:
        return True
    try:
        message = render_mail(notification, runtime.settings.public_url, runtime.services.clock.get_time())
        await runtime.services.mail_sender.send_mail(message)
    except RecipientRejectedError as error:
        logger.warning("mail_rejected", message_id=str(notification.message_id), reason=str(error))
    except Exception as error:
        logger.warning("mail_deferred", message_id=str(notification.message_id), error_type=type(error).__name__)
        return False
    return True


async def schedule_retry(transaction: Transaction, notification: Record) -> None:
    attempt_count = notification.attempt_count + 1
    delay = timedelta(seconds=min(2**attempt_count, MAX_RETRY_DELAY_SECONDS))
    await transaction.execute(
        update(OutboxModel)
        .where(OutboxModel.id == notification.id)
        .values(attempt_count=attempt_count, next_attempt_at=transaction.now + delay)
    )


async def delete_notifications(transaction: Transaction, notifications: Sequence[Record]) -> None:
    await transaction.execute(delete(OutboxModel).where(OutboxModel.id.in_([row.id for row in notifications])))
