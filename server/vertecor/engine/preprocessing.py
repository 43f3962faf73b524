"""Resampling and normalization of network inputs, shared by training and inference."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import map_coordinates

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, build_resize_matrix, get_scale

Tensor = NDArray[np.float32]

# Source pixels per crop pixel: enough to keep detail, too few for bilinear sampling to alias.
OVERSAMPLING = 1.3


def shrink_image(image: GrayImage, scale: float) -> tuple[GrayImage, FloatArray]:
    """Return `image` area-averaged by `scale` (at most 1), and the matrix from the input to it."""
    height, width = image.shape
    size = (max(1, round(width * min(scale, 1))), max(1, round(height * min(scale, 1))))
    shrunk = cv2.resize(image, size, interpolation=cv2.INTER_AREA)
    return np.asarray(shrunk, np.uint8), build_resize_matrix(size[0] / width, size[1] / height)


def warp_image(image: GrayImage, matrix: FloatArray, side: int, fill: int = 0) -> GrayImage:
    warped = cv2.warpPerspective(image, matrix, (side, side), borderValue=(fill,))
    return np.asarray(warped, np.uint8)


def sample_crops(image: GrayImage, matrices: Sequence[FloatArray], side: int) -> list[GrayImage]:
    """Return one square crop for each of `matrices`, which must have similar scales."""
    scale = float(np.mean([get_scale(matrix) for matrix in matrices]))
    source, shrink_matrix = shrink_image(image, OVERSAMPLING * scale)
    return [warp_image(source, matrix @ np.linalg.inv(shrink_matrix), side) for matrix in matrices]


def sample_points(image: GrayImage, points: FloatArray) -> FloatArray:
    """Return the grey level at each (x, y) on the last axis of `points`, by interpolation."""
    coordinates = np.moveaxis(points[..., ::-1], -1, 0)
    return np.asarray(map_coordinates(image, coordinates, np.float64, order=1, mode="nearest"))


def normalize_crop(crop: GrayImage) -> Tensor:
    """Return two channels: `crop` standardized by its central region, and its local contrast."""
    pixels = crop.astype(np.float32)
    margin = len(crop) // 6
    center = pixels[margin:-margin, margin:-margin]
    standardized = (pixels - center.mean()) / (center.std() + 2)
    detail = standardized - cv2.blur(standardized, (11, 11))
    local_contrast = detail / (cv2.blur(np.abs(detail), (25, 25)) + 0.03)
    return np.asarray(np.clip([standardized, 0.7 * local_contrast], -4, 4), np.float32)
