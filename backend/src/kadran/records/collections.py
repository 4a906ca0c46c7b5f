from kadran.records.focus import FocusRun
from kadran.records.gym import Exercise, Template, WorkoutSession, WorkoutSet
from kadran.records.planning import Item, OccurrenceOverride, OccurrenceStatus, Timer
from kadran.records.profile import Profile
from kadran.records.progress import Badge, Project
from kadran.records.reading import ReadingLog
from kadran.records.sources import Source
from kadran.records.tracking import TrackChunk, TrackSession
from kadran.schemas import Schema


class RecordDataByCollection(Schema):
    item: Item
    occurrence_override: OccurrenceOverride
    occurrence_status: OccurrenceStatus
    timer: Timer
    track_session: TrackSession
    track_chunk: TrackChunk
    exercise: Exercise
    workout_session: WorkoutSession
    workout_set: WorkoutSet
    template: Template
    reading_log: ReadingLog
    focus_run: FocusRun
    project: Project
    badge: Badge
    source: Source
    profile: Profile
