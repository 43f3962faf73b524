import cv2
import numpy as np
import pytest
from scipy.stats import logistic

from tests.engine.shapes import build_shape
from training.calibrate import fit_error_scale
from training.thorax_samples import ThoraxSource, rasterize_outline, warp_source
from vertecor.engine.anatomy import APEX, fit_thorax_crop
from vertecor.engine.heatmaps import locate_peak


@pytest.mark.parametrize("seed", range(5))
def test_random_deformation_moves_landmarks_with_the_pixels(seed):
    shape = 2 * build_shape() + 80
    image = cv2.circle(np.zeros((320, 320), np.uint8), shape[APEX].astype(int).tolist(), 3, 255, -1)
    source = ThoraxSource(cv2.GaussianBlur(image, (0, 0), 1.5), shape)
    crop, warped = warp_source(source, fit_thorax_crop(shape), np.random.default_rng(seed))
    assert locate_peak(crop.astype(np.float32), radius=9) == pytest.approx(warped[APEX], abs=0.3)


def test_heart_mask_has_the_area_of_its_outline():
    square = np.array([[40.0, 40], [140, 40], [140, 140], [40, 140]])
    assert 4 * rasterize_outline(square).sum() == pytest.approx(100**2, rel=0.01)


def test_calibration_recovers_how_errors_grow_with_a_feature():
    random = np.random.default_rng(0)
    features = np.column_stack([np.ones(4000), random.normal(0, 1, (4000, 2))])
    errors = logistic.rvs(scale=np.exp(features @ [-2, 0.7, 0]), random_state=random)
    assert fit_error_scale(features, errors) == pytest.approx([-2, 0.7, 0], abs=0.06)
