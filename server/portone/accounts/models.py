from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text, true
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class Role(StrEnum):
    ADMIN = "admin"
    SUPPLIER = "supplier"


class UserModel(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    auth_uid: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    normalized_email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role | None] = mapped_column(Text)
    display_name: Mapped[str]
    company: Mapped[str | None]
    trade: Mapped[str | None]
    phone: Mapped[str | None]
    notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    unavailable_until: Mapped[datetime | None]
    created_at: Mapped[datetime]


class SessionModel(Base):
    """One signed-in device. The push token is stored here, so that deleting the session detaches it."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime]
