"""Answers the football routes from the catalog and the cache, without contacting a feed."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.errors import ApiError
from kadran.records.fields import Language
from kadran.sources.football.catalog import find_club, get_club_league, get_leagues
from kadran.sources.football.models import FeedState, Match
from kadran.sources.schemas import ExternalEvent, FootballLeague, MatchState
from kadran.sources.settings import SourceSettings

# No feed format has an in-play flag, so an unfinished match counts as live for this long after kick-off.
LIVE_WINDOW = timedelta(minutes=150)


class MatchesUnavailableError(ApiError):
    status_code = 503
    code = "matches_unavailable"


def build_leagues(settings: SourceSettings, language: Language) -> list[FootballLeague]:
    leagues = []
    for league in get_leagues().values():
        feed = settings.football_feeds.get(league.id)
        leagues.append(
            FootballLeague(
                id=league.id,
                name=league.name,
                country_code=league.country_code,
                country_name=league.country_names[language],
                has_feed=feed is not None,
                has_live_feed=feed is not None and feed.is_live,
                attribution=feed.attribution if feed else None,
                clubs=league.clubs,
            )
        )
    return leagues


def get_match_state(match: Match, is_live_feed: bool, now: datetime) -> MatchState:
    if match.is_finished:
        return "final"
    if match.is_postponed:
        return "postponed"
    if is_live_feed and match.kickoff_at and match.kickoff_at <= now < match.kickoff_at + LIVE_WINDOW:
        return "live"
    return "scheduled"


def build_match_event(match: Match, state: MatchState, club_id: str, is_stale: bool) -> ExternalEvent:
    league = get_leagues()[match.league_id]
    home_club = find_club(league, match.home_name)
    away_club = find_club(league, match.away_name)
    has_score = state in ("live", "final")
    return ExternalEvent(
        id=match.id,
        source_id=club_id,
        title=f"{match.home_name} – {match.away_name}",
        start=match.kickoff_at.astimezone(UTC) if match.kickoff_at else match.local_date,
        end=None if match.kickoff_at else match.local_date + timedelta(days=1),
        all_day=match.kickoff_at is None,
        is_time_confirmed=match.kickoff_at is not None,
        score_home=match.score_home if has_score else None,
        score_away=match.score_away if has_score else None,
        match_state=state,
        league_name=league.name,
        home_name=home_club.short_name if home_club else match.home_name,
        away_name=away_club.short_name if away_club else match.away_name,
        is_stale=is_stale,
    )


async def list_match_events(
    session: AsyncSession, settings: SourceSettings, club_id: str, now: datetime
) -> list[ExternalEvent]:
    league = get_club_league(club_id)
    feed = settings.football_feeds.get(league.id)
    if feed is None:
        return []
    feed_state = await session.get(FeedState, league.id)
    if feed_state is None or feed_state.last_success_at is None:
        # An empty array would make the app discard the matches that it has stored.
        raise MatchesUnavailableError(f"The feed of league={league.id!r} has not been fetched yet.")
    matches = await session.scalars(
        select(Match)
        .where(or_(Match.home_club_id == club_id, Match.away_club_id == club_id))
        .order_by(Match.local_date, Match.id)
    )
    is_stale = feed_state.failure_count > 0
    return [
        build_match_event(match, get_match_state(match, feed.is_live, now), club_id, is_stale)
        for match in matches
    ]
