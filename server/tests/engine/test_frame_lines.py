import cv2
import numpy as np

from vertecor.engine.frame_lines import find_frame_lines

CORNERS = np.array([[150, 90], [880, 130], [920, 660], [110, 690]])
ANATOMY = np.array([[400.0, 300], [600, 300], [500, 500]])


def create_moire():
    rows, columns = np.indices((768, 1024))
    return 1 + 0.08 * np.sin(0.3 * columns + 0.12 * rows)


def test_each_side_of_a_faint_frame_is_found_under_moire():
    frame = cv2.fillPoly(np.full((768, 1024), 30, np.uint8), [CORNERS], 42, cv2.LINE_AA)
    lines = find_frame_lines((frame * create_moire()).astype(np.uint8), ANATOMY)
    for side in np.stack([CORNERS, np.roll(CORNERS, 1, axis=0)], axis=1):
        assert min(np.abs(line.measure_distances(side)).max() for line in lines) < 2


def test_moire_stripes_are_not_frame_lines():
    assert find_frame_lines((120 * create_moire()).astype(np.uint8), ANATOMY) == []


def test_edge_through_the_anatomy_is_not_a_frame_line():
    image = np.zeros((768, 1024), np.uint8)
    image[:, 500:] = 200
    assert find_frame_lines(image, ANATOMY) == []
