from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from kadran.database import Base


class FeedState(Base):
    """The refresh schedule of one league, shared by all server processes."""

    __tablename__ = "football_feed_states"

    league_id: Mapped[str] = mapped_column(primary_key=True)
    # SHA-256 of the URL last requested; the URL itself may contain a key.
    url_digest: Mapped[str]
    next_refresh_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    failure_count: Mapped[int]


class Match(Base):
    """A cached match. A club id is null if the feed's name for the club is not in the catalog."""

    __tablename__ = "football_matches"

    id: Mapped[str] = mapped_column(primary_key=True)
    league_id: Mapped[str]
    season_year: Mapped[int]
    home_club_id: Mapped[str | None] = mapped_column(index=True)
    away_club_id: Mapped[str | None] = mapped_column(index=True)
    home_name: Mapped[str]
    away_name: Mapped[str]
    local_date: Mapped[date]
    # Null until the kick-off is confirmed.
    kickoff_at: Mapped[datetime | None]
    is_finished: Mapped[bool]
    is_postponed: Mapped[bool]
    score_home: Mapped[int | None]
    score_away: Mapped[int | None]
