from pydantic import Field

from vertecor.engine.results import CamelModel


class Usage(CamelModel):
    """The limits are null on Pro."""

    month: str = Field(description="The calendar month in UTC, as YYYY-MM.")
    previews: int
    saves: int
    preview_limit: int | None
    save_limit: int | None
