import json
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import RedirectResponse

from portone.accounts.dependencies import AdminContext, MemberContext, SupplierContext
from portone.accounts.sessions import Context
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


async def build_job_response(context: Context, job_id: UUID, status_code: int = 200) -> Response:
    return Response(await detail.get_job_document(context, job_id), status_code, media_type="application/json")


@router.get("/jobs", response_model=Page[JobSummary])
async def list_jobs(
    context: MemberContext,
    page: PageQuery,
    group: JobGroup | None = None,
    building_id: Annotated[UUID | None, Query(alias="buildingId")] = None,
    supplier_id: Annotated[UUID | None, Query(alias="supplierId")] = None,
    search: SearchQuery = "",
) -> Response:
    jobs = await listing.list_jobs(context, listing.JobFilter(group, building_id, supplier_id, search), page)
    body = f'{{"items":[{",".join(jobs["items"])}],"nextCursor":{json.dumps(jobs["next_cursor"])}}}'
    return Response(body, media_type="application/json")


@router.post("/jobs", status_code=201, response_model=Job)
async def create_job(context: AdminContext, body: JobInput) -> Response:
    await offers.create_job(context, body)
    return await build_job_response(context, body.id, status_code=201)


@router.get("/jobs/counts")
async def count_jobs(context: MemberContext) -> JobCounts:
    return await listing.count_jobs(context)


@router.get("/jobs/{jobId}", response_model=Job)
async def get_job(context: MemberContext, job_id: JobId) -> Response:
    return await build_job_response(context, job_id)


@router.post("/jobs/{jobId}/accept", response_model=Job)
async def accept_job(context: SupplierContext, job_id: JobId, body: ArrivalInput | None = None) -> Response:
    await service.accept_job(context, job_id, body.arrival_minutes if body else None)
    return await build_job_response(context, job_id)


@router.post("/jobs/{jobId}/seen", response_model=Job)
async def mark_job_seen(context: SupplierContext, job_id: JobId) -> Response:
    await service.mark_job_seen(context, job_id)
    return await build_job_response(context, job_id)


@router.put("/jobs/{jobId}/arrival", response_model=Job)
async def set_job_arrival(context: SupplierContext, job_id: JobId, body: ArrivalInput) -> Response:
    await service.set_arrival(context, job_id, body.arrival_minutes)
    return await build_job_response(context, job_id)


@router.post("/jobs/{jobId}/decline", response_model=Job)
async def decline_job(context: SupplierContext, job_id: JobId, body: DeclineInput) -> Response:
    await service.decline_job(context, job_id, body.reason)
    return await build_job_response(context, job_id)


@router.post("/jobs/{jobId}/cancel", response_model=Job)
async def cancel_job(context: AdminContext, job_id: JobId, body: CancelInput | None = None) -> Response:
    await service.cancel_job(context, job_id, body.reason if body else None)
    return await build_job_response(context, job_id)


@router.post("/jobs/{jobId}/reassign", status_code=201, response_model=Job)
async def reassign_job(context: AdminContext, job_id: JobId, body: ReassignInput) -> Response:
    await service.reassign_job(context, job_id, body)
    return await build_job_response(context, body.id, status_code=201)


@router.get("/open/jobs/{jobId}", response_class=RedirectResponse, status_code=302)
async def open_job_in_app(job_id: JobId) -> str:
    """Mail links point here, since mail clients drop links with a custom scheme."""
    return f"portone://jobs/{job_id}"
