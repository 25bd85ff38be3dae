from uuid import uuid4

import pytest

from dev.sample_files import draw_pipe_photo


@pytest.fixture
async def second_supplier(create_linked_supplier):
    return await create_linked_supplier(displayName="Sara Gallo", company="Termoidraulica Gallo")


async def test_new_job_keeps_the_number_text_and_photos(admin, building, supplier, second_supplier):
    file_key = await admin.upload_file("photo", draw_pipe_photo(is_leaking=True))
    job = await admin.create_job(building, supplier, adminNotes="Valve closed.", fileKeys=[file_key])

    new_job = await admin.post_action(job, "reassign", supplierId=second_supplier.id)

    for field in ("number", "workType", "damageDescription", "urgency", "adminNotes", "fileKeys"):
        assert new_job[field] == job[field]


async def test_new_job_points_to_the_previous_one(admin, offered_job, second_supplier):
    new_job = await admin.post_action(offered_job, "reassign", supplierId=second_supplier.id)

    assert new_job["previousJobId"] == offered_job["id"]


async def test_open_job_is_cancelled(admin, supplier, active_job, second_supplier):
    await admin.post_action(active_job, "reassign", supplierId=second_supplier.id)

    job = await supplier.get_job(active_job)
    assert (job["status"], job["cancelCause"]) == ("cancelled", "reassigned")


async def test_job_accepted_since_the_administrator_looked_is_not_taken_away(admin, active_job, second_supplier):
    body = {"supplierId": second_supplier.id, "expectedStatus": "offered"}

    response = await admin.request_action(active_job, "reassign", **body)

    assert (response.status_code, response.json()["message"]) == (409, "Idraulica Ferri has just accepted this job.")


async def test_declined_job_stays_declined(admin, supplier, offered_job, second_supplier):
    await supplier.post_action(offered_job, "decline", reason="Busy")

    new_job = await admin.post_action(offered_job, "reassign", supplierId=second_supplier.id)

    assert [attempt["status"] for attempt in new_job["attempts"]] == ["declined", "offered"]


async def test_administrator_sees_one_card_per_chain(admin, offered_job, second_supplier):
    new_job = await admin.post_action(offered_job, "reassign", supplierId=second_supplier.id)

    assert [job["id"] for job in (await admin.get("/jobs"))["items"]] == [new_job["id"]]


async def test_supplier_who_is_asked_twice_sees_one_card(admin, supplier, offered_job):
    await supplier.post_action(offered_job, "decline", reason="Busy")

    new_job = await admin.post_action(offered_job, "reassign", supplierId=supplier.id)

    assert [job["id"] for job in (await supplier.get("/jobs"))["items"]] == [new_job["id"]]


async def test_supplier_learns_nothing_of_the_other_attempts(admin, supplier, offered_job, second_supplier):
    new_job = await admin.post_action(offered_job, "reassign", supplierId=second_supplier.id)

    body = (await second_supplier.request("GET", f"/jobs/{new_job['id']}")).text

    assert not any(text in body for text in (supplier.id, "Ferri", offered_job["id"]))


async def test_repeated_request_creates_one_attempt(admin, offered_job, second_supplier):
    body = {"id": str(uuid4()), "supplierId": second_supplier.id}
    await admin.post_action(offered_job, "reassign", **body)

    new_job = await admin.post_action(offered_job, "reassign", **body)

    assert len(new_job["attempts"]) == 2


@pytest.mark.parametrize("action", ["reassign", "cancel"])
async def test_action_on_a_replaced_attempt_is_refused(admin, supplier, offered_job, second_supplier, action):
    await admin.post_action(offered_job, "reassign", supplierId=second_supplier.id)

    response = await admin.request_action(offered_job, action, supplierId=supplier.id)

    assert (response.status_code, response.json()["code"]) == (409, "job_reassigned")


async def test_unlinked_supplier_leaves_the_job_as_it_was(admin, offered_job, create_supplier):
    response = await admin.request_action(offered_job, "reassign", supplierId=(await create_supplier()).id)

    assert (response.status_code, (await admin.get_job(offered_job))["status"]) == (404, "offered")
