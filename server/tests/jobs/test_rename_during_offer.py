"""An offer reads the supplier's name before it updates the building's row, so that row's lock suspends it there."""

import asyncio

import pytest

from portone.buildings.models import BuildingModel
from portone.jobs.models import JobModel
from portone.jobs.tasks import process_due_offers
from tests.support.locks import lock_row, run_until_blocked
from tests.support.profiles import SUPPLIER_PROFILE

NEW_COMPANY = "Ferri e Figli"


@pytest.fixture
async def backup(create_linked_supplier):
    return await create_linked_supplier()


@pytest.fixture
async def job_with_backup(admin, building, supplier, backup):
    return await admin.create_job(building, supplier, fallbackSupplierIds=[backup.id])


@pytest.fixture
def rename_during(runtime, building):
    async def rename_during(offer_coroutine, supplier):
        async with runtime.begin_transaction() as transaction:
            await lock_row(transaction, BuildingModel, building)
            offer = await run_until_blocked(runtime, offer_coroutine)
            rename = await run_until_blocked(runtime, rename_supplier(supplier))
        await asyncio.gather(offer, rename)

    return rename_during


async def rename_supplier(supplier):
    await supplier.put("/me", **{**SUPPLIER_PROFILE, "company": NEW_COMPANY})


async def list_offered_companies(supplier):
    return [job["supplier"]["company"] for job in (await supplier.get("/jobs", group="offered"))["items"]]


async def test_new_job_gets_the_new_name(admin, building, supplier, rename_during):
    await rename_during(admin.create_job(building, supplier), supplier)

    assert await list_offered_companies(supplier) == [NEW_COMPANY]


async def test_reassigned_job_gets_the_new_name(admin, offered_job, backup, rename_during):
    await rename_during(admin.post_action(offered_job, "reassign", supplierId=backup.id), backup)

    assert await list_offered_companies(backup) == [NEW_COMPANY]


async def test_offer_after_a_decline_gets_the_new_name(supplier, job_with_backup, backup, rename_during):
    await rename_during(supplier.post_action(job_with_backup, "decline", reason="Busy"), backup)

    assert await list_offered_companies(backup) == [NEW_COMPANY]


async def test_offer_after_a_timeout_gets_the_new_name(runtime, clock, job_with_backup, backup, rename_during):
    clock.advance_time(minutes=10)

    await rename_during(process_due_offers(runtime), backup)

    assert await list_offered_companies(backup) == [NEW_COMPANY]


async def test_job_created_during_a_rename_gets_the_new_name(runtime, admin, building, supplier, offered_job):
    async with runtime.begin_transaction() as transaction:
        await lock_row(transaction, JobModel, offered_job)
        rename = await run_until_blocked(runtime, rename_supplier(supplier))
        offer = await run_until_blocked(runtime, admin.create_job(building, supplier))
    await asyncio.gather(rename, offer)

    assert await list_offered_companies(supplier) == [NEW_COMPANY, NEW_COMPANY]
