from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime

from jinja2 import Environment, PackageLoader
from pydantic import HttpUrl

from portone.core.database import Record

HTML_TEMPLATE = Environment(loader=PackageLoader(__package__, "."), autoescape=True).get_template("mail.html")


def render_mail(notification: Record, public_url: HttpUrl, now: datetime) -> EmailMessage:
    link = f"{str(public_url).rstrip('/')}/open/jobs/{notification.job_id}" if notification.job_id else None
    message = EmailMessage()
    message["To"] = notification.recipient_email
    # The header parser decodes RFC 2047 encoded words, which could turn user text into a line break.
    message["Subject"] = " ".join(notification.title.split()).replace("=?", "= ?")
    message["Date"] = format_datetime(now)
    # A retry after a crash repeats the ID, which lets mail clients drop the duplicate.
    message["Message-ID"] = f"<{notification.message_id}@{public_url.host}>"
    message.set_content(notification.body + (f"\n\nOpen the job: {link}" if link else ""))
    message.add_alternative(HTML_TEMPLATE.render(title=notification.title, body=notification.body, link=link), "html")
    return message
