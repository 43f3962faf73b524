"""Plane geometry on arrays of (x, y) points and 3x3 homogeneous matrices."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]


def transform_points(matrix: FloatArray, points: FloatArray) -> FloatArray:
    projected = points @ matrix[:, :2].T + matrix[:, 2]
    return projected[..., :2] / projected[..., 2:]


def build_similarity(
    source: FloatArray, target: FloatArray, scale: float = 1.0, angle: float = 0.0
) -> FloatArray:
    """Return the matrix that moves `source` to `target`, scaled and rotated by `angle` radians."""
    cosine, sine = scale * np.cos(angle), scale * np.sin(angle)
    matrix = np.array([[cosine, -sine, 0.0], [sine, cosine, 0.0], [0.0, 0.0, 1.0]])
    matrix[:2, 2] = target - matrix[:2, :2] @ source
    return matrix


def fit_similarity(source: FloatArray, target: FloatArray) -> FloatArray:
    """Return the least-squares similarity from the `source` points to the `target` points."""
    source_mean, target_mean = source.mean(axis=0), target.mean(axis=0)
    source_complex = (source - source_mean) @ np.array([1, 1j])
    target_complex = (target - target_mean) @ np.array([1, 1j])
    energy = max(float(np.sum(np.abs(source_complex) ** 2)), 1e-9)
    factor = complex(np.vdot(source_complex, target_complex)) / energy
    return build_similarity(
        source_mean, target_mean, max(abs(factor), 1e-6), float(np.angle(factor))
    )


def build_resize_matrix(scale_x: float, scale_y: float) -> FloatArray:
    """Return the mapping of pixel centres under `cv2.resize`."""
    return np.array([[scale_x, 0, (scale_x - 1) / 2], [0, scale_y, (scale_y - 1) / 2], [0, 0, 1.0]])


def get_center(shape: tuple[int, ...]) -> FloatArray:
    return (np.array([shape[1], shape[0]], np.float64) - 1) / 2


def get_corners(shape: tuple[int, ...]) -> FloatArray:
    """Return the corner pixels of an image of `shape`, clockwise from the top left."""
    return 2 * get_center(shape) * np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float64)


def get_segment_lengths(polyline: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(np.diff(polyline, axis=0), axis=1), np.float64)


def get_perpendicular(vectors: FloatArray) -> FloatArray:
    """Return `vectors` turned a quarter turn anticlockwise on screen, where y points down."""
    return np.stack([vectors[..., 1], -vectors[..., 0]], axis=-1)


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    lengths = np.maximum(np.linalg.norm(vectors, axis=-1, keepdims=True), 1e-12)
    return np.asarray(vectors / lengths, np.float64)


def get_scale(matrix: FloatArray) -> float:
    """Return the mean magnification of the linear part of `matrix`."""
    return float(np.sqrt(abs(np.linalg.det(matrix[:2, :2]))))


def get_overflow(points: FloatArray, shape: tuple[int, ...]) -> float:
    """Return how far the worst of `points` lies outside an image of `shape`; negative if inside."""
    center = get_center(shape)
    return float(np.max(np.abs(points - center) - center))
