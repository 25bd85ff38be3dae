import os
import re
from threading import Lock
from typing import BinaryIO

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from portone.core.errors import InvalidInputError

HEADER_SEARCH_BYTES = 1024
TRAILER_SEARCH_BYTES = 4096
OBJECT_START = re.compile(rb"\d \d+ obj")
DAMAGED_MESSAGE = "This PDF is incomplete or damaged. Save or download it again."

# PDFium is not thread-safe.
PDFIUM_LOCK = Lock()


def check_pdf(content: BinaryIO) -> None:
    """Raise an `InvalidInputError` that names the cause unless `content` is a whole PDF that opens with no password."""
    if b"%PDF-" not in content.read(HEADER_SEARCH_BYTES):
        raise InvalidInputError("not_a_pdf", "This file is not a PDF. Export it as a PDF and try again.", field="file")

    # PDFium repairs some truncated files silently, so the end marker is checked first.
    content.seek(max(0, content.seek(0, os.SEEK_END) - TRAILER_SEARCH_BYTES))
    _, end_marker, remainder = content.read().rpartition(b"%%EOF")
    # An object after the last marker belongs to an appended revision that was cut short.
    if not end_marker or OBJECT_START.search(remainder):
        raise InvalidInputError("damaged_file", DAMAGED_MESSAGE, field="file")

    try:
        with PDFIUM_LOCK:
            pypdfium2.PdfDocument(content).close()
    except pypdfium2.PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            message = "This PDF is password-protected. Upload a copy without the password."
            raise InvalidInputError("password_protected", message, field="file") from error
        raise InvalidInputError("damaged_file", DAMAGED_MESSAGE, field="file") from error
