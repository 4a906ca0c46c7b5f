from typing import Annotated, Literal

from pydantic import Field

from kadran.records.fields import (
    ActivityKind,
    DurationMin,
    Instant,
    LocalDate,
    LocalTime,
    OccurrenceReference,
    RecordId,
    ReminderMin,
    Title,
)
from kadran.schemas import Schema

Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday.")]


class PlanFields(Schema):
    """The fields that one occurrence can override. The start is wall-clock time without a zone."""

    title: Title
    start_date: LocalDate
    start_time: LocalTime | None = Field(description="Null for a to-do without a time.")
    duration_min: DurationMin | None = Field(description="Null means Open.")
    reminder_min: ReminderMin | None = Field(description="Null means no reminder.")
    kind: ActivityKind
    project_id: RecordId | None
    template_id: RecordId | None
    notes: str = Field(max_length=5000)


class Item(PlanFields):
    type: Literal["event", "todo"]
    repeat: Literal["none", "daily", "weekdays", "weekly"]
    weekdays: list[Weekday] = Field(max_length=7, description="Days of a weekly repeat.")
    repeat_until: LocalDate | None = Field(description="Last date of a series, inclusive.")


class OccurrenceOverride(Schema):
    item_id: RecordId
    occurrence_date: LocalDate
    plan: PlanFields | None = Field(description="Null removes the occurrence from its series.")


class OccurrenceStatus(OccurrenceReference):
    """An occurrence without this record is planned."""

    status: Literal["running", "done", "skipped"]
    actual_start: Instant | None
    actual_end: Instant | None
    completed_date: LocalDate | None = Field(description="Local date on which it counts as done.")
    is_estimated: bool = Field(description="Done without a timer or confirmed times.")


class TimerInterval(Schema):
    started_at: Instant
    ended_at: Instant | None


class Timer(OccurrenceReference):
    intervals: list[TimerInterval] = Field(min_length=1, max_length=2000)
