from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image
from reportlab.lib.pdfencrypt import StandardEncryption

from dev.sample_files import draw_pipe_photo, render_duvri
from portone.core.errors import InvalidInputError
from portone.files.photos import prepare_photo
from tests.files.samples import create_image, create_pdf, create_word_document, download_image, request_download

LOCATION = b"45.4773N 9.1877E"
PHOTO = draw_pipe_photo(is_leaking=True)
DUVRI = render_duvri()


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSAreaInformation: LOCATION}
    return exif


@pytest.mark.parametrize(
    ("kind", "content", "expected_code", "expected_cause"),
    [
        pytest.param("photo", b"Shopping list", "not_a_photo", "not a JPEG", id="text as photo"),
        pytest.param("photo", create_image(image_format="PNG"), "not_a_photo", "not a JPEG", id="PNG as photo"),
        pytest.param("photo", create_pdf(), "not_a_photo", "not a JPEG", id="PDF as photo"),
        pytest.param("photo", b"", "not_a_photo", "not a JPEG", id="empty photo"),
        pytest.param("photo", PHOTO[: len(PHOTO) // 2], "damaged_file", "incomplete", id="truncated photo"),
        pytest.param("document", create_word_document(), "not_a_pdf", "not a PDF", id="Word file as document"),
        pytest.param("duvri", create_word_document(), "not_a_pdf", "not a PDF", id="Word file as DUVRI"),
        pytest.param("document", create_image(), "not_a_pdf", "not a PDF", id="photo as document"),
        pytest.param("document", b"", "not_a_pdf", "not a PDF", id="empty document"),
        pytest.param("duvri", DUVRI[: len(DUVRI) // 2], "damaged_file", "incomplete", id="truncated PDF"),
        pytest.param("duvri", DUVRI[:-10], "damaged_file", "incomplete", id="PDF without its end marker"),
        pytest.param(
            "duvri",
            DUVRI + b"20 0 obj\n<< /Length 900 >>\nstream\nBT",
            "damaged_file",
            "incomplete",
            id="truncated revision",
        ),
        pytest.param("document", b"%PDF-1.7\nnothing\n%%EOF\n", "damaged_file", "damaged", id="PDF without pages"),
        pytest.param(
            "duvri", create_pdf(encrypt="secret"), "password_protected", "password-protected", id="PDF with a password"
        ),
    ],
)
async def test_unusable_content_is_refused_by_its_cause(admin, kind, content, expected_code, expected_cause):
    response = await admin.request_upload(kind, content, "renamed.jpg" if kind == "photo" else "renamed.pdf")

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert expected_cause in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_pdf(encrypt=StandardEncryption("", "owner", canModify=0)), id="restricted editing"),
        pytest.param(create_pdf() + bytes(512), id="padding after the end marker"),
    ],
)
async def test_pdf_that_opens_without_a_password_is_stored_unchanged(admin, content):
    file_key = await admin.upload_file("duvri", content)

    assert (await request_download(admin, file_key)).content == content


async def test_content_decides_the_type_whatever_the_name_and_mime(admin):
    response = await admin.request_upload("document", create_pdf(), "scan.html", mime="text/html")

    download = await request_download(admin, response.json()["fileKey"])
    assert response.json()["mime"] == download.headers["Content-Type"] == "application/pdf"
    assert download.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_image(exif=create_exif()), id="Exif"),
        pytest.param(create_image(xmp=LOCATION), id="XMP"),
        pytest.param(create_image(comment=LOCATION), id="comment"),
        pytest.param(create_image() + create_image(exif=create_exif()), id="appended image"),
        pytest.param(create_image()[:-2] + b"\xff\xfe\x00\x12" + LOCATION + b"\xff\xd9", id="segment after the scan"),
    ],
)
@pytest.mark.parametrize("thumbnail", [False, True])
async def test_location_metadata_is_removed(admin, content, thumbnail):
    file_key = await admin.upload_file("photo", content)

    response = await request_download(admin, file_key, thumbnail=thumbnail)

    assert LOCATION in content
    assert response.status_code == 200
    assert LOCATION not in response.content


@pytest.mark.parametrize("thumbnail", [False, True])
async def test_sideways_photo_is_stored_upright(admin, thumbnail):
    file_key = await admin.upload_file("photo", create_image((64, 48), exif=create_exif(orientation=6)))

    image = await download_image(admin, file_key, thumbnail=thumbnail)

    red, _, blue = image.getpixel((24, 8))
    assert image.size == (48, 64)
    assert red > blue
    assert ExifTags.Base.Orientation not in image.getexif()


async def test_photo_without_metadata_is_not_compressed_again(admin):
    file_key = await admin.upload_file("photo", PHOTO)

    assert (await request_download(admin, file_key)).content == PHOTO


@pytest.mark.parametrize("options", [{"mode": "L"}, {"mode": "CMYK"}, {"progressive": True}], ids=str)
async def test_other_jpeg_encodings_are_accepted(admin, options):
    file_key = await admin.upload_file("photo", create_image(**options))

    assert (await download_image(admin, file_key)).size == (64, 48)


async def test_thumbnail_fits_480_pixels_and_keeps_the_proportions(admin):
    file_key = await admin.upload_file("photo", create_image((2048, 1536)))

    assert (await download_image(admin, file_key, thumbnail=True)).size == (480, 360)


CORRUPTIBLE_PHOTO = create_image(exif=create_exif(orientation=6))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL", "ignore::PIL.Image.DecompressionBombWarning")
@settings(max_examples=500)
@given(strategies.dictionaries(strategies.integers(0, 300), strategies.integers(0, 255), min_size=1, max_size=4))
def test_corrupt_photo_is_cleaned_or_refused(bytes_by_offset):
    content = bytes(bytes_by_offset.get(offset, byte) for offset, byte in enumerate(CORRUPTIBLE_PHOTO))

    try:
        photo = prepare_photo(BytesIO(content))
    except InvalidInputError:
        return

    photo.content.seek(0)
    assert not Image.open(photo.content).getexif()
