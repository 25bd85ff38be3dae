"""The page geometry, colours and text styles of the job report. Lengths are in points."""

from functools import cache
from importlib.resources import files

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CORNER_RADIUS = 8

PRIMARY = HexColor("#0077B6")
PRIMARY_DARK = HexColor("#023E8A")
ACCENT = HexColor("#00B4D8")
TINT = HexColor("#E6F3FF")
SURFACE = HexColor("#F5F6F8")
DIVIDER = HexColor("#E5E5EA")
TEXT = HexColor("#1F2937")
TEXT_SECONDARY = HexColor("#5F6672")
WHITE = HexColor("#FFFFFF")
WARNING = HexColor("#A46000")
DANGER = HexColor("#D60B00")

# ReportLab's built-in fonts cover Western European letters only. Roboto covers Latin, Greek and Cyrillic.
REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"


@cache
def load_font(name: str) -> TTFont:
    return TTFont(name, str(files("font_roboto") / "files" / f"{name}.ttf"))


def register_fonts() -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        registerFont(load_font(name))


def create_style(size: float, font: str = REGULAR_FONT, color: Color = TEXT) -> ParagraphStyle:
    return ParagraphStyle("", fontName=font, fontSize=size, leading=size * 1.35, textColor=color)


def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle("", style, alignment=TA_RIGHT)


TITLE = create_style(18, BOLD_FONT)
HEADING = ParagraphStyle("", create_style(13, BOLD_FONT, PRIMARY_DARK), spaceBefore=18, spaceAfter=4)
BODY = create_style(10)
BODY_RIGHT = align_right(BODY)
STRONG = create_style(10, BOLD_FONT)
STRONG_RIGHT = align_right(STRONG)
STRONG_DANGER = create_style(10, BOLD_FONT, DANGER)
MUTED = create_style(10, color=TEXT_SECONDARY)
CAPTION = create_style(8.5, color=TEXT_SECONDARY)
CAPTION_WARNING = create_style(8.5, color=WARNING)
WARNING_NOTE = ParagraphStyle("", create_style(10, color=WARNING), spaceBefore=6)
LABEL = create_style(8.5, BOLD_FONT, TEXT_SECONDARY)
LABEL_RIGHT = align_right(LABEL)
FIGURE = create_style(14, BOLD_FONT, PRIMARY_DARK)
TOTAL_LABEL = create_style(12, BOLD_FONT, WHITE)
TOTAL_FIGURE = align_right(create_style(18, BOLD_FONT, WHITE))
