from fastapi import APIRouter

from portone.accounts.dependencies import MemberContext, SupplierContext
from portone.core.paging import Page, PageQuery
from portone.core.path_parameters import JobId, UpdateId
from portone.updates import queries, service
from portone.updates.schemas import Update, UpdateInput

router = APIRouter(tags=["updates"])


@router.get("/jobs/{jobId}/updates")
async def list_updates(context: MemberContext, job_id: JobId, page: PageQuery) -> Page[Update]:
    return await queries.list_updates(context, job_id, page)


@router.post("/jobs/{jobId}/updates", status_code=201)
async def post_update(context: SupplierContext, job_id: JobId, body: UpdateInput) -> Update:
    return await service.post_update(context, job_id, body)


@router.delete("/jobs/{jobId}/updates/{updateId}", status_code=204)
async def delete_update(context: SupplierContext, job_id: JobId, update_id: UpdateId) -> None:
    await service.delete_update(context, job_id, update_id)
