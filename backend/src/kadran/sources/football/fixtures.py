"""The format-independent form of a feed's matches."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date, datetime
from typing import Annotated, TypeVar

from pydantic import BaseModel, Field, StringConstraints, ValidationError

logger = logging.getLogger(__name__)

# A smaller round can share one kick-off by chance.
MIN_PLACEHOLDER_ROUND_SIZE = 5
SEASON_START_MONTH = 7

GoalCount = Annotated[int, Field(ge=0, le=99)]
TeamName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=r"^\P{Cc}*$")
]
Score = tuple[int, int]
EntryT = TypeVar("EntryT", bound=BaseModel)


@dataclass(frozen=True)
class Fixture:
    """One match with the feed's club names. `kickoff_at` is None if the time is not fixed."""

    round_name: str
    home_name: str
    away_name: str
    local_date: date
    kickoff_at: datetime | None
    score: Score | None
    is_finished: bool
    is_postponed: bool = False


def get_season_year(day: date) -> int:
    """Return the year in which the season that contains `day` starts."""
    return day.year if day.month >= SEASON_START_MONTH else day.year - 1


def validate_entries(entry_type: type[EntryT], raw_entries: Iterable[object]) -> list[EntryT]:
    """Skip invalid entries, so that one bad match does not block a league's scores."""
    entries = []
    for index, raw_entry in enumerate(raw_entries):
        try:
            entries.append(entry_type.model_validate(raw_entry))
        except ValidationError as error:
            first_error = error.errors()[0]
            logger.warning("Skipped feed entry %d: %s: %s", index, first_error["loc"], first_error["msg"])
    return entries


def clear_placeholder_kickoffs(fixtures: list[Fixture]) -> list[Fixture]:
    """Remove the default kick-off that feeds give every match of a round until it is scheduled.

    The last round is exempt, because leagues do play it simultaneously.
    """
    rounds: dict[str, list[Fixture]] = {}
    for fixture in fixtures:
        rounds.setdefault(fixture.round_name, []).append(fixture)
    last_date = max(fixture.local_date for fixture in fixtures)
    placeholder_rounds = {
        round_name
        for round_name, matches in rounds.items()
        if len(matches) >= MIN_PLACEHOLDER_ROUND_SIZE
        and len({match.kickoff_at for match in matches}) == 1
        and matches[0].local_date < last_date
        and all(match.score is None for match in matches)
    }
    return [
        replace(fixture, kickoff_at=None) if fixture.round_name in placeholder_rounds else fixture
        for fixture in fixtures
    ]
