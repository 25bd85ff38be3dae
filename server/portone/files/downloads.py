from collections.abc import Iterator
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from portone.accounts.sessions import Context
from portone.core.database import Record
from portone.core.errors import NotFoundError
from portone.core.sql import build_in_condition
from portone.duvri.models import DuvriAcknowledgementModel, DuvriVersionModel
from portone.files.models import AttachmentModel, FileModel
from portone.jobs.access import IS_CALLERS_JOB
from portone.jobs.models import ACCEPTED_STATUSES, JobModel

CHUNK_BYTES = 256 * 1024

IS_ATTACHED_TO_OWN_JOB = exists().where(
    AttachmentModel.file_key == FileModel.key, AttachmentModel.job_id == JobModel.id, IS_CALLERS_JOB
)
IS_DUVRI_OF_ACCEPTED_JOB = exists().where(
    DuvriVersionModel.file_key == FileModel.key,
    DuvriVersionModel.current,
    JobModel.building_id == DuvriVersionModel.building_id,
    JobModel.supplier_id == bindparam("user_id"),
    build_in_condition(JobModel.status, *ACCEPTED_STATUSES),
)
IS_ACKNOWLEDGED_DUVRI = exists().where(
    DuvriVersionModel.file_key == FileModel.key,
    DuvriAcknowledgementModel.duvri_version_id == DuvriVersionModel.id,
    DuvriAcknowledgementModel.supplier_id == bindparam("user_id"),
)
SELECT_READABLE_FILE = select(FileModel).where(
    FileModel.key == bindparam("file_key"),
    or_(
        FileModel.owner_id == bindparam("user_id"),
        IS_ATTACHED_TO_OWN_JOB,
        IS_DUVRI_OF_ACCEPTED_JOB,
        IS_ACKNOWLEDGED_DUVRI,
    ),
)


async def get_readable_file(context: Context, file_key: UUID) -> Record:
    file = await context.fetch_optional(SELECT_READABLE_FILE, {"file_key": file_key, "user_id": context.caller.id})
    if file is None:
        raise NotFoundError("file")
    return file


def read_chunks(content: BinaryIO) -> Iterator[bytes]:
    with content:
        while chunk := content.read(CHUNK_BYTES):
            yield chunk
