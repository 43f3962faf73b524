from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile

from vertecor.auth.dependencies import CurrentMember, LargeBodyRoute
from vertecor.images import service
from vertecor.images.files import ImageVariant
from vertecor.web.dependencies import ResourcesDep
from vertecor.web.responses import JPEG_RESPONSES, JpegResponse
from vertecor.web.uploads import MAX_UPLOAD_BODY_BYTES, process_upload

router = APIRouter(tags=["images"], route_class=LargeBodyRoute)

ImageId = Annotated[UUID, Path(alias="imageId")]


@router.put("/images/{imageId}", status_code=204, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def put_image(
    image_id: ImageId, image: UploadFile, member: CurrentMember, resources: ResourcesDep
) -> None:
    """Stores a synced measurement's radiograph without metadata, and derives the other variants."""
    await process_upload(image, partial(service.store_image, resources, member.clinic_id, image_id))


@router.get("/images/{imageId}", response_class=Response, responses=JPEG_RESPONSES)
def get_image(
    image_id: ImageId,
    member: CurrentMember,
    resources: ResourcesDep,
    variant: ImageVariant = ImageVariant.ORIGINAL,
) -> JpegResponse:
    return JpegResponse(service.read_image(resources, member.clinic_id, image_id, variant))
