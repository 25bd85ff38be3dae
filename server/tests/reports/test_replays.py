import asyncio
from uuid import uuid4

import pytest

from tests.reports.lines import LABOUR, get_line_path, get_report


@pytest.fixture
def path(active_job):
    return get_line_path(active_job)


def build_write(**fields):
    return {**LABOUR, "writeId": str(uuid4()), **fields}


@pytest.mark.parametrize("write", [build_write(), LABOUR], ids=["with_write_id", "without_write_id"])
async def test_simultaneous_replays_apply_once(supplier, active_job, path, write):
    lines = await asyncio.gather(*(supplier.put(path, **write) for _ in range(3)))

    report = await get_report(supplier, active_job)
    assert (report["revision"], report["lines"] * 3) == (1, lines)


@pytest.mark.parametrize("write", [build_write(), LABOUR], ids=["with_write_id", "without_write_id"])
async def test_a_replay_is_recognised_after_the_job_is_cancelled(admin, supplier, active_job, path, write):
    line = await supplier.put(path, **write)
    await admin.post_action(active_job, "cancel")

    assert await supplier.put(path, **write) == line


async def test_a_late_replay_does_not_overwrite_a_later_edit(supplier, active_job, path):
    first_write = build_write(hours=1)
    await supplier.put(path, **first_write)
    await supplier.put(path, **build_write(hours=2))

    assert (await supplier.put(path, **first_write))["hours"] == 2
    assert (await get_report(supplier, active_job))["labourHours"] == 2


async def test_a_new_write_can_restore_an_earlier_value(supplier, active_job, path):
    for hours in (1, 2, 1):
        await supplier.put(path, **build_write(hours=hours))

    assert (await get_report(supplier, active_job))["labourHours"] == 1


async def test_a_replay_does_not_restore_a_deleted_line(supplier, active_job, path):
    write = build_write()
    await supplier.put(path, **write)
    await supplier.delete(path)

    assert (await supplier.put(path, **write))["deletedAt"] is not None
    assert (await get_report(supplier, active_job))["lines"] == []


async def test_a_new_write_to_a_deleted_line_is_refused_rather_than_dropped(supplier, path):
    await supplier.put(path, **build_write())
    await supplier.delete(path)

    response = await supplier.request("PUT", path, build_write(hours=4))

    assert (response.status_code, response.json()["code"]) == (409, "line_deleted")


async def test_a_replayed_deletion_succeeds_after_the_job_is_cancelled(admin, supplier, active_job, path):
    await supplier.put(path, **build_write())
    await supplier.delete(path)
    await admin.post_action(active_job, "cancel")

    assert (await supplier.request("DELETE", path)).status_code == 204
    assert (await get_report(supplier, active_job))["revision"] == 2


async def test_deleting_an_unknown_line_is_not_found(supplier, path):
    response = await supplier.request("DELETE", path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
