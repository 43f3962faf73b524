"""Photometric augmentation: other equipment, burnt-in annotations and photo damage."""

from collections.abc import Callable

import cv2
import numpy as np
from numpy.random import Generator

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray

Effect = Callable[[FloatArray, Generator], FloatArray]

ANNOTATION_CHARACTERS = list("0123456789.:  VHSLRTAmcvk=")


def convert_to_pixels(image: GrayImage) -> FloatArray:
    return image.astype(np.float32) / 255


def quantize_pixels(pixels: FloatArray) -> GrayImage:
    return (np.clip(pixels, 0, 1) * 255 + 0.5).astype(np.uint8)


def choose_fill_level(random: Generator) -> int:
    """Return a grey level for the area around a radiograph: mostly black, else white or any."""
    return int(random.choice([0, 0, 255, int(random.integers(0, 256))]))


def blur_pixels(pixels: FloatArray, sigma: float) -> FloatArray:
    return np.asarray(cv2.GaussianBlur(pixels, (0, 0), sigma), np.float32)


def create_smooth_field(shape: tuple[int, ...], cell_count: int, random: Generator) -> FloatArray:
    cells = random.standard_normal((cell_count, cell_count), np.float32)
    return np.asarray(cv2.resize(cells, shape[::-1], interpolation=cv2.INTER_CUBIC), np.float32)


def _get_unit_grid(shape: tuple[int, ...]) -> tuple[FloatArray, FloatArray]:
    rows, columns = (np.linspace(0, 1, length, dtype=np.float32) for length in shape)
    return columns[None, :], rows[:, None]


def change_tone_curve(pixels: FloatArray, random: Generator) -> FloatArray:
    knots = np.cumsum(np.r_[0, np.exp(random.normal(0, 0.4, 5))])
    levels = np.linspace(0, 1, 256) ** np.exp(random.normal(0, 0.3))
    curve = np.interp(levels, np.linspace(0, 1, 6), knots / knots[-1]).astype(np.float32)
    return np.take(curve, quantize_pixels(pixels))


def equalize_locally(pixels: FloatArray, random: Generator) -> FloatArray:
    tile_count = int(random.integers(2, 7))
    clahe = cv2.createCLAHE(random.uniform(1, 3.5), (tile_count, tile_count))
    return np.asarray(clahe.apply(quantize_pixels(pixels)), np.float32) / 255


def change_detail(pixels: FloatArray, random: Generator) -> FloatArray:
    """Amplify or attenuate fine detail, as the processing of different vendors does."""
    base = blur_pixels(pixels, random.uniform(1, 4))
    return base + (pixels - base) * float(np.exp(random.uniform(-0.9, 0.9)))


def wash_out_highlights(pixels: FloatArray, random: Generator) -> FloatArray:
    knee = float(np.quantile(pixels[::6, ::6], random.uniform(0.5, 0.9)))
    compressed = np.minimum(pixels, knee + (pixels - knee) * random.uniform(0.1, 0.5))
    return np.asarray(compressed / max(float(compressed.max()), 0.1), np.float32)


def add_shading(pixels: FloatArray, random: Generator) -> FloatArray:
    field = create_smooth_field(pixels.shape, int(random.integers(2, 6)), random)
    return pixels * (1 + random.uniform(0.03, 0.2) * field)


def add_glare(pixels: FloatArray, random: Generator, max_strength: float = 0.9) -> FloatArray:
    x, y = _get_unit_grid(pixels.shape)
    center_x, center_y = random.uniform(0.1, 0.9, 2).tolist()
    radius_x, radius_y = random.uniform(0.05, 0.35, 2).tolist()
    spot = np.exp(-(((x - center_x) / radius_x) ** 2)) * np.exp(-(((y - center_y) / radius_y) ** 2))
    return np.asarray(pixels + (1 - pixels) * spot * random.uniform(0.1, max_strength), np.float32)


def add_moire(pixels: FloatArray, random: Generator) -> FloatArray:
    x, y = _get_unit_grid(pixels.shape)
    cycles_x, cycles_y = (random.uniform(-70, 70, 2) * random.uniform(0.2, 1)).tolist()
    bend = random.uniform(0, 6) * create_smooth_field(pixels.shape, 3, random)
    wave = np.sin(2 * np.pi * (cycles_x * x + cycles_y * y) + bend)
    return np.asarray(pixels * (1 + random.uniform(0.01, 0.09) * wave), np.float32)


def defocus(pixels: FloatArray, random: Generator) -> FloatArray:
    return blur_pixels(pixels, random.uniform(0.4, 1.3))


def add_noise(pixels: FloatArray, random: Generator) -> FloatArray:
    return pixels + random.uniform(0.003, 0.03) * random.standard_normal(pixels.shape, np.float32)


def compress_jpeg(image: GrayImage, quality: int) -> GrayImage:
    _, content = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(content, cv2.IMREAD_GRAYSCALE), np.uint8)


EFFECT_PROBABILITIES: list[tuple[Effect, float]] = [
    (change_detail, 0.5),
    (equalize_locally, 0.25),
    (change_tone_curve, 0.8),
    (wash_out_highlights, 0.2),
    (add_shading, 0.5),
    (add_glare, 0.2),
    (add_moire, 0.15),
    (defocus, 0.25),
    (add_noise, 0.35),
]


def degrade_image(image: GrayImage, random: Generator) -> GrayImage:
    pixels = convert_to_pixels(image)
    for effect, probability in EFFECT_PROBABILITIES:
        if random.random() < probability:
            pixels = effect(pixels, random)
    degraded = quantize_pixels(pixels)
    if random.random() < 0.15:
        return compress_jpeg(degraded, int(random.integers(45, 95)))
    return degraded


def draw_text(image: GrayImage, random: Generator, line_count: int) -> None:
    for _ in range(line_count):
        text = "".join(random.choice(ANNOTATION_CHARACTERS, int(random.integers(1, 14))))
        origin = (random.uniform(-0.1, 0.95, 2) * image.shape[::-1]).astype(int).tolist()
        font_scale = random.uniform(0.18, 0.5) * len(image) / 192
        level = int(random.choice([255, 255, 200, 0]))
        cv2.putText(image, text, origin, 0, font_scale, (level,), 1, cv2.LINE_AA)


def draw_calipers(image: GrayImage, segments: FloatArray, random: Generator) -> GrayImage:
    """Return `image` with `segments` and random text blended over it."""
    annotated = image.copy()
    for start, end in np.round(segments).astype(int).tolist():
        level = int(random.choice([255, 255, 180, 90, 0]))
        cv2.line(annotated, start, end, (level,), int(random.choice([1, 1, 1, 2])), cv2.LINE_AA)
    draw_text(annotated, random, int(random.integers(0, 6)))
    opacity = random.uniform(0.3, 1)
    return np.asarray(cv2.addWeighted(annotated, opacity, image, 1 - opacity, 0), np.uint8)
