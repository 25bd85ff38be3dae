import asyncio
import random

import pytest

from dev.api_user import build_job_body
from portone.jobs.tasks import process_due_offers


@pytest.fixture
async def backups(create_linked_supplier):
    return [await create_linked_supplier(company=company) for company in ("Gallo", "Conti", "Russo")]


@pytest.fixture
def create_chain(admin, building, supplier, backups):
    def create_chain(backup_count=2, timeout_minutes=5):
        backup_ids = [backup.id for backup in backups[:backup_count]]
        return admin.create_job(building, supplier, fallbackSupplierIds=backup_ids, offerTimeoutMinutes=timeout_minutes)

    return create_chain


async def get_attempts(admin, job):
    return [(attempt["supplierCompany"], attempt["status"]) for attempt in (await admin.get_job(job))["attempts"]]


async def remove_administrator(supplier):
    (link,) = (await supplier.get("/administrators"))["items"]
    await supplier.delete(f"/administrators/{link['id']}")


async def test_supplier_sees_the_deadline(supplier, create_chain):
    job = await supplier.get_job(await create_chain())

    assert job["offerExpiresAt"] == "2027-01-10T21:05:00Z"


async def test_supplier_does_not_see_the_backups(supplier, create_chain):
    job = await supplier.get_job(await create_chain())

    assert job["fallbackSuppliers"] == []


async def test_administrator_sees_three_backups_in_order(create_chain):
    job = await create_chain(backup_count=3)

    assert [backup["company"] for backup in job["fallbackSuppliers"]] == ["Gallo", "Conti", "Russo"]


async def test_fourth_backup_is_refused(admin, building, supplier, backups, create_linked_supplier):
    backup_ids = [backup.id for backup in [*backups, await create_linked_supplier()]]

    response = await admin.request("POST", "/jobs", build_job_body(building, supplier, fallbackSupplierIds=backup_ids))

    assert response.json()["fields"] == {"fallbackSupplierIds": "Add at most 3."}


async def test_supplier_cannot_be_their_own_backup(admin, building, supplier):
    body = build_job_body(building, supplier, fallbackSupplierIds=[supplier.id])

    response = await admin.request("POST", "/jobs", body)

    assert response.json()["fields"] == {"fallbackSupplierIds": "Choose each supplier only once."}


async def test_decline_offers_the_job_to_the_next_supplier(admin, supplier, create_chain):
    job = await create_chain()

    await supplier.post_action(job, "decline", reason="Busy")

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "declined"), ("Gallo", "offered")]


async def test_timeout_offers_the_job_to_the_next_supplier(admin, create_chain, sweep_after):
    job = await create_chain()

    await sweep_after(minutes=5)

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "cancelled"), ("Gallo", "offered")]


async def test_supplier_is_told_that_the_offer_expired(supplier, create_chain, sweep_after, inbox):
    await create_chain()

    await sweep_after(minutes=5)

    assert (await inbox.read_pushes(supplier))[-1].title == "Offer expired: Plumbing at Condominio Aurora"


async def test_offer_is_kept_until_its_timeout(admin, create_chain, sweep_after):
    job = await create_chain(timeout_minutes=30)

    await sweep_after(minutes=29)

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "offered")]


async def test_late_accept_is_explained(supplier, create_chain, sweep_after):
    job = await create_chain()
    await sweep_after(minutes=5)

    response = await supplier.request_action(job, "accept")

    assert response.json()["message"] == "The time to reply ran out, so this job was offered to another supplier."


async def test_last_unanswered_offer_stays_open(admin, create_chain, sweep_after):
    job = await create_chain(backup_count=1)
    await sweep_after(minutes=5)

    await sweep_after(minutes=60)

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "cancelled"), ("Gallo", "offered")]


async def test_administrator_is_told_when_the_list_runs_out(admin, create_chain, sweep_after, inbox):
    await create_chain(backup_count=1)
    await sweep_after(minutes=5)

    await sweep_after(minutes=5)

    (push,) = await inbox.read_pushes(admin)
    assert "No backup supplier is left" in push.body


async def test_backup_who_removed_the_link_is_skipped(admin, backups, create_chain, sweep_after):
    job = await create_chain()
    await remove_administrator(backups[0])

    await sweep_after(minutes=5)

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "cancelled"), ("Conti", "offered")]


async def test_reminder_promises_no_backup_who_removed_the_link(admin, backups, create_chain, sweep_after, inbox):
    await create_chain(backup_count=1, timeout_minutes=30)
    await remove_administrator(backups[0])

    await sweep_after(minutes=10)

    (push,) = await inbox.read_pushes(admin)
    assert "No backup supplier is left" in push.body


async def test_offer_stays_open_when_its_only_backup_removed_the_link(admin, backups, create_chain, sweep_after):
    job = await create_chain(backup_count=1)
    await remove_administrator(backups[0])

    await sweep_after(minutes=5)

    job = await admin.get_job(job)
    assert (job["status"], job["offerExpiresAt"], job["unansweredAt"]) == ("offered", None, "2027-01-10T21:05:00Z")


async def test_cancelled_job_goes_to_no_backup(admin, create_chain, sweep_after):
    job = await create_chain()
    await admin.post_action(job, "cancel")

    await sweep_after(minutes=5)

    assert await get_attempts(admin, job) == [("Idraulica Ferri", "cancelled")]


async def test_reassigning_to_a_backup_keeps_the_other_backups(admin, backups, create_chain):
    job = await admin.post_action(await create_chain(), "reassign", supplierId=backups[1].id)

    assert [backup["company"] for backup in job["fallbackSuppliers"]] == ["Gallo"]


async def test_accept_racing_two_sweeps_never_gives_two_open_jobs(admin, supplier, create_chain, runtime, clock):
    delays = random.Random(7)

    async def accept_after_delay(job):
        await asyncio.sleep(delays.uniform(0, 0.01))
        return await supplier.request_action(job, "accept")

    for _ in range(200):
        job = await create_chain()
        clock.advance_time(minutes=5)

        acceptance, *_ = await asyncio.gather(
            accept_after_delay(job), process_due_offers(runtime), process_due_offers(runtime)
        )

        attempts = (await admin.get_job(job))["attempts"]
        expected_statuses = {200: ["active"], 409: ["cancelled", "offered"]}[acceptance.status_code]
        assert [attempt["status"] for attempt in attempts] == expected_statuses
        await admin.post_action(attempts[-1], "cancel")
