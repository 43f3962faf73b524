"""Export checkpoints to ONNX: `python -m training.export`."""

from pathlib import Path

import onnx
import torch
import typer

from training.recipes import RECIPES, NetworkKind
from vertecor.engine.networks import WEIGHTS_DIRECTORY

CHECKPOINT_DIRECTORY = Path(__file__).parent / "checkpoints"


def export_checkpoints(
    checkpoint_directory: Path = CHECKPOINT_DIRECTORY, output_directory: Path = WEIGHTS_DIRECTORY
) -> None:
    """Convert every KIND.pt and KIND-NUMBER.pt in `checkpoint_directory`."""
    for path in sorted(checkpoint_directory.glob("*.pt")):
        recipe = RECIPES[NetworkKind(path.stem.partition("-")[0])]
        network = recipe.create_network()
        network.load_state_dict(torch.load(path))
        output_path = output_directory / f"{path.stem}.onnx"
        example = (torch.zeros(1, 2, recipe.input_size, recipe.input_size),)
        torch.onnx.export(
            network.eval(), example, output_path, input_names=["image"], external_data=False
        )
        _strip_stack_traces(output_path)


def _strip_stack_traces(path: Path) -> None:
    """Remove the exporter's node metadata, which holds absolute source paths."""
    model = onnx.load(path)
    for node in model.graph.node:
        del node.metadata_props[:]
    onnx.save(model, path)


if __name__ == "__main__":
    typer.run(export_checkpoints)
