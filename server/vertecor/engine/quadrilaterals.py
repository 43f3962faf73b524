"""The search for four frame lines, or three and the image border, that form a tilted rectangle."""

from dataclasses import dataclass
from itertools import product

import numpy as np

from vertecor.engine.camera import Camera, PlanePose, estimate_plane_pose, infer_vanishing_point
from vertecor.engine.frame_lines import FrameLine
from vertecor.engine.geometry import (
    FloatArray,
    get_center,
    get_corners,
    get_overflow,
    get_perpendicular,
    normalize_vectors,
)

CANDIDATES_PER_SIDE = 3
MAX_MISFIT = 9.0
MAX_FLAT_TILT_DEGREES = 2.0
MAX_TILT_DEGREES = 55.0
INLIER_DISTANCE_PIXELS = 1.2
NESTED_SUPPORT_RATIO = 1.25
# Fractions of a side's visible length that must have been detected.
MIN_SIDE_COVERAGE = 0.25
MIN_MEAN_COVERAGE = 0.6
MIN_THREE_SIDED_COVERAGE = 0.7
MIN_SUPPORT_RATIO = 0.3
MAX_THREE_SIDED_TILT_DEGREES = 25.0
MIN_CONVERGENCE_DEGREES = 2.0


@dataclass(frozen=True)
class Quadrilateral:
    """Sides are ordered top, right, bottom, left; side `i` starts at corner `i`."""

    corners: FloatArray
    pose: PlanePose
    side_lengths: FloatArray
    coverage: FloatArray
    """The detected fraction of each side; 0 for the image border."""
    axis_supports: FloatArray
    """The length of all lines that run to the horizontal and to the vertical vanishing point."""

    @property
    def is_closed(self) -> bool:
        return bool(self.coverage.all())

    @property
    def is_flat(self) -> bool:
        return self.pose.tilt_degrees < MAX_FLAT_TILT_DEGREES

    @property
    def score(self) -> float:
        # Three sides always fit a rectangle, so their zero misfit is no evidence.
        misfit = self.pose.misfit if self.is_closed else MAX_MISFIT
        return float(self.axis_supports.sum()) * (1 - 0.02 * misfit)

    @property
    def is_nested(self) -> bool:
        """Whether further edges share both vanishing points, as a viewer and a bezel do."""
        own_supports = (self.side_lengths * (self.coverage > 0)).reshape(2, 2).sum(axis=0)
        return bool(np.all(self.axis_supports > NESTED_SUPPORT_RATIO * own_supports))

    @property
    def is_plausible(self) -> bool:
        if self.pose.misfit > MAX_MISFIT or self.pose.tilt_degrees > MAX_TILT_DEGREES:
            return False
        is_detected = self.coverage > 0
        supports = (self.coverage * self.side_lengths)[is_detected]
        # A forelimb across the corner of a collimator also makes a side, but a short one.
        is_balanced = supports.min() >= MIN_SUPPORT_RATIO * supports.max()
        if self.is_closed:
            return self.is_nested or bool(is_balanced and self.coverage.mean() >= MIN_MEAN_COVERAGE)
        is_complete = is_balanced and self.coverage[is_detected].min() >= MIN_THREE_SIDED_COVERAGE
        if not is_complete or self.pose.tilt_degrees > MAX_THREE_SIDED_TILT_DEGREES:
            return False
        return self.is_flat or self.is_nested or self._has_converging_sides()

    def _has_converging_sides(self) -> bool:
        """Whether the two detected sides that lie opposite each other are not parallel."""
        missing = int(np.argmin(self.coverage))
        directions = normalize_vectors(np.roll(self.corners, -1, axis=0) - self.corners)
        sine = directions[missing - 1] @ get_perpendicular(directions[missing - 3])
        return bool(abs(sine) > np.sin(np.radians(MIN_CONVERGENCE_DEGREES)))


def find_best_quadrilateral(
    lines: list[FrameLine], center: FloatArray, shape: tuple[int, ...], camera: Camera
) -> Quadrilateral | None:
    """Return the best supported quadrilateral around `center`, in an image of `shape`."""
    candidates = (
        _build_quadrilateral(sides, lines, shape, camera)
        for sides in product(*_group_by_side(lines, center, shape))
        if sum(side.support > 0 for side in sides) >= 3
    )
    plausible = [candidate for candidate in candidates if candidate and candidate.is_plausible]
    return max(plausible, key=lambda candidate: candidate.score, default=None)


def _group_by_side(
    lines: list[FrameLine], center: FloatArray, shape: tuple[int, ...]
) -> list[list[FrameLine]]:
    """Return for each side its longest lines, and the image border with a support of 0."""
    groups: list[list[FrameLine]] = [[], [], [], []]
    for line in sorted(lines, key=lambda line: -line.support):
        x, y = -line.measure_distances(center) * get_perpendicular(line.direction)
        groups[round(np.arctan2(x, -y) / (np.pi / 2)) % 4].append(line)
    return [
        [*group[:CANDIDATES_PER_SIDE], FrameLine(get_corners(shape)[[index, (index + 1) % 4]], 0)]
        for index, group in enumerate(groups)
    ]


def _build_quadrilateral(
    sides: tuple[FrameLine, ...], lines: list[FrameLine], shape: tuple[int, ...], camera: Camera
) -> Quadrilateral | None:
    coefficients = np.array([side.coefficients for side in sides])
    intersections = np.cross(np.roll(coefficients, 1, axis=0), coefficients)
    corners = intersections[:, :2] / (intersections[:, 2:] + 1e-12)
    if get_overflow(corners, shape) > 0.25 * max(shape):
        return None
    side_lengths = _measure_visible_lengths(corners, shape)
    coverage = np.minimum(np.array([side.support for side in sides]) / (side_lengths + 1), 1)
    if coverage[coverage > 0].min() < MIN_SIDE_COVERAGE:
        return None
    points = np.cross(coefficients[:2], coefficients[2:])
    for missing in np.flatnonzero(coverage == 0):
        inferred = infer_vanishing_point(coefficients[missing - 2], points[1 - missing % 2], camera)
        if inferred is None:
            return None
        points[missing % 2] = inferred
    points = normalize_vectors(points)
    pose = estimate_plane_pose(points, camera)
    return Quadrilateral(corners, pose, side_lengths, coverage, _measure_supports(points, lines))


def _measure_visible_lengths(corners: FloatArray, shape: tuple[int, ...]) -> FloatArray:
    vectors = np.roll(corners, -1, axis=0) - corners
    points = corners[:, None] + np.linspace(0, 1, 20)[:, None] * vectors[:, None]
    is_visible = np.all(np.abs(points - get_center(shape)) <= get_center(shape) + 1, axis=-1)
    return np.asarray(np.linalg.norm(vectors, axis=1) * is_visible.mean(axis=1))


def _measure_supports(vanishing_points: FloatArray, lines: list[FrameLine]) -> FloatArray:
    """Return for each vanishing point the summed support of the `lines` that run to it."""
    ends = np.array([line.ends for line in lines])
    middles = ends.mean(axis=1)
    points = vanishing_points[:, None]
    rays = normalize_vectors(points[..., :2] - points[..., 2:] * middles)
    deviations = np.abs(np.sum(get_perpendicular(rays) * (ends[:, 0] - middles), axis=-1))
    agreement = np.maximum(1 - (deviations / INLIER_DISTANCE_PIXELS) ** 2, 0)
    return np.asarray(agreement @ np.array([line.support for line in lines]))
