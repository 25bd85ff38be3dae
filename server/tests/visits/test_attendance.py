from datetime import UTC, datetime

import pytest

from portone.core.clock import ROME


@pytest.mark.parametrize(("month", "day", "hours"), [(3, 28, 1), (10, 31, 3)])
async def test_duration_is_elapsed_time_across_a_clock_change(
    supplier, active_job, building, record_visit, month, day, hours
):
    await record_visit(
        active_job,
        building,
        datetime(2027, month, day, 1, 30, tzinfo=ROME),
        datetime(2027, month, day, 3, 30, tzinfo=ROME),
    )

    attendance = await supplier.get("/attendance", month=f"2027-{month:02}")

    assert attendance["items"][0]["durationSeconds"] == attendance["totalSeconds"] == hours * 3600


@pytest.mark.parametrize(
    ("query", "expected_date"),
    [({}, "2027-02-01"), ({"timeZone": "Europe/London"}, "2027-01-31")],
    ids=["Rome", "London"],
)
async def test_visit_belongs_wholly_to_the_month_of_its_check_in(
    supplier, active_job, building, record_visit, query, expected_date
):
    await record_visit(
        active_job, building, datetime(2027, 1, 31, 23, 30, tzinfo=UTC), datetime(2027, 2, 1, 1, 30, tzinfo=UTC)
    )

    months = [await supplier.get("/attendance", month=month, **query) for month in ("2027-01", "2027-02")]

    assert {attendance["month"]: attendance["days"] for attendance in months if attendance["items"]} == {
        expected_date[:7]: [{"date": expected_date, "totalSeconds": 7200}]
    }


async def test_totals_name_auto_closed_hours_and_exclude_the_open_visit(
    supplier, active_job, building, record_visit, clock
):
    for start_hour, end_hour in ((8, 10), (14, 15)):
        await record_visit(
            active_job,
            building,
            datetime(2027, 1, 11, start_hour, tzinfo=ROME),
            datetime(2027, 1, 11, end_hour, tzinfo=ROME),
        )
    for day in (12, 13):
        clock.set_time(datetime(2027, 1, day, 8, tzinfo=ROME))
        await supplier.scan_code(active_job, building)
    clock.advance_time(hours=2)

    attendance = await supplier.get("/attendance", month="2027-01")

    assert [visit["durationSeconds"] for visit in attendance["items"]] == [None, 14 * 3600, 3600, 7200]
    assert [day["totalSeconds"] for day in attendance["days"]] == [3 * 3600, 14 * 3600, 0]
    assert (attendance["totalSeconds"], attendance["autoClosedSeconds"]) == (17 * 3600, 14 * 3600)


async def test_december_ends_at_the_new_year(supplier, active_job, building, record_visit):
    await record_visit(
        active_job, building, datetime(2027, 12, 31, 23, 0, tzinfo=ROME), datetime(2027, 12, 31, 23, 30, tzinfo=ROME)
    )
    await record_visit(
        active_job, building, datetime(2028, 1, 1, 0, 0, tzinfo=ROME), datetime(2028, 1, 1, 2, 0, tzinfo=ROME)
    )

    assert (await supplier.get("/attendance", month="2027-12"))["totalSeconds"] == 1800


async def test_attendance_holds_no_visit_of_another_supplier(open_visit, create_linked_supplier):
    other_supplier = await create_linked_supplier()

    assert (await other_supplier.get("/attendance", month="2027-01"))["items"] == []


@pytest.mark.parametrize("path", ["/attendance", "/attendance.csv"])
@pytest.mark.parametrize(
    ("query", "field"),
    [("", "month"), ("month=2027-13", "month"), ("month=2027-1", "month"), ("month=2027-01&timeZone=Roma", "timeZone")],
)
async def test_invalid_query_is_refused_by_field(supplier, path, query, field):
    response = await supplier.request("GET", f"{path}?{query}")

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize("path", ["/attendance", "/attendance.csv"])
async def test_administrator_has_no_attendance(admin, path):
    assert (await admin.request("GET", f"{path}?month=2027-01")).status_code == 403
