"""Detection of long straight edges around the thorax: film, viewer, screen or collimator."""

from dataclasses import dataclass

import cv2
import numpy as np

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, get_perpendicular, normalize_vectors

# Lengths are fractions of the image's shorter side.
MIN_SEGMENT_LENGTH = 0.025
MIN_SEED_LENGTH = 0.05
MIN_LINE_SUPPORT = 0.2
MERGE_DISTANCE_PIXELS = 1.5
MIN_DIRECTION_COSINE = np.cos(np.radians(2.5))


@dataclass(frozen=True)
class FrameLine:
    ends: FloatArray
    support: float
    """The summed length of the detected segments on the line, in pixels."""

    @property
    def direction(self) -> FloatArray:
        return normalize_vectors(self.ends[1] - self.ends[0])

    @property
    def coefficients(self) -> FloatArray:
        """(a, b, c) such that ax + by + c is the signed distance from the line."""
        normal = get_perpendicular(self.direction)
        return np.append(normal, -normal @ self.ends[0])

    def measure_distances(self, points: FloatArray) -> FloatArray:
        return (points - self.ends[0]) @ get_perpendicular(self.direction)


def find_frame_lines(image: GrayImage, anatomy: FloatArray) -> list[FrameLine]:
    """Return the long lines of `image` that do not pass between the `anatomy` points."""
    segments = _detect_segments(image)
    lengths = np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1)
    directions = normalize_vectors(segments[:, 1] - segments[:, 0])
    is_free = lengths >= MIN_SEGMENT_LENGTH * min(image.shape)
    lines = []
    for seed in np.argsort(-lengths):
        if lengths[seed] < MIN_SEED_LENGTH * min(image.shape):
            break
        if not is_free[seed]:
            continue
        line = FrameLine(segments[seed], lengths[seed])
        is_member = np.arange(len(segments)) == seed
        for _ in range(3):
            is_near = np.abs(line.measure_distances(segments)).max(axis=1) < MERGE_DISTANCE_PIXELS
            is_parallel = np.abs(directions @ line.direction) > MIN_DIRECTION_COSINE
            is_member |= is_free & is_near & is_parallel
            line = _fit_line(segments[is_member], lengths[is_member])
        is_free &= ~is_member
        is_outside = abs(np.sign(line.measure_distances(anatomy)).sum()) == len(anatomy)
        if is_outside and line.support >= MIN_LINE_SUPPORT * min(image.shape):
            lines.append(line)
    return lines


def _detect_segments(image: GrayImage) -> FloatArray:
    # A radiograph's black background differs from a bezel by only a few grey levels.
    shadows_lifted = np.sqrt(np.arange(256) + 8.0)
    table = np.interp(shadows_lifted, shadows_lifted[[0, -1]], [0, 255]).astype(np.uint8)
    detector = cv2.createLineSegmentDetector(
        cv2.LSD_REFINE_STD, scale=0.5, sigma_scale=0.7, quant=0.7
    )
    segments = detector.detect(cv2.LUT(image, table))[0]
    return np.array([] if segments is None else segments, np.float64).reshape(-1, 2, 2)


def _fit_line(segments: FloatArray, lengths: FloatArray) -> FrameLine:
    points, weights = segments.reshape(-1, 2), np.repeat(lengths, 2)
    center = np.average(points, axis=0, weights=weights)
    offsets = points - center
    direction = np.linalg.eigh((offsets.T * weights) @ offsets)[1][:, -1]
    positions = offsets @ direction
    ends = center + np.outer([positions.min(), positions.max()], direction)
    return FrameLine(ends, float(min(lengths.sum(), np.ptp(positions))))
