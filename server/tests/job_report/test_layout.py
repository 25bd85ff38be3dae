import pytest

from dev.sample_files import draw_pipe_photo
from portone.job_report import theme
from tests.job_report.pdf import read_report
from tests.reports.lines import MATERIAL
from tests.support.statements import close_job

pytestmark = pytest.mark.usefixtures("render_in_thread")

NAME = "Čosić & Niccolò <b>"
A4_POINTS = (595, 842)


def find_overflowing_boxes(pdf):
    left_edge, right_edge = theme.MARGIN - 1, theme.PAGE_WIDTH - theme.MARGIN + 1
    return [box for box in pdf.text_boxes if box[0] < left_edge or box[2] > right_edge or box[1] < 0]


async def test_large_job_is_complete_and_stays_within_the_margins(admin, building, create_linked_supplier):
    supplier = await create_linked_supplier(company=NAME)
    words = [f"w{index:03}" for index in range(400)]
    job = await admin.create_job(building, supplier, damageDescription=" ".join(words) + ".")
    await supplier.post_action(job, "accept")
    photo = draw_pipe_photo(is_leaking=True, size=(120, 90))
    for _ in range(3):
        file_keys = [await supplier.upload_file("photo", photo) for _ in range(10)]
        await supplier.post_action(job, "updates", status="in_progress", fileKeys=file_keys)
    descriptions = [f"Fitting {index:03}" for index in range(100)]
    for description in descriptions:
        await supplier.add_report_line(job, **{**MATERIAL, "description": description})
    await close_job(admin, supplier, job)

    pdf = await read_report(admin, job)

    assert [text for text in (NAME, *words, *descriptions, "Total €3,750.00") if text not in pdf.text] == []
    assert len(pdf.image_sizes) == 30
    assert find_overflowing_boxes(pdf) == []


async def test_every_page_is_a4_with_its_number_and_the_disclaimer(admin, building, supplier):
    job = await admin.create_job(building, supplier, damageDescription="Leak\n" * 100)

    pdf = await read_report(admin, job)

    assert pdf.page_sizes == [A4_POINTS] * 3
    for number, text in enumerate(pdf.page_texts, start=1):
        assert f"Page {number} of 3" in text
        assert "It is not a tax invoice and claims no legal effect." in text


@pytest.mark.parametrize(
    "text", ["Łukasz Ștefănescu, Жанна", '<img src="logo.png"/> &amp; </para>', "{supplier} 100% (a) \\ b"]
)
async def test_user_text_is_printed_literally(admin, create_linked_supplier, text):
    supplier = await create_linked_supplier(company=text)
    job = await admin.create_job(await admin.create_building(), supplier, damageDescription=text)

    pdf_text = (await read_report(admin, job)).text

    assert f"Damage {text}" in pdf_text
    assert f"Offered to {text}" in pdf_text


@pytest.mark.parametrize(
    ("typed", "printed"),
    [
        ("Niccolo\u0300.", "Niccolò."),
        ("Done \U0001f44d.", "Done [thumbs up sign]."),
        ("Done \U0001f44d\U0001f3fd.", "Done [thumbs up sign]."),
        ("Wet \u26a0\ufe0f.", "Wet [warning sign]."),
        ("\U0001f468\u200d\U0001f527.", "[man][wrench]."),
        ("Step 1\ufe0f\u20e3.", "Step 1."),
        ("\u6f0f\u6c34.", "[LouShui]."),
        ("\ue000.", "\ufffd."),
    ],
)
async def test_character_without_a_glyph_of_its_own_does_not_vanish(admin, building, supplier, typed, printed):
    job = await admin.create_job(building, supplier, damageDescription=typed)

    assert f"Damage {printed}" in (await read_report(admin, job)).text


async def test_emoji_in_a_table_is_printed_by_its_name(admin, supplier, offered_job):
    await supplier.post_action(offered_job, "decline", reason="Sorry \U0001f527")

    assert "Reason: Sorry [wrench]" in (await read_report(admin, offered_job)).text


async def test_longest_run_of_emoji_fits_in_a_table(admin, supplier, offered_job):
    await supplier.post_action(offered_job, "decline", reason="\U0001f44d" * 1000)

    assert find_overflowing_boxes(await read_report(admin, offered_job)) == []


@pytest.mark.parametrize("pattern", ["W", "W\n"], ids=["one word", "line breaks"])
async def test_longest_texts_lose_nothing_and_stay_within_the_margins(admin, create_linked_supplier, pattern):
    name, note, description = ((pattern * length)[:length] for length in (120, 1000, 2000))
    supplier = await create_linked_supplier(displayName=name, company=name)
    building = await admin.create_building(name=name, street=name, city=name)
    job = await admin.create_job(building, supplier, workType=name, damageDescription=description)
    await supplier.post_action(job, "accept")
    await supplier.post_action(job, "updates", status="done", note=note)
    await supplier.add_report_line(job, **{**MATERIAL, "description": name, "unit": name})
    await supplier.submit_statement(job, extraLines=[{"description": name, "amountCents": 1}] * 50, notes=note)
    await admin.post_action(job, "cancel", reason=note)

    pdf = await read_report(admin, job)

    # 60 names: 6 in the opening, 2 in the timeline, 2 in the material line and 50 extra lines.
    assert pdf.text.count("W") >= (name * 60 + note * 3 + description).count("W")
    assert find_overflowing_boxes(pdf) == []
