"""Faults of an image that explain or force a warning."""

import cv2
import numpy as np

from vertecor.engine.anatomy import (
    CARINA,
    EDGES,
    OUTLINE,
    fit_thorax_crop,
    get_vertebra_length,
)
from vertecor.engine.confidence import VHS_TOLERANCE
from vertecor.engine.geometry import FloatArray, get_overflow, get_perpendicular, transform_points
from vertecor.engine.localization import Localization
from vertecor.engine.markup import cut_spine
from vertecor.engine.reading import Reading
from vertecor.engine.results import Reason
from vertecor.engine.scoring import Scores, score_shape

STEEP_TILT_DEGREES = 32.0
# The networks put cut-off landmarks just inside the border, so these margins, in vertebrae, must
# be in view: dorsal to the measured spine, and around the heart.
MIN_SPINE_MARGIN, MIN_HEART_MARGIN = 0.5, 0.35
# How much of the caudal end of the measured spine may lie outside the image.
MAX_INFERRED_VERTEBRAE = 0.7
GLARE_LEVEL = 225
BLURRED_SHARPNESS, UNUSABLE_SHARPNESS = 0.48, 0.34


def find_fault(reading: Reading, scores: Scores) -> Reason | None:
    """Return a fault that forces a warning, because the networks can be sure and wrong under it."""
    if _is_spine_cut_off(reading, scores):
        return Reason.SPINE_CUT_OFF
    if _measure_overflow(reading, reading.localization.shape[CARINA:]) > -MIN_HEART_MARGIN:
        return Reason.ANATOMY_NOT_FOUND
    if _is_angle_unsafe(reading, scores):
        return Reason.STEEP_ANGLE
    return Reason.BLUR if measure_sharpness(reading.localization) < UNUSABLE_SHARPNESS else None


def explain_low_confidence(reading: Reading) -> Reason:
    localization = reading.localization
    if _measure_overflow(reading, localization.shape[:7]) > -0.5:
        return Reason.SPINE_CUT_OFF
    if _has_glare(localization):
        return Reason.GLARE
    return (
        Reason.BLUR
        if measure_sharpness(localization) < BLURRED_SHARPNESS
        else Reason.LOW_CONFIDENCE
    )


def measure_sharpness(localization: Localization) -> float:
    """Return the ratio of fine detail to coarser detail in the middle of the thorax crop."""
    pixels = localization.crop.astype(np.float32)
    levels = np.array([cv2.GaussianBlur(pixels, (0, 0), sigma) for sigma in (0.8, 1.6, 3.2)])
    fine, coarse = np.diff(levels, axis=0)[:, 30:-50, 40:-40].std(axis=(1, 2))
    return float(fine / (coarse + 1e-3))


def _measure_overflow(reading: Reading, points: FloatArray) -> float:
    """Return how many vertebrae the worst of `points` lies outside the input image."""
    image_shape = transform_points(reading.to_image, reading.localization.shape)
    overflow = get_overflow(transform_points(reading.to_image, points), reading.image_shape)
    return overflow / max(get_vertebra_length(image_shape), 1)


def _is_spine_cut_off(reading: Reading, scores: Scores) -> bool:
    edges = reading.localization.shape[EDGES]
    dorsal_edges = edges + MIN_SPINE_MARGIN * get_perpendicular(np.gradient(edges, axis=0))
    vertebra_count = max(scores.long_axis, scores.short_axis) - MAX_INFERRED_VERTEBRAE
    return _measure_overflow(reading, cut_spine(dorsal_edges, vertebra_count)) > 0


def _is_angle_unsafe(reading: Reading, scores: Scores) -> bool:
    frame = reading.frame
    if frame is None:
        # Without edges the tilt of a photo is unknown, and 10 degrees shift VHS by about 0.6.
        return reading.is_known_photo
    if frame.needs_correction:
        return frame.tilt_degrees > STEEP_TILT_DEGREES
    # A skewed collimator is never corrected, but a photo in a black room can look the same.
    corrected = score_shape(transform_points(frame.homography, reading.localization.shape))
    return abs(corrected.vhs - scores.vhs) > VHS_TOLERANCE


def _has_glare(localization: Localization) -> bool:
    """Whether a nearly white patch covers the heart or the lung between it and the spine."""
    shape = transform_points(fit_thorax_crop(localization.shape), localization.shape)
    hull = cv2.convexHull(np.vstack([shape[EDGES], shape[OUTLINE]]).astype(np.int32))
    thorax = np.zeros_like(localization.crop)
    cv2.fillPoly(thorax, [hull], (1,))
    patches = cv2.erode(localization.crop, np.ones((15, 15), np.uint8))
    return bool(np.max(patches * thorax) >= GLARE_LEVEL)
