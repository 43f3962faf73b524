"""Images of the class `View.OTHER`: other body parts and procedural non-radiographs."""

import cv2
import numpy as np
from numpy.random import Generator

from training.degradation import create_smooth_field, draw_text, quantize_pixels
from vertecor.engine.anatomy import OUTLINE
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray

MIN_BODY_PART_WIDTH = 40


def crop_other_body_part(
    image: GrayImage, shape: FloatArray, random: Generator
) -> GrayImage | None:
    """Return the neck and forelimbs or the abdomen of a lateral, or None if it shows too little."""
    heart_x = shape[OUTLINE, 0]
    is_cranial = random.random() < 0.45
    part = image[:, : max(0, int(heart_x.min()))] if is_cranial else image[:, int(heart_x.max()) :]
    height, width = part.shape
    if width < MIN_BODY_PART_WIDTH:
        return None
    part_height = min(height, int(width * random.uniform(0.8, 1.8)))
    top = int(random.triangular(0, 0.5, 1) * (height - part_height))
    return np.ascontiguousarray(part[top : top + part_height])


def create_non_radiograph(random: Generator, side: int = 160) -> GrayImage:
    """Return fractal noise, optionally under occluding shapes and text."""
    shape = (int(side * random.uniform(0.6, 1)), side)
    roughness = random.uniform(0.3, 1.5)
    octaves = [create_smooth_field(shape, n, random) / n**roughness for n in (2, 4, 9, 20, 60)]
    texture = np.sum(octaves, axis=0) / np.std(np.sum(octaves, axis=0))
    image = quantize_pixels(random.uniform(0.1, 0.9) + random.uniform(0, 0.3) * texture)
    for _ in range(int(random.choice([0, 2, 6, 20, 50]))):
        level = (int(random.integers(0, 256)),)
        first, second = random.integers(0, side, (2, 2)).tolist()
        thickness = int(random.choice([-1, -1, 1, 3]))
        if random.random() < 0.4:
            cv2.rectangle(image, first, second, level, thickness)
        else:
            axes = random.integers(2, side // 3, 2).tolist()
            cv2.ellipse(image, first, axes, random.uniform(0, 180), 0, 360, level, thickness)
    draw_text(image, random, int(random.choice([0, 0, 4, 25])))
    return quantize_pixels(image.astype(np.float32) / 255 + random.uniform(0, 0.1) * texture)
