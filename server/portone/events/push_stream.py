from uuid import UUID

from fastapi import WebSocket

from portone.core.runtime import Runtime
from portone.notifications.pending_pushes import delete_pending_push, list_pending_pushes


class PushStream:
    """Sends a session's pending push messages on one socket, each once and in order."""

    def __init__(self, runtime: Runtime, socket: WebSocket, session_id: UUID) -> None:
        self._runtime = runtime
        self._socket = socket
        self._session_id = session_id
        self._sent_ids: set[UUID] = set()

    async def send_pending_pushes(self) -> None:
        async with self._runtime.begin_read() as transaction:
            pushes = await list_pending_pushes(transaction, self._session_id)
        for push in pushes:
            if push.id not in self._sent_ids:
                await self._socket.send_text(push.model_dump_json(by_alias=True))
        self._sent_ids = {push.id for push in pushes}

    async def acknowledge_push(self, message_id: UUID) -> None:
        async with self._runtime.begin_transaction() as transaction:
            await delete_pending_push(transaction, self._session_id, message_id)
