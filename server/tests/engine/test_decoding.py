import io

import numpy as np
import pytest
from PIL import ExifTags, Image

from vertecor.engine.decoding import MAX_UPLOAD_BYTES, ImageRefusedError, decode_radiograph

FORMATS = ["JPEG", "PNG", "WEBP"]
# How a camera stores the pixels for each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(picture, image_format, **options):
    buffer = io.BytesIO()
    picture.save(buffer, image_format, quality=95, method=0, compress_level=1, **options)
    return buffer.getvalue()


def assert_decodes_to(content, expected):
    decoded = decode_radiograph(content)
    assert decoded.shape == expected.shape
    assert np.abs(decoded.astype(int) - expected).mean() < 1.5


def get_refusal(content):
    with pytest.raises(ImageRefusedError) as caught:
        decode_radiograph(content)
    return caught.value


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("mode", ["L", "RGB"])
def test_formats_and_colour_modes_give_the_same_pixels(small_heart, image_format, mode):
    picture = Image.fromarray(small_heart).convert(mode)
    assert_decodes_to(encode_image(picture, image_format), small_heart)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("P", "PNG"), ("CMYK", "JPEG")]
)
def test_less_common_modes_give_the_same_pixels(small_heart, mode, image_format):
    picture = Image.fromarray(small_heart).convert(mode)
    assert_decodes_to(encode_image(picture, image_format), small_heart)


@pytest.mark.parametrize("bit_depth", [10, 12, 14, 16])
def test_16_bit_png_is_scaled_by_the_bits_that_it_uses(small_heart, bit_depth):
    picture = Image.fromarray(small_heart.astype(np.uint16) << (bit_depth - 8))
    assert_decodes_to(encode_image(picture, "PNG"), small_heart)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_exif_orientation_is_applied(small_heart, image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = Image.fromarray(small_heart).transpose(STORED_TRANSPOSITIONS[orientation])
    assert_decodes_to(encode_image(stored, image_format, exif=exif), small_heart)


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", encode_image(Image.new("L", (1024, 1024)), "GIF")], ids=len
)
def test_other_files_are_refused(content):
    assert get_refusal(content).code == "not_an_image"


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("fraction", [0.1, 0.5, 0.95])
def test_truncated_file_is_refused(small_heart, image_format, fraction):
    content = encode_image(Image.fromarray(small_heart), image_format)
    assert get_refusal(content[: int(len(content) * fraction)]).code == "image_truncated"


@pytest.mark.parametrize("size", [(1024, 1024), (2048, 900), (700, 2047)])
def test_minimum_size_and_downscaled_wide_images_are_accepted(size):
    assert decode_radiograph(encode_image(Image.new("L", size), "PNG")).shape == size[::-1]


@pytest.mark.parametrize("size", [(1500, 1023), (3000, 900), (2048, 100)])
def test_small_image_is_refused_with_its_size(size):
    refusal = get_refusal(encode_image(Image.new("L", size), "PNG"))
    assert refusal.code == "image_too_small"
    assert f"{min(size)} px" in refusal.message


@pytest.mark.parametrize("side", [7100, 14000])
def test_image_over_50_megapixels_is_refused(side):
    refusal = get_refusal(encode_image(Image.new("1", (side, side)), "PNG"))
    assert refusal.code == "image_too_large"
    assert "50 megapixels" in refusal.message


def test_file_over_20_megabytes_is_refused():
    refusal = get_refusal(bytes(MAX_UPLOAD_BYTES + 1))
    assert refusal.code == "image_too_large"
    assert "20 MB" in refusal.message
