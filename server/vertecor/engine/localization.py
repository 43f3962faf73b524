"""Precise landmarks from ensembles on jittered crops: first of the thorax, then of the heart."""

from collections.abc import Callable
from concurrent.futures import Executor
from dataclasses import dataclass
from itertools import cycle
from typing import NamedTuple, TypeVar

import numpy as np

from vertecor.engine.anatomy import (
    CROP_CENTER,
    EDGE_COUNT,
    PIXELS_PER_VERTEBRA,
    THORAX_SIZE,
    fit_heart_crop,
    fit_thorax_crop,
    get_vertebra_length,
)
from vertecor.engine.decoding import GrayImage
from vertecor.engine.endplates import refine_endplates
from vertecor.engine.geometry import FloatArray, build_similarity
from vertecor.engine.heatmaps import (
    OUTPUT_STRIDE,
    Estimate,
    convert_to_probabilities,
    locate_heart,
    map_cells,
    trace_endplates,
)
from vertecor.engine.networks import Network, Networks
from vertecor.engine.preprocessing import sample_crops

Prediction = TypeVar("Prediction")

CELLS_PER_VERTEBRA = PIXELS_PER_VERTEBRA / OUTPUT_STRIDE
# Heart crops are more accurate on clean images, and thorax crops under blur and glare.
FINE_HEART_WEIGHT = 2
# Shift in crop pixels, scale, and rotation in radians.
JITTERS = [
    build_similarity(CROP_CENTER, CROP_CENTER + np.array([x, y]), scale, angle)
    for x, y, scale, angle in [
        (0, 0, 1.0, 0.0),
        (3, -2, 1.07, 0.05),
        (-3, 2, 1.04, -0.06),
        (2, 3, 0.95, -0.04),
        (-2, -3, 0.96, 0.07),
        (1, 1, 1.02, -0.01),
    ]
]


class ThoraxPrediction(NamedTuple):
    edges: FloatArray
    edge_masses: FloatArray
    heart: Estimate

    @property
    def shape(self) -> FloatArray:
        return np.vstack([self.edges, self.heart.points])


@dataclass(frozen=True)
class Localization:
    """Spreads are the widths of the heatmaps, in vertebrae."""

    shape: FloatArray
    candidates: list[FloatArray]
    """One shape for each crop that went into `shape`."""
    edge_masses: FloatArray
    """The probability that the thorax crops put near each endplate."""
    edge_spreads: FloatArray
    heart_spreads: FloatArray
    crop: GrayImage


def localize_landmarks(
    networks: Networks, executor: Executor, image: GrayImage, keypoints: FloatArray
) -> Localization:
    """Refine the rough `keypoints` in an upright, rectified `image`."""

    def run_ensemble(
        predict: Callable[[Network, GrayImage, FloatArray], Prediction],
        ensemble: list[Network],
        to_crop: FloatArray,
    ) -> list[Prediction]:
        matrices = [jitter @ to_crop for jitter in JITTERS]
        crops = sample_crops(image, matrices, THORAX_SIZE)
        return list(executor.map(predict, cycle(ensemble), crops, matrices))

    to_thorax = fit_thorax_crop(keypoints)
    for network in (networks.landmark[0], networks.landmark[-1]):
        [crop] = sample_crops(image, [to_thorax], THORAX_SIZE)
        to_thorax = fit_thorax_crop(_predict_thorax(network, crop, to_thorax).shape)
    thoraxes = run_ensemble(_predict_thorax, networks.landmark, to_thorax)
    coarse_hearts = [thorax.heart for thorax in thoraxes]
    coarse_edges = merge_edges(np.array([thorax.edges for thorax in thoraxes]))
    coarse = np.vstack([coarse_edges, merge_hearts(coarse_hearts).points])

    spine = refine_endplates(networks.endplate, executor, image, coarse_edges)
    fine_hearts = run_ensemble(_predict_heart, networks.heart, fit_heart_crop(coarse))
    heart = merge_hearts(coarse_hearts + FINE_HEART_WEIGHT * fine_hearts)
    shape = np.vstack([spine.points, heart.points])
    vertebra_length = max(get_vertebra_length(shape), 1)
    return Localization(
        shape=shape,
        candidates=[thorax.shape for thorax in thoraxes]
        + [np.vstack([spine.points, item.points]) for item in fine_hearts],
        edge_masses=np.minimum([thorax.edge_masses for thorax in thoraxes], 1).mean(axis=0),
        edge_spreads=spine.spreads / vertebra_length,
        heart_spreads=heart.spreads / vertebra_length,
        crop=sample_crops(image, [fit_thorax_crop(shape)], THORAX_SIZE)[0],
    )


def merge_edges(chains: FloatArray) -> FloatArray:
    """Return the mean of `chains` of endplates, with the vertebrae numbered as in most of them."""
    disagreement = np.linalg.norm(chains[:, None] - chains, axis=-1).sum(axis=(1, 2))
    medoid = chains[disagreement.argmin()]
    all_edges = chains.reshape(-1, 2)
    distances = np.linalg.norm(medoid[:, None] - all_edges, axis=-1)
    is_match = distances <= 0.35 * get_vertebra_length(medoid)
    return np.asarray(is_match @ all_edges / is_match.sum(axis=1, keepdims=True))


def merge_hearts(hearts: list[Estimate]) -> Estimate:
    """Return the interquartile mean of each coordinate, and the mean spreads."""
    points, spreads = zip(*hearts, strict=True)
    trim_count = len(hearts) // 4
    middle = np.sort(points, axis=0)[trim_count : len(hearts) - trim_count]
    return Estimate(middle.mean(axis=0), np.mean(spreads, axis=0))


def _predict_thorax(network: Network, crop: GrayImage, to_crop: FloatArray) -> ThoraxPrediction:
    keypoint_logits, mask_logits = network.predict_crop(crop)
    edge_maps = convert_to_probabilities(keypoint_logits[:EDGE_COUNT])
    edges, edge_masses = trace_endplates(edge_maps, CELLS_PER_VERTEBRA)
    heart = locate_heart(keypoint_logits[EDGE_COUNT:], mask_logits)
    return ThoraxPrediction(map_cells(edges, to_crop), edge_masses, heart.map_to_image(to_crop))


def _predict_heart(network: Network, crop: GrayImage, to_crop: FloatArray) -> Estimate:
    return locate_heart(*network.predict_crop(crop)).map_to_image(to_crop)
