"""The wire form of a record: one class per collection, discriminated by `collection`."""

from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from kadran.records.fields import RecordId
from kadran.records.focus import FocusRun
from kadran.records.gym import Exercise, Template, WorkoutSession, WorkoutSet
from kadran.records.planning import Item, OccurrenceOverride, OccurrenceStatus, Timer
from kadran.records.profile import Profile
from kadran.records.progress import Badge, Project
from kadran.records.reading import ReadingLog
from kadran.records.sources import Source
from kadran.records.tracking import TrackChunk, TrackSession
from kadran.schemas import Instant, Schema


class RecordEnvelope(Schema):
    """`data` is null exactly when `deleted` is true."""

    id: RecordId
    updated_at: Instant
    # ASCII, so that JavaScript and PostgreSQL order device ids identically.
    device_id: str = Field(max_length=100, pattern=r"^[ -~]+$")
    deleted: bool


class ItemRecord(RecordEnvelope):
    collection: Literal["item"]
    data: Item | None


class OccurrenceOverrideRecord(RecordEnvelope):
    collection: Literal["occurrenceOverride"]
    data: OccurrenceOverride | None


class OccurrenceStatusRecord(RecordEnvelope):
    collection: Literal["occurrenceStatus"]
    data: OccurrenceStatus | None


class TimerRecord(RecordEnvelope):
    collection: Literal["timer"]
    data: Timer | None


class TrackSessionRecord(RecordEnvelope):
    collection: Literal["trackSession"]
    data: TrackSession | None


class TrackChunkRecord(RecordEnvelope):
    collection: Literal["trackChunk"]
    data: TrackChunk | None


class ExerciseRecord(RecordEnvelope):
    collection: Literal["exercise"]
    data: Exercise | None


class WorkoutSessionRecord(RecordEnvelope):
    collection: Literal["workoutSession"]
    data: WorkoutSession | None


class WorkoutSetRecord(RecordEnvelope):
    collection: Literal["workoutSet"]
    data: WorkoutSet | None


class TemplateRecord(RecordEnvelope):
    collection: Literal["template"]
    data: Template | None


class ReadingLogRecord(RecordEnvelope):
    collection: Literal["readingLog"]
    data: ReadingLog | None


class FocusRunRecord(RecordEnvelope):
    collection: Literal["focusRun"]
    data: FocusRun | None


class ProjectRecord(RecordEnvelope):
    collection: Literal["project"]
    data: Project | None


class BadgeRecord(RecordEnvelope):
    collection: Literal["badge"]
    data: Badge | None


class SourceRecord(RecordEnvelope):
    collection: Literal["source"]
    data: Source | None


class ProfileRecord(RecordEnvelope):
    collection: Literal["profile"]
    data: Profile | None


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        ItemRecord
        | OccurrenceOverrideRecord
        | OccurrenceStatusRecord
        | TimerRecord
        | TrackSessionRecord
        | TrackChunkRecord
        | ExerciseRecord
        | WorkoutSessionRecord
        | WorkoutSetRecord
        | TemplateRecord
        | ReadingLogRecord
        | FocusRunRecord
        | ProjectRecord
        | BadgeRecord
        | SourceRecord
        | ProfileRecord,
        Field(discriminator="collection"),
    ],
)
