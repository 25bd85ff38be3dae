from email.message import EmailMessage
from email.utils import formataddr
from typing import Protocol

import aiosmtplib

from portone.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 10


class RecipientRejectedError(Exception):
    """The mail server reported that the address does not exist, so a retry is useless."""


class MailSender(Protocol):
    async def send_mail(self, message: EmailMessage) -> None:
        """Hand over `message`. Any error but `RecipientRejectedError` leads to a retry."""


class SmtpMailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send_mail(self, message: EmailMessage) -> None:
        settings = self._settings
        message["From"] = formataddr(("Portone", settings.mail_from))
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            # Status 5.1.x is a bad address. Any other refusal, such as a denied relay, can be fixed in the settings.
            if error.recipients[0].message.startswith("5.1."):
                raise RecipientRejectedError(f"smtp_code={error.recipients[0].code}") from error
            raise
