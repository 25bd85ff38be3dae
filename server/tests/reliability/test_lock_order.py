"""Each test holds a job's lock until the requests wait for it, which forces the interleaving that could deadlock."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from dev.api_user import DEFAULT_BUILDING
from portone.jobs.models import JobModel
from tests.support.profiles import SUPPLIER_PROFILE
from tests.support.sockets import TIMEOUT_SECONDS
from tests.support.visits import request_scan

SELECT_LOCK_WAITERS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def jobs(admin, supplier, building, clock):
    """Two active jobs in one building, in ID order. They are created in the opposite order."""
    jobs = []
    for job_id in sorted((str(uuid4()) for _ in range(2)), reverse=True):
        clock.advance_time(seconds=1)
        jobs.insert(0, await supplier.post_action(await admin.create_job(building, supplier, id=job_id), "accept"))
    return jobs


async def lock_job_row(transaction, job):
    await transaction.execute(select(JobModel.id).where(JobModel.id == job["id"]).with_for_update(key_share=True))


async def start_blocked_request(runtime, request):
    """Start `request`, and return its task once it waits for a lock."""

    async def count_waiters():
        async with runtime.begin_transaction() as transaction:
            return len(await transaction.fetch_all(SELECT_LOCK_WAITERS))

    waiter_count = await count_waiters()
    task = asyncio.create_task(request)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while await count_waiters() == waiter_count:
            pass
    return task


@pytest.mark.parametrize(("visit_index", "scan_index"), [(0, 1), (1, 0)])
async def test_check_out_from_another_job_does_not_deadlock_with_a_building_edit(
    runtime, admin, supplier, building, jobs, clock, visit_index, scan_index
):
    await supplier.scan_code(jobs[visit_index], building)
    clock.advance_time(minutes=2)

    async with runtime.begin_transaction() as transaction:
        await lock_job_row(transaction, jobs[scan_index])
        scan = await start_blocked_request(runtime, request_scan(supplier, jobs[scan_index], building))
        edit = await start_blocked_request(
            runtime, admin.request("PUT", f"/buildings/{building['id']}", DEFAULT_BUILDING)
        )

    assert [response.status_code for response in await asyncio.gather(scan, edit)] == [200, 200]


async def test_rename_does_not_deadlock_with_a_transaction_that_locks_jobs_in_id_order(runtime, supplier, jobs):
    profile = {**SUPPLIER_PROFILE, "company": "Ferri e Figli"}

    async with runtime.begin_transaction() as transaction:
        await lock_job_row(transaction, jobs[0])
        rename = await start_blocked_request(runtime, supplier.request("PUT", "/me", profile))
        await lock_job_row(transaction, jobs[1])

    assert (await rename).status_code == 200
