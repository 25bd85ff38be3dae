import pytest
from anyio import to_process

from dev.sample_files import draw_pipe_photo
from portone.job_report import document
from tests.job_report.pdf import parse_pdf, request_report
from tests.support.statements import add_sample_lines


async def test_report_is_rendered_in_another_process(admin, offered_job, monkeypatch):
    # Rendering in this process would now raise an AttributeError.
    monkeypatch.setattr(document, "theme", None)

    response = await request_report(admin, offered_job)

    assert "Job report" in parse_pdf(response.content).text


async def test_no_database_connection_is_held_during_rendering(admin, offered_job, runtime, monkeypatch):
    connection_counts = []

    async def record_connection_count(function, *arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return function(*arguments)

    monkeypatch.setattr(to_process, "run_sync", record_connection_count)

    await request_report(admin, offered_job)

    assert connection_counts == [0]


@pytest.mark.usefixtures("render_in_thread")
async def test_report_is_an_uncached_attachment(supplier, offered_job):
    headers = (await request_report(supplier, offered_job)).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["Content-Disposition"] == 'attachment; filename="job-1-report.pdf"'
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.usefixtures("render_in_thread")
async def test_sql_statement_count_does_not_grow_with_the_job(
    admin, supplier, building, active_job, clock, sql_statements
):
    async def count_sql_statements():
        sql_statements.clear()
        assert (await request_report(admin, active_job)).status_code == 200
        return len(sql_statements)

    empty_job_count = await count_sql_statements()
    for _ in range(3):
        file_key = await supplier.upload_file("photo", draw_pipe_photo(is_leaking=True))
        await supplier.post_action(active_job, "updates", status="in_progress", fileKeys=[file_key])
        await add_sample_lines(supplier, active_job)
        await supplier.scan_code(active_job, building)
        clock.advance_time(hours=1)

    assert await count_sql_statements() == empty_job_count


async def test_job_of_other_users_is_not_found(offered_job, create_admin, create_linked_supplier):
    for user in (await create_admin(), await create_linked_supplier()):
        assert (await request_report(user, offered_job)).status_code == 404
