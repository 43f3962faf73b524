"""The trained networks, as ONNX Runtime sessions."""

import hashlib
from pathlib import Path

import numpy as np
import onnxruntime

from vertecor.engine.decoding import GrayImage
from vertecor.engine.preprocessing import Tensor, normalize_crop

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


class Network:
    def __init__(self, path: Path) -> None:
        options = onnxruntime.SessionOptions()
        # A crop is too small to split across threads, so callers run several crops at once.
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(path, options)

    def predict_crop(self, crop: GrayImage) -> list[Tensor]:
        """Return the network's outputs for one crop, without the batch axis."""
        outputs = self._session.run(None, {"image": normalize_crop(crop)[None]})
        return [np.asarray(output[0], np.float32) for output in outputs]


class Networks:
    def __init__(self, directory: Path) -> None:
        self.survey = Network(directory / "survey.onnx")
        self.landmark = [Network(path) for path in sorted(directory.glob("landmark-*.onnx"))]
        self.heart = [Network(path) for path in sorted(directory.glob("heart-*.onnx"))]
        self.endplate = Network(directory / "endplate.onnx")


def compute_model_version(directory: Path) -> str:
    """Return a digest of the weights and the calibration in `directory`."""
    digest = hashlib.sha256()
    for path in sorted([*directory.glob("*.onnx"), *directory.glob("*.json")]):
        digest.update(path.read_bytes())
    return digest.hexdigest()[:12]
