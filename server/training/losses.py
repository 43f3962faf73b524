"""Heatmap targets, and the loss of each network."""

import torch
from torch import Tensor
from torch.nn import functional

from training.survey_samples import IGNORED
from vertecor.engine.anatomy import EDGE_COUNT, PATCH_SIZE, SURVEY_SIZE, THORAX_SIZE

Batch = dict[str, Tensor]

# Standard deviations of the heatmap targets in cells: nine endplates, carina, apex and atrium.
LANDMARK_SIGMAS = torch.tensor([0.9] * EDGE_COUNT + [1.1, 1.3, 1.3])
LANDMARK_WEIGHTS = torch.tensor([1.0] * 7 + [0.5, 0.5] + [3.0, 3.0, 3.0])


def create_heatmaps(keypoints: Tensor, sigmas: Tensor, input_size: int, size: int) -> Tensor:
    """Return one flattened Gaussian per keypoint. It sums to 1, or to 0 if absent or outside."""
    cells = (keypoints + 0.5) * size / input_size - 0.5
    is_inside = ((cells > 0) & (cells < size - 1)).all(dim=-1)
    distances = (torch.arange(size) - cells.nan_to_num()[..., None]) / sigmas[:, None, None]
    profiles = torch.softmax(-0.5 * distances.square().clamp(max=60), dim=-1)
    profiles = profiles * is_inside[..., None, None]
    return (profiles[:, :, 1, :, None] * profiles[:, :, 0, None, :]).flatten(2)


def compute_keypoint_loss(logits: Tensor, keypoints: Tensor, input_size: int) -> Tensor:
    """Return the mean cross-entropy of the `keypoints` that are present."""
    targets = create_heatmaps(keypoints, torch.ones(1), input_size, logits.shape[-1])
    cross_entropy = -(targets * logits.flatten(2).log_softmax(dim=-1)).sum()
    return cross_entropy / targets.sum().clamp(min=1)


def compute_endplate_loss(outputs: tuple[Tensor, ...], batch: Batch) -> Tensor:
    return compute_keypoint_loss(outputs[0], batch["keypoints"], PATCH_SIZE)


def compute_landmark_loss(outputs: tuple[Tensor, ...], batch: Batch) -> Tensor:
    """Compare the channels with the last keypoints, because the heart network has no endplates."""
    logits, mask_logits = outputs
    last = slice(-logits.shape[1], None)
    keypoints, weights = batch["keypoints"][:, last], LANDMARK_WEIGHTS[last]
    targets = create_heatmaps(keypoints, LANDMARK_SIGMAS[last], THORAX_SIZE, logits.shape[-1])
    cross_entropy = -(targets * logits.flatten(2).log_softmax(dim=-1)).sum(dim=-1)
    keypoint_loss = (cross_entropy * weights).mean() / weights.mean()
    mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, batch["mask"])
    return keypoint_loss + 15 * mask_loss


def compute_survey_loss(outputs: tuple[Tensor, ...], batch: Batch) -> Tensor:
    logits, *class_logits = outputs
    loss = 0.7 * compute_keypoint_loss(logits, batch["keypoints"], SURVEY_SIZE)
    labels = batch["classes"].long().unbind(dim=1)
    for weight, scores, label in zip((2.0, 0.6, 0.4), class_logits, labels, strict=True):
        total = functional.cross_entropy(
            scores, label, ignore_index=IGNORED, reduction="sum", label_smoothing=0.02
        )
        loss = loss + weight * total / len(label)
    return loss
