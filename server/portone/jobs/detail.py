"""Reads one job, with a summary of each of its sections, in one statement."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, SQLColumnExpression, and_, any_, bindparam, case, func, null, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from portone.accounts.models import Role, UserModel
from portone.accounts.sessions import Context
from portone.buildings.models import BuildingModel
from portone.core.errors import NotFoundError
from portone.core.paging import AnySelect
from portone.core.sql import build_in_condition, build_json_object
from portone.duvri.models import DuvriAcknowledgementModel, DuvriVersionModel
from portone.files.models import AttachmentModel, FileKind, FileModel
from portone.jobs.models import ACCEPTED_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, JobModel, JobStatus
from portone.jobs.schemas import JobAttempt
from portone.jobs.summary import get_owner_column, select_job_document
from portone.reports.models import ReportLineModel
from portone.statements.models import StatementModel
from portone.suppliers.models import LinkModel
from portone.updates.models import UpdateModel
from portone.visits.duration import DURATION_SECONDS, IS_AUTO_CLOSED
from portone.visits.models import VisitModel

ACCESS_NOTES = select(BuildingModel.access_notes).where(BuildingModel.id == JobModel.building_id).scalar_subquery()

FILE_KEYS = func.array(
    select(AttachmentModel.file_key)
    .where(AttachmentModel.job_id == JobModel.id, AttachmentModel.update_id.is_(None))
    .order_by(AttachmentModel.id)
    .scalar_subquery()
)

VISIT_TOTALS = (
    select(
        build_json_object(
            count=func.count(),
            total_seconds=func.coalesce(func.sum(DURATION_SECONDS), 0),
            auto_closed_count=func.count().filter(IS_AUTO_CLOSED),
            first_check_in_at=func.min(VisitModel.check_in_at),
        )
    )
    .where(VisitModel.job_id == JobModel.id)
    .scalar_subquery()
)

UPDATE_PHOTO_COUNT = (
    select(func.count())
    .join_from(AttachmentModel, FileModel)
    .where(AttachmentModel.job_id == JobModel.id, AttachmentModel.update_id.is_not(None))
    .where(build_in_condition(FileModel.kind, FileKind.PHOTO))
    .correlate(JobModel)
    .scalar_subquery()
)

UPDATE_TOTALS = (
    select(
        build_json_object(
            count=func.count(),
            photo_count=UPDATE_PHOTO_COUNT,
            last_status=func.array_agg(aggregate_order_by(UpdateModel.status, UpdateModel.created_at.desc()))[1],
            last_created_at=func.max(UpdateModel.created_at),
        )
    )
    .where(UpdateModel.job_id == JobModel.id, UpdateModel.deleted_at.is_(None))
    .scalar_subquery()
)

REPORT_TOTALS = (
    select(
        build_json_object(
            line_count=func.count(),
            labour_hours=func.coalesce(func.sum(ReportLineModel.hours), 0),
            materials_cents=func.coalesce(func.sum(ReportLineModel.total_cents), 0),
        )
    )
    .where(ReportLineModel.job_id == JobModel.id, ReportLineModel.deleted_at.is_(None))
    .scalar_subquery()
)

LATEST_STATEMENT = (
    select(
        build_json_object(
            revision=StatementModel.revision,
            state=StatementModel.state,
            total_cents=StatementModel.total_cents,
            submitted_at=StatementModel.submitted_at,
        )
    )
    .where(StatementModel.job_id == JobModel.id)
    .order_by(StatementModel.revision.desc())
    .limit(1)
    .scalar_subquery()
)


def build_duvri_column(current_version_statuses: tuple[JobStatus, ...]) -> ColumnElement[Any]:
    version, acknowledgement = DuvriVersionModel, DuvriAcknowledgementModel
    return (
        select(
            build_json_object(
                id=version.id,
                file_key=version.file_key,
                file_name=version.file_name,
                size_bytes=version.size_bytes,
                sha256=version.sha256,
                uploaded_at=version.uploaded_at,
                ack_at=acknowledgement.ack_at,
            )
        )
        .select_from(version)
        .outerjoin(
            acknowledgement, and_(acknowledgement.duvri_version_id == version.id, acknowledgement.job_id == JobModel.id)
        )
        .where(
            version.building_id == JobModel.building_id,
            or_(
                and_(build_in_condition(JobModel.status, *current_version_statuses), version.current),
                and_(build_in_condition(JobModel.status, *FINISHED_STATUSES), acknowledgement.ack_at.is_not(None)),
            ),
        )
        .order_by(version.uploaded_at.desc())
        .limit(1)
        .correlate(JobModel)
        .scalar_subquery()
    )


def build_attempts_column() -> ColumnElement[Any]:
    attempt = aliased(JobModel)
    entry = build_json_object(**{name: getattr(attempt, name) for name in JobAttempt.model_fields})
    return (
        select(func.json_agg(aggregate_order_by(entry, attempt.attempt), type_=JSON))
        .where(attempt.admin_id == JobModel.admin_id, attempt.number == JobModel.number)
        .scalar_subquery()
    )


def build_fallback_suppliers_column() -> ColumnElement[Any]:
    entries = (
        select(build_json_object(id=UserModel.id, display_name=UserModel.display_name, company=UserModel.company))
        .join(LinkModel, LinkModel.supplier_id == UserModel.id)
        .where(LinkModel.admin_id == JobModel.admin_id, UserModel.id == any_(JobModel.fallback_supplier_ids))
        .order_by(func.array_position(JobModel.fallback_supplier_ids, UserModel.id))
        .scalar_subquery()
    )
    return func.array(entries)


@cache
def build_detail_statement(role: Role | None) -> AnySelect:
    fields: dict[str, SQLColumnExpression[Any]] = {
        "file_keys": FILE_KEYS,
        "visits": VISIT_TOTALS,
        "updates": UPDATE_TOTALS,
        "report": REPORT_TOTALS,
        "statement": LATEST_STATEMENT,
    }
    if role == Role.ADMIN:
        fields["access_notes"] = ACCESS_NOTES
        fields["duvri"] = build_duvri_column(OPEN_STATUSES)
        fields["previous_job_id"] = JobModel.previous_job_id
        fields["offer_timeout_minutes"] = JobModel.offer_timeout_minutes
        fields["attempts"] = build_attempts_column()
        fields["fallback_suppliers"] = build_fallback_suppliers_column()
    else:
        fields["access_notes"] = case((build_in_condition(JobModel.status, *ACCEPTED_STATUSES), ACCESS_NOTES))
        fields["duvri"] = build_duvri_column(ACCEPTED_STATUSES)
        fields["previous_job_id"] = fields["offer_timeout_minutes"] = null()
        fields["attempts"] = fields["fallback_suppliers"] = func.json_build_array()
    return select_job_document(role, **fields).where(
        JobModel.id == bindparam("job_id"), get_owner_column(role) == bindparam("user_id")
    )


async def get_job_document(context: Context, job_id: UUID) -> str:
    """Return a `Job` as JSON text."""
    row = await context.fetch_optional(
        build_detail_statement(context.caller.role),
        {"job_id": job_id, "user_id": context.caller.id, "now": context.now},
    )
    if row is None:
        raise NotFoundError("job")
    return str(row.document)
