"""Training samples for the landmark and heart networks: deformed, degraded, aligned crops."""

from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.dataset import Radiograph
from training.degradation import choose_fill_level, degrade_image, draw_calipers
from vertecor.engine.anatomy import (
    APEX,
    ATRIUM,
    CARINA,
    CROP_CENTER,
    KEYPOINT_COUNT,
    OUTLINE,
    PIXELS_PER_VERTEBRA,
    THORAX_SIZE,
    get_vertebra_length,
)
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_resize_matrix,
    build_similarity,
    get_perpendicular,
    transform_points,
)
from vertecor.engine.preprocessing import OVERSAMPLING, Tensor, normalize_crop, shrink_image

MASK_SUPERSAMPLING = 4
WARP_GRID_STEP = 6
# The grid extends one cell past the crop, because `cv2.resize` does not extrapolate.
WARP_GRID_AXIS = (np.arange(-1, THORAX_SIZE // WARP_GRID_STEP + 1) + 0.5) * WARP_GRID_STEP - 0.5
WARP_GRID = np.stack(np.meshgrid(WARP_GRID_AXIS, WARP_GRID_AXIS), axis=-1)


@dataclass(frozen=True)
class ThoraxSource:
    image: GrayImage
    shape: FloatArray


def prepare_thorax_source(
    radiograph: Radiograph, shape: FloatArray, pixels_per_vertebra: float
) -> ThoraxSource:
    crop_scale = pixels_per_vertebra / get_vertebra_length(shape)
    image, matrix = shrink_image(radiograph.read_image(), OVERSAMPLING * crop_scale)
    return ThoraxSource(image, transform_points(matrix, shape))


def create_thorax_sample(
    fit_crop: Callable[[FloatArray], FloatArray], source: ThoraxSource, random: Generator
) -> dict[str, Tensor]:
    stretch = np.eye(3)
    stretch[:2, :2] += random.normal(0, [[0.06, 0.04], [0.04, 0.06]])
    jitter = build_similarity(
        CROP_CENTER,
        CROP_CENTER + random.normal(0, 0.45 * PIXELS_PER_VERTEBRA, 2),
        float(np.exp(random.normal(0, 0.07))),
        random.normal(0, 0.1),
    )
    matrix = jitter @ fit_crop(transform_points(stretch, source.shape)) @ stretch
    crop, shape = warp_source(source, matrix, random)
    if random.random() < 0.25:
        _cut_field_of_view(crop, shape, random)
    if random.random() < 0.25:
        crop = draw_calipers(crop, _choose_caliper_segments(shape, random), random)
    return {
        "image": normalize_crop(degrade_image(crop, random)),
        "keypoints": shape[:KEYPOINT_COUNT].astype(np.float32),
        "mask": rasterize_outline(shape[OUTLINE]),
    }


def rasterize_outline(outline: FloatArray) -> Tensor:
    """Return the fraction of each output cell (2x2 crop pixels) that lies inside `outline`."""
    canvas = np.zeros((THORAX_SIZE * MASK_SUPERSAMPLING,) * 2, np.uint8)
    vertices = transform_points(build_resize_matrix(*[MASK_SUPERSAMPLING] * 2), outline)
    cv2.fillPoly(canvas, [np.round(vertices).astype(np.int32)], (255,))
    mask = cv2.resize(canvas, (THORAX_SIZE // 2,) * 2, interpolation=cv2.INTER_AREA)
    return np.asarray(mask / 255, np.float32)


def _create_displacement(
    shape: FloatArray, random: Generator
) -> Callable[[FloatArray], FloatArray]:
    """Return a smooth field that resizes the heart and the atrium and bends the anatomy."""
    heart_center = 0.45 * shape[CARINA] + 0.55 * shape[APEX]
    heart_radius = 0.8 * np.linalg.norm(shape[APEX] - shape[CARINA])
    growth = random.uniform(-0.15, 0.24) + random.normal(0, 0.04, 2)
    centers = np.vstack([shape[[ATRIUM, CARINA]], random.uniform(0, THORAX_SIZE, (6, 2))])
    radii = np.array([1.6, 1.6] + [3.5] * 6) * get_vertebra_length(shape)
    shifts = random.normal(0, 0.085, (8, 2)) * radii[:, None]

    def get_displacement(points: FloatArray) -> FloatArray:
        offsets = points - heart_center
        falloff = np.exp(-((np.sum(offsets**2, axis=-1, keepdims=True) / heart_radius**2) ** 2))
        weights = np.exp(-np.sum((points[..., None, :] - centers) ** 2, axis=-1) / radii**2)
        return np.asarray(weights @ shifts - growth * offsets * falloff, np.float64)

    return get_displacement


def warp_source(
    source: ThoraxSource, matrix: FloatArray, random: Generator
) -> tuple[GrayImage, FloatArray]:
    aligned = transform_points(matrix, source.shape)
    get_displacement = _create_displacement(aligned, random)
    coarse_map = transform_points(np.linalg.inv(matrix), WARP_GRID + get_displacement(WARP_GRID))
    step = WARP_GRID_STEP
    pixel_map = cv2.resize(coarse_map.astype(np.float32), None, fx=step, fy=step)
    inner_map = pixel_map[step:-step, step:-step]
    crop = cv2.remap(source.image, inner_map[..., 0], inner_map[..., 1], cv2.INTER_LINEAR)
    # The field maps output to input, so the landmarks need its inverse: a fixed-point iteration.
    shape = aligned
    for _ in range(8):
        shape = 0.25 * shape + 0.75 * (aligned - get_displacement(shape))
    return np.asarray(crop, np.uint8), shape


def _cut_field_of_view(crop: GrayImage, shape: FloatArray, random: Generator) -> None:
    """Blank `crop` outside a tight, rotated rectangle around T4 to T10 and the heart."""
    rotation = build_similarity(CROP_CENTER, CROP_CENTER, angle=random.normal(-0.15, 0.15))
    essential = transform_points(rotation, np.vstack([shape[:7], shape[CARINA:]]))
    margins = (random.uniform(0.3, 3.5, (2, 2)) - [[0, 0], [1, 0]]) * get_vertebra_length(shape)
    left, top = essential.min(axis=0) - margins[0]
    right, bottom = essential.max(axis=0) + margins[1]
    corners = np.array([[left, top], [right, top], [right, bottom], [left, bottom]])
    visible = np.zeros_like(crop)
    polygon = transform_points(np.linalg.inv(rotation), corners).astype(np.int32)
    cv2.fillPoly(visible, [polygon], (1,))
    crop[visible == 0] = choose_fill_level(random)


def _choose_caliper_segments(shape: FloatArray, random: Generator) -> FloatArray:
    """Return some of the lines a reader would draw, misplaced so that they are no shortcut."""
    long_axis = shape[[CARINA, APEX]]
    middle = 0.6 * shape[CARINA] + 0.4 * shape[APEX]
    spine_lines = [
        shape[[0, end]] + np.array([0, random.normal(0, 7)]) for end in random.integers(2, 8, 3)
    ]
    segments = np.array(
        [
            long_axis,
            middle + 0.85 * get_perpendicular(long_axis - long_axis.mean(axis=0)),
            shape[[CARINA, ATRIUM]],
            *spine_lines,
            *random.uniform(0, THORAX_SIZE, (2, 2, 2)),
        ]
    )
    segments += random.normal(0, 4, segments.shape)
    return segments[random.random(len(segments)) < 0.6]
