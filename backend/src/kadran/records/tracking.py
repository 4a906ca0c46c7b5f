from typing import Literal

from pydantic import Field

from kadran.records.fields import ActivityLog, RecordId
from kadran.schemas import Schema


class TrackSplit(Schema):
    km: int = Field(ge=1)
    sec: int = Field(ge=0)


class TrackSession(ActivityLog):
    kind: Literal["run", "cycle"]
    distance_m: float = Field(ge=0)
    elevation_gain_m: float = Field(ge=0)
    splits: list[TrackSplit] = Field(max_length=2000)


class TrackPoint(Schema):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    alt: float | None
    t: int = Field(description="Milliseconds since the Unix epoch.")
    accuracy_m: float = Field(ge=0)


class TrackChunk(Schema):
    session_id: RecordId
    chunk_index: int = Field(ge=0)
    segment_index: int = Field(ge=0, description="A pause starts a new segment.")
    points: list[TrackPoint] = Field(max_length=500)
