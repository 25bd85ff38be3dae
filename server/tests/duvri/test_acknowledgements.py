import asyncio

from dev.sample_files import render_duvri
from tests.support.visits import list_visits, request_scan


async def acknowledge_version(supplier, job, version):
    return await supplier.post_action(job, "duvri-acknowledgements", duvriVersionId=version["id"])


async def request_acknowledgement(user, job, version):
    return await user.request_action(job, "duvri-acknowledgements", duvriVersionId=version["id"])


async def list_acknowledgements(admin, building):
    return (await admin.get(f"/buildings/{building['id']}/duvri-acknowledgements"))["items"]


async def test_check_in_is_refused_until_the_duvri_is_acknowledged(supplier, active_job, building, version):
    response = await request_scan(supplier, active_job, building)

    assert (response.status_code, response.json()["code"]) == (409, "duvri_not_acknowledged")
    assert await list_visits(supplier, active_job) == []


async def test_check_in_succeeds_right_after_a_refusal_and_an_acknowledgement(supplier, active_job, building, version):
    await request_scan(supplier, active_job, building)
    await acknowledge_version(supplier, active_job, version)

    result = await supplier.scan_code(active_job, building)

    assert (result["outcome"], result["visit"]["duvriOnFile"]) == ("checked_in", True)


async def test_visit_records_that_no_duvri_was_on_file(admin, supplier, active_job, building, publish_version):
    await supplier.scan_code(active_job, building)
    await publish_version()

    assert [visit["duvriOnFile"] for visit in await list_visits(admin, active_job)] == [False]


async def test_acknowledgement_does_not_cover_another_job(admin, supplier, active_job, building, version):
    await acknowledge_version(supplier, active_job, version)
    second_job = await supplier.post_action(await admin.create_job(building, supplier), "accept")

    assert second_job["duvri"]["ackAt"] is None
    assert (await request_scan(supplier, second_job, building)).json()["code"] == "duvri_not_acknowledged"


async def test_new_version_blocks_the_next_check_in_but_not_the_check_out(
    supplier, active_job, building, version, publish_version, clock
):
    await acknowledge_version(supplier, active_job, version)
    await supplier.scan_code(active_job, building)
    await publish_version()

    assert (await supplier.scan_code(active_job, building))["outcome"] == "checked_out"
    clock.advance_time(minutes=2)
    assert (await request_scan(supplier, active_job, building)).json()["code"] == "duvri_not_acknowledged"


async def test_stale_version_is_refused(admin, supplier, active_job, building, version, publish_version):
    await publish_version()

    response = await request_acknowledgement(supplier, active_job, version)

    assert (response.status_code, response.json()["code"]) == (409, "stale_duvri")
    assert await list_acknowledgements(admin, building) == []


async def test_version_of_another_building_is_refused(admin, supplier, active_job, version):
    other_version = await admin.add_duvri(await admin.create_building(name="Casa Navigli"), render_duvri())

    assert (await request_acknowledgement(supplier, active_job, other_version)).status_code == 409


async def test_repeated_acknowledgement_returns_the_first_one(admin, supplier, active_job, building, version, clock):
    results = await asyncio.gather(*(acknowledge_version(supplier, active_job, version) for _ in range(3)))
    clock.advance_time(minutes=2)
    results.append(await acknowledge_version(supplier, active_job, version))

    assert results == await list_acknowledgements(admin, building) * 4


async def test_offered_job_cannot_be_acknowledged(supplier, offered_job, version):
    response = await request_acknowledgement(supplier, offered_job, version)

    assert (response.status_code, response.json()["code"]) == (409, "job_offered")


async def test_cancelled_job_is_reported_before_a_stale_version(admin, supplier, active_job, version, publish_version):
    await admin.post_action(active_job, "cancel")
    await publish_version()

    assert (await request_acknowledgement(supplier, active_job, version)).json()["code"] == "job_cancelled"


async def test_only_the_assigned_supplier_acknowledges(admin, active_job, version, create_linked_supplier):
    assert (await request_acknowledgement(admin, active_job, version)).status_code == 403
    assert (await request_acknowledgement(await create_linked_supplier(), active_job, version)).status_code == 404


async def test_administrator_sees_who_acknowledged_which_version_and_when(
    admin, supplier, active_job, building, version, publish_version
):
    await acknowledge_version(supplier, active_job, version)
    new_version = await publish_version()
    await acknowledge_version(supplier, active_job, new_version)

    acknowledgements = await list_acknowledgements(admin, building)

    assert [(item["supplierName"], item["duvriVersionId"], item["ackAt"]) for item in acknowledgements] == [
        ("Marco Ferri", new_version["id"], "2027-01-10T21:10:00Z"),
        ("Marco Ferri", version["id"], "2027-01-10T21:05:00Z"),
    ]


async def test_finished_job_keeps_the_version_that_the_supplier_read(
    admin, supplier, active_job, version, publish_version
):
    await acknowledge_version(supplier, active_job, version)
    await admin.post_action(active_job, "cancel")
    new_version = await publish_version()

    assert (await supplier.get_job(active_job))["duvri"]["id"] == version["id"]
    assert (await supplier.request("GET", f"/files/{version['fileKey']}")).status_code == 200
    assert (await supplier.request("GET", f"/files/{new_version['fileKey']}")).status_code == 404
