"""Print the model card's tables: `python -m training.evaluate`. Needs no training packages."""

import json
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from training import metrics
from training.benchmark import build_resource_rows
from training.damage import DAMAGES
from training.dataset import load_radiographs, load_repeat_labels
from training.trials import CLEAN, REORIENTATIONS, Trial, map_radiographs, run_trials
from training.view_trials import run_view_trials, sample_view_groups
from vertecor.engine.networks import WEIGHTS_DIRECTORY, compute_model_version

CONDITIONS = [CLEAN, *DAMAGES, *REORIENTATIONS]


def evaluate_engine(
    include_test: Annotated[bool, typer.Option(help="Turn off to choose between models.")] = True,
    view_limit: Annotated[int, typer.Option(help="Images per view group.")] = 175,
    trials_output: Annotated[Path | None, typer.Option(help="JSON for training.plot.")] = None,
    weights_directory: Path = WEIGHTS_DIRECTORY,
    processes: int = 2,
) -> None:
    splits = ["validation", "test"] if include_test else ["validation"]
    radiographs = load_radiographs(*splits)
    task = partial(run_trials, conditions=CONDITIONS)
    trials = map_radiographs(task, radiographs, weights_directory, processes)
    if trials_output:
        trials_output.write_text(json.dumps(list(map(_serialize_trial, trials))))
    view_sample = sample_view_groups(radiographs, view_limit)
    view_trials = map_radiographs(run_view_trials, view_sample, weights_directory, processes)
    typer.echo(f"Model {compute_model_version(weights_directory)} on {' and '.join(splits)}")
    resource_rows = build_resource_rows(radiographs, weights_directory)
    for rows in (
        [*metrics.build_target_rows(trials, view_trials), *resource_rows],
        metrics.build_accuracy_rows(trials, load_repeat_labels()),
        metrics.build_condition_rows(trials),
        metrics.build_view_rows(view_trials),
    ):
        typer.echo(f"\n{metrics.format_table(rows)}")


def _serialize_trial(trial: Trial) -> dict[str, object]:
    return {
        "id": trial.radiograph.id,
        "split": trial.radiograph.split,
        "is_squashed": trial.radiograph.is_squashed,
        "condition": trial.condition,
        "vhs": trial.label.vhs,
        "vlas": trial.label.vlas,
        "vhs_error": trial.vhs_error,
        "vlas_error": trial.vlas_error,
        "is_within_tolerance": trial.is_within_tolerance,
        "confidence": trial.outcome.confidence,
        "reason": trial.outcome.reason,
    }


if __name__ == "__main__":
    typer.run(evaluate_engine)
