"""Draw the model card's plots: `python -m training.plot TRIALS_JSON OUTPUT_DIRECTORY`."""

import json
from pathlib import Path
from typing import Any

import numpy as np
import typer
from matplotlib.axes import Axes
from matplotlib.figure import Figure

from training.trials import CLEAN, REORIENTATIONS
from vertecor.engine.results import WARNING_CONFIDENCE

Records = list[dict[str, Any]]

TEAL, AMBER, GREY = "#0E7490", "#B45309", "#6B8F9C"
CONFIDENCE_BIN_LIMITS = [0.3, 0.6, 0.7, 0.8, 0.9]


def draw_bland_altman(axes: Axes, records: Records, score: str) -> None:
    errors = np.array([record[f"{score}_error"] for record in records])
    means = np.array([record[score] for record in records]) + errors / 2
    is_squashed = np.array([record["is_squashed"] for record in records])
    axes.scatter(means[~is_squashed], errors[~is_squashed], color=TEAL, label="full/")
    axes.scatter(means[is_squashed], errors[is_squashed], color=AMBER, marker="x", label="small/")
    bias, margin = errors.mean(), 1.96 * errors.std(ddof=1)
    for level, style in ((bias, "-"), (bias - margin, "--"), (bias + margin, "--")):
        axes.axhline(level, color=GREY, linestyle=style, linewidth=1)
    limits = f"{bias - margin:+.2f} to {bias + margin:+.2f}"
    axes.set_title(f"{score.upper()}: bias {bias:+.2f}, 95% limits {limits}")
    axes.set(xlabel="Mean of engine and label (vertebrae)", ylabel="Engine minus label")
    axes.margins(y=0.2)
    axes.legend(loc="upper right", ncols=2)


def draw_calibration(axes: Axes, records: Records, split: str) -> None:
    selected = [record for record in records if record["split"] == split]
    confidences = np.array([record["confidence"] for record in selected])
    hits = np.array([record["is_within_tolerance"] for record in selected])
    bins = np.digitize(confidences, CONFIDENCE_BIN_LIMITS)
    groups = [bins == index for index in np.unique(bins)]
    points = np.array([(confidences[group].mean(), hits[group].mean()) for group in groups])
    axes.plot([0, 1], [0, 1], color=GREY, linewidth=1)
    axes.axvline(WARNING_CONFIDENCE, color=AMBER, linestyle="--", label="Warning threshold")
    axes.plot(*points.T, color=TEAL, marker="o")
    for (x, y), group in zip(points, groups, strict=True):
        axes.annotate(f"n={group.sum()}", (x, y), (4, -13), textcoords="offset points", fontsize=8)
    axes.set(xlabel="Confidence", ylabel="Share within 0.5 VHS and 0.3 VLAS", ylim=(-0.03, 1.08))
    axes.set_title(f"{split.capitalize()} split, clean and damaged")
    axes.legend(loc="lower right")


def draw_plots(trials_path: Path, output_directory: Path) -> None:
    records: Records = json.loads(trials_path.read_text())
    clean = [record for record in records if record["condition"] == CLEAN]
    distinct = [record for record in records if record["condition"] not in REORIENTATIONS]
    for name, draw, selected, panels in (
        ("bland-altman", draw_bland_altman, clean, ("vhs", "vlas")),
        ("calibration", draw_calibration, distinct, ("validation", "test")),
    ):
        figure = Figure(figsize=(10, 4), layout="constrained")
        for index, panel in enumerate(panels, 1):
            draw(figure.add_subplot(1, 2, index), selected, panel)
        figure.savefig(output_directory / f"model-{name}.png", dpi=110)


if __name__ == "__main__":
    typer.run(draw_plots)
