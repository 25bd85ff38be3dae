"""Draws the photos and PDFs of the demo data."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Flowable, PageBreak, Paragraph, SimpleDocTemplate

RISKS = {
    "Electrical risk": "Isolate the circuit at the main panel in the entrance hall and lock it out before any work.",
    "Residents in shared areas": "Fence off the work area. Keep the stairs and the courtyard passage clear.",
    "Cellar and boiler room": "Low ceilings and wet floors. Bring a lamp, and never work alone near the lift pit.",
    "Work at height": "The roof has anchor points on the north side only. A harness is required.",
}


def draw_pipe_photo(*, is_leaking: bool, size: tuple[int, int] = (1200, 900)) -> bytes:
    """Draw a copper pipe on a cellar wall, with or without a leak at its joint."""
    image = Image.linear_gradient("L").resize((1200, 900)).point(lambda value: 190 - value // 4).convert("RGB")
    canvas = ImageDraw.Draw(image)
    for row in range(10):
        canvas.line((0, row * 90, 1200, row * 90), fill="#8b8780", width=4)
        for x in range(row % 2 * 100, 1200, 200):
            canvas.line((x, row * 90, x, row * 90 + 90), fill="#8b8780", width=4)
    if is_leaking:
        canvas.ellipse((470, 330, 760, 1100), fill="#5f6b73")
    canvas.rectangle((0, 300, 1200, 390), fill="#b0643a")
    canvas.rectangle((0, 315, 1200, 332), fill="#dc9a6c")
    canvas.rounded_rectangle((520, 280, 700, 410), 14, fill="#5c8577" if is_leaking else "#d2a94c")
    if is_leaking:
        for y in range(430, 880, 75):
            canvas.ellipse((598, y, 622, y + 40), fill="#bfe3f5")
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.5)).resize(size).save(output, "JPEG", quality=80)
    return output.getvalue()


def render_duvri(building_name: str = "Condominio Aurora") -> bytes:
    styles = getSampleStyleSheet()
    story: list[Flowable] = [
        Paragraph("DUVRI", styles["Title"]),
        Paragraph(f"Interference risk assessment for {building_name} (sample)", styles["Heading2"]),
    ]
    for heading, text in RISKS.items():
        story += [Paragraph(heading, styles["Heading3"]), Paragraph(text, styles["BodyText"])]
    story += [
        PageBreak(),
        Paragraph("In an emergency", styles["Heading2"]),
        Paragraph("Call 112, then the administrator. The assembly point is across the street.", styles["BodyText"]),
    ]
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=A4, title="DUVRI").build(story)
    return output.getvalue()
