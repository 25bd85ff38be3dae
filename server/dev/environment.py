"""Builds the settings and services of a development server, whose state is in `data_directory`."""

import secrets
from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.stand_ins import AnyTokenVerifier, DirectoryMailSender
from portone.core.clock import Clock
from portone.core.database import create_unpooled_engine
from portone.files.storage import DirectoryFileStorage
from portone.notifications.push import SocketPushSender
from portone.services import Services
from portone.settings import Settings


def create_settings(database_url: str, data_directory: Path, public_url: str = "http://localhost:8000") -> Settings:
    secret_path = data_directory / "session-secret"
    if not secret_path.exists():
        secret_path.write_text(secrets.token_hex(32))
    return Settings(
        database_url=database_url, session_secret=SecretStr(secret_path.read_text()), public_url=HttpUrl(public_url)
    )


def create_mail_sender(data_directory: Path) -> DirectoryMailSender:
    return DirectoryMailSender(data_directory / "mail")


def create_services(database_url: str, data_directory: Path, clock: Clock) -> Services:
    return Services(
        token_verifier=AnyTokenVerifier(),
        file_storage=DirectoryFileStorage(data_directory / "files"),
        mail_sender=create_mail_sender(data_directory),
        push_sender=SocketPushSender(create_unpooled_engine(database_url), clock),
        clock=clock,
    )
