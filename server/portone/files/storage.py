import os
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol
from uuid import UUID


class FileStorage(Protocol):
    """Stores file contents by name. The methods block, so callers run them in a thread."""

    def save_file(self, name: str, content: BinaryIO) -> None:
        """Store all of `content` durably, or raise `OSError` and leave nothing."""

    def open_file(self, name: str) -> BinaryIO: ...

    def delete_file(self, name: str) -> None:
        """Delete `name` if it exists."""


def get_storage_name(file_key: UUID, *, is_thumbnail: bool = False) -> str:
    return f"{file_key}.thumbnail" if is_thumbnail else str(file_key)


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save_file(self, name: str, content: BinaryIO) -> None:
        path = self._get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_name(f"{name}.partial")
        try:
            with partial_path.open("wb") as partial_file:
                shutil.copyfileobj(content, partial_file)
                partial_file.flush()
                os.fsync(partial_file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def open_file(self, name: str) -> BinaryIO:
        return self._get_path(name).open("rb")

    def delete_file(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        return self._directory / name[:2] / name


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
