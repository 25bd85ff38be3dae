"""Runs an API process with the production logging, since the logging configuration is global."""

import asyncio
import json
from dataclasses import dataclass

import psycopg
import pytest
from httpx import AsyncClient

from benchmarks.faults.deployment import ServerProcess
from dev.api_user import DEFAULT_BUILDING, register_user
from dev.databases import create_scratch_database
from dev.processes import TIMEOUT_SECONDS, is_api_healthy, poll_until, reserve_port
from portone.migrate import upgrade_database
from tests.support.sockets import connect_events, receive_event

ACCESS_NOTES = "Gate code 4471-X"
PUSH_TOKEN = "push-token-of-the-device"
EMAIL = "giulia.bianchi@example.com"
# PostgreSQL's message for this violation quotes the whole row.
REFUSE_NAME = "ALTER TABLE buildings ADD CONSTRAINT refuse_name CHECK (name <> 'Refused')"


@dataclass
class LoggedSession:
    log_text: str
    token: str
    responses: dict

    def find_entries(self, response_name):
        request_id = self.responses[response_name].headers["X-Request-ID"]
        return [entry for entry in map(json.loads, self.log_text.splitlines()) if entry.get("request_id") == request_id]


async def send_requests(address):
    async with AsyncClient(base_url=f"http://{address}", trust_env=False, timeout=TIMEOUT_SECONDS) as client:
        admin = await register_user(client, EMAIL, role="admin", displayName="Giulia", pushToken=PUSH_TOKEN)
        building = {**DEFAULT_BUILDING, "accessNotes": ACCESS_NOTES}
        async with connect_events(address, admin.token) as socket:
            await receive_event(socket, "ready")
        return admin.token, {
            "created": await admin.request("POST", "/buildings", building),
            "invalid": await admin.request("POST", "/buildings", {**building, "postcode": "1"}),
            "failed": await admin.request("POST", "/buildings", {**building, "name": "Refused"}),
            "query": await client.get("/buildings", params={"token": admin.token, "search": ACCESS_NOTES}),
        }


@pytest.fixture(scope="module")
async def logged_session(tmp_path_factory):
    with create_scratch_database() as database_url, reserve_port() as port:
        upgrade_database(database_url)
        with psycopg.connect(database_url) as connection:
            connection.execute(REFUSE_NAME)
        api = ServerProcess(database_url, tmp_path_factory.mktemp("logs"), port)
        try:
            await poll_until(lambda: is_api_healthy(port), "the API process to start")
            token, responses = await send_requests(f"127.0.0.1:{port}")
        finally:
            api.process.terminate()
            await asyncio.to_thread(api.process.wait, TIMEOUT_SECONDS)
    return LoggedSession(api.log_path.read_text(), token, responses)


def test_every_line_is_json_with_level_and_time(logged_session):
    entries = [json.loads(line) for line in logged_session.log_text.splitlines()]

    assert entries
    assert all({"event", "level", "timestamp"} <= entry.keys() for entry in entries)


def test_request_is_logged_under_the_id_of_its_response(logged_session):
    [entry] = logged_session.find_entries("created")

    assert (entry["method"], entry["path"], entry["status"]) == ("POST", "/buildings", 201)


def test_failure_is_logged_with_its_cause(logged_session):
    failure, request = logged_session.find_entries("failed")

    assert (failure["level"], request["status"]) == ("error", 500)
    assert "refuse_name" in [error.get("constraint_name") for error in failure["exception"]]


def test_log_holds_no_token_access_note_or_address(logged_session):
    secrets = (logged_session.token, PUSH_TOKEN, ACCESS_NOTES, EMAIL)

    assert [secret for secret in secrets if secret in logged_session.log_text] == []


def test_response_to_a_failure_holds_no_technical_detail(logged_session):
    assert logged_session.responses["failed"].json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Try again.",
    }
