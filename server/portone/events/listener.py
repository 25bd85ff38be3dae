import asyncio
from contextlib import suppress

import asyncpg

from portone.core.database import build_dsn
from portone.core.failures import log_failure
from portone.events.hub import EventHub
from portone.events.publisher import CHANNEL

RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 15
TIMEOUT_SECONDS = 10


async def listen_forever(database_url: str, hub: EventHub) -> None:
    """Feed `hub` from PostgreSQL's LISTEN, reconnecting whenever the connection is lost."""
    dsn = build_dsn(database_url)
    while True:
        try:
            await listen_until_disconnected(dsn, hub)
        except Exception as error:
            log_failure("listener_failed", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(dsn: str, hub: EventHub) -> None:
    connection = await asyncpg.connect(
        dsn,
        timeout=TIMEOUT_SECONDS,
        command_timeout=TIMEOUT_SECONDS,
        server_settings={"application_name": "portone-listener"},
    )
    disconnected = asyncio.Event()
    connection.add_termination_listener(lambda _: disconnected.set())
    try:
        await connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: hub.dispatch_envelope(str(payload))
        )
        hub.is_listening = True
        # Events published while nothing was listening are lost.
        hub.request_refetch()
        while not disconnected.is_set():
            # A connection that the network dropped silently fails only when it is used.
            await connection.execute("SELECT 1")
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
    finally:
        hub.is_listening = False
        connection.terminate()
