from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from portone.accounts.models import Role
from portone.core.schemas import ApiModel, Name, OptionalName, OptionalPhone, Timestamp, limit_text, reject_nul

PushToken = Annotated[str, limit_text(512), AfterValidator(reject_nul)]


class SignInInput(ApiModel):
    id_token: Annotated[str, limit_text(8192), AfterValidator(reject_nul)]


class ProfileInput(ApiModel):
    """An omitted optional field keeps its value, and null clears it. A supplier needs a company and a trade."""

    role: Role
    display_name: Name
    company: OptionalName = None
    trade: OptionalName = None
    phone: OptionalPhone = None
    push_token: PushToken | None = None
    notifications_enabled: bool = True
    unavailable_until: Timestamp | None = None


class PushTokenInput(ApiModel):
    push_token: PushToken | None


class User(ApiModel):
    id: UUID
    role: Role | None
    display_name: str
    email: str
    company: str | None
    trade: str | None
    phone: str | None
    push_token: str | None
    notifications_enabled: bool
    unavailable_until: datetime | None
    created_at: datetime


class SignInResult(ApiModel):
    token: str
    user: User
