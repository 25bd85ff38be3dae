from datetime import datetime
from uuid import UUID

from portone.core.schemas import ApiModel


class DuvriVersionInput(ApiModel):
    file_key: UUID


class DuvriVersion(ApiModel):
    id: UUID
    building_id: UUID
    file_key: UUID
    file_name: str
    size_bytes: int
    sha256: str
    uploaded_at: datetime
    current: bool


class DuvriAcknowledgementInput(ApiModel):
    duvri_version_id: UUID


class DuvriAcknowledgement(ApiModel):
    id: UUID
    duvri_version_id: UUID
    version_uploaded_at: datetime
    job_id: UUID
    job_number: int
    supplier_id: UUID
    supplier_name: str
    supplier_company: str | None
    ack_at: datetime
