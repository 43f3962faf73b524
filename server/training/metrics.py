"""The figures that the evaluation reports, as rows of Markdown tables."""

from collections.abc import Iterable, Sequence

import numpy as np

from training.damage import DAMAGES
from training.dataset import Label
from training.trials import CLEAN, REORIENTATIONS, Trial
from training.view_trials import CAT_LATERAL, DOG_LATERAL, ViewTrial
from vertecor.engine.results import Reason

Row = Sequence[object]

LARGE_HEART_VHS = 11.5
GROSS_VHS_ERROR = 1.0
ERRORS_FORMAT = "{:.3f} / {:.3f}"


def format_table(rows: Sequence[Row]) -> str:
    header, *body = rows
    lines = [header, ["---"] * len(header), *body]
    return "\n".join(f"| {' | '.join(map(str, line))} |" for line in lines)


def compute_mean_errors(trials: list[Trial]) -> tuple[float, float]:
    """Return the mean absolute error of VHS and of VLAS."""
    vhs, vlas = np.abs([[trial.vhs_error, trial.vlas_error] for trial in trials]).mean(axis=0)
    return float(vhs), float(vlas)


def compute_shifts(trials: list[Trial], conditions: Iterable[str]) -> list[float]:
    """Return how far each trial under `conditions` moves VHS from its clean trial."""
    clean = {trial.radiograph.id: trial.vhs_error for trial in select_trials(trials, [CLEAN])}
    altered = select_trials(trials, conditions)
    return [abs(trial.vhs_error - clean[trial.radiograph.id]) for trial in altered]


def select_trials(trials: list[Trial], conditions: Iterable[str]) -> list[Trial]:
    names = set(conditions)
    return [trial for trial in trials if trial.condition in names]


def select_clean_trials(trials: list[Trial], is_squashed: bool) -> list[Trial]:
    clean = select_trials(trials, [CLEAN])
    return [trial for trial in clean if trial.radiograph.is_squashed == is_squashed]


def build_target_rows(trials: list[Trial], view_trials: list[ViewTrial]) -> list[Row]:
    clean = select_trials(trials, [CLEAN])
    full, small = (select_clean_trials(trials, is_squashed) for is_squashed in (False, True))
    large = [trial.vhs_error for trial in clean if trial.label.vhs > LARGE_HEART_VHS]
    photos, turns = compute_shifts(trials, ["photo"]), compute_shifts(trials, REORIENTATIONS)
    dogs = [item.reason is not None for item in view_trials if item.group == DOG_LATERAL]
    measurable = [trial.outcome.reason is not None for trial in clean]
    cats = [item.reason is None for item in view_trials if item.group == CAT_LATERAL]
    others = [t.reason is None for t in view_trials if t.group not in (DOG_LATERAL, CAT_LATERAL)]
    damaged = select_trials(trials, DAMAGES)
    return [
        ("Figure", "n", "Measured", "Target"),
        ("VHS / VLAS MAE, `full/`", len(full), _format_errors(full), "0.13 / 0.10"),
        ("VHS / VLAS MAE, `small/`", len(small), _format_errors(small), "0.15 / 0.16"),
        ("VHS bias where the label is over 11.5", len(large), f"{np.mean(large):+.2f}", "±0.15"),
        ("Mean VHS shift on photos, up to 15°", len(photos), f"{np.mean(photos):.2f}", "0.15"),
        ("Largest VHS shift: turned, mirrored, inverted", len(turns), f"{max(turns):.2f}", "0.1"),
        ("Wrong views with no warning", len(others), _format_rate(others), "1%"),
        ("Cat laterals with no warning", len(cats), _format_rate(cats), "5%"),
        ("Measurable dog laterals warned", len(measurable), _format_rate(measurable), "5%"),
        ("Unselected dog laterals warned", len(dogs), _format_rate(dogs), "5%"),
        ("No warning and over 1.0 VHS off, clean", len(clean), count_gross_errors(clean), 0),
        ("No warning and over 1.0 VHS off, damaged", len(damaged), count_gross_errors(damaged), 0),
    ]


def build_accuracy_rows(trials: list[Trial], repeat_labels: dict[str, Label]) -> list[Row]:
    """Return the clean errors by split, and beside those of a second labelling pass."""
    rows: list[Row] = [("Images", "n", "Engine", "Second labelling pass")]
    for directory, is_squashed in (("`full/`", False), ("`small/`", True)):
        clean = select_clean_trials(trials, is_squashed)
        for split in ("validation", "test"):
            group = [trial for trial in clean if trial.radiograph.split == split]
            rows.append((f"{directory}, {split}", len(group), _format_errors(group), ""))
        repeated = [trial for trial in clean if trial.radiograph.id in repeat_labels]
        pairs = [(trial.label, repeat_labels[trial.radiograph.id]) for trial in repeated]
        differences = [
            (first.vhs - second.vhs, first.vlas - second.vlas) for first, second in pairs
        ]
        repeat_errors = ERRORS_FORMAT.format(*np.abs(differences).mean(axis=0))
        rows.append(
            (f"{directory}, labelled twice", len(pairs), _format_errors(repeated), repeat_errors)
        )
    return rows


def build_condition_rows(trials: list[Trial]) -> list[Row]:
    rows: list[Row] = [
        ("Condition", "n", "Warned or refused", "VHS / VLAS MAE of the rest", "Over 1.0 VHS off")
    ]
    for condition in [CLEAN, *DAMAGES]:
        group = select_trials(trials, [condition])
        is_warned = [trial.outcome.reason is not None for trial in group]
        errors = _format_errors([trial for trial in group if trial.outcome.reason is None])
        gross_count = count_gross_errors(group)
        rows.append((condition, len(group), _format_rate(is_warned), errors, gross_count))
    return rows


def build_view_rows(view_trials: list[ViewTrial]) -> list[Row]:
    rows: list[Row] = [("Image", "Source resolution", "n", "Wrong view", "Warned or refused")]
    for key in sorted({(item.group, item.is_squashed) for item in view_trials}):
        reasons = [item.reason for item in view_trials if (item.group, item.is_squashed) == key]
        wrong_view = _format_rate([reason is Reason.WRONG_VIEW for reason in reasons])
        warned = _format_rate([reason is not None for reason in reasons])
        rows.append((key[0], "224 px" if key[1] else "full", len(reasons), wrong_view, warned))
    return rows


def count_gross_errors(trials: list[Trial]) -> int:
    unwarned = [trial for trial in trials if trial.outcome.reason is None]
    return sum(abs(trial.vhs_error) > GROSS_VHS_ERROR for trial in unwarned)


def _format_errors(trials: list[Trial]) -> str:
    return ERRORS_FORMAT.format(*compute_mean_errors(trials)) if trials else "-"


def _format_rate(flags: list[bool]) -> str:
    return f"{np.mean(flags):.1%} ({sum(flags)})"
