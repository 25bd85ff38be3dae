import asyncio
import errno
import os
import shutil
from uuid import uuid4

import pytest

from tests.files.samples import create_image, create_pdf, list_stored_names, request_download


@pytest.fixture
def fill_disk(monkeypatch):
    """Return a function that makes each write after the first `successful_count` fail part of the way through."""
    copy_file = shutil.copyfileobj

    def fill_disk(successful_count):
        successes = iter(range(successful_count))

        def copy_until_full(source, target):
            if next(successes, None) is None:
                target.write(source.read(100))
                raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
            copy_file(source, target)

        monkeypatch.setattr(shutil, "copyfileobj", copy_until_full)

    return fill_disk


async def test_upload_describes_the_stored_file(supplier):
    content, file_key = create_pdf(), str(uuid4())

    response = await supplier.request_upload("document", content, "Quote.pdf", id=file_key)

    assert response.json() == {
        "fileKey": file_key,
        "kind": "document",
        "fileName": "Quote.pdf",
        "mime": "application/pdf",
        "sizeBytes": len(content),
    }


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("DUVRI%20Forl%C3%AC.pdf", "DUVRI Forlì.pdf"),
        ("two%0D%0Alines%00.pdf", "twolines.pdf"),
        ("%20", "document"),
        ("x" * 200 + ".pdf", "x" * 116 + ".pdf"),
    ],
)
async def test_file_name_is_decoded_and_cleaned(admin, sent_name, expected_name):
    assert (await admin.request_upload("document", create_pdf(), sent_name)).json()["fileName"] == expected_name


async def test_file_name_stays_text_in_the_download_header(admin):
    file_key = await admin.upload_file("document", create_pdf(), "Forl%C3%AC%22; a=b.pdf")

    response = await request_download(admin, file_key)

    assert response.headers["Content-Disposition"] == "inline; filename*=UTF-8''Forl%C3%AC%22%3B%20a%3Db.pdf"


async def test_file_shorter_than_declared_is_refused(admin):
    content = create_pdf()

    response = await admin.request_upload("document", content, sizeBytes=str(len(content) + 1))

    assert (response.status_code, response.json()["code"]) == (422, "incomplete_upload")


@pytest.mark.parametrize("fields", [{"kind": "video"}, {"sizeBytes": "-1"}, {"id": "7"}, {"file": "text"}], ids=str)
async def test_invalid_form_field_is_named(client, admin, fields):
    data = {"kind": "photo", "mime": "image/jpeg", "sizeBytes": "1", **fields}

    response = await client.post("/files", data=data, headers=admin.headers)

    assert response.status_code == 422
    assert fields.keys() <= response.json()["fields"].keys()


async def test_malformed_multipart_body_gets_a_json_refusal(client, admin):
    headers = {**admin.headers, "Content-Type": "multipart/form-data; boundary=edge"}

    response = await client.post("/files", content=b"no parts here", headers=headers)

    assert response.status_code in (400, 422)
    assert response.json()["message"]


async def test_supplier_cannot_upload_a_duvri(supplier):
    assert (await supplier.request_upload("duvri", create_pdf())).status_code == 403


async def test_simultaneous_replays_store_one_file_and_return_the_same_result(admin, file_directory):
    file_key = str(uuid4())

    responses = await asyncio.gather(*(admin.request_upload("photo", create_image(), id=file_key) for _ in range(3)))

    assert {(response.status_code, response.text) for response in responses} == {(201, responses[0].text)}
    assert list_stored_names(file_directory, file_key) == [file_key, f"{file_key}.thumbnail"]


async def test_id_reused_for_other_content_is_refused_and_replaces_nothing(admin):
    file_key = await admin.upload_file("photo", create_image())

    response = await admin.request_upload("photo", create_image((32, 32)), id=file_key)

    assert response.status_code == 409
    assert (await request_download(admin, file_key)).content == create_image()


async def test_id_reused_for_another_kind_is_refused(admin):
    file_key = await admin.upload_file("document", create_pdf())

    assert (await admin.request_upload("duvri", create_pdf(), id=file_key)).status_code == 409


@pytest.mark.parametrize("successful_count", [0, 1], ids=["during the photo", "during the thumbnail"])
async def test_full_disk_fails_clearly_and_leaves_no_partial_file(admin, file_directory, fill_disk, successful_count):
    content, file_key = create_image(), str(uuid4())
    fill_disk(successful_count)

    response = await admin.request_upload("photo", content, id=file_key)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert list_stored_names(file_directory, file_key) == []
    assert (await request_download(admin, file_key)).status_code == 404


async def test_upload_refused_by_a_full_disk_succeeds_once_there_is_space(admin, fill_disk, monkeypatch):
    content, file_key = create_pdf(), str(uuid4())
    fill_disk(0)
    await admin.request_upload("document", content, id=file_key)
    monkeypatch.undo()

    await admin.request_upload("document", content, id=file_key)

    assert (await request_download(admin, file_key)).content == content
