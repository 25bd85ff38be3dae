"""The production entry point: `python -m portone {migrate,api,worker}`, configured by environment variables."""

import sys
from argparse import ArgumentParser

from pydantic import ValidationError

from portone.accounts.identity import GoogleTokenVerifier, create_caching_request
from portone.app import create_app
from portone.core.clock import SystemClock
from portone.core.database import create_unpooled_engine
from portone.core.logs import configure_logging
from portone.files.storage import DirectoryFileStorage
from portone.migrate import upgrade_database
from portone.notifications.mail import SmtpMailSender
from portone.notifications.push import SocketPushSender
from portone.server import run_server
from portone.services import Services
from portone.settings import ProductionSettings
from portone.worker import run_worker


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid environment (see docs/deployment.md): {problems}")


def create_services(settings: ProductionSettings) -> Services:
    clock = SystemClock()
    return Services(
        token_verifier=GoogleTokenVerifier(settings.google_client_ids, create_caching_request()),
        file_storage=DirectoryFileStorage(settings.file_directory),
        mail_sender=SmtpMailSender(settings),
        push_sender=SocketPushSender(create_unpooled_engine(settings.database_url), clock),
        clock=clock,
    )


def main() -> None:
    parser = ArgumentParser(prog="python -m portone")
    parser.add_argument("command", choices=["migrate", "api", "worker"])
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    settings = load_settings()
    configure_logging()
    if arguments.command == "migrate":
        upgrade_database(settings.database_url)
    elif arguments.command == "api":
        run_server(create_app(settings, create_services(settings)), arguments.host, arguments.port)
    else:
        run_worker(settings, create_services(settings))


if __name__ == "__main__":
    main()
