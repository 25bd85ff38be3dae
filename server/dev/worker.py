"""The worker with stand-ins: `python -m dev.worker DATA_DIRECTORY`, on DATABASE_URL and PUBLIC_URL."""

import logging
import os
import signal
import sys
from pathlib import Path
from threading import Thread

import psutil

from dev.environment import create_services, create_settings
from dev.stand_ins import OffsetClock
from portone.core.logs import configure_logging
from portone.worker import run_worker


def exit_with_parent() -> None:
    """Send this process SIGTERM once its parent has exited, even if the parent was killed."""
    parent = psutil.Process(os.getppid())

    def wait_for_parent() -> None:
        parent.wait()
        os.kill(os.getpid(), signal.SIGTERM)

    Thread(target=wait_for_parent, daemon=True).start()


def main() -> None:
    exit_with_parent()
    database_url, data_directory = os.environ["DATABASE_URL"], Path(sys.argv[1])
    configure_logging(logging.WARNING)
    run_worker(
        create_settings(database_url, data_directory, os.environ["PUBLIC_URL"]),
        create_services(database_url, data_directory, OffsetClock(data_directory)),
    )


if __name__ == "__main__":
    main()
