from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, Field, JsonValue, StringConstraints, TypeAdapter

from vertecor.engine.results import CamelModel
from vertecor.validation import RequestModel

_json_object_adapter = TypeAdapter(dict[str, JsonValue])


def compact_json_object(text: str) -> str:
    return _json_object_adapter.dump_json(_json_object_adapter.validate_json(text)).decode()


JsonObjectText = Annotated[
    str, Field(max_length=20_000, description="A JSON object."), AfterValidator(compact_json_object)
]


class BugReportForm(RequestModel):
    """`context` describes the result that the report is about."""

    description: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=5000)
    ]
    device: JsonObjectText
    context: JsonObjectText | None = None
    image: UploadFile | None = None


class BugReportCreated(CamelModel):
    id: UUID
