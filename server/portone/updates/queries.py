from uuid import UUID

from sqlalchemy import JSON, bindparam, func, select

from portone.accounts.sessions import Context
from portone.core.database import Transaction
from portone.core.errors import NotFoundError
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.core.sql import build_json_object
from portone.files.models import AttachmentModel, FileModel
from portone.jobs.access import get_job_row
from portone.updates.models import UpdateModel
from portone.updates.schemas import Update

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


async def find_update(transaction: Transaction, job_id: UUID, update_id: UUID) -> Update | None:
    """Return the update even if it is deleted."""
    row = await transaction.fetch_optional(SELECT_UPDATE, {"job_id": job_id, "update_id": update_id})
    return Update.model_validate(row) if row else None


async def get_update(transaction: Transaction, job_id: UUID, update_id: UUID) -> Update:
    update = await find_update(transaction, job_id, update_id)
    if update is None:
        raise NotFoundError("update")
    return update
