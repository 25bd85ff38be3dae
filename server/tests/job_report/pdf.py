from dataclasses import dataclass

import pypdfium2
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE


@dataclass
class ParsedPdf:
    content: bytes
    page_sizes: list
    page_texts: list
    # (left, bottom, right, top) of each run of text.
    text_boxes: list
    image_sizes: list

    @property
    def text(self):
        return " ".join(self.page_texts)


def parse_pdf(content):
    """Each page's text has its whitespace collapsed, so that a line break does not interrupt a phrase."""
    pdf = ParsedPdf(content, [], [], [], [])
    with pypdfium2.PdfDocument(content) as document:
        for page in document:
            text_page = page.get_textpage()
            pdf.page_sizes.append(tuple(round(length) for length in page.get_size()))
            pdf.page_texts.append(" ".join(text_page.get_text_range().split()))
            pdf.text_boxes += [text_page.get_rect(index) for index in range(text_page.count_rects())]
            pdf.image_sizes += [image.get_px_size() for image in page.get_objects(filter=[FPDF_PAGEOBJ_IMAGE])]
    return pdf


async def request_report(user, job):
    return await user.request("GET", f"/jobs/{job['id']}/report.pdf")


async def read_report(user, job):
    response = await request_report(user, job)
    assert response.status_code == 200
    return parse_pdf(response.content)
