from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, insert, literal, select

from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction
from portone.core.errors import InvalidInputError, NotFoundError
from portone.files.models import AttachmentModel, FileKind, FileModel


async def check_attachable_files(context: Context, file_keys: list[UUID], kinds: set[FileKind]) -> Sequence[Record]:
    """Return the rows of `file_keys`, which the caller must have uploaded as one of `kinds`."""
    if not file_keys:
        return []
    files = await context.fetch_all(
        select(FileModel)
        .where(FileModel.key.in_(file_keys), FileModel.owner_id == context.caller.id)
        # The lock keeps the clean-up task from deleting a file that is about to be attached.
        .with_for_update(read=True, key_share=True)
    )
    if len(files) < len(set(file_keys)):
        raise NotFoundError("file")
    if any(file.kind not in kinds for file in files):
        raise InvalidInputError("wrong_file_kind", "This type of file cannot be added here.", field="fileKeys")
    return files


async def attach_files(
    transaction: Transaction, file_keys: list[UUID], job_id: UUID, update_id: UUID | None = None
) -> None:
    rows = [{"file_key": file_key, "job_id": job_id, "update_id": update_id} for file_key in dict.fromkeys(file_keys)]
    if rows:
        await transaction.execute(insert(AttachmentModel), rows)


async def copy_offer_photos(transaction: Transaction, source_job_id: UUID, target_job_id: UUID) -> None:
    photos = (
        select(AttachmentModel.file_key, literal(target_job_id, Uuid))
        .where(AttachmentModel.job_id == source_job_id, AttachmentModel.update_id.is_(None))
        .order_by(AttachmentModel.id)
    )
    await transaction.execute(insert(AttachmentModel).from_select(["file_key", "job_id"], photos))
