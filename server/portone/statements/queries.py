from uuid import UUID

from sqlalchemy import bindparam, func, select

from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction
from portone.core.errors import NotFoundError
from portone.jobs.access import get_job_row
from portone.statements.models import StatementModel
from portone.statements.schemas import Statement, StatementDefaults
from portone.visits.duration import DURATION_SECONDS, IS_AUTO_CLOSED
from portone.visits.models import VisitModel

HOURS_TOLERANCE_SECONDS = 3600

IS_STATEMENT_OF_JOB = StatementModel.job_id == bindparam("job_id")
SELECT_LATEST = select(StatementModel).where(IS_STATEMENT_OF_JOB).order_by(StatementModel.revision.desc()).limit(1)
SELECT_EARLIER = (
    select(
        StatementModel.revision, StatementModel.total_cents, StatementModel.submitted_at, StatementModel.return_comment
    )
    .where(IS_STATEMENT_OF_JOB, StatementModel.revision < bindparam("revision"))
    .order_by(StatementModel.revision.desc())
)
SELECT_SCANNED_TIME = select(
    func.coalesce(func.sum(DURATION_SECONDS), 0).label("scanned_seconds"),
    func.count().label("visit_count"),
    func.count().filter(IS_AUTO_CLOSED).label("auto_closed_visit_count"),
).where(VisitModel.job_id == bindparam("job_id"), VisitModel.check_in_at <= bindparam("submitted_at"))
SELECT_LAST_RATE = (
    select(StatementModel.labour_rate_cents)
    .where(StatementModel.supplier_id == bindparam("user_id"), StatementModel.labour_rate_cents > 0)
    .order_by(StatementModel.submitted_at.desc())
    .limit(1)
)


async def find_latest_submission(transaction: Transaction, job_id: UUID) -> Record | None:
    return await transaction.fetch_optional(SELECT_LATEST, {"job_id": job_id})


async def get_statement(context: Context, job_id: UUID) -> Statement:
    await get_job_row(context, job_id)
    submission = await find_latest_submission(context, job_id)
    if submission is None:
        raise NotFoundError("statement")
    earlier_submissions = await context.fetch_all(SELECT_EARLIER, {"job_id": job_id, "revision": submission.revision})
    scanned_time = await context.fetch_one(
        SELECT_SCANNED_TIME, {"job_id": job_id, "submitted_at": submission.submitted_at, "now": context.now}
    )
    difference_seconds = abs(submission.labour_hours * 3600 - scanned_time.scanned_seconds)
    return Statement.model_validate(
        {
            **submission._asdict(),
            **scanned_time._asdict(),
            "hours_differ": difference_seconds > HOURS_TOLERANCE_SECONDS,
            "earlier_submissions": earlier_submissions,
        }
    )


async def get_statement_defaults(context: Context, job_id: UUID) -> StatementDefaults:
    await get_job_row(context, job_id)
    submission = await find_latest_submission(context, job_id)
    defaults = StatementDefaults.model_validate(submission) if submission else StatementDefaults()
    # The rate of a submission without hours is a placeholder, which must not price hours that were added since.
    if submission is None or not submission.labour_hours:
        last_use = await context.fetch_optional(SELECT_LAST_RATE, {"user_id": context.caller.id})
        defaults.labour_rate_cents = last_use.labour_rate_cents if last_use else None
    return defaults
