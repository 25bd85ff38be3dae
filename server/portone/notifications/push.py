from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from portone.core.clock import Clock
from portone.core.database import begin_transaction
from portone.events.publisher import publish_event
from portone.events.schemas import PendingPushSignal, PushEvent
from portone.notifications.pending_pushes import store_pending_pushes


@dataclass(frozen=True)
class PushMessage:
    session_id: UUID
    push_token: str
    event: PushEvent


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        """Hand over all of `messages`, or raise so that the batch is retried."""


class SocketPushSender:
    """Stores each message for the device's /events socket. With no push vendor, it cannot wake a closed app."""

    def __init__(self, engine: AsyncEngine, clock: Clock) -> None:
        self._engine = engine
        self._clock = clock

    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        async with begin_transaction(self._engine, self._clock) as transaction:
            await store_pending_pushes(transaction, [(message.session_id, message.event) for message in messages])
            await publish_event(transaction, [message.session_id for message in messages], PendingPushSignal())
