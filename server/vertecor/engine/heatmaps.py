"""Decoding of network outputs into points. Coordinates are heatmap cells."""

from typing import NamedTuple

import cv2
import numpy as np
from scipy.special import expit

from vertecor.engine.anatomy import OUTLINE_POINT_COUNT
from vertecor.engine.geometry import FloatArray, build_resize_matrix, get_scale, transform_points
from vertecor.engine.preprocessing import Tensor

OUTPUT_STRIDE = 2
MAX_EDGE_CANDIDATES = 16
# Standard deviation of the change from one vertebra's vector to the next, in vertebrae.
STEP_CHANGE_SIGMA = 0.13
RAY_STEP = 0.5


class Estimate(NamedTuple):
    points: FloatArray
    spreads: FloatArray
    """One for each of the leading `points` that has a heatmap, in the same unit."""

    def map_to_image(self, to_crop: FloatArray) -> "Estimate":
        pixels_per_cell = OUTPUT_STRIDE / get_scale(to_crop)
        return Estimate(map_cells(self.points, to_crop), self.spreads * pixels_per_cell)


def map_cells(cells: FloatArray, to_crop: FloatArray, stride: float = OUTPUT_STRIDE) -> FloatArray:
    """Return `cells` in the pixels of the image from which `to_crop` cut the network's input."""
    return transform_points(np.linalg.inv(to_crop) @ build_resize_matrix(stride, stride), cells)


def convert_to_probabilities(logits: Tensor) -> Tensor:
    """Apply a spatial softmax to each channel."""
    weights = np.exp(np.maximum(logits - logits.max(axis=(1, 2), keepdims=True), -30))
    return np.asarray(weights / weights.sum(axis=(1, 2), keepdims=True), np.float32)


def locate_peak(heatmap: Tensor, radius: int) -> FloatArray:
    """Return the centroid of the strongest mode of `heatmap`."""
    row, column = np.unravel_index(np.argmax(cv2.blur(heatmap, (3, 3))), heatmap.shape)
    return _get_local_centroid(heatmap, int(row), int(column), radius)


def measure_spread(heatmap: Tensor, point: FloatArray) -> float:
    """Return the mean distance of the probability mass of `heatmap` from `point`."""
    axis = np.arange(len(heatmap))
    return float(np.sum(heatmap * np.hypot(axis[None, :] - point[0], axis[:, None] - point[1])))


def locate_peaks(heatmaps: Tensor, radius: int) -> Estimate:
    points = np.array([locate_peak(heatmap, radius) for heatmap in heatmaps])
    return Estimate(points, np.array(list(map(measure_spread, heatmaps, points))))


def locate_heart(keypoint_logits: Tensor, mask_logits: Tensor) -> Estimate:
    """Return the carina, the apex and the atrium, followed by the outline."""
    keypoints, spreads = locate_peaks(convert_to_probabilities(keypoint_logits), radius=8)
    carina, apex, _ = keypoints
    return Estimate(np.vstack([keypoints, trace_outline(mask_logits, carina, apex)]), spreads)


def trace_endplates(heatmaps: Tensor, vertebra_length: float) -> tuple[FloatArray, FloatArray]:
    """Return one endplate per channel, and each channel's summed probability near its endplate.

    The channels can disagree on the numbering, so their separate maxima could skip or repeat a
    vertebra. A second-order Viterbi pass picks the likeliest evenly spaced chain of peaks.
    """
    pooled = heatmaps.sum(axis=0)
    cells = _find_candidate_cells(heatmaps, pooled)
    points = np.array([_get_local_centroid(pooled, row, column, 2) for row, column in cells])
    masses = np.array([cv2.blur(heatmap, (5, 5))[tuple(cells.T)] * 25 for heatmap in heatmaps])
    pooled_masses = masses.sum(axis=0)
    unary_costs = -np.log(np.maximum(masses, 0) + 0.02 * np.maximum(pooled_masses, 0) + 1e-6)
    steps = (points[None] - points[:, None]) / vertebra_length
    step_costs = np.where((steps[..., 0] > 0.4) & (np.linalg.norm(steps, axis=-1) < 1.7), 0, 1e3)
    changes = np.sum((steps[None] - steps[:, :, None]) ** 2, axis=-1)
    bend_costs = changes / (2 * STEP_CHANGE_SIGMA**2)

    costs = unary_costs[0][:, None] + unary_costs[1] + step_costs
    predecessors = []
    for unary_cost in unary_costs[2:]:
        totals = costs[:, :, None] + bend_costs
        predecessors.append(totals.argmin(axis=0))
        costs = totals.min(axis=0) + step_costs + unary_cost
    chain = [int(index) for index in np.unravel_index(costs.argmin(), costs.shape)]
    for predecessor in reversed(predecessors):
        chain.insert(0, int(predecessor[chain[0], chain[1]]))
    return points[chain], pooled_masses[chain].astype(np.float64)


def trace_outline(mask_logits: Tensor, carina: FloatArray, apex: FloatArray) -> FloatArray:
    """Return the heart border on rays from the middle of the long axis, starting at the apex."""
    center = (carina + apex) / 2
    start_angle = np.arctan2(*(apex - carina)[::-1])
    angles = start_angle + np.linspace(0, 2 * np.pi, OUTLINE_POINT_COUNT, endpoint=False)
    directions = np.stack([np.cos(angles), np.sin(angles)], axis=-1)
    distances = np.arange(RAY_STEP / 2, len(mask_logits) / 2, RAY_STEP)
    rays = (center + directions[:, None] * distances[:, None]).astype(np.float32)
    inside = cv2.remap(expit(mask_logits), rays[..., 0], rays[..., 1], cv2.INTER_LINEAR)
    # The running minimum ignores mask islands beyond the first border.
    radii = np.minimum.accumulate(inside, axis=1).sum(axis=1) * RAY_STEP
    return np.asarray(center + directions * radii[:, None], np.float64)


def _find_candidate_cells(
    heatmaps: Tensor, pooled: Tensor
) -> np.ndarray[tuple[int, ...], np.dtype[np.intp]]:
    """Return (row, column) of the strongest pooled peaks and of each channel's maximum."""
    smooth = cv2.GaussianBlur(pooled, (3, 3), 0)
    peaks = np.flatnonzero(smooth == cv2.dilate(smooth, np.ones((3, 3), np.uint8)))
    strongest = peaks[np.argsort(-smooth.ravel()[peaks])[:MAX_EDGE_CANDIDATES]]
    indices = np.union1d(strongest, heatmaps.reshape(len(heatmaps), -1).argmax(axis=1))
    return np.column_stack(np.unravel_index(indices, pooled.shape))


def _get_local_centroid(heatmap: Tensor, row: int, column: int, radius: int) -> FloatArray:
    top, left = max(row - radius, 0), max(column - radius, 0)
    window = heatmap[top : row + radius + 1, left : column + radius + 1]
    x = window.sum(axis=0) @ np.arange(left, left + window.shape[1])
    y = window.sum(axis=1) @ np.arange(top, top + window.shape[0])
    return np.array([x, y], np.float64) / float(window.sum())
