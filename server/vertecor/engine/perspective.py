"""Recovery of the radiograph's plane from the rectangle around it in a photo."""

from dataclasses import dataclass
from enum import Enum, auto
from itertools import product

import cv2
import numpy as np

from vertecor.engine.camera import Camera, PlanePose, estimate_plane_pose
from vertecor.engine.decoding import GrayImage
from vertecor.engine.frame_lines import FrameLine, find_frame_lines
from vertecor.engine.geometry import (
    FloatArray,
    get_overflow,
    get_perpendicular,
    get_segment_lengths,
    normalize_vectors,
)

CANDIDATES_PER_SIDE = 3
MAX_MISFIT = 9.0
MIN_TILT_DEGREES = 1.5
MAX_TILT_DEGREES = 55.0
MIN_SIDE_COVERAGE = 0.25
MIN_SINGLE_COVERAGE = 0.6
NESTED_SUPPORT_RATIO = 1.25
INLIER_DISTANCE_PIXELS = 1.2
CONTINUITY_CORRELATION = 0.75


class Surround(Enum):
    """What lies outside the rectangle."""

    SCENE = auto()
    """A viewer, a bezel or a room: the image is a photo."""
    ANATOMY = auto()
    """The same anatomy at another exposure: the edges are a collimator's."""
    FILL = auto()
    """One digital grey level: probably the shutter of a flat export."""


@dataclass(frozen=True)
class TiltedFrame:
    homography: FloatArray
    tilt_degrees: float
    surround: Surround


@dataclass(frozen=True)
class FrameCandidate:
    corners: FloatArray
    pose: PlanePose
    coverage: FloatArray
    """The fraction of each side that was detected."""
    axis_supports: FloatArray
    """The length of all lines that run to the horizontal and to the vertical vanishing point."""

    @property
    def score(self) -> float:
        return float(self.axis_supports.sum()) * (1 - 0.02 * self.pose.misfit)

    @property
    def is_nested(self) -> bool:
        """Whether further edges share both vanishing points, as a viewer and a bezel do."""
        side_lengths = _get_side_lengths(self.corners).reshape(2, 2).sum(axis=0)
        return bool(np.all(self.axis_supports > NESTED_SUPPORT_RATIO * side_lengths))

    @property
    def is_plausible(self) -> bool:
        is_rectangle = self.pose.misfit < MAX_MISFIT and self.pose.tilt_degrees < MAX_TILT_DEGREES
        return is_rectangle and (self.is_nested or self.coverage.mean() >= MIN_SINGLE_COVERAGE)


def find_tilted_frame(image: GrayImage, anatomy: FloatArray, camera: Camera) -> TiltedFrame | None:
    """Return the best supported quadrilateral around `anatomy` that can be a tilted rectangle."""
    lines = find_frame_lines(image, anatomy)
    candidates = []
    for sides in product(*_group_by_side(lines, anatomy.mean(axis=0))):
        corners = _intersect_sides(sides)
        supports = np.array([side.support for side in sides])
        coverage = np.minimum(supports / (_get_side_lengths(corners) + 1), 1)
        is_in_view = get_overflow(corners, image.shape) < 0.25 * max(image.shape)
        if is_in_view and coverage.min() >= MIN_SIDE_COVERAGE:
            vanishing_points, axis_supports = _fit_vanishing_points(sides, lines)
            pose = estimate_plane_pose(vanishing_points, camera)
            candidates.append(FrameCandidate(corners, pose, coverage, axis_supports))
    plausible = (candidate for candidate in candidates if candidate.is_plausible)
    best = max(plausible, key=lambda candidate: candidate.score, default=None)
    if best is None or best.pose.tilt_degrees < MIN_TILT_DEGREES:
        return None
    surround = Surround.SCENE if best.is_nested else _classify_surround(image, best.corners)
    return TiltedFrame(best.pose.homography, best.pose.tilt_degrees, surround)


def _get_side_lengths(corners: FloatArray) -> FloatArray:
    return get_segment_lengths(corners[[0, 1, 2, 3, 0]])


def _group_by_side(lines: list[FrameLine], center: FloatArray) -> list[list[FrameLine]]:
    """Return the longest lines above, right of, below and left of `center`."""
    groups: list[list[FrameLine]] = [[], [], [], []]
    for line in sorted(lines, key=lambda line: -line.support):
        x, y = -line.measure_distances(center) * get_perpendicular(line.direction)
        groups[round(np.arctan2(x, -y) / (np.pi / 2)) % 4].append(line)
    return [group[:CANDIDATES_PER_SIDE] for group in groups]


def _intersect_sides(sides: tuple[FrameLine, ...]) -> FloatArray:
    """Return the corners, so that side `i` runs from corner `i` to corner `i + 1`."""
    coefficients = np.array([side.coefficients for side in sides])
    corners = np.cross(np.roll(coefficients, 1, axis=0), coefficients)
    return np.asarray(corners[:, :2] / (corners[:, 2:] + 1e-12), np.float64)


def _fit_vanishing_points(
    sides: tuple[FrameLine, ...], lines: list[FrameLine]
) -> tuple[FloatArray, FloatArray]:
    """Return where opposite `sides` meet, and the summed support of the `lines` that agree."""
    top, right, bottom, left = (side.coefficients for side in sides)
    points = normalize_vectors(np.array([np.cross(top, bottom), np.cross(left, right)]))
    ends = np.array([line.ends for line in lines])
    middles = ends.mean(axis=1)
    rays = normalize_vectors(points[:, None, :2] - points[:, None, 2:] * middles)
    deviations = np.abs(np.sum(get_perpendicular(rays) * (ends[:, 0] - middles), axis=-1))
    agreement = np.maximum(1 - (deviations / INLIER_DISTANCE_PIXELS) ** 2, 0)
    return points, agreement @ np.array([line.support for line in lines])


def _classify_surround(image: GrayImage, corners: FloatArray) -> Surround:
    inside = np.zeros_like(image)
    cv2.fillPoly(inside, [np.round(corners).astype(np.int32)], (1,))
    is_outside = cv2.dilate(inside, np.ones((9, 9), np.uint8)) == 0
    if not is_outside.any():
        return Surround.FILL
    darkest, brightest = np.percentile(image[is_outside], [8, 92])
    if brightest - darkest <= 1 or brightest <= 6 or darkest >= 249:
        return Surround.FILL
    if _measure_continuity(image, corners) > CONTINUITY_CORRELATION:
        return Surround.ANATOMY
    return Surround.SCENE


def _measure_continuity(image: GrayImage, corners: FloatArray) -> float:
    """Return the correlation between the changes in brightness on either side of the border."""
    vectors = np.roll(corners, -1, axis=0) - corners
    border = corners[:, None] + np.linspace(0.04, 0.96, 32)[:, None] * vectors[:, None]
    outward = 6 * get_perpendicular(normalize_vectors(vectors))[:, None]
    smooth = cv2.blur(image.astype(np.float32), (5, 5))
    changes = []
    for points in (border - outward, border + outward):
        x, y = np.moveaxis(points.astype(np.float32), -1, 0)
        profiles = cv2.remap(smooth, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
        changes.append(np.diff(profiles, axis=1).ravel())
    inner, outer = changes
    return float(inner @ outer / (np.linalg.norm(inner) * np.linalg.norm(outer) + 1e-6))
