from io import BytesIO
from zipfile import ZipFile

from PIL import Image
from reportlab.pdfgen.canvas import Canvas

MEBIBYTE = 1024 * 1024


def create_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    """Encode an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.convert(mode).save(output, image_format, **options)
    return output.getvalue()


def create_photo_of_size(size_bytes):
    """Insert fill bytes, which JPEG allows before any marker, ahead of the end marker."""
    content = create_image()
    return content[:-2] + b"\xff" * (size_bytes - len(content)) + content[-2:]


def create_pdf(**options):
    output = BytesIO()
    canvas = Canvas(output, invariant=True, **options)
    canvas.drawString(72, 720, "Risk assessment")
    canvas.save()
    return output.getvalue()


def create_pdf_of_size(size_bytes):
    """Insert a comment before `startxref`, where it shifts no offset."""
    content = create_pdf()
    body, trailer = content.rsplit(b"startxref", 1)
    return body + b"%" + b"x" * (size_bytes - len(content) - 2) + b"\nstartxref" + trailer


def create_word_document():
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
        archive.writestr("word/document.xml", "<document/>")
    return output.getvalue()


async def request_download(user, file_key, *, thumbnail=False):
    return await user.request("GET", f"/files/{file_key}?thumbnail={thumbnail}")


async def download_image(user, file_key, *, thumbnail=False):
    return Image.open(BytesIO((await request_download(user, file_key, thumbnail=thumbnail)).content))


def list_stored_names(file_directory, file_key):
    return sorted(path.name for path in file_directory.rglob(f"{file_key}*"))
