"""The calibrated chance that VHS is within 0.5 and VLAS within 0.3 of a reader's value."""

from pathlib import Path

import numpy as np

from vertecor.engine.geometry import FloatArray
from vertecor.engine.localization import Localization
from vertecor.engine.results import CamelModel
from vertecor.engine.scoring import score_shape

VHS_TOLERANCE, VLAS_TOLERANCE = 0.5, 0.3
CALIBRATION_FILE_NAME = "calibration.json"
# T4 to T10 carry almost every score.
SCORED_EDGE_COUNT = 7
# One limit per measure of `extract_features`. Errors over 1.0 VHS are too rare to shape the fit,
# and nearly all of those in the validation split exceed one of these.
OUTLIER_LIMITS = [0.45, 0.35, 0.42, 0.48, 0.5, 0.19]
OUTLIER_CONFIDENCE = 0.5


class Calibration(CamelModel):
    """Each score's error is logistic, with a log scale that is linear in the features."""

    vhs_weights: list[float]
    vlas_weights: list[float]

    def estimate_confidence(self, features: FloatArray) -> float:
        scales = np.exp(np.array([self.vhs_weights, self.vlas_weights]) @ features)
        chance = float(np.prod(np.tanh(np.array([VHS_TOLERANCE, VLAS_TOLERANCE]) / (2 * scales))))
        is_outlier = np.any(features[1:] > np.log(OUTLIER_LIMITS))
        return min(chance, OUTLIER_CONFIDENCE) if is_outlier else chance


def load_calibration(weights_directory: Path) -> Calibration:
    return Calibration.model_validate_json((weights_directory / CALIBRATION_FILE_NAME).read_text())


def extract_features(localization: Localization) -> FloatArray:
    """Return a constant 1, then the logarithms of measures that grow with uncertainty.

    They are the ensemble's spread in VHS and in VLAS, the heatmap spread of the carina, the apex
    and the atrium, and the endplate probability that lies off the chosen chain.
    """
    predictions = localization.predictions
    scores = [score_shape(prediction.shape) for prediction in predictions]
    score_spreads = np.std([[score.vhs, score.vlas] for score in scores], axis=0)
    heart_spreads = np.mean([prediction.heart_spreads for prediction in predictions], axis=0)
    edge_masses = np.array([item.edge_masses[:SCORED_EDGE_COUNT] for item in predictions])
    missing_mass = 1 - np.minimum(edge_masses, 1).mean()
    measures = np.r_[score_spreads, heart_spreads, missing_mass]
    return np.append(1, np.log(np.minimum(measures, 10) + 0.02))
