"""Which of two versions of a record wins."""

import json
from datetime import datetime, timedelta

from vertecor.sync.records import format_timestamp
from vertecor.sync.store import Content

VERSION_STEP = timedelta(milliseconds=1)

PATIENT_FIELDS = ("name", "recordNo", "breed", "sex", "birthDate", "weightKg")
AUTO_MEASUREMENT_FIELDS = ("patientId", "takenAt", "note")
MANUAL_MEASUREMENT_FIELDS = (*AUTO_MEASUREMENT_FIELDS, "vhs", "vlas")


def clamp_version(pushed: Content, stored: Content | None, now: datetime) -> Content:
    """Replace a future `updatedAt` by the present, or by just after the stored version's."""
    if pushed["updatedAt"] <= format_timestamp(now):
        return pushed
    if stored is not None:
        now = max(now, datetime.fromisoformat(stored["updatedAt"]) + VERSION_STEP)
    return {**pushed, "updatedAt": format_timestamp(now)}


def merge_version(
    pushed: Content, stored: Content, editable_fields: tuple[str, ...], now: datetime
) -> Content | None:
    """Return `stored` with the `editable_fields` of `pushed`, or None if `stored` is later.

    A tie in `updatedAt` goes to the greater content, whichever version arrives first.
    """
    pushed = clamp_version(pushed, stored, now)

    def get_rank(content: Content) -> tuple[str, str]:
        return content["updatedAt"], json.dumps([content[field] for field in editable_fields])

    if get_rank(pushed) < get_rank(stored):
        return None
    return {**stored, **{field: pushed[field] for field in (*editable_fields, "updatedAt")}}
