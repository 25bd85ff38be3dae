from collections.abc import Mapping
from dataclasses import dataclass

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from portone.core.error_handlers import build_too_large_response


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


JSON_BODY_LIMIT = BodyLimit(256 * 1024, "This is too much to send at once. The limit is 256 KB.")


class BodyLimitMiddleware:
    """Refuses a body whose declared size is over the limit without reading it; Starlette limits chunked bodies."""

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, BodyLimit]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = self.limits_by_path.get(scope["path"], JSON_BODY_LIMIT)
        request = Request(scope)
        if "transfer-encoding" in request.headers:
            request.state.body_limit_message = limit.message
            await RequestBodyLimitMiddleware(self.app, limit.max_bytes)(scope, receive, send)
        elif int(request.headers.get("content-length", 0)) > limit.max_bytes:
            await build_too_large_response(limit.message)(scope, receive, send)
        else:
            await self.app(scope, receive, send)
