"""Label the unlabelled training laterals for self-training: `python -m training.pseudo_label`."""

from pathlib import Path

import numpy as np
import typer

from training.dataset import Radiograph, load_radiographs
from training.trials import map_radiographs
from training.view_trials import sample_view_groups
from vertecor.engine.anatomy import View
from vertecor.engine.confidence import extract_features
from vertecor.engine.geometry import FloatArray
from vertecor.engine.measuring import Engine
from vertecor.engine.networks import WEIGHTS_DIRECTORY
from vertecor.engine.scoring import score_shape

KEPT_FRACTION = 0.85
# Large hearts are less certain, so filtering within VHS bands keeps them in the set.
VHS_BAND_LIMITS = [9.5, 10.5, 11.5, 12.5]


def predict_shape(engine: Engine, radiograph: Radiograph) -> list[tuple[str, FloatArray, float]]:
    """Return the id, shape and uncertainty, or nothing unless the image is upright and flat."""
    reading = engine.reader.read_radiograph(radiograph.read_image())
    if not np.allclose(reading.to_image, np.eye(3)):
        return []
    localization = reading.localization
    return [(radiograph.id, localization.shape, float(extract_features(localization).sum()))]


def write_pseudo_labels(
    output: Path,
    weights_directory: Path = WEIGHTS_DIRECTORY,
    limit: int | None = None,
    processes: int = 2,
) -> None:
    """Write the more certain shapes to the .npz file `output`, keyed by image id."""
    unlabelled = [
        item
        for item in load_radiographs("train")
        if item.view is View.DOG_LATERAL and not item.label and not item.is_excluded
    ]
    sample = sample_view_groups(unlabelled, limit)
    predictions = map_radiographs(predict_shape, sample, weights_directory, processes)
    ids, shapes, uncertainties = zip(*predictions, strict=True)
    vhs = np.array([score_shape(shape).vhs for shape in shapes])
    uncertainty, bands = np.array(uncertainties), np.digitize(vhs, VHS_BAND_LIMITS)
    limits = [np.quantile(uncertainty[bands == band], KEPT_FRACTION) for band in bands]
    is_kept = (uncertainty < np.minimum(limits, np.quantile(uncertainty, 0.9))) & (vhs > 7.5)
    kept = {ids[index]: shapes[index] for index in np.flatnonzero(is_kept)}
    np.savez(output, allow_pickle=False, **kept)
    typer.echo(f"Kept {len(kept)} of {len(sample)} images.")


if __name__ == "__main__":
    typer.run(write_pseudo_labels)
