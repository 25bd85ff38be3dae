from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import EmailStr, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from portone.core.schemas import ApiModel, Name, OptionalPhone


def validate_email(value: object, handler: ValidatorFunctionWrapHandler) -> str:
    try:
        email = str(handler(value)).lower()
    except ValidationError as error:
        raise ValueError("Enter an e-mail address, such as name@example.com.") from error
    # No Google account has such an address, so the link could never become active.
    if not email.isascii():
        raise ValueError("Write the e-mail address without accents.")
    return email


class LinkStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"


class SupplierLinkChanges(ApiModel):
    trade: Name
    phone: OptionalPhone = None


class SupplierLinkInput(SupplierLinkChanges):
    email: Annotated[EmailStr, WrapValidator(validate_email)]


class SupplierLink(ApiModel):
    """`phone` is what the administrator entered; `contactPhone` is the number to call."""

    id: UUID
    status: LinkStatus
    supplier_id: UUID | None
    email: str
    trade: str
    phone: str | None
    contact_phone: str | None
    display_name: str | None
    company: str | None
    unavailable_until: datetime | None
    active_job_count: int
    created_at: datetime


class SupplierCounts(ApiModel):
    active: int
    invited: int


class RankedSupplier(SupplierLink):
    """`reasons` are short phrases from this administrator's own history, and empty if there is none."""

    supplier_id: UUID
    display_name: str
    matches_trade: bool
    reasons: list[str]


class AdministratorLink(ApiModel):
    id: UUID
    display_name: str
    company: str | None
    email: str
    created_at: datetime
