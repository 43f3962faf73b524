"""What training and export need to know about each kind of network."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from torch import Tensor, nn

from training import losses, networks, sampling
from vertecor.engine.anatomy import PATCH_SIZE, SURVEY_SIZE, THORAX_SIZE


class NetworkKind(StrEnum):
    """A checkpoint's file name starts with its kind."""

    SURVEY = "survey"
    LANDMARK = "landmark"
    HEART = "heart"
    ENDPLATE = "endplate"


@dataclass(frozen=True)
class Recipe:
    create_network: Callable[[], nn.Module]
    create_sampler: Callable[[sampling.PseudoLabels], sampling.Sampler]
    compute_loss: Callable[[tuple[Tensor, ...], losses.Batch], Tensor]
    input_size: int
    batch_size: int


RECIPES = {
    NetworkKind.SURVEY: Recipe(
        networks.SurveyNetwork,
        sampling.create_survey_sampler,
        losses.compute_survey_loss,
        SURVEY_SIZE,
        batch_size=24,
    ),
    NetworkKind.LANDMARK: Recipe(
        networks.LandmarkNetwork,
        sampling.create_landmark_sampler,
        losses.compute_landmark_loss,
        THORAX_SIZE,
        batch_size=12,
    ),
    NetworkKind.HEART: Recipe(
        networks.HeartNetwork,
        sampling.create_heart_sampler,
        losses.compute_landmark_loss,
        THORAX_SIZE,
        batch_size=12,
    ),
    NetworkKind.ENDPLATE: Recipe(
        networks.EndplateNetwork,
        sampling.create_endplate_sampler,
        losses.compute_endplate_loss,
        PATCH_SIZE,
        batch_size=24,
    ),
}
