from datetime import datetime

import pytest

from dev.api_user import DEFAULT_BUILDING, sign_in
from portone.core.clock import ROME
from tests.support.statements import add_sample_lines, close_job


@pytest.fixture
async def closed_job(admin, supplier, worked_job):
    await close_job(admin, supplier, worked_job)
    return await supplier.get_job(worked_job)


async def get_approved_total(admin, building):
    detail = await admin.get(f"/buildings/{building['id']}")
    return detail["year"], detail["approvedTotalCents"]


async def test_editing_the_building_leaves_a_closed_job_as_it_was(admin, supplier, building, closed_job):
    changes = {"name": "Palazzo Verdi", "street": "Via Roma 1", "city": "Forlì", "postcode": "47121", "province": "FC"}

    await admin.put(f"/buildings/{building['id']}", **changes)

    assert await supplier.get_job(closed_job) == closed_job
    assert (await admin.get_job(closed_job))["building"] == DEFAULT_BUILDING


async def test_editing_the_profiles_leaves_a_closed_job_as_it_was(admin, supplier, closed_job):
    await admin.put("/me", role="admin", displayName="Anna Neri", company="Studio Neri")
    await supplier.put("/me", role="supplier", displayName="Luca Ferri", company="Ferri Srl", trade="Heating")

    assert await supplier.get_job(closed_job) == closed_job


async def test_both_sides_find_a_closed_job_by_search(admin, supplier, closed_job):
    for user in (admin, supplier):
        page = await user.get("/jobs", group="completed", search="aurora burst")
        assert [job["id"] for job in page["items"]] == [closed_job["id"]]


async def test_closed_job_stays_readable_after_the_link_is_removed(admin, supplier, closed_job):
    [link] = (await admin.get("/suppliers"))["items"]
    await admin.delete(f"/suppliers/{link['id']}")

    for user in (admin, supplier):
        assert (await user.get(f"/jobs/{closed_job['id']}/statement"))["totalCents"] == 13750
        assert len((await user.get(f"/jobs/{closed_job['id']}/report"))["lines"]) == 2


async def test_building_total_adds_only_approved_statements(admin, supplier, building, closed_job, create_active_job):
    resubmitted_job, submitted_job = await create_active_job(), await create_active_job()
    other_building_job = await create_active_job(await admin.create_building(name="Palazzo Verdi"))
    for job in (resubmitted_job, submitted_job, other_building_job):
        await add_sample_lines(supplier, job)
    await supplier.submit_statement(resubmitted_job, 9000)
    await admin.post_action(resubmitted_job, "statement/return", revision=1, comment="Not the agreed rate")
    await close_job(admin, supplier, resubmitted_job, labour_rate_cents=2000)
    await supplier.submit_statement(submitted_job)
    await close_job(admin, supplier, other_building_job)

    assert await get_approved_total(admin, building) == (2027, 13750 + 8750)


@pytest.mark.parametrize(
    ("approved_at", "expected_total_cents"),
    [(datetime(2027, 12, 31, 23, 59, tzinfo=ROME), 0), (datetime(2028, 1, 1, 0, 0, tzinfo=ROME), 13750)],
)
async def test_building_total_starts_at_new_year_in_rome(
    client, admin, building, submitted_job, clock, approved_at, expected_total_cents
):
    clock.set_time(approved_at)
    admin = await sign_in(client, admin.email)
    await admin.post_action(submitted_job, "statement/approve", revision=1)
    clock.advance_time(minutes=30)

    assert await get_approved_total(admin, building) == (2028, expected_total_cents)
