import pytest

from tests.support.statements import add_sample_lines


@pytest.fixture
async def worked_job(supplier, active_job):
    """An active job at report revision 2, with 2.5 hours and €37.50 of materials."""
    await add_sample_lines(supplier, active_job)
    return active_job


@pytest.fixture
async def submitted_job(supplier, worked_job):
    await supplier.submit_statement(worked_job)
    return worked_job


@pytest.fixture
def request_submission(supplier, worked_job):
    defaults = {"reportRevision": 2, "labourRateCents": 4000}
    return lambda **fields: supplier.request_action(worked_job, "statement", **{**defaults, **fields})


@pytest.fixture
def create_active_job(admin, building, supplier):
    async def create_active_job(job_building=building):
        return await supplier.post_action(await admin.create_job(job_building, supplier), "accept")

    return create_active_job
