"""Training samples for the survey network: whole images of every view, in every orientation."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.random import Generator

from training.dataset import Radiograph
from training.degradation import choose_fill_level, degrade_image, draw_calipers
from training.negatives import create_non_radiograph, crop_other_body_part
from vertecor.engine.anatomy import KEYPOINT_COUNT, SURVEY_CENTER, SURVEY_SIZE, View
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_similarity,
    get_center,
    get_corners,
    transform_points,
)
from vertecor.engine.orientation import ORIENTATIONS, Orientation
from vertecor.engine.preprocessing import Tensor, normalize_crop, shrink_image, warp_image

IGNORED = -1
SOURCE_LONG_SIDE = 200
CROP_SHAPE = (SURVEY_SIZE, SURVEY_SIZE)


@dataclass(frozen=True)
class SurveySource:
    image: GrayImage
    view: View
    shape: FloatArray | None = None
    is_radiograph: bool = True


def prepare_survey_source(radiograph: Radiograph, shape: FloatArray | None) -> SurveySource:
    """Shrink every source to one size, so that resolution does not reveal its data set."""
    original = radiograph.read_image()
    image, matrix = shrink_image(original, SOURCE_LONG_SIDE / max(original.shape))
    shrunk_shape = None if shape is None else transform_points(matrix, shape)
    return SurveySource(image, radiograph.view, shrunk_shape)


def create_negative_sample(lateral: SurveySource, random: Generator) -> dict[str, Tensor]:
    """Cut other body parts from `lateral`, so that each data set has images in both classes."""
    if lateral.shape is not None and random.random() < 0.6:
        part = crop_other_body_part(lateral.image, lateral.shape, random)
        if part is not None:
            return create_survey_sample(SurveySource(part, View.OTHER), random)
    source = SurveySource(create_non_radiograph(random), View.OTHER, is_radiograph=False)
    return create_survey_sample(source, random)


def create_survey_sample(source: SurveySource, random: Generator) -> dict[str, Tensor]:
    is_framed = random.random() < 0.3
    is_cropped = random.random() < 0.25
    if is_cropped:
        source = _crop_source(source, random)
    matrix = _choose_placement(source, is_framed or is_cropped, random)
    image = source.image
    if random.random() < 0.2:
        image = draw_calipers(image, random.uniform(0, len(image), (3, 2, 2)), random)
    is_upright = random.random() < 0.6
    orientation = Orientation() if is_upright else ORIENTATIONS[random.integers(len(ORIENTATIONS))]
    crop = _render_crop(image, matrix, is_framed, orientation.is_inverted, random)
    posed = Orientation(orientation.quarter_turns, orientation.is_mirrored).transform_image(crop)
    keypoints = np.full((KEYPOINT_COUNT, 2), np.nan)
    if source.shape is not None and orientation == Orientation():
        keypoints = transform_points(matrix, source.shape[:KEYPOINT_COUNT])
    is_lateral = source.view in (View.DOG_LATERAL, View.CAT_LATERAL)
    classes = [
        source.view,
        orientation.pose_index if is_lateral else IGNORED,
        orientation.is_inverted if source.is_radiograph else IGNORED,
    ]
    return {
        "image": normalize_crop(degrade_image(posed, random)),
        "keypoints": keypoints.astype(np.float32),
        "classes": np.array(classes, np.float32),
    }


def _crop_source(source: SurveySource, random: Generator) -> SurveySource:
    """Crop every class alike: a crop fitted to the landmarks would give dog laterals away."""
    size = np.array(source.image.shape[::-1])
    left, top = (random.uniform([0.05, 0.02], [0.28, 0.22]) * size).astype(int)
    right, bottom = (random.uniform([0.68, 0.8], [0.92, 1]) * size).astype(int)
    shape = None if source.shape is None else source.shape - [left, top]
    return replace(source, image=source.image[top:bottom, left:right].copy(), shape=shape)


def _choose_placement(source: SurveySource, shows_border: bool, random: Generator) -> FloatArray:
    center = get_center(source.image.shape)
    # The wide range of aspect ratios hides which sources were squashed.
    stretch = np.diag([np.exp(random.normal(0.03, 0.13)), 1, 1])
    extent = 2 * float(np.max(transform_points(stretch, center)))
    zoom = random.uniform(0.55, 1.05) if shows_border else random.uniform(0.9, 1.65)
    placement = build_similarity(
        transform_points(stretch, center),
        SURVEY_CENTER + random.normal(0, 0.05 * SURVEY_SIZE, 2),
        zoom * SURVEY_SIZE / extent,
        random.uniform(-0.7, 0.7) if random.random() < 0.2 else random.normal(0, 0.12),
    )
    return placement @ stretch


def _render_crop(
    image: GrayImage, matrix: FloatArray, is_framed: bool, is_inverted: bool, random: Generator
) -> GrayImage:
    """Place `image` on a plain surround, or inside a viewer and a bezel in a room."""
    crop = np.full(CROP_SHAPE, choose_fill_level(random), np.uint8)
    if is_framed:
        if random.random() < 0.6:
            room = create_non_radiograph(random, SURVEY_SIZE // 2) * random.uniform(0.2, 1)
            crop = np.asarray(cv2.resize(room, CROP_SHAPE), np.uint8)
        outward = np.sign(get_corners(image.shape) - get_center(image.shape))
        for max_margin in (45, 18):
            corners = get_corners(image.shape) + outward * random.uniform(0, max_margin, 2)
            polygon = transform_points(matrix, corners).astype(np.int32)
            cv2.fillPoly(crop, [polygon], (int(255 * random.random() ** 3),))
    content = Orientation(is_inverted=is_inverted).transform_image(image)
    is_content = warp_image(np.full_like(image, 255), matrix, SURVEY_SIZE) == 255
    return np.where(is_content, warp_image(content, matrix, SURVEY_SIZE), crop)
