from uuid import UUID

from anyio import CapacityLimiter, to_process, to_thread

from portone.accounts.sessions import Caller, Context
from portone.core.runtime import Runtime
from portone.files.models import FileKind
from portone.files.storage import FileStorage, get_storage_name
from portone.job_report.content import JobReportContent, Thumbnails
from portone.job_report.document import render_document
from portone.job_report.queries import get_job_report_content

# Bounds the rendering processes, and the thumbnails held in memory, of one API process.
RENDER_LIMITER = CapacityLimiter(2)


async def load_content(runtime: Runtime, caller: Caller, job_id: UUID) -> JobReportContent:
    """Read in a transaction of its own, so that no database connection is held during rendering."""
    async with runtime.begin_transaction() as transaction:
        return await get_job_report_content(Context(transaction.connection, transaction.now, caller), job_id)


async def render_pdf(file_storage: FileStorage, content: JobReportContent) -> bytes:
    """Render in another process: ReportLab is pure Python, so a thread would compete for the interpreter lock."""
    async with RENDER_LIMITER:
        thumbnails = await to_thread.run_sync(read_thumbnails, file_storage, content)
        return await to_process.run_sync(render_document, content, thumbnails)


def read_thumbnails(file_storage: FileStorage, content: JobReportContent) -> Thumbnails:
    update_photo_keys = [
        attachment.file_key
        for update in content.updates
        for attachment in update.attachments
        if attachment.kind == FileKind.PHOTO
    ]
    thumbnails = {}
    for file_key in {*content.job.file_keys, *update_photo_keys}:
        with file_storage.open_file(get_storage_name(file_key, is_thumbnail=True)) as thumbnail:
            thumbnails[file_key] = thumbnail.read()
    return thumbnails
