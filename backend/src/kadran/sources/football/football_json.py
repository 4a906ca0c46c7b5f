"""Adapter for a season file in openfootball's football.json format."""

import re
from datetime import UTC, date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, BeforeValidator, Field

from kadran.sources.football.fixtures import Fixture, GoalCount, TeamName, validate_entries

UNPLAYED_STATUSES = {"postponed", "cancelled", "canceled", "abandoned"}


def parse_time(value: object) -> time | None:
    """Parse `H:MM`. Any other value, such as `TBD`, means that the kick-off is not fixed."""
    match = re.match(r"([01]?[0-9]|2[0-3]):([0-5][0-9])", str(value))
    return time(int(match[1]), int(match[2])) if match else None


OptionalTime = Annotated[time | None, BeforeValidator(parse_time)]
ScorePair = tuple[GoalCount, GoalCount]


class ScoreEntry(BaseModel):
    full_time: ScorePair | None = Field(default=None, alias="ft")


class MatchEntry(BaseModel):
    round: str = ""
    local_date: date = Field(alias="date", gt=date(2000, 1, 1), lt=date(2100, 1, 1))
    local_time: OptionalTime = Field(default=None, alias="time")
    team1: TeamName
    team2: TeamName
    score: ScoreEntry | ScorePair | None = None
    status: str | None = None


class SeasonFile(BaseModel):
    matches: list[object]


def convert_entry(entry: MatchEntry, time_zone: ZoneInfo) -> Fixture:
    is_postponed = entry.status in UNPLAYED_STATUSES
    score = entry.score.full_time if isinstance(entry.score, ScoreEntry) else entry.score
    kickoff_at = None
    if entry.local_time is not None and not is_postponed:
        kickoff_at = datetime.combine(entry.local_date, entry.local_time, time_zone).astimezone(UTC)
    return Fixture(
        round_name=entry.round,
        home_name=entry.team1,
        away_name=entry.team2,
        local_date=entry.local_date,
        kickoff_at=kickoff_at,
        score=score,
        is_finished=score is not None and not is_postponed,
        is_postponed=is_postponed,
    )


def parse_football_json(body: bytes, time_zone: ZoneInfo) -> list[Fixture]:
    """The format states no time zone; its times are read in the league's `time_zone`."""
    entries = validate_entries(MatchEntry, SeasonFile.model_validate_json(body).matches)
    return [convert_entry(entry, time_zone) for entry in entries]
