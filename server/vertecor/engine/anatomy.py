"""The layout of a shape array, shared by training and inference.

A shape has one (x, y) row per point: the cranial endplates of T4 to T12, the carina, the apex, the
caudal left atrium, then the heart outline.
"""

from enum import IntEnum

import numpy as np

from vertecor.engine.geometry import FloatArray, fit_similarity, get_center, get_segment_lengths

EDGE_COUNT = 9
EDGES = slice(0, EDGE_COUNT)
CARINA, APEX, ATRIUM = 9, 10, 11
KEYPOINT_COUNT = 12
OUTLINE_POINT_COUNT = 64
OUTLINE = slice(KEYPOINT_COUNT, KEYPOINT_COUNT + OUTLINE_POINT_COUNT)

SURVEY_SIZE = 128
THORAX_SIZE = 192
SURVEY_CENTER = get_center((SURVEY_SIZE, SURVEY_SIZE))
CROP_CENTER = get_center((THORAX_SIZE, THORAX_SIZE))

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


def get_vertebra_length(shape: FloatArray) -> float:
    return float(np.median(get_segment_lengths(shape[EDGES])))
