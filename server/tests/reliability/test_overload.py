import asyncio
import json
from collections import Counter
from uuid import uuid4

import pytest

from dev.api_user import build_job_body
from portone.app import create_app
from tests.support.sockets import serve_app

CONNECTION_COUNT = 500
DEADLOCK_TIMEOUT_SECONDS = 180


@pytest.fixture
def small_pool_app(runtime):
    settings = runtime.settings.model_copy(update={"database_pool_size": 2, "database_pool_timeout_seconds": 0.2})
    return create_app(settings, runtime.services)


async def send_simultaneously(address, requests):
    """Open one connection per (user, method, path, body) of `requests`, then send all. Return (status, body) pairs."""
    connections = [await asyncio.open_connection(*address.split(":")) for _ in requests]
    for (_, writer), (user, method, path, body) in zip(connections, requests, strict=True):
        content = json.dumps(body) if body else ""
        writer.write(
            f"{method} {path} HTTP/1.1\r\nHost: {address}\r\nConnection: close\r\n"
            f"Authorization: Bearer {user.token}\r\nContent-Type: application/json\r\n"
            f"Content-Length: {len(content)}\r\n\r\n{content}".encode()
        )
    responses = []
    async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS):
        for reader, writer in connections:
            head, _, content = (await reader.read()).partition(b"\r\n\r\n")
            writer.close()
            responses.append((int(head.split()[1]), json.loads(content)))
    return responses


async def test_500_connections_get_an_answer_or_503(server_address, admin, supplier, building, active_job):
    job_path = f"/jobs/{active_job['id']}"
    requests = [
        request
        for _ in range(CONNECTION_COUNT // 5)
        for request in (
            (admin, "POST", "/jobs", build_job_body(building, supplier)),
            (admin, "GET", "/jobs?limit=5", None),
            (supplier, "GET", job_path, None),
            (supplier, "POST", f"{job_path}/updates", {"id": str(uuid4()), "status": "started"}),
            (supplier, "POST", f"{job_path}/visits", {"scan": f"b1:{building['qrToken']}"}),
        )
    ]

    responses = await send_simultaneously(server_address, requests)

    assert {status for status, _ in responses} - {503} == {200, 201}
    created_job_count = Counter(status for status, _ in responses[::5])[201]
    assert (await admin.get("/jobs/counts"))["offered"] == created_job_count


async def test_exhausted_pool_answers_503_and_then_recovers(small_pool_app, admin):
    async with serve_app(small_pool_app) as address:
        engine = small_pool_app.state.runtime.engine
        async with engine.connect(), engine.connect():
            responses = await send_simultaneously(address, [(admin, "GET", "/me", None)] * CONNECTION_COUNT)
        [(status_after_release, _)] = await send_simultaneously(address, [(admin, "GET", "/me", None)])

    assert {(status, body["code"]) for status, body in responses} == {(503, "unavailable")}
    assert status_after_release == 200
