"""Export checkpoints to ONNX: `python -m training.export`."""

from pathlib import Path

import onnx
import torch
import typer

from training.networks import LandmarkNetwork, SurveyNetwork
from vertecor.engine.anatomy import SURVEY_SIZE, THORAX_SIZE
from vertecor.engine.networks import WEIGHTS_DIRECTORY

CHECKPOINT_DIRECTORY = Path(__file__).parent / "checkpoints"


def export_checkpoints(
    checkpoint_directory: Path = CHECKPOINT_DIRECTORY, output_directory: Path = WEIGHTS_DIRECTORY
) -> None:
    """Convert survey.pt and every landmark-*.pt."""
    for path in sorted(checkpoint_directory.glob("*.pt")):
        is_survey = path.stem == "survey"
        network = SurveyNetwork() if is_survey else LandmarkNetwork()
        network.load_state_dict(torch.load(path))
        side = SURVEY_SIZE if is_survey else THORAX_SIZE
        output_path = output_directory / f"{path.stem}.onnx"
        example = (torch.zeros(1, 2, side, side),)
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
