"""Helpers for the benchmarks and tests that start server processes of their own."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager

from httpx import AsyncClient, TransportError

TIMEOUT_SECONDS = 120
POLLING_INTERVAL_SECONDS = 0.1


@contextmanager
def reserve_port() -> Iterator[int]:
    """Yield a loopback port that a child can listen on and that the system assigns to nobody else meanwhile."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


async def poll_until(condition: Callable[[], Awaitable[bool]], description: str) -> None:
    for _ in range(round(TIMEOUT_SECONDS / POLLING_INTERVAL_SECONDS)):
        if await condition():
            return
        await asyncio.sleep(POLLING_INTERVAL_SECONDS)
    raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}")


async def is_api_healthy(port: int) -> bool:
    try:
        # The request is plain HTTP, so loading the CA certificates would only slow each poll.
        async with AsyncClient(trust_env=False, verify=False) as client:
            return (await client.get(f"http://127.0.0.1:{port}/health")).is_success
    except TransportError:
        return False
