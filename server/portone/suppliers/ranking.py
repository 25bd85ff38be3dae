"""Orders an administrator's suppliers for a new job, using only that administrator's own history."""

from functools import cache
from uuid import UUID

from sqlalchemy import Float, Text, Uuid, bindparam, cast, func, or_, select, true

from portone.accounts.sessions import Context
from portone.core.database import Record
from portone.core.paging import AnySelect, Page
from portone.core.search import build_search_conditions, build_search_parameters
from portone.core.sql import build_in_condition
from portone.jobs.models import CancelCause, JobModel
from portone.suppliers.models import LinkModel
from portone.suppliers.queries import IS_JOB_OF_LINK, SEARCH_TEXT, SELECT_LINKS
from portone.suppliers.schemas import RankedSupplier

RECENT_OFFER_COUNT = 50
# A supplier with no history ranks below one who usually accepts, and above one who usually does not.
UNKNOWN_ACCEPTANCE_RATE = 0.5

RECENT_OFFERS = (
    select(
        JobModel.accepted_at,
        JobModel.building_id,
        (func.coalesce(JobModel.accepted_at, JobModel.declined_at) - JobModel.created_at).label("reply_time"),
        or_(JobModel.unanswered_at.is_not(None), build_in_condition(JobModel.cancel_cause, CancelCause.TIMEOUT)).label(
            "was_unanswered"
        ),
    )
    .where(*IS_JOB_OF_LINK)
    .order_by(JobModel.created_at.desc())
    .limit(RECENT_OFFER_COUNT)
    .correlate(LinkModel)
    .lateral()
)
offer = RECENT_OFFERS.c
HISTORY = select(
    func.count(offer.accepted_at).label("accepted_count"),
    func.count().filter(or_(offer.reply_time.is_not(None), offer.was_unanswered)).label("decided_count"),
    cast(func.extract("epoch", func.percentile_cont(0.5).within_group(offer.reply_time)), Float).label("reply_seconds"),
    func.count(offer.accepted_at)
    .filter(offer.building_id == bindparam("building_id", type_=Uuid))
    .label("building_job_count"),
).lateral()
MATCHES_TRADE = func.fold_text(LinkModel.trade) == func.fold_text(bindparam("work_type", type_=Text))


@cache
def build_ranking_statement(word_count: int) -> AnySelect:
    return (
        SELECT_LINKS.add_columns(*HISTORY.c, MATCHES_TRADE.label("matches_trade"))
        .join(HISTORY, true())
        .where(LinkModel.supplier_id.is_not(None), *build_search_conditions(SEARCH_TEXT, word_count))
        .order_by(SEARCH_TEXT)
    )


async def rank_suppliers(
    context: Context, work_type: str, building_id: UUID | None, search: str, limit: int
) -> Page[RankedSupplier]:
    """Return the best `limit` suppliers; `search` reaches the others."""
    words = build_search_parameters(search)
    parameters = {"user_id": context.caller.id, "now": context.now, "building_id": building_id, **words}
    rows = await context.fetch_all(build_ranking_statement(len(words)), {**parameters, "work_type": work_type.strip()})
    items = [
        RankedSupplier.model_validate({**row._asdict(), "reasons": build_reasons(row)})
        for row in sorted(rows, key=build_sort_key)[:limit]
    ]
    return Page(items=items, next_cursor=None)


def build_sort_key(supplier: Record) -> tuple[float, ...]:
    """Rates count in tenths and reply times in minutes, so that a trivial difference leaves room for the next rule."""
    rate = supplier.accepted_count / supplier.decided_count if supplier.decided_count else UNKNOWN_ACCEPTANCE_RATE
    return (
        supplier.unavailable_until is not None,
        not supplier.matches_trade,
        -round(rate, 1),
        get_reply_minutes(supplier) or float("inf"),
        -supplier.building_job_count,
        supplier.active_job_count,
    )


def get_reply_minutes(supplier: Record) -> int | None:
    return None if supplier.reply_seconds is None else max(1, round(float(supplier.reply_seconds) / 60))


def build_reasons(supplier: Record) -> list[str]:
    reasons = []
    if reply_minutes := get_reply_minutes(supplier):
        reasons.append(
            f"replies in {reply_minutes} min" if reply_minutes < 90 else f"replies in {round(reply_minutes / 60)} h"
        )
    if supplier.accepted_count < supplier.decided_count:
        reasons.append(f"accepted {supplier.accepted_count} of {supplier.decided_count}")
    if supplier.building_job_count:
        reasons.append("knows this building")
    if supplier.active_job_count:
        reasons.append(f"{supplier.active_job_count} active job{'s' if supplier.active_job_count > 1 else ''}")
    return reasons
