"""The sixteen ways to store one radiograph: quarter turns, mirroring and inverted greyscale."""

from dataclasses import dataclass

import numpy as np

from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray


@dataclass(frozen=True)
class Orientation:
    """A lossless transform: mirror, then turn anticlockwise, then invert the grey levels."""

    quarter_turns: int = 0
    is_mirrored: bool = False
    is_inverted: bool = False

    @property
    def pose_index(self) -> int:
        """The class of the survey network's pose output; 0 is spine up and head on the left."""
        return self.quarter_turns + 4 * self.is_mirrored

    def transform_image(self, image: GrayImage) -> GrayImage:
        posed = np.rot90(image[:, ::-1] if self.is_mirrored else image, self.quarter_turns)
        return np.ascontiguousarray(255 - posed if self.is_inverted else posed, np.uint8)

    def build_matrix(self, shape: tuple[int, ...]) -> FloatArray:
        """Return the matrix from the pixels of an image of `shape` to the transformed image."""
        height, width = shape
        matrix = np.eye(3)
        if self.is_mirrored:
            matrix[0] = [-1, 0, width - 1]
        for _ in range(self.quarter_turns):
            matrix = np.array([[0, 1, 0], [-1, 0, width - 1], [0, 0, 1]]) @ matrix
            height, width = width, height
        return matrix


POSE_COUNT = 8
ORIENTATIONS = [
    Orientation(quarter_turns, is_mirrored, is_inverted)
    for is_inverted in (False, True)
    for is_mirrored in (False, True)
    for quarter_turns in range(4)
]
