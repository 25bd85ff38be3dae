import asyncio
from uuid import uuid4

import pytest

from dev.sample_files import draw_pipe_photo, render_duvri
from tests.support.sockets import receive_event

PHOTO = draw_pipe_photo(is_leaking=True, size=(64, 48))
CONTENTS = {"photo": PHOTO, "document": render_duvri()}


async def upload_files(user, kind, count):
    return [await user.upload_file(kind, CONTENTS[kind]) for _ in range(count)]


async def list_updates(user, job):
    return (await user.get(f"/jobs/{job['id']}/updates"))["items"]


@pytest.mark.parametrize("status", ["started", "in_progress", "waiting_parts", "done"])
async def test_the_administrator_reads_an_update_of_each_status(admin, supplier, active_job, status):
    update = await supplier.post_action(active_job, "updates", status=status, note="Valve closed.")

    assert (update["status"], update["note"], update["authorId"]) == (status, "Valve closed.", supplier.id)
    assert await list_updates(admin, active_job) == [update]


@pytest.mark.parametrize(("note", "expected"), [("  Più acqua \n", "Più acqua"), (" ", None), ("x" * 1000, "x" * 1000)])
async def test_the_note_is_trimmed_and_optional(supplier, active_job, note, expected):
    assert (await supplier.post_action(active_job, "updates", status="done", note=note))["note"] == expected


@pytest.mark.parametrize(("field", "value"), [("note", "x" * 1001), ("note", "a\x00b"), ("status", "paused")])
async def test_an_invalid_field_is_refused_by_name(supplier, active_job, field, value):
    response = await supplier.request_action(active_job, "updates", **{"status": "done", field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_ten_photos_and_ten_documents_keep_their_order(supplier, active_job):
    file_keys = await upload_files(supplier, "document", 10) + await upload_files(supplier, "photo", 10)
    file_keys.reverse()

    update = await supplier.post_action(active_job, "updates", status="done", fileKeys=file_keys)

    assert [attachment["fileKey"] for attachment in update["attachments"]] == file_keys


@pytest.mark.parametrize("kind", ["photo", "document"])
async def test_an_eleventh_file_of_a_kind_is_refused(supplier, active_job, kind):
    file_keys = await upload_files(supplier, kind, 11)

    response = await supplier.request_action(active_job, "updates", status="done", fileKeys=file_keys)

    assert (response.status_code, response.json()["message"]) == (422, f"An update can have at most 10 {kind}s.")


async def test_a_file_key_given_twice_is_attached_once(supplier, active_job):
    file_keys = await upload_files(supplier, "photo", 1)

    update = await supplier.post_action(active_job, "updates", status="done", fileKeys=file_keys * 2)

    assert len(update["attachments"]) == 1


async def test_the_file_of_another_user_cannot_be_attached(admin, supplier, active_job):
    file_keys = await upload_files(admin, "photo", 1)

    response = await supplier.request_action(active_job, "updates", status="done", fileKeys=file_keys)

    assert response.status_code == 404
    assert await list_updates(admin, active_job) == []


async def test_the_administrator_can_download_a_photo_only_once_it_is_posted(admin, supplier, active_job):
    [file_key] = await upload_files(supplier, "photo", 1)
    assert (await admin.request("GET", f"/files/{file_key}")).status_code == 404

    await supplier.post_action(active_job, "updates", status="done", fileKeys=[file_key])

    assert (await admin.request("GET", f"/files/{file_key}")).status_code == 200


async def test_an_offered_job_takes_no_update(supplier, offered_job):
    response = await supplier.request_action(offered_job, "updates", status="started")

    assert (response.status_code, response.json()["code"]) == (409, "job_offered")


async def test_a_submitted_job_takes_no_update(supplier, active_job):
    await supplier.submit_statement(active_job)

    response = await supplier.request_action(active_job, "updates", status="done")

    assert (response.status_code, response.json()["code"]) == (409, "job_submitted")


async def test_a_cancelled_job_refuses_an_update_and_says_why(admin, supplier, active_job):
    await admin.post_action(active_job, "cancel")

    response = await supplier.request_action(active_job, "updates", status="done")

    assert (response.status_code, response.json()["message"]) == (409, "This job was cancelled by the administrator.")


async def test_the_administrator_cannot_post(admin, active_job):
    assert (await admin.request_action(active_job, "updates", status="done")).status_code == 403


async def test_another_supplier_cannot_post(create_linked_supplier, active_job):
    other_supplier = await create_linked_supplier()

    assert (await other_supplier.request_action(active_job, "updates", status="done")).status_code == 404


async def test_the_administrator_is_notified(admin, supplier, active_job, inbox):
    await inbox.clear()

    await supplier.post_action(active_job, "updates", status="waiting_parts", note="The valve arrives at 9.")

    [push] = await inbox.read_pushes(admin)
    assert push.title == "Idraulica Ferri: Waiting for parts"
    assert push.body.endswith("The valve arrives at 9.")


async def test_the_administrator_is_told_to_refetch_the_timeline(admin, supplier, active_job, open_socket):
    async with open_socket(admin) as socket:
        await supplier.post_action(active_job, "updates", status="done")

        event = await receive_event(socket, "change")
    assert event["jobId"] == active_job["id"]
    assert {"job", "updates"} <= set(event["topics"])


async def test_simultaneous_replays_post_and_notify_once(admin, supplier, active_job, inbox):
    body = {"id": str(uuid4()), "status": "done", "fileKeys": await upload_files(supplier, "photo", 1)}
    await inbox.clear()

    responses = await asyncio.gather(*(supplier.post_action(active_job, "updates", **body) for _ in range(3)))

    assert responses == await list_updates(admin, active_job) * 3
    assert len(await inbox.read_pushes(admin)) == 1


async def test_a_replay_is_recognised_after_the_job_is_cancelled(admin, supplier, active_job):
    update = await supplier.post_action(active_job, "updates", status="done")
    await admin.post_action(active_job, "cancel")

    assert await supplier.post_action(active_job, "updates", id=update["id"], status="done") == update


async def test_the_id_of_an_update_on_another_job_is_refused(admin, supplier, building, active_job):
    update = await supplier.post_action(active_job, "updates", status="done")
    other_job = await supplier.post_action(await admin.create_job(building, supplier), "accept")

    response = await supplier.request_action(other_job, "updates", id=update["id"], status="started")

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")
