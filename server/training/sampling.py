"""The mix of sources that each network trains on. Only the train split is read."""

from collections.abc import Callable
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from training.dataset import load_radiographs
from training.endplate_samples import create_endplate_sample
from training.survey_samples import (
    create_negative_sample,
    create_survey_sample,
    prepare_survey_source,
)
from training.thorax_samples import ThoraxSource, create_thorax_sample, prepare_thorax_source
from vertecor.engine.anatomy import (
    PATCH_PIXELS_PER_VERTEBRA,
    PIXELS_PER_VERTEBRA,
    View,
    fit_heart_crop,
    fit_thorax_crop,
)
from vertecor.engine.geometry import FloatArray
from vertecor.engine.preprocessing import Tensor

Sampler = Callable[[Generator], dict[str, Tensor]]
PseudoLabels = dict[str, FloatArray]

NEGATIVE_SHARE = 0.1
HEART_PIXELS_PER_VERTEBRA = 21.0


class Mix(NamedTuple):
    """Relative frequencies of the labels in full/, the labels in small/ and the pseudo-labels."""

    full: float
    small: float
    pseudo: float


def create_landmark_sampler(pseudo_labels: PseudoLabels) -> Sampler:
    draw_source = _mix_sources(Mix(0.17, 0.48, 0.35), pseudo_labels, PIXELS_PER_VERTEBRA)
    return lambda random: create_thorax_sample(fit_thorax_crop, draw_source(random), random)


def create_heart_sampler(pseudo_labels: PseudoLabels) -> Sampler:
    draw_source = _mix_sources(Mix(0.25, 0.55, 0.2), pseudo_labels, HEART_PIXELS_PER_VERTEBRA)
    return lambda random: create_thorax_sample(fit_heart_crop, draw_source(random), random)


def create_endplate_sampler(pseudo_labels: PseudoLabels) -> Sampler:
    draw_source = _mix_sources(Mix(0.6, 0.4, 0), pseudo_labels, PATCH_PIXELS_PER_VERTEBRA)
    return lambda random: create_endplate_sample(draw_source(random), random)


def create_survey_sampler(pseudo_labels: PseudoLabels) -> Sampler:
    radiographs = [item for item in load_radiographs("train") if not item.is_excluded]
    sources = [
        prepare_survey_source(item, item.label.shape if item.label else pseudo_labels.get(item.id))
        for item in radiographs
    ]
    located = [source for source in sources if source.shape is not None]
    view_weights = {View.DOG_LATERAL: 1.0, View.CAT_LATERAL: 3.0, View.FRONTAL: 0.45}
    weights = np.array([view_weights[item.view] for item in radiographs])
    weights[[item.species == "human" for item in radiographs]] = 4
    weights[[item.label is not None for item in radiographs]] = 2.5 if pseudo_labels else 8
    probabilities = weights / weights.sum()

    def draw_sample(random: Generator) -> dict[str, Tensor]:
        if random.random() < NEGATIVE_SHARE:
            return create_negative_sample(located[random.integers(len(located))], random)
        return create_survey_sample(sources[random.choice(len(sources), p=probabilities)], random)

    return draw_sample


def _mix_sources(
    mix: Mix, pseudo_labels: PseudoLabels, pixels_per_vertebra: float
) -> Callable[[Generator], ThoraxSource]:
    sources, groups = [], []
    for item in load_radiographs("train"):
        shape = item.label.shape if item.label else pseudo_labels.get(item.id)
        if shape is not None and not item.is_excluded:
            sources.append(prepare_thorax_source(item, shape, pixels_per_vertebra))
            groups.append(int(item.is_squashed) if item.label else 2)
    weights = np.take(mix, groups) / np.bincount(groups)[groups]
    probabilities = weights / weights.sum()
    return lambda random: sources[random.choice(len(sources), p=probabilities)]
