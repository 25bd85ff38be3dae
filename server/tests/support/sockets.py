import asyncio
import json
from contextlib import asynccontextmanager

import websockets

from portone.server import create_server

TIMEOUT_SECONDS = 20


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
