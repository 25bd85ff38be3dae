import asyncio
import json
from contextlib import asynccontextmanager

import websockets
from sqlalchemy import text

from portone.server import create_server

TIMEOUT_SECONDS = 20
TERMINATE_LISTENERS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'portone-listener'"
)


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if condition():
                return
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port and yield its `host:port`."""
    server = create_server(app, "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def connect_events(address, token):
    async with websockets.connect(f"ws://{address}/events", proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        yield socket


async def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping the others."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event


async def terminate_listener(runtime):
    async with runtime.begin_transaction() as transaction:
        assert await transaction.has_rows(TERMINATE_LISTENERS)
