"""Public types of the engine. Coordinates are pixels of the image after EXIF orientation."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_POLYLINE_POINTS = 32
WARNING_CONFIDENCE = 0.6


class CamelModel(BaseModel):
    """Immutable model with camelCase JSON keys and finite floats."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        frozen=True,
    )


class Point(CamelModel):
    x: float
    y: float


class Landmarks(CamelModel):
    """`vertebra_edges` are successive cranial endplates; the first equals `t4_cranial`."""

    carina_ventral: Point
    apex: Point
    short_a: Point
    short_b: Point
    t4_cranial: Point
    vertebra_edges: list[Point] = Field(max_length=MAX_POLYLINE_POINTS)
    la_carina: Point
    la_caudal: Point


class SpineLengths(CamelModel):
    """Each measured length as a polyline laid from T4, offset to the dorsal side of the spine."""

    long_axis: list[Point] = Field(max_length=MAX_POLYLINE_POINTS)
    short_axis: list[Point] = Field(max_length=MAX_POLYLINE_POINTS)
    left_atrium: list[Point] = Field(max_length=MAX_POLYLINE_POINTS)


class Framing(CamelModel):
    """The crop rectangle of the upload, in pixels of the source photo."""

    source_width: float = Field(ge=1, le=100_000)
    source_height: float = Field(ge=1, le=100_000)
    crop_x: float = Field(ge=0, le=100_000)
    crop_y: float = Field(ge=0, le=100_000)
    crop_width: float = Field(ge=1, le=100_000)
    crop_height: float = Field(ge=1, le=100_000)


class Reason(StrEnum):
    """The cause of a warning or of a failed measurement."""

    WRONG_VIEW = "wrong_view"
    SPINE_CUT_OFF = "spine_cut_off"
    GLARE = "glare"
    BLUR = "blur"
    STEEP_ANGLE = "steep_angle"
    LOW_CONFIDENCE = "low_confidence"
    OUT_OF_RANGE = "out_of_range"
    ANATOMY_NOT_FOUND = "anatomy_not_found"


class Measurement(CamelModel):
    """`reason` is set exactly when `confidence` is under 0.6 or `view_ok` is false."""

    vhs: float
    vlas: float
    long_axis_vertebrae: float
    short_axis_vertebrae: float
    confidence: float = Field(ge=0, le=1)
    view_ok: bool
    reason: Reason | None
    model_version: str = Field(max_length=64)
    image_width: int = Field(gt=0)
    image_height: int = Field(gt=0)
    landmarks: Landmarks
    spine_lengths: SpineLengths


class UnmeasurableError(Exception):
    """The image decoded, but it yields no score."""

    def __init__(self, reason: Reason) -> None:
        super().__init__(reason)
        self.reason = reason
