import json

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from tests.support.images import encode_image
from tests.support.requests import get_error, post_bug_report
from vertecor.bug_reports.models import BugReport


def list_reports(resources):
    with resources.database.begin() as session:
        return session.scalars(select(BugReport)).all()


def test_report_stores_its_text_and_no_image(client, resources, clinician, list_media_files):
    post_bug_report(client, clinician, description=" Looks wrong \n", context='{"vhs": 10.4}')

    [report] = list_reports(resources)
    assert (report.description, report.user_id) == ("Looks wrong", clinician.user_id)
    assert json.loads(report.device) == {"model": "Test phone"}
    assert json.loads(report.context) == {"vhs": 10.4}
    assert list_media_files() == []


def test_attached_image_is_stored_without_metadata(client, resources, clinician):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Private description"

    post_bug_report(client, clinician, encode_image(Image.new("L", (1280, 1024)), exif=exif))

    image_path = resources.media.get_path(list_reports(resources)[0].image_name)
    assert b"Private description" not in image_path.read_bytes()
    with Image.open(image_path) as image:
        assert image.size == (1280, 1024)


@pytest.mark.parametrize(
    "fields",
    [{"description": " "}, {"description": "a\0"}, {"device": "[]"}, {"context": "not JSON"}],
)
def test_invalid_report_is_refused(client, resources, clinician, fields):
    assert get_error(post_bug_report(client, clinician, **fields)) == (422, "invalid_request")
    assert list_reports(resources) == []


def test_attachment_must_be_an_image(client, clinician):
    assert get_error(post_bug_report(client, clinician, b"text")) == (422, "not_an_image")


@pytest.mark.parametrize("setting_overrides", [{"rate_limit_reports_per_user": 1}])
def test_reports_are_rate_limited(client, clinician):
    assert [post_bug_report(client, clinician).status_code for _ in range(2)] == [201, 429]
