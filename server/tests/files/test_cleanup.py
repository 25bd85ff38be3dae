from datetime import timedelta

import pytest
from anyio import from_thread

from portone.files.tasks import delete_unattached_files
from tests.files.samples import create_image, create_pdf, list_stored_names, request_download
from tests.support.locks import run_until_blocked

LIFETIME = timedelta(days=30)
PAST_LIFETIME = LIFETIME + timedelta(seconds=1)


@pytest.fixture
def clean_up_after(runtime, clock):
    async def clean_up_after(interval):
        """Run the task `interval` from now, and then restore the clock so that no session expires."""
        start_time = clock.get_time()
        clock.set_time(start_time + interval)
        await delete_unattached_files(runtime)
        clock.set_time(start_time)

    return clean_up_after


async def test_unattached_file_is_kept_for_30_days(admin, clean_up_after):
    file_key = await admin.upload_file("photo", create_image())

    await clean_up_after(LIFETIME)

    assert (await request_download(admin, file_key)).status_code == 200


async def test_unattached_file_and_its_thumbnail_are_deleted_after_30_days(admin, file_directory, clean_up_after):
    file_key = await admin.upload_file("photo", create_image())

    await clean_up_after(PAST_LIFETIME)

    assert (await request_download(admin, file_key)).status_code == 404
    assert list_stored_names(file_directory, file_key) == []


async def test_photo_of_a_cancelled_job_is_kept(admin, building, supplier, clean_up_after):
    file_key = await admin.upload_file("photo", create_image())
    await admin.post_action(await admin.create_job(building, supplier, fileKeys=[file_key]), "cancel")

    await clean_up_after(PAST_LIFETIME)

    assert (await request_download(admin, file_key)).content == create_image()


async def test_replaced_duvri_is_kept(admin, building, clean_up_after):
    first_version = await admin.add_duvri(building, create_pdf())
    await admin.add_duvri(building, create_pdf(pagesize=(600, 800)))

    await clean_up_after(PAST_LIFETIME)

    assert (await request_download(admin, first_version["fileKey"])).content == create_pdf()


async def test_deleted_file_can_be_uploaded_again_under_its_key(admin, clean_up_after):
    file_key = await admin.upload_file("photo", create_image())
    await clean_up_after(PAST_LIFETIME)

    await admin.request_upload("photo", create_image(), id=file_key)

    assert (await request_download(admin, file_key)).content == create_image()


@pytest.mark.parametrize("trigger_index", [0, 1])
async def test_file_uploaded_again_during_the_cleanup_keeps_its_content(
    runtime, admin, clock, clean_up_after, monkeypatch, trigger_index
):
    """Both files are uploaded again just before the task deletes the content of one of them."""
    file_keys = [await admin.upload_file("photo", create_image()) for _ in range(2)]
    clock.advance_time(days=29)
    await admin.get("/me")  # Renews the session.
    storage = runtime.services.file_storage
    delete_file = storage.delete_file
    uploads = []

    def upload_and_delete_file(name):
        if name == file_keys[trigger_index]:
            for file_key in file_keys:
                upload = admin.request_upload("photo", create_image(), id=file_key)
                uploads.append(from_thread.run(run_until_blocked, runtime, upload))
        delete_file(name)

    monkeypatch.setattr(storage, "delete_file", upload_and_delete_file)

    await clean_up_after(timedelta(days=2))

    assert [(await upload).status_code for upload in uploads] == [201, 201]
    assert [(await request_download(admin, file_key)).content for file_key in file_keys] == [create_image()] * 2


async def test_repeated_upload_restarts_the_30_days(admin, clock, clean_up_after):
    file_key = await admin.upload_file("photo", create_image())
    clock.advance_time(days=29)
    await admin.request_upload("photo", create_image(), id=file_key)

    await clean_up_after(LIFETIME)

    assert (await request_download(admin, file_key)).content == create_image()
