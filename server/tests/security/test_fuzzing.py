"""No input may cause a server error. Requests name real records, so they get past authorization and lookup."""

import json
import math
from base64 import urlsafe_b64encode
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.security.routes import OPENAPI_DOCUMENT, OPERATIONS, ROUTES, build_valid_body, send_request
from tests.security.scenes import PHOTO

EXAMPLE_COUNT_PER_MODE = 6
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
RECORD_FIELDS = ("buildingId", "supplierId", "duvriVersionId", "fileKey", "scan", "reportRevision", "revision")

EXTREME_TEXTS = ["", "a\x00b", "a\r\nBcc: b", "%_\\'\"{0}", "😀" * 120, "ﷺ" * 120, "\u0301", "x" * 9000]
EXTREME_NUMBERS = [-1, 2**31, 2**63, 10**400, 1e308, 1e-320, math.nan, math.inf, "NaN", "1e999999999", "1e-999999999"]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EXTREME_BODY_VALUES = [*EXTREME_TEXTS, "\ud800", *EXTREME_NUMBERS, *EXTREME_DATES, None, True, [None], {"a": {}}]
EXTREME_CURSORS = [
    "=",
    "é",
    *(
        urlsafe_b64encode(json.dumps([value, str(UUID(int=0))]).encode()).decode()
        for value in ("a\x00b", "\ud800", math.nan, 10**30, None, *EXTREME_DATES)
    ),
]
EXTREME_QUERY_VALUES = [*EXTREME_TEXTS, "-1", str(2**63), "NaN", "2999-12", "../Europe/Rome", "Factory", "localtime"]


def get_query_names(operation_id):
    return [item["name"] for item in OPERATIONS[operation_id].get("parameters", []) if item["in"] == "query"]


def get_caller_names(operation_id):
    return [name for name in ("admin", "supplier") if name in ROUTES[operation_id].callers]


BODY_OPERATION_IDS = [name for name, operation in OPERATIONS.items() if "requestBody" in operation]
QUERY_OPERATION_IDS = list(filter(get_query_names, OPERATIONS))


def generate_cases(operation_id, mode):
    cases = []

    @settings(max_examples=EXAMPLE_COUNT_PER_MODE, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(SCHEMA.find_operation_by_id(operation_id).as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def build_case_bodies(case, valid_body, case_index):
    """Return the generated body with real records and, since few of those pass every rule, one field of it alone."""
    if not case.media_type:
        return [None]
    if not isinstance(case.body, dict) or not case.body:
        return [case.body]
    records = {name: valid_body[name] for name in RECORD_FIELDS if name in case.body and name in valid_body}
    field_name = list(case.body)[case_index % len(case.body)]
    return [{**case.body, **records}, {**valid_body, field_name: case.body[field_name]}]


def replace_each_value(body, replacement):
    """Yield a copy of `body` for each value in it, at any depth, with that value replaced."""
    if isinstance(body, dict):
        for name, value in body.items():
            yield from ({**body, name: variant} for variant in (replacement, *replace_each_value(value, replacement)))
    elif isinstance(body, list):
        yield [replacement]
        yield from ([variant] for item in body for variant in replace_each_value(item, replacement))


async def find_server_errors(scene, operation_id, requests, caller_names=None):
    """Send each (body, query) pair of `requests` as each of `caller_names`, by default every permitted role."""
    return [
        f"caller={caller_name} body={body!r:.400} query={query!r:.200}"
        for body, query in requests
        for caller_name in caller_names or get_caller_names(operation_id)
        if (await send_request(scene, caller_name, operation_id, body, query)).is_server_error
    ]


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS + QUERY_OPERATION_IDS)
async def test_generated_requests(scene, operation_id, mode):
    valid_body = build_valid_body(operation_id, scene)
    requests = [
        (body, case.query)
        for case_index, case in enumerate(generate_cases(operation_id, mode))
        for body in build_case_bodies(case, valid_body, case_index)
    ]

    assert await find_server_errors(scene, operation_id, requests) == []


@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS)
async def test_extreme_value_in_each_body_field(scene, operation_id):
    valid_body = build_valid_body(operation_id, scene)
    requests = [(body, {}) for value in EXTREME_BODY_VALUES for body in replace_each_value(valid_body, value)]

    assert await find_server_errors(scene, operation_id, requests, get_caller_names(operation_id)[-1:]) == []


