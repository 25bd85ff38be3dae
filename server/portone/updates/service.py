from collections import Counter
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from portone.accounts.sessions import Context
from portone.core.errors import ConflictError, InvalidInputError
from portone.events.schemas import Topic
from portone.files.attachments import attach_files, check_attachable_files
from portone.files.models import AttachmentModel, FileKind
from portone.jobs.access import lock_job
from portone.jobs.events import publish_job_change, record_job_event
from portone.jobs.messages import build_push, format_job_label, get_supplier_label
from portone.jobs.models import JobEventKind
from portone.jobs.transitions import JobAction, check_transition
from portone.updates.models import UpdateModel
from portone.updates.queries import find_update, get_update
from portone.updates.schemas import MAX_FILE_COUNT_PER_KIND, PROGRESS_LABELS, Update, UpdateInput


async def post_update(context: Context, job_id: UUID, update_input: UpdateInput) -> Update:
    job = await lock_job(context, job_id)
    if existing := await find_update(context, job_id, update_input.id):
        return existing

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
    return await get_update(context, job_id, update_input.id)


async def check_update_files(context: Context, file_keys: list[UUID]) -> None:
    files = await check_attachable_files(context, file_keys, {FileKind.PHOTO, FileKind.DOCUMENT})
    for kind, file_count in Counter(file.kind for file in files).items():
        if file_count > MAX_FILE_COUNT_PER_KIND:
            message = f"An update can have at most {MAX_FILE_COUNT_PER_KIND} {kind}s."
            raise InvalidInputError("too_many_files", message, field="fileKeys")


async def delete_update(context: Context, job_id: UUID, update_id: UUID) -> None:
    job = await lock_job(context, job_id)
    existing = await get_update(context, job_id, update_id)
    if existing.deleted_at is not None:
        return
    check_transition(job, JobAction.EDIT_UPDATES)
    await context.execute(
        update(UpdateModel).where(UpdateModel.id == update_id).values(deleted_at=context.now, note=None)
    )
    await context.execute(delete(AttachmentModel).where(AttachmentModel.update_id == update_id))
    await publish_job_change(context, job, Topic.JOB, Topic.UPDATES)
