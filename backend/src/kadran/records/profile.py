from pydantic import Field

from kadran.records.fields import Language, LocalTime, ReminderMin
from kadran.schemas import Schema


class Profile(Schema):
    """One record per user, with the id `profile`."""

    language: Language | None = Field(description="Null follows the phone.")
    weight_kg: float | None = Field(ge=20, le=400)
    wake_time: LocalTime
    sleep_time: LocalTime
    default_reminder_min: ReminderMin | None
