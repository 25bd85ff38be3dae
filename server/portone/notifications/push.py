from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from portone.events.publisher import NOTIFY, encode_envelope
from portone.events.schemas import PushEvent


@dataclass(frozen=True)
class PushMessage:
    session_id: UUID
    push_token: str
    event: PushEvent


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        """Hand over all of `messages`, or raise so that the batch is retried."""


class SocketPushSender:
    """Delivers over the device's /events socket. With no push vendor, it cannot wake a closed app."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def send_messages(self, messages: Sequence[PushMessage]) -> None:
        async with self._engine.begin() as connection:
            for message in messages:
                await connection.execute(NOTIFY, {"payload": encode_envelope([message.session_id], message.event)})
