"""The fields that job lists and the job detail share."""

import json
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, case, cast, func, literal_column, null, select
from sqlalchemy.orm import InstrumentedAttribute

from portone.accounts.models import Role, UserModel
from portone.core.paging import AnySelect
from portone.core.sql import build_in_condition, build_json_object
from portone.jobs.models import JOB_COLUMNS, JobEventModel, JobModel, JobStatus
from portone.jobs.schemas import JobSummary
from portone.jobs.transitions import get_allowed_actions
from portone.suppliers.contact import VISIBLE_PHONE
from portone.suppliers.models import LinkModel
from portone.visits.duration import IS_ON_SITE
from portone.visits.models import VisitModel

IS_ACTIVE = build_in_condition(JobModel.status, JobStatus.ACTIVE)
ON_SITE_SINCE = case(
    (IS_ACTIVE, select(VisitModel.check_in_at).where(VisitModel.job_id == JobModel.id, IS_ON_SITE).scalar_subquery())
)
LAST_EVENT = (
    select(build_json_object(kind=JobEventModel.kind, created_at=JobEventModel.created_at))
    .where(JobEventModel.job_id == JobModel.id)
    .order_by(JobEventModel.id.desc())
    .limit(1)
    .scalar_subquery()
)
SUPPLIER_PHONE = (
    select(VISIBLE_PHONE)
    .join_from(LinkModel, UserModel, UserModel.id == LinkModel.supplier_id)
    .where(LinkModel.admin_id == JobModel.admin_id, LinkModel.supplier_id == JobModel.supplier_id)
    .scalar_subquery()
)
ADMIN_PHONE = select(UserModel.phone).where(UserModel.id == JobModel.admin_id).scalar_subquery()


def get_owner_column(role: Role | None) -> InstrumentedAttribute[Any]:
    return JobModel.admin_id if role == Role.ADMIN else JobModel.supplier_id


def build_allowed_actions_column(role: Role | None) -> ColumnElement[Any]:
    """Render the transition table's answers for `role` as a CASE over the job's status."""

    def build_actions(status: JobStatus) -> ColumnElement[Any]:
        return literal_column(f"'{json.dumps(get_allowed_actions(role, status, is_latest=True))}'::json")

    branches = [(build_in_condition(JobModel.status, status), build_actions(status)) for status in JobStatus]
    return case((JobModel.is_latest, case(*branches)), else_=func.json_build_array())


def select_job_document(role: Role | None, **extra_fields: SQLColumnExpression[Any]) -> AnySelect:
    """Select what `role` sees of a job: the fields of `JobSummary` and `extra_fields`. The statement takes `now`.

    The column `document` is the response's JSON text. Decoding and re-encoding it would halve the lists' throughput.
    """
    document = build_json_object(
        **{column.name: column for column in JOB_COLUMNS if column.name in JobSummary.model_fields},
        building=build_json_object(
            name=JobModel.building_name,
            street=JobModel.street,
            city=JobModel.city,
            postcode=JobModel.postcode,
            province=JobModel.province,
        ),
        supplier=build_json_object(
            display_name=JobModel.supplier_name,
            company=JobModel.supplier_company,
            phone=SUPPLIER_PHONE if role == Role.ADMIN else null(),
        ),
        admin=build_json_object(
            display_name=JobModel.admin_name,
            company=JobModel.admin_company,
            phone=ADMIN_PHONE if role == Role.SUPPLIER else null(),
        ),
        on_site_since=ON_SITE_SINCE,
        last_event=case((IS_ACTIVE, LAST_EVENT)),
        allowed_actions=build_allowed_actions_column(role),
        **extra_fields,
    )
    return select(JobModel.id, cast(document, Text).label("document"))
