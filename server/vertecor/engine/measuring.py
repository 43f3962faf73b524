"""The engine's entry point: an image in, landmarks and scores out."""

from pathlib import Path

import cv2

from vertecor.engine.confidence import extract_features, load_calibration
from vertecor.engine.decoding import GrayImage
from vertecor.engine.markup import build_landmarks, build_spine_lengths
from vertecor.engine.networks import WEIGHTS_DIRECTORY, compute_model_version
from vertecor.engine.quality import explain_low_confidence, find_fault
from vertecor.engine.reading import RadiographReader, Reading
from vertecor.engine.results import (
    WARNING_CONFIDENCE,
    Framing,
    Measurement,
    Reason,
    UnmeasurableError,
)
from vertecor.engine.scoring import Scores, score_shape

MIN_VIEW_PROBABILITY = 0.6
MAX_CONFIDENCE = 0.99
# The ceiling on confidence when a fault takes the image outside what calibration covers.
FAULT_CONFIDENCE = 0.4
# Below this the landmarks are arbitrary, and a score would only mislead.
MIN_CONFIDENCE, MIN_WRONG_VIEW_CONFIDENCE = 0.1, 0.3


class Engine:
    """Holds the networks in memory. Create one per process."""

    def __init__(self, thread_count: int, weights_directory: Path = WEIGHTS_DIRECTORY) -> None:
        cv2.setNumThreads(thread_count)
        self.reader = RadiographReader(weights_directory, thread_count)
        self._calibration = load_calibration(weights_directory)
        self._model_version = compute_model_version(weights_directory)

    def measure_radiograph(self, image: GrayImage, framing: Framing | None = None) -> Measurement:
        """Return the measurement of `image`, or raise `UnmeasurableError`."""
        return self.judge_reading(self.reader.read_radiograph(image, framing))

    def judge_reading(self, reading: Reading) -> Measurement:
        """Score `reading` and decide between a result, a warning and `UnmeasurableError`."""
        shape = reading.localization.shape
        scores = score_shape(shape)
        view_ok = reading.view_probability >= MIN_VIEW_PROBABILITY
        fault = find_fault(reading, scores) if view_ok else Reason.WRONG_VIEW
        confidence = self._calibration.estimate_confidence(extract_features(reading.localization))
        if confidence < (MIN_CONFIDENCE if view_ok else MIN_WRONG_VIEW_CONFIDENCE):
            raise UnmeasurableError(fault or _explain_failure(reading))
        if not scores.is_in_range:
            raise UnmeasurableError(fault or Reason.OUT_OF_RANGE)
        confidence = round(min(confidence, FAULT_CONFIDENCE if fault else MAX_CONFIDENCE), 2)
        is_warned = confidence < WARNING_CONFIDENCE
        reason = (fault or explain_low_confidence(reading)) if is_warned else None
        return self._build_measurement(reading, scores, confidence, reason)

    def _build_measurement(
        self, reading: Reading, scores: Scores, confidence: float, reason: Reason | None
    ) -> Measurement:
        placement = (reading.localization.shape, scores, reading.to_image, reading.image_shape)
        return Measurement(
            vhs=round(scores.vhs, 1),
            vlas=round(scores.vlas, 1),
            long_axis_vertebrae=round(scores.long_axis, 2),
            short_axis_vertebrae=round(scores.short_axis, 2),
            confidence=confidence,
            view_ok=reason is not Reason.WRONG_VIEW,
            reason=reason,
            model_version=self._model_version,
            image_width=reading.image_shape[1],
            image_height=reading.image_shape[0],
            landmarks=build_landmarks(*placement),
            spine_lengths=build_spine_lengths(*placement),
        )


def _explain_failure(reading: Reading) -> Reason:
    reason = explain_low_confidence(reading)
    return Reason.ANATOMY_NOT_FOUND if reason is Reason.LOW_CONFIDENCE else reason
