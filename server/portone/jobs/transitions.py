"""The one table that says who may do what to a job in each status."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from portone.accounts.models import Role
from portone.core.database import Record
from portone.core.errors import ConflictError
from portone.jobs.models import CancelCause, JobStatus


class JobAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"
    REASSIGN = "reassign"
    SET_ARRIVAL = "set_arrival"
    ACKNOWLEDGE_DUVRI = "acknowledge_duvri"
    SCAN = "scan"
    EDIT_UPDATES = "edit_updates"
    EDIT_REPORT = "edit_report"
    SUBMIT_STATEMENT = "submit_statement"
    APPROVE_STATEMENT = "approve_statement"
    RETURN_STATEMENT = "return_statement"


@dataclass(frozen=True)
class Transition:
    role: Role
    source_statuses: set[JobStatus]
    target_status: JobStatus


TRANSITIONS = {
    JobAction.ACCEPT: Transition(Role.SUPPLIER, {JobStatus.OFFERED}, JobStatus.ACTIVE),
    JobAction.DECLINE: Transition(Role.SUPPLIER, {JobStatus.OFFERED}, JobStatus.DECLINED),
    JobAction.CANCEL: Transition(
        Role.ADMIN, {JobStatus.OFFERED, JobStatus.ACTIVE, JobStatus.SUBMITTED, JobStatus.DECLINED}, JobStatus.CANCELLED
    ),
    # The target status is the new job's.
    JobAction.REASSIGN: Transition(
        Role.ADMIN, {JobStatus.OFFERED, JobStatus.ACTIVE, JobStatus.DECLINED, JobStatus.CANCELLED}, JobStatus.OFFERED
    ),
    JobAction.SET_ARRIVAL: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.ACTIVE),
    JobAction.ACKNOWLEDGE_DUVRI: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.ACTIVE),
    JobAction.SCAN: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.ACTIVE),
    JobAction.EDIT_UPDATES: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.ACTIVE),
    JobAction.EDIT_REPORT: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.ACTIVE),
    JobAction.SUBMIT_STATEMENT: Transition(Role.SUPPLIER, {JobStatus.ACTIVE}, JobStatus.SUBMITTED),
    JobAction.APPROVE_STATEMENT: Transition(Role.ADMIN, {JobStatus.SUBMITTED}, JobStatus.CLOSED),
    JobAction.RETURN_STATEMENT: Transition(Role.ADMIN, {JobStatus.SUBMITTED}, JobStatus.ACTIVE),
}

STATUS_MESSAGES = {
    JobStatus.OFFERED: "This job has not been accepted yet.",
    JobStatus.ACTIVE: "This job has been accepted and is in progress.",
    JobStatus.SUBMITTED: "The final statement has been submitted, so this job is locked.",
    JobStatus.CLOSED: "This job has been closed.",
    JobStatus.DECLINED: "This job has been declined.",
}
CANCEL_MESSAGES = {
    CancelCause.ADMIN: "This job was cancelled by the administrator.",
    CancelCause.REASSIGNED: "This job was cancelled here and offered to another supplier.",
    CancelCause.TIMEOUT: "The time to reply ran out, so this job was offered to another supplier.",
}


@cache
def get_allowed_actions(role: Role | None, status: JobStatus, is_latest: bool) -> list[JobAction]:
    """Return the actions open to `role`. A job that a later attempt has replaced allows none."""
    return [
        action
        for action, transition in TRANSITIONS.items()
        if is_latest and role == transition.role and status in transition.source_statuses
    ]


def check_transition(job: Record, action: JobAction) -> JobStatus:
    """Return the status that `action` leads to, or raise a `ConflictError` that says what happened to `job`."""
    transition = TRANSITIONS[action]
    if action in get_allowed_actions(transition.role, job.status, job.is_latest):
        return transition.target_status
    if transition.role == Role.ADMIN and not job.is_latest:
        raise ConflictError("job_reassigned", "This job has already been offered to another supplier.")
    message = CANCEL_MESSAGES[job.cancel_cause] if job.status == JobStatus.CANCELLED else STATUS_MESSAGES[job.status]
    raise ConflictError(f"job_{job.status}", message)
