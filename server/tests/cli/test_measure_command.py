"""`vertecor measure`, `serve` and `worker`, with the real model."""

import json
import os
import subprocess

import numpy as np
import pytest
from PIL import ExifTags, Image
from typer.testing import CliRunner

from tests.support.database import create_migrated_database
from tests.support.images import LARGE_HEART_PATH, SMALL_HEART_PATH, create_jpeg, encode_image
from tests.support.requests import measure_image
from tests.support.stack import CLI_PATH, open_stack
from vertecor.cli.main import create_cli


def run_measure(*arguments):
    environment = {"DATABASE_URL": None, "COLUMNS": "200"}
    result = CliRunner().invoke(create_cli(), ["measure", *map(str, arguments)], env=environment)
    assert result.exit_code == 0, result.output
    return result.stdout


def measure_as_json(*paths):
    return [json.loads(line) for line in run_measure("--json", *paths).splitlines()]


@pytest.fixture(scope="module")
def stack(tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    with (
        create_migrated_database() as database_url,
        open_stack(database_url, directory, ANALYSIS_TIMEOUT_SECONDS="120") as stack,
    ):
        stack.start_process("worker", [CLI_PATH, "worker"])
        stack.start_api()
        yield stack


@pytest.fixture(scope="module")
def expected_result():
    return measure_as_json(SMALL_HEART_PATH)[0]


def test_json_has_one_line_per_file_in_order_and_bad_files_do_not_stop_it(tmp_path):
    (tmp_path / "text.jpg").write_text("not an image")
    (tmp_path / "small.jpg").write_bytes(create_jpeg(640, 480))
    bad_paths = [tmp_path / name for name in ("text.jpg", "small.jpg", "missing.jpg", "")]
    paths = [SMALL_HEART_PATH, *bad_paths, LARGE_HEART_PATH]

    small_heart, *bad_results, large_heart = results = measure_as_json(*paths)

    assert [result["file"] for result in results] == [str(path) for path in paths]
    assert set(small_heart) >= {"vhs", "vlas", "confidence", "viewOk", "landmarks", "error"}
    assert small_heart["vhs"] < large_heart["vhs"]
    assert all(
        result["error"] and result["vhs"] is result["vlas"] is None for result in bad_results
    )


def test_table_shows_scores_and_errors(tmp_path, expected_result):
    output = run_measure(SMALL_HEART_PATH, tmp_path / "[missing].jpg")

    assert f" {expected_result['vhs']:.1f} " in output
    assert "[missing].jpg" in output
    assert "Cannot read the file" in output


def test_table_shows_a_file_name_that_is_not_utf8():
    assert "caf\ufffd.jpg" in run_measure(os.fsdecode(b"caf\xe9.jpg"))


def test_command_imports_no_server_library():
    environment = {**os.environ, "PYTHONPROFILEIMPORTTIME": "1"}

    result = subprocess.run(
        [CLI_PATH, "measure", "--json", SMALL_HEART_PATH],
        env=environment,
        capture_output=True,
        text=True,
        check=True,
    )

    assert json.loads(result.stdout)["error"] is None
    imported_modules = set(result.stderr.split())
    assert "onnxruntime" in imported_modules
    assert not imported_modules & {"sqlalchemy", "celery", "fastapi"}


def encode_sideways(image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image.transpose(Image.Transpose.ROTATE_90), "PNG", exif=exif)


ENCODERS = {
    "original JPEG": lambda _: SMALL_HEART_PATH.read_bytes(),
    "colour WebP": lambda image: encode_image(
        image.convert("RGB"), "WEBP", lossless=True, method=0
    ),
    "16-bit PNG": lambda image: encode_image(
        Image.fromarray(np.asarray(image, np.uint16) * 257), "PNG"
    ),
    "EXIF orientation": encode_sideways,
}


@pytest.mark.parametrize("encoding", ENCODERS)
def test_api_gives_the_scores_of_the_command_for_each_encoding(stack, expected_result, encoding):
    with Image.open(SMALL_HEART_PATH) as image:
        content = ENCODERS[encoding](image.convert("L"))

    job = measure_image(stack.client, stack.accounts.create_member(), content=content)

    assert job["state"] == "done"
    assert (job["vhs"], job["vlas"]) == (expected_result["vhs"], expected_result["vlas"])
