import json
from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.requests import get_error
from tests.support.sync import (
    build_manual_entry,
    build_patient,
    build_record_set,
    build_study,
    get_timestamp,
)
from vertecor.sync.records import format_timestamp
from vertecor.sync.schemas import MAX_BATCH_SIZE, PushResponse, SyncPage


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"name": "  "}, "Name is required."),
        ({"name": "x" * 61}, "Name can have at most 60 characters."),
        ({"name": "a\0b"}, "Name contains a character that can't be saved."),
        ({"recordNo": "x" * 41}, "Record no can have at most 40 characters."),
        ({"breed": "x" * 81}, "Breed can have at most 80 characters."),
        ({"sex": "other"}, "Sex is not valid."),
        ({"weightKg": 0.4}, "Weight in kg must be between 0.5 and 120."),
        ({"weightKg": 120.1}, "Weight in kg must be between 0.5 and 120."),
        ({"birthDate": "2999-01-01"}, "The birth date cannot be in the future."),
        ({"birthDate": "2024-02-30"}, "Birth date is not valid."),
        ({"updatedAt": "2025-03-07T10:00:00"}, "Updated at is not valid."),
        ({"updatedAt": "0001-01-01T00:00:00+14:00"}, "Updated at is not valid."),
    ],
)
def test_invalid_patient_is_refused_with_its_reason(device, fields, message):
    [result] = device.push(patients=[build_patient(**fields)])

    assert result["error"] == {"code": "invalid_request", "message": message}
    assert device.pull()["patients"] == []


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"vhs": 5.9}, "VHS must be between 6 and 14."),
        ({"vhs": 20}, "VHS must be between 6 and 14."),
        ({"vlas": 4.1}, "VLAS must be between 1 and 4."),
        ({"vhs": None}, "A manual entry needs a VHS or a VLAS."),
        ({"note": "x" * 1001}, "Note can have at most 1000 characters."),
        ({"takenAt": "2999-01-01T00:00:00Z"}, "The study date cannot be in the future."),
        ({"confidence": 0.9}, "A manual entry cannot have an image or an analysis."),
        ({"source": "auto"}, "This automatic measurement is incomplete."),
        ({"imageId": str(uuid4())}, "The image does not belong to this study."),
    ],
    ids=lambda value: str(value)[:30],
)
def test_invalid_measurement_is_refused_with_its_reason(device, fields, message):
    [result] = device.push(measurements=[build_manual_entry(device.create_patient(), **fields)])

    assert result["error"] == {"code": "invalid_request", "message": message}


@pytest.mark.parametrize("edges", [[], [{"x": 0, "y": 0}, {"x": 1e30, "y": 0}]])
def test_study_whose_overlay_cannot_be_drawn_is_refused(device, edges):
    study = build_study(device.create_patient(), device.create_job())
    study["image"]["landmarks"]["vertebraEdges"] = edges

    [result] = device.push(measurements=[study])

    assert result["error"]["message"] == "The measurement lines of this study are not valid."


def test_values_at_the_limits_are_accepted(device):
    patient = build_patient(name="x" * 60, recordNo="x" * 40, breed="x" * 80, weightKg=120)
    entry = build_manual_entry(patient, vhs=14, vlas=1, note="🐕" * 1000)

    results = device.push(patients=[patient], measurements=[entry])

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_date_of_a_device_a_day_ahead_in_the_earliest_time_zone_is_accepted(device):
    device_date = get_timestamp(hours=24 + 14)[:10]

    [result] = device.push(patients=[build_patient(birthDate=device_date)])

    assert result["status"] == "applied"


def test_lone_surrogate_refuses_only_its_record(device):
    body = json.dumps(build_record_set([build_patient(name="\ud83d"), build_patient()]))
    headers = {**device.account.headers, "Content-Type": "application/json"}

    results = device.client.post("/sync", headers=headers, content=body).json()["results"]

    assert [result["status"] for result in results] == ["refused", "applied"]


@pytest.mark.parametrize(
    "patients", [[build_patient(id="1")], ["text"], [build_patient()] * (MAX_BATCH_SIZE + 1)]
)
def test_unidentifiable_record_or_oversized_batch_fails_the_request(device, patients):
    body = build_record_set(patients)

    response = device.client.post("/sync", headers=device.account.headers, json=body)

    assert get_error(response) == (422, "invalid_request")


def test_responses_match_their_declared_models(device):
    study = device.create_uploaded_study()
    body = build_record_set([build_patient(name="")], [study])

    pushed = device.client.post("/sync", headers=device.account.headers, json=body).json()
    page = device.pull()

    assert PushResponse.model_validate(pushed).model_dump(mode="json") == pushed
    assert SyncPage.model_validate(page).model_dump(mode="json") == page


def test_timestamp_in_the_database_time_zone_is_sent_in_utc():
    timestamp = datetime.fromisoformat("2025-03-07T01:00:00+02:00")

    assert format_timestamp(timestamp) == "2025-03-06T23:00:00.000Z"
