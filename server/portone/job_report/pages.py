"""Draws what surrounds the content: the first page's banner, the running header and the footer."""

from reportlab.pdfgen.canvas import Canvas

from portone.job_report import theme
from portone.job_report.content import JobReportContent
from portone.job_report.formats import format_date_time

BANNER_HEIGHT = 104
HEADER_HEIGHT = 68
FOOTER_HEIGHT = 64
LEFT = theme.MARGIN
RIGHT = theme.PAGE_WIDTH - theme.MARGIN
DISCLAIMER = "A record of what was entered in Portone. It is not a tax invoice and claims no legal effect."


class NumberedCanvas(Canvas):
    """Each page refers to a form for its number, and the forms are drawn once the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(get_number_form_name(page_number))
            self.setFont(theme.BOLD_FONT, 8)
            self.setFillColor(theme.TEXT_SECONDARY)
            self.drawRightString(RIGHT, 36, f"Page {page_number} of {page_count}")
            self.endForm()
        super().save()


def get_number_form_name(page_number: int) -> str:
    return f"page_number_{page_number}"


def draw_logo(canvas: Canvas, x: float, y: float, size: float) -> None:
    """Draw the arched double door on a white tile whose lower left corner is at `x`, `y`."""
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(size / 96, size / 96)
    canvas.setFillColor(theme.WHITE)
    canvas.roundRect(0, 0, 96, 96, 24, stroke=0, fill=1)
    canvas.setFillColor(theme.PRIMARY_DARK)
    canvas.circle(48, 54, 22, stroke=0, fill=1)
    canvas.rect(26, 20, 44, 34, stroke=0, fill=1)
    canvas.setFillColor(theme.WHITE)
    canvas.rect(46.5, 19, 3, 58, stroke=0, fill=1)
    canvas.setFillColor(theme.ACCENT)
    for handle_x in (41.5, 54.5):
        canvas.circle(handle_x, 42, 2.5, stroke=0, fill=1)
    canvas.restoreState()


def draw_banner(canvas: Canvas, content: JobReportContent) -> None:
    bottom = theme.PAGE_HEIGHT - BANNER_HEIGHT
    canvas.saveState()
    outline = canvas.beginPath()
    outline.rect(0, bottom, theme.PAGE_WIDTH, BANNER_HEIGHT)
    canvas.clipPath(outline, stroke=0)
    canvas.linearGradient(0, bottom, theme.PAGE_WIDTH, bottom, (theme.PRIMARY, theme.PRIMARY_DARK))
    draw_logo(canvas, LEFT, bottom + 26, 48)
    canvas.setFillColor(theme.WHITE)
    canvas.setFont(theme.BOLD_FONT, 22)
    canvas.drawString(LEFT + 62, bottom + 50, "Job report")
    canvas.drawRightString(RIGHT, bottom + 50, f"Job {content.job.number}")
    canvas.setFont(theme.REGULAR_FONT, 10)
    canvas.drawString(LEFT + 62, bottom + 32, "Portone")
    canvas.drawRightString(RIGHT, bottom + 32, "Administrator’s copy" if content.is_admin_copy else "Supplier’s copy")
    canvas.restoreState()


def draw_running_header(canvas: Canvas, content: JobReportContent) -> None:
    baseline = theme.PAGE_HEIGHT - 42
    draw_logo(canvas, LEFT - 6, baseline - 7, 22)
    canvas.setFillColor(theme.PRIMARY_DARK)
    canvas.setFont(theme.BOLD_FONT, 10)
    canvas.drawString(LEFT + 16, baseline, "Job report")
    canvas.drawRightString(RIGHT, baseline, f"Job {content.job.number}")
    draw_rule(canvas, baseline - 10)


def draw_footer(canvas: Canvas, content: JobReportContent) -> None:
    draw_rule(canvas, 48)
    canvas.setFillColor(theme.TEXT_SECONDARY)
    canvas.setFont(theme.REGULAR_FONT, 8)
    canvas.drawString(LEFT, 36, DISCLAIMER)
    canvas.drawString(LEFT, 25, f"Created {format_date_time(content.generated_at)}. All times are in Rome.")
    canvas.doForm(get_number_form_name(canvas.getPageNumber()))


def draw_rule(canvas: Canvas, y: float) -> None:
    canvas.setStrokeColor(theme.DIVIDER)
    canvas.setLineWidth(0.5)
    canvas.line(LEFT, y, RIGHT, y)


def draw_page(canvas: Canvas, content: JobReportContent) -> None:
    canvas.saveState()
    if canvas.getPageNumber() == 1:
        draw_banner(canvas, content)
    else:
        draw_running_header(canvas, content)
    draw_footer(canvas, content)
    canvas.restoreState()
