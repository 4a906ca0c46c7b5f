"""Field types shared by the record schemas."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from kadran.schemas import Instant as Instant
from kadran.schemas import Schema

MAX_DURATION_MIN = 7 * 24 * 60

RecordId = Annotated[str, Field(min_length=1, max_length=200)]
Title = Annotated[str, Field(min_length=1, max_length=120)]
LocalDate = date
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
DurationMin = Annotated[int, Field(ge=1, le=MAX_DURATION_MIN)]
ReminderMin = Annotated[int, Field(ge=0, le=MAX_DURATION_MIN)]
# An integer that JavaScript represents exactly.
SafeInteger = Annotated[int, Field(ge=0, le=2**53 - 1)]
Language = Literal["de", "en", "tr"]
ActivityKind = Literal["general", "work", "run", "cycle", "gym", "reading", "focus"]


class OccurrenceReference(Schema):
    """Names one occurrence. `occurrence_date` is the original date in a series, null for a one-off item."""

    item_id: RecordId
    occurrence_date: LocalDate | None


class ActivityLog(OccurrenceReference):
    """Base of the per-occurrence logs. A log's record id is its occurrence key."""

    started_at: Instant
