from pydantic import Field

from kadran.records.fields import Instant, LocalDate, Title
from kadran.schemas import Schema


class Project(Schema):
    name: Title
    start_date: LocalDate
    end_date: LocalDate
    target_count: int = Field(ge=1, le=100_000)


class Badge(Schema):
    """The record id equals `code`."""

    code: str = Field(min_length=1, max_length=60)
    unlocked_at: Instant
