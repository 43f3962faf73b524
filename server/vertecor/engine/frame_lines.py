"""Detection of long straight edges around the thorax: film, viewer, screen or collimator."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, get_perpendicular, normalize_vectors
from vertecor.engine.preprocessing import sample_points

# Lengths are fractions of the image's shorter side.
MIN_SEGMENT_LENGTH = 0.025
MIN_SEED_LENGTH = 0.05
MIN_LINE_SUPPORT = 0.2
MAX_SEED_COUNT = 120
MIN_STEP_RATIO = 3.0
PROFILE_RADIUS = 20
MERGE_DISTANCE_PIXELS = 2.2
MIN_DIRECTION_COSINE = np.cos(np.radians(2.5))


@dataclass(frozen=True)
class FrameLine:
    ends: FloatArray
    support: float
    """The summed length of the detected segments on the line, in pixels."""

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
    segments = _detect_segments(image)
    vectors = segments[:, 1] - segments[:, 0]
    lengths, directions = np.linalg.norm(vectors, axis=1), normalize_vectors(vectors)
    distances = np.einsum("spk,sk->sp", anatomy - segments[:, :1], get_perpendicular(directions))
    is_outside = np.all(distances > 0, axis=1) | np.all(distances < 0, axis=1)
    is_kept = is_outside & (lengths >= MIN_SEGMENT_LENGTH * min(image.shape))
    if not is_kept.any():
        return []
    is_kept[is_kept] = _measure_step_ratios(image, segments[is_kept]) > MIN_STEP_RATIO
    segments, lengths, directions = segments[is_kept], lengths[is_kept], directions[is_kept]
    is_free = np.ones(len(segments), np.bool_)
    lines = []
    for seed in np.argsort(-lengths)[:MAX_SEED_COUNT]:
        if not is_free[seed] or lengths[seed] < MIN_SEED_LENGTH * min(image.shape):
            continue
        line = FrameLine(segments[seed], lengths[seed])
        is_member = np.arange(len(segments)) == seed
        while True:
            is_near = np.abs(line.measure_distances(segments)).max(axis=1) < MERGE_DISTANCE_PIXELS
            is_parallel = np.abs(directions @ line.direction) > MIN_DIRECTION_COSINE
            is_new = is_free & is_near & is_parallel & ~is_member
            if not is_new.any():
                break
            is_member |= is_new
            line = _fit_line(segments[is_member], lengths[is_member])
        is_free &= ~is_member
        if line.support >= MIN_LINE_SUPPORT * min(image.shape):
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


def _measure_step_ratios(image: GrayImage, segments: FloatArray) -> FloatArray:
    """Return the gradient across each segment over the median gradient beside it.

    It is high for an edge and near 1.4 for a stripe of moire, whose neighbours are as steep.
    """
    vectors = segments[:, 1] - segments[:, 0]
    along = segments[:, :1] + np.linspace(0, 1, 24)[:, None] * vectors[:, None]
    offsets = np.arange(-PROFILE_RADIUS, PROFILE_RADIUS + 1)[:, None, None]
    across = offsets * get_perpendicular(normalize_vectors(vectors))[:, None, None]
    profiles = sample_points(image, along[:, None] + across).mean(axis=-1)
    gradients = np.abs(profiles[:, 2:] - profiles[:, :-2])
    steps = gradients[:, PROFILE_RADIUS - 3 : PROFILE_RADIUS + 2].max(axis=1)
    return np.asarray(steps / (np.median(gradients, axis=1) + 0.1), np.float64)


def _fit_line(segments: FloatArray, lengths: FloatArray) -> FrameLine:
    points, weights = segments.reshape(-1, 2), np.repeat(lengths, 2)
    center = np.average(points, axis=0, weights=weights)
    offsets = points - center
    direction = np.linalg.eigh((offsets.T * weights) @ offsets)[1][:, -1]
    positions = offsets @ direction
    ends = center + np.outer([positions.min(), positions.max()], direction)
    return FrameLine(ends, float(min(lengths.sum(), np.ptp(positions))))
