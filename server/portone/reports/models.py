import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class LineKind(StrEnum):
    LABOUR = "labour"
    MATERIAL = "material"


class ReportLineModel(Base):
    """A report line. A deleted one stays as a tombstone, so that a replayed request cannot restore it."""

    __tablename__ = "report_lines"
    __table_args__ = (
        # Material suggestions read this index alone.
        Index(
            None,
            "supplier_id",
            "updated_at",
            postgresql_where=text("kind = 'material' AND deleted_at IS NULL"),
            postgresql_include=["description", "unit", "unit_price_cents"],
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[LineKind] = mapped_column(Text)
    date: Mapped[datetime.date]
    hours: Mapped[Decimal | None] = mapped_column(Numeric(4, 2))
    description: Mapped[str | None]
    quantity: Mapped[Decimal | None] = mapped_column(Numeric(10, 3))
    unit: Mapped[str | None]
    unit_price_cents: Mapped[int | None] = mapped_column(BigInteger)
    total_cents: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime.datetime]
    updated_at: Mapped[datetime.datetime]
    deleted_at: Mapped[datetime.datetime | None]


class ReportLineWriteModel(Base):
    """An applied write, so that its replay cannot overwrite a later edit."""

    __tablename__ = "report_line_writes"

    line_id: Mapped[UUID] = mapped_column(ForeignKey("report_lines.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
