import hashlib
import os
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from urllib.parse import unquote
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import func, insert, select, update

from portone.accounts.models import Role
from portone.accounts.sessions import Caller
from portone.core.body_limit import BodyLimit
from portone.core.database import Record, Transaction
from portone.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitError, TooLargeError
from portone.core.runtime import Runtime
from portone.core.schemas import MAX_NAME_LENGTH
from portone.files.locks import lock_file_key
from portone.files.models import FileKind, FileModel
from portone.files.pdfs import check_pdf
from portone.files.photos import prepare_photo
from portone.files.schemas import Attachment, UploadForm
from portone.files.storage import FileStorage, get_storage_name

MEBIBYTE = 1024 * 1024
MAX_MEBIBYTES = {FileKind.PHOTO: 10, FileKind.DOCUMENT: 20, FileKind.DUVRI: 30}
KIND_LABELS = {FileKind.PHOTO: "photo", FileKind.DOCUMENT: "document", FileKind.DUVRI: "DUVRI"}
MAX_DAILY_UPLOAD_BYTES = 2048 * MEBIBYTE
FORM_OVERHEAD_BYTES = 64 * 1024
UPLOAD_BODY_LIMIT = BodyLimit(
    max(MAX_MEBIBYTES.values()) * MEBIBYTE + FORM_OVERHEAD_BYTES,
    "This file is too large. The limit is 30 MB for a DUVRI, 20 MB for a document and 10 MB for a photo.",
)

# A decoded photo takes about 12 MB, so only a few are inspected at once.
INSPECTION_LIMITER = CapacityLimiter(2)
FILE_COLUMNS = (*FileModel.__table__.columns, FileModel.key.label("file_key"))


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    thumbnail: BinaryIO | None
    mime: str
    size_bytes: int
    sha256: str


async def store_upload(runtime: Runtime, caller: Caller, form: UploadForm) -> Attachment:
    check_upload(caller, form)
    file = await to_thread.run_sync(inspect_file, form.kind, form.file.file, limiter=INSPECTION_LIMITER)
    async with runtime.begin_transaction() as transaction:
        await lock_file_key(transaction, form.id)
        stored = await renew_file(transaction, form.id)
        if stored is None:
            stored = await insert_file(transaction, caller.id, form, file)
            await check_daily_volume(transaction, caller.id)
            await to_thread.run_sync(save_contents, runtime.services.file_storage, form.id, file)
        elif (stored.owner_id, stored.kind, stored.sha256) != (caller.id, form.kind, file.sha256):
            raise ConflictError("id_taken", "This file could not be saved. Add it again.", field="id")
    return Attachment.model_validate(stored)


async def renew_file(transaction: Transaction, file_key: UUID) -> Record | None:
    """Restart the lifetime of `file_key`, if it exists, so that the clean-up task spares a repeated upload."""
    return await transaction.fetch_optional(
        update(FileModel).where(FileModel.key == file_key).values(created_at=transaction.now).returning(*FILE_COLUMNS)
    )


async def insert_file(transaction: Transaction, owner_id: UUID, form: UploadForm, file: InspectedFile) -> Record:
    return await transaction.fetch_one(
        insert(FileModel)
        .values(
            key=form.id,
            owner_id=owner_id,
            kind=form.kind,
            file_name=get_file_name(form),
            mime=file.mime,
            size_bytes=file.size_bytes,
            sha256=file.sha256,
            created_at=transaction.now,
        )
        .returning(*FILE_COLUMNS)
    )


def check_upload(caller: Caller, form: UploadForm) -> None:
    if form.kind == FileKind.DUVRI and caller.role != Role.ADMIN:
        raise ForbiddenError("wrong_role", "Only an administrator can upload a DUVRI.")
    received_bytes = form.file.size or 0
    if max(received_bytes, form.size_bytes) > MAX_MEBIBYTES[form.kind] * MEBIBYTE:
        message = f"A {KIND_LABELS[form.kind]} can be at most {MAX_MEBIBYTES[form.kind]} MB."
        raise TooLargeError("too_large", message, field="file")
    if received_bytes != form.size_bytes:
        raise InvalidInputError("incomplete_upload", "This file did not arrive whole. Add it again.", field="file")


def inspect_file(kind: FileKind, content: BinaryIO) -> InspectedFile:
    if kind == FileKind.PHOTO:
        photo = prepare_photo(content)
        content, thumbnail, mime = photo.content, photo.thumbnail, "image/jpeg"
    else:
        check_pdf(content)
        thumbnail, mime = None, "application/pdf"
    content.seek(0)
    digest = hashlib.sha256()
    while chunk := content.read(256 * 1024):
        digest.update(chunk)
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(0)
    return InspectedFile(content, thumbnail, mime, size_bytes, digest.hexdigest())


def get_file_name(form: UploadForm) -> str:
    # React Native percent-encodes the name of a file part.
    name = unquote(form.file.filename or "")
    printable_name = "".join(character for character in name if character.isprintable()).strip()
    extension = printable_name[-4:] if printable_name.lower().endswith((".pdf", ".jpg")) else ""
    stem = printable_name.removesuffix(extension)[: MAX_NAME_LENGTH - len(extension)]
    return stem + extension or KIND_LABELS[form.kind]


async def check_daily_volume(transaction: Transaction, owner_id: UUID) -> None:
    volume = await transaction.fetch_one(
        select(func.sum(FileModel.size_bytes).label("size_bytes")).where(
            FileModel.owner_id == owner_id, FileModel.created_at > transaction.now - timedelta(days=1)
        )
    )
    if volume.size_bytes > MAX_DAILY_UPLOAD_BYTES:
        raise RateLimitError("upload_limit", "You can upload 2 GB a day. Try again tomorrow.")


def save_contents(storage: FileStorage, file_key: UUID, file: InspectedFile) -> None:
    storage.save_file(get_storage_name(file_key), file.content)
    if file.thumbnail:
        try:
            storage.save_file(get_storage_name(file_key, is_thumbnail=True), file.thumbnail)
        except OSError:
            storage.delete_file(get_storage_name(file_key))
            raise
