from uuid import uuid4

import pytest

from dev.api_user import build_job_body
from tests.files.samples import create_image, create_pdf, request_download


@pytest.fixture
async def photo_key(admin):
    return await admin.upload_file("photo", create_image())


@pytest.fixture
async def job_with_photo(admin, building, supplier, photo_key):
    return await admin.create_job(building, supplier, fileKeys=[photo_key])


async def get_download_status(user, file_key, **options):
    return (await request_download(user, file_key, **options)).status_code


async def test_download_needs_a_session(client, photo_key):
    assert (await client.get(f"/files/{photo_key}")).status_code == 401


async def test_unattached_file_is_readable_only_by_its_uploader(admin, supplier, photo_key):
    assert await get_download_status(admin, photo_key) == 200
    assert await get_download_status(supplier, photo_key) == 404


async def test_another_users_file_is_indistinguishable_from_a_missing_one(create_admin, photo_key):
    other_admin = await create_admin()

    response = await request_download(other_admin, photo_key)

    assert response.json() == (await request_download(other_admin, uuid4())).json()


@pytest.mark.usefixtures("job_with_photo")
@pytest.mark.parametrize("thumbnail", [False, True])
async def test_offer_photo_is_readable_only_by_the_parties(
    supplier, create_linked_supplier, create_admin, photo_key, thumbnail
):
    users = [supplier, await create_linked_supplier(), await create_admin()]

    assert [await get_download_status(user, photo_key, thumbnail=thumbnail) for user in users] == [200, 404, 404]


async def test_offer_photos_keep_their_order(admin, building, supplier):
    file_keys = [await admin.upload_file("photo", create_image()) for _ in range(10)]

    job = await admin.create_job(building, supplier, fileKeys=file_keys)

    assert (await supplier.get_job(job))["fileKeys"] == file_keys


async def test_eleventh_offer_photo_is_refused_with_the_limit(admin, building, supplier):
    file_keys = [await admin.upload_file("photo", create_image()) for _ in range(11)]

    response = await admin.request("POST", "/jobs", build_job_body(building, supplier, fileKeys=file_keys))

    assert response.status_code == 422
    assert "10" in response.json()["fields"]["fileKeys"]


async def test_backup_supplier_reads_the_photo_only_once_the_offer_passes_on(
    admin, building, supplier, create_linked_supplier, photo_key
):
    backup = await create_linked_supplier()
    job = await admin.create_job(building, supplier, fileKeys=[photo_key], fallbackSupplierIds=[backup.id])
    assert await get_download_status(backup, photo_key) == 404

    await supplier.post_action(job, "decline", reason="Too far away")

    assert await get_download_status(backup, photo_key) == 200


async def test_reassignment_passes_on_the_offer_photos_but_not_the_update_photos(
    admin, supplier, create_linked_supplier, job_with_photo, photo_key
):
    await supplier.post_action(job_with_photo, "accept")
    update_photo_key = await supplier.upload_file("photo", create_image())
    await supplier.post_action(
        job_with_photo, "updates", id=str(uuid4()), status="started", fileKeys=[update_photo_key]
    )
    next_supplier = await create_linked_supplier()

    await admin.post_action(job_with_photo, "reassign", supplierId=next_supplier.id)

    assert await get_download_status(next_supplier, photo_key) == 200
    assert await get_download_status(next_supplier, update_photo_key) == 404


async def test_administrator_reads_an_update_file_only_while_it_is_posted(admin, supplier, active_job):
    file_key, update_id = await supplier.upload_file("document", create_pdf()), str(uuid4())
    assert await get_download_status(admin, file_key) == 404

    await supplier.post_action(active_job, "updates", id=update_id, status="started", fileKeys=[file_key])
    assert await get_download_status(admin, file_key) == 200

    await supplier.delete(f"/jobs/{active_job['id']}/updates/{update_id}")
    assert await get_download_status(admin, file_key) == 404


async def test_supplier_reads_the_duvri_only_after_accepting(admin, building, supplier, offered_job):
    version = await admin.add_duvri(building, create_pdf())
    assert await get_download_status(supplier, version["fileKey"]) == 404

    await supplier.post_action(offered_job, "accept")

    assert await get_download_status(supplier, version["fileKey"]) == 200


async def test_after_cancellation_the_supplier_reads_only_the_duvri_that_they_acknowledged(
    admin, building, supplier, active_job
):
    read_version = await admin.add_duvri(building, create_pdf())
    await supplier.post_action(active_job, "duvri-acknowledgements", duvriVersionId=read_version["id"])
    unread_version = await admin.add_duvri(building, create_pdf(pagesize=(600, 800)))

    await admin.post_action(active_job, "cancel")

    assert await get_download_status(supplier, read_version["fileKey"]) == 200
    assert await get_download_status(supplier, unread_version["fileKey"]) == 404


async def test_another_users_file_cannot_be_attached_to_a_job(admin, building, supplier):
    file_key = await supplier.upload_file("photo", create_image())

    response = await admin.request("POST", "/jobs", build_job_body(building, supplier, fileKeys=[file_key]))

    assert response.status_code == 404
    assert (await admin.get("/jobs"))["items"] == []


async def test_readable_file_of_another_user_cannot_be_attached_to_an_update(supplier, job_with_photo, photo_key):
    await supplier.post_action(job_with_photo, "accept")

    response = await supplier.request_action(
        job_with_photo, "updates", id=str(uuid4()), status="started", fileKeys=[photo_key]
    )

    assert response.status_code == 404


async def test_another_users_file_cannot_become_a_duvri(admin, building, create_admin):
    file_key = await (await create_admin()).upload_file("duvri", create_pdf())

    response = await admin.request("POST", f"/buildings/{building['id']}/duvri-versions", {"fileKey": file_key})

    assert response.status_code == 404


async def test_uploading_under_another_users_key_gives_no_access(supplier, photo_key):
    response = await supplier.request_upload("photo", create_image(), id=photo_key)

    assert response.status_code == 409
    assert await get_download_status(supplier, photo_key) == 404


async def test_document_cannot_be_attached_as_an_offer_photo(admin, building, supplier):
    file_key = await admin.upload_file("document", create_pdf())

    response = await admin.request("POST", "/jobs", build_job_body(building, supplier, fileKeys=[file_key]))

    assert (response.status_code, response.json()["code"]) == (422, "wrong_file_kind")


async def test_pdf_must_not_be_kept_in_an_http_cache(admin):
    file_key = await admin.upload_file("duvri", create_pdf())

    assert (await admin.request("GET", f"/files/{file_key}")).headers["Cache-Control"] == "no-store"
