"""Simulated phone photos of a radiograph on a monitor or a light box. Not used for training."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator
from scipy.spatial.transform import Rotation

from training import degradation
from training.negatives import create_non_radiograph
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_resize_matrix,
    build_similarity,
    get_center,
    get_corners,
    transform_points,
)

PHOTO_SHAPE = (1200, 1600)
DISPLAY_WIDTH = 1100


@dataclass(frozen=True)
class Photo:
    image: GrayImage
    homography: FloatArray
    """From the pixels of the radiograph to the pixels of the photo."""


def simulate_photo(image: GrayImage, pitch: float, yaw: float, random: Generator) -> Photo:
    """Photograph `image` at `pitch` and `yaw` degrees, with all four edges of its frame in view."""
    display, to_display = _build_display(image, random)
    projection = _project_display(display.shape, pitch, yaw, random)
    room = cv2.resize(create_non_radiograph(random, 240), PHOTO_SHAPE[::-1])
    room = room.astype(np.float32) * random.uniform(0.05, 0.6)
    layer, coverage = (
        cv2.warpPerspective(source.astype(np.float32), projection, PHOTO_SHAPE[::-1])
        for source in (display, np.ones_like(display))
    )
    pixels: FloatArray = np.asarray(layer + room * (1 - coverage), np.float32) / 255
    black_level = random.uniform(0.02, 0.1)
    pixels = black_level + (1 - black_level) * pixels ** random.uniform(0.8, 1.25)
    pixels = degradation.add_moire(degradation.add_shading(pixels, random), random)
    pixels = degradation.add_glare(pixels, random, max_strength=0.45)
    pixels = degradation.blur_pixels(pixels, random.uniform(0.6, 2))
    photo = degradation.quantize_pixels(degradation.add_noise(pixels, random))
    compressed = degradation.compress_jpeg(photo, int(random.integers(70, 93)))
    return Photo(compressed, projection @ to_display)


def _build_display(image: GrayImage, random: Generator) -> tuple[GrayImage, FloatArray]:
    """Return `image` on a light box or in a viewer, inside a bezel."""
    scale = DISPLAY_WIDTH / max(image.shape)
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    content = cv2.resize(image, None, fx=scale, fy=scale, interpolation=interpolation)
    top, bottom, left, right = random.integers(15, [90, 50, 200, 200]).tolist()
    is_light_box = random.random() < 0.25
    level = int(random.integers(215, 256) if is_light_box else random.integers(0, 70))
    screen = np.pad(content, ((top, bottom), (left, right)), constant_values=level)
    if not is_light_box:
        screen[: top - 6] = random.integers(40, 220)
        for x in range(10, screen.shape[1] // 2, top):
            screen[4 : top - 10, x : x + top // 2] = random.integers(0, 256)
    bezel = int(random.integers(12, 45))
    display = np.pad(screen, bezel, constant_values=int(random.integers(5, 60)))
    offset = build_similarity(np.zeros(2), np.array([left + bezel, top + bezel], np.float64))
    return np.asarray(display, np.uint8), offset @ build_resize_matrix(scale, scale)


def _project_display(
    shape: tuple[int, ...], pitch: float, yaw: float, random: Generator
) -> FloatArray:
    focal_length = random.uniform(0.55, 0.85) * np.hypot(*PHOTO_SHAPE)
    intrinsics = build_similarity(np.zeros(2), get_center(PHOTO_SHAPE), focal_length)
    angles = [pitch, yaw, random.uniform(-5, 5)]
    axes = Rotation.from_euler("xyz", angles, degrees=True).as_matrix()[:, :2]
    centering = build_similarity(get_center(shape) + random.normal(0, 20, 2), np.zeros(2))
    limits = random.uniform(0.8, 0.99) * get_center(PHOTO_SHAPE)
    distance = focal_length * max(np.divide(shape, PHOTO_SHAPE))
    while True:
        projection = intrinsics @ np.column_stack([axes, [0, 0, distance]]) @ centering
        corners = transform_points(projection, get_corners(shape))
        if np.all(np.abs(corners - get_center(PHOTO_SHAPE)) < limits):
            return np.asarray(projection, np.float64)
        distance *= 1.02
