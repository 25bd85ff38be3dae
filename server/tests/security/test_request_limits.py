import json

import pytest

from dev.api_user import DEFAULT_BUILDING
from tests.security.routes import OPERATIONS, send_request

MAX_JSON_BYTES = 256 * 1024
PAGED_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if any(parameter["name"] == "limit" for parameter in operation.get("parameters", []))
]


async def stream_chunks(content):
    for start in range(0, len(content), 10_000):
        yield content[start : start + 10_000]


async def post_padded_building(admin, size_bytes, is_chunked):
    content = json.dumps(DEFAULT_BUILDING).encode().ljust(size_bytes)
    headers = {**admin.headers, "Content-Type": "application/json"}
    return await admin.client.post(
        "/buildings", content=stream_chunks(content) if is_chunked else content, headers=headers
    )


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_json_body_at_the_limit_is_accepted(admin, is_chunked):
    response = await post_padded_building(admin, MAX_JSON_BYTES, is_chunked)

    assert response.status_code == 201


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_json_body_past_the_limit_is_refused_with_the_limit(admin, is_chunked):
    response = await post_padded_building(admin, MAX_JSON_BYTES + 1, is_chunked)

    assert response.status_code == 413
    assert response.json() == {"code": "too_large", "message": "This is too much to send at once. The limit is 256 KB."}


@pytest.mark.parametrize("operation_id", PAGED_OPERATION_IDS)
async def test_page_size_limit_is_100(scene, operation_id):
    caller_name = "supplier" if operation_id == "list_administrators" else "admin"

    at_limit = await send_request(scene, caller_name, operation_id, None, {"limit": 100})
    past_limit = await send_request(scene, caller_name, operation_id, None, {"limit": 101})

    assert at_limit.status_code == 200
    assert (past_limit.status_code, past_limit.json()["fields"]) == (422, {"limit": "Enter at most 100."})


async def test_largest_page_holds_100_items(admin):
    for _ in range(101):
        await admin.create_building()

    page = await admin.get("/buildings", limit=100)

    assert len(page["items"]) == 100
    assert len((await admin.get("/buildings", cursor=page["nextCursor"]))["items"]) == 1
