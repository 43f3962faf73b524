import json

import numpy as np
import pytest
from PIL import ExifTags, Image

from tests.support.fakes import FakeEngine
from tests.support.images import SMALL_HEART_PATH, create_jpeg, encode_image
from tests.support.requests import (
    get_counters,
    get_error,
    get_job_outcome,
    post_analysis,
    run_in_parallel,
    start_job,
)
from vertecor.engine.decoding import MAX_UPLOAD_BYTES
from vertecor.errors import ApiError, ErrorCode

FRAMING = {
    "sourceWidth": 4032,
    "sourceHeight": 3024,
    "cropX": 10,
    "cropY": 20,
    "cropWidth": 3000,
    "cropHeight": 2400,
}


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        (lambda: b"", (422, "not_an_image")),
        (lambda: b"%PDF-1.7", (422, "not_an_image")),
        (lambda: SMALL_HEART_PATH.read_bytes()[:20_000], (422, "image_truncated")),
        (lambda: create_jpeg(1500, 1023), (422, "image_too_small")),
        (lambda: encode_image(Image.new("1", (7100, 7100)), "PNG"), (413, "image_too_large")),
        (lambda: create_jpeg().ljust(MAX_UPLOAD_BYTES + 1), (413, "image_too_large")),
    ],
    ids=["empty", "pdf", "truncated", "small", "over 50 megapixels", "over 20 MB"],
)
def test_refused_upload_names_the_cause_and_leaves_nothing(
    client, clinician, list_media_files, create_content, expected_error
):
    response = post_analysis(client, clinician, content=create_content())

    assert get_error(response) == expected_error
    assert get_counters(client, clinician) == (0, 0)
    assert list_media_files() == []


def test_wide_image_downscaled_to_2048_pixels_is_accepted(client, clinician):
    assert post_analysis(client, clinician, content=create_jpeg(2048, 900)).status_code == 202


def test_upload_is_stored_upright_without_metadata(client, clinician, run_jobs, list_media_files):
    upright = Image.linear_gradient("L").resize((1280, 1024))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.ImageDescription] = "Private description"
    content = encode_image(upright.transpose(Image.Transpose.ROTATE_90), "PNG", exif=exif)
    engine = FakeEngine()

    start_job(client, clinician, content=content)
    [upload_path] = list_media_files()
    assert b"Private description" not in upload_path.read_bytes()
    run_jobs(engine)

    assert np.array_equal(engine.calls[0][0], np.asarray(upright))


def test_framing_reaches_the_engine(client, clinician, run_jobs):
    engine = FakeEngine()

    post_analysis(client, clinician, framing=json.dumps(FRAMING))
    run_jobs(engine)

    assert engine.calls[0][1].model_dump() == FRAMING


@pytest.mark.parametrize("framing", ["{", "[]", json.dumps({**FRAMING, "cropX": float("nan")})])
def test_invalid_framing_is_refused(client, clinician, framing):
    assert get_error(post_analysis(client, clinician, framing=framing)) == (422, "invalid_request")


def test_idempotency_key_is_required(client, clinician):
    response = client.post("/analysis", headers=clinician.headers, files={"image": create_jpeg()})

    assert response.json()["message"] == "Idempotency key is required."


def test_parallel_requests_with_one_key_share_one_job(client, clinician, run_jobs):
    engine = FakeEngine()

    job_paths = run_in_parallel(10, lambda _: start_job(client, clinician, "key"))
    run_jobs(engine)

    assert (len(set(job_paths)), len(engine.calls)) == (1, 1)
    assert get_counters(client, clinician) == (1, 0)


def test_retry_of_a_finished_job_returns_its_result(client, clinician, complete_job):
    job_path = complete_job(clinician, "key")

    assert start_job(client, clinician, "key") == job_path

    assert get_job_outcome(client, clinician, job_path) == ("done", None)
    assert get_counters(client, clinician) == (1, 0)


def test_key_cannot_be_used_for_another_image(client, clinician, complete_job):
    client.delete(complete_job(clinician, "key"), headers=clinician.headers)

    response = post_analysis(client, clinician, "key", create_jpeg(brightness=10))

    assert get_error(response) == (409, "key_reused")


def test_keys_are_scoped_to_the_user(client, admin, clinician):
    assert start_job(client, admin, "key") != start_job(client, clinician, "key")


def test_broker_outage_leaves_no_upload_or_reservation(
    client, resources, accounts, clinician, list_media_files, monkeypatch
):
    def refuse_task(*_):
        raise ApiError(ErrorCode.UNAVAILABLE)

    accounts.add_usage(clinician, previews=6)
    with monkeypatch.context() as patch:
        patch.setattr(resources.tasks, "enqueue_task", refuse_task)
        assert get_error(post_analysis(client, clinician)) == (503, "unavailable")

    assert list_media_files() == []
    assert post_analysis(client, clinician).status_code == 202
