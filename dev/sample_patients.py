"""Measures the studies of `sample-patients.json` and writes them, with images, for the preview.

Usage: sample_patients.py OUTPUT_PATH. Each automatic study is the engine's result for a synthetic
sample whose heart is scaled by `heartScale`. The ids are constant, so that devices which sync the
samples share one copy.
"""

import base64
import json
import sys
from functools import cache
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

import cv2
import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from vertecor.analysis.models import AnalysisJob, JobState
from vertecor.auth.users import get_profile
from vertecor.cli.environment import open_transaction
from vertecor.clinics.models import Member
from vertecor.clock import get_current_time
from vertecor.engine.decoding import GrayImage, decode_radiograph
from vertecor.engine.measuring import Engine
from vertecor.engine.overlay import render_overlay, render_thumbnail
from vertecor.engine.results import Landmarks

JsonObject = dict[str, Any]

DEV_DIRECTORY = Path(__file__).parent
CLINIC_ID = "PROCLINIC"
# In long axes from the heart's centre. The scaling fades out before it reaches the spine.
SCALED_RADIUS = 0.75
ANALYSIS_FIELDS = (
    "confidence",
    "viewOk",
    "reason",
    "modelVersion",
    "longAxisVertebrae",
    "shortAxisVertebrae",
)


@cache
def load_sample(engine: Engine, name: str) -> tuple[GrayImage, Landmarks]:
    image = decode_radiograph((DEV_DIRECTORY / f"samples/{name}.jpg").read_bytes())
    return image, engine.measure_radiograph(image).landmarks


def scale_heart(image: GrayImage, landmarks: Landmarks, scale: float) -> GrayImage:
    carina, apex = (np.array([end.x, end.y]) for end in (landmarks.carina_ventral, landmarks.apex))
    rows, columns = np.indices(image.shape)
    pixels = np.dstack([columns, rows])
    offsets = pixels - (carina + apex) / 2
    distances = np.linalg.norm(offsets, axis=2, keepdims=True) / np.linalg.norm(apex - carina)
    weights = np.exp(-((distances / SCALED_RADIUS) ** 6))
    x, y = cv2.split((pixels + offsets * weights * (1 / scale - 1)).astype(np.float32))
    scaled = cv2.remap(image, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    return np.asarray(scaled, np.uint8)


def encode_data_uri(jpeg: bytes) -> str:
    return f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"


def seed_job(session: Session, job_id: UUID) -> None:
    """Record a saved analysis, without which the server refuses to sync an automatic study."""
    now = get_current_time()
    session.merge(
        AnalysisJob(
            id=job_id,
            clinic_id=CLINIC_ID,
            idempotency_key=str(job_id),
            image_digest=b"",
            run_id=job_id,
            state=JobState.DONE,
            started_at=now,
            was_measured=True,
            saved_at=now,
        )
    )


def build_study(
    session: Session, engine: Engine, patient_id: UUID, study: JsonObject
) -> JsonObject:
    study_id = uuid5(patient_id, study["studyDate"])
    fields = {"id": study_id, "studyDate": study["studyDate"], "note": study.get("note")}
    if "sample" not in study:
        fields |= {"source": "manual", "analysis": None, "image": None}
        return {"measurement": fields | study, "imageUris": None}

    image = scale_heart(*load_sample(engine, study["sample"]), study["heartScale"])
    measurement = engine.measure_radiograph(image)
    result = measurement.model_dump(mode="json", by_alias=True)
    job_id = uuid5(study_id, "job")
    seed_job(session, job_id)
    fields |= {
        "source": "auto",
        "vhs": measurement.vhs,
        "vlas": measurement.vlas,
        "analysis": {"jobId": job_id} | {name: result[name] for name in ANALYSIS_FIELDS},
        "image": {
            "id": uuid5(study_id, "image"),
            "width": measurement.image_width,
            "height": measurement.image_height,
            "landmarks": result["landmarks"],
            "spineLengths": result["spineLengths"],
        },
    }
    files = {
        "original": cv2.imencode(".jpg", image)[1].tobytes(),
        "overlay": render_overlay(image, measurement.landmarks, measurement.spine_lengths),
        "thumbnail": render_thumbnail(image),
    }
    image_uris = {variant: encode_data_uri(jpeg) for variant, jpeg in files.items()}
    return {"measurement": fields, "imageUris": image_uris}


def build_patient(session: Session, engine: Engine, patient: JsonObject) -> JsonObject:
    patient_id = uuid5(NAMESPACE_OID, patient["details"]["recordNo"])
    studies = [build_study(session, engine, patient_id, study) for study in patient["studies"]]
    return {"id": patient_id, "details": patient["details"], "studies": studies}


def write_sample_patients(output_path: Path) -> None:
    engine = Engine(thread_count=1)
    patients = json.loads((DEV_DIRECTORY / "sample-patients.json").read_text(encoding="utf-8"))
    login_emails = [
        login.get("email")
        for login in json.loads((DEV_DIRECTORY / "logins.json").read_text(encoding="utf-8"))
    ]
    with open_transaction() as session:
        user_ids = session.scalars(select(Member.user_id).where(Member.clinic_id == CLINIC_ID))
        profiles = [get_profile(session, user_id) for user_id in user_ids.all()]
        samples = {
            "profiles": [
                profile.model_dump(mode="json", by_alias=True)
                for profile in profiles
                if profile.email in login_emails
            ],
            "patients": [build_patient(session, engine, patient) for patient in patients],
        }
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(json.dumps(samples, default=str), encoding="utf-8")


if __name__ == "__main__":
    write_sample_patients(Path(sys.argv[1]))
