import pytest


@pytest.fixture
def create_active_job(admin, supplier):
    async def create_active_job(building, **fields):
        return await supplier.post_action(await admin.create_job(building, supplier, **fields), "accept")

    return create_active_job


@pytest.fixture
async def other_building(admin):
    return await admin.create_building(name="Casa Navigli")


@pytest.fixture
async def other_job(create_active_job, other_building):
    """An active job of `supplier` at `other_building`."""
    return await create_active_job(other_building)


@pytest.fixture
async def open_visit(supplier, active_job, building):
    return (await supplier.scan_code(active_job, building))["visit"]


@pytest.fixture
def record_visit(supplier, advance_clock_to):
    async def record_visit(job, building, check_in_at, check_out_at):
        await advance_clock_to(check_in_at)
        await supplier.scan_code(job, building)
        await advance_clock_to(check_out_at)
        return (await supplier.scan_code(job, building))["visit"]

    return record_visit


@pytest.fixture
def advance_clock_to(clock, admin, supplier):
    """Move the clock forward to `time` in steps, using both sessions so that neither expires."""

    async def advance_clock_to(time):
        while (time - clock.get_time()).days > 20:
            clock.advance_time(days=20)
            await admin.get("/me")
            await supplier.get("/me")
        clock.set_time(time)

    return advance_clock_to