@pytest.mark.parametrize("operation_id", QUERY_OPERATION_IDS)
async def test_extreme_value_in_each_query_parameter(scene, operation_id):
    requests = [
        (None, {**ROUTES[operation_id].query, name: value})
        for name in get_query_names(operation_id)
        for value in (EXTREME_CURSORS if name == "cursor" else EXTREME_QUERY_VALUES)
    ]

    assert await find_server_errors(scene, operation_id, requests) == []


@pytest.mark.parametrize("operation_id", [name for name, operation in OPERATIONS.items() if "{" in operation["path"]])
async def test_malformed_or_unknown_id_in_the_path(scene, operation_id):
    operation, caller = OPERATIONS[operation_id], getattr(scene, ROUTES[operation_id].callers[0])
    for record_id in ("%00", "%ED%A0%80", "1", UUID(int=0)):
        path = operation["path"].format_map(dict.fromkeys(scene.values, record_id))

        response = await caller.request(operation["method"], path, build_valid_body(operation_id, scene))

        assert not response.is_server_error, f"path={path}"


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"\xff\xfe\x00", b"[" * 100_000, b'{"name": 1' + b"0" * 5000 + b"}"],
    ids=["empty", "truncated", "null", "not UTF-8", "deeply nested", "5,001 digits"],
)
async def test_unreadable_json_is_refused(client, admin, content):
    headers = {**admin.headers, "Content-Type": "application/json"}

    response = await client.post("/buildings", content=content, headers=headers)

    assert response.status_code in (400, 422)
    assert response.json()["message"] == "The request could not be read."


FILE_PART = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n' + PHOTO + b"\r\n"
KIND_PART = b'--b\r\nContent-Disposition: form-data; name="kind"\r\n\r\nphoto\r\n'
END = b"--b--\r\n"
MULTIPART = "multipart/form-data; boundary=b"
MALFORMED_FORMS = {
    "no boundary": ("multipart/form-data", FILE_PART + END),
    "empty boundary": ("multipart/form-data; boundary=", FILE_PART + END),
    "long boundary": (f"{MULTIPART}{'b' * 5000}", FILE_PART + END),
    "wrong boundary": (f"{MULTIPART}c", FILE_PART + END),
    "unknown charset": (f"{MULTIPART}; charset=unknown", KIND_PART + END),
    "charset of no text": (f"{MULTIPART}; charset=idna", KIND_PART.replace(b"photo", b"xn--\xff") + END),
    "truncated": (MULTIPART, FILE_PART[:200]),
    "no disposition": (MULTIPART, b"--b\r\nContent-Type: a\r\n\r\nx\r\n" + END),
    "invalid header": (MULTIPART, b"--b\r\n\x00\xff\r\n\r\nx\r\n" + END),
    "two files": (MULTIPART, FILE_PART * 2 + END),
    "many fields": (MULTIPART, KIND_PART * 100 + END),
    "text as the file": (MULTIPART, KIND_PART.replace(b"kind", b"file") + END),
    "file as the kind": (MULTIPART, FILE_PART.replace(b'name="file"', b'name="kind"') + END),
    "URL-encoded": ("application/x-www-form-urlencoded", b"kind=photo&file=%ff"),
    "JSON": ("application/json", b"{}"),
}


@pytest.mark.parametrize(("content_type", "content"), MALFORMED_FORMS.values(), ids=MALFORMED_FORMS)
async def test_malformed_upload_form_is_refused(client, admin, content_type, content):
    response = await client.post("/files", content=content, headers={**admin.headers, "Content-Type": content_type})

    assert response.status_code in (400, 422)
