"""Loads and changes one job row. Every feature reaches a job through these functions, which scope it to the caller."""

from uuid import UUID

from sqlalchemy import bindparam, or_, select, update

from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction
from portone.core.errors import NotFoundError
from portone.jobs.models import JOB_COLUMNS, JobModel

IS_CALLERS_JOB = or_(JobModel.admin_id == bindparam("user_id"), JobModel.supplier_id == bindparam("user_id"))

SELECT_JOB = select(JobModel).where(JobModel.id == bindparam("job_id"), IS_CALLERS_JOB)
LOCK_JOB = SELECT_JOB.with_for_update(key_share=True)
UPDATE_JOB = update(JobModel).where(JobModel.id == bindparam("job_id")).returning(*JOB_COLUMNS)


async def get_job_row(context: Context, job_id: UUID) -> Record:
    job = await context.fetch_optional(SELECT_JOB, {"job_id": job_id, "user_id": context.caller.id})
    if job is None:
        raise NotFoundError("job")
    return job


async def lock_job(context: Context, job_id: UUID) -> Record:
    job = await context.fetch_optional(LOCK_JOB, {"job_id": job_id, "user_id": context.caller.id})
    if job is None:
        raise NotFoundError("job")
    return job


async def update_job(transaction: Transaction, job: Record, **values: object) -> Record:
    """Set the columns in `values` on the locked `job` and return its new row."""
    return await transaction.fetch_one(UPDATE_JOB, {"job_id": job.id, **values})
