import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from portone.core.schemas import ApiModel
from portone.visits.models import ScanOutcome


class ScanAction(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"


class ScanInput(ApiModel):
    scan: str = Field(max_length=8192)
    id: UUID = Field(default_factory=uuid4)
    expected_action: ScanAction | None = None


class Visit(ApiModel):
    """`checkOutAt` and `durationSeconds` are null while the supplier is on site."""

    id: UUID
    job_id: UUID
    job_number: int
    work_type: str
    supplier_id: UUID
    building_id: UUID
    building_name: str
    check_in_at: datetime.datetime
    check_out_at: datetime.datetime | None
    duration_seconds: int | None
    auto_closed: bool
    closed_by_cancellation: bool
    duvri_on_file: bool


class ScanResult(ApiModel):
    """With two jobs in one building, `visit` can belong to the other job."""

    outcome: ScanOutcome
    visit: Visit


class OpenVisit(ApiModel):
    visit: Visit | None


class AttendanceDay(ApiModel):
    date: datetime.date
    total_seconds: int


class Attendance(ApiModel):
    """A whole month, newest visit first. `totalSeconds` includes `autoClosedSeconds` and excludes an open visit."""

    month: str
    items: list[Visit]
    days: list[AttendanceDay]
    total_seconds: int
    auto_closed_seconds: int
