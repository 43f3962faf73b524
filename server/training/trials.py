"""Runs of the engine on labelled images, clean or altered, for calibration and evaluation."""

import zlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.damage import DAMAGES
from training.dataset import Label, Radiograph
from vertecor.engine.confidence import VHS_TOLERANCE, VLAS_TOLERANCE, extract_features
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray
from vertecor.engine.measuring import Engine
from vertecor.engine.results import Reason, UnmeasurableError
from vertecor.engine.scoring import Scores, score_shape

CLEAN = "clean"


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


def run_trials(
    engine: Engine, radiographs: Iterable[Radiograph], conditions: list[str]
) -> Iterator[Trial]:
    """Yield a trial per labelled radiograph and condition: `CLEAN` or a key of `DAMAGES`."""
    for radiograph in radiographs:
        if radiograph.label is None:
            continue
        original = radiograph.read_image()
        for index, condition in enumerate(conditions):
            image = original
            if condition != CLEAN:
                random = create_random(
                    radiograph.id, condition, conditions[:index].count(condition)
                )
                image = DAMAGES[condition](original, radiograph.label.shape, random)
            yield Trial(radiograph, radiograph.label, condition, run_engine(engine, image))
