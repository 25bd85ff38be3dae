from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from portone.core.schemas import ApiModel, OptionalNote
from portone.files.schemas import Attachment
from portone.updates.models import ProgressStatus

MAX_FILE_COUNT_PER_KIND = 10
PROGRESS_LABELS = {
    ProgressStatus.STARTED: "Started",
    ProgressStatus.IN_PROGRESS: "In progress",
    ProgressStatus.WAITING_PARTS: "Waiting for parts",
    ProgressStatus.DONE: "Done",
}


class UpdateInput(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    status: ProgressStatus
    note: OptionalNote = None
    file_keys: list[UUID] = Field(default_factory=list, max_length=2 * MAX_FILE_COUNT_PER_KIND)


class Update(ApiModel):
    """`deletedAt` is set only in the answer to a replayed request whose update was deleted since."""

    id: UUID
    job_id: UUID
    author_id: UUID
    status: ProgressStatus
    note: str | None
    attachments: list[Attachment]
    created_at: datetime
    deleted_at: datetime | None
