import pytest

from tests.support.visits import list_visits, request_scan


async def test_first_scan_checks_in_at_the_server_time(supplier, active_job, building):
    result = await supplier.scan_code(active_job, building, checkInAt="2020-01-01T00:00:00Z")

    assert result["outcome"] == "checked_in"
    assert result["visit"]["checkInAt"] == "2027-01-10T21:00:00Z"
    assert result["visit"]["checkOutAt"] is None
    assert await supplier.get("/visits/open") == {"visit": result["visit"]}


async def test_administrator_sees_the_supplier_on_site(admin, active_job, open_visit):
    assert (await admin.get_job(active_job))["onSiteSince"] == open_visit["checkInAt"]
    assert (await admin.get("/jobs/counts"))["onSite"] == 1


async def test_second_scan_checks_out_and_both_sides_see_both_times(
    admin, supplier, active_job, building, open_visit, clock
):
    clock.advance_time(hours=2, minutes=26)

    result = await supplier.scan_code(active_job, building)

    expected = {**open_visit, "checkOutAt": "2027-01-10T23:26:00Z", "durationSeconds": 8760}
    assert result == {"outcome": "checked_out", "visit": expected}
    assert await list_visits(admin, active_job) == await list_visits(supplier, active_job) == [expected]
    assert (await admin.get_job(active_job))["onSiteSince"] is None
    assert await supplier.get("/visits/open") == {"visit": None}


async def test_administrator_is_notified_of_check_in_and_check_out(admin, supplier, active_job, building, clock, inbox):
    await inbox.clear()

    await supplier.scan_code(active_job, building)
    check_in_pushes = await inbox.read_pushes(admin)
    await inbox.clear()
    clock.advance_time(hours=1, minutes=24)
    await supplier.scan_code(active_job, building)

    assert [(push.title, push.body) for push in check_in_pushes + await inbox.read_pushes(admin)] == [
        ("Idraulica Ferri checked in", "Job 1, Condominio Aurora, at 22:00."),
        ("Idraulica Ferri checked out", "Job 1, Condominio Aurora, at 23:24, after 1 h 24 min."),
    ]


@pytest.mark.parametrize(("seconds", "outcome"), [(0, "ignored"), (60, "ignored"), (61, "checked_out")])
async def test_rescan_after_check_in(supplier, active_job, building, open_visit, clock, seconds, outcome):
    clock.advance_time(seconds=seconds)

    result = await supplier.scan_code(active_job, building)

    assert (result["outcome"], result["visit"]["id"]) == (outcome, open_visit["id"])


@pytest.mark.parametrize(("seconds", "outcome"), [(60, "ignored"), (61, "checked_in")])
async def test_rescan_after_check_out(supplier, active_job, building, open_visit, clock, seconds, outcome):
    clock.advance_time(hours=1)
    await supplier.scan_code(active_job, building)
    clock.advance_time(seconds=seconds)

    assert (await supplier.scan_code(active_job, building))["outcome"] == outcome


async def test_ignored_scan_does_not_extend_the_repeat_window(supplier, active_job, building, open_visit, clock):
    clock.advance_time(seconds=45)
    await supplier.scan_code(active_job, building)
    clock.advance_time(seconds=16)

    assert (await supplier.scan_code(active_job, building))["outcome"] == "checked_out"


async def test_repeat_window_does_not_cover_another_building(
    supplier, active_job, building, other_job, other_building, open_visit, clock
):
    clock.advance_time(hours=1)
    await supplier.scan_code(active_job, building)

    assert (await supplier.scan_code(other_job, other_building))["outcome"] == "checked_in"


async def test_repeat_window_does_not_cover_another_supplier(admin, building, open_visit, create_linked_supplier):
    electrician = await create_linked_supplier()
    job = await electrician.post_action(await admin.create_job(building, electrician), "accept")

    assert (await electrician.scan_code(job, building))["outcome"] == "checked_in"


async def test_code_of_another_building_creates_no_visit(supplier, active_job, other_building):
    response = await request_scan(supplier, active_job, other_building)

    assert response.status_code == 422
    assert response.json()["message"] == "This code belongs to another building"
    assert await list_visits(supplier, active_job) == []


@pytest.mark.parametrize(
    "template",
    ["", "https://example.com/menu", "{token}", "B1:{token}", "b2:{token}", " b1:{token}", "b1:{token}\n", "b1:\0"],
)
async def test_code_that_is_not_exactly_a_building_code_is_refused(supplier, active_job, building, template):
    response = await supplier.request_action(active_job, "visits", scan=template.format(token=building["qrToken"]))

    assert (response.status_code, response.json()["message"]) == (422, "This is not a Portone code")


async def test_replacing_the_code_invalidates_the_printed_one(admin, supplier, active_job, building):
    replaced_building = await admin.post(f"/buildings/{building['id']}/qr-token")

    assert (await request_scan(supplier, active_job, building)).json()["code"] == "wrong_building"
    assert (await supplier.scan_code(active_job, replaced_building))["outcome"] == "checked_in"


async def test_scan_elsewhere_names_the_building_of_the_open_visit(supplier, other_job, other_building, open_visit):
    response = await request_scan(supplier, other_job, other_building)

    assert (response.status_code, response.json()["message"]) == (409, "Check out of Condominio Aurora first")
    assert await list_visits(supplier, other_job) == []


async def test_scan_from_another_job_in_the_building_closes_the_open_visit(
    supplier, active_job, building, open_visit, create_active_job, clock
):
    second_job = await create_active_job(building, workType="Heating")
    clock.advance_time(hours=1)

    result = await supplier.scan_code(second_job, building, expectedAction="check_out")

    assert result["outcome"] == "checked_out"
    assert (result["visit"]["id"], result["visit"]["jobNumber"]) == (open_visit["id"], active_job["number"])
    assert await list_visits(supplier, second_job) == []


async def test_offered_job_allows_no_scan(supplier, offered_job, building):
    response = await request_scan(supplier, offered_job, building)

    assert (response.status_code, response.json()["code"]) == (409, "job_offered")


async def test_submitted_job_allows_no_scan(supplier, active_job, building):
    await supplier.submit_statement(active_job)

    response = await request_scan(supplier, active_job, building)

    assert (response.status_code, response.json()["code"]) == (409, "job_submitted")


async def test_administrator_cannot_scan(admin, active_job, building):
    assert (await request_scan(admin, active_job, building)).status_code == 403


async def test_other_users_cannot_scan_or_list_visits(
    active_job, building, open_visit, create_linked_supplier, create_admin
):
    other_supplier, other_admin = await create_linked_supplier(), await create_admin()
    path = f"/jobs/{active_job['id']}/visits"

    assert (await request_scan(other_supplier, active_job, building)).status_code == 404
    assert (await other_supplier.request("GET", path)).status_code == 404
    assert (await other_admin.request("GET", path)).status_code == 404


async def test_visits_are_paged_newest_first(admin, supplier, active_job, building, clock):
    for _ in range(6):
        await supplier.scan_code(active_job, building)
        clock.advance_time(minutes=10)
    path = f"/jobs/{active_job['id']}/visits"

    first_page = await admin.get(path, limit=2)
    second_page = await admin.get(path, limit=2, cursor=first_page["nextCursor"])

    check_in_times = [visit["checkInAt"] for visit in first_page["items"] + second_page["items"]]
    assert check_in_times == ["2027-01-10T21:40:00Z", "2027-01-10T21:20:00Z", "2027-01-10T21:00:00Z"]
    assert second_page["nextCursor"] is None
