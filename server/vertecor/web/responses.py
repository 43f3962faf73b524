from typing import Any

from fastapi import Response

# Pass it as `responses`, with `response_class=Response` so that errors stay JSON in OpenAPI.
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}


class JpegResponse(Response):
    media_type = "image/jpeg"
