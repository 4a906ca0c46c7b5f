from pydantic import Field

from kadran.records.fields import ActivityLog, SafeInteger
from kadran.schemas import Schema


class FocusPastPhase(Schema):
    duration_ms: SafeInteger
    is_skipped: bool


class FocusRun(ActivityLog):
    work_min: int = Field(ge=1, le=240)
    break_min: int = Field(ge=1, le=120)
    rounds: int = Field(ge=1, le=24)
    completed: int = Field(ge=0, le=24)
    past_phases: list[FocusPastPhase] = Field(
        max_length=48,
        description="Rounds and breaks up to the last skip or change of lengths. Later ones use the lengths.",
    )
