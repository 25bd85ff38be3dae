import csv
from datetime import datetime
from io import StringIO

import pytest

from dev.sample_files import render_duvri
from portone.core.clock import ROME


async def read_rows(supplier, query="month=2027-01"):
    response = await supplier.request("GET", f"/attendance.csv?{query}")
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline=""), delimiter=";"))


async def test_export_has_a_byte_order_mark_semicolons_and_decimal_commas(
    admin, supplier, create_active_job, record_visit
):
    building = await admin.create_building(name="Condominio Libertà, Forlì")
    version = await admin.add_duvri(building, render_duvri())
    job = await create_active_job(building)
    await supplier.post_action(job, "duvri-acknowledgements", duvriVersionId=version["id"])
    await record_visit(
        job, building, datetime(2027, 1, 12, 8, 15, tzinfo=ROME), datetime(2027, 1, 12, 10, 41, tzinfo=ROME)
    )

    response = await supplier.request("GET", "/attendance.csv?month=2027-01")

    assert response.content.decode() == (
        "\ufeffBuilding;Job;Type of work;Check-in;Check-out;Hours;Note\r\n"
        "Condominio Libertà, Forlì;1;Plumbing;12/01/2027 08:15;12/01/2027 10:41;2,43;\r\n"
    )
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="attendance-2027-01.csv"'


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+39 Impianti", "'+39 Impianti"),
        ("-1 Garage", "'-1 Garage"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("  =1+1", "'=1+1"),
        ('Scala "A";=1+1', 'Scala "A";=1+1'),
    ],
)
async def test_user_text_is_one_cell_and_never_a_formula(admin, supplier, create_active_job, text, expected_cell):
    building = await admin.create_building(name=text)
    await supplier.scan_code(await create_active_job(building, workType=text), building)

    (row,) = await read_rows(supplier)

    assert (row["Building"], row["Type of work"]) == (expected_cell, expected_cell)


async def test_rows_are_oldest_first_with_their_flags(
    admin, supplier, active_job, building, other_job, other_building, open_visit, clock
):
    clock.advance_time(hours=15)
    await supplier.scan_code(active_job, building)
    clock.advance_time(minutes=30)
    await admin.post_action(active_job, "cancel")
    await supplier.scan_code(other_job, other_building)

    assert [(row["Hours"], row["Note"]) for row in await read_rows(supplier)] == [
        ("14,00", "Auto-closed, No DUVRI on file"),
        ("0,50", "Job cancelled, No DUVRI on file"),
        ("", "On site, No DUVRI on file"),
    ]


async def test_times_are_in_the_requested_time_zone(supplier, open_visit):
    (row,) = await read_rows(supplier, "month=2027-01&timeZone=Europe/London")

    assert row["Check-in"] == "10/01/2027 21:00"
