"""Image files under `MEDIA_DIRECTORY`."""

import os
import tempfile
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path

from vertecor.errors import ApiError, ErrorCode
from vertecor.logs import log_exception


class MediaStore:
    """`name` is a path relative to the root directory, never derived from user text."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, name: str) -> Path:
        return self._root_directory / name

    def write_file(self, name: str, content: bytes, *, durable: bool = True) -> None:
        """Write atomically, or raise `storage_full`. `durable` flushes to disk first."""
        path = self.get_path(name)
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            _replace_file(path, content, durable=durable)
        except OSError as error:
            log_exception("media_write_failed", error)
            raise ApiError(ErrorCode.STORAGE_FULL) from error

    def read_file(self, name: str) -> bytes:
        try:
            return self.get_path(name).read_bytes()
        except FileNotFoundError as error:
            raise ApiError(ErrorCode.NOT_FOUND) from error

    def delete_file(self, name: str) -> None:
        self.get_path(name).unlink(missing_ok=True)

    def list_files(self, directory: str, modified_before: datetime) -> Iterator[Path]:
        for path in self.get_path(directory).glob("*"):
            # Another process may delete the file between the listing and the stat call.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    yield path


def _replace_file(path: Path, content: bytes, *, durable: bool) -> None:
    descriptor, temporary_name = tempfile.mkstemp(dir=path.parent, prefix=f"{path.name}.")
    temporary_path = Path(temporary_name)
    try:
        with os.fdopen(descriptor, "wb") as file:
            file.write(content)
            if durable:
                file.flush()
                os.fsync(descriptor)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
