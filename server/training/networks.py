"""The survey, landmark, heart and endplate networks: variants of one residual U-Net."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

from vertecor.engine.anatomy import EDGE_COUNT, KEYPOINT_COUNT, View
from vertecor.engine.orientation import POSE_COUNT

CLASS_COUNTS = [len(View), POSE_COUNT, 2]


def create_convolution(
    input_width: int, output_width: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    padding = (kernel_size - stride + 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_width),
    )


class ResidualBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        last = create_convolution(width, width)
        nn.init.constant_(last.get_parameter("1.weight"), 0.3)
        self.body = nn.Sequential(create_convolution(width, width), nn.ReLU(inplace=True), last)

    def forward(self, features: Tensor) -> Tensor:
        return torch.relu_(features + self.body(features))


class UNet(nn.Module):
    """Encodes at strides 4, 8 and so on, one per width, and decodes back to stride 4."""

    def __init__(self, widths: list[int], block_counts: list[int]) -> None:
        super().__init__()
        entries = [create_convolution(2, widths[0], kernel_size=8, stride=4)]
        entries += [create_convolution(fine, coarse, stride=2) for fine, coarse in pairwise(widths)]
        self.encoders = nn.ModuleList(
            nn.Sequential(entry, nn.ReLU(inplace=True), *map(ResidualBlock, [width] * count))
            for entry, width, count in zip(entries, widths, block_counts, strict=True)
        )
        self.projections = nn.ModuleList(
            create_convolution(coarse, fine, kernel_size=1) for fine, coarse in pairwise(widths)
        )
        self.decoders = nn.ModuleList(
            nn.Sequential(create_convolution(width, width), nn.ReLU(inplace=True))
            for width in widths[:-1]
        )

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor]:
        """Return the features at stride 4 and at the largest stride."""
        levels = [image]
        for encoder in self.encoders:
            levels.append(encoder(levels[-1]))
        features = levels[-1]
        for index in reversed(range(len(self.decoders))):
            coarse = functional.interpolate(self.projections[index](features), scale_factor=2)
            features = self.decoders[index](levels[index + 1] + coarse)
        return features, levels[-1]


class SurveyNetwork(nn.Module):
    """Returns coarse keypoint logits at stride 4, then view, pose and inversion logits."""

    def __init__(self) -> None:
        super().__init__()
        self.backbone = UNet([24, 48, 80, 128], [0, 1, 2, 1])
        self.keypoint_head = nn.Conv2d(24, KEYPOINT_COUNT, 1)
        self.class_head = nn.Linear(128, sum(CLASS_COUNTS))

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        fine, coarse = self.backbone(image)
        class_logits = self.class_head(coarse.mean(dim=(2, 3)))
        return (self.keypoint_head(fine), *torch.split(class_logits, CLASS_COUNTS, dim=1))


class HeatmapNetwork(nn.Module):
    """A U-Net whose head doubles the resolution, for logits at stride 2."""

    def __init__(
        self, backbone: UNet, neck: nn.Module, neck_width: int, channel_count: int
    ) -> None:
        super().__init__()
        self.backbone, self.neck = backbone, neck
        self.head = nn.Conv2d(neck_width, 4 * channel_count, 1)
        # Equal weights for the four subpixels avoid checkerboard artefacts early in training.
        self.head.weight.data = self.head.weight.data[::4].repeat_interleave(4, dim=0)
        nn.init.zeros_(self.head.get_parameter("bias"))

    def compute_logits(self, image: Tensor) -> Tensor:
        return functional.pixel_shuffle(self.head(self.neck(self.backbone(image)[0])), 2)


class CropNetwork(HeatmapNetwork):
    def __init__(self, channel_count: int) -> None:
        neck = nn.Sequential(create_convolution(32, 48, kernel_size=1), nn.ReLU(inplace=True))
        super().__init__(UNet([32, 56, 96, 128], [1, 1, 2, 1]), neck, 48, channel_count)


class LandmarkNetwork(CropNetwork):
    """Returns the logits of all keypoints, and of the heart mask."""

    def __init__(self) -> None:
        super().__init__(channel_count=KEYPOINT_COUNT + 2)

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        logits = self.compute_logits(image)
        edges, heart, any_edge, mask = torch.split(logits, [EDGE_COUNT, 3, 1, 1], dim=1)
        # One shared channel finds endplates, so the nine others only have to number them.
        return torch.cat([edges + any_edge, heart], dim=1), mask[:, 0]


class HeartNetwork(CropNetwork):
    """Returns the logits of the carina, the apex and the atrium, and of the heart mask."""

    def __init__(self) -> None:
        super().__init__(channel_count=4)

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        logits = self.compute_logits(image)
        return logits[:, :3], logits[:, 3]


class EndplateNetwork(HeatmapNetwork):
    """Returns the logits of the previous, the central and the next endplate of a patch."""

    def __init__(self) -> None:
        super().__init__(UNet([32, 48, 64], [1, 1, 1]), nn.Identity(), 32, channel_count=4)

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        edges, any_edge = torch.split(self.compute_logits(image), [3, 1], dim=1)
        return (edges + any_edge,)
