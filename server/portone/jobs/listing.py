"""Job lists and counts. Each combination of filters has one statement, built on first use."""

import re
from contextlib import nullcontext
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from portone.accounts.models import Role
from portone.accounts.sessions import Context
from portone.core.database import force_custom_plans
from portone.core.paging import AnySelect, Page, PagedStatement, PageRequest
from portone.core.search import build_folded_words, build_search_conditions, build_search_parameters
from portone.core.sql import build_in_condition
from portone.jobs.models import ACCEPTED_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, JobModel, JobStatus
from portone.jobs.schemas import JobCounts, JobGroup
from portone.jobs.summary import ON_SITE_SINCE, get_owner_column, select_job_document

# The app writes "Job 142", and people also type "n. 142". The search text holds only the number.
JOB_NUMBER_LABEL = re.compile(r"\b(job|n[or]?)[\s.°#]*(?=\d)", re.IGNORECASE)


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


def build_prefix_condition(word_count: int) -> ColumnElement[bool]:
    """Require that each word's first letters begin a word of the job, which the search index can answer."""
    prefixes = array([func.left(word, 3) for word in build_folded_words(word_count)])
    return JobModel.search_prefixes.contains(prefixes)


@cache
def build_list_statement(
    role: Role | None, group: JobGroup | None, has_building: bool, has_supplier: bool, word_count: int
) -> PagedStatement:
    statement = select_job_document(role).where(
        build_visibility_condition(role), *build_search_conditions(JobModel.search_text, word_count)
    )
    if word_count:
        statement = statement.where(build_prefix_condition(word_count))
    if group:
        statement = statement.where(GROUP_CONDITIONS[group])
    if has_building:
        statement = statement.where(JobModel.building_id == bindparam("building_id"))
    if has_supplier:
        statement = statement.where(JobModel.supplier_id == bindparam("supplier_id"))
    return PagedStatement(statement, JobModel.created_at, JobModel.id)


async def list_jobs(context: Context, job_filter: JobFilter, page: PageRequest) -> Page[str]:
    """Return a page of `JobSummary` objects, each as JSON text."""
    role = context.caller.role
    words = build_search_parameters(JOB_NUMBER_LABEL.sub("", job_filter.search))
    statement = build_list_statement(
        role, job_filter.group, job_filter.building_id is not None, job_filter.supplier_id is not None, len(words)
    )
    parameters = {
        "user_id": context.caller.id,
        "now": context.now,
        "building_id": job_filter.building_id,
        "supplier_id": job_filter.supplier_id,
        **words,
    }
    # Common words are found fastest by reading from the newest job, and rare ones through the search index.
    async with force_custom_plans(context) if words else nullcontext():
        return await statement.fetch_page(context, page, parameters, lambda row: row.document)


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
