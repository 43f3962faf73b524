from dataclasses import astuple

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.engine.shapes import build_shape, build_spine
from vertecor.engine.anatomy import APEX, CARINA
from vertecor.engine.geometry import build_similarity, get_segment_lengths, transform_points
from vertecor.engine.markup import cut_spine
from vertecor.engine.scoring import Scores, convert_to_vertebrae, find_short_axis, score_shape

vertebra_lengths = st.lists(st.floats(8, 13), min_size=8, max_size=8)
shapes = st.builds(
    build_shape, st.floats(40, 75), st.floats(30, 65), st.floats(10, 40), vertebra_lengths
)


@pytest.mark.parametrize(
    ("length", "expected"),
    [(0, 0), (5, 0.5), (10, 1), (16, 1.5), (22, 2), (25.5, 2.25), (36, 3), (43, 3.5)],
)
def test_length_is_interpolated_within_the_vertebra_where_it_ends(length, expected):
    assert convert_to_vertebrae(length, build_spine([10, 12, 14])) == pytest.approx(expected)


def test_length_follows_a_curved_spine():
    edges = np.array([[0.0, 0], [10, 0], [16, 8], [16, 18]])
    assert convert_to_vertebrae(25, edges) == pytest.approx(2.5)


def test_worked_example_with_equal_vertebrae():
    scores = score_shape(build_shape(long_axis=55, short_axis=45, atrium=21))
    assert (scores.long_axis, scores.short_axis, scores.vhs, scores.vlas) == pytest.approx(
        (5.5, 4.5, 10.0, 2.1)
    )


def test_each_axis_is_laid_separately_from_t4():
    shape = build_shape(50, 40, vertebra_lengths=[10, 10, 10, 10, 20, 20, 20, 20])
    assert score_shape(shape).vhs == pytest.approx(4.5 + 4.0)


@settings(deadline=None)
@given(shapes, st.floats(0.05, 40), st.floats(-np.pi, np.pi), st.floats(-5e3, 5e3), st.booleans())
def test_scale_rotation_shift_and_mirroring_change_nothing(shape, scale, angle, shift, is_mirrored):
    matrix = build_similarity(np.zeros(2), np.array([shift, -shift]), scale, angle)
    moved = transform_points(matrix, shape * [-1 if is_mirrored else 1, 1])
    assert astuple(score_shape(moved)) == pytest.approx(astuple(score_shape(shape)))


@settings(deadline=None)
@given(shapes)
def test_short_axis_is_perpendicular_to_the_long_axis(shape):
    sheared = shape @ np.array([[1, 0.3], [0.2, 1]])
    first, second = find_short_axis(sheared)
    assert (second - first) @ (sheared[APEX] - sheared[CARINA]) == pytest.approx(0, abs=1e-6)


@settings(deadline=None)
@given(vertebra_lengths, st.floats(1, 120))
def test_polyline_on_the_spine_is_as_long_as_the_measured_length(lengths, length):
    edges = build_spine(lengths)
    polyline = cut_spine(edges, convert_to_vertebrae(length, edges))
    assert get_segment_lengths(polyline).sum() == pytest.approx(length)


@pytest.mark.parametrize(
    ("vhs", "vlas", "expected"),
    [
        (5.96, 0.96, True),
        (14.04, 4.04, True),
        (5.94, 2, False),
        (14.06, 2, False),
        (10, 0.94, False),
        (10, 4.06, False),
    ],
)
def test_range_applies_to_the_rounded_scores(vhs, vlas, expected):
    assert Scores(vhs / 2, vhs / 2, vlas).is_in_range is expected
