"""The VHS and VLAS formulas. Points must lie in an undistorted plane; its scale is arbitrary."""

from dataclasses import dataclass

import numpy as np

from vertecor.engine.anatomy import APEX, ATRIUM, CARINA, EDGES, OUTLINE
from vertecor.engine.geometry import (
    FloatArray,
    get_perpendicular,
    get_segment_lengths,
    normalize_vectors,
)

VHS_RANGE = (6.0, 14.0)
VLAS_RANGE = (1.0, 4.0)
# The short axis crosses the long axis between these fractions of its length.
SHORT_AXIS_DEPTHS = np.linspace(0.25, 0.67, 43)


@dataclass(frozen=True)
class Scores:
    """Unrounded lengths in vertebrae."""

    long_axis: float
    short_axis: float
    vlas: float

    @property
    def vhs(self) -> float:
        return self.long_axis + self.short_axis

    @property
    def is_in_range(self) -> bool:
        """Whether the scores, rounded as they are reported, are within the accepted ranges."""
        vhs, vlas = round(self.vhs, 1), round(self.vlas, 1)
        return VHS_RANGE[0] <= vhs <= VHS_RANGE[1] and VLAS_RANGE[0] <= vlas <= VLAS_RANGE[1]


def convert_to_vertebrae(length: float, edges: FloatArray) -> float:
    """Lay `length` along `edges` from the first one and count the vertebrae that it covers.

    The fraction is interpolated within the vertebra where it ends. Past the last edge, the last
    vertebra is repeated.
    """
    vertebra_lengths = get_segment_lengths(edges)
    distances = np.r_[0, np.cumsum(vertebra_lengths)]
    excess = max(length - distances[-1], 0) / max(vertebra_lengths[-1], 1e-9)
    return float(np.interp(length, distances, np.arange(len(edges))) + excess)


def find_short_axis(shape: FloatArray) -> FloatArray:
    """Return the two ends of the widest chord of the outline at 90 degrees to the long axis."""
    long_axis = shape[APEX] - shape[CARINA]
    along = normalize_vectors(long_axis)
    across = get_perpendicular(along)
    outline = shape[OUTLINE] - shape[CARINA]
    depths = SHORT_AXIS_DEPTHS * np.linalg.norm(long_axis)
    point_depths, point_offsets = outline @ along, outline @ across
    # Rows are chords and columns are the sides of the outline polygon.
    start_gaps = point_depths - depths[:, None]
    end_gaps = np.roll(start_gaps, -1, axis=1)
    is_crossed = (start_gaps <= 0) != (end_gaps <= 0)
    fractions = start_gaps / np.where(is_crossed, start_gaps - end_gaps, 1)
    crossings = point_offsets + fractions * (np.roll(point_offsets, -1) - point_offsets)
    offsets = np.where(is_crossed, crossings, 0)
    widest = np.argmax(np.ptp(offsets, axis=1))
    ends = np.array([offsets[widest].min(), offsets[widest].max()])
    return np.asarray(shape[CARINA] + depths[widest] * along + ends[:, None] * across, np.float64)


def score_shape(shape: FloatArray) -> Scores:
    segments = (shape[[CARINA, APEX]], find_short_axis(shape), shape[[CARINA, ATRIUM]])
    lengths = (float(get_segment_lengths(segment)[0]) for segment in segments)
    return Scores(*(convert_to_vertebrae(length, shape[EDGES]) for length in lengths))
