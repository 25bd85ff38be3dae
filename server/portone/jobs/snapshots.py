"""Keeps the names and the address on open jobs equal to their source. Finished jobs keep theirs."""

from typing import Any

from sqlalchemy import ColumnElement, update

from portone.accounts.models import Role
from portone.accounts.schemas import User
from portone.core.database import Record, Transaction
from portone.core.sql import build_in_condition
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.jobs.models import OPEN_STATUSES, JobModel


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
    await update_open_jobs(transaction, JobModel.building_id == building.id, build_building_snapshot(building))


async def refresh_user_snapshots(transaction: Transaction, user: User) -> None:
    if user.role == Role.ADMIN:
        await update_open_jobs(transaction, JobModel.admin_id == user.id, build_user_snapshot(Role.ADMIN, user))
    else:
        await update_open_jobs(transaction, JobModel.supplier_id == user.id, build_user_snapshot(Role.SUPPLIER, user))


async def update_open_jobs(transaction: Transaction, condition: ColumnElement[bool], values: dict[str, Any]) -> None:
    jobs = await transaction.fetch_all(
        update(JobModel)
        .where(condition, JobModel.is_latest, build_in_condition(JobModel.status, *OPEN_STATUSES))
        .values(values)
        .returning(JobModel.admin_id, JobModel.supplier_id)
    )
    user_ids = [user_id for job in jobs for user_id in (job.admin_id, job.supplier_id)]
    await publish_change(transaction, user_ids, [Topic.JOBS, Topic.JOB])
