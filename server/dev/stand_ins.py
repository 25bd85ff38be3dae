"""Services for development and tests."""

from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from time import time_ns

from portone.accounts.emails import normalize_email
from portone.accounts.identity import Identity

DEMO_ADMIN_EMAIL = "giulia.bianchi@example.com"


class AnyTokenVerifier:
    """Signs in a token that is an e-mail address as that address, and any other as the demo administrator."""

    async def verify_token(self, id_token: str) -> Identity:
        email = id_token if "@" in id_token else DEMO_ADMIN_EMAIL
        name = email.partition("@")[0].replace(".", " ").title()
        return Identity(subject=normalize_email(email), email=email, name=name)


class DirectoryMailSender:
    """Writes each message to `directory` as an .eml file."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    async def send_mail(self, message: EmailMessage) -> None:
        message["From"] = "Portone <portone@example.com>"
        partial_path = self._directory / f"{time_ns()}.partial"
        partial_path.write_bytes(message.as_bytes())
        partial_path.rename(partial_path.with_suffix(".eml"))

    def read_messages(self) -> list[EmailMessage]:
        paths = sorted(self._directory.glob("*.eml"))
        return [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]


class OffsetClock:
    """The system time plus an offset. The offset is kept in a file, so the API and the worker share it."""

    def __init__(self, data_directory: Path) -> None:
        self._path = data_directory / "clock-offset"
        if not self._path.exists():
            self._write_offset(timedelta())

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._read_offset()

    def advance_time(self, duration: timedelta) -> None:
        self._write_offset(self._read_offset() + duration)

    def _read_offset(self) -> timedelta:
        return timedelta(seconds=float(self._path.read_text()))

    def _write_offset(self, offset: timedelta) -> None:
        partial_path = self._path.with_suffix(".partial")
        partial_path.write_text(str(offset.total_seconds()))
        partial_path.replace(self._path)


class ManualClock:
    """Stands still until it is set or advanced."""

    def __init__(self, time: datetime) -> None:
        self._time = time

    def get_time(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = time.astimezone(UTC)

    def advance_time(self, **duration: float) -> None:
        """Take the keyword arguments of `timedelta`."""
        self._time += timedelta(**duration)
