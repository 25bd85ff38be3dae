import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from aiosmtplib import SMTPRecipientsRefused

from portone.notifications.mail import RecipientRejectedError, SmtpMailSender
from portone.notifications.tasks import send_due_mail
from portone.settings import ProductionSettings


class Mailbox:
    """An aiosmtpd handler that answers RCPT with `recipient_reply` and keeps what it receives."""

    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"

    def read_last_message(self):
        return message_from_bytes(self.envelopes[-1].content, policy=policy.default)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def smtp_sender(settings, mailbox, tmp_path):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0) as server:
        yield SmtpMailSender(
            ProductionSettings(
                **settings.model_dump(),
                google_client_ids="client",
                file_directory=tmp_path,
                mail_from="portone@example.com",
                smtp_host="127.0.0.1",
                smtp_port=server.sockets[0].getsockname()[1],
                smtp_security="none",
            )
        )


@pytest.fixture
def mail_offer(runtime, smtp_sender, admin, supplier, inbox):
    async def mail_offer(building_name, **fields):
        await inbox.clear()
        await admin.create_job(await admin.create_building(name=building_name), supplier, **fields)
        await send_due_mail(replace(runtime, services=replace(runtime.services, mail_sender=smtp_sender)))

    return mail_offer


async def test_offer_arrives_with_its_accents(mail_offer, mailbox):
    await mail_offer("Residenza Forlì")

    assert mailbox.read_last_message()["Subject"] == "Urgent job: Plumbing at Residenza Forlì"


async def test_longest_description_arrives_whole(mail_offer, mailbox):
    await mail_offer("Aurora", damageDescription="è" * 2000)

    assert "è" * 2000 in mailbox.read_last_message().get_body(("plain",)).get_content()


async def test_markup_in_a_name_stays_text(mail_offer, mailbox):
    await mail_offer("Casa <b>Rossa</b>")

    html = mailbox.read_last_message().get_body(("html",)).get_content()
    assert "Casa &lt;b&gt;Rossa&lt;/b&gt;" in html
    assert "<b>" not in html


@pytest.mark.parametrize("name", ["Casa\r\nBcc: x@example.com", "=?utf-8?q?Casa=0D=0ABcc:_x@example.com?="])
async def test_line_break_in_a_name_adds_no_header(mail_offer, mailbox, supplier, name):
    await mail_offer(name)

    assert (mailbox.read_last_message()["Bcc"], mailbox.envelopes[-1].rcpt_tos) == (None, [supplier.email])


async def test_unknown_address_is_reported_as_permanent(smtp_sender, mailbox, supplier, inbox):
    (message,) = await inbox.read_mail(supplier.email)
    mailbox.recipient_reply = "550 5.1.1 No such user"

    with pytest.raises(RecipientRejectedError):
        await smtp_sender.send_mail(message)


async def test_denied_relay_is_left_to_be_retried(smtp_sender, mailbox, supplier, inbox):
    (message,) = await inbox.read_mail(supplier.email)
    mailbox.recipient_reply = "554 5.7.1 Relay access denied"

    with pytest.raises(SMTPRecipientsRefused):
        await smtp_sender.send_mail(message)
