import pytest

from tests.reports.lines import LABOUR, MATERIAL
from tests.support.worked_values import WORKED_VALUES

ONE_BILLION_EUROS = 1_000_000_000_00


def build_extra_lines(*amounts_cents):
    return [{"description": "Call-out", "amountCents": cents} for cents in amounts_cents]


@pytest.mark.parametrize("row", WORKED_VALUES["statements"])
async def test_worked_values(supplier, active_job, row):
    for material in row["materials"]:
        await supplier.add_report_line(active_job, **{**MATERIAL, **material})
    for hours in row["labourHours"]:
        await supplier.add_report_line(active_job, **{**LABOUR, "hours": hours})

    statement = await supplier.submit_statement(active_job, row["labourRateCents"])

    assert (statement["labourCents"], statement["totalCents"]) == (row["labourCents"], row["totalCents"])


async def test_half_a_cent_of_labour_rounds_up(supplier, active_job):
    await supplier.add_report_line(active_job, **{**LABOUR, "hours": 0.5})

    assert (await supplier.submit_statement(active_job, 2501))["labourCents"] == 1251


async def test_extra_lines_add_and_subtract(supplier, worked_job):
    statement = await supplier.submit_statement(worked_job, extraLines=build_extra_lines(5000, -750))

    assert statement["totalCents"] == 18000


async def test_empty_report_can_carry_a_fixed_price(supplier, active_job):
    statement = await supplier.submit_statement(active_job, 0, extraLines=build_extra_lines(9000))

    assert (statement["lines"], statement["totalCents"]) == ([], 9000)


async def test_deleted_line_is_not_billed(supplier, worked_job):
    line = await supplier.add_report_line(worked_job, **MATERIAL)
    await supplier.delete(f"/jobs/{worked_job['id']}/report-lines/{line['id']}")

    assert (await supplier.submit_statement(worked_job))["totalCents"] == 13750


async def test_total_sent_by_the_client_is_ignored(request_submission):
    assert (await request_submission(totalCents=1)).json()["totalCents"] == 13750


async def test_total_of_25_million_euros_is_stored_exactly(admin, supplier, building, active_job):
    await supplier.add_report_line(active_job, **{**MATERIAL, "quantity": 25, "unitPriceCents": 1_000_000_00})
    await supplier.submit_statement(active_job)
    await admin.post_action(active_job, "statement/approve", revision=1)

    assert (await admin.get(f"/jobs/{active_job['id']}/statement"))["totalCents"] == 2_500_000_000
    assert (await supplier.get_job(active_job))["statement"]["totalCents"] == 2_500_000_000
    assert (await admin.get(f"/buildings/{building['id']}"))["approvedTotalCents"] == 2_500_000_000


@pytest.mark.parametrize(
    ("fields", "expected_total_cents"),
    [
        ({"labourRateCents": 0}, 3750),
        ({"labourRateCents": 10_000_00}, 25_037_50),
        ({"extraLines": build_extra_lines(-13750)}, 0),
        ({"extraLines": build_extra_lines(ONE_BILLION_EUROS, -13750)}, ONE_BILLION_EUROS),
        ({"extraLines": build_extra_lines(*[1] * 50)}, 13800),
        ({"notes": "n" * 1000}, 13750),
    ],
)
async def test_value_at_its_limit_is_accepted(request_submission, fields, expected_total_cents):
    assert (await request_submission(**fields)).json()["totalCents"] == expected_total_cents


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"labourRateCents": -1}, "between €0 and €10,000 an hour"),
        ({"labourRateCents": 10_000_01}, "between €0 and €10,000 an hour"),
        ({"extraLines": build_extra_lines(-13751)}, "The total cannot be negative."),
        ({"extraLines": build_extra_lines(ONE_BILLION_EUROS - 13749)}, "The total can be at most €1,000,000,000."),
        ({"extraLines": build_extra_lines(ONE_BILLION_EUROS + 1)}, "An amount can be at most €1,000,000,000."),
        ({"extraLines": build_extra_lines(-ONE_BILLION_EUROS - 1)}, "An amount can be at most €1,000,000,000."),
        ({"extraLines": build_extra_lines(*[1] * 51)}, "50"),
        ({"extraLines": [{"description": "d" * 121, "amountCents": 1}]}, "120 characters"),
        ({"notes": "n" * 1001}, "1,000 characters"),
    ],
)
async def test_value_past_its_limit_is_refused_by_that_limit(
    request_submission, supplier, worked_job, fields, expected_text
):
    response = await request_submission(**fields)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]
    assert (await supplier.get_job(worked_job))["status"] == "active"


async def test_materials_total_past_the_limit_is_refused_despite_a_discount(request_submission, supplier, worked_job):
    await supplier.add_report_line(worked_job, **{**MATERIAL, "quantity": 1000, "unitPriceCents": 1_000_000_00})
    revision = (await supplier.get(f"/jobs/{worked_job['id']}/report"))["revision"]

    response = await request_submission(reportRevision=revision, extraLines=build_extra_lines(-ONE_BILLION_EUROS))

    assert response.json()["message"] == "The materials can total at most €1,000,000,000."


@pytest.mark.parametrize(
    "fields",
    [
        {"labourRateCents": 40.5},
        {"labourRateCents": "4000"},
        {"labourRateCents": None},
        {"extraLines": build_extra_lines(0.5)},
        {"extraLines": [{"description": " ", "amountCents": 100}]},
        {"extraLines": [{"description": "Call\x00out", "amountCents": 100}]},
        {"notes": "Done\x00"},
    ],
)
async def test_malformed_value_is_refused(request_submission, fields):
    assert (await request_submission(**fields)).status_code == 422
