from pydantic import Field

from kadran.records.fields import ActivityLog


class FocusRun(ActivityLog):
    work_min: int = Field(ge=1, le=240)
    break_min: int = Field(ge=1, le=120)
    rounds: int = Field(ge=1, le=24)
    completed: int = Field(ge=0, le=24)
