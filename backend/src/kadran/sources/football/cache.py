"""Writes a league's fixtures to PostgreSQL."""

import logging
from collections import Counter
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.sources.football.catalog import League, find_club
from kadran.sources.football.fixtures import Fixture, get_season_year
from kadran.sources.football.models import Match
from kadran.sources.tables import fold_name

logger = logging.getLogger(__name__)


def build_matches(league: League, fixtures: list[Fixture], fetched_at: datetime) -> list[Match]:
    """Derive each id from the season and the clubs, so that it survives a new date or feed format."""
    fixtures = sorted(fixtures, key=lambda fixture: fixture.local_date)
    # The median date is unaffected by an outlier in a single entry.
    season_year = get_season_year(fixtures[len(fixtures) // 2].local_date)
    meeting_counts: Counter[str] = Counter()
    matches = []
    for fixture in fixtures:
        home_club, away_club = find_club(league, fixture.home_name), find_club(league, fixture.away_name)
        home_key = home_club.id if home_club else fold_name(fixture.home_name)
        away_key = away_club.id if away_club else fold_name(fixture.away_name)
        pairing = f"{league.id}:{season_year}:{home_key}:{away_key}"
        meeting_counts[pairing] += 1
        has_started = fixture.kickoff_at is not None and fixture.kickoff_at <= fetched_at
        # A feed lists no score before the first goal.
        is_goalless = fixture.score is None and has_started and not fixture.is_finished
        score_home, score_away = (0, 0) if is_goalless else fixture.score or (None, None)
        matches.append(
            Match(
                id=f"{pairing}:{meeting_counts[pairing]}",
                league_id=league.id,
                season_year=season_year,
                home_club_id=home_club.id if home_club else None,
                away_club_id=away_club.id if away_club else None,
                home_name=home_club.name if home_club else fixture.home_name,
                away_name=away_club.name if away_club else fixture.away_name,
                local_date=fixture.local_date,
                kickoff_at=fixture.kickoff_at,
                is_finished=fixture.is_finished,
                is_postponed=fixture.is_postponed,
                score_home=score_home,
                score_away=score_away,
            )
        )
    return matches


async def store_matches(session: AsyncSession, league: League, matches: list[Match]) -> None:
    """Merge one season's `matches` into the cache, which keeps that season and the one before."""
    season_year = matches[0].season_year
    is_in_league = Match.league_id == league.id
    stored_matches = (await session.scalars(select(Match).where(is_in_league))).all()
    stored_ids = {match.id for match in stored_matches if match.season_year == season_year}
    for match in matches:
        await session.merge(match)
    # A reply with fewer matches than the cache is partial, so it removes nothing.
    if len(matches) >= len(stored_ids):
        await session.execute(delete(Match).where(Match.id.in_(stored_ids - {match.id for match in matches})))
    await session.execute(delete(Match).where(is_in_league, Match.season_year < season_year - 1))


def log_unknown_clubs(league: League, matches: list[Match]) -> None:
    if names := sorted({match.home_name for match in matches if match.home_club_id is None}):
        logger.warning("The feed of league=%s has clubs missing from the catalog: %s", league.id, names)
