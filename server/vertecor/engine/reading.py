"""The pipeline from an image to a shape in the radiograph's own plane."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from vertecor.engine.camera import estimate_camera
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import FloatArray, fit_similarity, transform_points
from vertecor.engine.localization import Localization, localize_landmarks
from vertecor.engine.networks import Networks
from vertecor.engine.perspective import Frame, find_frame
from vertecor.engine.preprocessing import shrink_image
from vertecor.engine.results import Framing
from vertecor.engine.survey import classify_view, find_orientation, locate_thorax

# The networks see crops of 192 px, so more pixels would only cost time.
WORKING_LONG_SIDE = 1024


@dataclass(frozen=True)
class Reading:
    """Everything found in one image. Shapes are in the upright, rectified plane."""

    localization: Localization
    to_image: FloatArray
    """From the plane to the pixels of the input image."""
    image_shape: tuple[int, ...]
    view_probability: float
    frame: Frame | None
    is_known_photo: bool


class RadiographReader:
    def __init__(self, weights_directory: Path, thread_count: int) -> None:
        self._networks = Networks(weights_directory)
        self._executor = ThreadPoolExecutor(thread_count)

    def read_radiograph(self, image: GrayImage, framing: Framing | None = None) -> Reading:
        small, shrink_matrix = shrink_image(image, WORKING_LONG_SIDE / max(image.shape))
        orientation = find_orientation(self._networks.survey, self._executor, small)
        plane = orientation.transform_image(small)
        to_plane = orientation.build_matrix(small.shape) @ shrink_matrix
        keypoints = locate_thorax(self._networks.survey, plane)
        camera = estimate_camera(image.shape, framing).transform(to_plane)
        is_known_photo = framing is not None
        frame = find_frame(plane, keypoints, camera, is_known_photo)
        if frame and frame.needs_correction:
            # The similarity keeps the thorax where it is, so the canvas can keep its size.
            rectified = transform_points(frame.homography, keypoints)
            homography = fit_similarity(rectified, keypoints) @ frame.homography
            warped = cv2.warpPerspective(plane, homography, plane.shape[::-1])
            plane, to_plane = np.asarray(warped, np.uint8), homography @ to_plane
            keypoints = transform_points(homography, keypoints)
        localization = localize_landmarks(self._networks, self._executor, plane, keypoints)
        view_probability = classify_view(self._networks.survey, plane, localization.shape)
        return Reading(
            localization,
            np.linalg.inv(to_plane),
            image.shape,
            view_probability,
            frame,
            is_known_photo,
        )
