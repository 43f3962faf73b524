"""Fit the confidence on the validation split: `python -m training.calibrate`."""

from functools import partial
from pathlib import Path

import numpy as np
import typer
from scipy.optimize import minimize
from scipy.stats import logistic

from training.damage import DAMAGES
from training.dataset import load_radiographs
from training.trials import CLEAN, map_radiographs, run_trials
from vertecor.engine.confidence import CALIBRATION_FILE_NAME, Calibration
from vertecor.engine.geometry import FloatArray
from vertecor.engine.networks import WEIGHTS_DIRECTORY

# The trials repeat a few dozen images, so the weights need strong regularization.
RIDGE_PENALTY = 0.03
CONDITIONS = [CLEAN, *DAMAGES, "blur", "glare", "washed out"]


def fit_error_scale(features: FloatArray, errors: FloatArray) -> list[float]:
    """Return maximum-likelihood weights such that `exp(features @ weights)` scales `errors`.

    All weights but the intercept are non-negative: more uncertainty never raises confidence.
    """

    def compute_cost(weights: FloatArray) -> float:
        likelihood = np.mean(logistic.logpdf(errors, scale=np.exp(features @ weights)))
        return float(RIDGE_PENALTY * np.sum(weights[1:] ** 2) - likelihood)

    bounds = [(-np.inf, np.inf)] + [(0, np.inf)] * (features.shape[1] - 1)
    result = minimize(compute_cost, np.zeros(features.shape[1]), method="L-BFGS-B", bounds=bounds)
    return [round(float(weight), 3) for weight in result.x]


def calibrate_confidence(weights_directory: Path = WEIGHTS_DIRECTORY, processes: int = 2) -> None:
    task = partial(run_trials, conditions=CONDITIONS)
    trials = map_radiographs(task, load_radiographs("validation"), weights_directory, processes)
    features = np.array([trial.outcome.features for trial in trials])
    calibration = Calibration(
        vhs_weights=fit_error_scale(features, np.array([trial.vhs_error for trial in trials])),
        vlas_weights=fit_error_scale(features, np.array([trial.vlas_error for trial in trials])),
    )
    content = calibration.model_dump_json(indent=2)
    (weights_directory / CALIBRATION_FILE_NAME).write_text(content + "\n")
    typer.echo(content)


if __name__ == "__main__":
    typer.run(calibrate_confidence)
