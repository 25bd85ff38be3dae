from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from portone.accounts.sessions import Context
from portone.buildings.models import BuildingModel
from portone.buildings.schemas import Building, BuildingCounts, BuildingOrder, BuildingSummary
from portone.core.clock import ROME
from portone.core.errors import NotFoundError
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.core.search import build_search_conditions, build_search_parameters
from portone.core.sql import build_in_condition, build_json_object
from portone.duvri.models import DuvriVersionModel
from portone.duvri.schemas import DuvriVersion
from portone.jobs.models import OPEN_STATUSES, JobModel
from portone.statements.models import StatementModel, StatementState

IS_OWN_BUILDING = BuildingModel.admin_id == bindparam("user_id")
HAS_NO_DUVRI = ~BuildingModel.has_duvri

CURRENT_DUVRI = select(
    build_json_object(**{name: getattr(DuvriVersionModel, name) for name in DuvriVersion.model_fields})
).where(DuvriVersionModel.building_id == BuildingModel.id, DuvriVersionModel.current)
OPEN_JOB_COUNT = select(func.count()).where(
    JobModel.building_id == BuildingModel.id, build_in_condition(JobModel.status, *OPEN_STATUSES)
)
APPROVED_TOTAL = (
    select(func.coalesce(func.sum(StatementModel.total_cents), 0))
    .join_from(JobModel, StatementModel)
    .where(JobModel.building_id == BuildingModel.id, JobModel.closed_at >= bindparam("year_start"))
    .where(build_in_condition(StatementModel.state, StatementState.APPROVED))
)

SELECT_BUILDINGS = select(
    BuildingModel,
    CURRENT_DUVRI.scalar_subquery().label("duvri"),
    OPEN_JOB_COUNT.scalar_subquery().label("open_job_count"),
).where(IS_OWN_BUILDING)
SELECT_BUILDING = SELECT_BUILDINGS.add_columns(
    exists().where(JobModel.building_id == BuildingModel.id).label("has_jobs"),
    APPROVED_TOTAL.scalar_subquery().label("approved_total_cents"),
).where(BuildingModel.id == bindparam("building_id"))
COUNT_BUILDINGS = select(func.count().label("total"), func.count().filter(HAS_NO_DUVRI).label("without_duvri")).where(
    IS_OWN_BUILDING
)


@cache
def build_list_statement(order: BuildingOrder, without_duvri: bool, word_count: int) -> PagedStatement:
    statement = SELECT_BUILDINGS.where(*build_search_conditions(BuildingModel.search_text, word_count))
    if without_duvri:
        statement = statement.where(HAS_NO_DUVRI)
    sort_column = BuildingModel.last_used_at if order == BuildingOrder.RECENT else BuildingModel.search_text
    return PagedStatement(statement, sort_column, BuildingModel.id)


async def list_buildings(
    context: Context, order: BuildingOrder, without_duvri: bool, search: str, page: PageRequest
) -> Page[BuildingSummary]:
    words = build_search_parameters(search)
    statement = build_list_statement(order, without_duvri, len(words))
    return await statement.fetch_page(
        context, page, {"user_id": context.caller.id, **words}, BuildingSummary.model_validate
    )


async def count_buildings(context: Context) -> BuildingCounts:
    return BuildingCounts.model_validate(await context.fetch_one(COUNT_BUILDINGS, {"user_id": context.caller.id}))


async def get_building(context: Context, building_id: UUID) -> Building:
    year = context.now.astimezone(ROME).year
    parameters = {"user_id": context.caller.id, "building_id": building_id}
    row = await context.fetch_optional(SELECT_BUILDING, {**parameters, "year_start": datetime(year, 1, 1, tzinfo=ROME)})
    if row is None:
        raise NotFoundError("building")
    return Building.model_validate({**row._asdict(), "year": year})


async def check_building_owner(context: Context, building_id: UUID) -> None:
    statement = select(BuildingModel.id).where(BuildingModel.id == building_id, IS_OWN_BUILDING)
    if not await context.has_rows(statement, {"user_id": context.caller.id}):
        raise NotFoundError("building")
