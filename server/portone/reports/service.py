from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.sessions import Context
from portone.core.clock import ROME
from portone.core.database import Record
from portone.core.errors import ConflictError, InvalidInputError, NotFoundError
from portone.events.schemas import Topic
from portone.jobs.access import lock_job, update_job
from portone.jobs.events import publish_job_change
from portone.jobs.transitions import JobAction, check_transition
from portone.reports.models import LineKind, ReportLineModel, ReportLineWriteModel
from portone.reports.money import MAX_AMOUNT_CENTS, multiply_cents
from portone.reports.queries import IS_LINE_OF_JOB
from portone.reports.schemas import ReportLine, ReportLineInput

MAX_LINE_COUNT = 500
REQUIRED_FIELD_MESSAGES = {
    LineKind.LABOUR: {"hours": "Enter the hours."},
    LineKind.MATERIAL: {
        "description": "Describe the material.",
        "quantity": "Enter the quantity.",
        "unit": "Enter the unit.",
        "unit_price_cents": "Enter the unit price.",
    },
}
EMPTY_LINE_VALUES = dict.fromkeys(("hours", "quantity", "unit", "unit_price_cents", "total_cents"))


async def save_line(context: Context, job_id: UUID, line_id: UUID, line_input: ReportLineInput) -> ReportLine:
    job = await lock_job(context, job_id)
    values = build_line_values(line_input)
    existing = await find_line(context, line_id)
    if existing is not None and existing.job_id != job_id:
        raise NotFoundError("line")
    if existing is not None and await is_replay(context, existing, line_input.write_id, values):
        return ReportLine.model_validate(existing)

    check_transition(job, JobAction.EDIT_REPORT)
    if existing is not None and existing.deleted_at is not None:
        raise ConflictError("line_deleted", "This line has been deleted. Add it again as a new line.")
    if line_input.kind == LineKind.LABOUR and line_input.date > context.now.astimezone(ROME).date():
        raise InvalidInputError("future_date", "The date cannot be after today.", field="date")
    if existing is None:
        await check_line_count(context, job_id)
    values["updated_at"] = context.now
    line = await context.fetch_optional(
        insert(ReportLineModel)
        .values(**values, id=line_id, job_id=job_id, supplier_id=job.supplier_id, created_at=context.now)
        .on_conflict_do_update(index_elements=[ReportLineModel.id], set_=values, where=ReportLineModel.job_id == job_id)
        .returning(*ReportLineModel.__table__.columns)
    )
    if line is None:
        raise NotFoundError("line")
    if line_input.write_id:
        await context.execute(insert(ReportLineWriteModel).values(line_id=line_id, id=line_input.write_id))
    await record_report_change(context, job)
    return ReportLine.model_validate(line)


async def delete_line(context: Context, job_id: UUID, line_id: UUID) -> None:
    job = await lock_job(context, job_id)
    line = await find_line(context, line_id)
    if line is None or line.job_id != job_id:
        raise NotFoundError("line")
    if line.deleted_at is not None:
        return
    check_transition(job, JobAction.EDIT_REPORT)
    await context.execute(update(ReportLineModel).where(ReportLineModel.id == line_id).values(deleted_at=context.now))
    await record_report_change(context, job)


def build_line_values(line_input: ReportLineInput) -> dict[str, Any]:
    """Return the columns of the line. The fields of the other kind are left empty."""
    values: dict[str, Any] = {**EMPTY_LINE_VALUES, **line_input.model_dump(include={"kind", "date", "description"})}
    for name, message in REQUIRED_FIELD_MESSAGES[line_input.kind].items():
        values[name] = getattr(line_input, name)
        if values[name] is None:
            raise InvalidInputError("invalid_input", message, field=to_camel(name))
    if line_input.kind == LineKind.MATERIAL:
        values["total_cents"] = multiply_cents(values["quantity"], values["unit_price_cents"])
        if values["total_cents"] > MAX_AMOUNT_CENTS:
            raise InvalidInputError("amount_limit", "A line can total at most €1,000,000,000.", field="quantity")
    return values


async def find_line(context: Context, line_id: UUID) -> Record | None:
    return await context.fetch_optional(select(ReportLineModel).where(ReportLineModel.id == line_id))


async def is_replay(context: Context, line: Record, write_id: UUID | None, values: dict[str, Any]) -> bool:
    """Return whether the write was applied before. Without `write_id`, any write to a deleted line may have been."""
    if write_id is None:
        return line.deleted_at is not None or all(getattr(line, name) == value for name, value in values.items())
    return await context.has_rows(
        select(ReportLineWriteModel.id).where(
            ReportLineWriteModel.line_id == line.id, ReportLineWriteModel.id == write_id
        )
    )


async def check_line_count(context: Context, job_id: UUID) -> None:
    report = await context.fetch_one(
        select(func.count().label("line_count")).where(*IS_LINE_OF_JOB), {"job_id": job_id}
    )
    if report.line_count >= MAX_LINE_COUNT:
        raise InvalidInputError("line_limit", f"A work report can have at most {MAX_LINE_COUNT} lines.")


async def record_report_change(context: Context, job: Record) -> None:
    await update_job(context, job, report_revision=job.report_revision + 1)
    await publish_job_change(context, job, Topic.JOB, Topic.REPORT)
