import numpy as np
import pytest

from vertecor.engine.heatmaps import locate_peak, trace_endplates, trace_outline

ROWS, COLUMNS = np.mgrid[:96, :96]
ENDPLATES = np.array([[20.3 + 7 * index, 30.6] for index in range(9)])


def create_heatmap(x, y):
    weights = np.exp(-((COLUMNS - x) ** 2 + (ROWS - y) ** 2) / 1.6) + 1e-12
    return (weights / weights.sum()).astype(np.float32)


def test_peak_has_subpixel_precision_and_ignores_a_weaker_mode():
    heatmap = 0.7 * create_heatmap(40.3, 50.8) + 0.3 * create_heatmap(70, 20)
    assert locate_peak(heatmap, radius=6) == pytest.approx([40.3, 50.8], abs=0.02)


def test_endplate_chain_does_not_skip_a_vertebra_when_one_channel_prefers_its_neighbour():
    heatmaps = np.array([create_heatmap(*point) for point in ENDPLATES])
    heatmaps[3] = 0.3 * heatmaps[3] + 0.7 * heatmaps[4]
    edges, _ = trace_endplates(heatmaps, vertebra_length=7)
    assert edges == pytest.approx(ENDPLATES, abs=0.1)


def test_outline_follows_the_mask_border():
    logits = (4 * (20.4 - np.hypot(COLUMNS - 48, ROWS - 50))).astype(np.float32)
    outline = trace_outline(logits, carina=np.array([48.0, 32]), apex=np.array([48.0, 68]))
    assert np.linalg.norm(outline - [48, 50], axis=1) == pytest.approx(20.4, abs=0.1)
