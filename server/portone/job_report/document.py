from io import BytesIO

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate, Spacer

from portone.job_report import costs, history, overview, pages, theme
from portone.job_report.content import JobReportContent, Thumbnails


def create_content_frame() -> Frame:
    height = theme.PAGE_HEIGHT - pages.HEADER_HEIGHT - pages.FOOTER_HEIGHT
    padding = {"leftPadding": 0, "rightPadding": 0, "topPadding": 0, "bottomPadding": 0}
    return Frame(theme.MARGIN, pages.FOOTER_HEIGHT, theme.CONTENT_WIDTH, height, id="content", **padding)


def render_document(content: JobReportContent, thumbnails: Thumbnails) -> bytes:
    """Return the job report as an A4 PDF. It runs in a worker process and reads nothing but its arguments."""
    # ASCII85 would make each embedded photo a quarter larger, and its encoder is slow.
    rl_config.useA85 = 0
    theme.register_fonts()
    output = BytesIO()
    template = PageTemplate(frames=[create_content_frame()], onPage=lambda canvas, _: pages.draw_page(canvas, content))
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[template],
        title=f"Job {content.job.number} report: {content.job.building.name}",
        author="Portone",
        creator="Portone",
        subject="Job report",
        lang="en-GB",
    )
    story = [
        Spacer(0, pages.BANNER_HEIGHT - pages.HEADER_HEIGHT + 24),
        *overview.build_overview(content),
        *overview.build_damage_section(content.job, thumbnails),
        *history.build_timeline_section(content.offer_events),
        *history.build_duvri_section(content),
        *history.build_visits_section(content),
        *history.build_updates_section(content.updates, thumbnails),
        *costs.build_report_section(content.report),
        *costs.build_statement_section(content.statement, content.job.status),
    ]
    document.build(story, canvasmaker=pages.NumberedCanvas)
    return output.getvalue()
