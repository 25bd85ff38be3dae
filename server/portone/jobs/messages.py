"""Builds notifications about a job. None of them may quote a building's access notes."""

from uuid import UUID

from portone.core.database import Record
from portone.core.formats import format_time
from portone.jobs.models import CancelCause, Urgency
from portone.jobs.transitions import CANCEL_MESSAGES
from portone.notifications.models import Channel
from portone.notifications.outbox import Notification

MAX_PUSH_BODY_LENGTH = 300


def get_supplier_label(job: Record) -> str:
    label: str = job.supplier_company or job.supplier_name
    return label


def format_job_label(job: Record) -> str:
    return f"Job {job.number}, {job.building_name}"


def format_job_details(job: Record) -> str:
    lines = [
        f"Job {job.number} for {job.admin_company or job.admin_name}",
        f"Type of work: {job.work_type}",
        f"Damage: {job.damage_description}",
        f"Address: {job.building_name}, {job.street}, {job.postcode} {job.city} ({job.province})",
    ]
    return "\n".join(lines)


def shorten_push_body(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_PUSH_BODY_LENGTH else line[: MAX_PUSH_BODY_LENGTH - 1] + "…"


def build_push(user_id: UUID, job: Record, title: str, body: str) -> Notification:
    return Notification(Channel.PUSH, user_id, title, shorten_push_body(body), job.id)


def build_mail(user_id: UUID, job: Record, title: str, introduction: str) -> Notification:
    return Notification(Channel.MAIL, user_id, title, f"{introduction}\n\n{format_job_details(job)}", job.id)


def build_push_and_mail(user_id: UUID, job: Record, title: str, body: str) -> list[Notification]:
    return [build_push(user_id, job, title, body), build_mail(user_id, job, title, body)]


def format_reply_request(job: Record) -> str:
    if job.offer_expires_at:
        return f"Please accept or decline by {format_time(job.offer_expires_at)}."
    return "Please accept or decline as soon as you can."


def build_offer_messages(job: Record) -> list[Notification]:
    is_urgent = job.urgency == Urgency.URGENT
    title = f"{'Urgent' if is_urgent else 'New'} job: {job.work_type} at {job.building_name}"
    push = build_push(job.supplier_id, job, title, f"{job.street}, {job.city}. {job.damage_description}")
    if is_urgent or job.offer_expires_at:
        return [push, build_mail(job.supplier_id, job, title, format_reply_request(job))]
    return [push]


def build_accept_messages(job: Record) -> list[Notification]:
    arrival = f" Arriving by {format_time(job.arrival_at)}." if job.arrival_at else ""
    return [
        build_push(job.admin_id, job, f"{get_supplier_label(job)} accepted", f"{format_job_label(job)}.{arrival}"),
        build_mail(job.supplier_id, job, f"You accepted job {job.number} at {job.building_name}", "The job is yours."),
    ]


def build_arrival_messages(job: Record) -> list[Notification]:
    arrival = f"is arriving by {format_time(job.arrival_at)}" if job.arrival_at else "will arrive later"
    return [build_push(job.admin_id, job, f"{get_supplier_label(job)} {arrival}", format_job_label(job))]


def format_next_step(next_job: Record | None) -> str:
    return f"Now offered to {get_supplier_label(next_job)}." if next_job else "Offer it to another supplier."


def build_decline_messages(job: Record, next_job: Record | None) -> list[Notification]:
    title = f"{get_supplier_label(job)} declined job {job.number}"
    body = f"{job.building_name}. {format_next_step(next_job)} Reason: {job.decline_reason}"
    return build_push_and_mail(job.admin_id, next_job or job, title, body)


def build_no_reply_messages(job: Record, next_job: Record | None) -> list[Notification]:
    title = f"No reply from {get_supplier_label(job)} on job {job.number}"
    if next_job:
        next_step = format_next_step(next_job)
    elif job.offer_expires_at:
        next_step = f"It goes to your backup supplier at {format_time(job.offer_expires_at)}."
    elif job.offer_timeout_minutes:
        next_step = "No backup supplier is left. The offer stays open: call them, or offer it to another supplier."
    else:
        next_step = "Call them, or offer it to another supplier."
    return build_push_and_mail(job.admin_id, next_job or job, title, f"{job.building_name}. {next_step}")


def build_reminder_messages(job: Record) -> list[Notification]:
    title = f"Reminder: {job.work_type} at {job.building_name}"
    return build_push_and_mail(job.supplier_id, job, title, f"This job is still waiting. {format_reply_request(job)}")


def build_cancel_messages(job: Record) -> list[Notification]:
    reason = f" Reason: {job.cancel_reason}" if job.cancel_reason else ""
    outcome = "Offer expired" if job.cancel_cause == CancelCause.TIMEOUT else "Cancelled"
    title = f"{outcome}: {job.work_type} at {job.building_name}"
    return build_push_and_mail(job.supplier_id, job, title, CANCEL_MESSAGES[job.cancel_cause] + reason)
