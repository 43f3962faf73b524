"""Build the two synthetic sample radiographs: `python -m training.make_samples OUTPUT_DIRECTORY`.

Each is the average of many training images warped onto one shape, so it shows no real patient.
"""

from pathlib import Path

import cv2
import numpy as np
import typer
from scipy.interpolate import RBFInterpolator

from training.dataset import Label, load_radiographs
from training.degradation import blur_pixels, quantize_pixels
from vertecor.engine.anatomy import CROP_CENTER, EDGES, KEYPOINT_COUNT, fit_thorax_crop
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_resize_matrix,
    build_similarity,
    get_center,
    get_perpendicular,
    transform_points,
)
from vertecor.engine.scoring import score_shape

SOURCE_COUNT = 30
SHAPE_COUNT = 14
CANVAS_SHAPE = (1200, 1520)
GRID_STEP = 8
CROP_TO_CANVAS = build_similarity(
    CROP_CENTER,
    get_center(CANVAS_SHAPE) + np.array([30, 50]),
    scale=6.9,
    angle=-0.22,
)


def make_samples(output_directory: Path) -> None:
    sources = [
        (item.read_image(), item.label)
        for item in load_radiographs("train")
        if item.label and not item.is_squashed
    ]
    sources.sort(key=lambda source: source[1].vhs)
    for name, ordered in (("small-heart", sources[8:]), ("large-heart", sources[::-1])):
        target = np.mean([_place_on_canvas(label) for _, label in ordered[:SHAPE_COUNT]], axis=0)
        composite = _build_composite(ordered[:SOURCE_COUNT], target)
        cv2.imwrite(
            str(output_directory / f"{name}.jpg"), composite, [cv2.IMWRITE_JPEG_QUALITY, 88]
        )
        scores = score_shape(target)
        typer.echo(f"{name}: built on a shape with VHS {scores.vhs:.1f} and VLAS {scores.vlas:.1f}")


def _place_on_canvas(label: Label) -> FloatArray:
    return transform_points(CROP_TO_CANVAS @ fit_thorax_crop(label.shape), label.shape)


def _select_control_points(shape: FloatArray) -> FloatArray:
    """Return the keypoints, part of the outline, and a dorsal row that keeps endplates upright."""
    edges = shape[EDGES]
    dorsal_row = edges + 0.6 * get_perpendicular(np.gradient(edges, axis=0))
    return np.vstack([shape[:KEYPOINT_COUNT], shape[KEYPOINT_COUNT:-4:5], dorsal_row])


def _build_composite(sources: list[tuple[GrayImage, Label]], target: FloatArray) -> GrayImage:
    layers, weights = zip(*(_warp_source(*source, target) for source in sources), strict=True)
    mean = np.average(layers, axis=0, weights=weights).astype(np.float32)
    # Averaging weakens fine detail; an unsharp mask restores the look of a single exposure.
    sharpened = mean + 1.2 * (mean - blur_pixels(mean, 12))
    darkest, brightest = np.percentile(sharpened, [0.5, 99.9])
    return quantize_pixels(0.94 * (sharpened - darkest) / (brightest - darkest))


def _warp_source(
    image: GrayImage, label: Label, target: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return `image` warped by a thin-plate spline, and weights that fade out at its borders."""
    spline = RBFInterpolator(
        _select_control_points(target), _select_control_points(label.shape), smoothing=3000
    )
    rows, columns = (np.arange(length // GRID_STEP, dtype=np.float64) for length in CANVAS_SHAPE)
    cells = np.stack(np.meshgrid(columns, rows), axis=-1)
    grid = transform_points(build_resize_matrix(GRID_STEP, GRID_STEP), cells)
    coarse_map = spline(grid.reshape(-1, 2)).reshape(grid.shape).astype(np.float32)
    x, y = cv2.split(cv2.resize(coarse_map, CANVAS_SHAPE[::-1]))
    layer = cv2.remap(image, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    height, width = image.shape
    border_distance = np.minimum(np.minimum(x, width - x), np.minimum(y, height - y))
    weights = np.clip(border_distance / (0.12 * height) - 0.4, 0.05, 1)
    return np.asarray(layer, np.float32) / 255, np.asarray(weights, np.float32)


if __name__ == "__main__":
    typer.run(make_samples)
