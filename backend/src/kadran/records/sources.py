from typing import Literal

from pydantic import Field

from kadran.records.fields import Title
from kadran.schemas import Schema


class Source(Schema):
    """A subscription. Fetched events, fetch errors and device calendars stay on the phone."""

    type: Literal["club", "ics", "holiday"]
    ref: str = Field(min_length=1, max_length=4000)
    name: Title
    color: str = Field(max_length=20)
    is_visible: bool
