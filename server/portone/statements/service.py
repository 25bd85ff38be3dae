from uuid import UUID

from sqlalchemy import insert, select, update

from portone.accounts.sessions import Context
from portone.core.database import Record
from portone.core.errors import ConflictError, InvalidInputError
from portone.core.formats import format_euros
from portone.jobs.access import lock_job, update_job
from portone.jobs.events import record_job_event
from portone.jobs.messages import build_push, format_job_label, get_supplier_label
from portone.jobs.models import JobEventKind, JobStatus
from portone.jobs.transitions import JobAction, check_transition
from portone.reports.money import MAX_AMOUNT_CENTS, multiply_cents
from portone.reports.queries import get_report
from portone.statements.models import StatementModel, StatementState
from portone.statements.queries import find_latest_submission
from portone.statements.schemas import ReturnInput, StatementContent, StatementInput
from portone.visits.duration import IS_ON_SITE
from portone.visits.models import VisitModel


async def submit_statement(context: Context, job_id: UUID, statement_input: StatementInput) -> None:
    job = await lock_job(context, job_id)
    previous = await find_latest_submission(context, job_id)
    if previous is not None and is_replayed_submission(job, previous, statement_input):
        return
    status = check_transition(job, JobAction.SUBMIT_STATEMENT)
    if statement_input.report_revision != job.report_revision:
        raise ConflictError("stale_revision", "The work report has changed. Check the totals and submit again.")
    if await context.has_rows(
        select(VisitModel.id).where(VisitModel.job_id == job_id, IS_ON_SITE), {"now": context.now}
    ):
        raise ConflictError("visit_open", "Check out of the building before you submit the statement.")

    report = await get_report(context, job)
    labour_cents = multiply_cents(report.labour_hours, statement_input.labour_rate_cents)
    total_cents = labour_cents + report.materials_cents + sum(line.amount_cents for line in statement_input.extra_lines)
    check_totals(report.materials_cents, total_cents)
    await context.execute(
        insert(StatementModel).values(
            **statement_input.model_dump(exclude={"previous_revision"}),
            job_id=job_id,
            revision=previous.revision + 1 if previous else 1,
            supplier_id=job.supplier_id,
            lines=[line.model_dump(mode="json") for line in report.lines],
            labour_hours=report.labour_hours,
            labour_cents=labour_cents,
            materials_cents=report.materials_cents,
            total_cents=total_cents,
            state=StatementState.SUBMITTED,
            submitted_at=context.now,
        )
    )
    job = await update_job(context, job, status=status, return_comment=None)
    title = f"{get_supplier_label(job)} sent the final statement"
    push = build_push(job.admin_id, job, title, f"{format_job_label(job)}: {format_euros(total_cents)}.")
    await record_job_event(context, job, JobEventKind.STATEMENT_SUBMITTED, [push])


def is_replayed_submission(job: Record, latest: Record, statement_input: StatementInput) -> bool:
    has_same_content = StatementContent.model_validate(latest).model_dump() == statement_input.model_dump(
        exclude={"previous_revision"}
    )
    is_pending_or_approved = job.status in (JobStatus.SUBMITTED, JobStatus.CLOSED)
    return has_same_content and (is_pending_or_approved or statement_input.previous_revision == latest.revision - 1)


def check_totals(materials_cents: int, total_cents: int) -> None:
    if materials_cents > MAX_AMOUNT_CENTS:
        raise InvalidInputError("amount_limit", "The materials can total at most €1,000,000,000.")
    if total_cents < 0:
        raise InvalidInputError("negative_total", "The total cannot be negative.", field="extraLines")
    if total_cents > MAX_AMOUNT_CENTS:
        raise InvalidInputError("amount_limit", "The total can be at most €1,000,000,000.")


async def approve_statement(context: Context, job_id: UUID, revision: int) -> None:
    job = await lock_job(context, job_id)
    if await is_replayed_decision(context, job, revision, StatementState.APPROVED):
        return
    status = check_transition(job, JobAction.APPROVE_STATEMENT)
    submission = await store_decision(context, job, revision, StatementState.APPROVED)
    job = await update_job(context, job, status=status, closed_at=context.now)
    body = f"{format_job_label(job)}: {format_euros(submission.total_cents)}. The job is closed."
    push = build_push(job.supplier_id, job, "Statement approved", body)
    await record_job_event(context, job, JobEventKind.CLOSED, [push])


async def return_statement(context: Context, job_id: UUID, decision: ReturnInput) -> None:
    job = await lock_job(context, job_id)
    if await is_replayed_decision(context, job, decision.revision, StatementState.RETURNED):
        return
    status = check_transition(job, JobAction.RETURN_STATEMENT)
    await store_decision(context, job, decision.revision, StatementState.RETURNED, decision.comment)
    job = await update_job(context, job, status=status, return_comment=decision.comment)
    push = build_push(job.supplier_id, job, "Statement returned", f"{format_job_label(job)}. {decision.comment}")
    await record_job_event(context, job, JobEventKind.STATEMENT_RETURNED, [push])


async def is_replayed_decision(context: Context, job: Record, revision: int, state: StatementState) -> bool:
    """Return whether the latest submission already has `state`. Raise if `revision` is not the latest."""
    submission = await find_latest_submission(context, job.id)
    if submission is None:
        return False
    if submission.revision != revision:
        raise ConflictError("stale_revision", "The supplier has sent a newer statement. Review it first.")
    return bool(submission.state == state)


async def store_decision(
    context: Context, job: Record, revision: int, state: StatementState, comment: str | None = None
) -> Record:
    return await context.fetch_one(
        update(StatementModel)
        .where(StatementModel.job_id == job.id, StatementModel.revision == revision)
        .values(state=state, return_comment=comment, decided_at=context.now)
        .returning(StatementModel.total_cents)
    )
