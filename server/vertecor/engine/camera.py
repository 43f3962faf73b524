"""A pinhole model of the phone's camera, and the pose of a plane seen through it."""

import math
from dataclasses import dataclass

import numpy as np

from vertecor.engine.geometry import (
    FloatArray,
    build_similarity,
    get_center,
    get_perpendicular,
    normalize_vectors,
    transform_points,
)
from vertecor.engine.results import Framing

# Focal length over the image diagonal. A phone's main camera is about 26 mm equivalent (0.6);
# without a framing hint the image has often been cropped, which lengthens it.
SOURCE_FOCAL_RATIO = 0.62
UNKNOWN_CROP_FOCAL_RATIO = 0.72
MIN_INFERENCE_SINE = 0.15
FOCAL_LOG_SIGMA = 0.3
FOCAL_FACTORS = np.exp(np.linspace(-0.9, 0.9, 37))


@dataclass(frozen=True)
class Camera:
    focal_length: float
    principal_point: FloatArray

    @property
    def intrinsics(self) -> FloatArray:
        return build_similarity(np.zeros(2), self.principal_point, self.focal_length)

    def transform(self, similarity: FloatArray) -> "Camera":
        """Return the camera of the image that `similarity` maps this camera's image to."""
        scale = float(np.linalg.norm(similarity[:2, 0]))
        return Camera(self.focal_length * scale, transform_points(similarity, self.principal_point))


@dataclass(frozen=True)
class PlanePose:
    homography: FloatArray
    """From the image to the plane, up to a similarity."""
    tilt_degrees: float
    misfit: float
    """Squared standard deviations from a rectangle seen through a usual focal length."""


def estimate_camera(shape: tuple[int, ...], framing: Framing | None) -> Camera:
    diagonal = math.hypot(*shape)
    if framing is None:
        return Camera(UNKNOWN_CROP_FOCAL_RATIO * diagonal, get_center(shape))
    source = np.array([framing.source_width, framing.source_height])
    origin = np.array([framing.crop_x, framing.crop_y])
    size = np.array([framing.crop_width, framing.crop_height])
    scale = diagonal / float(np.linalg.norm(size))
    focal_length = SOURCE_FOCAL_RATIO * float(np.linalg.norm(source)) * scale
    # A crop that was also rotated no longer says where the optical axis is.
    is_rotated = not np.allclose(size * scale, shape[::-1], rtol=0.03)
    if is_rotated or np.any(origin + size > 1.01 * source):
        return Camera(focal_length, get_center(shape))
    return Camera(focal_length, (source / 2 - origin) * scale - 0.5)


def infer_vanishing_point(line: FloatArray, other_point: FloatArray, camera: Camera) -> FloatArray:
    """Return the vanishing point on `line` whose direction is perpendicular to `other_point`.

    Where nearly every point of `line` would qualify, return the untilted one, at infinity.
    """
    other_axis = normalize_vectors(np.linalg.solve(camera.intrinsics, other_point))
    axis = np.cross(normalize_vectors(line @ camera.intrinsics), other_axis)
    if np.linalg.norm(axis) < MIN_INFERENCE_SINE:
        return np.append(get_perpendicular(line[:2]), 0)
    return camera.intrinsics @ axis


def estimate_plane_pose(vanishing_points: FloatArray, camera: Camera) -> PlanePose:
    """Return the pose of a plane from the homogeneous vanishing points of its x and y axes.

    The axes are perpendicular, which refines the focal length when both are tilted.
    """
    focal_lengths = camera.focal_length * FOCAL_FACTORS
    centered = vanishing_points[:, :2] - vanishing_points[:, 2:] * camera.principal_point
    depths = np.outer(focal_lengths, vanishing_points[:, 2])[..., None]
    planar = np.broadcast_to(centered, (len(focal_lengths), 2, 2))
    axes = normalize_vectors(np.concatenate([planar, depths], axis=-1))
    cosines = np.sum(axes[:, 0] * axes[:, 1], axis=-1)
    # An error in the principal point skews the axes in proportion to their tilt.
    cosine_sigma = 0.005 + 0.04 * np.linalg.norm(axes[len(axes) // 2, :, 2])
    misfits = (cosines / cosine_sigma) ** 2 + (np.log(FOCAL_FACTORS) / FOCAL_LOG_SIGMA) ** 2
    best = int(np.argmin(misfits))
    x_axis, y_axis = axes[best] * np.where(np.diag(axes[best]) < 0, -1, 1)[:, None]
    intrinsics = Camera(focal_lengths[best], camera.principal_point).intrinsics
    plane_to_image = intrinsics @ np.column_stack([x_axis, y_axis, [0, 0, 1]])
    normal = normalize_vectors(np.cross(x_axis, y_axis))
    tilt_degrees = float(np.degrees(np.arccos(min(abs(normal[2]), 1))))
    return PlanePose(np.linalg.pinv(plane_to_image), tilt_degrees, float(misfits[best]))
