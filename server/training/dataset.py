"""The radiograph index under RADIOGRAPH_DATA_DIR, joined with the committed labels."""

import csv
import json
import os
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from scipy.interpolate import CubicSpline

from vertecor.engine.anatomy import EDGE_COUNT, OUTLINE_POINT_COUNT, View
from vertecor.engine.decoding import GrayImage
from vertecor.engine.geometry import (
    FloatArray,
    build_resize_matrix,
    get_segment_lengths,
    transform_points,
)

DATA_DIRECTORY_VARIABLE = "RADIOGRAPH_DATA_DIR"
LABEL_DIRECTORY = Path(__file__).parent / "labels"
# Images in small/ were squashed to 224x224. Their labels assume a 5:4 original.
SQUASHED_SIDE, RESTORED_WIDTH = 224, 280


@dataclass(frozen=True)
class Label:
    """A shape (see `engine.anatomy`) in the pixels of `Radiograph.read_image`, and its scores."""

    shape: FloatArray
    vhs: float
    vlas: float


@dataclass(frozen=True)
class Radiograph:
    id: str
    path: Path
    species: str
    view: View
    split: str
    label: Label | None
    is_excluded: bool

    @property
    def is_squashed(self) -> bool:
        return self.path.parent.name == "small"

    def read_image(self) -> GrayImage:
        image = cv2.imread(str(self.path), cv2.IMREAD_GRAYSCALE)
        if image is None:
            raise FileNotFoundError(self.path)
        if self.is_squashed:
            size = (RESTORED_WIDTH, SQUASHED_SIDE)
            image = cv2.resize(image, size, interpolation=cv2.INTER_CUBIC)
        return np.asarray(image, np.uint8)


def load_radiographs(*splits: str) -> list[Radiograph]:
    if DATA_DIRECTORY_VARIABLE not in os.environ:
        raise SystemExit(f"Set {DATA_DIRECTORY_VARIABLE} to the directory that holds index.csv.")
    directory = Path(os.environ[DATA_DIRECTORY_VARIABLE])
    records = _read_records("labels.jsonl")
    with (directory / "index.csv").open(newline="", encoding="utf-8") as index:
        rows = [row for row in csv.DictReader(index) if row["split"] in splits]
    return [_parse_row(row, directory, records.get(row["id"], {})) for row in rows]


def load_repeat_labels() -> dict[str, Label]:
    """Return the labels of the second, blind pass, by image id."""
    return {key: _parse_label(item) for key, item in _read_records("labels-repeat.jsonl").items()}


def _read_records(file_name: str) -> dict[str, dict[str, Any]]:
    lines = (LABEL_DIRECTORY / file_name).read_text().splitlines()
    return {record["id"]: record for record in map(json.loads, lines)}


def _parse_row(row: dict[str, str], directory: Path, record: dict[str, Any]) -> Radiograph:
    lateral_views = {"dog": View.DOG_LATERAL, "cat": View.CAT_LATERAL}
    view = lateral_views[row["species"]] if row["view"] == "lateral" else View.FRONTAL
    return Radiograph(
        id=row["id"],
        path=directory / row["file"],
        species=row["species"],
        view=view,
        split=row["split"],
        label=_parse_label(record) if "apex" in record else None,
        is_excluded="excluded" in record,
    )


def _parse_label(record: dict[str, Any]) -> Label:
    edges = np.array(record["vertebra_edges"])
    while len(edges) < EDGE_COUNT:
        edges = np.vstack([edges, edges[-1] + 1.04 * (edges[-1] - edges[-2])])
    carina, apex = record["carina_ventral"], record["apex"]
    border = np.array([*record["cranial_border"], apex, *record["caudal_border"][::-1]])
    positions = np.r_[0, np.cumsum(np.sqrt(get_segment_lengths(border)) + 1e-6)]
    curve = CubicSpline(positions, border, bc_type="natural")
    outline = curve(np.linspace(0, positions[-1], OUTLINE_POINT_COUNT - 1))
    shape = np.vstack([edges, carina, apex, record["la_caudal"], outline, carina])
    if record["width"] == SQUASHED_SIDE:
        shape = transform_points(build_resize_matrix(RESTORED_WIDTH / SQUASHED_SIDE, 1), shape)
    return Label(shape, record["vhs"], record["vlas"])
