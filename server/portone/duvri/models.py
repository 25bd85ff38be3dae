from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class DuvriVersionModel(Base):
    __tablename__ = "duvri_versions"
    __table_args__ = (
        UniqueConstraint("file_key", "building_id"),
        Index(None, "building_id", "uploaded_at", "id"),
        Index("uq_duvri_versions_current", "building_id", unique=True, postgresql_where=text("current")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    building_id: Mapped[UUID] = mapped_column(ForeignKey("buildings.id", ondelete="CASCADE"))
    file_key: Mapped[UUID] = mapped_column(ForeignKey("files.key"))
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_at: Mapped[datetime]
    current: Mapped[bool]


class DuvriAcknowledgementModel(Base):
    __tablename__ = "duvri_acknowledgements"
    __table_args__ = (UniqueConstraint("job_id", "duvri_version_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    duvri_version_id: Mapped[UUID] = mapped_column(ForeignKey("duvri_versions.id"), index=True)
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime]
