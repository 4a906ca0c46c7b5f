from typing import Literal

from pydantic import Field

from kadran.records.fields import ActivityLog, Instant, RecordId, SafeInteger, Title
from kadran.schemas import Schema


class Exercise(Schema):
    """A custom exercise. The built-in exercises ship with the app."""

    name: Title
    muscles: list[str] = Field(max_length=20)
    is_sided: bool
    is_timed: bool
    met: float = Field(gt=0, le=25)
    is_archived: bool = Field(description="Hidden from the picker. Logged sets keep the name.")


class RestPeriod(Schema):
    started_at: Instant
    ends_at: Instant


class SetTimer(Schema):
    set_id: RecordId
    started_at: Instant


class WorkoutSession(ActivityLog):
    template_id: RecordId | None
    rest: RestPeriod | None
    set_timer: SetTimer | None = None


class TemplateSet(Schema):
    exercise_id: RecordId
    order_index: SafeInteger
    superset_group: SafeInteger | None
    side: Literal["L", "R", "both"]
    reps: int = Field(ge=0, le=1000)
    weight_kg: float = Field(ge=0, le=1000)
    duration_sec: int | None = Field(ge=0, le=86400)
    rest_sec: int = Field(ge=0, le=3600)
    is_warmup: bool
    note: str = Field(max_length=200, description="Equal for all sets of one exercise, like `restSec`.")


class WorkoutSet(TemplateSet):
    session_id: RecordId
    completed_at: Instant | None


class Template(Schema):
    name: Title
    sets: list[TemplateSet] = Field(max_length=300)
