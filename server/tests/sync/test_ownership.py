"""Counted saves, tiers, authorship and the separation of clinics."""

import pytest

from tests.support.accounts import PASSWORD
from tests.support.sync import (
    build_deletion,
    build_manual_entry,
    build_patient,
    build_study,
    get_timestamp,
)
from vertecor.clinics.models import Clinic, Tier
from vertecor.sync.models import SyncedRecord


def push_measurement(device, measurement):
    """Return the error code, or the status without an error."""
    [result] = device.push(measurements=[measurement])
    return result["error"]["code"] if result["error"] else result["status"]


def test_study_whose_save_was_not_counted_is_refused(device):
    study = build_study(device.create_patient(), device.create_job(is_saved=False))

    assert push_measurement(device, study) == "save_not_counted"


def test_save_counted_in_another_clinic_is_refused(device, other_clinic_device):
    study = build_study(device.create_patient(), other_clinic_device.create_job())

    assert push_measurement(device, study) == "save_not_counted"


def test_one_save_admits_one_study_of_a_batch(device):
    patient, job_id = device.create_patient(), device.create_job()

    results = device.push(measurements=[build_study(patient, job_id) for _ in range(2)])

    assert [result["status"] for result in results] == ["applied", "refused"]


def test_deleting_a_study_does_not_free_its_save(device):
    study = device.create_study()
    device.push(deletions=[build_deletion("measurement", study["id"])])

    second_study = build_study(device.create_patient(), study["analysis"]["jobId"])

    assert push_measurement(device, second_study) == "already_saved"


def test_image_id_of_another_study_is_refused(device):
    study = device.create_study()
    image_fields = {"imageId": study["imageId"], "image": study["image"]}

    second_study = build_study(device.create_patient(), device.create_job(), **image_fields)

    assert push_measurement(device, second_study) == "already_saved"


def test_edit_cannot_change_an_automatic_score(device):
    study = device.create_study()

    push_measurement(device, {**study, "vhs": 12, "note": "Edited", "updatedAt": get_timestamp()})

    [stored] = device.pull()["measurements"]
    assert (stored["vhs"], stored["note"]) == (study["vhs"], "Edited")


def test_clinic_that_was_never_pro_cannot_add_a_manual_entry(connect_device, admin):
    device = connect_device(admin)

    assert push_measurement(device, build_manual_entry(device.create_patient())) == "pro_required"


def test_manual_entry_syncs_after_a_return_to_the_free_tier(connect_device, admin, resources):
    for tier in (Tier.PRO, Tier.FREE):
        with resources.database.begin() as session:
            session.get_one(Clinic, admin.clinic_id).tier = tier
    device = connect_device(admin)

    assert push_measurement(device, build_manual_entry(device.create_patient())) == "applied"


def test_author_is_the_member_who_first_pushed_the_record(device, colleague_device):
    study = device.create_study()

    push_measurement(colleague_device, {**study, "note": "Edited", "updatedAt": get_timestamp()})

    page = device.pull()
    assert page["patients"][0]["ownerUserId"] == str(device.account.user_id)
    assert page["measurements"][0]["createdBy"] == str(device.account.user_id)


@pytest.mark.parametrize("departure", ["removed", "deleted"])
def test_records_stay_after_their_author_leaves(client, device, colleague_device, departure):
    study = colleague_device.create_uploaded_study()
    author = colleague_device.account

    if departure == "removed":
        response = client.delete(f"/members/{author.user_id}", headers=device.account.headers)
    else:
        response = client.post("/me/delete", headers=author.headers, json={"password": PASSWORD})

    assert response.is_success
    assert [each["id"] for each in device.pull()["measurements"]] == [study["id"]]
    assert device.download_image(study).is_success


def test_ids_of_another_clinic_change_nothing_there(device, other_clinic_device):
    study = device.create_uploaded_study()
    expected_page = device.pull()

    other_clinic_device.push(
        patients=[build_patient(id=study["patientId"], name="Other", updatedAt=get_timestamp())],
        deletions=[
            build_deletion("measurement", study["id"]),
            build_deletion("patient", study["patientId"]),
        ],
    )

    assert device.pull() == expected_page
    assert device.download_image(study).is_success


def test_measurement_cannot_attach_to_a_patient_of_another_clinic(device, other_clinic_device):
    entry = build_manual_entry(device.create_patient())

    assert push_measurement(other_clinic_device, entry) == "patient_not_synced"


def test_tombstones_keep_no_content(device, resources):
    study = device.create_study()

    device.push(deletions=[build_deletion("patient", study["patientId"])])

    with resources.database.begin() as session:
        assert [record.content for record in session.query(SyncedRecord)] == [None, None]
