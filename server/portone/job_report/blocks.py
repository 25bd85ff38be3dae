"""The flowables that the sections are built from. All text enters the document through `escape_text`."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, Image, KeepTogether, Paragraph, Table

from portone.job_report import glyphs, theme

Cell = Flowable | Sequence[Flowable]
StyleCommand = tuple[Any, ...]

PHOTO_HEIGHT = 108
PHOTO_GAP = 6
# Room for a heading, a table header and its first row.
MIN_SECTION_HEIGHT = 110
# A table row must fit on a page, which limits the characters that spelling missing glyphs may add to a cell.
MAX_ADDED_LENGTH = 120


def escape_text(text: str) -> str:
    return escape(glyphs.replace_missing_glyphs(text))


def build_text(text: str, style: ParagraphStyle = theme.BODY) -> Paragraph:
    """Show `text` literally. Line breaks become spaces, which keeps any table row shorter than a page."""
    text = glyphs.normalize_text(text)
    spelled_text = glyphs.spell_missing_glyphs(text)
    return Paragraph(escape_text(spelled_text if len(spelled_text) - len(text) <= MAX_ADDED_LENGTH else text), style)


def build_multiline_text(text: str) -> Paragraph:
    """Show `text` literally, with its line breaks. It can span pages, so it must not be put in a table."""
    lines = glyphs.spell_missing_glyphs(glyphs.normalize_text(text)).splitlines()
    return Paragraph("<br/>".join(escape_text(line) for line in lines), theme.BODY)


def build_section(title: str, content: Sequence[Flowable], empty_message: str = "") -> list[Flowable]:
    body = content or [build_text(empty_message, theme.MUTED)]
    return [CondPageBreak(MIN_SECTION_HEIGHT), build_text(title, theme.HEADING), *body]


def build_unbroken_section(title: str, content: Sequence[Flowable]) -> list[Flowable]:
    """Build a section that starts on a new page unless all of it fits on the current one."""
    return [KeepTogether([build_text(title, theme.HEADING), *content])]


def build_field(label: str, value: str, style: ParagraphStyle = theme.STRONG, detail: str | None = None) -> Cell:
    details = [build_text(detail, theme.MUTED)] if detail else []
    return [build_text(label, theme.CAPTION), build_text(value, style), *details]


def get_column_widths(weights: Sequence[float]) -> list[float]:
    return [theme.CONTENT_WIDTH * weight / sum(weights) for weight in weights]


def build_table(header: list[Cell], rows: list[list[Cell]], weights: Sequence[float]) -> Table:
    """Build ruled `rows` under a `header` that repeats on each page."""
    style: list[StyleCommand] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 4),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ("LEFTPADDING", (0, 0), (0, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ("LINEBELOW", (0, 0), (-1, 0), 0.75, theme.PRIMARY),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, theme.DIVIDER),
    ]
    return Table([header, *rows], get_column_widths(weights), style=style, repeatRows=1)


def build_header(*labels: str, right_aligned_count: int = 0) -> list[Cell]:
    first_right_index = len(labels) - right_aligned_count
    return [
        build_text(label, theme.LABEL if index < first_right_index else theme.LABEL_RIGHT)
        for index, label in enumerate(labels)
    ]


def build_panel(rows: list[list[Cell]], weights: Sequence[float], color: Color, *commands: StyleCommand) -> Table:
    """Build `rows` on a rounded background, never split across pages. `commands` extend the style."""
    style: list[StyleCommand] = [
        ("BACKGROUND", (0, 0), (-1, -1), color),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (0, -1), 12),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 12),
        ("TOPPADDING", (0, 0), (-1, 0), 10),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 10),
        *commands,
    ]
    radii: list[float] = [theme.CORNER_RADIUS] * 4
    return Table(rows, get_column_widths(weights), style=style, cornerRadii=radii, spaceBefore=8, splitByRow=0)


def build_photo_row(images: list[Image]) -> Table:
    style: list[StyleCommand] = [
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), PHOTO_GAP),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
    ]
    widths = [image.drawWidth + PHOTO_GAP for image in images[:-1]] + [images[-1].drawWidth]
    return Table([images], widths, style=style, hAlign="LEFT")


def build_photo_rows(photos: Sequence[bytes]) -> list[Flowable]:
    """Lay the JPEG `photos` out uncropped and equally high, with as many in a row as fit."""
    rows: list[list[Image]] = []
    free_width = 0.0
    for photo in photos:
        image = Image(BytesIO(photo), theme.CONTENT_WIDTH, PHOTO_HEIGHT, kind="proportional")
        if image.drawWidth > free_width:
            rows.append([])
            free_width = theme.CONTENT_WIDTH
        rows[-1].append(image)
        free_width -= image.drawWidth + PHOTO_GAP
    return [build_photo_row(row) for row in rows]
