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


class Calibration(CamelModel):
    """Each score's error is logistic, with a log scale that is linear in the features."""

    vhs_weights: list[float]
    vlas_weights: list[float]

    def estimate_confidence(self, features: FloatArray) -> float:
        scales = np.exp(np.array([self.vhs_weights, self.vlas_weights]) @ features)
        return float(np.prod(np.tanh(np.array([VHS_TOLERANCE, VLAS_TOLERANCE]) / (2 * scales))))


def load_calibration(weights_directory: Path) -> Calibration:
    return Calibration.model_validate_json((weights_directory / CALIBRATION_FILE_NAME).read_text())


def extract_features(localization: Localization) -> FloatArray:
    """Return a constant 1, then the logarithms of measures that grow with uncertainty.

    They are the ensemble's spread in VHS and in VLAS, the heatmap spread of the carina, the apex,
    the atrium and the endplates, and the endplate probability that lies off the chosen chain.
    """
    scores = map(score_shape, localization.candidates)
    score_spreads = np.std([[score.vhs, score.vlas] for score in scores], axis=0)
    edge_spread = localization.edge_spreads[:SCORED_EDGE_COUNT].mean()
    missing_mass = 1 - localization.edge_masses[:SCORED_EDGE_COUNT].mean()
    measures = np.r_[score_spreads, localization.heart_spreads, edge_spread, missing_mass]
    return np.append(1, np.log(np.minimum(measures, 10) + 0.02))
