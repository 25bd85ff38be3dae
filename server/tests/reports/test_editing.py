import asyncio

import pytest

from tests.reports.lines import LABOUR, MATERIAL, get_line_path, get_report
from tests.support.sockets import receive_event


@pytest.fixture
async def line(supplier, active_job):
    return await supplier.add_report_line(active_job, **MATERIAL)


async def test_a_new_report_is_empty(admin, active_job):
    assert await get_report(admin, active_job) == {"revision": 0, "lines": [], "labourHours": 0, "materialsCents": 0}


async def test_the_totals_add_hours_and_rounded_lines(admin, supplier, active_job):
    for _ in range(2):
        await supplier.add_report_line(active_job, **LABOUR)
        await supplier.add_report_line(active_job, **{**MATERIAL, "quantity": 0.5, "unitPriceCents": 25})

    report = await get_report(admin, active_job)

    assert (report["labourHours"], report["materialsCents"]) == (5, 26)
    assert (await admin.get_job(active_job))["report"] == {"lineCount": 4, "labourHours": 5, "materialsCents": 26}


async def test_an_edited_line_keeps_its_position(supplier, active_job, line, clock):
    clock.advance_time(minutes=1)
    later_line = await supplier.add_report_line(active_job, **LABOUR)
    clock.advance_time(minutes=1)

    edited_line = await supplier.put(get_line_path(active_job, line), **{**MATERIAL, "quantity": 4})

    assert (edited_line["totalCents"], edited_line["createdAt"]) == (5000, line["createdAt"])
    assert (await get_report(supplier, active_job))["lines"] == [edited_line, later_line]


async def test_adding_editing_and_deleting_each_raise_the_revision(supplier, active_job, line):
    await supplier.put(get_line_path(active_job, line), **{**MATERIAL, "quantity": 4})
    await supplier.delete(get_line_path(active_job, line))

    assert await get_report(supplier, active_job) == {"revision": 3, "lines": [], "labourHours": 0, "materialsCents": 0}


async def test_the_administrator_is_told_to_refetch_the_report(admin, supplier, active_job, open_socket):
    async with open_socket(admin) as socket:
        await supplier.add_report_line(active_job, **LABOUR)

        event = await receive_event(socket, "change")
    assert event["jobId"] == active_job["id"]
    assert {"job", "report"} <= set(event["topics"])


async def test_an_offered_job_takes_no_line(supplier, offered_job):
    assert (await supplier.request("PUT", get_line_path(offered_job), LABOUR)).status_code == 409


async def test_a_submitted_report_is_locked(supplier, active_job, line):
    await supplier.submit_statement(active_job)

    responses = [
        await supplier.request("PUT", get_line_path(active_job), LABOUR),
        await supplier.request("PUT", get_line_path(active_job, line), {**MATERIAL, "quantity": 4}),
        await supplier.request("DELETE", get_line_path(active_job, line)),
    ]

    assert [response.json()["code"] for response in responses] == ["job_submitted"] * 3


async def test_a_closed_report_stays_readable(admin, supplier, active_job, line):
    statement = await supplier.submit_statement(active_job)
    await admin.post_action(active_job, "statement/approve", revision=statement["revision"])

    for user in (admin, supplier):
        assert (await get_report(user, active_job))["lines"] == [line]


async def test_the_administrator_cannot_change_a_line(admin, active_job, line):
    assert (await admin.request("PUT", get_line_path(active_job, line), LABOUR)).status_code == 403
    assert (await admin.request("DELETE", get_line_path(active_job, line))).status_code == 403


async def test_another_supplier_can_neither_read_nor_change_the_report(create_linked_supplier, active_job, line):
    other_supplier = await create_linked_supplier()

    responses = [
        await other_supplier.request("GET", f"/jobs/{active_job['id']}/report"),
        await other_supplier.request("PUT", get_line_path(active_job, line), LABOUR),
        await other_supplier.request("DELETE", get_line_path(active_job, line)),
    ]

    assert [response.status_code for response in responses] == [404] * 3


async def test_a_line_cannot_be_changed_through_another_job(admin, supplier, building, active_job, line):
    other_job = await supplier.post_action(await admin.create_job(building, supplier), "accept")

    assert (await supplier.request("PUT", get_line_path(other_job, line), LABOUR)).status_code == 404
    assert (await supplier.request("DELETE", get_line_path(other_job, line))).status_code == 404
    assert (await get_report(supplier, active_job))["lines"] == [line]


async def test_a_report_holds_500_lines_and_loads_in_a_constant_number_of_statements(
    supplier, active_job, line, sql_statements
):
    async def read_report():
        sql_statements.clear()
        return await get_report(supplier, active_job), len(sql_statements)

    _, expected_count = await read_report()
    for _ in range(498):
        await supplier.add_report_line(active_job, **LABOUR)

    responses = await asyncio.gather(*(supplier.request("PUT", get_line_path(active_job), LABOUR) for _ in range(2)))

    [refusal] = [response.json() for response in responses if response.is_error]
    assert refusal["message"] == "A work report can have at most 500 lines."
    report, statement_count = await read_report()
    assert (len(report["lines"]), statement_count) == (500, expected_count)


async def test_a_full_report_allows_an_edit_and_a_replacement(supplier, active_job, line, monkeypatch):
    monkeypatch.setattr("portone.reports.service.MAX_LINE_COUNT", 1)

    await supplier.put(get_line_path(active_job, line), **{**MATERIAL, "quantity": 4})
    await supplier.delete(get_line_path(active_job, line))
    new_line = await supplier.add_report_line(active_job, **LABOUR)

    assert (await get_report(supplier, active_job))["lines"] == [new_line]
