"""The scheduled refresh of the football cache."""

import asyncio
import logging
import random
from datetime import UTC, datetime, timedelta
from hashlib import sha256

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kadran.scheduler import Job
from kadran.sources.football.cache import build_matches, log_unknown_clubs, store_matches
from kadran.sources.football.catalog import League, get_leagues
from kadran.sources.football.feed_client import DOWNLOAD_TIMEOUT_SEC, FeedError, download_feed, parse_feed
from kadran.sources.football.fixtures import Fixture, get_season_year
from kadran.sources.football.models import FeedState
from kadran.sources.football.service import LIVE_WINDOW
from kadran.sources.settings import FeedSettings, SourceSettings, expand_url

logger = logging.getLogger(__name__)

REFRESH_JOB_NAME = "refresh_football_feeds"
JOB_INTERVAL = timedelta(seconds=15)
LIVE_INTERVAL = timedelta(seconds=40)
IDLE_INTERVAL = timedelta(hours=1)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_EXPONENT = 6


def get_next_refresh_time(feed: FeedSettings, fixtures: list[Fixture], now: datetime) -> datetime:
    """Poll a live feed from each kick-off until LIVE_WINDOW ends, which also covers corrected results."""
    refresh_times = [
        max(fixture.kickoff_at, now + LIVE_INTERVAL)
        for fixture in fixtures
        if feed.is_live and fixture.kickoff_at and now < fixture.kickoff_at + LIVE_WINDOW
    ]
    return min([now + IDLE_INTERVAL, *refresh_times])


def get_retry_delay(failure_count: int) -> timedelta:
    """Double the delay with each failure up to 64 minutes, and add up to 20% of jitter."""
    factor = 1 << min(failure_count - 1, MAX_BACKOFF_EXPONENT)
    return FIRST_RETRY_DELAY * factor * random.uniform(1, 1.2)


async def refresh_league(
    engine: AsyncEngine, client: httpx.AsyncClient, league: League, feed: FeedSettings, now: datetime
) -> None:
    """Refresh `league` if it is due or its URL changed. A failure keeps the cached matches."""
    url = expand_url(feed.url, get_season_year(now.date()))
    url_digest = sha256(f"{feed.format} {url}".encode()).hexdigest()
    async with AsyncSession(engine) as session:
        state = await session.get(FeedState, league.id) or FeedState(league_id=league.id, failure_count=0)
    if state.url_digest == url_digest and now < state.next_refresh_at:
        return
    state.url_digest = url_digest
    # The session takes a connection at its first statement, so the download holds none.
    async with AsyncSession(engine) as session, session.begin():
        try:
            fixtures = parse_feed(await download_feed(client, url), feed.format, league.time_zone)
        except FeedError as error:
            logger.warning("The refresh of league=%s failed: %s", league.id, error)
            state.failure_count += 1
            state.next_refresh_at = now + max(get_retry_delay(state.failure_count), error.retry_after)
        else:
            matches = build_matches(league, fixtures, now)
            log_unknown_clubs(league, matches)
            await store_matches(session, league, matches)
            state.failure_count = 0
            state.last_success_at = now
            state.next_refresh_at = get_next_refresh_time(feed, fixtures, now)
        await session.merge(state)


async def refresh_feeds(engine: AsyncEngine, settings: SourceSettings, now: datetime) -> None:
    """Refresh all due leagues concurrently."""
    headers = {"User-Agent": settings.football_user_agent}
    async with httpx.AsyncClient(
        headers=headers, timeout=DOWNLOAD_TIMEOUT_SEC, follow_redirects=True
    ) as client:
        refreshes = [
            refresh_league(engine, client, get_leagues()[league_id], feed, now)
            for league_id, feed in settings.football_feeds.items()
        ]
        # An unexpected error in one league must not cancel the others.
        results = await asyncio.gather(*refreshes, return_exceptions=True)
    if errors := [result for result in results if isinstance(result, Exception)]:
        raise ExceptionGroup("The football refresh failed.", errors)


def create_source_jobs(settings: SourceSettings) -> list[Job]:
    async def run_refresh(engine: AsyncEngine) -> None:
        await refresh_feeds(engine, settings, datetime.now(UTC))

    job = Job(REFRESH_JOB_NAME, JOB_INTERVAL, run_refresh, runs_at_startup=True)
    return [job] if settings.football_feeds else []
