import asyncio

import pytest

from tests.reports.lines import MATERIAL

COMMENT = "We agreed €35 an hour."


@pytest.fixture
async def returned_job(admin, submitted_job):
    await admin.post_action(submitted_job, "statement/return", revision=1, comment=COMMENT)
    return submitted_job


async def test_approval_closes_the_job(admin, supplier, submitted_job, clock):
    clock.advance_time(hours=1)

    statement = await admin.post_action(submitted_job, "statement/approve", revision=1)

    job = await supplier.get_job(submitted_job)
    assert (statement["state"], statement["decidedAt"]) == ("approved", "2027-01-10T22:00:00Z")
    assert (job["status"], job["closedAt"]) == ("closed", "2027-01-10T22:00:00Z")


@pytest.mark.parametrize(
    ("action", "expected_title"), [("approve", "Statement approved"), ("return", "Statement returned")]
)
async def test_repeated_decision_notifies_the_supplier_once(
    admin, supplier, submitted_job, inbox, action, expected_title
):
    await inbox.clear()

    first = await admin.post_action(submitted_job, f"statement/{action}", revision=1, comment=COMMENT)
    second = await admin.post_action(submitted_job, f"statement/{action}", revision=1, comment=COMMENT)

    assert second == first
    assert [push.title for push in await inbox.read_pushes(supplier)] == [expected_title]


async def test_supplier_receives_the_return_comment(supplier, returned_job, inbox):
    pushes = await inbox.read_pushes(supplier)

    assert f"Job 1, Condominio Aurora. {COMMENT}" in [push.body for push in pushes]
    assert (await supplier.get_job(returned_job))["returnComment"] == COMMENT


@pytest.mark.parametrize("fields", [{}, {"comment": ""}, {"comment": " \n"}, {"comment": "c" * 1001}])
async def test_return_needs_a_comment_within_the_limit(admin, submitted_job, fields):
    response = await admin.request_action(submitted_job, "statement/return", revision=1, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["comment"])


async def test_returned_statement_keeps_its_lines_when_the_report_changes(admin, supplier, returned_job):
    statement = await admin.get(f"/jobs/{returned_job['id']}/statement")

    await supplier.add_report_line(returned_job, **MATERIAL)

    assert await admin.get(f"/jobs/{returned_job['id']}/statement") == statement


async def test_resubmission_lists_the_earlier_ones_latest_first(admin, supplier, returned_job):
    await supplier.submit_statement(returned_job, 3600)
    await admin.post_action(returned_job, "statement/return", revision=2, comment="Still too high")

    statement = await supplier.submit_statement(returned_job, 3500)

    earlier = [(entry["totalCents"], entry["returnComment"]) for entry in statement["earlierSubmissions"]]
    assert (statement["revision"], statement["totalCents"]) == (3, 12500)
    assert earlier == [(12750, "Still too high"), (13750, COMMENT)]


async def test_resubmission_clears_the_comment_on_the_job(supplier, returned_job):
    await supplier.submit_statement(returned_job)

    assert (await supplier.get_job(returned_job))["returnComment"] is None


@pytest.mark.parametrize("action", ["approve", "return"])
async def test_decision_on_a_stale_revision_is_refused(admin, supplier, returned_job, action):
    await supplier.submit_statement(returned_job, 9000)

    response = await admin.request_action(returned_job, f"statement/{action}", revision=1, comment=COMMENT)

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")
    assert (await admin.get_job(returned_job))["status"] == "submitted"


async def test_returned_statement_cannot_be_approved(admin, returned_job):
    assert (await admin.request_action(returned_job, "statement/approve", revision=1)).status_code == 409


async def test_statement_of_a_cancelled_job_cannot_be_approved(admin, submitted_job):
    await admin.post_action(submitted_job, "cancel")

    response = await admin.request_action(submitted_job, "statement/approve", revision=1)

    assert (response.status_code, response.json()["code"]) == (409, "job_cancelled")


async def test_only_one_of_two_concurrent_decisions_succeeds(admin, submitted_job):
    responses = await asyncio.gather(
        admin.request_action(submitted_job, "statement/approve", revision=1),
        admin.request_action(submitted_job, "statement/return", revision=1, comment=COMMENT),
    )

    job = await admin.get_job(submitted_job)
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (job["status"], job["statement"]["state"]) in [("closed", "approved"), ("active", "returned")]
