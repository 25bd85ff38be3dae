import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from portone.core.error_handlers import handle_unexpected_error

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an ID and logs its outcome. Headers, query strings and bodies are never logged."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] == "websocket":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-ID", request_id)
                # iOS writes any other response to a disk cache that outlives sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception as error:
            if status_code is not None:
                raise
            await handle_unexpected_error(error)(scope, receive, send_with_headers)
        duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
        logger.info("request", method=scope["method"], path=scope["path"], status=status_code, duration_ms=duration_ms)
