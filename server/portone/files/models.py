from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class FileKind(StrEnum):
    PHOTO = "photo"
    DOCUMENT = "document"
    DUVRI = "duvri"


class FileModel(Base):
    __tablename__ = "files"
    __table_args__ = (Index(None, "owner_id", "created_at"),)

    key: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[FileKind] = mapped_column(Text)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    created_at: Mapped[datetime]


class AttachmentModel(Base):
    """A file of an update or, if `update_id` is null, a damage photo of the offer. `id` gives the display order."""

    __tablename__ = "attachments"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    file_key: Mapped[UUID] = mapped_column(ForeignKey("files.key"), index=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    update_id: Mapped[UUID | None] = mapped_column(ForeignKey("updates.id"), index=True)
