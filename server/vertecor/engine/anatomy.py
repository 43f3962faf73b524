"""The layout of a shape array, shared by training and inference.

A shape has one (x, y) row per point: the cranial endplates of T4 to T12, the carina, the apex, the
caudal left atrium, then the heart outline.
"""

from enum import IntEnum

import numpy as np

from vertecor.engine.geometry import (
    FloatArray,
    build_similarity,
    fit_similarity,
    get_center,
    get_segment_lengths,
    transform_points,
)

EDGE_COUNT = 9
EDGES = slice(0, EDGE_COUNT)
CARINA, APEX, ATRIUM = 9, 10, 11
KEYPOINT_COUNT = 12
OUTLINE_POINT_COUNT = 64
OUTLINE = slice(KEYPOINT_COUNT, KEYPOINT_COUNT + OUTLINE_POINT_COUNT)

SURVEY_SIZE = 128
THORAX_SIZE = 192
PATCH_SIZE = 96
SURVEY_CENTER = get_center((SURVEY_SIZE, SURVEY_SIZE))
CROP_CENTER = get_center((THORAX_SIZE, THORAX_SIZE))
PATCH_CENTER = get_center((PATCH_SIZE, PATCH_SIZE))
PATCH_PIXELS_PER_VERTEBRA = 30.0
LONG_AXIS_PIXELS = 116.0

# Approximate mean keypoints in vertebrae, with T4 at the origin and T10 on the x axis.
MEAN_KEYPOINTS = np.array(
    [[x, 0.0] for x in (0, 0.97, 1.94, 2.93, 3.93, 4.96, 6, 7.09, 8.26)]
    + [[1.31, 2.06], [2.64, 7.49], [3.18, 2.97]]
)
THORAX_CENTER = np.array([3.1, 3.7])
THORAX_SIDE_VERTEBRAE = 14.0
PIXELS_PER_VERTEBRA = THORAX_SIZE / THORAX_SIDE_VERTEBRAE
# The apex is repeated so that the heart weighs about as much as the spine in the alignment.
ALIGNMENT_INDICES = [0, 2, 4, 6, 8, CARINA, ATRIUM, APEX, APEX]


class View(IntEnum):
    DOG_LATERAL = 0
    CAT_LATERAL = 1
    FRONTAL = 2
    OTHER = 3


def fit_thorax_crop(shape: FloatArray) -> FloatArray:
    """Return the similarity from the coordinates of `shape` to the aligned thorax crop."""
    template = (MEAN_KEYPOINTS - THORAX_CENTER) * PIXELS_PER_VERTEBRA + CROP_CENTER
    return fit_similarity(shape[ALIGNMENT_INDICES], template[ALIGNMENT_INDICES])


def fit_heart_crop(shape: FloatArray) -> FloatArray:
    """Return the similarity to a crop in which every heart has the same long axis."""
    to_thorax = fit_thorax_crop(shape)
    carina, apex = transform_points(to_thorax, shape[[CARINA, APEX]])
    length = max(float(np.linalg.norm(apex - carina)), 2 * PIXELS_PER_VERTEBRA)
    return build_similarity((carina + apex) / 2, CROP_CENTER, LONG_AXIS_PIXELS / length) @ to_thorax


def fit_endplate_patches(edges: FloatArray) -> list[FloatArray]:
    """Return for each of `edges` the similarity to a patch centred on it, with a level spine."""
    scale = PATCH_PIXELS_PER_VERTEBRA / max(get_vertebra_length(edges), 1)
    tangents = np.gradient(edges, axis=0)
    return [
        build_similarity(edge, PATCH_CENTER, scale, -angle)
        for edge, angle in zip(edges, np.arctan2(tangents[:, 1], tangents[:, 0]), strict=True)
    ]


def get_vertebra_length(shape: FloatArray) -> float:
    return float(np.median(get_segment_lengths(shape[EDGES])))
