"""The files of synced images, named `images/<key prefix>/<storage key>.<variant>.jpg`."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from vertecor.clock import get_current_time
from vertecor.images.models import StoredImage
from vertecor.logs import log_exception
from vertecor.resources import Resources

# A younger row without an image id may belong to an upload in progress.
ORPHAN_AGE = timedelta(minutes=10)


class ImageVariant(StrEnum):
    ORIGINAL = "original"
    OVERLAY = "overlay"
    THUMBNAIL = "thumbnail"


def get_file_stem(storage_key: UUID) -> str:
    return f"images/{storage_key.hex[:2]}/{storage_key}"


def get_file_name(storage_key: UUID, variant: ImageVariant) -> str:
    return f"{get_file_stem(storage_key)}.{variant}.jpg"


def release_images(session: Session, clinic_id: str, image_ids: list[UUID]) -> list[UUID]:
    """Make the images unreachable, and return their keys for `delete_stored_images`."""
    if not image_ids:
        return []
    statement = (
        update(StoredImage)
        .where(StoredImage.clinic_id == clinic_id, StoredImage.image_id.in_(image_ids))
        .values(image_id=None)
        .returning(StoredImage.storage_key)
    )
    return list(session.scalars(statement))


def delete_stored_images(resources: Resources, storage_keys: list[UUID]) -> None:
    """After a file error the rows remain, and `clean_up_images` tries again."""
    if not storage_keys:
        return
    try:
        for storage_key in storage_keys:
            stem = resources.media.get_path(get_file_stem(storage_key))
            # The pattern also matches the temporary file of an interrupted write.
            for path in stem.parent.glob(f"{stem.name}.*"):
                path.unlink(missing_ok=True)
    except OSError as error:
        log_exception("image_deletion_failed", error)
        return
    with resources.database.begin() as session:
        session.execute(delete(StoredImage).where(StoredImage.storage_key.in_(storage_keys)))


def clean_up_images(resources: Resources) -> None:
    query = select(StoredImage.storage_key).where(
        StoredImage.image_id.is_(None), StoredImage.created_at < get_current_time() - ORPHAN_AGE
    )
    with resources.database.begin() as session:
        storage_keys = list(session.scalars(query))
    delete_stored_images(resources, storage_keys)
