"""Regression guard on real radiographs. The limits sit just above the model card's figures."""

import numpy as np
import pytest

from training import metrics
from training.trials import CLEAN, run_engine, run_trials
from training.view_trials import CAT_LATERAL, DOG_LATERAL, get_view_group, sample_view_groups
from vertecor.engine.anatomy import APEX, get_vertebra_length
from vertecor.engine.measuring import Engine
from vertecor.engine.scoring import score_shape


@pytest.fixture(scope="module")
def engine():
    return Engine(thread_count=1)


@pytest.fixture(scope="module")
def clean_trials(engine, held_out_radiographs):
    return [trial for item in held_out_radiographs for trial in run_trials(engine, item, [CLEAN])]


@pytest.mark.parametrize(
    ("is_squashed", "vhs_limit", "vlas_limit"), [(False, 0.13, 0.12), (True, 0.185, 0.165)]
)
def test_mean_absolute_error(clean_trials, is_squashed, vhs_limit, vlas_limit):
    trials = metrics.select_clean_trials(clean_trials, is_squashed)
    vhs_error, vlas_error = metrics.compute_mean_errors(trials)
    assert vhs_error <= vhs_limit
    assert vlas_error <= vlas_limit


def test_no_result_without_a_warning_is_over_one_vertebra_off(clean_trials):
    assert metrics.count_gross_errors(clean_trials) == 0


def test_few_labelled_laterals_get_a_warning(clean_trials):
    assert np.mean([trial.outcome.reason is not None for trial in clean_trials]) <= 0.06


def test_simulated_photos_shift_vhs_little(engine, clean_trials):
    full = [trial.radiograph for trial in clean_trials if not trial.radiograph.is_squashed]
    photo_trials = [trial for item in full[::2] for trial in run_trials(engine, item, ["photo"])]
    assert np.mean(metrics.compute_shifts(clean_trials + photo_trials, ["photo"])) <= 0.15


def test_barely_cut_off_apex_gets_a_warning(engine, clean_trials):
    for trial in clean_trials[::10]:
        bottom = int(trial.label.shape[APEX, 1] - 0.3 * get_vertebra_length(trial.label.shape))
        outcome = run_engine(engine, trial.radiograph.read_image()[:bottom])
        assert outcome.reason is not None, trial.radiograph.id


def test_wrong_views_get_a_warning(engine, held_out_radiographs):
    wrong_views = [item for item in held_out_radiographs if get_view_group(item) != DOG_LATERAL]
    unwarned = [
        get_view_group(item)
        for item in sample_view_groups(wrong_views, group_limit=6)
        if run_engine(engine, item.read_image()).reason is None
    ]
    assert unwarned in ([], [CAT_LATERAL])


def test_formula_reproduces_the_scores_of_the_labels(held_out_radiographs):
    labels = [item.label for item in held_out_radiographs if item.label]
    scores = [score_shape(label.shape) for label in labels]
    assert [item.vlas for item in scores] == pytest.approx([item.vlas for item in labels], abs=0.02)
    # The labels' short axes come from another interpolation of the same ten border points.
    differences = [score.vhs - label.vhs for score, label in zip(scores, labels, strict=True)]
    assert np.mean(np.abs(differences)) < 0.05
