"""JPEG renderings of a radiograph: with its measurement flattened in, and as a thumbnail."""

import io
from collections.abc import Sequence

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    get_perpendicular,
    get_segment_lengths,
    normalize_vectors,
    transform_points,
)
from vertecor.engine.preprocessing import shrink_image
from vertecor.engine.results import Landmarks, Point, SpineLengths

Color = tuple[int, int, int]

OVERLAY_LONG_SIDE = 1600
THUMBNAIL_LONG_SIDE = 192
MAX_OVERLAY_BYTES = 300_000
JPEG_QUALITIES = (85, 75, 62, 45, 25)
SUBPIXEL_BITS = 4
FIRST_VERTEBRA_NUMBER = 4

LONG_AXIS_COLOR = (0x22, 0xD3, 0xEE)
SHORT_AXIS_COLOR = (0x34, 0xD3, 0x99)
ATRIUM_COLOR = (0xFB, 0xBF, 0x24)
TICK_COLOR = (0xFF, 0xFF, 0xFF)
CASING_COLOR = (0x0A, 0x20, 0x29)


def render_overlay(image: GrayImage, landmarks: Landmarks, spine_lengths: SpineLengths) -> bytes:
    background, matrix = shrink_image(image, OVERLAY_LONG_SIDE / max(image.shape))
    canvas = np.dstack([background] * 3)

    def project_points(points: Sequence[Point]) -> FloatArray:
        return transform_points(matrix, np.array([[point.x, point.y] for point in points]))

    edges = project_points(landmarks.vertebra_edges)
    vertebra_length = float(np.median(get_segment_lengths(edges)))
    stroke = float(np.clip(vertebra_length / 16, 2, 7))
    ventral = get_perpendicular(normalize_vectors(np.gradient(edges, axis=0))) * vertebra_length
    ventral *= np.sign(ventral[0] @ (project_points([landmarks.apex])[0] - edges[0]))
    for edge, offset in zip(edges, 0.3 * ventral, strict=True):
        _draw_line(canvas, np.array([edge - offset, edge + offset]), TICK_COLOR, 0.6 * stroke)
    for color, axis, lane in [
        (SHORT_AXIS_COLOR, [landmarks.short_a, landmarks.short_b], spine_lengths.short_axis),
        (ATRIUM_COLOR, [landmarks.la_carina, landmarks.la_caudal], spine_lengths.left_atrium),
        (LONG_AXIS_COLOR, [landmarks.carina_ventral, landmarks.apex], spine_lengths.long_axis),
    ]:
        _draw_line(canvas, project_points(lane), color, stroke)
        _draw_line(canvas, project_points(axis), color, stroke)
        for end in project_points(axis):
            _draw_line(canvas, np.array([end, end]), color, 3.2 * stroke)
    picture = Image.fromarray(canvas)
    anchors = edges + 0.58 * ventral
    _draw_vertebra_numbers(picture, (anchors[:-1] + anchors[1:]) / 2, vertebra_length)
    for quality in JPEG_QUALITIES:
        content = _encode_jpeg(picture, quality)
        if len(content) <= MAX_OVERLAY_BYTES:
            break
    return content


def render_thumbnail(image: GrayImage) -> bytes:
    thumbnail, _ = shrink_image(image, THUMBNAIL_LONG_SIDE / max(image.shape))
    return _encode_jpeg(Image.fromarray(thumbnail), JPEG_QUALITIES[0])


def _draw_line(canvas: GrayImage, points: FloatArray, color: Color, width: float) -> None:
    vertices = [np.round(points * 2**SUBPIXEL_BITS).astype(np.int32)]
    for layer_color, layer_width in ((CASING_COLOR, width + 4), (color, width)):
        thickness = max(1, round(layer_width))
        cv2.polylines(canvas, vertices, False, layer_color, thickness, cv2.LINE_AA, SUBPIXEL_BITS)


def _draw_vertebra_numbers(
    picture: Image.Image, positions: FloatArray, vertebra_length: float
) -> None:
    font = ImageFont.load_default(float(np.clip(0.34 * vertebra_length, 14, 44)))
    drawing = ImageDraw.Draw(picture)
    for number, (x, y) in enumerate(positions, FIRST_VERTEBRA_NUMBER):
        drawing.text(
            (x, y), f"T{number}", TICK_COLOR, font, "mm", stroke_width=3, stroke_fill=CASING_COLOR
        )


def _encode_jpeg(picture: Image.Image, quality: int) -> bytes:
    buffer = io.BytesIO()
    picture.save(buffer, "JPEG", quality=quality, subsampling="4:4:4")
    return buffer.getvalue()
