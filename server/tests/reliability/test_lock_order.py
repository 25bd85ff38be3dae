"""Each test holds a job's lock until the requests wait for it, which forces the interleaving that could deadlock."""

import asyncio
from uuid import uuid4

import pytest

from dev.api_user import DEFAULT_BUILDING
from portone.jobs.models import JobModel
from tests.support.locks import lock_row, run_until_blocked
from tests.support.profiles import SUPPLIER_PROFILE
from tests.support.visits import request_scan


@pytest.fixture
async def jobs(admin, supplier, building, clock):
    """Two active jobs in one building, in ID order. They are created in the opposite order."""
    jobs = []
    for job_id in sorted((str(uuid4()) for _ in range(2)), reverse=True):
        clock.advance_time(seconds=1)
        jobs.insert(0, await supplier.post_action(await admin.create_job(building, supplier, id=job_id), "accept"))
    return jobs


@pytest.mark.parametrize(("visit_index", "scan_index"), [(0, 1), (1, 0)])
async def test_check_out_from_another_job_does_not_deadlock_with_a_building_edit(
    runtime, admin, supplier, building, jobs, clock, visit_index, scan_index
):
    await supplier.scan_code(jobs[visit_index], building)
    clock.advance_time(minutes=2)

    async with runtime.begin_transaction() as transaction:
        await lock_row(transaction, JobModel, jobs[scan_index])
        scan = await run_until_blocked(runtime, request_scan(supplier, jobs[scan_index], building))
        edit = await run_until_blocked(runtime, admin.request("PUT", f"/buildings/{building['id']}", DEFAULT_BUILDING))

    assert [response.status_code for response in await asyncio.gather(scan, edit)] == [200, 200]


async def test_rename_does_not_deadlock_with_a_transaction_that_locks_jobs_in_id_order(runtime, supplier, jobs):
    profile = {**SUPPLIER_PROFILE, "company": "Ferri e Figli"}

    async with runtime.begin_transaction() as transaction:
        await lock_row(transaction, JobModel, jobs[0])
        rename = await run_until_blocked(runtime, supplier.request("PUT", "/me", profile))
        await lock_row(transaction, JobModel, jobs[1])

    assert (await rename).status_code == 200


async def test_rename_does_not_deadlock_with_a_reassignment_to_the_same_supplier(runtime, admin, supplier, offered_job):
    profile = {**SUPPLIER_PROFILE, "company": "Ferri e Figli"}

    async with runtime.begin_transaction() as transaction:
        await lock_row(transaction, JobModel, offered_job)
        reassignment = await run_until_blocked(
            runtime, admin.request_action(offered_job, "reassign", supplierId=supplier.id)
        )
        rename = await run_until_blocked(runtime, supplier.request("PUT", "/me", profile))

    assert [response.status_code for response in await asyncio.gather(reassignment, rename)] == [201, 200]
