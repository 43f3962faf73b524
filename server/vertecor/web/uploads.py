"""Size limits of request bodies, and decoding of uploaded images."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile

from vertecor.engine.decoding import MAX_UPLOAD_BYTES, GrayImage, decode_radiograph

T = TypeVar("T")

# The limit of every route that sets no `max_body_size` of its own.
MAX_JSON_BODY_BYTES = 16 * 1024
# Leaves room for the multipart boundaries and the text fields beside the image.
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_BYTES + 128 * 1024

# Bounds the memory of decoded images, and the CPU that uploads take from other routes.
_upload_limiter = CapacityLimiter(2)


@dataclass(frozen=True)
class DecodedUpload:
    """`image` is upright and has no metadata. `digest` is the SHA-256 of the file."""

    image: GrayImage
    digest: bytes


async def process_upload(upload: UploadFile, handle: Callable[[DecodedUpload], T]) -> T:
    """Decode `upload` and pass it to `handle` in a thread, or raise `ImageRefusedError`."""

    def decode_and_handle() -> T:
        content = upload.file.read()
        return handle(DecodedUpload(decode_radiograph(content), hashlib.sha256(content).digest()))

    return await to_thread.run_sync(decode_and_handle, limiter=_upload_limiter)
