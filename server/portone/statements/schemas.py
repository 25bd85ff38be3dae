from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from portone.core.schemas import ApiModel, DecimalNumber, Name, Note, OptionalNote
from portone.reports.money import MAX_AMOUNT_CENTS
from portone.reports.schemas import ReportLine
from portone.statements.models import StatementState

MAX_LABOUR_RATE_CENTS = 10_000_00
MAX_EXTRA_LINE_COUNT = 50


def check_labour_rate(cents: int) -> int:
    if not 0 <= cents <= MAX_LABOUR_RATE_CENTS:
        raise ValueError("The rate must be between €0 and €10,000 an hour.")
    return cents


def check_amount(cents: int) -> int:
    if abs(cents) > MAX_AMOUNT_CENTS:
        raise ValueError("An amount can be at most €1,000,000,000.")
    return cents


class ExtraLine(ApiModel):
    description: Name
    amount_cents: Annotated[int, Field(strict=True), AfterValidator(check_amount)]


class StatementContent(ApiModel):
    report_revision: int
    labour_rate_cents: Annotated[int, Field(strict=True), AfterValidator(check_labour_rate)]
    extra_lines: list[ExtraLine] = Field(default_factory=list, max_length=MAX_EXTRA_LINE_COUNT)
    notes: OptionalNote = None


class StatementInput(StatementContent):
    """`previousRevision` is the submission that this one replaces, or 0. It tells a late retry from a resubmission."""

    previous_revision: int | None = None


class ApprovalInput(ApiModel):
    revision: int


class ReturnInput(ApprovalInput):
    comment: Note


class EarlierSubmission(ApiModel):
    revision: int
    total_cents: int
    submitted_at: datetime
    return_comment: str | None


class Statement(ApiModel):
    """A job's latest submission. `hoursDiffer` is set if billed and scanned time are more than an hour apart."""

    job_id: UUID
    revision: int
    report_revision: int
    state: StatementState
    lines: list[ReportLine]
    labour_hours: DecimalNumber
    labour_rate_cents: int
    labour_cents: int
    materials_cents: int
    extra_lines: list[ExtraLine]
    total_cents: int
    notes: str | None
    return_comment: str | None
    submitted_at: datetime
    decided_at: datetime | None
    scanned_seconds: int
    visit_count: int
    auto_closed_visit_count: int
    hours_differ: bool
    earlier_submissions: list[EarlierSubmission]


class StatementDefaults(ApiModel):
    """This job's last submission or, before the first, only the rate that the supplier used last."""

    labour_rate_cents: int | None = None
    extra_lines: list[ExtraLine] = Field(default_factory=list)
    notes: str | None = None
