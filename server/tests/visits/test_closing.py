import asyncio
from datetime import datetime

import pytest

from portone.core.clock import ROME
from portone.visits.tasks import process_long_visits
from tests.support.visits import list_visits, request_scan


async def test_cancelling_a_job_closes_its_open_visit_at_that_time(admin, supplier, active_job, open_visit, clock):
    clock.advance_time(minutes=30)

    await admin.post_action(active_job, "cancel")

    expected = {
        **open_visit,
        "checkOutAt": "2027-01-10T21:30:00Z",
        "durationSeconds": 1800,
        "closedByCancellation": True,
    }
    assert await list_visits(admin, active_job) == await list_visits(supplier, active_job) == [expected]


async def test_cancelling_a_job_frees_its_supplier_to_check_in_elsewhere(
    admin, supplier, active_job, other_job, other_building, open_visit
):
    await admin.post_action(active_job, "cancel")

    assert (await supplier.scan_code(other_job, other_building))["outcome"] == "checked_in"


async def test_reassigning_a_job_closes_its_open_visit(admin, supplier, active_job, open_visit, create_linked_supplier):
    await admin.post_action(active_job, "reassign", supplierId=(await create_linked_supplier()).id)

    assert await supplier.get("/visits/open") == {"visit": None}


async def test_cancelling_another_job_leaves_the_visit_open(admin, supplier, other_job, open_visit):
    await admin.post_action(other_job, "cancel")

    assert await supplier.get("/visits/open") == {"visit": open_visit}


async def test_check_in_racing_a_cancellation_leaves_no_open_visit(admin, supplier, active_job, building):
    response, _ = await asyncio.gather(
        request_scan(supplier, active_job, building), admin.post_action(active_job, "cancel")
    )

    assert response.status_code in (200, 409)
    assert await supplier.get("/visits/open") == {"visit": None}


async def test_cancelling_after_14_hours_keeps_the_auto_close_time(admin, active_job, open_visit, clock):
    clock.advance_time(hours=20)

    await admin.post_action(active_job, "cancel")

    (visit,) = await list_visits(admin, active_job)
    assert (visit["durationSeconds"], visit["autoClosed"], visit["closedByCancellation"]) == (14 * 3600, True, False)


async def test_supplier_gets_one_reminder_after_10_hours(runtime, admin, supplier, open_visit, clock, inbox):
    await inbox.clear()
    push_counts = []
    for duration in ({"hours": 9, "minutes": 59}, {"minutes": 1}, {"hours": 1}):
        clock.advance_time(**duration)
        await process_long_visits(runtime)
        push_counts.append(len(await inbox.read_pushes(supplier)))

    assert push_counts == [0, 1, 1]
    assert (await inbox.read_pushes(supplier))[0].title == "Still at Condominio Aurora?"
    assert await inbox.read_pushes(admin) == []


async def test_finished_visit_gets_no_reminder(runtime, supplier, active_job, building, open_visit, clock, inbox):
    clock.advance_time(hours=1)
    await supplier.scan_code(active_job, building)
    await inbox.clear()
    clock.advance_time(hours=10)

    await process_long_visits(runtime)

    assert await inbox.read_pushes(supplier) == []


@pytest.fixture(params=["worker running", "worker down"])
def run_worker(request, runtime):
    async def run_worker():
        if request.param == "worker running":
            await process_long_visits(runtime)

    return run_worker


async def test_visit_can_be_checked_out_at_exactly_14_hours(
    supplier, active_job, building, open_visit, clock, run_worker
):
    clock.advance_time(hours=14)
    await run_worker()

    result = await supplier.scan_code(active_job, building)

    assert (result["outcome"], result["visit"]["autoClosed"]) == ("checked_out", False)


async def test_older_visit_is_auto_closed_on_every_read(admin, supplier, active_job, open_visit, clock, run_worker):
    clock.advance_time(hours=14, seconds=1)
    await run_worker()

    expected = {**open_visit, "checkOutAt": "2027-01-11T11:00:00Z", "durationSeconds": 14 * 3600, "autoClosed": True}
    assert await list_visits(admin, active_job) == await list_visits(supplier, active_job) == [expected]
    assert (await supplier.get("/attendance", month="2027-01"))["items"] == [expected]
    assert await supplier.get("/visits/open") == {"visit": None}
    job = await admin.get_job(active_job)
    assert (job["onSiteSince"], job["visits"]["autoClosedCount"]) == (None, 1)
    assert (await admin.get("/jobs/counts"))["onSite"] == 0


async def test_scan_after_14_hours_starts_a_new_visit(supplier, active_job, building, open_visit, clock, run_worker):
    clock.advance_time(hours=15)
    await run_worker()

    result = await supplier.scan_code(active_job, building)

    assert result["outcome"] == "checked_in"
    assert [visit["autoClosed"] for visit in await list_visits(supplier, active_job)] == [False, True]


async def test_auto_closed_visit_does_not_block_another_building(
    supplier, other_job, other_building, open_visit, clock, run_worker
):
    clock.advance_time(hours=15)
    await run_worker()

    assert (await supplier.scan_code(other_job, other_building))["outcome"] == "checked_in"


async def test_auto_close_counts_14_elapsed_hours_across_the_clock_change(
    supplier, active_job, building, advance_clock_to, run_worker
):
    await advance_clock_to(datetime(2027, 3, 27, 22, 0, tzinfo=ROME))
    await supplier.scan_code(active_job, building)
    await advance_clock_to(datetime(2027, 3, 29, tzinfo=ROME))
    await run_worker()

    (visit,) = await list_visits(supplier, active_job)

    assert f"{datetime.fromisoformat(visit['checkOutAt']).astimezone(ROME):%d %B, %H:%M}" == "28 March, 13:00"


async def test_worker_notifies_both_sides_of_an_auto_close_once(runtime, admin, supplier, open_visit, clock, inbox):
    await inbox.clear()
    clock.advance_time(hours=15)

    await asyncio.gather(process_long_visits(runtime), process_long_visits(runtime))

    for user in (admin, supplier):
        assert [push.title for push in await inbox.read_pushes(user)] == ["Visit closed automatically"]
