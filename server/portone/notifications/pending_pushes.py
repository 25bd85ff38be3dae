"""Keeps each session's push messages until its device acknowledges them or they expire."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.models import SessionModel, UserModel
from portone.core.database import Transaction
from portone.core.sql import NOW
from portone.events.schemas import PushEvent
from portone.notifications.models import PendingPushModel

# Covers a reconnection, but not an app that is opened hours later.
PUSH_LIFETIME = timedelta(minutes=15)

# The worker repeats a batch if it stops before deleting the outbox rows.
INSERT_PUSH = insert(PendingPushModel).on_conflict_do_nothing()
SELECT_PUSHES = (
    select(
        PendingPushModel.message_id.label("id"), PendingPushModel.title, PendingPushModel.body, PendingPushModel.job_id
    )
    .join_from(PendingPushModel, SessionModel)
    .join(UserModel)
    .where(
        PendingPushModel.session_id == bindparam("session_id"),
        PendingPushModel.expires_at > NOW,
        # Both can change after a message is stored.
        SessionModel.push_token.is_not(None),
        UserModel.notifications_enabled,
    )
    .order_by(PendingPushModel.id)
)
DELETE_PUSH = delete(PendingPushModel).where(
    PendingPushModel.session_id == bindparam("session_id"), PendingPushModel.message_id == bindparam("message_id")
)


async def store_pending_pushes(transaction: Transaction, pushes: Sequence[tuple[UUID, PushEvent]]) -> None:
    """Store the (session ID, event) pairs of `pushes` in order, except those of sessions that have ended."""
    sessions = await transaction.fetch_all(
        select(SessionModel.id)
        .where(SessionModel.id.in_({session_id for session_id, _ in pushes}))
        .with_for_update(read=True, key_share=True)
    )
    existing_session_ids = {session.id for session in sessions}
    rows = [
        {
            "session_id": session_id,
            "message_id": event.id,
            "job_id": event.job_id,
            "title": event.title,
            "body": event.body,
            "expires_at": transaction.now + PUSH_LIFETIME,
        }
        for session_id, event in pushes
        if session_id in existing_session_ids
    ]
    if rows:
        await transaction.execute(INSERT_PUSH, rows)


async def list_pending_pushes(transaction: Transaction, session_id: UUID) -> list[PushEvent]:
    """Return the messages that the device of `session_id` must still show, oldest first."""
    rows = await transaction.fetch_all(SELECT_PUSHES, {"session_id": session_id, "now": transaction.now})
    return [PushEvent.model_validate(row) for row in rows]


async def delete_pending_push(transaction: Transaction, session_id: UUID, message_id: UUID) -> None:
    await transaction.execute(DELETE_PUSH, {"session_id": session_id, "message_id": message_id})


async def delete_expired_pushes(transaction: Transaction) -> None:
    # Waiting for the rows that a sign-out is deleting could deadlock with it.
    expired_ids = (
        select(PendingPushModel.id)
        .where(PendingPushModel.expires_at <= transaction.now)
        .with_for_update(skip_locked=True)
    )
    await transaction.execute(delete(PendingPushModel).where(PendingPushModel.id.in_(expired_ids)))
