from dataclasses import dataclass

from portone.accounts.identity import TokenVerifier
from portone.core.clock import Clock
from portone.files.storage import FileStorage
from portone.notifications.mail import MailSender
from portone.notifications.push import PushSender


@dataclass(frozen=True)
class Services:
    """Everything outside the process except PostgreSQL. An entry point chooses the implementations."""

    token_verifier: TokenVerifier
    file_storage: FileStorage
    mail_sender: MailSender
    push_sender: PushSender
    clock: Clock
