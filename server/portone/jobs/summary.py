"""The columns that job lists and the job detail share, and their mapping to a response."""

from typing import Any

from sqlalchemy import ColumnElement, case, null, select
from sqlalchemy.orm import InstrumentedAttribute

from portone.accounts.models import Role, UserModel
from portone.core.database import Record
from portone.core.paging import AnySelect
from portone.core.sql import build_in_condition, build_json_object
from portone.jobs.models import JobEventModel, JobModel, JobStatus
from portone.jobs.schemas import JobSummary
from portone.jobs.transitions import get_allowed_actions
from portone.suppliers.contact import VISIBLE_PHONE
from portone.suppliers.models import LinkModel
from portone.visits.duration import IS_ON_SITE
from portone.visits.models import VisitModel

SNAPSHOT_COLUMNS = (
    JobModel.building_name,
    JobModel.street,
    JobModel.city,
    JobModel.postcode,
    JobModel.province,
    JobModel.supplier_name,
    JobModel.supplier_company,
    JobModel.admin_name,
    JobModel.admin_company,
)
COPIED_COLUMNS = [column for column in JobModel.__table__.columns if column.name in JobSummary.model_fields]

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


def select_job_summary(role: Role | None) -> AnySelect:
    """Select what `role` sees of a job, with the other party's phone number. The statement takes `now`."""
    supplier_phone: ColumnElement[Any] = SUPPLIER_PHONE if role == Role.ADMIN else null()
    admin_phone: ColumnElement[Any] = null() if role == Role.ADMIN else ADMIN_PHONE
    return select(
        *COPIED_COLUMNS,
        *SNAPSHOT_COLUMNS,
        JobModel.is_latest,
        ON_SITE_SINCE.label("on_site_since"),
        case((IS_ACTIVE, LAST_EVENT)).label("last_event"),
        supplier_phone.label("supplier_phone"),
        admin_phone.label("admin_phone"),
    )


def build_job_fields(row: Record, role: Role | None) -> dict[str, Any]:
    fields = dict(zip(row._fields, row, strict=True))
    fields["building"] = {
        "name": fields["building_name"],
        "street": fields["street"],
        "city": fields["city"],
        "postcode": fields["postcode"],
        "province": fields["province"],
    }
    fields["supplier"] = {
        "display_name": fields["supplier_name"],
        "company": fields["supplier_company"],
        "phone": fields["supplier_phone"],
    }
    fields["admin"] = {
        "display_name": fields["admin_name"],
        "company": fields["admin_company"],
        "phone": fields["admin_phone"],
    }
    fields["allowed_actions"] = get_allowed_actions(role, fields["status"], fields["is_latest"])
    return fields
