from fastapi import APIRouter

from portone.accounts.dependencies import AdminContext, SupplierContext
from portone.core.paging import Page, PageQuery
from portone.core.path_parameters import BuildingId, JobId
from portone.duvri import service
from portone.duvri.schemas import DuvriAcknowledgement, DuvriAcknowledgementInput, DuvriVersion, DuvriVersionInput

router = APIRouter(tags=["duvri"])


@router.get("/buildings/{buildingId}/duvri-versions")
async def list_duvri_versions(context: AdminContext, building_id: BuildingId, page: PageQuery) -> Page[DuvriVersion]:
    return await service.list_versions(context, building_id, page)


@router.post("/buildings/{buildingId}/duvri-versions", status_code=201)
async def add_duvri_version(context: AdminContext, building_id: BuildingId, body: DuvriVersionInput) -> DuvriVersion:
    return await service.add_version(context, building_id, body.file_key)


@router.get("/buildings/{buildingId}/duvri-acknowledgements")
async def list_duvri_acknowledgements(
    context: AdminContext, building_id: BuildingId, page: PageQuery
) -> Page[DuvriAcknowledgement]:
    return await service.list_acknowledgements(context, building_id, page)


@router.post("/jobs/{jobId}/duvri-acknowledgements", status_code=201)
async def acknowledge_duvri(
    context: SupplierContext, job_id: JobId, body: DuvriAcknowledgementInput
) -> DuvriAcknowledgement:
    return await service.acknowledge_version(context, job_id, body.duvri_version_id)
