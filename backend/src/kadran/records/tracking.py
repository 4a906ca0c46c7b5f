from typing import Literal

from pydantic import Field

from kadran.records.fields import ActivityLog, RecordId, SafeInteger
from kadran.schemas import Schema


class TrackSplit(Schema):
    km: int = Field(ge=1, le=100_000)
    sec: SafeInteger


class TrackSession(ActivityLog):
    kind: Literal["run", "cycle"]
    distance_m: float = Field(ge=0)
    elevation_gain_m: float = Field(ge=0)
    splits: list[TrackSplit] = Field(max_length=2000)
    recording_device_id: RecordId | None = Field(description="The only phone that adds its position.")
    is_distance_manual: bool = Field(description="`distance_m` was typed and overrides the route's length.")


class TrackPoint(Schema):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    alt: float | None
    t: SafeInteger = Field(description="Milliseconds since the Unix epoch.")
    accuracy_m: float = Field(ge=0)


class TrackChunk(Schema):
    session_id: RecordId
    chunk_index: SafeInteger
    segment_index: SafeInteger = Field(description="A pause starts a new segment.")
    points: list[TrackPoint] = Field(max_length=500)
