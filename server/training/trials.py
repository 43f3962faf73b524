"""Runs of the engine on labelled images, clean or altered, for calibration and evaluation."""

import zlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial
from itertools import chain
from multiprocessing import get_context
from pathlib import Path
from typing import TypeVar

import numpy as np
from numpy.random import Generator

from training.damage import DAMAGES
from training.dataset import Label, Radiograph
from vertecor.engine.confidence import VHS_TOLERANCE, VLAS_TOLERANCE, extract_features
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray
from vertecor.engine.measuring import Engine
from vertecor.engine.orientation import Orientation
from vertecor.engine.results import Reason, UnmeasurableError
from vertecor.engine.scoring import Scores, score_shape

Result = TypeVar("Result")

CLEAN = "clean"
REORIENTATIONS = {
    "quarter turn": Orientation(quarter_turns=1),
    "mirrored": Orientation(is_mirrored=True),
    "inverted": Orientation(is_inverted=True),
}


@dataclass(frozen=True)
class Outcome:
    """`scores` are kept even when the engine refuses them, so that no error goes uncounted."""

    scores: Scores
    features: FloatArray
    confidence: float
    reason: Reason | None


@dataclass(frozen=True)
class Trial:
    radiograph: Radiograph
    label: Label
    condition: str
    outcome: Outcome

    @property
    def vhs_error(self) -> float:
        return self.outcome.scores.vhs - self.label.vhs

    @property
    def vlas_error(self) -> float:
        return self.outcome.scores.vlas - self.label.vlas

    @property
    def is_within_tolerance(self) -> bool:
        return abs(self.vhs_error) <= VHS_TOLERANCE and abs(self.vlas_error) <= VLAS_TOLERANCE


def create_random(*keys: object) -> Generator:
    """Return a generator seeded by `keys`, so that a trial does not depend on the others."""
    return np.random.default_rng(zlib.crc32(repr(keys).encode()))


def run_engine(engine: Engine, image: GrayImage) -> Outcome:
    reading = engine.reader.read_radiograph(image)
    scores, features = (
        score_shape(reading.localization.shape),
        extract_features(reading.localization),
    )
    try:
        measurement = engine.judge_reading(reading)
    except UnmeasurableError as error:
        return Outcome(scores, features, 0.0, error.reason)
    return Outcome(scores, features, measurement.confidence, measurement.reason)


def run_trials(engine: Engine, radiograph: Radiograph, conditions: list[str]) -> list[Trial]:
    """Return a trial per condition: `CLEAN`, or a key of `DAMAGES` or `REORIENTATIONS`."""
    label = radiograph.label
    if label is None:
        return []
    original = radiograph.read_image()
    trials = []
    for index, condition in enumerate(conditions):
        image = original
        if condition in DAMAGES:
            random = create_random(radiograph.id, condition, conditions[:index].count(condition))
            image = DAMAGES[condition](original, label.shape, random)
        elif condition != CLEAN:
            image = REORIENTATIONS[condition].transform_image(original)
        trials.append(Trial(radiograph, label, condition, run_engine(engine, image)))
    return trials


def map_radiographs(
    task: Callable[[Engine, Radiograph], list[Result]],
    radiographs: list[Radiograph],
    weights_directory: Path,
    process_count: int,
) -> list[Result]:
    """Run `task` on each radiograph in single-threaded processes and concatenate the results."""
    with get_context("spawn").Pool(process_count) as pool:
        batches = pool.map(partial(_run_task, task, weights_directory), radiographs, chunksize=1)
    return list(chain.from_iterable(batches))


def _run_task(
    task: Callable[[Engine, Radiograph], list[Result]],
    weights_directory: Path,
    radiograph: Radiograph,
) -> list[Result]:
    return task(_load_engine(weights_directory), radiograph)


@cache
def _load_engine(weights_directory: Path) -> Engine:
    return Engine(1, weights_directory)
