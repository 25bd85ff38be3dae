from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class ProgressStatus(StrEnum):
    STARTED = "started"
    IN_PROGRESS = "in_progress"
    WAITING_PARTS = "waiting_parts"
    DONE = "done"


class UpdateModel(Base):
    """A progress entry. A deleted one stays as an empty tombstone, so that a replayed request cannot restore it."""

    __tablename__ = "updates"
    __table_args__ = (Index(None, "job_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ProgressStatus] = mapped_column(Text)
    note: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
