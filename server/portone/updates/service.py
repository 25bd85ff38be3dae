from collections import Counter
from uuid import UUID

from sqlalchemy import JSON, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.sessions import Context
from portone.core.errors import ConflictError, InvalidInputError, NotFoundError
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.core.sql import build_json_object
from portone.events.schemas import Topic
from portone.files.attachments import attach_files, check_attachable_files
from portone.files.models import AttachmentModel, FileKind, FileModel
from portone.jobs.access import get_job_row, lock_job
from portone.jobs.events import publish_job_change, record_job_event
from portone.jobs.messages import build_push, format_job_label, get_supplier_label
from portone.jobs.models import JobEventKind
from portone.jobs.transitions import JobAction, check_transition
from portone.updates.models import ProgressStatus, UpdateModel
from portone.updates.schemas import MAX_FILE_COUNT_PER_KIND, Update, UpdateInput

PROGRESS_LABELS = {
    ProgressStatus.STARTED: "Started",
    ProgressStatus.IN_PROGRESS: "In progress",
    ProgressStatus.WAITING_PARTS: "Waiting for parts",
    ProgressStatus.DONE: "Done",
}

ATTACHMENTS = (
    select(
        build_json_object(
            file_key=FileModel.key,
            kind=FileModel.kind,
            file_name=FileModel.file_name,
            mime=FileModel.mime,
            size_bytes=FileModel.size_bytes,
        )
    )
    .join_from(AttachmentModel, FileModel)
    .where(AttachmentModel.update_id == UpdateModel.id)
    .order_by(AttachmentModel.id)
    .scalar_subquery()
)
SELECT_UPDATES = select(UpdateModel, func.to_json(func.array(ATTACHMENTS), type_=JSON).label("attachments")).where(
    UpdateModel.job_id == bindparam("job_id")
)
SELECT_UPDATE = SELECT_UPDATES.where(UpdateModel.id == bindparam("update_id"))
SELECT_VISIBLE_UPDATES = SELECT_UPDATES.where(UpdateModel.deleted_at.is_(None))
LIST_UPDATES = PagedStatement(SELECT_VISIBLE_UPDATES, UpdateModel.created_at, UpdateModel.id)


async def list_updates(context: Context, job_id: UUID, page: PageRequest) -> Page[Update]:
    await get_job_row(context, job_id)
    return await LIST_UPDATES.fetch_page(context, page, {"job_id": job_id}, Update.model_validate)


async def post_update(context: Context, job_id: UUID, update_input: UpdateInput) -> Update:
    job = await lock_job(context, job_id)
    parameters = {"job_id": job_id, "update_id": update_input.id}
    if existing := await context.fetch_optional(SELECT_UPDATE, parameters):
        return Update.model_validate(existing)

    check_transition(job, JobAction.EDIT_UPDATES)
    await check_update_files(context, update_input.file_keys)
    is_new = await context.has_rows(
        insert(UpdateModel)
        .values(
            **update_input.model_dump(exclude={"file_keys"}),
            job_id=job_id,
            author_id=context.caller.id,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(UpdateModel.id)
    )
    if not is_new:
        raise ConflictError("id_taken", "This update could not be saved. Write it again.", field="id")
    await attach_files(context, update_input.file_keys, job_id, update_input.id)

    title = f"{get_supplier_label(job)}: {PROGRESS_LABELS[update_input.status]}"
    push = build_push(job.admin_id, job, title, f"{format_job_label(job)}. {update_input.note or ''}")
    await record_job_event(context, job, JobEventKind.UPDATE_POSTED, [push])
    return Update.model_validate(await context.fetch_one(SELECT_UPDATE, parameters))


async def check_update_files(context: Context, file_keys: list[UUID]) -> None:
    files = await check_attachable_files(context, file_keys, {FileKind.PHOTO, FileKind.DOCUMENT})
    for kind, file_count in Counter(file.kind for file in files).items():
        if file_count > MAX_FILE_COUNT_PER_KIND:
            message = f"An update can have at most {MAX_FILE_COUNT_PER_KIND} {kind}s."
            raise InvalidInputError("too_many_files", message, field="fileKeys")


async def delete_update(context: Context, job_id: UUID, update_id: UUID) -> None:
    job = await lock_job(context, job_id)
    existing = await context.fetch_optional(SELECT_UPDATE, {"job_id": job_id, "update_id": update_id})
    if existing is None:
        raise NotFoundError("update")
    if existing.deleted_at is not None:
        return
    check_transition(job, JobAction.EDIT_UPDATES)
    await context.execute(
        update(UpdateModel).where(UpdateModel.id == update_id).values(deleted_at=context.now, note=None)
    )
    await context.execute(delete(AttachmentModel).where(AttachmentModel.update_id == update_id))
    await publish_job_change(context, job, Topic.JOB, Topic.UPDATES)
