import secrets
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.locks import lock_user
from portone.accounts.sessions import Context
from portone.buildings.models import BuildingModel
from portone.buildings.queries import get_building
from portone.buildings.schemas import BuildingChanges, BuildingInput
from portone.core.database import Record
from portone.core.errors import ConflictError, NotFoundError
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.jobs.snapshots import refresh_building_snapshots


def generate_qr_token() -> str:
    """Return 22 URL-safe characters."""
    return secrets.token_urlsafe(16)


async def create_building(context: Context, building_input: BuildingInput) -> None:
    await context.execute(
        insert(BuildingModel)
        .values(
            **building_input.model_dump(),
            admin_id=context.caller.id,
            qr_token=generate_qr_token(),
            created_at=context.now,
            last_used_at=context.now,
        )
        .on_conflict_do_nothing()
    )
    await publish_building_change(context)


async def update_building(context: Context, building_id: UUID, changes: BuildingChanges) -> None:
    await lock_user(context, context.caller.id)
    building = await update_building_row(context, building_id, changes.model_dump())
    await refresh_building_snapshots(context, building)


async def replace_qr_token(context: Context, building_id: UUID) -> None:
    await update_building_row(context, building_id, {"qr_token": generate_qr_token()})


async def delete_building(context: Context, building_id: UUID) -> None:
    await lock_user(context, context.caller.id)
    building = await get_building(context, building_id)
    if building.has_jobs:
        raise ConflictError("building_has_jobs", "This building has jobs, so it cannot be deleted.")
    await context.execute(delete(BuildingModel).where(BuildingModel.id == building_id))
    await publish_building_change(context)


async def update_building_row(context: Context, building_id: UUID, values: dict[str, object]) -> Record:
    building = await context.fetch_optional(
        update(BuildingModel)
        .where(BuildingModel.id == building_id, BuildingModel.admin_id == context.caller.id)
        .values(values)
        .returning(*BuildingModel.__table__.columns)
    )
    if building is None:
        raise NotFoundError("building")
    await publish_building_change(context)
    return building


async def publish_building_change(context: Context) -> None:
    await publish_change(context, [context.caller.id], [Topic.BUILDINGS])
