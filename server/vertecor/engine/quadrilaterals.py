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
MIN_THREE_SIDED_COVERAGE = 0.6
MIN_SUPPORT_RATIO = 0.3
MAX_THREE_SIDED_TILT_DEGREES = 25.0
MIN_CONVERGENCE_SINE = np.sin(np.radians(2))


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
        return float(self.axis_supports.sum()) * (1 - 0.02 * self.pose.misfit)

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
        missing_side = int(np.argmin(self.coverage))
        return self.is_flat or self.is_nested or self.has_converging_sides(1 - missing_side % 2)

    def has_converging_sides(self, axis: int) -> bool:
        """Whether the horizontal (`axis` 0) or vertical (1) sides are detected and not parallel."""
        directions = normalize_vectors(np.roll(self.corners, -1, axis=0) - self.corners)
        sine = directions[axis] @ get_perpendicular(directions[axis + 2])
        return bool(self.coverage[axis::2].all() and abs(sine) > MIN_CONVERGENCE_SINE)


def find_best_quadrilateral(
    lines: list[FrameLine], center: FloatArray, shape: tuple[int, ...], camera: Camera
) -> Quadrilateral | None:
    """Return the best supported quadrilateral around `center`, preferring four detected sides."""
    combinations = list(product(*_group_by_side(lines, center, shape)))
    for side_count in (4, 3):
        candidates = (
            _build_quadrilateral(sides, lines, shape, camera)
            for sides in combinations
            if sum(side.support > 0 for side in sides) == side_count
        )
        if plausible := [item for item in candidates if item and item.is_plausible]:
            return max(plausible, key=lambda candidate: candidate.score)
    return None


def measure_flat_support(lines: list[FrameLine]) -> float:
    """Return the largest support of `lines` that are parallel or perpendicular to one another."""
    axes = ([line.direction, get_perpendicular(line.direction)] for line in lines)
    points_at_infinity = (np.column_stack([pair, [0, 0]]) for pair in axes)
    return max(float(_measure_supports(points, lines).sum()) for points in points_at_infinity)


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
        axis = missing % 2
        points[axis] = infer_vanishing_point(coefficients[missing - 2], points[1 - axis], camera)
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
