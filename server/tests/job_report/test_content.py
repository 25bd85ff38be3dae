import hashlib

import pytest

from dev.sample_files import draw_pipe_photo, render_duvri
from tests.job_report.pdf import read_report
from tests.reports.lines import LABOUR
from tests.support.statements import add_sample_lines, close_job

pytestmark = pytest.mark.usefixtures("render_in_thread")


@pytest.fixture
async def second_attempt(admin, building, supplier, create_linked_supplier, clock):
    """A job that `supplier` accepted as the backup, after Termoidraulica Gallo had declined it."""
    first_supplier = await create_linked_supplier(displayName="Sara Gallo", company="Termoidraulica Gallo")
    first_attempt = await admin.create_job(building, first_supplier, fallbackSupplierIds=[supplier.id])
    clock.advance_time(minutes=3)
    await first_supplier.post_action(first_attempt, "decline", reason="Too far away")
    clock.advance_time(minutes=2)
    return await supplier.post_action((await admin.get_job(first_attempt))["attempts"][-1], "accept")


async def test_opening_names_the_building_parties_damage_and_urgency(admin, offered_job):
    text = (await read_report(admin, offered_job)).text

    assert "Condominio Aurora Via Solferino 18, 20121 Milano (MI)" in text
    assert "Supplier Idraulica Ferri Marco Ferri" in text
    assert "Administrator Studio Bianchi Giulia Bianchi" in text
    assert "Urgency Urgent" in text
    assert "Damage Burst pipe in the cellar." in text


async def test_administrators_copy_lists_every_offer_in_order_with_times_in_rome(admin, second_attempt):
    assert (
        "10 Jan 2027, 22:00 Offered to Termoidraulica Gallo"
        " 10 Jan 2027, 22:03 Declined by Termoidraulica Gallo Reason: Too far away"
        " 10 Jan 2027, 22:03 Offered to Idraulica Ferri"
        " 10 Jan 2027, 22:05 Accepted by Idraulica Ferri"
    ) in (await read_report(admin, second_attempt)).text


async def test_suppliers_copy_shows_nothing_of_an_earlier_supplier(supplier, second_attempt):
    text = (await read_report(supplier, second_attempt)).text

    assert "Accepted by Idraulica Ferri" in text
    assert [trace for trace in ("Gallo", "Too far away", "Declined", "22:00") if trace in text] == []


async def test_suppliers_copy_shows_nothing_of_a_later_supplier(admin, supplier, active_job, create_linked_supplier):
    next_supplier = await create_linked_supplier(displayName="Sara Gallo", company="Termoidraulica Gallo")
    await admin.post_action(active_job, "reassign", supplierId=next_supplier.id)

    text = (await read_report(supplier, active_job)).text

    assert "Withdrawn from Idraulica Ferri" in text
    assert "Gallo" not in text


async def test_neither_copy_has_the_access_notes(admin, supplier, building, active_job):
    for user in (admin, supplier):
        assert building["accessNotes"] not in (await read_report(user, active_job)).text


async def test_each_acknowledged_duvri_has_its_version_hash_and_time(admin, supplier, building, active_job, clock):
    contents = [render_duvri("Scala A"), render_duvri("Scala B")]
    for content in contents:
        version = await admin.add_duvri(building, content)
        clock.advance_time(minutes=10)
        await supplier.post_action(active_job, "duvri-acknowledgements", duvriVersionId=version["id"])

    text = (await read_report(admin, active_job)).text

    for content, uploaded, acknowledged in zip(contents, ["22:00", "22:10"], ["22:10", "22:20"], strict=True):
        assert (
            f"Version of 10 Jan 2027, {uploaded} Acknowledged by the supplier 10 Jan 2027, {acknowledged}"
            f" SHA-256 {hashlib.sha256(content).hexdigest()}"
        ) in text


async def test_unacknowledged_duvri_is_named_as_such(admin, building, active_job):
    await admin.add_duvri(building, render_duvri())

    assert "has not acknowledged the version of 10 Jan 2027, 22:00" in (await read_report(admin, active_job)).text


async def test_visits_have_times_durations_and_flags(admin, supplier, building, active_job, clock):
    for minutes in (146, 60, 15 * 60):
        await supplier.scan_code(active_job, building)
        clock.advance_time(minutes=minutes)

    text = (await read_report(admin, active_job)).text

    assert "10 Jan 2027, 22:00 11 Jan 2027, 00:26 No DUVRI on file 2 h 26 min" in text
    assert "11 Jan 2027, 01:26 11 Jan 2027, 15:26 Closed automatically after 14 hours" in text
    assert "Time on site 16 h 26 min" in text


async def test_update_has_its_note_documents_and_photo_thumbnail(admin, supplier, active_job):
    file_keys = [
        await supplier.upload_file("photo", draw_pipe_photo(is_leaking=False)),
        await supplier.upload_file("document", render_duvri(), "Conformità.pdf"),
    ]
    await supplier.post_action(active_job, "updates", status="waiting_parts", note="Valve ordered.", fileKeys=file_keys)

    pdf = await read_report(admin, active_job)

    assert "Waiting for parts · 10 Jan 2027, 22:00 Valve ordered. Document: Conformità.pdf" in pdf.text
    assert pdf.image_sizes == [(480, 360)]


async def test_deleted_update_is_left_out(admin, supplier, active_job):
    update = await supplier.post_action(active_job, "updates", status="started")
    await supplier.delete(f"/jobs/{active_job['id']}/updates/{update['id']}")

    assert "No updates were posted." in (await read_report(admin, active_job)).text


async def test_closed_job_has_its_lines_and_totals(admin, supplier, active_job):
    await add_sample_lines(supplier, active_job)
    await close_job(admin, supplier, active_job, extraLines=[{"description": "Discount", "amountCents": -750}])

    text = (await read_report(supplier, active_job)).text

    assert "10 Jan 2027 Labour 2.5 h" in text
    assert "Copper elbow 22 mm 3 pcs €12.50 €37.50" in text
    assert "Labour: 2.5 h × €40.00" in text
    assert "Materials €37.50 Discount −€7.50 Total €130.00" in text
    assert "Approved total €130.00" in text


async def test_returned_statement_shows_no_total(admin, supplier, active_job):
    await supplier.add_report_line(active_job, **LABOUR)
    await supplier.submit_statement(active_job)
    await admin.post_action(active_job, "statement/return", revision=1, comment="Check the hours")

    text = (await read_report(admin, active_job)).text

    assert "Returned 10 Jan 2027, 22:00. No new statement has been submitted." in text
    assert "€100.00" not in text


async def test_statement_of_a_cancelled_job_is_not_shown_as_approved(admin, supplier, active_job):
    await supplier.submit_statement(active_job)
    await admin.post_action(active_job, "cancel", reason="Solved another way")

    text = (await read_report(admin, active_job)).text

    assert "Approved total None" in text
    assert "The job was cancelled before approval." in text
    assert "Cancelled by the administrator Reason: Solved another way" in text
