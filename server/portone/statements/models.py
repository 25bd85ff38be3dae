from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class StatementState(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    RETURNED = "returned"


class StatementModel(Base):
    """One submission of a job's final statement, with the report lines as they were at that time."""

    __tablename__ = "statements"
    __table_args__ = (Index(None, "supplier_id", "submitted_at"),)

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    report_revision: Mapped[int]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    labour_hours: Mapped[Decimal] = mapped_column(Numeric(7, 2))
    labour_rate_cents: Mapped[int] = mapped_column(BigInteger)
    labour_cents: Mapped[int] = mapped_column(BigInteger)
    materials_cents: Mapped[int] = mapped_column(BigInteger)
    extra_lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    total_cents: Mapped[int] = mapped_column(BigInteger)
    notes: Mapped[str | None]
    state: Mapped[StatementState] = mapped_column(Text)
    return_comment: Mapped[str | None]
    submitted_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
