"""Generates a season around the current date, in both feed formats."""

import random
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from kadran.sources.football.catalog import League
from kadran.sources.football.fixtures import Score

LIVE_LEAGUE_ID = "de1"
LIVE_HOME_CLUB_ID = "bayern-munchen"
LIVE_AWAY_CLUB_ID = "dortmund"
MATCH_DURATION = timedelta(hours=2)
# Later rounds have only a placeholder date, as in real feeds.
SCHEDULED_ROUND_COUNT = 4
# Days after Saturday, and league-local time.
KICKOFF_SLOTS = [(0, time(15, 30)), (0, time(18, 30)), (1, time(17, 30)), (-1, time(20, 30))]


@dataclass(frozen=True)
class GeneratedMatch:
    round_number: int
    home_name: str
    away_name: str
    kickoff_at: datetime
    is_time_confirmed: bool
    score: Score | None
    is_finished: bool
    is_postponed: bool = False


@dataclass
class LiveMatch:
    kickoff_at: datetime
    score: Score = (1, 0)
    is_finished: bool = False


def build_rounds(club_ids: list[str]) -> list[list[tuple[str, str]]]:
    """Build a double round robin. The first club hosts the last after the halfway point."""
    rounds = []
    order = list(club_ids)
    for round_index in range(len(order) - 1):
        pairings = [(order[index], order[-1 - index]) for index in range(len(order) // 2)]
        rounds.append([(away, home) for home, away in pairings] if round_index % 2 else pairings)
        order.insert(1, order.pop())
    return [[(away, home) for home, away in pairings] for pairings in rounds] + rounds


def generate_match(
    league: League, names: tuple[str, str], round_number: int, slot_index: int, now: datetime
) -> GeneratedMatch:
    """The first round of the season's second half falls on the latest Saturday."""
    week_offset = round_number - len(league.clubs)
    saturday = get_latest_saturday(now.date()) + timedelta(weeks=week_offset)
    is_time_confirmed = week_offset <= SCHEDULED_ROUND_COUNT
    day_offset, local_time = KICKOFF_SLOTS[slot_index % len(KICKOFF_SLOTS) if is_time_confirmed else 0]
    kickoff_at = datetime.combine(saturday + timedelta(days=day_offset), local_time, league.time_zone)
    generator = random.Random(str(names))
    is_finished = kickoff_at + MATCH_DURATION <= now
    score = (generator.randint(0, 4), generator.randint(0, 2)) if is_finished else None
    is_postponed = week_offset == 2 and slot_index == 0
    return GeneratedMatch(
        round_number, *names, kickoff_at, is_time_confirmed, score, is_finished, is_postponed
    )


def get_latest_saturday(today: date) -> date:
    return today - timedelta(days=(today.weekday() - 5) % 7)


def generate_season(league: League, live_match: LiveMatch, now: datetime) -> list[GeneratedMatch]:
    names_by_id = {club.id: club.name for club in league.clubs}
    club_ids = sorted(
        names_by_id, key=lambda club_id: (club_id == LIVE_AWAY_CLUB_ID) - (club_id == LIVE_HOME_CLUB_ID)
    )
    matches = []
    for round_number, pairings in enumerate(build_rounds(club_ids), start=1):
        for slot_index, (home_id, away_id) in enumerate(pairings):
            names = (names_by_id[home_id], names_by_id[away_id])
            if (home_id, away_id) == (LIVE_HOME_CLUB_ID, LIVE_AWAY_CLUB_ID):
                match = GeneratedMatch(
                    round_number,
                    *names,
                    live_match.kickoff_at,
                    True,
                    live_match.score,
                    live_match.is_finished,
                )
            else:
                match = generate_match(league, names, round_number, slot_index, now)
            matches.append(match)
    return matches


def format_openligadb_entry(match: GeneratedMatch) -> dict[str, object]:
    home_goals, away_goals = match.score or (0, 0)
    totals = [(count, 0) for count in range(1, home_goals + 1)]
    totals += [(home_goals, count) for count in range(1, away_goals + 1)]
    result = {"resultTypeID": 2, "pointsTeam1": home_goals, "pointsTeam2": away_goals}
    return {
        "matchDateTimeUTC": match.kickoff_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
        "group": {"groupOrderID": match.round_number},
        "team1": {"teamName": match.home_name},
        "team2": {"teamName": match.away_name},
        "matchIsFinished": match.is_finished,
        "matchResults": [result] if match.is_finished else [],
        "goals": [{"scoreTeam1": home, "scoreTeam2": away} for home, away in totals],
    }


def format_football_json_entry(match: GeneratedMatch) -> dict[str, object]:
    entry: dict[str, object] = {
        "round": f"Matchday {match.round_number}",
        "date": match.kickoff_at.date().isoformat(),
        "team1": match.home_name,
        "team2": match.away_name,
    }
    if match.is_time_confirmed:
        entry["time"] = match.kickoff_at.strftime("%H:%M")
    if match.is_finished:
        entry["score"] = {"ft": match.score}
    if match.is_postponed:
        entry["status"] = "postponed"
    return entry
