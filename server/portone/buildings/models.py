from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from portone.core.models import Base
from portone.core.search import build_folded_sql


class BuildingModel(Base):
    __tablename__ = "buildings"
    __table_args__ = (Index(None, "admin_id", "search_text", "id"), Index(None, "admin_id", "last_used_at", "id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    street: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    province: Mapped[str]
    access_notes: Mapped[str | None]
    qr_token: Mapped[str] = mapped_column(unique=True)
    # Set with the first version, since no version is ever removed. It saves a join per building in counts.
    has_duvri: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    # Starts with the name, so it is also the alphabetical sort key.
    search_text: Mapped[str] = mapped_column(
        Computed(build_folded_sql("name", "street", "city", "postcode", "province"), persisted=True)
    )
