"""Faults of an image that explain or force a warning."""

import cv2
import numpy as np

from vertecor.engine.anatomy import (
    CARINA,
    EDGES,
    KEYPOINT_COUNT,
    OUTLINE,
    fit_thorax_crop,
    get_vertebra_length,
)
from vertecor.engine.confidence import VHS_TOLERANCE
from vertecor.engine.geometry import FloatArray, get_overflow, transform_points
from vertecor.engine.localization import Localization
from vertecor.engine.markup import cut_spine
from vertecor.engine.perspective import Surround
from vertecor.engine.reading import Reading
from vertecor.engine.results import Reason
from vertecor.engine.scoring import Scores, find_short_axis, score_shape

STEEP_TILT_DEGREES = 32.0
# How far a point may be inferred past the image border, in vertebrae.
MAX_SPINE_OVERFLOW = 0.7
# The networks put the apex of a cut-off heart just inside the border, in vertebrae.
MIN_HEART_MARGIN = 0.2
GLARE_LEVEL = 225
BLURRED_SHARPNESS, UNUSABLE_SHARPNESS = 0.48, 0.34


def find_fault(reading: Reading, scores: Scores) -> Reason | None:
    """Return a fault that forces a warning, because the networks can be sure and wrong under it."""
    shape = reading.localization.shape
    spine = cut_spine(shape[EDGES], max(scores.long_axis, scores.short_axis))
    if _measure_overflow(reading, spine) > MAX_SPINE_OVERFLOW:
        return Reason.SPINE_CUT_OFF
    if _measure_overflow(reading, spine[:2]) > 0:
        return Reason.SPINE_CUT_OFF
    heart = np.vstack([shape[CARINA:KEYPOINT_COUNT], find_short_axis(shape)])
    if _measure_overflow(reading, heart) > -MIN_HEART_MARGIN:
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


def _is_angle_unsafe(reading: Reading, scores: Scores) -> bool:
    frame = reading.frame
    if frame is None or frame.surround is Surround.ANATOMY:
        return False
    if frame.surround is Surround.SCENE:
        return frame.tilt_degrees > STEEP_TILT_DEGREES
    # A skewed shutter is never corrected, but a photo in a black room can look the same.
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
