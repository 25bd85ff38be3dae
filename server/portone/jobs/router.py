from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from portone.accounts.dependencies import AdminContext, MemberContext, SupplierContext
from portone.core.paging import Page, PageQuery
from portone.core.path_parameters import JobId
from portone.core.search import SearchQuery
from portone.jobs import detail, listing, offers, service
from portone.jobs.schemas import (
    ArrivalInput,
    CancelInput,
    DeclineInput,
    Job,
    JobCounts,
    JobGroup,
    JobInput,
    JobSummary,
    ReassignInput,
)

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    context: MemberContext,
    page: PageQuery,
    group: JobGroup | None = None,
    building_id: Annotated[UUID | None, Query(alias="buildingId")] = None,
    supplier_id: Annotated[UUID | None, Query(alias="supplierId")] = None,
    search: SearchQuery = "",
) -> Page[JobSummary]:
    return await listing.list_jobs(context, listing.JobFilter(group, building_id, supplier_id, search), page)


@router.post("/jobs", status_code=201)
async def create_job(context: AdminContext, body: JobInput) -> Job:
    await offers.create_job(context, body)
    return await detail.get_job(context, body.id)


@router.get("/jobs/counts")
async def count_jobs(context: MemberContext) -> JobCounts:
    return await listing.count_jobs(context)


@router.get("/jobs/{jobId}")
async def get_job(context: MemberContext, job_id: JobId) -> Job:
    return await detail.get_job(context, job_id)


@router.post("/jobs/{jobId}/accept")
async def accept_job(context: SupplierContext, job_id: JobId, body: ArrivalInput | None = None) -> Job:
    await service.accept_job(context, job_id, body.arrival_minutes if body else None)
    return await detail.get_job(context, job_id)


@router.post("/jobs/{jobId}/seen")
async def mark_job_seen(context: SupplierContext, job_id: JobId) -> Job:
    await service.mark_job_seen(context, job_id)
    return await detail.get_job(context, job_id)


@router.put("/jobs/{jobId}/arrival")
async def set_job_arrival(context: SupplierContext, job_id: JobId, body: ArrivalInput) -> Job:
    await service.set_arrival(context, job_id, body.arrival_minutes)
    return await detail.get_job(context, job_id)


@router.post("/jobs/{jobId}/decline")
async def decline_job(context: SupplierContext, job_id: JobId, body: DeclineInput) -> Job:
    await service.decline_job(context, job_id, body.reason)
    return await detail.get_job(context, job_id)


@router.post("/jobs/{jobId}/cancel")
async def cancel_job(context: AdminContext, job_id: JobId, body: CancelInput | None = None) -> Job:
    await service.cancel_job(context, job_id, body.reason if body else None)
    return await detail.get_job(context, job_id)


@router.post("/jobs/{jobId}/reassign", status_code=201)
async def reassign_job(context: AdminContext, job_id: JobId, body: ReassignInput) -> Job:
    await service.reassign_job(context, job_id, body)
    return await detail.get_job(context, body.id)


@router.get("/open/jobs/{jobId}", response_class=RedirectResponse, status_code=302)
async def open_job_in_app(job_id: JobId) -> str:
    """Mail links point here, since mail clients drop links with a custom scheme."""
    return f"portone://jobs/{job_id}"
