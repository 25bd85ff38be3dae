from decimal import Decimal

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction
from portone.core.paging import MAX_PAGE_SIZE, Page
from portone.core.sql import build_in_condition
from portone.reports.models import LineKind, ReportLineModel
from portone.reports.schemas import MaterialSuggestion, Report, ReportLine

RECENT_MATERIAL_LINE_COUNT = 500

IS_LINE_OF_JOB = (ReportLineModel.job_id == bindparam("job_id"), ReportLineModel.deleted_at.is_(None))
SELECT_LINES = select(ReportLineModel).where(*IS_LINE_OF_JOB).order_by(ReportLineModel.created_at, ReportLineModel.id)

RECENT_MATERIALS = (
    select(
        ReportLineModel.description,
        ReportLineModel.unit,
        ReportLineModel.unit_price_cents,
        ReportLineModel.updated_at,
        func.lower(ReportLineModel.description).label("material_key"),
    )
    .where(ReportLineModel.supplier_id == bindparam("user_id"), ReportLineModel.deleted_at.is_(None))
    .where(build_in_condition(ReportLineModel.kind, LineKind.MATERIAL))
    .order_by(ReportLineModel.updated_at.desc())
    .limit(RECENT_MATERIAL_LINE_COUNT)
    .subquery()
)
LAST_USES = (
    select(RECENT_MATERIALS)
    .ext(distinct_on(RECENT_MATERIALS.c.material_key))
    .order_by(RECENT_MATERIALS.c.material_key, RECENT_MATERIALS.c.updated_at.desc())
    .subquery()
)
SELECT_SUGGESTIONS = (
    select(LAST_USES.c.description, LAST_USES.c.unit, LAST_USES.c.unit_price_cents)
    .order_by(LAST_USES.c.updated_at.desc())
    .limit(MAX_PAGE_SIZE)
)


async def get_report(transaction: Transaction, job: Record) -> Report:
    """`job` was read before the lines, so a concurrent edit can only leave `revision` stale, never too new."""
    lines = [ReportLine.model_validate(row) for row in await transaction.fetch_all(SELECT_LINES, {"job_id": job.id})]
    return Report(
        revision=job.report_revision,
        lines=lines,
        labour_hours=sum((line.hours for line in lines if line.hours), Decimal(0)),
        materials_cents=sum(line.total_cents or 0 for line in lines),
    )


async def list_material_suggestions(context: Context) -> Page[MaterialSuggestion]:
    rows = await context.fetch_all(SELECT_SUGGESTIONS, {"user_id": context.caller.id})
    return Page(items=[MaterialSuggestion.model_validate(row) for row in rows], next_cursor=None)
