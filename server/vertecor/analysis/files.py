"""The temporary files of a run, named `analysis/<run id>.<suffix>`."""

from enum import StrEnum
from uuid import UUID

from vertecor.media import MediaStore

ANALYSIS_DIRECTORY = "analysis"


class RunFile(StrEnum):
    UPLOAD = "upload.npy"
    OVERLAY = "overlay.jpg"
    THUMBNAIL = "thumbnail.jpg"


def get_file_name(run_id: UUID, run_file: RunFile) -> str:
    return f"{ANALYSIS_DIRECTORY}/{run_id}.{run_file}"


def write_run_file(media: MediaStore, run_id: UUID, run_file: RunFile, content: bytes) -> None:
    media.write_file(get_file_name(run_id, run_file), content, durable=False)


def delete_run_files(media: MediaStore, run_id: UUID) -> None:
    for run_file in RunFile:
        media.delete_file(get_file_name(run_id, run_file))
