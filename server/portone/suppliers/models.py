from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base


class LinkModel(Base):
    """An administrator's supplier. `supplier_id` is null until the invited address signs in as a supplier."""

    __tablename__ = "links"
    __table_args__ = (UniqueConstraint("normalized_email", "admin_id"), UniqueConstraint("admin_id", "supplier_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    email: Mapped[str]
    normalized_email: Mapped[str]
    trade: Mapped[str]
    phone: Mapped[str | None]
    created_at: Mapped[datetime]


class InvitationModel(Base):
    """Counts towards the daily invitation limit even after its link is removed."""

    __tablename__ = "invitations"
    __table_args__ = (Index(None, "admin_id", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
