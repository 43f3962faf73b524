import io

import numpy as np
import pytest
from PIL import Image

from tests.engine.shapes import get_coordinates
from vertecor.engine import overlay


def open_jpeg(content):
    return Image.open(io.BytesIO(content), formats=["JPEG"])


def test_each_axis_is_drawn_in_its_colour(small_heart, reference):
    landmarks = reference.landmarks
    picture = open_jpeg(overlay.render_overlay(small_heart, landmarks, reference.spine_lengths))
    for point, expected in [
        (landmarks.apex, overlay.LONG_AXIS_COLOR),
        (landmarks.short_a, overlay.SHORT_AXIS_COLOR),
        (landmarks.la_caudal, overlay.ATRIUM_COLOR),
    ]:
        pixel = picture.getpixel(tuple(get_coordinates([point])[0].round().astype(int)))
        assert pixel == pytest.approx(expected, abs=20)


def test_overlay_of_a_large_noisy_image_stays_within_its_limits(reference):
    image = np.random.default_rng(0).integers(90, 150, (2400, 3200), np.uint8)
    content = overlay.render_overlay(image, reference.landmarks, reference.spine_lengths)
    assert open_jpeg(content).size == (1600, 1200)
    assert len(content) <= overlay.MAX_OVERLAY_BYTES


def test_thumbnail_keeps_the_aspect_ratio(small_heart):
    assert open_jpeg(overlay.render_thumbnail(small_heart)).size == (192, 152)
