"""The development entry point: runs the API and the worker with stand-ins. Start it with `npm run dev:server`."""

import asyncio
import logging
import os
import signal
import subprocess
import sys
from argparse import ArgumentParser
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, create_scratch_database, get_development_database_url
from dev.demo_data import seed_demo_data
from dev.environment import create_mail_sender, create_services, create_settings
from dev.routes import create_dev_router
from dev.stand_ins import OffsetClock
from portone.app import create_app
from portone.core.logs import configure_logging
from portone.migrate import upgrade_database
from portone.server import create_server

SERVER_DIRECTORY = Path(__file__).parents[1]


def prepare_storage(cleanup: ExitStack, is_scratch: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database and the directory for files and mail."""
    if is_scratch:
        database_url = cleanup.enter_context(create_scratch_database())
        data_directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="portone-")))
    else:
        database_url = get_development_database_url()
        create_database_if_missing(database_url)
        data_directory = SERVER_DIRECTORY / ".dev-data" / str(make_url(database_url).database)
        data_directory.mkdir(parents=True, exist_ok=True)
    upgrade_database(database_url)
    return database_url, data_directory


def serve_api_and_worker(database_url: str, data_directory: Path) -> None:
    host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    public_url = os.environ.get("PUBLIC_URL", f"http://{host}:{port}")
    clock = OffsetClock(data_directory)
    app = create_app(
        create_settings(database_url, data_directory, public_url), create_services(database_url, data_directory, clock)
    )
    app.include_router(create_dev_router(clock, create_mail_sender(data_directory)))
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])

    environment = {**os.environ, "DATABASE_URL": database_url, "PUBLIC_URL": public_url}
    with subprocess.Popen(
        [sys.executable, "-m", "dev.worker", data_directory], cwd=SERVER_DIRECTORY, env=environment
    ) as worker:
        try:
            print(f"Portone API on http://{host}:{port}; mail is written to {data_directory / 'mail'}", flush=True)
            create_server(app, host, port).run()
        finally:
            worker.terminate()


def main() -> None:
    parser = ArgumentParser(prog="python -m dev")
    parser.add_argument("--scratch", action="store_true", help="use a temporary database and data directory")
    parser.add_argument("--no-seed", action="store_true", help="add no demo data")
    arguments = parser.parse_args()

    configure_logging(logging.WARNING)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())
    with ExitStack() as cleanup:
        try:
            database_url, data_directory = prepare_storage(cleanup, arguments.scratch)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege):
            sys.exit(
                f"Cannot use PostgreSQL at {make_url(get_development_database_url())}: start it, or set DATABASE_URL"
                " to postgresql://USER:PASSWORD@HOST/portone with a user who may create databases."
            )
        if not arguments.no_seed:
            asyncio.run(seed_demo_data(database_url, data_directory))
        serve_api_and_worker(database_url, data_directory)


if __name__ == "__main__":
    main()
