import cv2
import numpy as np
import pytest

from tests.engine.shapes import get_landmark_coordinates
from training.photos import PHOTO_SHAPE, simulate_photo
from training.trials import run_engine
from vertecor.engine.geometry import get_corners, transform_points
from vertecor.engine.results import Framing, Reason

UNCROPPED = Framing(
    source_width=4000, source_height=3000, crop_x=0, crop_y=0, crop_width=4000, crop_height=3000
)
COLLIMATORS = {
    "trapezoid": [[150, 60], [1370, 60], [1480, 1150], [40, 1150]],
    "skewed": [[60, 110], [1450, 40], [1490, 1160], [110, 1120]],
}


@pytest.mark.parametrize(("pitch", "yaw"), [(15, 0), (-15, 5), (3, 15), (-12, -14), (22, -10)])
def test_tilted_photo_is_measured_in_the_plane_of_the_radiograph(
    engine, small_heart, reference, pitch, yaw
):
    photo = simulate_photo(small_heart, pitch, yaw, np.random.default_rng(100 + pitch))
    measurement = engine.measure_radiograph(photo.image, UNCROPPED)
    expected = transform_points(photo.homography, get_landmark_coordinates(reference.landmarks))
    assert measurement.vhs == pytest.approx(reference.vhs, abs=0.21)
    assert get_landmark_coordinates(measurement.landmarks) == pytest.approx(expected, abs=12)


def test_photo_with_one_edge_out_of_view_is_still_corrected(engine, small_heart, reference):
    photo = simulate_photo(small_heart, -14, 0, np.random.default_rng(3))
    bottom = transform_points(photo.homography, get_corners(small_heart.shape))[2:, 1].min()
    measurement = engine.measure_radiograph(photo.image[: int(bottom) - 5])
    assert measurement.vhs == pytest.approx(reference.vhs, abs=0.21)


def test_steep_angle_is_reported(engine, small_heart):
    photo = simulate_photo(small_heart, 40, 5, np.random.default_rng(1))
    assert run_engine(engine, photo.image).reason is Reason.STEEP_ANGLE


def test_camera_photo_with_no_edge_in_view_gets_a_warning(engine, small_heart):
    assert engine.measure_radiograph(small_heart, UNCROPPED).reason is Reason.STEEP_ANGLE


def test_square_camera_photo_gets_no_warning(engine, small_heart):
    photo = simulate_photo(small_heart, 0, 0, np.random.default_rng(2))
    assert engine.measure_radiograph(photo.image, UNCROPPED).reason is None


@pytest.fixture(scope="module")
def photo_in_black_room(small_heart):
    homography = simulate_photo(small_heart, 18, 4, np.random.default_rng(4)).homography
    return cv2.warpPerspective(cv2.add(small_heart, 20), homography, PHOTO_SHAPE[::-1])


def test_camera_photo_in_a_black_room_is_corrected(engine, photo_in_black_room, reference):
    measurement = engine.measure_radiograph(photo_in_black_room, UNCROPPED)
    assert measurement.vhs == pytest.approx(reference.vhs, abs=0.21)


def test_imported_photo_in_a_black_room_gets_a_warning(engine, photo_in_black_room):
    assert engine.measure_radiograph(photo_in_black_room).reason is Reason.STEEP_ANGLE


def test_caliper_line_in_a_flat_screenshot_is_not_a_slanted_edge(engine, small_heart):
    annotated = cv2.line(small_heart.copy(), (0, 170), (1519, 40), 255, 4, cv2.LINE_AA)
    screenshot = np.pad(annotated, ((0, 80), (80, 80)), constant_values=255)
    assert engine.reader.read_radiograph(screenshot).frame is None


@pytest.mark.parametrize("collimator", COLLIMATORS)
@pytest.mark.parametrize(("gain", "level"), [(0, 0), (0, 255), (0, 60), (0.25, 0), (0.3, 170)])
def test_skewed_collimator_of_a_flat_export_is_not_corrected(
    engine, small_heart, reference, collimator, gain, level
):
    field = cv2.fillPoly(np.zeros_like(small_heart), [np.array(COLLIMATORS[collimator])], 1)
    image = np.where(field, small_heart, gain * small_heart + level).astype(np.uint8)
    assert engine.measure_radiograph(image).vhs == pytest.approx(reference.vhs, abs=0.11)
