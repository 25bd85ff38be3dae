from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base

IS_OPEN = text("check_out_at IS NULL")


class ScanOutcome(StrEnum):
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    IGNORED = "ignored"


class VisitModel(Base):
    __tablename__ = "visits"
    __table_args__ = (
        Index("uq_visits_open_by_supplier", "supplier_id", unique=True, postgresql_where=IS_OPEN),
        Index("uq_visits_open_by_job", "job_id", unique=True, postgresql_where=IS_OPEN),
        Index(None, "job_id", "check_in_at", "id"),
        Index(None, "supplier_id", "check_in_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The job's foreign key already protects the building from deletion.
    building_id: Mapped[UUID]
    check_in_at: Mapped[datetime]
    check_out_at: Mapped[datetime | None]
    auto_closed: Mapped[bool] = mapped_column(server_default=false())
    closed_by_cancellation: Mapped[bool] = mapped_column(server_default=false())
    duvri_on_file: Mapped[bool]
    reminded_at: Mapped[datetime | None]


class ScanModel(Base):
    """An answered scan. `id` comes from the client, so that a retry gets the same outcome."""

    __tablename__ = "scans"
    __table_args__ = (Index(None, "supplier_id", "scanned_at"),)

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"))
    outcome: Mapped[ScanOutcome] = mapped_column(Text)
    scanned_at: Mapped[datetime]
