"""Stores and serves the image of a synced measurement."""

import io
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from vertecor.engine.decoding import GrayImage
from vertecor.engine.overlay import render_overlay, render_thumbnail
from vertecor.errors import ApiError, ErrorCode
from vertecor.images.files import ImageVariant, delete_stored_images, get_file_name
from vertecor.images.models import StoredImage
from vertecor.resources import Resources
from vertecor.sync.models import SyncedRecord
from vertecor.sync.records import ImageRecord
from vertecor.sync.store import RecordWriter, select_records
from vertecor.web.uploads import DecodedUpload

ORIGINAL_JPEG_QUALITY = 95


def store_image(
    resources: Resources, clinic_id: str, image_id: UUID, upload: DecodedUpload
) -> None:
    """Store the first upload for `image_id`. A later one changes nothing."""
    with resources.database.begin() as session:
        record = _read_image_record(session, clinic_id, image_id)
        if record.remote_path is not None:
            return
        if upload.image.shape != (record.height, record.width):
            raise ApiError(ErrorCode.IMAGE_MISMATCH)
        stored_image = StoredImage(clinic_id=clinic_id)
        session.add(stored_image)
    storage_key = stored_image.storage_key
    try:
        for variant, content in _render_variants(upload.image, record).items():
            resources.media.write_file(get_file_name(storage_key, variant), content)
        is_attached = _attach_files(resources, clinic_id, image_id, storage_key)
    except ApiError:
        # After any other error the commit may have succeeded, so the clean-up decides.
        delete_stored_images(resources, [storage_key])
        raise
    if not is_attached:
        delete_stored_images(resources, [storage_key])


def read_image(
    resources: Resources, clinic_id: str, image_id: UUID, variant: ImageVariant
) -> bytes:
    query = select(StoredImage.storage_key).where(
        StoredImage.clinic_id == clinic_id, StoredImage.image_id == image_id
    )
    with resources.database.begin() as session:
        storage_key = session.scalar(query)
    if storage_key is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return resources.media.read_file(get_file_name(storage_key, variant))


def _read_image_record(session: Session, clinic_id: str, image_id: UUID) -> ImageRecord:
    measurement = session.scalar(select_records(clinic_id, SyncedRecord.image_id == image_id))
    if measurement is None or measurement.content is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return ImageRecord.model_validate(measurement.content["image"])


def _render_variants(image: GrayImage, record: ImageRecord) -> dict[ImageVariant, bytes]:
    original = io.BytesIO()
    Image.fromarray(image).save(original, "JPEG", quality=ORIGINAL_JPEG_QUALITY)
    return {
        ImageVariant.ORIGINAL: original.getvalue(),
        ImageVariant.OVERLAY: render_overlay(image, record.landmarks, record.spine_lengths),
        ImageVariant.THUMBNAIL: render_thumbnail(image),
    }


def _attach_files(resources: Resources, clinic_id: str, image_id: UUID, storage_key: UUID) -> bool:
    """Return False if a parallel upload came first. Raise `not_found` after a deletion."""
    with resources.database.begin() as session:
        writer = RecordWriter(session, clinic_id)
        records = writer.load_records(select_records(clinic_id, SyncedRecord.image_id == image_id))
        if not records or (content := records[0].content) is None:
            raise ApiError(ErrorCode.NOT_FOUND)
        if content["image"]["remotePath"] is not None:
            return False
        session.get_one(StoredImage, storage_key).image_id = image_id
        image = {**content["image"], "remotePath": f"/images/{image_id}"}
        writer.write_content(records[0].kind, records[0].id, {**content, "image": image})
        return True
