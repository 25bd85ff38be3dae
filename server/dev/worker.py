"""The worker with stand-ins: `python -m dev.worker DATA_DIRECTORY`, on DATABASE_URL and PUBLIC_URL."""

import logging
import os
import sys
from pathlib import Path

from dev.environment import create_services, create_settings
from dev.stand_ins import OffsetClock
from portone.core.logs import configure_logging
from portone.worker import run_worker


def main() -> None:
    database_url, data_directory = os.environ["DATABASE_URL"], Path(sys.argv[1])
    configure_logging(logging.WARNING)
    run_worker(
        create_settings(database_url, data_directory, os.environ["PUBLIC_URL"]),
        create_services(database_url, data_directory, OffsetClock(data_directory / "clock-offset")),
    )


if __name__ == "__main__":
    main()
