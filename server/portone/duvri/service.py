from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select, update

from portone.accounts.locks import lock_user
from portone.accounts.sessions import Context
from portone.buildings.queries import check_building_owner
from portone.buildings.service import update_building_row
from portone.core.database import Record, Transaction
from portone.core.errors import ConflictError
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.core.sql import build_in_condition
from portone.duvri.models import DuvriAcknowledgementModel, DuvriVersionModel
from portone.duvri.schemas import DuvriAcknowledgement, DuvriVersion
from portone.events.schemas import Topic
from portone.files.attachments import check_attachable_files
from portone.files.models import FileKind
from portone.jobs.access import lock_job
from portone.jobs.events import publish_job_change, record_job_event
from portone.jobs.messages import build_push
from portone.jobs.models import OPEN_STATUSES, JobEventKind, JobModel, JobStatus
from portone.jobs.transitions import JobAction, check_transition
from portone.notifications.outbox import enqueue_notifications

IS_VERSION_OF_BUILDING = DuvriVersionModel.building_id == bindparam("building_id")
SELECT_CURRENT_VERSION = select(DuvriVersionModel).where(IS_VERSION_OF_BUILDING, DuvriVersionModel.current)
SELECT_ACKNOWLEDGEMENTS = (
    select(
        DuvriAcknowledgementModel,
        DuvriVersionModel.uploaded_at.label("version_uploaded_at"),
        JobModel.number.label("job_number"),
        JobModel.supplier_name,
        JobModel.supplier_company,
    )
    .join_from(DuvriAcknowledgementModel, DuvriVersionModel)
    .join(JobModel, JobModel.id == DuvriAcknowledgementModel.job_id)
)
SELECT_JOB_ACKNOWLEDGEMENT = SELECT_ACKNOWLEDGEMENTS.where(
    JobModel.id == bindparam("job_id"), DuvriVersionModel.id == bindparam("version_id")
)
LIST_VERSIONS = PagedStatement(
    select(DuvriVersionModel).where(IS_VERSION_OF_BUILDING), DuvriVersionModel.uploaded_at, DuvriVersionModel.id
)
LIST_ACKNOWLEDGEMENTS = PagedStatement(
    SELECT_ACKNOWLEDGEMENTS.where(IS_VERSION_OF_BUILDING),
    DuvriAcknowledgementModel.ack_at,
    DuvriAcknowledgementModel.id,
)


async def add_version(context: Context, building_id: UUID, file_key: UUID) -> DuvriVersion:
    await lock_user(context, context.caller.id)
    await check_building_owner(context, building_id)
    is_in_building = DuvriVersionModel.building_id == building_id
    existing = await context.fetch_optional(
        select(DuvriVersionModel).where(is_in_building, DuvriVersionModel.file_key == file_key)
    )
    if existing is not None:
        return DuvriVersion.model_validate(existing)

    (file,) = await check_attachable_files(context, [file_key], {FileKind.DUVRI})
    version = DuvriVersion(
        id=uuid4(),
        building_id=building_id,
        file_key=file_key,
        file_name=file.file_name,
        size_bytes=file.size_bytes,
        sha256=file.sha256,
        uploaded_at=context.now,
        current=True,
    )
    await context.execute(
        update(DuvriVersionModel).where(is_in_building, DuvriVersionModel.current).values(current=False)
    )
    await context.execute(insert(DuvriVersionModel).values(version.model_dump()))
    await update_building_row(context, building_id, {"has_duvri": True})
    await announce_new_version(context, building_id)
    return version


async def announce_new_version(transaction: Transaction, building_id: UUID) -> None:
    open_jobs = await transaction.fetch_all(
        select(JobModel).where(JobModel.building_id == building_id, build_in_condition(JobModel.status, *OPEN_STATUSES))
    )
    for job in open_jobs:
        await publish_job_change(transaction, job, Topic.JOB)
        if job.status == JobStatus.ACTIVE:
            title = f"New DUVRI for {job.building_name}"
            push = build_push(job.supplier_id, job, title, "Read it before your next check-in.")
            await enqueue_notifications(transaction, [push])


async def list_versions(context: Context, building_id: UUID, page: PageRequest) -> Page[DuvriVersion]:
    await check_building_owner(context, building_id)
    return await LIST_VERSIONS.fetch_page(context, page, {"building_id": building_id}, DuvriVersion.model_validate)


async def list_acknowledgements(context: Context, building_id: UUID, page: PageRequest) -> Page[DuvriAcknowledgement]:
    await check_building_owner(context, building_id)
    parameters = {"building_id": building_id}
    return await LIST_ACKNOWLEDGEMENTS.fetch_page(context, page, parameters, DuvriAcknowledgement.model_validate)


async def acknowledge_version(context: Context, job_id: UUID, version_id: UUID) -> DuvriAcknowledgement:
    job = await lock_job(context, job_id)
    is_replay = await has_acknowledged(context, job_id, version_id)
    if not is_replay:
        check_transition(job, JobAction.ACKNOWLEDGE_DUVRI)
    current_version = await get_current_version(context, job.building_id)
    if current_version is None or current_version.id != version_id:
        raise ConflictError("stale_duvri", "The DUVRI has been replaced. Read the new version.")
    if not is_replay:
        await context.execute(
            insert(DuvriAcknowledgementModel).values(
                id=uuid4(), job_id=job_id, duvri_version_id=version_id, supplier_id=job.supplier_id, ack_at=context.now
            )
        )
        await record_job_event(context, job, JobEventKind.DUVRI_ACKNOWLEDGED)
    parameters = {"job_id": job_id, "version_id": version_id}
    return DuvriAcknowledgement.model_validate(await context.fetch_one(SELECT_JOB_ACKNOWLEDGEMENT, parameters))


async def get_current_version(transaction: Transaction, building_id: UUID) -> Record | None:
    return await transaction.fetch_optional(SELECT_CURRENT_VERSION, {"building_id": building_id})


async def has_acknowledged(transaction: Transaction, job_id: UUID, version_id: UUID) -> bool:
    return await transaction.has_rows(SELECT_JOB_ACKNOWLEDGEMENT, {"job_id": job_id, "version_id": version_id})
