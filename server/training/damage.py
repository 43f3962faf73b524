"""Whole-image faults, from mild to ruinous, for calibrating and testing the confidence."""

from collections.abc import Callable

import cv2
import numpy as np
from numpy.random import Generator

from training import degradation
from training.photos import simulate_photo
from vertecor.engine.anatomy import APEX, CARINA, EDGES, fit_thorax_crop, get_vertebra_length
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_similarity,
    get_center,
    get_scale,
    transform_points,
)
from vertecor.engine.preprocessing import shrink_image

Damage = Callable[[GrayImage, FloatArray, Generator], GrayImage]

MAX_PHOTO_ANGLE = 15
SCREENSHOT_LONG_SIDE = 1024


def photograph_image(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    pitch, yaw = random.uniform(-MAX_PHOTO_ANGLE, MAX_PHOTO_ANGLE, 2)
    return simulate_photo(image, pitch, yaw, random).image


def change_equipment(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    small, _ = shrink_image(image, 1.5 * get_scale(fit_thorax_crop(shape)))
    return degradation.degrade_image(small, random)


def blur_image(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    sigma = random.uniform(0.06, 0.35) * get_vertebra_length(shape)
    return degradation.quantize_pixels(degradation.blur_pixels(image / np.float32(255), sigma))


def add_reflection(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    center_x, center_y = shape[random.integers(0, 14)]
    rows, columns = np.ogrid[: image.shape[0], : image.shape[1]]
    radius = random.uniform(1, 3.5) * get_vertebra_length(shape)
    spot = np.exp(-((columns - center_x) ** 2 + (rows - center_y) ** 2) / radius**2)
    return degradation.quantize_pixels(image / 255 + random.uniform(0.4, 1.6) * spot)


def annotate_image(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    small, matrix = shrink_image(image, 2.5 * get_scale(fit_thorax_crop(shape)))
    points = transform_points(matrix, shape)
    segments = points[np.array([[CARINA, APEX], [20, 66], [0, 5], [0, 4]])]
    return degradation.draw_calipers(small, segments + random.normal(0, 3, segments.shape), random)


def take_screenshot(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    """Return `image` rotated in a viewer, with long caliper lines that could pass for its edges."""
    scale = SCREENSHOT_LONG_SIDE / max(image.shape)
    resized = cv2.resize(image, None, fx=scale, fy=scale)
    center = get_center(resized.shape)
    rotation = build_similarity(center, center, 0.9, random.normal(0, 0.08))
    view = cv2.warpPerspective(resized, rotation, resized.shape[::-1])
    points = transform_points(rotation, scale * shape)
    offsets = random.uniform([0, -2], [0, 0.3], (3, 1, 2)) * get_vertebra_length(points)
    segments = points[np.array([[0, 4], [0, 6], [0, 8]])] + offsets
    annotated = degradation.draw_calipers(np.asarray(view, np.uint8), segments, random)
    margins = random.choice([0, 20, 100], (2, 2))
    return np.pad(annotated, margins, constant_values=degradation.choose_fill_level(random))


def wash_out_image(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    columns, rows = np.clip(shape[EDGES].astype(int), 0, np.array(image.shape[::-1]) - 1).T
    white_level = np.median(image[rows, columns]) * random.uniform(0.7, 1.1)
    return degradation.quantize_pixels(image / max(white_level, 1))


def crop_tightly(image: GrayImage, shape: FloatArray, random: Generator) -> GrayImage:
    essential = np.vstack([shape[:6], shape[CARINA:]])
    margins = random.uniform(0.2, 2, (2, 2)) * get_vertebra_length(shape)
    left, top = np.maximum(essential.min(axis=0) - margins[0], 0).astype(int)
    right, bottom = (essential.max(axis=0) + margins[1]).astype(int)
    return np.ascontiguousarray(image[top:bottom, left:right])


DAMAGES: dict[str, Damage] = {
    "photo": photograph_image,
    "equipment": change_equipment,
    "blur": blur_image,
    "glare": add_reflection,
    "calipers": annotate_image,
    "screenshot": take_screenshot,
    "washed out": wash_out_image,
    "tight crop": crop_tightly,
}
