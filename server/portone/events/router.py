import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from portone.accounts.sessions import Caller, InvalidSessionError, authenticate_session, decode_session_token
from portone.core.failures import log_failure
from portone.core.runtime import Runtime, RuntimeDependency
from portone.events.hub import READY_MESSAGE, EventHub, MessageQueue
from portone.events.push_stream import PushStream
from portone.events.schemas import AcknowledgementMessage, AuthenticationMessage, PendingPushSignal, PingEvent

AUTHENTICATION_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
PING_MESSAGE = PingEvent().model_dump_json()
PENDING_PUSH_SIGNAL = PendingPushSignal().model_dump_json()
INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(runtime: RuntimeDependency, socket: WebSocket) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(runtime, socket)
        except WebSocketDisconnect:
            return
        except InvalidSessionError:
            await socket.close(INVALID_SESSION_CLOSE_CODE)
        except Exception as error:
            log_failure("socket_failed", error)
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_socket(runtime: Runtime, socket: WebSocket) -> None:
    hub: EventHub = socket.app.state.event_hub
    queue = MessageQueue()
    session_id = decode_session_token(await receive_token(socket), runtime.settings.session_secret)
    caller = await authenticate_socket(runtime, session_id)
    push_stream = PushStream(runtime, socket, session_id)
    with hub.subscribe(queue, caller.id), hub.subscribe(queue, session_id):
        # Otherwise the listener sends it once it has connected: no event may be lost after a ready message.
        if hub.is_listening:
            queue.put_nowait(READY_MESSAGE)
        tasks = [
            asyncio.create_task(send_messages(runtime, socket, session_id, queue, push_stream)),
            asyncio.create_task(receive_acknowledgements(socket, push_stream)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)


async def receive_token(socket: WebSocket) -> str:
    message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise InvalidSessionError from error


async def authenticate_socket(runtime: Runtime, session_id: UUID) -> Caller:
    async with runtime.begin_transaction() as transaction:
        return await authenticate_session(transaction, session_id)


async def send_messages(
    runtime: Runtime, socket: WebSocket, session_id: UUID, queue: MessageQueue, push_stream: PushStream
) -> None:
    while True:
        try:
            message = await asyncio.wait_for(queue.get(), PING_INTERVAL_SECONDS)
        except TimeoutError:
            message = PING_MESSAGE
        if message is None:
            raise InvalidSessionError
        if message == READY_MESSAGE:
            # The events that were missed may include this session's sign-out and its push signals.
            await authenticate_socket(runtime, session_id)
            await socket.send_text(message)
            await push_stream.send_pending_pushes()
        elif message == PENDING_PUSH_SIGNAL:
            await push_stream.send_pending_pushes()
        else:
            await socket.send_text(message)


async def receive_acknowledgements(socket: WebSocket, push_stream: PushStream) -> None:
    """Return when the client disconnects. Messages other than acknowledgements are ignored."""
    while (message := await socket.receive())["type"] != "websocket.disconnect":
        try:
            acknowledgement = AcknowledgementMessage.model_validate_json(message.get("text") or "")
        except ValidationError:
            continue
        await push_stream.acknowledge_push(acknowledgement.id)
