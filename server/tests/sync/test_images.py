import errno
import io
import os

import numpy as np
import pytest
import time_machine
from PIL import ExifTags, Image

from tests.support.fakes import MEASUREMENT
from tests.support.images import create_jpeg, encode_image
from tests.support.requests import get_error, run_in_parallel
from tests.support.sync import build_deletion
from vertecor.cleanup import clean_up
from vertecor.clock import get_current_time
from vertecor.engine.decoding import decode_radiograph
from vertecor.engine.overlay import render_overlay, render_thumbnail
from vertecor.images import service
from vertecor.images.files import ORPHAN_AGE
from vertecor.sync import push


def run_later_clean_up(resources):
    with time_machine.travel(get_current_time() + 2 * ORPHAN_AGE):
        clean_up(resources)


def test_overlay_and_thumbnail_equal_those_of_the_analysis(device, colleague_device):
    study = device.create_uploaded_study()
    image = decode_radiograph(create_jpeg())

    overlay = render_overlay(image, MEASUREMENT.landmarks, MEASUREMENT.spine_lengths)
    assert colleague_device.download_image(study, "overlay").content == overlay
    assert colleague_device.download_image(study, "thumbnail").content == render_thumbnail(image)


def test_original_is_stored_upright_without_metadata(device):
    study = device.create_study()
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Owner name"})

    device.upload_image(study, encode_image(Image.new("RGB", (1024, 1280)), exif=exif))

    content = device.download_image(study).content
    assert Image.open(io.BytesIO(content)).size == (1280, 1024)
    assert b"Owner name" not in content


def test_second_upload_keeps_the_first_image(device):
    study = device.create_uploaded_study()

    assert device.upload_image(study, create_jpeg(brightness=10)).is_success
    assert np.median(decode_radiograph(device.download_image(study).content)) == 128


def test_parallel_uploads_store_one_set_of_files(device, list_media_files):
    study = device.create_study()

    responses = run_in_parallel(2, lambda _: device.upload_image(study))

    assert all(response.is_success for response in responses)
    assert len(list_media_files()) == 3


@pytest.mark.parametrize(
    ("content", "code"),
    [(b"text", "not_an_image"), (create_jpeg(1400, 1024), "image_mismatch")],
    ids=["not an image", "another size"],
)
def test_wrong_file_is_refused(device, list_media_files, content, code):
    assert get_error(device.upload_image(device.create_study(), content)) == (422, code)
    assert list_media_files() == []


@pytest.mark.parametrize(("kind", "id_field"), [("patient", "patientId"), ("measurement", "id")])
def test_deletion_removes_the_files(device, list_media_files, kind, id_field):
    study = device.create_uploaded_study()

    device.push(deletions=[build_deletion(kind, study[id_field])])

    assert list_media_files() == []
    assert get_error(device.download_image(study)) == (404, "not_found")


def test_deletion_during_an_upload_leaves_no_file(device, list_media_files, monkeypatch):
    study = device.create_study()

    def delete_study_and_render(image):
        device.push(deletions=[build_deletion("measurement", study["id"])])
        return render_thumbnail(image)

    monkeypatch.setattr(service, "render_thumbnail", delete_study_and_render)

    assert get_error(device.upload_image(study)) == (404, "not_found")
    assert list_media_files() == []


def test_clean_up_removes_files_left_by_a_crash(device, resources, list_media_files, monkeypatch):
    study = device.create_uploaded_study()
    monkeypatch.setattr(push, "delete_stored_images", lambda *_: None)
    device.push(deletions=[build_deletion("measurement", study["id"])])
    assert len(list_media_files()) == 3

    run_later_clean_up(resources)

    assert list_media_files() == []


def test_clean_up_keeps_stored_images(device, resources):
    study = device.create_uploaded_study()

    run_later_clean_up(resources)

    assert device.download_image(study).is_success


def test_full_disk_keeps_the_record_and_allows_a_retry(device, list_media_files, monkeypatch):
    study = device.create_study()

    def fail_after_first_file(_descriptor):
        if len(list_media_files()) > 1:
            raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", fail_after_first_file)
        assert get_error(device.upload_image(study)) == (507, "storage_full")

    assert list_media_files() == []
    assert device.pull()["measurements"][0]["image"]["remotePath"] is None
    assert device.upload_image(study).is_success
