import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from portone.api import add_routes
from portone.core.body_limit import BodyLimitMiddleware
from portone.core.database import create_pooled_engine
from portone.core.error_handlers import add_error_handlers
from portone.core.request_log import RequestLogMiddleware
from portone.core.runtime import Runtime
from portone.events.hub import EventHub
from portone.events.listener import listen_forever
from portone.files.uploads import UPLOAD_BODY_LIMIT
from portone.services import Services
from portone.settings import Settings


def create_app(settings: Settings, services: Services) -> FastAPI:
    runtime = Runtime(settings, services, create_pooled_engine(settings))
    event_hub = EventHub()

    @asynccontextmanager
    async def run_listener(_: FastAPI) -> AsyncIterator[None]:
        listener = asyncio.create_task(listen_forever(settings.database_url, event_hub))
        yield
        listener.cancel()
        await asyncio.wait([listener])
        await runtime.engine.dispose()

    app = FastAPI(
        lifespan=run_listener, openapi_url=None, telemetry={"tracing": False, "metrics": False, "logs": False}
    )
    app.state.runtime = runtime
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitMiddleware, limits_by_path={"/files": UPLOAD_BODY_LIMIT})
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    add_routes(app)
    return app
