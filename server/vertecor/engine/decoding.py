"""Validation and decoding of an uploaded image."""

import io
from enum import StrEnum

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, UnidentifiedImageError

GrayImage = NDArray[np.uint8]

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MIN_SHORT_SIDE = 1024
DOWNSCALED_LONG_SIDE = 2048
MIN_DOWNSCALED_SHORT_SIDE = 512
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

TOO_MANY_PIXELS_MESSAGE = "The image is larger than 50 megapixels."
TRUNCATED_MESSAGE = "The image file is incomplete or damaged."


class RefusalCode(StrEnum):
    NOT_AN_IMAGE = "not_an_image"
    IMAGE_TRUNCATED = "image_truncated"
    IMAGE_TOO_SMALL = "image_too_small"
    IMAGE_TOO_LARGE = "image_too_large"


class ImageRefusedError(Exception):
    """The upload breaks an image requirement. `message` is written for the user."""

    def __init__(self, code: RefusalCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message

    def __str__(self) -> str:
        return self.message


def decode_radiograph(content: bytes) -> GrayImage:
    """Return `content` as an upright 8-bit greyscale image, or raise `ImageRefusedError`."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ImageRefusedError(RefusalCode.IMAGE_TOO_LARGE, "The file is larger than 20 MB.")
    _validate_size(*_read_header_size(content))
    image = cv2.imdecode(np.frombuffer(content, np.uint8), cv2.IMREAD_ANYDEPTH)
    if image is None:
        raise ImageRefusedError(RefusalCode.IMAGE_TRUNCATED, TRUNCATED_MESSAGE)
    # Detectors write 10 to 14 bits into a 16-bit file; its high byte alone would be almost black.
    excess_bits = max(int(image.max()).bit_length() - 8, 0)
    return np.asarray(np.right_shift(image, excess_bits), np.uint8)


def _read_header_size(content: bytes) -> tuple[int, int]:
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as header:
            return header.size
    except Image.DecompressionBombError as error:
        raise ImageRefusedError(RefusalCode.IMAGE_TOO_LARGE, TOO_MANY_PIXELS_MESSAGE) from error
    except UnidentifiedImageError as error:
        message = "The file is not a JPEG, PNG or WebP image."
        raise ImageRefusedError(RefusalCode.NOT_AN_IMAGE, message) from error
    except (OSError, ValueError) as error:
        raise ImageRefusedError(RefusalCode.IMAGE_TRUNCATED, TRUNCATED_MESSAGE) from error


def _validate_size(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise ImageRefusedError(RefusalCode.IMAGE_TOO_LARGE, TOO_MANY_PIXELS_MESSAGE)
    short_side, long_side = sorted((width, height))
    # The app's downscale can take a wide image under the minimum, and may round down by 1 px.
    is_downscaled = DOWNSCALED_LONG_SIDE - 1 <= long_side <= DOWNSCALED_LONG_SIDE
    if short_side < (MIN_DOWNSCALED_SHORT_SIDE if is_downscaled else MIN_SHORT_SIDE):
        raise ImageRefusedError(
            RefusalCode.IMAGE_TOO_SMALL,
            f"The image is too small: its shorter side is {short_side} px "
            f"and must be at least {MIN_SHORT_SIDE} px.",
        )
