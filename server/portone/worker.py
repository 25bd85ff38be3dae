"""The Celery worker. Its tasks are idempotent sweeps that take no arguments, so a lost task loses no work."""

import asyncio
import signal
import sys
from collections.abc import Awaitable, Callable
from threading import Thread

import structlog
from anyio.from_thread import BlockingPortal, start_blocking_portal
from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from celery.worker import WorkController

from portone.accounts.tasks import purge_sessions
from portone.core.database import create_pooled_engine
from portone.core.failures import log_failure
from portone.core.runtime import Runtime
from portone.files.tasks import delete_unattached_files
from portone.jobs.tasks import process_due_offers
from portone.notifications.tasks import purge_pending_pushes, send_due_mail, send_due_pushes
from portone.services import Services
from portone.settings import Settings
from portone.visits.tasks import process_long_visits

Sweep = Callable[[Runtime], Awaitable[None]]

TASK_EXPIRY_SECONDS = 30
SWEEP_TIMEOUT_SECONDS = 120
BROKER_POLLING_INTERVAL_SECONDS = 0.1

INTERVAL_SECONDS_BY_SWEEP: dict[Sweep, float] = {
    send_due_pushes: 0.5,
    send_due_mail: 1,
    process_due_offers: 1,
    process_long_visits: 10,
    purge_pending_pushes: 60,
    purge_sessions: 3600,
    delete_unattached_files: 3600,
}
# Each sweep occupies at most one thread, which leaves one for the runs that are skipped.
THREAD_COUNT = len(INTERVAL_SECONDS_BY_SWEEP) + 1


class SweepRunner:
    """Skips a run while the previous one is in progress, so that a slow mail server cannot delay the other sweeps."""

    def __init__(self, runtime: Runtime, sweep: Sweep) -> None:
        self.name = sweep.__name__
        self._runtime = runtime
        self._sweep = sweep
        self._lock = asyncio.Lock()

    async def run_sweep(self) -> None:
        if self._lock.locked():
            return
        with structlog.contextvars.bound_contextvars(sweep=self.name):
            try:
                async with self._lock, asyncio.timeout(SWEEP_TIMEOUT_SECONDS):
                    await self._sweep(self._runtime)
            except Exception as error:
                log_failure("sweep_failed", error)


def create_celery_app(runtime: Runtime, portal: BlockingPortal) -> Celery:
    # The pending work is in PostgreSQL, so by default the tasks need no more than a queue inside this process.
    app = Celery("portone", broker=runtime.settings.broker_url or "memory://localhost")
    app.conf.update(task_ignore_result=True, broker_connection_max_retries=None, worker_enable_remote_control=False)
    if runtime.settings.broker_url is None:
        app.conf.broker_transport_options = {"polling_interval": BROKER_POLLING_INTERVAL_SECONDS}
    for sweep, interval_seconds in INTERVAL_SECONDS_BY_SWEEP.items():
        schedule_sweep(app, portal, SweepRunner(runtime, sweep), interval_seconds)
    return app


def schedule_sweep(app: Celery, portal: BlockingPortal, runner: SweepRunner, interval_seconds: float) -> None:
    @app.task(name=runner.name, shared=False)
    def run_sweep() -> None:
        portal.call(runner.run_sweep)

    app.add_periodic_task(interval_seconds, run_sweep.s(), name=runner.name, expires=TASK_EXPIRY_SECONDS)


def run_worker(settings: Settings, services: Services) -> None:
    """Run the tasks and their scheduler in this one process. SIGINT and SIGTERM let the running sweeps finish."""
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    runtime = Runtime(settings, services, create_pooled_engine(settings))
    # Pooled connections belong to one event loop, so every task thread runs its sweep on the portal's.
    with start_blocking_portal() as portal:
        app = create_celery_app(runtime, portal)
        app.set_default()
        worker = WorkController(
            app=app,
            pool="threads",
            concurrency=THREAD_COUNT,
            without_gossip=True,
            without_mingle=True,
            without_heartbeat=True,
        )
        # Celery's own `beat` option forks a process, which would outlive a killed worker.
        Thread(target=BeatService(app, scheduler_cls=Scheduler).start, name="beat", daemon=True).start()
        worker.start()
        portal.call(runtime.engine.dispose)
    sys.exit(worker.exitcode)
