"""The mix of sources that each network trains on. Only the train split is read."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator

from training.dataset import load_radiographs
from training.survey_samples import (
    create_negative_sample,
    create_survey_sample,
    prepare_survey_source,
)
from training.thorax_samples import create_thorax_sample, prepare_thorax_source
from vertecor.engine.anatomy import View
from vertecor.engine.geometry import FloatArray
from vertecor.engine.preprocessing import Tensor

Sampler = Callable[[Generator], dict[str, Tensor]]

PSEUDO_LABEL_SHARE = 0.45
NEGATIVE_SHARE = 0.1


def create_landmark_sampler(pseudo_labels: dict[str, FloatArray]) -> Sampler:
    radiographs = load_radiographs("train")
    labelled = [prepare_thorax_source(item, item.label.shape) for item in radiographs if item.label]
    pseudo_labelled = [
        prepare_thorax_source(item, pseudo_labels[item.id])
        for item in radiographs
        if item.id in pseudo_labels
    ]

    def draw_sample(random: Generator) -> dict[str, Tensor]:
        is_pseudo = pseudo_labelled and random.random() < PSEUDO_LABEL_SHARE
        sources = pseudo_labelled if is_pseudo else labelled
        return create_thorax_sample(sources[random.integers(len(sources))], random)

    return draw_sample


def create_survey_sampler(pseudo_labels: dict[str, FloatArray]) -> Sampler:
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
