"""`vertecor measure`: the API's decoding and engine, with no database."""

import json
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import cv2
import typer
from rich.console import Console
from rich.progress import track
from rich.table import Table

from vertecor.engine.decoding import MAX_UPLOAD_BYTES, ImageRefusedError, decode_radiograph
from vertecor.engine.results import CamelModel, Landmarks, Reason, UnmeasurableError

if TYPE_CHECKING:
    from vertecor.analysis.tasks import MeasuringEngine

# Capped because each thread can hold a decoded image of 50 megapixels.
DEFAULT_THREAD_COUNT = min(cv2.getNumberOfCPUs(), 4)


class FileResult(CamelModel):
    file: str
    vhs: float | None = None
    vlas: float | None = None
    confidence: float | None = None
    view_ok: bool | None = None
    landmarks: Landmarks | None = None
    reason: Reason | None = None
    error: str | None = None


def measure_files(
    files: Annotated[list[str], typer.Argument(help="JPEG, PNG or WebP radiographs.")],
    as_json: Annotated[bool, typer.Option("--json", help="Print one JSON line per file.")] = False,
    threads: Annotated[int, typer.Option(min=1, help="Cores to use.")] = DEFAULT_THREAD_COUNT,
) -> None:
    """Measure image files, in order. A bad file gets an error, and the rest still run."""
    from vertecor.engine.measuring import Engine

    engine = Engine(threads)
    executor = ThreadPoolExecutor(threads)
    try:
        results = executor.map(partial(measure_file, engine), files)
        if as_json:
            for result in results:
                typer.echo(json.dumps(result.model_dump()))
        else:
            _print_table(results, len(files))
    finally:
        executor.shutdown(cancel_futures=True)


def measure_file(engine: "MeasuringEngine", file: str) -> FileResult:
    try:
        with Path(file).open("rb") as stream:
            # One byte past the limit is enough for the decoder to refuse the file.
            image = decode_radiograph(stream.read(MAX_UPLOAD_BYTES + 1))
        measurement = engine.measure_radiograph(image, None)
    except OSError as error:
        return FileResult(file=file, error=f"Cannot read the file: {error.strerror}.")
    except ImageRefusedError as error:
        return FileResult(file=file, error=error.message)
    except UnmeasurableError as error:
        return FileResult(file=file, reason=error.reason, error="Could not measure — retake")
    except Exception as error:
        return FileResult(file=file, error=f"The engine failed: {error!r}")
    return FileResult(file=file, **measurement.model_dump())


def _print_table(results: Iterable[FileResult], file_count: int) -> None:
    table = Table("File", "VHS", "VLAS", "Confidence", "Note")
    table.columns[0].overflow = "fold"
    progress_console = Console(stderr=True)
    for result in track(results, "Measuring", file_count, console=progress_console, transient=True):
        table.add_row(typer.format_filename(result.file), *_format_cells(result))
    Console(markup=False, emoji=False).print(table)


def _format_cells(result: FileResult) -> tuple[str, ...]:
    note = ": ".join(filter(None, (result.error, (result.reason or "").replace("_", " "))))
    if result.error is not None:
        return ("", "", "", note)
    return (f"{result.vhs:.1f}", f"{result.vlas:.1f}", f"{result.confidence:.0%}", note)
