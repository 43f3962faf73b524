"""Label the unlabelled training laterals for self-training: `python -m training.pseudo_label`."""

import random
from pathlib import Path

import cv2
import numpy as np
import typer

from training.dataset import load_radiographs
from vertecor.engine.anatomy import View
from vertecor.engine.confidence import extract_features
from vertecor.engine.localization import localize_landmarks
from vertecor.engine.networks import WEIGHTS_DIRECTORY
from vertecor.engine.reading import RadiographReader
from vertecor.engine.scoring import score_shape
from vertecor.engine.survey import locate_thorax

CROP_COUNT = 4
KEPT_FRACTION = 0.75
# Large hearts are less certain, so filtering within VHS bands keeps them in the set.
VHS_BAND_LIMITS = [9.5, 10.5, 11.5, 12.5]


def write_pseudo_labels(
    output: Path, weights_directory: Path = WEIGHTS_DIRECTORY, limit: int | None = None
) -> None:
    """Write the more certain shapes to the .npz file `output`, keyed by image id."""
    cv2.setNumThreads(1)
    reader = RadiographReader(weights_directory, thread_count=1)
    shapes, uncertainties = {}, []
    unlabelled = [
        item
        for item in load_radiographs("train")
        if item.view is View.DOG_LATERAL and not item.label and not item.is_excluded
    ]
    random.Random(0).shuffle(unlabelled)
    for item in unlabelled[:limit]:
        image = item.read_image()
        keypoints = locate_thorax(reader.survey_network, image)
        localization = localize_landmarks(
            reader.landmark_networks, reader.executor, image, keypoints, CROP_COUNT
        )
        shapes[item.id] = localization.shape
        uncertainties.append(extract_features(localization).sum())
    vhs = np.array([score_shape(shape).vhs for shape in shapes.values()])
    uncertainty, bands = np.array(uncertainties), np.digitize(vhs, VHS_BAND_LIMITS)
    limits = [np.quantile(uncertainty[bands == band], KEPT_FRACTION) for band in bands]
    is_kept = (uncertainty < np.minimum(limits, np.quantile(uncertainty, 0.9))) & (vhs > 7.5)
    kept = {key: shapes[key] for key in np.array(list(shapes))[is_kept]}
    np.savez(output, allow_pickle=False, **kept)
    typer.echo(f"Kept {len(kept)} of {len(shapes)} shapes.")


if __name__ == "__main__":
    typer.run(write_pseudo_labels)
