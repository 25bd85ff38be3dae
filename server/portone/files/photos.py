import re
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, ImageOps
from PIL.Image import DecompressionBombError, Image
from PIL.JpegImagePlugin import JpegImageFile

from portone.core.errors import InvalidInputError

MAX_LONG_EDGE = 2048
TOO_LARGE_MESSAGE = f"A photo can be at most {MAX_LONG_EDGE} pixels on its long edge."
THUMBNAIL_SIZE = (480, 480)
# JFIF and colour profile segments. Any other, such as Exif or XMP, can hold a location.
ALLOWED_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0")
# Application and comment markers. Compressed pixel data never contains a marker.
METADATA_MARKER = re.compile(rb"\xff[\xe0-\xef\xfe]")
END_MARKER = b"\xff\xd9"
DECODING_ERRORS = (SyntaxError, OSError, ValueError, IndexError)


@dataclass(frozen=True)
class Photo:
    content: BinaryIO
    thumbnail: BinaryIO


def prepare_photo(content: BinaryIO) -> Photo:
    """Check that `content` is a whole JPEG, and return it upright and without metadata, with its thumbnail."""
    try:
        image = JpegImageFile(content)
    except DecompressionBombError as error:
        raise InvalidInputError("photo_too_large", TOO_LARGE_MESSAGE, field="file") from error
    except DECODING_ERRORS as error:
        raise InvalidInputError("not_a_photo", "This file is not a JPEG photo.", field="file") from error
    if max(image.size) > MAX_LONG_EDGE:
        raise InvalidInputError("photo_too_large", TOO_LARGE_MESSAGE, field="file")
    try:
        upright_image = rotate_upright(image)
    except DECODING_ERRORS as error:
        raise InvalidInputError("damaged_file", "This photo is damaged or incomplete.", field="file") from error

    clean_content = encode_jpeg(upright_image, quality=88) if has_metadata(image, content) else content
    upright_image.thumbnail(THUMBNAIL_SIZE)
    return Photo(clean_content, encode_jpeg(upright_image, quality=75))


def rotate_upright(image: JpegImageFile) -> Image:
    """Copy only the orientation tag, because `exif_transpose` serializes every tag and fails on a corrupt one."""
    bare_image = image.copy()
    bare_image.info = {"icc_profile": image.info.get("icc_profile")}
    bare_image.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    ImageOps.exif_transpose(bare_image, in_place=True)
    return bare_image


def has_metadata(image: JpegImageFile, content: BinaryIO) -> bool:
    """`image.applist` covers only the header, so `content` is searched for later segments and appended data."""
    content.seek(0)
    data, _, appended_data = content.read().partition(END_MARKER)
    allowed_count = sum(segment.startswith(ALLOWED_SEGMENT_PREFIXES) for _, segment in image.applist)
    return bool(appended_data) or len(METADATA_MARKER.findall(data)) > allowed_count


def encode_jpeg(image: Image, quality: int) -> BinaryIO:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"), comment=b"", xmp=b"")
    output.seek(0)
    return output
