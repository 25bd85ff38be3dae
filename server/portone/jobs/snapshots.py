"""Keeps the names and the address on open jobs equal to their source. Finished jobs keep theirs."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from portone.accounts.models import Role
from portone.accounts.schemas import User
from portone.core.database import Record, Transaction
from portone.core.sql import build_in_condition
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.jobs.models import OPEN_STATUSES, JobModel
from portone.jobs.summary import get_owner_column


def build_building_snapshot(building: Record) -> dict[str, str]:
    return {
        "building_name": building.name,
        "street": building.street,
        "city": building.city,
        "postcode": building.postcode,
        "province": building.province,
    }


def build_user_snapshot(role: Role, user: Record | User) -> dict[str, str | None]:
    return {f"{role}_name": user.display_name, f"{role}_company": user.company}


async def refresh_building_snapshots(transaction: Transaction, building: Record) -> None:
    user_ids = await update_open_jobs(
        transaction, JobModel.building_id == building.id, build_building_snapshot(building)
    )
    await publish_change(transaction, user_ids, [Topic.JOBS, Topic.JOB, Topic.VISITS, Topic.ATTENDANCE])


async def refresh_user_snapshots(transaction: Transaction, user: User) -> None:
    role = Role.ADMIN if user.role == Role.ADMIN else Role.SUPPLIER
    user_ids = await update_open_jobs(transaction, get_owner_column(role) == user.id, build_user_snapshot(role, user))
    # A building's DUVRI acknowledgements name the supplier.
    await publish_change(transaction, user_ids, [Topic.JOBS, Topic.JOB, Topic.BUILDINGS])


async def update_open_jobs(
    transaction: Transaction, condition: ColumnElement[bool], values: dict[str, Any]
) -> list[UUID]:
    """Set `values` on the open jobs that match `condition`, and return the IDs of their parties."""
    # Both parties can update the same jobs at once, which deadlocks unless they lock them in the same order.
    locked_job_ids = (
        select(JobModel.id)
        .where(condition, JobModel.is_latest, build_in_condition(JobModel.status, *OPEN_STATUSES))
        .order_by(JobModel.id)
        .with_for_update(key_share=True)
    )
    jobs = await transaction.fetch_all(
        update(JobModel)
        .where(JobModel.id.in_(locked_job_ids))
        .values(values)
        .returning(JobModel.admin_id, JobModel.supplier_id)
    )
    return [user_id for job in jobs for user_id in (job.admin_id, job.supplier_id)]
