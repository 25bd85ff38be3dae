from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Text, UniqueConstraint, Uuid, text, true
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base
from portone.core.search import build_folded_sql


class JobStatus(StrEnum):
    OFFERED = "offered"
    ACTIVE = "active"
    SUBMITTED = "submitted"
    CLOSED = "closed"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Urgency(StrEnum):
    URGENT = "urgent"
    NORMAL = "normal"


class CancelCause(StrEnum):
    ADMIN = "admin"
    REASSIGNED = "reassigned"
    TIMEOUT = "timeout"


class JobEventKind(StrEnum):
    OFFERED = "offered"
    SEEN = "seen"
    UNANSWERED = "unanswered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    ARRIVAL_CHANGED = "arrival_changed"
    TIMED_OUT = "timed_out"
    REASSIGNED = "reassigned"
    CANCELLED = "cancelled"
    DUVRI_ACKNOWLEDGED = "duvri_acknowledged"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    VISIT_AUTO_CLOSED = "visit_auto_closed"
    UPDATE_POSTED = "update_posted"
    STATEMENT_SUBMITTED = "statement_submitted"
    STATEMENT_RETURNED = "statement_returned"
    CLOSED = "closed"


OPEN_STATUSES = (JobStatus.OFFERED, JobStatus.ACTIVE, JobStatus.SUBMITTED)
ACCEPTED_STATUSES = (JobStatus.ACTIVE, JobStatus.SUBMITTED)
FINISHED_STATUSES = (JobStatus.CLOSED, JobStatus.DECLINED, JobStatus.CANCELLED)

IS_OPEN = text("status IN ('offered', 'active', 'submitted')")
IS_UNRESOLVED = text("is_latest AND status IN ('offered', 'active', 'submitted', 'declined')")
SEARCH_TEXT_SQL = build_folded_sql(
    "number::text",
    "building_name",
    "street",
    "city",
    "work_type",
    "supplier_name",
    "supplier_company",
    "coalesce(admin_company, admin_name)",
    "damage_description",
)
SEARCH_TERMS_SQL = f"array_to_tsvector(extract_search_terms(ARRAY[admin_id, supplier_id], {SEARCH_TEXT_SQL}))"


class JobModel(Base):
    """One offer to one supplier. The offers that share `admin_id` and `number` form a chain of attempts."""

    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("admin_id", "number", "attempt"),
        Index("uq_jobs_open_in_chain", "admin_id", "number", unique=True, postgresql_where=IS_OPEN),
        Index(None, "admin_id", "created_at", "id"),
        Index(None, "supplier_id", "created_at", "id"),
        Index(None, "building_id", "created_at", "id"),
        Index(None, "supplier_id", "admin_id", "created_at", "id"),
        Index("ix_jobs_unresolved_by_admin", "admin_id", "created_at", "id", postgresql_where=IS_UNRESOLVED),
        Index("ix_jobs_open_by_supplier", "supplier_id", "admin_id", postgresql_where=IS_OPEN),
        Index("ix_jobs_open_by_building", "building_id", postgresql_where=IS_OPEN),
        # Every search reads the index's whole pending list, so the list is kept short (in kB).
        Index(
            "ix_jobs_search", "search_terms", postgresql_using="gin", postgresql_with={"gin_pending_list_limit": 256}
        ),
        Index(None, "offer_expires_at", postgresql_where=text("status = 'offered'")),
        Index(None, "reminder_due_at", postgresql_where=text("status = 'offered'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    building_id: Mapped[UUID] = mapped_column(ForeignKey("buildings.id"))

    number: Mapped[int]
    attempt: Mapped[int]
    previous_job_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"))
    is_latest: Mapped[bool] = mapped_column(server_default=true())

    work_type: Mapped[str]
    damage_description: Mapped[str]
    urgency: Mapped[Urgency] = mapped_column(Text)
    admin_notes: Mapped[str | None]

    status: Mapped[JobStatus] = mapped_column(Text)
    decline_reason: Mapped[str | None]
    cancel_cause: Mapped[CancelCause | None] = mapped_column(Text)
    cancel_reason: Mapped[str | None]
    return_comment: Mapped[str | None]
    report_revision: Mapped[int] = mapped_column(server_default="0")

    fallback_supplier_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    offer_timeout_minutes: Mapped[int | None]
    offer_expires_at: Mapped[datetime | None]
    reminder_due_at: Mapped[datetime | None]

    created_at: Mapped[datetime]
    seen_at: Mapped[datetime | None]
    unanswered_at: Mapped[datetime | None]
    accepted_at: Mapped[datetime | None]
    declined_at: Mapped[datetime | None]
    arrival_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    # Copies that follow their source while the job is open and stay as they were once it is finished.
    building_name: Mapped[str]
    street: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    province: Mapped[str]
    supplier_name: Mapped[str]
    supplier_company: Mapped[str | None]
    admin_name: Mapped[str]
    admin_company: Mapped[str | None]

    # Each word is stored under both parties' IDs, so a search costs nothing for other users' jobs.
    search_terms: Mapped[str] = mapped_column(TSVECTOR, Computed(SEARCH_TERMS_SQL, persisted=True), deferred=True)


JOB_COLUMNS = [column for column in JobModel.__table__.columns if column.computed is None]


class JobEventModel(Base):
    __tablename__ = "job_events"
    __table_args__ = (Index(None, "job_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    kind: Mapped[JobEventKind] = mapped_column(Text)
    created_at: Mapped[datetime]
