"""Train one network on one CPU core: `python -m training.train --help`."""

import time
from pathlib import Path
from typing import Annotated

import cv2
import numpy as np
import torch
import typer
from torch import nn

from training.losses import Batch
from training.optimizer import HybridOptimizer
from training.recipes import RECIPES, NetworkKind
from training.sampling import Sampler

WARMUP_STEPS = 40
REPORT_INTERVAL = 100


def draw_batch(sampler: Sampler, size: int, random: np.random.Generator) -> Batch:
    samples = [sampler(random) for _ in range(size)]
    return {key: torch.from_numpy(np.stack([item[key] for item in samples])) for key in samples[0]}


def save_checkpoint(network: nn.Module, path: Path) -> None:
    """Store the kernels in half precision, which halves the size of a committed checkpoint."""
    state = network.state_dict()
    torch.save({key: item.half() if item.ndim == 4 else item for key, item in state.items()}, path)


def train_network(
    kind: NetworkKind,
    output: Annotated[Path, typer.Argument(help="The checkpoint to write.")],
    steps: Annotated[int, typer.Option(help="Length of the learning rate schedule.")] = 100_000,
    minutes: Annotated[float, typer.Option(help="Shortens the schedule to this time.")] = np.inf,
    seed: int = 0,
    peak_rate: Annotated[float, typer.Option(help="Factor on the learning rates.")] = 1.0,
    resume: Annotated[Path | None, typer.Option(help="A checkpoint to start from.")] = None,
    pseudo_labels: Annotated[Path | None, typer.Option(help="From training.pseudo_label.")] = None,
) -> None:
    start_time = time.monotonic()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    random = np.random.default_rng(seed)
    recipe = RECIPES[kind]
    sampler = recipe.create_sampler(dict(np.load(pseudo_labels)) if pseudo_labels else {})
    network = recipe.create_network()
    if resume:
        network.load_state_dict(torch.load(resume))
    network.to(memory_format=torch.channels_last)
    optimizer = HybridOptimizer(network)

    def compute_batch_loss(batch: Batch) -> torch.Tensor:
        images = batch["image"].contiguous(memory_format=torch.channels_last)
        return recipe.compute_loss(network(images), batch)

    compute_compiled_loss = torch.compile(compute_batch_loss)
    losses: list[float] = []
    for step in range(1, steps + 1):
        progress = max(step / steps, (time.monotonic() - start_time) / (60 * minutes))
        if progress > 1:
            break
        batch = draw_batch(sampler, recipe.batch_size, random)
        network.zero_grad()
        loss = compute_compiled_loss(batch)
        torch.autograd.backward(loss)
        optimizer.update_parameters(peak_rate * min(step / WARMUP_STEPS, 1, (1 - progress) / 0.8))
        losses.append(loss.item())
        if step % REPORT_INTERVAL == 0:
            mean_loss = np.mean(losses[-REPORT_INTERVAL:])
            typer.echo(f"step {step} progress {progress:.1%} loss {mean_loss:.3f}")
            save_checkpoint(network, output)
    save_checkpoint(network, output)


if __name__ == "__main__":
    typer.run(train_network)
