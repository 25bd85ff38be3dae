from uuid import uuid4

import pytest

from dev.sample_files import draw_pipe_photo


@pytest.fixture
async def update(supplier, active_job):
    file_key = await supplier.upload_file("photo", draw_pipe_photo(is_leaking=True, size=(64, 48)))
    return await supplier.post_action(active_job, "updates", status="done", note="Wrong job.", fileKeys=[file_key])


def get_path(update):
    return f"/jobs/{update['jobId']}/updates/{update['id']}"


async def test_a_deleted_update_leaves_the_timeline_and_the_totals(admin, supplier, active_job, update):
    await supplier.delete(get_path(update))

    assert (await admin.get(f"/jobs/{active_job['id']}/updates"))["items"] == []
    totals = (await admin.get_job(active_job))["updates"]
    assert totals == {"count": 0, "photoCount": 0, "lastStatus": None, "lastCreatedAt": None}


async def test_the_administrator_loses_access_to_its_photo(admin, supplier, update):
    await supplier.delete(get_path(update))

    assert (await admin.request("GET", f"/files/{update['attachments'][0]['fileKey']}")).status_code == 404


async def test_a_replayed_post_does_not_restore_it(admin, supplier, active_job, update):
    await supplier.delete(get_path(update))

    replay = await supplier.post_action(active_job, "updates", id=update["id"], status="done", note="Wrong job.")

    assert replay["deletedAt"] is not None
    assert (await admin.get(f"/jobs/{active_job['id']}/updates"))["items"] == []


async def test_a_replayed_deletion_succeeds_after_the_job_is_cancelled(admin, supplier, active_job, update):
    await supplier.delete(get_path(update))
    await admin.post_action(active_job, "cancel")

    assert (await supplier.request("DELETE", get_path(update))).status_code == 204


async def test_it_cannot_be_deleted_once_the_job_is_not_active(supplier, active_job, update):
    await supplier.submit_statement(active_job)

    assert (await supplier.request("DELETE", get_path(update))).status_code == 409


async def test_only_its_author_can_delete_it(admin, create_linked_supplier, update):
    other_supplier = await create_linked_supplier()

    assert (await admin.request("DELETE", get_path(update))).status_code == 403
    assert (await other_supplier.request("DELETE", get_path(update))).status_code == 404


async def test_an_unknown_update_is_not_found(supplier, active_job):
    response = await supplier.request("DELETE", f"/jobs/{active_job['id']}/updates/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
