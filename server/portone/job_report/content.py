from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from portone.core.schemas import ApiModel
from portone.jobs.models import JobEventKind
from portone.jobs.schemas import Job
from portone.reports.schemas import Report
from portone.statements.schemas import Statement
from portone.updates.schemas import Update
from portone.visits.schemas import Visit

# The events that the offer timeline lists.
EVENT_TEMPLATES = {
    JobEventKind.OFFERED: "Offered to {supplier}",
    JobEventKind.SEEN: "Seen by {supplier}",
    JobEventKind.UNANSWERED: "Reminder sent to {supplier}",
    JobEventKind.ACCEPTED: "Accepted by {supplier}",
    JobEventKind.DECLINED: "Declined by {supplier}",
    JobEventKind.TIMED_OUT: "No reply in time from {supplier}",
    JobEventKind.REASSIGNED: "Withdrawn from {supplier}",
    JobEventKind.CANCELLED: "Cancelled by the administrator",
    JobEventKind.CLOSED: "Statement approved and job closed",
}


class OfferEvent(ApiModel):
    kind: JobEventKind
    created_at: datetime
    supplier_label: str
    decline_reason: str | None
    cancel_reason: str | None


class AcknowledgedDuvri(ApiModel):
    file_name: str
    sha256: str
    uploaded_at: datetime
    ack_at: datetime


@dataclass(frozen=True)
class JobReportContent:
    """Everything that the document shows, already limited to what its reader may see. It must be picklable."""

    job: Job
    is_admin_copy: bool
    generated_at: datetime
    offer_events: list[OfferEvent]
    acknowledged_duvris: list[AcknowledgedDuvri]
    visits: list[Visit]
    updates: list[Update]
    report: Report
    statement: Statement | None


Thumbnails = dict[UUID, bytes]
