import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from portone.core.schemas import ApiModel, DecimalNumber, OptionalName
from portone.reports.models import LineKind

HOURS_STEP = Decimal("0.25")
MAX_HOURS = 24
QUANTITY_STEP = Decimal("0.001")
MAX_QUANTITY = 1_000_000
MAX_UNIT_PRICE_CENTS = 1_000_000_00


def check_hours(hours: Decimal) -> Decimal:
    if not HOURS_STEP <= hours <= MAX_HOURS or hours % HOURS_STEP:
        raise ValueError("Hours must be between 0.25 and 24, in steps of 0.25.")
    return hours


def check_quantity(quantity: Decimal) -> Decimal:
    if not 0 < quantity <= MAX_QUANTITY:
        raise ValueError("The quantity must be greater than 0 and at most 1,000,000.")
    if quantity != quantity.quantize(QUANTITY_STEP):
        raise ValueError("The quantity can have at most 3 decimals.")
    return quantity


def check_unit_price(cents: int) -> int:
    if not 0 <= cents <= MAX_UNIT_PRICE_CENTS:
        raise ValueError("The price must be between €0 and €1,000,000.")
    return cents


class ReportLineInput(ApiModel):
    """Labour needs `hours`; a material needs `description`, `quantity`, `unit` and `unitPriceCents`.

    `writeId` identifies this write, so that its replay cannot overwrite a later edit of the line.
    """

    write_id: UUID | None = None
    kind: LineKind
    date: Annotated[datetime.date, Field(ge=datetime.date(2000, 1, 1))]
    hours: Annotated[DecimalNumber, AfterValidator(check_hours)] | None = None
    description: OptionalName = None
    quantity: Annotated[DecimalNumber, AfterValidator(check_quantity)] | None = None
    unit: OptionalName = None
    unit_price_cents: Annotated[int, Field(strict=True), AfterValidator(check_unit_price)] | None = None


class ReportLine(ApiModel):
    """`totalCents` is null for labour. `deletedAt` is set only in the answer to a write to a deleted line."""

    id: UUID
    job_id: UUID
    kind: LineKind
    date: datetime.date
    hours: DecimalNumber | None
    description: str | None
    quantity: DecimalNumber | None
    unit: str | None
    unit_price_cents: int | None
    total_cents: int | None
    created_at: datetime.datetime
    updated_at: datetime.datetime
    deleted_at: datetime.datetime | None


class Report(ApiModel):
    revision: int
    lines: list[ReportLine]
    labour_hours: DecimalNumber
    materials_cents: int


class MaterialSuggestion(ApiModel):
    description: str
    unit: str
    unit_price_cents: int
