import errno
import os
from urllib.parse import quote

from anyio import to_thread
from fastapi import APIRouter, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import StreamingResponse
from pydantic import ValidationError
from starlette.datastructures import FormData

from portone.accounts.dependencies import MemberCaller, MemberContext
from portone.core.errors import StorageFullError
from portone.core.path_parameters import FileKey
from portone.core.runtime import RuntimeDependency
from portone.files import downloads, uploads
from portone.files.models import FileKind
from portone.files.schemas import BINARY_SCHEMA, Attachment, UploadForm
from portone.files.storage import get_storage_name

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": {"$ref": "#/components/schemas/UploadForm"}}},
}

router = APIRouter(tags=["files"])


# The form is parsed in the route, because FastAPI reads a declared form before it authenticates the caller.
@router.post("/files", status_code=201, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_file(runtime: RuntimeDependency, caller: MemberCaller, request: Request) -> Attachment:
    try:
        async with request.form(max_files=1, max_fields=10, max_part_size=4096) as form_data:
            return await uploads.store_upload(runtime, caller, parse_upload_form(form_data))
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        raise StorageFullError("storage_full", "The server has no space for this file. Try again later.") from error


def parse_upload_form(form_data: FormData) -> UploadForm:
    try:
        return UploadForm.model_validate(dict(form_data))
    except ValidationError as error:
        raise RequestValidationError([{**item, "loc": ("body", *item["loc"])} for item in error.errors()]) from error


@router.get(
    "/files/{fileKey}",
    response_class=StreamingResponse,
    responses={200: {"content": {mime: {"schema": BINARY_SCHEMA} for mime in ("image/jpeg", "application/pdf")}}},
)
async def download_file(
    runtime: RuntimeDependency, context: MemberContext, file_key: FileKey, thumbnail: bool = False
) -> StreamingResponse:
    """With `thumbnail`, a photo comes at most 480 pixels wide and high."""
    file = await downloads.get_readable_file(context, file_key)
    name = get_storage_name(file_key, is_thumbnail=thumbnail and file.kind == FileKind.PHOTO)
    content = await to_thread.run_sync(runtime.services.file_storage.open_file, name)
    headers = {
        "Content-Length": str(content.seek(0, os.SEEK_END)),
        "Content-Disposition": f"inline; filename*=UTF-8''{quote(file.file_name, safe='')}",
        # iOS writes a cacheable PDF to a disk cache that outlives sign-out. The app clears its image cache itself.
        "Cache-Control": "private, max-age=31536000, immutable" if file.kind == FileKind.PHOTO else "no-store",
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }
    content.seek(0)
    return StreamingResponse(downloads.read_chunks(content), media_type=file.mime, headers=headers)
