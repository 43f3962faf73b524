"""Recovery of the radiograph's plane from the rectangle around it in a photo."""

from dataclasses import dataclass

import cv2
import numpy as np

from vertecor.engine.anatomy import APEX, ATRIUM, CARINA
from vertecor.engine.camera import Camera
from vertecor.engine.decoding import GrayImage
from vertecor.engine.frame_lines import FrameLine, find_frame_lines
from vertecor.engine.geometry import FloatArray, get_perpendicular, normalize_vectors
from vertecor.engine.preprocessing import sample_points
from vertecor.engine.quadrilaterals import (
    Quadrilateral,
    find_best_quadrilateral,
    measure_flat_support,
)

CONTINUITY_CORRELATION = 0.55
# The last endplates can lie outside the radiograph, so the frame has to enclose only these.
ENCLOSED_INDICES = [0, 5, CARINA, APEX, ATRIUM]


@dataclass(frozen=True)
class Frame:
    """The rectangle around the thorax."""

    homography: FloatArray
    tilt_degrees: float
    needs_correction: bool
    """False if its edges may be the skewed collimator of a flat export."""


def find_frame(
    image: GrayImage, keypoints: FloatArray, camera: Camera, is_known_photo: bool
) -> Frame | None:
    """Return the frame around `keypoints`. Unless `is_known_photo`, only a tilted one counts."""
    anatomy = keypoints[ENCLOSED_INDICES]
    lines = find_frame_lines(image, anatomy)
    best = find_best_quadrilateral(lines, anatomy.mean(axis=0), image.shape, camera)
    if best is None or not (is_known_photo or _has_evidence_of_tilt(best, lines)):
        return None
    needs_correction = is_known_photo or _has_scene_outside(image, best)
    return Frame(best.pose.homography, best.pose.tilt_degrees, needs_correction)


def _has_evidence_of_tilt(frame: Quadrilateral, lines: list[FrameLine]) -> bool:
    """Whether `frame` explains far more of `lines` than a flat image would.

    In a flat export the back, the sternum or a caliper line can pass for a slanted horizontal side.
    Little passes for a slanted vertical one.
    """
    max_flat_share = 0.7 if frame.is_nested or frame.has_converging_sides(axis=1) else 0.55
    flat_share = measure_flat_support(lines) / frame.axis_supports.sum()
    return not frame.is_flat and bool(flat_share < max_flat_share)


def _has_scene_outside(image: GrayImage, frame: Quadrilateral) -> bool:
    """Whether a viewer, a bezel or a room surrounds `frame`.

    Outside a collimator lies one digital grey level, or the same anatomy at another exposure.
    """
    if frame.is_nested:
        return True
    inside = np.zeros_like(image)
    cv2.fillPoly(inside, [np.round(frame.corners).astype(np.int32)], (1,))
    is_outside = cv2.dilate(inside, np.ones((9, 9), np.uint8)) == 0
    if not is_outside.any():
        return False
    darkest, brightest = np.percentile(image[is_outside], [8, 92])
    is_fill = brightest - darkest <= 1 or brightest <= 6 or darkest >= 249
    return not is_fill and _measure_continuity(image, frame) <= CONTINUITY_CORRELATION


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
