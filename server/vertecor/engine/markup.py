"""Conversion of a scored shape into the landmarks and polylines that clients draw."""

import numpy as np

from vertecor.engine.anatomy import APEX, ATRIUM, CARINA, EDGE_COUNT, EDGES, get_vertebra_length
from vertecor.engine.geometry import (
    FloatArray,
    get_overflow,
    get_perpendicular,
    normalize_vectors,
    transform_points,
)
from vertecor.engine.results import Landmarks, Point, SpineLengths
from vertecor.engine.scoring import Scores, find_short_axis

# Distances from the spine in vertebrae. The lanes move closer when they would leave the image.
FIRST_LANE_OFFSETS = (0.7, 0.45, 0.2, -0.05, -0.3)
LANE_SPACING = 0.26


def build_landmarks(
    shape: FloatArray, scores: Scores, to_image: FloatArray, image_shape: tuple[int, ...]
) -> Landmarks:
    """Map `shape` through `to_image`, dropping endplates outside the image that no score uses."""
    points = transform_points(to_image, shape)
    used_count = int(np.ceil(max(scores.long_axis, scores.short_axis))) + 1
    edge_count = EDGE_COUNT
    while edge_count > used_count and get_overflow(points[edge_count - 1], image_shape) > 0:
        edge_count -= 1
    edges = _convert_points(points[:edge_count])
    carina, apex, atrium = _convert_points(points[[CARINA, APEX, ATRIUM]])
    short_a, short_b = _convert_points(transform_points(to_image, find_short_axis(shape)))
    return Landmarks(
        carina_ventral=carina,
        apex=apex,
        short_a=short_a,
        short_b=short_b,
        t4_cranial=edges[0],
        vertebra_edges=edges,
        la_carina=carina,
        la_caudal=atrium,
    )


def build_spine_lengths(
    shape: FloatArray, scores: Scores, to_image: FloatArray, image_shape: tuple[int, ...]
) -> SpineLengths:
    """Lay each length in its own lane, dorsal to the spine of the upright `shape`."""
    edges = shape[EDGES]
    # One direction for all edges keeps each lane exactly as long as the spine beside it.
    dorsal = get_perpendicular(normalize_vectors(edges[5] - edges[0])) * get_vertebra_length(shape)
    polylines = [
        cut_spine(edges, count) + index * LANE_SPACING * dorsal
        for index, count in enumerate((scores.long_axis, scores.short_axis, scores.vlas))
    ]
    for offset in FIRST_LANE_OFFSETS:
        lanes = [transform_points(to_image, line + offset * dorsal) for line in polylines]
        if get_overflow(np.vstack(lanes), image_shape) < 0:
            break
    long_axis, short_axis, left_atrium = map(_convert_points, lanes)
    return SpineLengths(long_axis=long_axis, short_axis=short_axis, left_atrium=left_atrium)


def cut_spine(edges: FloatArray, vertebra_count: float) -> FloatArray:
    """Return the polyline that covers the first `vertebra_count` vertebrae of `edges`."""
    index = min(int(vertebra_count), len(edges) - 2)
    end = edges[index] + (vertebra_count - index) * (edges[index + 1] - edges[index])
    return np.vstack([edges[: index + 1], end])


def _convert_points(points: FloatArray) -> list[Point]:
    return [Point(x=x, y=y) for x, y in np.round(points, 1).tolist()]
