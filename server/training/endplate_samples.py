"""Training samples for the endplate network: magnified patches of the spine."""

import cv2
import numpy as np
from numpy.random import Generator

from training.degradation import (
    blur_pixels,
    convert_to_pixels,
    degrade_image,
    draw_calipers,
    quantize_pixels,
)
from training.thorax_samples import ThoraxSource
from vertecor.engine.anatomy import (
    EDGE_COUNT,
    EDGES,
    PATCH_CENTER,
    PATCH_PIXELS_PER_VERTEBRA,
    PATCH_SIZE,
    fit_endplate_patches,
)
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, build_similarity, transform_points
from vertecor.engine.preprocessing import Tensor, normalize_crop, warp_image

# Every length starts at T4, and ribs and the scapula cover the cranial endplates most often.
EDGE_PROBABILITIES = [0.2, 0.2, 0.14, 0.1, 0.1, 0.09, 0.07, 0.06, 0.04]


def create_endplate_sample(source: ThoraxSource, random: Generator) -> dict[str, Tensor]:
    """Return a patch around one endplate. Its keypoints are that endplate and both neighbours."""
    edges = source.shape[EDGES]
    index = random.choice(EDGE_COUNT, p=EDGE_PROBABILITIES)
    matrix = _choose_jitter(random) @ fit_endplate_patches(edges)[index]
    patch = warp_image(source.image, matrix, PATCH_SIZE)
    if random.random() < 0.5:
        patch = _superimpose_ribs(patch, source.image, matrix, random)
    if random.random() < 0.25:
        patch = np.asarray(cv2.GaussianBlur(patch, (0, 0), random.uniform(0.6, 2.2)), np.uint8)
    if random.random() < 0.2:
        patch = draw_calipers(patch, random.uniform(-20, PATCH_SIZE + 20, (2, 2, 2)), random)
    padded_edges = np.pad(edges, ((1, 1), (0, 0)), constant_values=np.nan)
    return {
        "image": normalize_crop(degrade_image(patch, random)),
        "keypoints": transform_points(matrix, padded_edges[index : index + 3]).astype(np.float32),
    }


def _choose_jitter(random: Generator) -> FloatArray:
    stretch = np.eye(3)
    stretch[:2, 1] += random.normal(0, [0.08, 0.12])
    shift = np.clip(random.normal(0, 0.15, 2), -0.35, 0.35) * PATCH_PIXELS_PER_VERTEBRA
    scale, angle = float(np.exp(random.normal(0, 0.07))), random.normal(0, 0.08)
    placement = build_similarity(
        transform_points(stretch, PATCH_CENTER), PATCH_CENTER + shift, scale, angle
    )
    return placement @ stretch


def _superimpose_ribs(
    patch: GrayImage, image: GrayImage, matrix: FloatArray, random: Generator
) -> GrayImage:
    """Add the detail of the lung field ventral to the spine, so that ribs cross at any offset."""
    offset = random.uniform([-1, 1.9], [2.5, 2.6]) * PATCH_PIXELS_PER_VERTEBRA
    to_lung = build_similarity(PATCH_CENTER + offset, PATCH_CENTER, angle=random.normal(0, 0.3))
    lung = convert_to_pixels(warp_image(image, to_lung @ matrix, PATCH_SIZE))
    ribs = lung - blur_pixels(lung, 0.25 * PATCH_PIXELS_PER_VERTEBRA)
    return quantize_pixels(convert_to_pixels(patch) + random.uniform(0.3, 1.3) * ribs)
