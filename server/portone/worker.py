"""The Celery worker. Its tasks are idempotent sweeps that take no arguments, so a lost task loses no work."""

import asyncio
import sys
from collections.abc import Callable, Coroutine

from celery import Celery, signals
from sqlalchemy import text

from portone.accounts.sessions import delete_expired_sessions
from portone.core.database import build_database_url, create_unpooled_engine
from portone.core.runtime import Runtime
from portone.files.tasks import delete_unattached_files
from portone.jobs.tasks import process_due_offers
from portone.notifications.tasks import send_due_mail, send_due_pushes
from portone.services import Services
from portone.settings import Settings
from portone.visits.tasks import process_long_visits

Sweep = Callable[[Runtime], Coroutine[None, None, None]]

THREAD_COUNT = 8
TASK_EXPIRY_SECONDS = 30


async def purge_sessions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        await delete_expired_sessions(transaction)


async def purge_broker_messages(runtime: Runtime) -> None:
    """Delete delivered Celery messages, which the PostgreSQL transport only marks."""
    if runtime.settings.broker_url is None:
        async with runtime.begin_transaction() as transaction:
            await transaction.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


INTERVAL_SECONDS_BY_SWEEP: dict[Sweep, float] = {
    send_due_pushes: 1,
    send_due_mail: 2,
    process_due_offers: 2,
    process_long_visits: 10,
    purge_broker_messages: 60,
    purge_sessions: 3600,
    delete_unattached_files: 3600,
}


def create_worker(settings: Settings, services: Services) -> Celery:
    runtime = Runtime(settings, services, create_unpooled_engine(settings.database_url))
    database_url = build_database_url(settings.database_url, "psycopg").render_as_string(hide_password=False)
    worker = Celery("portone", broker=settings.broker_url or f"sqla+{database_url}")
    worker.conf.update(task_ignore_result=True, broker_connection_max_retries=None, worker_enable_remote_control=False)
    for sweep, interval_seconds in INTERVAL_SECONDS_BY_SWEEP.items():
        schedule_sweep(worker, runtime, sweep, interval_seconds)
    return worker


def schedule_sweep(worker: Celery, runtime: Runtime, sweep: Sweep, interval_seconds: float) -> None:
    @worker.task(name=sweep.__name__, shared=False)
    def run_sweep() -> None:
        asyncio.run(sweep(runtime))

    worker.add_periodic_task(interval_seconds, run_sweep.s(), name=sweep.__name__, expires=TASK_EXPIRY_SECONDS)


def run_worker(settings: Settings, services: Services) -> None:
    """Run the tasks and their scheduler until the process is told to stop."""
    # A receiver of this signal keeps Celery from replacing the logging configuration.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    worker = create_worker(settings, services).Worker(
        pool="threads",
        concurrency=THREAD_COUNT,
        beat=True,
        scheduler="celery.beat:Scheduler",
        quiet=True,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
    )
    worker.start()
    sys.exit(worker.exitcode)
