"""Precise endplates: each is found again in a magnified patch, where it differs from a rib."""

from concurrent.futures import Executor

import numpy as np

from vertecor.engine.anatomy import EDGE_COUNT, PATCH_SIZE, fit_endplate_patches
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, get_segment_lengths, normalize_vectors
from vertecor.engine.heatmaps import Estimate, convert_to_probabilities, locate_peaks
from vertecor.engine.networks import Network
from vertecor.engine.preprocessing import sample_crops

# Mean lengths of T4 to T11 in the training labels, from which single dogs differ by about 2%.
RELATIVE_VERTEBRA_LENGTHS = np.array([0.967, 0.977, 0.988, 1.0, 1.021, 1.046, 1.095, 1.17])
SPACING_PENALTY = 4.0
# The other two channels are the neighbouring endplates, which only training uses.
CENTRAL_CHANNEL = slice(1, 2)


def refine_endplates(
    network: Network, executor: Executor, image: GrayImage, edges: FloatArray
) -> Estimate:
    def locate_endplate(patch: GrayImage, matrix: FloatArray) -> Estimate:
        [logits] = network.predict_crop(patch)
        heatmaps = convert_to_probabilities(logits[CENTRAL_CHANNEL])
        return locate_peaks(heatmaps, radius=6).map_to_image(matrix)

    matrices = fit_endplate_patches(edges)
    patches = sample_crops(image, matrices, PATCH_SIZE)
    points, spreads = zip(*executor.map(locate_endplate, patches, matrices), strict=True)
    return Estimate(regularize_spacing(np.concatenate(points)), np.concatenate(spreads))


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
