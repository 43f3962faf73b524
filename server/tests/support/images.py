import io
from functools import cache
from pathlib import Path

from PIL import Image

SAMPLES_DIRECTORY = Path(__file__).parents[3] / "dev" / "samples"
SMALL_HEART_PATH = SAMPLES_DIRECTORY / "small-heart.jpg"
LARGE_HEART_PATH = SAMPLES_DIRECTORY / "large-heart.jpg"


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


@cache
def create_jpeg(width: int = 1280, height: int = 1024, brightness: int = 128) -> bytes:
    return encode_image(Image.new("L", (width, height), brightness))
