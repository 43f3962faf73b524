"""The survey network's tasks: orientation, rough position of the thorax, and view."""

from concurrent.futures import Executor

import numpy as np
from scipy.special import log_softmax, softmax

from vertecor.engine.anatomy import (
    CROP_CENTER,
    PIXELS_PER_VERTEBRA,
    SURVEY_CENTER,
    SURVEY_SIZE,
    View,
    fit_thorax_crop,
)
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_similarity,
    get_center,
    get_scale,
    transform_points,
)
from vertecor.engine.heatmaps import convert_to_probabilities, locate_peak, map_cells
from vertecor.engine.networks import Network
from vertecor.engine.orientation import ORIENTATIONS, POSE_COUNT, Orientation
from vertecor.engine.preprocessing import OVERSAMPLING, sample_crops, shrink_image

# Fields of view around the thorax, in vertebrae.
LOCATION_FIELD = 19.0
VIEW_FIELDS = (13.5, 15.5, 18.0, 21.0)


def find_orientation(network: Network, executor: Executor, image: GrayImage) -> Orientation:
    """Return the transform that puts the spine up, the head on the left and bone in white.

    All sixteen candidates are scored, so the choice does not depend on how `image` was stored.
    """
    thumbnail, _ = shrink_image(image, OVERSAMPLING * SURVEY_SIZE / max(image.shape))

    def score_orientation(orientation: Orientation) -> tuple[float, float]:
        candidate = orientation.transform_image(thumbnail)
        [crop] = sample_crops(candidate, [_fit_whole_image(candidate)], SURVEY_SIZE)
        _, _, pose_logits, inversion_logits = network.predict_crop(crop)
        return log_softmax(pose_logits)[0], log_softmax(inversion_logits)[0]

    pose_scores, polarity_scores = zip(*executor.map(score_orientation, ORIENTATIONS), strict=True)
    polarity_means = np.reshape(polarity_scores, (2, POSE_COUNT)).mean(axis=1, keepdims=True)
    scores = np.reshape(pose_scores, (2, POSE_COUNT)) + 3 * polarity_means
    return ORIENTATIONS[int(np.argmax(scores))]


def locate_thorax(network: Network, image: GrayImage) -> FloatArray:
    """Return rough keypoints in an upright `image`: from all of it, then from a closer crop."""
    keypoints = _predict_keypoints(network, image, _fit_whole_image(image))
    return _predict_keypoints(network, image, _fit_field(image, keypoints, LOCATION_FIELD))


def classify_view(network: Network, image: GrayImage, shape: FloatArray) -> float:
    """Return the probability of a dog's lateral thorax, mostly from crops around `shape`."""
    matrices = [_fit_whole_image(image), *(_fit_field(image, shape, side) for side in VIEW_FIELDS)]
    logits = [network.predict_crop(crop)[1] for crop in sample_crops(image, matrices, SURVEY_SIZE)]
    return float(softmax(np.mean(logits, axis=0))[View.DOG_LATERAL])


def _fit_whole_image(image: GrayImage) -> FloatArray:
    return build_similarity(get_center(image.shape), SURVEY_CENTER, SURVEY_SIZE / max(image.shape))


def _fit_field(image: GrayImage, shape: FloatArray, side_vertebrae: float) -> FloatArray:
    crop_to_image = np.linalg.inv(fit_thorax_crop(shape))
    center = transform_points(crop_to_image, CROP_CENTER)
    side = side_vertebrae * PIXELS_PER_VERTEBRA * get_scale(crop_to_image)
    bounded_side = np.clip(side, 0.2 * max(image.shape), 1.3 * max(image.shape))
    return build_similarity(center, SURVEY_CENTER, SURVEY_SIZE / bounded_side)


def _predict_keypoints(network: Network, image: GrayImage, matrix: FloatArray) -> FloatArray:
    [crop] = sample_crops(image, [matrix], SURVEY_SIZE)
    heatmaps = convert_to_probabilities(network.predict_crop(crop)[0])
    cells = np.array([locate_peak(heatmap, radius=3) for heatmap in heatmaps])
    return map_cells(cells, matrix, stride=SURVEY_SIZE / heatmaps.shape[-1])
