"""Creates offers: the first of a chain and each one that replaces it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.locks import lock_user
from portone.accounts.models import Role, UserModel
from portone.accounts.sessions import Context
from portone.buildings.models import BuildingModel
from portone.core.database import Record, Transaction
from portone.core.errors import ConflictError, InvalidInputError, NotFoundError
from portone.core.sql import NOW
from portone.files.attachments import attach_files, check_attachable_files, copy_offer_photos
from portone.files.models import FileKind
from portone.jobs.access import LOCK_JOB, update_job
from portone.jobs.events import record_job_event
from portone.jobs.messages import build_offer_messages
from portone.jobs.models import JOB_COLUMNS, JobEventKind, JobModel, JobStatus, Urgency
from portone.jobs.schemas import JobInput
from portone.jobs.snapshots import build_building_snapshot, build_user_snapshot
from portone.suppliers.models import LinkModel

DEFAULT_OFFER_TIMEOUT_MINUTES = 10
URGENT_REMINDER_MINUTES = 10
CHAIN_COLUMN_NAMES = (
    "admin_id",
    "building_id",
    "number",
    "work_type",
    "damage_description",
    "urgency",
    "admin_notes",
    "offer_timeout_minutes",
)

SELECT_REPLAY_AND_NEXT_NUMBER = select(
    select(JobModel.admin_id).where(JobModel.id == bindparam("job_id")).scalar_subquery().label("existing_admin_id"),
    (func.coalesce(func.max(JobModel.number), 0) + 1).label("next_number"),
).where(JobModel.admin_id == bindparam("user_id"))
LOCK_LINKED_SUPPLIERS = (
    select(UserModel.id, UserModel.display_name, UserModel.company)
    .join(LinkModel, LinkModel.supplier_id == UserModel.id)
    .where(LinkModel.admin_id == bindparam("user_id"), UserModel.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .with_for_update(read=True, of=UserModel)
)
MARK_BUILDING_USED = (
    update(BuildingModel)
    .where(BuildingModel.id == bindparam("building_id"), BuildingModel.admin_id == bindparam("user_id"))
    .values(last_used_at=NOW)
    .returning(*BuildingModel.__table__.columns)
)
INSERT_JOB = insert(JobModel).returning(*JOB_COLUMNS)


class JobIdTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("id_taken", "This job could not be saved. Start a new one.", field="id")


async def create_job(context: Context, job_input: JobInput) -> None:
    admin_id = context.caller.id
    admin = await lock_user(context, admin_id)
    state = await context.fetch_one(SELECT_REPLAY_AND_NEXT_NUMBER, {"job_id": job_input.id, "user_id": admin_id})
    if state.existing_admin_id == admin_id:
        return
    if state.existing_admin_id is not None:
        raise JobIdTakenError

    supplier_ids = [job_input.supplier_id, *job_input.fallback_supplier_ids]
    if len(set(supplier_ids)) < len(supplier_ids):
        raise InvalidInputError("invalid_input", "Choose each supplier only once.", field="fallbackSupplierIds")
    suppliers = await lock_linked_suppliers(context, admin_id, supplier_ids)
    if len(suppliers) < len(supplier_ids):
        raise NotFoundError("supplier")
    await check_attachable_files(context, job_input.file_keys, {FileKind.PHOTO})

    chain_values = {
        **job_input.model_dump(include=set(CHAIN_COLUMN_NAMES)),
        "admin_id": admin_id,
        "number": state.next_number,
        "offer_timeout_minutes": (
            (job_input.offer_timeout_minutes or DEFAULT_OFFER_TIMEOUT_MINUTES) if len(suppliers) > 1 else None
        ),
    }
    job = await insert_offer(context, admin, suppliers, {**chain_values, "id": job_input.id, "attempt": 1})
    await attach_files(context, job_input.file_keys, job.id)


async def lock_job_for_dispatch(
    transaction: Transaction, job: Record, chosen_supplier_id: UUID | None = None
) -> tuple[Record, list[Record]]:
    """Take the locks of a change that may create the chain's next offer.

    Return the current row of `job`, and the linked suppliers among `chosen_supplier_id` and the backups, in that order.
    """
    await lock_user(transaction, job.admin_id)
    chosen_ids = [chosen_supplier_id] if chosen_supplier_id else []
    suppliers = await lock_linked_suppliers(transaction, job.admin_id, [*chosen_ids, *job.fallback_supplier_ids])
    return await transaction.fetch_one(LOCK_JOB, {"job_id": job.id, "user_id": job.admin_id}), suppliers


async def create_next_offer(
    transaction: Transaction, previous_job: Record, suppliers: Sequence[Record], job_id: UUID | None = None
) -> Record:
    """Offer the finished `previous_job` to `suppliers[0]`, with the other `suppliers` as backups.

    The caller holds the locks of `lock_job_for_dispatch`.
    """
    await update_job(transaction, previous_job, is_latest=False)
    admin = await lock_user(transaction, previous_job.admin_id)
    values = {
        **{name: getattr(previous_job, name) for name in CHAIN_COLUMN_NAMES},
        "id": job_id or uuid4(),
        "attempt": previous_job.attempt + 1,
        "previous_job_id": previous_job.id,
    }
    job = await insert_offer(transaction, admin, suppliers, values)
    await copy_offer_photos(transaction, previous_job.id, job.id)
    return job


async def lock_linked_suppliers(transaction: Transaction, admin_id: UUID, supplier_ids: list[UUID]) -> list[Record]:
    """Return those of `supplier_ids` that have an active link to `admin_id`, in the given order.

    The shared lock makes a rename either precede the offer, which copies the name, or wait and update its job.
    """
    rows = await transaction.fetch_all(LOCK_LINKED_SUPPLIERS, {"user_id": admin_id, "ids": supplier_ids})
    return sorted(rows, key=lambda row: supplier_ids.index(row.id))


async def insert_offer(
    transaction: Transaction, admin: Record, suppliers: Sequence[Record], values: dict[str, Any]
) -> Record:
    building = await transaction.fetch_optional(
        MARK_BUILDING_USED,
        {"building_id": values["building_id"], "user_id": values["admin_id"], "now": transaction.now},
    )
    if building is None:
        raise NotFoundError("building")
    supplier, *fallback_suppliers = suppliers
    job = await transaction.fetch_one(
        INSERT_JOB,
        {
            **values,
            **build_building_snapshot(building),
            **build_user_snapshot(Role.ADMIN, admin),
            **build_user_snapshot(Role.SUPPLIER, supplier),
            **build_timers(transaction.now, values["urgency"], values["offer_timeout_minutes"], len(suppliers) > 1),
            "supplier_id": supplier.id,
            "fallback_supplier_ids": [fallback.id for fallback in fallback_suppliers],
            "status": JobStatus.OFFERED,
            "created_at": transaction.now,
        },
    )
    await record_job_event(transaction, job, JobEventKind.OFFERED, build_offer_messages(job))
    return job


def build_timers(
    now: datetime, urgency: Urgency, timeout_minutes: int | None, has_fallback: bool
) -> dict[str, datetime | None]:
    """An offer expires only if a backup can take it. The last offer of a list gets a reminder at its timeout."""
    timeout_at = now + timedelta(minutes=timeout_minutes) if timeout_minutes else None
    reminder_times = [now + timedelta(minutes=URGENT_REMINDER_MINUTES)] if urgency == Urgency.URGENT else []
    if timeout_at and not has_fallback:
        reminder_times.append(timeout_at)
    return {
        "offer_expires_at": timeout_at if has_fallback else None,
        "reminder_due_at": min(reminder_times, default=None),
    }
