from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, WithJsonSchema
from pydantic.functional_validators import InstanceOf
from starlette.datastructures import UploadFile

from portone.core.schemas import ApiModel
from portone.files.models import FileKind

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class UploadForm(ApiModel):
    """The content decides the type, not `mime`."""

    file: Annotated[InstanceOf[UploadFile], WithJsonSchema(BINARY_SCHEMA)]
    kind: FileKind
    mime: str
    size_bytes: int = Field(ge=0)
    id: UUID = Field(default_factory=uuid4)


class Attachment(ApiModel):
    file_key: UUID
    kind: FileKind
    file_name: str
    mime: str
    size_bytes: int
