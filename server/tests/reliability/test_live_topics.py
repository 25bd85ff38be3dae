"""A change must name every topic whose data it alters, for each user who can read that data."""

from contextlib import asynccontextmanager
from uuid import UUID, uuid4

import pytest

from dev.api_user import DEFAULT_BUILDING
from portone.events.publisher import publish_change
from tests.support.profiles import ADMIN_PROFILE, SUPPLIER_PROFILE
from tests.support.sockets import receive_event


@pytest.fixture
def record_topics(open_socket, runtime):
    @asynccontextmanager
    async def record_topics(user):
        """Yield a set that, once the block has ended, holds the topics that `user` was sent during it."""
        topics, sentinel_id = set(), uuid4()
        async with open_socket(user) as socket:
            yield topics
            async with runtime.begin_transaction() as transaction:
                await publish_change(transaction, [UUID(user.id)], [], sentinel_id)
            while (event := await receive_event(socket, "change"))["jobId"] != str(sentinel_id):
                topics.update(event["topics"])

    return record_topics


async def get_link_path(admin, supplier):
    links = (await admin.get("/suppliers"))["items"]
    return next(f"/suppliers/{link['id']}" for link in links if link["supplierId"] == supplier.id)


async def test_phone_entered_on_a_link_refreshes_the_administrators_jobs(record_topics, admin, supplier, offered_job):
    async with record_topics(admin) as topics:
        await admin.put(await get_link_path(admin, supplier), trade="Plumbing", phone="333 555 0142")

    assert {"job", "jobs"} <= topics


async def test_new_phone_of_a_supplier_refreshes_the_administrators_jobs(record_topics, admin, supplier, active_job):
    async with record_topics(admin) as topics:
        await supplier.put("/me", **SUPPLIER_PROFILE, phone="333 555 0142")

    assert {"job", "jobs"} <= topics


async def test_new_phone_of_an_administrator_refreshes_the_suppliers_jobs(record_topics, admin, supplier, active_job):
    async with record_topics(supplier) as topics:
        await admin.put("/me", **ADMIN_PROFILE, phone="02 555 0100")

    assert {"job", "jobs"} <= topics


async def test_renamed_administrator_refreshes_the_suppliers_links(record_topics, admin, supplier):
    async with record_topics(supplier) as topics:
        await admin.put("/me", **{**ADMIN_PROFILE, "company": "Bianchi e Associati"})

    assert "suppliers" in topics


async def test_notification_toggle_of_a_supplier_sends_the_administrator_nothing(record_topics, admin, supplier):
    async with record_topics(admin) as topics:
        await supplier.put("/me", **SUPPLIER_PROFILE, notificationsEnabled=False)

    assert topics == set()


async def test_unavailability_refreshes_the_administrators_suppliers(record_topics, admin, supplier):
    async with record_topics(admin) as topics:
        await supplier.put("/me", **SUPPLIER_PROFILE, unavailableUntil="2027-01-11T00:00:00Z")

    assert "suppliers" in topics


async def test_renamed_building_refreshes_the_suppliers_visits(record_topics, admin, supplier, building, active_job):
    async with record_topics(supplier) as topics:
        await admin.put(f"/buildings/{building['id']}", **{**DEFAULT_BUILDING, "name": "Palazzo Verdi"})

    assert {"visits", "attendance"} <= topics


async def test_removed_backup_refreshes_the_job(record_topics, admin, supplier, building, create_linked_supplier):
    backup = await create_linked_supplier()
    await admin.create_job(building, supplier, fallbackSupplierIds=[backup.id])

    async with record_topics(admin) as topics:
        await admin.delete(await get_link_path(admin, backup))

    assert "job" in topics


async def test_renamed_backup_refreshes_the_job(record_topics, admin, supplier, building, create_linked_supplier):
    backup = await create_linked_supplier()
    await admin.create_job(building, supplier, fallbackSupplierIds=[backup.id])

    async with record_topics(admin) as topics:
        await backup.put("/me", **{**SUPPLIER_PROFILE, "company": "Ferri e Figli"})

    assert "job" in topics
