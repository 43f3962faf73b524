"""Detection of long straight edges around the thorax: film, viewer, screen or collimator."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    get_perpendicular,
    get_scale,
    normalize_vectors,
    transform_points,
)
from vertecor.engine.preprocessing import sample_points, shrink_image

# Lengths are in the pixels of an edge map of this size.
EDGE_MAP_LONG_SIDE = 512
MIN_SUPPORT = 90
RUN_RADIUS = 20
MIN_VOTE_COUNT = 50
MAX_SEED_COUNT = 60
# A seed is refitted once per distance, to the edge pixels that lie within it.
INLIER_DISTANCES = (2.0, 1.2, 0.8)
SEARCH_DISTANCE = 5.0
MIN_NORMAL_COSINE = np.cos(np.radians(20))
# A radiograph's black background differs from a bezel by only a few grey levels.
SHADOW_LIFT = np.sqrt(np.arange(256, dtype=np.float32) + 8)
GRADIENT_FLOOR = 0.1
CANNY_THRESHOLDS = (130, 200)
MIN_STEP_RATIO = 6.0
PROFILE_RADIUS = 12


@dataclass(frozen=True)
class FrameLine:
    ends: FloatArray
    support: float
    """The length of the line along which an edge was detected, in pixels."""

    @cached_property
    def direction(self) -> FloatArray:
        return normalize_vectors(self.ends[1] - self.ends[0])

    @cached_property
    def coefficients(self) -> FloatArray:
        """(a, b, c) such that ax + by + c is the signed distance from the line."""
        normal = get_perpendicular(self.direction)
        return np.append(normal, -normal @ self.ends[0])

    def measure_distances(self, points: FloatArray) -> FloatArray:
        return np.asarray((points - self.ends[0]) @ get_perpendicular(self.direction))


def find_frame_lines(image: GrayImage, anatomy: FloatArray) -> list[FrameLine]:
    """Return the long lines of `image` that do not pass between the `anatomy` points."""
    small, to_small = shrink_image(image, EDGE_MAP_LONG_SIDE / max(image.shape))
    edge_map, gradients = _detect_edges(small)
    points = np.argwhere(edge_map)[:, ::-1].astype(np.float64)
    normals = normalize_vectors(gradients[edge_map > 0])
    to_image = np.linalg.inv(to_small)
    is_free = np.ones(len(points), np.bool_)
    lines = []
    for seed in _find_seeds(edge_map, transform_points(to_small, anatomy)):
        nearby = np.flatnonzero(is_free & (np.abs(points @ seed[:2] + seed[2]) < SEARCH_DISTANCE))
        parallel = nearby[np.abs(normals[nearby] @ seed[:2]) > MIN_NORMAL_COSINE]
        inliers = parallel[_mark_inliers(seed, points[parallel])]
        if len(inliers) < MIN_SUPPORT:
            continue
        is_free[inliers] = False
        line = _fit_line(points[inliers])
        edge = _select_continuous_points(points[inliers], line)
        if len(edge) >= MIN_SUPPORT and _measure_step_ratio(small, edge, line) > MIN_STEP_RATIO:
            line = _fit_line(edge)
            ends = transform_points(to_image, line.ends)
            lines.append(FrameLine(ends, line.support * get_scale(to_image)))
    return lines


def _detect_edges(image: GrayImage) -> tuple[GrayImage, FloatArray]:
    """Return the edge map and the gradients, in percent of the mean gradient around each pixel.

    A stripe of moire is no steeper than its neighbours, so it falls under the thresholds.
    """
    pixels = cv2.GaussianBlur(cv2.LUT(image, SHADOW_LIFT), (0, 0), 0.7)
    x, y = (cv2.Sobel(pixels, cv2.CV_32F, order, 1 - order) for order in (1, 0))
    local_mean = cv2.blur(cv2.magnitude(x, y), (17, 17)) + GRADIENT_FLOOR
    x, y = ((100 * gradient / local_mean).astype(np.int16) for gradient in (x, y))
    edge_map = cv2.Canny(x, y, *CANNY_THRESHOLDS, L2gradient=True)
    return np.asarray(edge_map, np.uint8), np.dstack([x, y]).astype(np.float32)


def _find_seeds(edge_map: GrayImage, anatomy: FloatArray) -> FloatArray:
    """Return the coefficients of the strongest Hough lines that have all `anatomy` on one side."""
    peaks = cv2.HoughLines(edge_map, 2, np.radians(1), MIN_VOTE_COUNT)
    offsets, angles = np.reshape([] if peaks is None else peaks, (-1, 2)).T
    seeds = np.column_stack([np.cos(angles), np.sin(angles), -offsets])
    distances = anatomy @ seeds[:, :2].T + seeds[:, 2]
    is_outside = np.all(distances > 0, axis=0) | np.all(distances < 0, axis=0)
    return np.asarray(seeds[is_outside][:MAX_SEED_COUNT])


def _mark_inliers(seed: FloatArray, points: FloatArray) -> NDArray[np.bool_]:
    """Return which of `points` lie on the straight edge nearest to the line `seed`."""
    coefficients = seed
    for max_distance in INLIER_DISTANCES:
        is_inlier = np.abs(points @ coefficients[:2] + coefficients[2]) < max_distance
        if is_inlier.sum() < MIN_VOTE_COUNT:
            break
        coefficients = _fit_line(points[is_inlier]).coefficients
    return np.asarray(is_inlier)


def _select_continuous_points(points: FloatArray, line: FrameLine) -> FloatArray:
    """Return `points` in order along `line`, without the scattered ones that a texture adds."""
    ordered = points[np.argsort(points @ line.direction)]
    positions = ordered @ line.direction
    starts, stops = np.searchsorted(positions, [positions - RUN_RADIUS, positions + RUN_RADIUS])
    return np.asarray(ordered[stops - starts > RUN_RADIUS])


def _measure_step_ratio(image: GrayImage, points: FloatArray, line: FrameLine) -> float:
    """Return the gradient across `line` at its edge `points`, over the median gradient beside it.

    It is high for an edge, and low for a stripe of moire or a chance alignment in a texture.
    """
    offsets = np.arange(-PROFILE_RADIUS, PROFILE_RADIUS + 1)
    samples = sample_points(image, points[:, None] + np.outer(offsets, line.coefficients[:2]))
    # An edge can change polarity along its length, so each part has its own mean profile.
    profiles = np.array([part.mean(axis=0) for part in np.array_split(samples, 4)])
    gradients = np.abs(profiles[:, 2:] - profiles[:, :-2])
    ratios = gradients[:, PROFILE_RADIUS - 1] / (np.median(gradients, axis=1) + 0.1)
    return float(np.median(ratios))


def _fit_line(points: FloatArray) -> FrameLine:
    center = points.mean(axis=0)
    offsets = points - center
    direction = np.linalg.eigh(offsets.T @ offsets)[1][:, -1]
    positions = offsets @ direction
    ends = center + np.outer([positions.min(), positions.max()], direction)
    return FrameLine(ends, min(len(points), float(np.ptp(positions))))
