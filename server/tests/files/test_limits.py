import struct
from uuid import uuid4

import pytest
from sqlalchemy import update

from portone.files.models import FileModel
from tests.files.samples import (
    MEBIBYTE,
    create_image,
    create_pdf,
    create_pdf_of_size,
    create_photo_of_size,
    list_stored_names,
    request_download,
)

SIZE_LIMITS = [
    pytest.param("duvri", create_pdf_of_size, 30, id="duvri"),
    pytest.param("document", create_pdf_of_size, 20, id="document"),
    pytest.param("photo", create_photo_of_size, 10, id="photo"),
]
DAILY_LIMIT_BYTES = 2048 * MEBIBYTE


class MultipartBody:
    """Streams a file part of `mebibytes`, and counts how many of them the server has read."""

    def __init__(self, mebibytes):
        self.mebibytes = mebibytes
        self.read_mebibytes = 0

    async def __aiter__(self):
        yield b'--edge\r\nContent-Disposition: form-data; name="file"; filename="large.pdf"\r\n\r\n'
        for _ in range(self.mebibytes):
            self.read_mebibytes += 1
            yield bytes(MEBIBYTE)
        yield b"\r\n--edge--\r\n"


async def post_body(client, body, headers):
    return await client.post(
        "/files", content=body, headers={"Content-Type": "multipart/form-data; boundary=edge", **headers}
    )


async def record_volume(runtime, user, size_bytes):
    file_key = await user.upload_file("document", create_pdf())
    async with runtime.begin_transaction() as transaction:
        await transaction.execute(update(FileModel).where(FileModel.key == file_key).values(size_bytes=size_bytes))


@pytest.mark.parametrize(("kind", "create_content", "mebibytes"), SIZE_LIMITS)
async def test_file_at_the_size_limit_is_accepted(admin, kind, create_content, mebibytes):
    content = create_content(mebibytes * MEBIBYTE)

    response = await admin.request_upload(kind, content)

    assert len(content) == mebibytes * MEBIBYTE
    assert response.status_code == 201


@pytest.mark.parametrize(("kind", "create_content", "mebibytes"), SIZE_LIMITS)
async def test_file_one_byte_over_the_size_limit_is_refused_with_the_limit(admin, kind, create_content, mebibytes):
    response = await admin.request_upload(kind, create_content(mebibytes * MEBIBYTE + 1))

    assert response.status_code == 413
    assert f"at most {mebibytes} MB" in response.json()["message"]


async def test_understated_size_does_not_pass_the_limit(admin):
    response = await admin.request_upload("photo", create_photo_of_size(10 * MEBIBYTE + 1), sizeBytes="1000")

    assert response.status_code == 413


@pytest.mark.parametrize("size", [(2048, 1536), (1536, 2048)])
async def test_photo_at_the_pixel_limit_is_accepted(admin, size):
    assert (await admin.request_upload("photo", create_image(size))).status_code == 201


@pytest.mark.parametrize("size", [(2049, 100), (100, 2049)])
async def test_photo_one_pixel_over_the_limit_is_refused_with_the_limit(admin, size):
    response = await admin.request_upload("photo", create_image(size))

    assert response.status_code == 422
    assert "2048 pixels" in response.json()["message"]


async def test_200_megapixel_photo_is_refused_from_its_header_with_the_limit(admin):
    content = create_image((64, 48)).replace(struct.pack(">HH", 48, 64), struct.pack(">HH", 12240, 16320), 1)

    response = await admin.request_upload("photo", content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_too_large")


async def test_100_mb_upload_is_refused_without_being_read(client, admin):
    body = MultipartBody(100)

    response = await post_body(client, body, {**admin.headers, "Content-Length": str(100 * MEBIBYTE)})

    assert (response.status_code, body.read_mebibytes) == (413, 0)
    assert "30 MB" in response.json()["message"]


async def test_100_mb_upload_without_a_declared_length_is_cut_off_at_the_limit(client, admin):
    body = MultipartBody(100)

    response = await post_body(client, body, admin.headers)

    assert (response.status_code, body.read_mebibytes) == (413, 31)
    assert "30 MB" in response.json()["message"]


async def test_upload_without_a_session_is_refused_without_being_read(client):
    body = MultipartBody(5)

    response = await post_body(client, body, {"Content-Length": str(5 * MEBIBYTE)})

    assert (response.status_code, body.read_mebibytes) == (401, 0)


async def test_upload_that_reaches_the_daily_volume_is_accepted(runtime, admin):
    content = create_pdf()
    await record_volume(runtime, admin, DAILY_LIMIT_BYTES - len(content))

    assert (await admin.request_upload("document", content)).status_code == 201


async def test_upload_one_byte_over_the_daily_volume_is_refused_and_not_stored(runtime, admin, file_directory):
    content, file_key = create_pdf(), str(uuid4())
    await record_volume(runtime, admin, DAILY_LIMIT_BYTES - len(content) + 1)

    response = await admin.request_upload("document", content, id=file_key)

    assert response.status_code == 429
    assert "2 GB a day" in response.json()["message"]
    assert (await request_download(admin, file_key)).status_code == 404
    assert list_stored_names(file_directory, file_key) == []


async def test_daily_volume_is_available_again_a_day_later(runtime, clock, admin):
    await record_volume(runtime, admin, DAILY_LIMIT_BYTES - 1)

    clock.advance_time(days=1)

    assert (await admin.request_upload("document", create_pdf())).status_code == 201


async def test_daily_volume_is_counted_per_user(runtime, admin, supplier):
    await record_volume(runtime, admin, DAILY_LIMIT_BYTES - 1)

    assert (await supplier.request_upload("document", create_pdf())).status_code == 201


async def test_replay_is_not_counted_against_the_daily_volume(runtime, admin):
    file_key = await admin.upload_file("photo", create_image())
    await record_volume(runtime, admin, DAILY_LIMIT_BYTES - 1)

    assert (await admin.request_upload("photo", create_image(), id=file_key)).status_code == 201
