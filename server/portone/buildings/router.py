from typing import Annotated

from fastapi import APIRouter, Query

from portone.accounts.dependencies import AdminContext
from portone.buildings import queries, service
from portone.buildings.schemas import (
    Building,
    BuildingChanges,
    BuildingCounts,
    BuildingInput,
    BuildingOrder,
    BuildingSummary,
)
from portone.core.paging import Page, PageQuery
from portone.core.path_parameters import BuildingId
from portone.core.search import SearchQuery

router = APIRouter(tags=["buildings"])


@router.get("/buildings")
async def list_buildings(
    context: AdminContext,
    page: PageQuery,
    order: BuildingOrder = BuildingOrder.NAME,
    without_duvri: Annotated[bool, Query(alias="withoutDuvri")] = False,
    search: SearchQuery = "",
) -> Page[BuildingSummary]:
    return await queries.list_buildings(context, order, without_duvri, search, page)


@router.post("/buildings", status_code=201)
async def create_building(context: AdminContext, body: BuildingInput) -> Building:
    await service.create_building(context, body)
    return await queries.get_building(context, body.id)


@router.get("/buildings/counts")
async def count_buildings(context: AdminContext) -> BuildingCounts:
    return await queries.count_buildings(context)


@router.get("/buildings/{buildingId}")
async def get_building(context: AdminContext, building_id: BuildingId) -> Building:
    return await queries.get_building(context, building_id)


@router.put("/buildings/{buildingId}")
async def update_building(context: AdminContext, building_id: BuildingId, body: BuildingChanges) -> Building:
    await service.update_building(context, building_id, body)
    return await queries.get_building(context, building_id)


@router.delete("/buildings/{buildingId}", status_code=204)
async def delete_building(context: AdminContext, building_id: BuildingId) -> None:
    await service.delete_building(context, building_id)


@router.post("/buildings/{buildingId}/qr-token")
async def replace_qr_token(context: AdminContext, building_id: BuildingId) -> Building:
    """Replace the token, which invalidates every printed code of the building."""
    await service.replace_qr_token(context, building_id)
    return await queries.get_building(context, building_id)
