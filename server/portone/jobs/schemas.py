from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from portone.core.schemas import ApiModel, DecimalNumber, Description, Name, Note, OptionalNote
from portone.jobs.models import CancelCause, JobEventKind, JobStatus, Urgency
from portone.jobs.transitions import JobAction
from portone.statements.models import StatementState
from portone.updates.models import ProgressStatus

MAX_OFFER_PHOTO_COUNT = 10
MAX_FALLBACK_SUPPLIER_COUNT = 3


class JobGroup(StrEnum):
    """`active` includes submitted jobs; `needs_attention` is declined, unanswered and submitted jobs."""

    OFFERED = "offered"
    ACTIVE = "active"
    ON_SITE = "on_site"
    SUBMITTED = "submitted"
    OPEN = "open"
    NEEDS_ATTENTION = "needs_attention"
    COMPLETED = "completed"


class JobInput(ApiModel):
    """`offerTimeoutMinutes` applies only with backup suppliers, and is 10 if omitted."""

    id: UUID = Field(default_factory=uuid4)
    building_id: UUID
    supplier_id: UUID
    work_type: Name
    damage_description: Description
    urgency: Urgency
    admin_notes: OptionalNote = None
    file_keys: list[UUID] = Field(default_factory=list, max_length=MAX_OFFER_PHOTO_COUNT)
    fallback_supplier_ids: list[UUID] = Field(default_factory=list, max_length=MAX_FALLBACK_SUPPLIER_COUNT)
    offer_timeout_minutes: Literal[5, 10, 30] | None = None


class ArrivalInput(ApiModel):
    arrival_minutes: Annotated[int, Field(ge=1, le=7 * 24 * 60, strict=True)] | None = None


class DeclineInput(ApiModel):
    reason: Note


class CancelInput(ApiModel):
    reason: OptionalNote = None


class ReassignInput(ApiModel):
    """`expectedStatus` is the status that the administrator saw; a job accepted since then is not taken away."""

    id: UUID = Field(default_factory=uuid4)
    supplier_id: UUID
    expected_status: JobStatus | None = None


class JobBuilding(ApiModel):
    name: str
    street: str
    city: str
    postcode: str
    province: str


class JobParty(ApiModel):
    display_name: str
    company: str | None
    phone: str | None


class OfferProgress(ApiModel):
    """`closedAt` is when the job was closed, declined or cancelled."""

    id: UUID
    supplier_id: UUID
    status: JobStatus
    created_at: datetime
    seen_at: datetime | None
    accepted_at: datetime | None
    closed_at: datetime | None
    decline_reason: str | None
    cancel_cause: CancelCause | None


class JobEvent(ApiModel):
    kind: JobEventKind
    created_at: datetime


class JobSummary(OfferProgress):
    """`unansweredAt` is when the administrator was told of no reply; `offerExpiresAt` is when a backup takes over.

    `lastEvent` is set only while the job is active; the other statuses have their own timestamps.
    """

    number: int
    building_id: UUID
    admin_id: UUID
    building: JobBuilding
    supplier: JobParty
    admin: JobParty
    work_type: str
    damage_description: str
    urgency: Urgency
    admin_notes: str | None
    cancel_reason: str | None
    return_comment: str | None
    unanswered_at: datetime | None
    offer_expires_at: datetime | None
    arrival_at: datetime | None
    on_site_since: datetime | None
    last_event: JobEvent | None
    allowed_actions: list[JobAction]


class JobAttempt(OfferProgress):
    supplier_name: str
    supplier_company: str | None


class FallbackSupplier(ApiModel):
    id: UUID
    display_name: str
    company: str | None


class JobDuvri(ApiModel):
    """The building's current version or, once the job is finished, the last version that the supplier read."""

    id: UUID
    file_key: UUID
    file_name: str
    size_bytes: int
    sha256: str
    uploaded_at: datetime
    ack_at: datetime | None


class VisitTotals(ApiModel):
    """`totalSeconds` covers finished visits only."""

    count: int
    total_seconds: int
    auto_closed_count: int
    first_check_in_at: datetime | None


class UpdateTotals(ApiModel):
    count: int
    photo_count: int
    last_status: ProgressStatus | None
    last_created_at: datetime | None


class ReportTotals(ApiModel):
    line_count: int
    labour_hours: DecimalNumber
    materials_cents: int


class StatementSummary(ApiModel):
    revision: int
    state: StatementState
    total_cents: int
    submitted_at: datetime


class Job(JobSummary):
    """A supplier gets no data about other suppliers, and `accessNotes` only while the job is active or submitted.

    For the administrator, `attempts` is the whole chain, oldest first; its last entry is the one in force.
    """

    access_notes: str | None
    file_keys: list[UUID]
    duvri: JobDuvri | None
    visits: VisitTotals
    updates: UpdateTotals
    report: ReportTotals
    statement: StatementSummary | None
    previous_job_id: UUID | None
    attempts: list[JobAttempt]
    fallback_suppliers: list[FallbackSupplier]
    offer_timeout_minutes: int | None


class JobCounts(ApiModel):
    offered: int
    active: int
    on_site: int
    submitted: int
    open: int
    needs_attention: int
