"""Development routes: the sample calendar and control of the live match."""

from datetime import UTC, date, datetime

from fastapi import APIRouter, Request, Response
from sqlalchemy import func, select, update

from dev.feeds.calendar import build_sample_calendar
from dev.feeds.season import LIVE_LEAGUE_ID
from dev.feeds.server import DevFeeds
from kadran.database import DatabaseSession
from kadran.schemas import Schema
from kadran.sources.football.fixtures import GoalCount
from kadran.sources.football.models import FeedState
from kadran.sources.football.refresh import REFRESH_JOB_NAME, refresh_feeds


class LiveMatchUpdate(Schema):
    score_home: GoalCount
    score_away: GoalCount
    is_finished: bool = False


def create_feeds_router(feeds: DevFeeds) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/calendar.ics")
    def get_sample_calendar(today: date | None = None) -> Response:
        calendar = build_sample_calendar(today or datetime.now(UTC).astimezone().date())
        return Response(calendar, media_type="text/calendar")

    @router.put("/live-match", status_code=204)
    async def update_live_match(body: LiveMatchUpdate, request: Request, session: DatabaseSession) -> None:
        """Change the fake upstream, and return when the real adapter has cached the change."""
        # Waits for a scheduled refresh, which would otherwise overwrite the new score with the old one.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(REFRESH_JOB_NAME, 0))))
        feeds.live_match.score = (body.score_home, body.score_away)
        feeds.live_match.is_finished = body.is_finished
        engine, now = request.app.state.engine, datetime.now(UTC)
        async with engine.begin() as connection:
            await connection.execute(
                update(FeedState).where(FeedState.league_id == LIVE_LEAGUE_ID).values(next_refresh_at=now)
            )
        await refresh_feeds(engine, feeds.build_settings(), now)

    return router
