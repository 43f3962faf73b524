import numpy as np

from vertecor.engine.anatomy import OUTLINE_POINT_COUNT


def build_spine(vertebra_lengths):
    x = np.r_[0.0, np.cumsum(vertebra_lengths)]
    return np.column_stack([x, np.zeros_like(x)])


def build_shape(long_axis=55.0, short_axis=45.0, atrium=20.0, vertebra_lengths=(10.0,) * 8):
    """Return a straight spine above an upright elliptical heart with the given lengths."""
    carina = np.array([15.0, 20.0])
    angles = np.linspace(0, 2 * np.pi, OUTLINE_POINT_COUNT, endpoint=False)
    outline = np.column_stack([short_axis * np.sin(angles), long_axis * (1 + np.cos(angles))]) / 2
    heart = np.vstack([[0, 0], [0, long_axis], [0.8 * atrium, 0.6 * atrium], outline])
    return np.vstack([build_spine(vertebra_lengths), carina + heart])


def get_coordinates(points):
    return np.array([[point.x, point.y] for point in points])


def get_landmark_coordinates(landmarks):
    heart = [landmarks.carina_ventral, landmarks.apex, landmarks.la_caudal]
    return get_coordinates([*landmarks.vertebra_edges[:7], *heart])
