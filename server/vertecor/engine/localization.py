"""The second stage: precise landmarks from an ensemble, on jittered crops of the thorax."""

from concurrent.futures import Executor
from dataclasses import dataclass
from itertools import cycle

import numpy as np

from vertecor.engine.anatomy import (
    CARINA,
    CROP_CENTER,
    EDGE_COUNT,
    EDGES,
    PIXELS_PER_VERTEBRA,
    THORAX_SIZE,
    fit_thorax_crop,
)
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_resize_matrix,
    build_similarity,
    get_segment_lengths,
    normalize_vectors,
    transform_points,
)
from vertecor.engine.heatmaps import (
    convert_to_probabilities,
    locate_peak,
    measure_spread,
    trace_endplates,
    trace_outline,
)
from vertecor.engine.networks import Network
from vertecor.engine.preprocessing import sample_crops

OUTPUT_STRIDE = 2
CELLS_PER_VERTEBRA = PIXELS_PER_VERTEBRA / OUTPUT_STRIDE
ALIGNMENT_PASSES = 2
# Mean lengths of T4 to T11 in the training labels, from which single dogs differ by about 2%.
RELATIVE_VERTEBRA_LENGTHS = np.array([0.967, 0.977, 0.988, 1.0, 1.021, 1.046, 1.095, 1.17])
SPACING_PENALTY = 4.0
# Shift in crop pixels, scale, and rotation in radians.
JITTERS = [
    build_similarity(CROP_CENTER, CROP_CENTER + np.array([x, y]), scale, angle)
    for x, y, scale, angle in [
        (0, 0, 1.0, 0.0),
        (3, -2, 1.07, 0.05),
        (-3, 2, 1.04, -0.06),
        (2, 3, 0.95, -0.04),
        (-2, -3, 0.98, 0.07),
        (1, 1, 1.1, -0.01),
        (-4, -1, 1.02, 0.03),
        (4, 0, 0.93, 0.0),
        (0, -4, 1.05, -0.08),
        (-1, 4, 0.97, 0.09),
        (5, 2, 1.01, -0.03),
        (-2, 1, 1.08, 0.02),
    ]
]


@dataclass(frozen=True)
class Prediction:
    """One network's reading of one crop."""

    shape: FloatArray
    edge_masses: FloatArray
    heart_spreads: FloatArray
    """Heatmap spread of the carina, the apex and the atrium, in vertebrae."""


@dataclass(frozen=True)
class Localization:
    shape: FloatArray
    predictions: list[Prediction]
    crop: GrayImage


def localize_landmarks(
    networks: list[Network],
    executor: Executor,
    image: GrayImage,
    keypoints: FloatArray,
    crop_count: int = len(JITTERS),
) -> Localization:
    """Refine the rough `keypoints` in an upright, rectified `image`."""
    shape = keypoints
    for index in range(ALIGNMENT_PASSES):
        matrix = fit_thorax_crop(shape)
        [crop] = sample_crops(image, [matrix], THORAX_SIZE)
        shape = _predict_shape(networks[index % len(networks)], crop, matrix).shape
    matrices = [jitter @ fit_thorax_crop(shape) for jitter in JITTERS[:crop_count]]
    crops = sample_crops(image, matrices, THORAX_SIZE)
    predictions = list(executor.map(_predict_shape, cycle(networks), crops, matrices))
    shapes = np.array([prediction.shape for prediction in predictions])
    merged = merge_shapes(shapes)
    merged[EDGES] = regularize_spacing(merged[EDGES])
    return Localization(merged, predictions, crops[0])


def merge_shapes(shapes: FloatArray) -> FloatArray:
    """Return a robust mean of `shapes`, with the vertebrae numbered as most of them are."""
    edges = shapes[:, EDGES]
    disagreement = np.linalg.norm(edges[:, None] - edges, axis=-1).sum(axis=(1, 2))
    medoid = edges[disagreement.argmin()]
    all_edges = edges.reshape(-1, 2)
    distances = np.linalg.norm(medoid[:, None] - all_edges, axis=-1)
    is_match = distances <= 0.35 * np.median(get_segment_lengths(medoid))
    merged_edges = is_match @ all_edges / is_match.sum(axis=1, keepdims=True)
    trim_count = len(shapes) // 4
    heart = np.sort(shapes[:, CARINA:], axis=0)[trim_count : len(shapes) - trim_count].mean(axis=0)
    return np.vstack([merged_edges, heart])


def regularize_spacing(edges: FloatArray) -> FloatArray:
    """Slide `edges` along the spine towards the usual growth from one vertebra to the next."""
    positions = np.r_[0, np.cumsum(get_segment_lengths(edges))]
    identity = np.eye(EDGE_COUNT)
    irregularity = np.diff(np.diff(identity, axis=0) / RELATIVE_VERTEBRA_LENGTHS[:, None], axis=0)
    smoothed = np.linalg.solve(
        identity + SPACING_PENALTY * irregularity.T @ irregularity, positions
    )
    tangents = normalize_vectors(np.gradient(edges, axis=0))
    return np.asarray(edges + (smoothed - positions)[:, None] * tangents)


def _predict_shape(network: Network, crop: GrayImage, matrix: FloatArray) -> Prediction:
    keypoint_logits, mask_logits = network.predict_crop(crop)
    edge_maps, heart_maps = np.split(convert_to_probabilities(keypoint_logits), [EDGE_COUNT])
    edges, edge_masses = trace_endplates(edge_maps, CELLS_PER_VERTEBRA)
    heart_points = [locate_peak(heatmap, radius=6) for heatmap in heart_maps]
    carina, apex, _ = heart_points
    cells = np.vstack([edges, heart_points, trace_outline(mask_logits, carina, apex)])
    cells_to_image = np.linalg.inv(matrix) @ build_resize_matrix(OUTPUT_STRIDE, OUTPUT_STRIDE)
    spreads = np.array(list(map(measure_spread, heart_maps, heart_points))) / CELLS_PER_VERTEBRA
    return Prediction(transform_points(cells_to_image, cells), edge_masses, spreads)
