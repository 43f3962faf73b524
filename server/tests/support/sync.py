"""Wire records, and one member's calls to the sync and image routes."""

from datetime import timedelta
from uuid import uuid4

from tests.support.fakes import MEASUREMENT
from tests.support.images import create_jpeg
from vertecor.clock import get_current_time
from vertecor.sync.records import format_timestamp


def get_timestamp(**offset) -> str:
    return format_timestamp(get_current_time() + timedelta(**offset))


def build_record_set(patients=(), measurements=(), deletions=()) -> dict:
    return {"patients": [*patients], "measurements": [*measurements], "deletions": [*deletions]}


def build_patient(**fields) -> dict:
    return {
        "id": str(uuid4()),
        "ownerUserId": str(uuid4()),
        "name": "Biscuit",
        "recordNo": None,
        "breed": None,
        "sex": "unknown",
        "birthDate": None,
        "weightKg": None,
        "createdAt": get_timestamp(hours=-1),
        "updatedAt": get_timestamp(hours=-1),
        **fields,
    }


def build_manual_entry(patient: dict, **fields) -> dict:
    return {
        **dict.fromkeys(("vlas", "confidence", "viewOk", "analysis", "imageId", "image", "note")),
        "id": str(uuid4()),
        "patientId": patient["id"],
        "source": "manual",
        "vhs": 10.4,
        "takenAt": "2025-03-07T00:00:00.000Z",
        "createdBy": str(uuid4()),
        "createdByName": "Test clinician",
        "createdAt": get_timestamp(hours=-1),
        "updatedAt": get_timestamp(hours=-1),
        **fields,
    }


def build_study(patient: dict, job_id: str, **fields) -> dict:
    result = MEASUREMENT.model_dump(mode="json")

    def pick_fields(*names):
        return {name: result[name] for name in names}

    image_id = str(uuid4())
    analysis = pick_fields("reason", "modelVersion", "longAxisVertebrae", "shortAxisVertebrae")
    return {
        **build_manual_entry(patient, source="auto", imageId=image_id),
        **pick_fields("vhs", "vlas", "confidence", "viewOk"),
        "analysis": {"jobId": job_id, **analysis},
        "image": {
            "id": image_id,
            "remotePath": None,
            "width": MEASUREMENT.image_width,
            "height": MEASUREMENT.image_height,
            **pick_fields("landmarks", "spineLengths"),
        },
        **fields,
    }


def build_deletion(kind: str, record_id: str) -> dict:
    return {"kind": kind, "id": record_id, "deletedAt": get_timestamp(), "expectedPatientId": None}


class SyncClient:
    def __init__(self, client, account, complete_job):
        self.client = client
        self.account = account
        self._complete_job = complete_job

    def push(self, **changes) -> list[dict]:
        """Return the result of each change."""
        body = build_record_set(**changes)
        response = self.client.post("/sync", headers=self.account.headers, json=body)
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def pull(self, **parameters) -> dict:
        response = self.client.get("/sync", headers=self.account.headers, params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    def create_patient(self) -> dict:
        patient = build_patient()
        self.push(patients=[patient])
        return patient

    def create_job(self, *, is_saved: bool = True) -> str:
        job_path = self._complete_job(self.account)
        if is_saved:
            self.client.post(f"{job_path}/save", headers=self.account.headers).raise_for_status()
        self.client.delete(job_path, headers=self.account.headers)
        return job_path.rpartition("/")[2]

    def create_study(self) -> dict:
        study = build_study(self.create_patient(), self.create_job())
        assert self.push(measurements=[study])[0]["status"] == "applied"
        return study

    def create_uploaded_study(self) -> dict:
        study = self.create_study()
        self.upload_image(study).raise_for_status()
        return study

    def upload_image(self, study: dict, content: bytes | None = None):
        files = {"image": content or create_jpeg()}
        path = f"/images/{study['imageId']}"
        return self.client.put(path, headers=self.account.headers, files=files)

    def download_image(self, study: dict, variant: str = "original"):
        path = f"/images/{study['imageId']}?variant={variant}"
        return self.client.get(path, headers=self.account.headers)
