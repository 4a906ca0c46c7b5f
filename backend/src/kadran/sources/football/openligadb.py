"""Adapter for OpenLigaDB's `/getmatchdata/{league}/{season}` reply."""

from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, TypeAdapter
from pydantic.alias_generators import to_camel

from kadran.sources.football.fixtures import Fixture, GoalCount, Score, TeamName, validate_entries

FULL_TIME_RESULT_TYPE_ID = 2

# Rejects the 1970 and 0001 dates that stand for an unknown kick-off.
KickoffTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class Entry(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Team(Entry):
    team_name: TeamName


class Group(Entry):
    group_order_id: int = Field(alias="groupOrderID")


class Result(Entry):
    result_type_id: int = Field(alias="resultTypeID")
    points_team1: GoalCount | None
    points_team2: GoalCount | None


class Goal(Entry):
    """The running totals after a goal."""

    score_team1: GoalCount | None
    score_team2: GoalCount | None


class MatchEntry(Entry):
    kickoff_at: KickoffTime = Field(alias="matchDateTimeUTC")
    group: Group
    team1: Team
    team2: Team
    match_is_finished: bool
    match_results: list[Result]
    goals: list[Goal]


def get_result_score(entry: MatchEntry) -> Score | None:
    for result in entry.match_results:
        home, away = result.points_team1, result.points_team2
        if result.result_type_id == FULL_TIME_RESULT_TYPE_ID and home is not None and away is not None:
            return home, away
    return None


def get_score(entry: MatchEntry) -> Score | None:
    """Return the result of a finished match, otherwise the highest total; the arrays have no fixed order."""
    result_score = get_result_score(entry)
    if entry.match_is_finished and result_score:
        return result_score
    scores = [(goal.score_team1 or 0, goal.score_team2 or 0) for goal in entry.goals]
    if result_score:
        scores.append(result_score)
    return max(scores, key=sum, default=None)


def parse_openligadb(body: bytes, time_zone: ZoneInfo) -> list[Fixture]:
    return [
        Fixture(
            round_name=str(entry.group.group_order_id),
            home_name=entry.team1.team_name,
            away_name=entry.team2.team_name,
            local_date=entry.kickoff_at.astimezone(time_zone).date(),
            kickoff_at=entry.kickoff_at,
            score=get_score(entry),
            is_finished=entry.match_is_finished,
        )
        for entry in validate_entries(MatchEntry, TypeAdapter(list[object]).validate_json(body))
    ]
