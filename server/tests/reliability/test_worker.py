import asyncio

import psutil
import psycopg
import pytest

from benchmarks.faults.deployment import ServerProcess
from dev.processes import TIMEOUT_SECONDS, poll_until
from portone.worker import SweepRunner

INSERT_MAIL = """
INSERT INTO outbox (channel, email, title, body, next_attempt_at)
VALUES ('mail', 'marco.ferri@example.com', 'Title', 'Body', now())
"""


@pytest.fixture
async def worker(isolated_database_url, tmp_path):
    """A worker process that has delivered one mail."""
    process = ServerProcess(isolated_database_url, tmp_path)
    with psycopg.connect(isolated_database_url, autocommit=True) as connection:

        async def is_outbox_empty():
            process.check_running()
            return connection.execute("SELECT FROM outbox").fetchone() is None

        connection.execute(INSERT_MAIL)
        try:
            await poll_until(is_outbox_empty, "the worker to deliver the mail")
            yield process
        finally:
            process.kill_process()


def test_worker_is_one_process_that_exits_cleanly_on_sigterm(worker):
    assert psutil.Process(worker.process.pid).children() == []

    worker.process.terminate()

    assert worker.process.wait(TIMEOUT_SECONDS) == 0
    assert worker.log_path.read_text() == ""


async def test_sweep_is_skipped_while_its_previous_run_is_in_progress(runtime):
    release = asyncio.Event()
    runs = []

    async def sweep(runtime):
        runs.append(runtime)
        await release.wait()

    runner = SweepRunner(runtime, sweep)
    first_run = asyncio.create_task(runner.run_sweep())
    await asyncio.sleep(0)

    await runner.run_sweep()
    release.set()
    await first_run

    assert len(runs) == 1


async def test_sweep_that_hangs_is_cancelled_and_can_run_again(runtime, monkeypatch):
    monkeypatch.setattr("portone.worker.SWEEP_TIMEOUT_SECONDS", 0.01)
    runs = []

    async def sweep(runtime):
        runs.append(runtime)
        await asyncio.Event().wait()

    runner = SweepRunner(runtime, sweep)

    await runner.run_sweep()
    await runner.run_sweep()

    assert len(runs) == 2
