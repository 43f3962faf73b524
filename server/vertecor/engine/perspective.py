"""Recovery of the radiograph's plane from the rectangle around it in a photo."""

from dataclasses import dataclass
from enum import Enum, auto

import cv2
import numpy as np

from vertecor.engine.camera import Camera
from vertecor.engine.decoding import GrayImage
from vertecor.engine.frame_lines import find_frame_lines
from vertecor.engine.geometry import (
    FloatArray,
    get_perpendicular,
    normalize_vectors,
)
from vertecor.engine.preprocessing import sample_points
from vertecor.engine.quadrilaterals import Quadrilateral, find_best_quadrilateral

CONTINUITY_CORRELATION = 0.55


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


def find_tilted_frame(image: GrayImage, anatomy: FloatArray, camera: Camera) -> TiltedFrame | None:
    """Return the rectangle around the `anatomy` points, unless there is none or it is flat."""
    lines = find_frame_lines(image, anatomy)
    best = find_best_quadrilateral(lines, anatomy.mean(axis=0), image.shape, camera)
    if best is None or best.is_flat:
        return None
    surround = Surround.SCENE if best.is_nested else _classify_surround(image, best)
    return TiltedFrame(best.pose.homography, best.pose.tilt_degrees, surround)


def _classify_surround(image: GrayImage, frame: Quadrilateral) -> Surround:
    inside = np.zeros_like(image)
    cv2.fillPoly(inside, [np.round(frame.corners).astype(np.int32)], (1,))
    is_outside = cv2.dilate(inside, np.ones((9, 9), np.uint8)) == 0
    if not is_outside.any():
        return Surround.FILL
    darkest, brightest = np.percentile(image[is_outside], [8, 92])
    if brightest - darkest <= 1 or brightest <= 6 or darkest >= 249:
        return Surround.FILL
    if _measure_continuity(image, frame) > CONTINUITY_CORRELATION:
        return Surround.ANATOMY
    return Surround.SCENE


def _measure_continuity(image: GrayImage, frame: Quadrilateral) -> float:
    """Return the correlation between the changes in brightness on either side of the border."""
    corners = frame.corners[frame.coverage > 0]
    vectors = np.roll(frame.corners, -1, axis=0)[frame.coverage > 0] - corners
    border = corners[:, None] + np.linspace(0.04, 0.96, 192)[:, None] * vectors[:, None]
    outward = 7 * get_perpendicular(normalize_vectors(vectors))[:, None]
    # Twelve means per side keep the outline of the body and drop ribs and noise.
    inner, outer = (
        np.diff(sample_points(image, points).reshape(len(corners), 12, -1).mean(axis=-1)).ravel()
        for points in (border - outward, border + outward)
    )
    return float(inner @ outer / (np.linalg.norm(inner) * np.linalg.norm(outer) + 1e-6))
