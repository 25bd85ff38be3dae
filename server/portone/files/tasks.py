from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, exists, select

from portone.core.runtime import Runtime
from portone.duvri.models import DuvriVersionModel
from portone.files.locks import lock_file_key
from portone.files.models import AttachmentModel, FileModel
from portone.files.storage import get_storage_name

UNATTACHED_FILE_LIFETIME = timedelta(days=30)
BATCH_SIZE = 1000


async def delete_unattached_files(runtime: Runtime) -> None:
    """Delete the rows first: a crash in between then leaves unused content, never a row without content."""
    async with runtime.begin_transaction() as transaction:
        expired_keys = (
            select(FileModel.key)
            .where(
                FileModel.created_at < transaction.now - UNATTACHED_FILE_LIFETIME,
                ~exists().where(AttachmentModel.file_key == FileModel.key),
                ~exists().where(DuvriVersionModel.file_key == FileModel.key),
            )
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        files = await transaction.fetch_all(
            delete(FileModel).where(FileModel.key.in_(expired_keys)).returning(FileModel.key)
        )
    for file in files:
        await delete_unused_content(runtime, file.key)


async def delete_unused_content(runtime: Runtime, file_key: UUID) -> None:
    """Keep the content if `file_key` was uploaded again after its row was deleted."""
    async with runtime.begin_transaction() as transaction:
        await lock_file_key(transaction, file_key)
        if await transaction.has_rows(select(FileModel.key).where(FileModel.key == file_key)):
            return
        for name in (get_storage_name(file_key), get_storage_name(file_key, is_thumbnail=True)):
            await to_thread.run_sync(runtime.services.file_storage.delete_file, name)
