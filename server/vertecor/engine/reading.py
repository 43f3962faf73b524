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
from vertecor.engine.networks import Network
from vertecor.engine.perspective import Surround, TiltedFrame, find_tilted_frame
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
    frame: TiltedFrame | None
    """Its homography has been applied only if its surround is `Surround.SCENE`."""


class RadiographReader:
    def __init__(self, weights_directory: Path, thread_count: int) -> None:
        self.survey_network = Network(weights_directory / "survey.onnx")
        paths = sorted(weights_directory.glob("landmark-*.onnx"))
        self.landmark_networks = [Network(path) for path in paths]
        self.executor = ThreadPoolExecutor(thread_count)

    def read_radiograph(self, image: GrayImage, framing: Framing | None = None) -> Reading:
        small, shrink_matrix = shrink_image(image, WORKING_LONG_SIDE / max(image.shape))
        orientation = find_orientation(self.survey_network, self.executor, small)
        plane = orientation.transform_image(small)
        to_plane = orientation.build_matrix(small.shape) @ shrink_matrix
        keypoints = locate_thorax(self.survey_network, plane)
        camera = estimate_camera(image.shape, framing).transform(to_plane)
        frame = find_tilted_frame(plane, keypoints, camera)
        if frame and frame.surround is Surround.SCENE:
            # The similarity keeps the thorax where it is, so the canvas can keep its size.
            rectified = transform_points(frame.homography, keypoints)
            homography = fit_similarity(rectified, keypoints) @ frame.homography
            warped = cv2.warpPerspective(plane, homography, plane.shape[::-1])
            plane, to_plane = np.asarray(warped, np.uint8), homography @ to_plane
            keypoints = transform_points(homography, keypoints)
        localization = localize_landmarks(self.landmark_networks, self.executor, plane, keypoints)
        view_probability = classify_view(self.survey_network, plane, localization.shape)
        return Reading(localization, np.linalg.inv(to_plane), image.shape, view_probability, frame)
