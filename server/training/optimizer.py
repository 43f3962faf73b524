"""Muon for convolution kernels, AdamW for the other parameters.

`torch.optim.Muon` takes only matrices and computes in bfloat16, which most CPUs emulate slowly.
"""

import torch
from torch import Tensor, nn

MUON_RATE, ADAM_RATE = 0.012, 0.004
MUON_WEIGHT_DECAY = 0.03
MOMENTUM = 0.9


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move the singular values of `matrix` towards 1 by a quintic Newton-Schulz iteration."""
    result: Tensor = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(4):
        gram = result @ result.T
        result = 3.4445 * result + (2.0315 * gram @ gram - 4.775 * gram) @ result
    return result


class HybridOptimizer:
    def __init__(self, network: nn.Module) -> None:
        self._momenta: dict[Tensor, Tensor] = {
            parameter: torch.zeros_like(parameter)
            for name, parameter in network.named_parameters()
            if parameter.ndim == 4 and "head" not in name
        }
        others = [item for item in network.parameters() if item not in self._momenta]
        self._adam = torch.optim.AdamW(others, ADAM_RATE, betas=(0.9, 0.98), weight_decay=0.0)

    def update_parameters(self, rate_factor: float) -> None:
        self._adam.param_groups[0]["lr"] = ADAM_RATE * rate_factor
        self._adam.step()
        rate = MUON_RATE * rate_factor
        for kernel, momentum in self._momenta.items():
            if kernel.grad is not None:
                momentum.mul_(MOMENTUM).add_(kernel.grad)
                update = orthogonalize_matrix((kernel.grad + MOMENTUM * momentum).flatten(1))
                kernel.data.mul_(1 - rate * MUON_WEIGHT_DECAY)
                kernel.data.sub_(update.reshape(kernel.shape), alpha=rate)
