from tests.reports.lines import LABOUR, MATERIAL


async def add_sample_lines(supplier, job):
    """Add the lines that total €137.50 at the default rate of €40.00."""
    for line in (LABOUR, MATERIAL):
        await supplier.add_report_line(job, **line)


async def close_job(admin, supplier, job, **statement_fields):
    statement = await supplier.submit_statement(job, **statement_fields)
    return await admin.post_action(job, "statement/approve", revision=statement["revision"])
