import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from portone.core.schemas import ApiModel, Name, OptionalNote
from portone.duvri.schemas import DuvriVersion


def normalize_postcode(text: str) -> str:
    postcode = "".join(text.split())
    if not re.fullmatch(r"[0-9]{5}", postcode):
        raise ValueError("Enter five digits, such as 20121.")
    return postcode


def normalize_province(text: str) -> str:
    if not re.fullmatch(r"[A-Za-z]{2}", text.strip()):
        raise ValueError("Enter two letters, such as MI.")
    return text.strip().upper()


class BuildingOrder(StrEnum):
    NAME = "name"
    RECENT = "recent"


class BuildingChanges(ApiModel):
    name: Name
    street: Name
    city: Name
    postcode: Annotated[str, AfterValidator(normalize_postcode), Field(examples=["20121"])]
    province: Annotated[str, AfterValidator(normalize_province), Field(examples=["MI"])]
    access_notes: OptionalNote = None


class BuildingInput(BuildingChanges):
    id: UUID = Field(default_factory=uuid4)


class BuildingSummary(ApiModel):
    """The QR code holds `b1:` followed by `qrToken`."""

    id: UUID
    name: str
    street: str
    city: str
    postcode: str
    province: str
    access_notes: str | None
    qr_token: str
    created_at: datetime
    duvri: DuvriVersion | None
    open_job_count: int


class Building(BuildingSummary):
    """`approvedTotalCents` sums the statements approved in `year`, the current year in Rome."""

    has_jobs: bool
    year: int
    approved_total_cents: int


class BuildingCounts(ApiModel):
    total: int
    without_duvri: int
