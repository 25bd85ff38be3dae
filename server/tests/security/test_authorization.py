import jwt
import pytest

from portone.accounts.sessions import decode_session_token
from tests.security.routes import MEMBER, OPERATIONS, PUBLIC, ROUTES, build_valid_body, send_request, send_valid_request
from tests.security.scenes import MATERIAL

MEMBER_OPERATION_IDS = [
    operation_id for operation_id, route in ROUTES.items() if "user_without_role" not in route.callers
]


def names_a_record(operation_id):
    return "{" in OPERATIONS[operation_id]["path"] or operation_id == "create_job"


def test_every_operation_has_an_expectation():
    assert set(ROUTES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", [name for name, route in ROUTES.items() if route.callers != PUBLIC])
async def test_anonymous_caller_gets_401(scene, operation_id):
    response = await send_valid_request(scene, "anonymous", operation_id)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


@pytest.mark.parametrize("operation_id", [name for name, route in ROUTES.items() if route.callers != PUBLIC])
async def test_allowed_callers_succeed(scene, operation_id):
    for caller_name in ROUTES[operation_id].callers:
        body = build_valid_body(operation_id, scene)
        if operation_id == "update_profile" and caller_name == "admin":
            body["role"] = "admin"

        response = await send_request(scene, caller_name, operation_id, body, ROUTES[operation_id].query)

        assert response.is_success, f"caller={caller_name} body={response.text}"


@pytest.mark.parametrize("operation_id", [name for name, route in ROUTES.items() if route.callers == PUBLIC])
async def test_public_operation_needs_no_session(scene, operation_id):
    response = await send_valid_request(scene, "anonymous", operation_id)

    assert not response.is_error


@pytest.mark.parametrize("operation_id", MEMBER_OPERATION_IDS)
async def test_caller_with_no_role_or_the_other_role_gets_403(scene, operation_id):
    for caller_name in {*MEMBER, "user_without_role"} - set(ROUTES[operation_id].callers):
        response = await send_valid_request(scene, caller_name, operation_id)

        assert (response.status_code, response.json()["code"]) == (403, "wrong_role"), f"caller={caller_name}"


@pytest.mark.parametrize("operation_id", list(filter(names_a_record, MEMBER_OPERATION_IDS)))
async def test_record_of_another_user_is_404(scene, operation_id):
    for role in ROUTES[operation_id].callers:
        response = await send_valid_request(scene, f"other_{role}", operation_id)

        assert (response.status_code, response.json()["code"]) == (404, "not_found"), f"role={role}"


@pytest.mark.parametrize("operation_id", [name for name in MEMBER_OPERATION_IDS if not names_a_record(name)])
async def test_collection_shows_nothing_of_another_user(scene, operation_id):
    private_values = [value for value in scene.values.values() if isinstance(value, str)] + [MATERIAL["description"]]
    for role in ROUTES[operation_id].callers:
        response = await send_valid_request(scene, f"other_{role}", operation_id)

        assert response.is_success
        assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("operation_id", [name for name in ROUTES if name.startswith("count_")])
async def test_counts_include_nothing_of_another_user(scene, operation_id):
    for role in ROUTES[operation_id].callers:
        response = await send_valid_request(scene, f"other_{role}", operation_id)

        assert set(response.json().values()) == {0}


@pytest.mark.parametrize("operation_id", ["list_jobs"])
@pytest.mark.parametrize("filter_name", ["buildingId", "supplierId"])
@pytest.mark.parametrize("caller_name", ["other_admin", "other_supplier"])
async def test_filter_does_not_reach_jobs_of_another_user(scene, operation_id, filter_name, caller_name):
    response = await send_request(scene, caller_name, operation_id, None, {filter_name: scene.values[filter_name]})

    assert response.json()["items"] == []


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("another secret" * 3, "HS256"), "HS256"), (None, "none")])
async def test_token_not_signed_by_the_server_is_refused(client, settings, admin, key, algorithm):
    session_id = decode_session_token(admin.token, settings.session_secret)
    token = jwt.encode({"sid": str(session_id)}, key, algorithm)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
