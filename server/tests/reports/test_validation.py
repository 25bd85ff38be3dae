from datetime import UTC, datetime

import pytest

from dev.api_user import sign_in
from tests.reports.lines import LABOUR, MATERIAL, get_line_path, get_report
from tests.support.worked_values import WORKED_VALUES


@pytest.mark.parametrize("row", WORKED_VALUES["materialLines"], ids=str)
async def test_a_material_line_rounds_half_up(supplier, active_job, row):
    fields = {**MATERIAL, "quantity": row["quantity"], "unitPriceCents": row["unitPriceCents"]}

    line = await supplier.add_report_line(active_job, **fields)

    assert {name: line[name] for name in row} == row


@pytest.mark.parametrize("hours", WORKED_VALUES["acceptedHours"])
async def test_quarter_hours_up_to_24_are_accepted(supplier, active_job, hours):
    assert (await supplier.add_report_line(active_job, **{**LABOUR, "hours": hours}))["hours"] == hours


@pytest.mark.parametrize("hours", WORKED_VALUES["refusedHours"])
async def test_other_hours_are_refused(supplier, active_job, hours):
    response = await supplier.request("PUT", get_line_path(active_job), {**LABOUR, "hours": hours})

    assert response.status_code == 422
    assert response.json()["fields"] == {"hours": "Hours must be between 0.25 and 24, in steps of 0.25."}


@pytest.mark.parametrize(
    ("line", "field", "value"),
    [
        *[(LABOUR, "hours", value) for value in (None, "2,30", "NaN", "1e-9999", True)],
        *[(LABOUR, "date", value) for value in (None, "2027-02-30", "1999-12-31", "2027-01-11")],
        *[(MATERIAL, "quantity", value) for value in (None, 0, -1, 0.0005, 1_000_000.001, "12abc", "Infinity")],
        *[(MATERIAL, "unitPriceCents", value) for value in (None, -1, 12.5, "1250", 100_000_001)],
        *[(MATERIAL, "description", value) for value in (None, " ", "x" * 121, "a\x00b")],
        *[(MATERIAL, "unit", value) for value in (None, "", "x" * 121)],
        (MATERIAL, "kind", "travel"),
    ],
)
async def test_an_invalid_field_is_refused_by_name(supplier, active_job, line, field, value):
    response = await supplier.request("PUT", get_line_path(active_job), {**line, field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert (await get_report(supplier, active_job))["lines"] == []


async def test_a_line_total_over_a_billion_euros_is_refused(supplier, active_job):
    body = {**MATERIAL, "quantity": 1000.001, "unitPriceCents": 100_000_000}

    response = await supplier.request("PUT", get_line_path(active_job), body)

    assert (response.status_code, response.json()["message"]) == (422, "A line can total at most €1,000,000,000.")


@pytest.mark.parametrize(("date", "expected_status"), [("2027-07-01", 200), ("2027-07-02", 422)])
async def test_today_is_the_day_in_rome(client, supplier, active_job, clock, date, expected_status):
    clock.set_time(datetime(2027, 6, 30, 22, 30, tzinfo=UTC))
    supplier = await sign_in(client, supplier.email)

    response = await supplier.request("PUT", get_line_path(active_job), {**LABOUR, "date": date})

    assert response.status_code == expected_status


async def test_text_is_trimmed(supplier, active_job):
    line = await supplier.add_report_line(active_job, **{**MATERIAL, "description": " Tubo ¾″ ", "unit": " m² "})

    assert (line["description"], line["unit"]) == ("Tubo ¾″", "m²")


async def test_the_fields_of_the_other_kind_do_not_count(supplier, active_job):
    await supplier.add_report_line(active_job, **{**MATERIAL, **LABOUR})
    await supplier.add_report_line(active_job, **{**LABOUR, **MATERIAL})

    report = await get_report(supplier, active_job)

    assert (report["labourHours"], report["materialsCents"]) == (2.5, 3750)
