import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from dev.api_user import build_job_body
from dev.sample_files import render_duvri


@pytest.fixture
async def fail_commits(runtime):
    """Return a function that makes PostgreSQL run `statement` when a transaction that inserted into `table` commits."""

    async def execute(statement):
        async with runtime.begin_transaction() as transaction:
            await transaction.execute(text(statement))

    async def fail_commits(table, statement):
        await execute(
            f"CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$BEGIN {statement}; RETURN NULL; END$$"
        )
        await execute(
            f"CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON {table}"
            " INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()"
        )

    # The default renderer takes seconds to format each traceback.
    with capture_logs():
        yield fail_commits
    await execute("DROP FUNCTION fail_commit CASCADE")


@pytest.mark.parametrize(
    ("statement", "expected_status"),
    [("RAISE check_violation", 500), ("RAISE disk_full", 503), ("PERFORM pg_terminate_backend(pg_backend_pid())", 503)],
)
async def test_job_whose_commit_fails_is_an_error_and_notifies_nobody(
    fail_commits, inbox, admin, supplier, building, statement, expected_status
):
    await inbox.clear()
    await fail_commits("jobs", statement)

    response = await admin.request("POST", "/jobs", build_job_body(building, supplier))

    assert response.status_code == expected_status
    assert (await admin.get("/jobs"))["items"] == []
    assert await inbox.read_pushes(supplier) == []


async def test_upload_whose_commit_fails_is_an_error(fail_commits, admin):
    await fail_commits("files", "RAISE disk_full")

    response = await admin.request_upload("duvri", render_duvri())

    assert response.status_code == 503


async def test_sign_in_whose_commit_fails_returns_no_token(fail_commits, client):
    await fail_commits("sessions", "RAISE disk_full")

    response = await client.post("/auth/google", json={"idToken": "new.user@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
