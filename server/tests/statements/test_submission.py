import asyncio

import pytest

from tests.reports.lines import LABOUR, MATERIAL
from tests.support.statements import add_sample_lines


async def test_there_is_no_statement_before_the_first_submission(admin, worked_job):
    assert (await admin.request("GET", f"/jobs/{worked_job['id']}/statement")).status_code == 404


async def test_administrator_reads_what_the_supplier_submitted(admin, supplier, worked_job):
    statement = await supplier.submit_statement(worked_job, notes="  Tested under pressure. ")

    assert await admin.get(f"/jobs/{worked_job['id']}/statement") == statement
    assert (statement["revision"], statement["state"], statement["notes"]) == (1, "submitted", "Tested under pressure.")
    assert {line["kind"] for line in statement["lines"]} == {"labour", "material"}


async def test_administrator_is_told_the_total(admin, supplier, worked_job, inbox):
    await inbox.clear()

    await supplier.submit_statement(worked_job)

    [push] = await inbox.read_pushes(admin)
    assert (push.title, push.body) == ("Idraulica Ferri sent the final statement", "Job 1, Condominio Aurora: €137.50.")


async def test_job_with_an_open_visit_cannot_be_submitted(request_submission, supplier, building, worked_job):
    await supplier.scan_code(worked_job, building)

    response = await request_submission()

    assert (response.status_code, response.json()["code"]) == (409, "visit_open")
    assert (await supplier.get_job(worked_job))["status"] == "active"


async def test_open_visit_of_another_job_does_not_block(request_submission, supplier, building, create_active_job):
    await supplier.scan_code(await create_active_job(), building)

    assert (await request_submission()).status_code == 201


async def test_overdue_visit_counts_as_auto_closed_before_the_worker_closes_it(supplier, building, worked_job, clock):
    await supplier.scan_code(worked_job, building)
    clock.advance_time(hours=15)

    statement = await supplier.submit_statement(worked_job)

    assert (statement["scannedSeconds"], statement["autoClosedVisitCount"]) == (14 * 3600, 1)


async def test_stale_report_revision_is_refused(request_submission, supplier, worked_job):
    await supplier.add_report_line(worked_job, **MATERIAL)

    response = await request_submission(reportRevision=2)

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")


async def test_replay_returns_the_first_result_and_notifies_nobody(request_submission, admin, inbox, clock):
    fields = {"extraLines": [{"description": " Call-out ", "amountCents": 5000}], "notes": ""}
    first_response = await request_submission(**fields)
    await inbox.clear()
    clock.advance_time(minutes=1)

    second_response = await request_submission(**fields)

    assert second_response.json() == first_response.json()
    assert await inbox.read_pushes(admin) == []


async def test_replay_after_approval_returns_the_approved_statement(request_submission, admin, submitted_job):
    await admin.post_action(submitted_job, "statement/approve", revision=1)

    assert (await request_submission()).json()["state"] == "approved"


async def test_replay_after_a_return_leaves_the_statement_returned(request_submission, admin, submitted_job):
    await admin.post_action(submitted_job, "statement/return", revision=1, comment="Check the hours.")

    assert (await request_submission(previousRevision=0)).json()["state"] == "returned"


async def test_returned_statement_can_be_resubmitted_unchanged(request_submission, admin, submitted_job):
    await admin.post_action(submitted_job, "statement/return", revision=1, comment="Check the hours.")

    assert (await request_submission(previousRevision=1)).json()["revision"] == 2


async def test_concurrent_replays_store_one_submission(request_submission):
    responses = await asyncio.gather(*(request_submission() for _ in range(4)))

    assert [response.json()["revision"] for response in responses] == [1, 1, 1, 1]


@pytest.mark.parametrize(
    ("seconds_on_site", "expected_mark"), [(5399, True), (5400, False), (12600, False), (12601, True)]
)
async def test_hours_are_marked_when_more_than_an_hour_from_the_scans(
    supplier, building, worked_job, clock, seconds_on_site, expected_mark
):
    await supplier.scan_code(worked_job, building)
    clock.advance_time(seconds=seconds_on_site)
    await supplier.scan_code(worked_job, building)

    statement = await supplier.submit_statement(worked_job)

    assert (statement["scannedSeconds"], statement["visitCount"]) == (seconds_on_site, 1)
    assert statement["hoursDiffer"] is expected_mark


async def read_defaults(supplier, job):
    return await supplier.get(f"/jobs/{job['id']}/statement/defaults")


async def test_first_statement_has_no_defaults(supplier, worked_job):
    assert await read_defaults(supplier, worked_job) == {"labourRateCents": None, "extraLines": [], "notes": None}


async def test_next_job_remembers_only_the_last_rate(supplier, submitted_job, create_active_job, clock):
    clock.advance_time(hours=1)
    second_job = await create_active_job()
    await add_sample_lines(supplier, second_job)
    extra_lines = [{"description": "Call-out", "amountCents": 5000}]
    await supplier.submit_statement(second_job, 4500, extraLines=extra_lines, notes="Done.")

    defaults = await read_defaults(supplier, await create_active_job())

    assert defaults == {"labourRateCents": 4500, "extraLines": [], "notes": None}


async def test_rate_of_another_supplier_is_not_remembered(admin, building, submitted_job, create_linked_supplier):
    other_supplier = await create_linked_supplier()

    defaults = await read_defaults(other_supplier, await admin.create_job(building, other_supplier))

    assert defaults["labourRateCents"] is None


async def test_returned_statement_is_the_default(admin, supplier, worked_job):
    extra_lines = [{"description": "Call-out", "amountCents": 5000}]
    await supplier.submit_statement(worked_job, 3500, extraLines=extra_lines, notes="Done.")
    await admin.post_action(worked_job, "statement/return", revision=1, comment="Check the hours")

    defaults = await read_defaults(supplier, worked_job)

    assert defaults == {"labourRateCents": 3500, "extraLines": extra_lines, "notes": "Done."}


async def test_zero_rate_of_a_statement_without_hours_is_not_the_default(
    admin, supplier, submitted_job, create_active_job
):
    job = await create_active_job()
    await supplier.submit_statement(job, 0)
    await admin.post_action(job, "statement/return", revision=1, comment="Add your hours")
    await supplier.add_report_line(job, **LABOUR)

    assert (await read_defaults(supplier, job))["labourRateCents"] == 4000
