from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from portone.accounts.dependencies import AdminContext, SupplierContext
from portone.core.paging import MAX_PAGE_SIZE, Page, PageQuery
from portone.core.path_parameters import LinkId
from portone.core.search import QueryText, SearchQuery
from portone.suppliers import invitations, queries, ranking, service
from portone.suppliers.schemas import (
    AdministratorLink,
    LinkStatus,
    RankedSupplier,
    SupplierCounts,
    SupplierLink,
    SupplierLinkChanges,
    SupplierLinkInput,
)

router = APIRouter(tags=["suppliers"])


@router.get("/suppliers")
async def list_suppliers(
    context: AdminContext, page: PageQuery, status: LinkStatus | None = None, search: SearchQuery = ""
) -> Page[SupplierLink]:
    return await queries.list_suppliers(context, status, search, page)


@router.post("/suppliers", status_code=201)
async def invite_supplier(context: AdminContext, body: SupplierLinkInput) -> SupplierLink:
    return await queries.get_supplier(context, await invitations.invite_supplier(context, body))


@router.get("/suppliers/counts")
async def count_suppliers(context: AdminContext) -> SupplierCounts:
    return await queries.count_suppliers(context)


@router.get("/suppliers/ranking")
async def rank_suppliers(
    context: AdminContext,
    work_type: Annotated[QueryText, Query(alias="workType")] = "",
    building_id: Annotated[UUID | None, Query(alias="buildingId")] = None,
    search: SearchQuery = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Page[RankedSupplier]:
    return await ranking.rank_suppliers(context, work_type, building_id, search, limit)


@router.get("/suppliers/{linkId}")
async def get_supplier(context: AdminContext, link_id: LinkId) -> SupplierLink:
    return await queries.get_supplier(context, link_id)


@router.put("/suppliers/{linkId}")
async def update_supplier(context: AdminContext, link_id: LinkId, body: SupplierLinkChanges) -> SupplierLink:
    await service.update_link(context, link_id, body)
    return await queries.get_supplier(context, link_id)


@router.delete("/suppliers/{linkId}", status_code=204)
async def remove_supplier(context: AdminContext, link_id: LinkId) -> None:
    await service.remove_link(context, link_id)


@router.get("/administrators")
async def list_administrators(context: SupplierContext, page: PageQuery) -> Page[AdministratorLink]:
    return await queries.list_administrators(context, page)


@router.delete("/administrators/{linkId}", status_code=204)
async def remove_administrator(context: SupplierContext, link_id: LinkId) -> None:
    await service.remove_link(context, link_id)
