from dataclasses import replace

import cv2
import numpy as np
import pytest

from tests.engine.shapes import build_shape, get_coordinates, get_landmark_coordinates
from training.negatives import create_non_radiograph
from training.trials import run_engine
from vertecor.engine.geometry import get_segment_lengths, transform_points
from vertecor.engine.orientation import ORIENTATIONS
from vertecor.engine.results import Reason, UnmeasurableError


@pytest.fixture(scope="module")
def reading(engine, small_heart):
    return engine.reader.read_radiograph(small_heart)


def test_samples_read_close_to_the_shapes_they_were_built_on(engine, reference, large_heart):
    large = engine.measure_radiograph(large_heart)
    assert (reference.vhs, reference.vlas) == pytest.approx((9.0, 1.8), abs=0.31)
    assert (large.vhs, large.vlas) == pytest.approx((11.5, 2.5), abs=0.31)
    assert (reference.reason, large.reason) == (None, None)
    assert reference.view_ok


def test_each_polyline_beside_the_spine_is_as_long_as_its_axis(reference):
    landmarks, lanes = reference.landmarks, reference.spine_lengths
    for axis, lane in [
        ([landmarks.carina_ventral, landmarks.apex], lanes.long_axis),
        ([landmarks.short_a, landmarks.short_b], lanes.short_axis),
        ([landmarks.la_carina, landmarks.la_caudal], lanes.left_atrium),
    ]:
        expected = get_segment_lengths(get_coordinates(axis)).sum()
        assert get_segment_lengths(get_coordinates(lane)).sum() == pytest.approx(expected, abs=1)


@pytest.mark.parametrize("orientation", ORIENTATIONS[1:], ids=repr)
def test_orientation_moves_landmarks_but_not_scores(engine, small_heart, reference, orientation):
    measurement = engine.measure_radiograph(orientation.transform_image(small_heart))
    matrix = orientation.build_matrix(small_heart.shape)
    expected = transform_points(matrix, get_landmark_coordinates(reference.landmarks))
    assert (measurement.vhs, measurement.vlas) == pytest.approx(
        (reference.vhs, reference.vlas), abs=0.11
    )
    assert get_landmark_coordinates(measurement.landmarks) == pytest.approx(expected, abs=2)


def test_resolution_does_not_change_the_score(engine, small_heart, reference):
    enlarged = cv2.resize(small_heart, None, fx=3, fy=3)
    assert engine.measure_radiograph(enlarged).vhs == pytest.approx(reference.vhs, abs=0.11)


@pytest.mark.parametrize("level", [0, 128, 255])
def test_blank_image_is_unmeasurable(engine, level):
    with pytest.raises(UnmeasurableError):
        engine.measure_radiograph(np.full((1024, 1400), level, np.uint8))


@pytest.mark.parametrize("seed", range(3))
def test_non_radiograph_is_a_wrong_view(engine, seed):
    image = create_non_radiograph(np.random.default_rng(seed), side=1024)
    assert run_engine(engine, image).reason is Reason.WRONG_VIEW


def test_wrong_view_gives_a_warning_and_low_confidence(engine, reading):
    measurement = engine.judge_reading(replace(reading, view_probability=0.1))
    assert (measurement.view_ok, measurement.reason) == (False, Reason.WRONG_VIEW)
    assert measurement.confidence < 0.6


@pytest.mark.parametrize("lengths", [(76, 70, 20), (30, 25, 20), (55, 45, 45), (55, 45, 8)])
def test_score_outside_the_accepted_range_is_rejected(engine, reading, lengths):
    localization = replace(reading.localization, shape=5 * build_shape(*lengths) + 200)
    with pytest.raises(UnmeasurableError) as caught:
        engine.judge_reading(replace(reading, localization=localization))
    assert caught.value.reason is Reason.OUT_OF_RANGE


@pytest.mark.parametrize("edge_index", [2, 4])
def test_cut_off_spine_is_reported(engine, small_heart, reference, edge_index):
    top = int(reference.landmarks.vertebra_edges[edge_index].y)
    assert run_engine(engine, small_heart[top:]).reason is Reason.SPINE_CUT_OFF


def test_cut_off_apex_is_never_a_confident_result(engine, small_heart, reference):
    bottom = int(reference.landmarks.apex.y) - 100
    assert run_engine(engine, small_heart[:bottom]).confidence < 0.6


def test_heavy_blur_is_reported(engine, small_heart):
    assert run_engine(engine, cv2.GaussianBlur(small_heart, (0, 0), 26)).reason is Reason.BLUR


def test_glare_over_the_heart_base_is_reported(engine, small_heart, reference):
    atrium = reference.landmarks.la_caudal
    rows, columns = np.indices(small_heart.shape)
    glare = 450 * np.exp(-((columns - atrium.x + 60) ** 2 + (rows - atrium.y) ** 2) / 200**2)
    image = np.minimum(small_heart + glare, 255).astype(np.uint8)
    assert run_engine(engine, image).reason is Reason.GLARE
