from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ImageOps
from PIL.Image import Image
from PIL.JpegImagePlugin import JpegImageFile

from portone.core.errors import InvalidInputError

MAX_LONG_EDGE = 2048
THUMBNAIL_SIZE = (480, 480)
# JFIF and colour profile segments. Any other, such as Exif or XMP, can hold a location.
HARMLESS_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0")


@dataclass(frozen=True)
class Photo:
    content: BinaryIO
    thumbnail: BinaryIO


def prepare_photo(content: BinaryIO) -> Photo:
    """Check that `content` is a whole JPEG, and return it upright and without metadata, with its thumbnail."""
    try:
        image = JpegImageFile(content)
    except (SyntaxError, OSError, ValueError) as error:
        raise InvalidInputError("not_a_photo", "This file is not a JPEG photo.", field="file") from error
    if max(image.size) > MAX_LONG_EDGE:
        message = f"A photo can be at most {MAX_LONG_EDGE} pixels on its long edge."
        raise InvalidInputError("photo_too_large", message, field="file")
    try:
        upright_image = ImageOps.exif_transpose(image)
    except (SyntaxError, OSError, ValueError) as error:
        raise InvalidInputError("damaged_file", "This photo is damaged or incomplete.", field="file") from error

    has_metadata = any(not data.startswith(HARMLESS_SEGMENT_PREFIXES) for _, data in image.applist)
    clean_content = encode_jpeg(upright_image, quality=88) if has_metadata else content
    upright_image.thumbnail(THUMBNAIL_SIZE)
    return Photo(clean_content, encode_jpeg(upright_image, quality=75))


def encode_jpeg(image: Image, quality: int) -> BinaryIO:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"), comment=b"", xmp=b"")
    output.seek(0)
    return output
