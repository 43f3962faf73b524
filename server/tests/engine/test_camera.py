import numpy as np
import pytest
from scipy.spatial.transform import Rotation

from vertecor.engine.camera import Camera, estimate_camera, estimate_plane_pose
from vertecor.engine.geometry import get_segment_lengths, transform_points
from vertecor.engine.results import Framing

SOURCE = {"source_width": 4000, "source_height": 3000}


@pytest.mark.parametrize(("pitch", "yaw"), [(0, 0), (20, 0), (0, -20), (-15, 25)])
def test_plane_pose_restores_the_proportions_of_a_rectangle(pitch, yaw):
    intrinsics = np.array([[1500, 0, 800], [0, 1500, 600], [0, 0, 1.0]])
    axes = Rotation.from_euler("xy", [pitch, yaw], degrees=True).as_matrix()[:, :2]
    projection = intrinsics @ np.column_stack([axes, [-150, -100, 500]])
    corners = transform_points(projection, np.array([[0.0, 0], [300, 0], [300, 200], [0, 0]]))

    pose = estimate_plane_pose(projection[:, :2].T, Camera(1500, np.array([800.0, 600])))

    lengths = get_segment_lengths(transform_points(pose.homography, corners))
    assert lengths / lengths[0] == pytest.approx([1, 2 / 3, np.hypot(1, 2 / 3)])


def test_framing_places_the_optical_axis_at_the_centre_of_the_source_photo():
    framing = Framing(**SOURCE, crop_x=1600, crop_y=1000, crop_width=2400, crop_height=2000)
    camera = estimate_camera((1000, 1200), framing)
    assert camera.principal_point == pytest.approx([199.5, 249.5])
    assert camera.focal_length == pytest.approx(0.62 * 5000 / 2)


def test_framing_of_a_rotated_crop_sets_only_the_focal_length():
    framing = Framing(**SOURCE, crop_x=0, crop_y=0, crop_width=2400, crop_height=2000)
    assert estimate_camera((1200, 1000), framing).principal_point == pytest.approx([499.5, 599.5])
