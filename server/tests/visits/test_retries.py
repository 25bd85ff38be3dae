import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from portone.visits.models import VisitModel
from tests.support.visits import list_visits, request_scan


async def test_five_simultaneous_scans_give_one_visit(admin, supplier, active_job, building, inbox):
    await inbox.clear()

    results = await asyncio.gather(*(supplier.scan_code(active_job, building) for _ in range(5)))

    assert sorted(result["outcome"] for result in results) == ["checked_in", *["ignored"] * 4]
    assert len(await list_visits(admin, active_job)) == 1
    assert len(await inbox.read_pushes(admin)) == 1


async def test_five_simultaneous_copies_of_one_scan_get_the_same_result(supplier, active_job, building):
    scan_id = str(uuid4())

    results = await asyncio.gather(*(supplier.scan_code(active_job, building, id=scan_id) for _ in range(5)))

    (visit,) = await list_visits(supplier, active_job)
    assert results == [{"outcome": "checked_in", "visit": visit}] * 5


async def test_simultaneous_scans_at_two_buildings_give_one_visit(
    supplier, active_job, building, other_job, other_building
):
    responses = await asyncio.gather(
        request_scan(supplier, active_job, building), request_scan(supplier, other_job, other_building)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_check_in_retried_after_two_minutes_does_not_check_out(
    admin, supplier, active_job, building, clock, inbox
):
    scan_id = str(uuid4())
    first_result = await supplier.scan_code(active_job, building, id=scan_id)
    await inbox.clear()
    clock.advance_time(minutes=2)

    assert await supplier.scan_code(active_job, building, id=scan_id) == first_result
    assert await supplier.get("/visits/open") == {"visit": first_result["visit"]}
    assert await inbox.read_pushes(admin) == []


async def test_check_out_retried_after_two_minutes_does_not_check_in(supplier, active_job, building, open_visit, clock):
    scan_id = str(uuid4())
    clock.advance_time(hours=1)
    first_result = await supplier.scan_code(active_job, building, id=scan_id)
    clock.advance_time(minutes=2)

    assert await supplier.scan_code(active_job, building, id=scan_id) == first_result
    assert await supplier.get("/visits/open") == {"visit": None}


async def test_ignored_scan_retried_after_two_minutes_stays_ignored(supplier, active_job, building, open_visit, clock):
    scan_id = str(uuid4())
    await supplier.scan_code(active_job, building, id=scan_id)
    clock.advance_time(minutes=2)

    assert await supplier.scan_code(active_job, building, id=scan_id) == {"outcome": "ignored", "visit": open_visit}


async def test_retry_is_recognized_after_the_job_is_cancelled(admin, supplier, active_job, building):
    scan_id = str(uuid4())
    await supplier.scan_code(active_job, building, id=scan_id)
    await admin.post_action(active_job, "cancel")

    result = await supplier.scan_code(active_job, building, id=scan_id)

    assert (result["outcome"], result["visit"]["closedByCancellation"]) == ("checked_in", True)


async def test_scan_id_of_another_supplier_does_not_return_their_visit(
    admin, supplier, active_job, building, create_linked_supplier
):
    scan_id = str(uuid4())
    await supplier.scan_code(active_job, building, id=scan_id)
    electrician = await create_linked_supplier()
    job = await electrician.post_action(await admin.create_job(building, electrician), "accept")

    result = await electrician.scan_code(job, building, id=scan_id)

    assert result["visit"]["supplierId"] == electrician.id


async def test_expected_check_in_never_checks_out(supplier, active_job, building, open_visit, clock):
    clock.advance_time(minutes=2)

    response = await request_scan(supplier, active_job, building, expectedAction="check_in")

    assert (response.status_code, response.json()["code"]) == (409, "already_checked_in")
    assert await list_visits(supplier, active_job) == [open_visit]


async def test_expected_check_out_never_checks_in(supplier, active_job, building):
    response = await request_scan(supplier, active_job, building, expectedAction="check_out")

    assert (response.status_code, response.json()["code"]) == (409, "not_checked_in")
    assert await list_visits(supplier, active_job) == []


async def test_database_refuses_a_second_open_visit_of_a_supplier(runtime, supplier, other_job, open_visit, clock):
    statement = insert(VisitModel).values(
        id=uuid4(),
        job_id=UUID(other_job["id"]),
        supplier_id=UUID(supplier.id),
        building_id=UUID(other_job["buildingId"]),
        check_in_at=clock.get_time(),
        duvri_on_file=False,
    )

    with pytest.raises(IntegrityError, match="uq_visits_open_by_supplier"):
        async with runtime.begin_transaction() as transaction:
            await transaction.execute(statement)
