import asyncio

import pytest

from dev.api_user import build_job_body


async def test_supplier_sees_address_damage_and_work_type_in_the_offer(supplier, offered_job):
    (job,) = (await supplier.get("/jobs", group="offered"))["items"]

    assert (job["building"]["street"], job["damageDescription"], job["workType"]) == (
        "Via Solferino 18",
        "Burst pipe in the cellar.",
        "Plumbing",
    )


async def test_numbers_count_per_administrator(admin, building, supplier, offered_job, create_admin):
    other_admin = await create_admin()
    await other_admin.link_supplier(supplier)

    second_job = await admin.create_job(building, supplier)
    other_job = await other_admin.create_job(await other_admin.create_building(), supplier)

    assert [job["number"] for job in (offered_job, second_job, other_job)] == [1, 2, 1]


async def test_simultaneous_jobs_get_consecutive_numbers(admin, building, supplier):
    jobs = await asyncio.gather(*(admin.create_job(building, supplier) for _ in range(5)))

    assert sorted(job["number"] for job in jobs) == [1, 2, 3, 4, 5]


async def test_simultaneous_identical_requests_create_one_job(admin, building, supplier):
    body = build_job_body(building, supplier)

    await asyncio.gather(admin.post("/jobs", **body), admin.post("/jobs", **body))

    assert [job["id"] for job in (await admin.get("/jobs"))["items"]] == [body["id"]]


async def test_repeated_request_notifies_once(admin, building, supplier, inbox):
    body = build_job_body(building, supplier)

    await admin.post("/jobs", **body)
    await admin.post("/jobs", **body)

    assert len(await inbox.read_pushes(supplier)) == 1


async def test_job_cannot_go_to_an_unlinked_supplier(admin, building, create_supplier):
    response = await admin.request("POST", "/jobs", build_job_body(building, await create_supplier()))

    assert response.status_code == 404


async def test_job_cannot_name_another_administrators_building(admin, supplier, create_admin):
    other_building = await (await create_admin()).create_building()

    response = await admin.request("POST", "/jobs", build_job_body(other_building, supplier))

    assert response.status_code == 404


async def test_id_of_another_administrators_job_does_not_reveal_it(offered_job, supplier, create_admin):
    other_admin = await create_admin()
    await other_admin.link_supplier(supplier)
    body = build_job_body(await other_admin.create_building(), supplier, id=offered_job["id"])

    response = await other_admin.request("POST", "/jobs", body)

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


TEXT_LIMITS = [("workType", 120), ("damageDescription", 2000), ("adminNotes", 1000)]


@pytest.mark.parametrize(("field", "max_length"), TEXT_LIMITS)
async def test_text_at_the_limit_is_kept_whole(admin, building, supplier, field, max_length):
    job = await admin.create_job(building, supplier, **{field: "🔧" * max_length})

    assert job[field] == "🔧" * max_length


@pytest.mark.parametrize(("field", "max_length"), TEXT_LIMITS)
async def test_text_past_the_limit_is_refused(admin, building, supplier, field, max_length):
    response = await admin.request(
        "POST", "/jobs", build_job_body(building, supplier, **{field: "a" * (max_length + 1)})
    )

    assert response.json()["fields"] == {field: f"Use at most {max_length:,} characters."}


async def test_mail_link_redirects_into_the_app(client, offered_job):
    response = await client.get(f"/open/jobs/{offered_job['id']}")

    assert response.headers["location"] == f"portone://jobs/{offered_job['id']}"
