from fastapi import APIRouter

from portone.accounts.dependencies import AdminContext, MemberContext, SupplierContext
from portone.core.path_parameters import JobId
from portone.statements import queries, service
from portone.statements.schemas import ApprovalInput, ReturnInput, Statement, StatementDefaults, StatementInput

router = APIRouter(tags=["statements"])


@router.get("/jobs/{jobId}/statement")
async def get_statement(context: MemberContext, job_id: JobId) -> Statement:
    return await queries.get_statement(context, job_id)


@router.post("/jobs/{jobId}/statement", status_code=201)
async def submit_statement(context: SupplierContext, job_id: JobId, body: StatementInput) -> Statement:
    await service.submit_statement(context, job_id, body)
    return await queries.get_statement(context, job_id)


@router.get("/jobs/{jobId}/statement/defaults")
async def get_statement_defaults(context: SupplierContext, job_id: JobId) -> StatementDefaults:
    return await queries.get_statement_defaults(context, job_id)


@router.post("/jobs/{jobId}/statement/approve")
async def approve_statement(context: AdminContext, job_id: JobId, body: ApprovalInput) -> Statement:
    await service.approve_statement(context, job_id, body.revision)
    return await queries.get_statement(context, job_id)


@router.post("/jobs/{jobId}/statement/return")
async def return_statement(context: AdminContext, job_id: JobId, body: ReturnInput) -> Statement:
    await service.return_statement(context, job_id, body)
    return await queries.get_statement(context, job_id)
