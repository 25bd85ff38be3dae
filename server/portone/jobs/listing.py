"""Job lists and counts. Each combination of filters has one statement, built on first use."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from portone.accounts.models import Role
from portone.accounts.sessions import Context
from portone.core.database import force_custom_plans
from portone.core.paging import AnySelect, Page, PagedStatement, PageRequest
from portone.core.search import split_search_words
from portone.core.sql import build_in_condition
from portone.jobs.models import ACCEPTED_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, JobModel, JobStatus
from portone.jobs.schemas import JobCounts, JobGroup
from portone.jobs.summary import ON_SITE_SINCE, get_owner_column, select_job_document

# The app writes "Job 142", and people also type "n. 142". The search text holds only the number.
JOB_NUMBER_LABEL = re.compile(r"\b(job|n[or]?)[\s.°#]*(?=\d)", re.IGNORECASE)
SEARCH_QUERY = func.build_search_query(bindparam("user_id"), func.fold_text(bindparam("search", type_=Text)))
RECENT_JOB_COUNT = 1000


class SearchScope(Enum):
    RECENT_JOBS = auto()
    ALL_JOBS = auto()


@dataclass(frozen=True, slots=True)
class JobFilter:
    group: JobGroup | None
    building_id: UUID | None
    supplier_id: UUID | None
    search: str


def build_status_condition(*statuses: JobStatus) -> ColumnElement[bool]:
    return build_in_condition(JobModel.status, *statuses)


GROUP_CONDITIONS = {
    JobGroup.OFFERED: build_status_condition(JobStatus.OFFERED),
    JobGroup.ACTIVE: build_status_condition(*ACCEPTED_STATUSES),
    JobGroup.ON_SITE: and_(build_status_condition(JobStatus.ACTIVE), ON_SITE_SINCE.is_not(None)),
    JobGroup.SUBMITTED: build_status_condition(JobStatus.SUBMITTED),
    JobGroup.OPEN: build_status_condition(*OPEN_STATUSES),
    JobGroup.NEEDS_ATTENTION: or_(
        build_status_condition(JobStatus.DECLINED, JobStatus.SUBMITTED),
        and_(build_status_condition(JobStatus.OFFERED), JobModel.unanswered_at.is_not(None)),
    ),
    JobGroup.COMPLETED: build_status_condition(*FINISHED_STATUSES),
}


def build_visibility_condition(role: Role | None) -> ColumnElement[bool]:
    """Keep one card per chain: the administrator's latest attempt, or the latest one offered to the supplier."""
    is_own_job = get_owner_column(role) == bindparam("user_id")
    if role == Role.ADMIN:
        return and_(is_own_job, JobModel.is_latest)
    later_job = aliased(JobModel)
    was_offered_again = exists().where(
        later_job.admin_id == JobModel.admin_id,
        later_job.number == JobModel.number,
        later_job.attempt > JobModel.attempt,
        later_job.supplier_id == JobModel.supplier_id,
    )
    return and_(is_own_job, or_(JobModel.is_latest, ~was_offered_again))


def build_search_condition(role: Role | None, scope: SearchScope) -> ColumnElement[bool]:
    """`RECENT_JOBS` matches nothing for a user who has at most `RECENT_JOB_COUNT` jobs."""
    if scope == SearchScope.ALL_JOBS:
        return JobModel.search_terms.bool_op("@@")(SEARCH_QUERY)
    oldest_time = (
        select(JobModel.created_at)
        .where(get_owner_column(role) == bindparam("user_id"))
        .order_by(JobModel.created_at.desc())
        .offset(RECENT_JOB_COUNT)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    # The subquery builds the query once instead of once per row. IS TRUE keeps the planner from the search index.
    is_match = JobModel.search_terms.bool_op("@@")(select(SEARCH_QUERY).scalar_subquery()).is_(True)
    return and_(JobModel.created_at >= oldest_time, is_match)


@cache
def build_list_statement(
    role: Role | None, group: JobGroup | None, has_building: bool, has_supplier: bool, search_scope: SearchScope | None
) -> PagedStatement:
    statement = select_job_document(role).where(build_visibility_condition(role))
    if search_scope:
        statement = statement.where(build_search_condition(role, search_scope))
    if group:
        statement = statement.where(GROUP_CONDITIONS[group])
    if has_building:
        statement = statement.where(JobModel.building_id == bindparam("building_id"))
    if has_supplier:
        statement = statement.where(JobModel.supplier_id == bindparam("supplier_id"))
    return PagedStatement(statement, JobModel.created_at, JobModel.id)


async def list_jobs(context: Context, job_filter: JobFilter, page: PageRequest) -> Page[str]:
    """Return a page of `JobSummary` objects, each as JSON text."""
    words = split_search_words(JOB_NUMBER_LABEL.sub("", job_filter.search))
    parameters = {
        "user_id": context.caller.id,
        "now": context.now,
        "building_id": job_filter.building_id,
        "supplier_id": job_filter.supplier_id,
        "search": " ".join(words),
    }

    async def fetch_page(search_scope: SearchScope | None) -> Page[str]:
        has_building, has_supplier = job_filter.building_id is not None, job_filter.supplier_id is not None
        statement = build_list_statement(
            context.caller.role, job_filter.group, has_building, has_supplier, search_scope
        )
        return await statement.fetch_page(context, page, parameters, lambda row: row.document)

    if not words:
        return await fetch_page(None)
    # The search index returns every match, unordered, so common words fill a page faster from the newest jobs.
    recent_page = await fetch_page(SearchScope.RECENT_JOBS)
    if recent_page["next_cursor"]:
        return recent_page
    async with force_custom_plans(context):
        return await fetch_page(SearchScope.ALL_JOBS)


@cache
def build_count_statement(role: Role | None) -> AnySelect:
    """Count among unresolved jobs only, so that years of finished ones cost nothing."""
    statuses = (*OPEN_STATUSES, JobStatus.DECLINED) if role == Role.ADMIN else OPEN_STATUSES
    counts = [func.count().filter(GROUP_CONDITIONS[JobGroup(name)]).label(name) for name in JobCounts.model_fields]
    return select(*counts).where(
        get_owner_column(role) == bindparam("user_id"), JobModel.is_latest, build_status_condition(*statuses)
    )


async def count_jobs(context: Context) -> JobCounts:
    statement = build_count_statement(context.caller.role)
    return JobCounts.model_validate(
        await context.fetch_one(statement, {"user_id": context.caller.id, "now": context.now})
    )
