from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class Channel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class OutboxModel(Base):
    """A notification that is not delivered yet. It goes to `user_id` or, for an invited person, to `email`."""

    __tablename__ = "outbox"
    __table_args__ = (Index(None, "channel", "next_attempt_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    message_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    channel: Mapped[Channel] = mapped_column(Text)
    user_id: Mapped[UUID | None]
    email: Mapped[str | None]
    job_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime]


class PendingPushModel(Base):
    """A push message that the device of `session_id` has not acknowledged yet. `id` is the order of delivery."""

    __tablename__ = "pending_pushes"
    __table_args__ = (UniqueConstraint("session_id", "message_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))
    message_id: Mapped[UUID]
    job_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    expires_at: Mapped[datetime]
