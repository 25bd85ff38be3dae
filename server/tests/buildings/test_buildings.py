import asyncio
from uuid import uuid4

import pytest

from dev.api_user import DEFAULT_BUILDING


async def test_new_building_has_a_qr_token_of_22_characters(building):
    assert len(building["qrToken"]) == 22


async def test_input_is_trimmed_and_the_province_upper_cased(admin):
    building = await admin.create_building(name="  Casa Roma ", postcode=" 00184 ", province=" rm")

    assert (building["name"], building["postcode"], building["province"]) == ("Casa Roma", "00184", "RM")


@pytest.mark.parametrize(
    ("field", "max_length"), [("name", 120), ("street", 120), ("city", 120), ("accessNotes", 1000)]
)
async def test_text_at_the_limit_is_kept_whole(admin, field, max_length):
    building = await admin.create_building(**{field: "è" * max_length})

    assert building[field] == "è" * max_length


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", " ", "This is required."),
        ("name", "a" * 121, "Use at most 120 characters."),
        ("name", "a\x00b", "This contains a character that cannot be saved."),
        ("accessNotes", "a" * 1001, "Use at most 1,000 characters."),
        ("postcode", "2012", "Enter five digits, such as 20121."),
        ("postcode", "201210", "Enter five digits, such as 20121."),
        ("province", "Milano", "Enter two letters, such as MI."),
    ],
)
async def test_bad_field_is_refused_by_cause(admin, field, value, expected_message):
    response = await admin.request("POST", "/buildings", {**DEFAULT_BUILDING, field: value})

    assert response.json()["fields"] == {field: expected_message}


async def test_simultaneous_identical_requests_create_one_building(admin):
    building_id = str(uuid4())

    await asyncio.gather(admin.create_building(id=building_id), admin.create_building(id=building_id))

    assert (await admin.get("/buildings/counts"))["total"] == 1


async def test_another_administrators_id_does_not_reveal_the_building(create_admin, building):
    other_admin = await create_admin()

    response = await other_admin.request("POST", "/buildings", {**DEFAULT_BUILDING, "id": building["id"]})

    assert response.status_code == 404


async def test_corrected_address_reaches_the_supplier_of_an_open_job(admin, supplier, building, active_job):
    await admin.put(f"/buildings/{building['id']}", **{**DEFAULT_BUILDING, "street": "Via Solferino 81"})

    assert (await supplier.get_job(active_job))["building"]["street"] == "Via Solferino 81"


async def test_building_without_jobs_can_be_deleted(admin, building):
    await admin.delete(f"/buildings/{building['id']}")

    assert (await admin.get("/buildings"))["items"] == []


async def test_building_with_a_finished_job_cannot_be_deleted(admin, building, offered_job):
    await admin.post_action(offered_job, "cancel")

    response = await admin.request("DELETE", f"/buildings/{building['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "building_has_jobs")
