from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from tests.engine.shapes import build_shape, get_coordinates
from vertecor.engine.anatomy import CARINA, EDGES, get_vertebra_length
from vertecor.engine.endplates import refine_endplates, regularize_spacing
from vertecor.engine.heatmaps import Estimate
from vertecor.engine.localization import merge_edges, merge_hearts
from vertecor.engine.networks import WEIGHTS_DIRECTORY, Networks


def test_merge_keeps_the_majority_numbering_and_does_not_average_across_vertebrae():
    edges = build_shape()[EDGES]
    miscounted = edges + np.array([10, 0])
    assert merge_edges(np.array([miscounted, edges, edges, edges])) == pytest.approx(edges)


def test_merge_ignores_one_outlying_heart():
    heart = Estimate(build_shape()[CARINA:], np.ones(3))
    outlier = heart._replace(points=heart.points + 40)
    assert merge_hearts([heart, outlier, heart, heart]).points == pytest.approx(heart.points)


def test_regularization_pulls_a_misplaced_endplate_back_along_the_spine():
    edges = build_shape()[EDGES]
    edges[3, 0] += 3
    assert regularize_spacing(edges)[3] == pytest.approx([30, 0], abs=1)


@pytest.mark.parametrize("offset_vertebrae", [-0.2, 0.2])
def test_refinement_finds_endplates_from_a_shifted_start(small_heart, reference, offset_vertebrae):
    expected = get_coordinates(reference.landmarks.vertebra_edges)
    vertebra_length = get_vertebra_length(expected)
    shifted = expected + np.array([offset_vertebrae * vertebra_length, 0])
    network = Networks(WEIGHTS_DIRECTORY).endplate
    with ThreadPoolExecutor(1) as executor:
        refined = refine_endplates(network, executor, small_heart, shifted)
    assert refined.points == pytest.approx(expected, abs=0.05 * vertebra_length)
