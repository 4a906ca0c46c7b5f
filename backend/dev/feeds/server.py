"""A fake football upstream on a loopback port. The real adapters read it over HTTP."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from sqlalchemy import NullPool, create_engine, delete

from dev.feeds.season import (
    LIVE_LEAGUE_ID,
    MATCH_DURATION,
    LiveMatch,
    format_football_json_entry,
    format_openligadb_entry,
    generate_season,
)
from kadran.database import build_driver_url
from kadran.sources.football.catalog import get_leagues
from kadran.sources.football.models import FeedState, Match
from kadran.sources.settings import FeedSettings, SourceSettings

# These leagues show the picker's "no feed" state.
LEAGUE_IDS_WITHOUT_FEED = {"at1", "ch1"}


def start_live_match() -> LiveMatch:
    return LiveMatch(kickoff_at=datetime.now(UTC).replace(second=0, microsecond=0) - timedelta(minutes=30))


@dataclass
class DevFeeds:
    base_url: str = ""
    live_match: LiveMatch = field(default_factory=start_live_match)

    def build_settings(self) -> SourceSettings:
        feeds = {
            league_id: FeedSettings(
                format="openligadb" if league_id == LIVE_LEAGUE_ID else "football_json",
                url=f"{self.base_url}/{league_id}",
                attribution="Generated sample data",
            )
            for league_id in get_leagues()
            if league_id not in LEAGUE_IDS_WITHOUT_FEED
        }
        return SourceSettings(football_feeds=feeds)

    def build_reply(self, league_id: str) -> object:
        now = datetime.now(UTC)
        if now > self.live_match.kickoff_at + MATCH_DURATION:
            self.live_match = start_live_match()
        matches = generate_season(get_leagues()[league_id], self.live_match, now)
        if league_id == LIVE_LEAGUE_ID:
            return [format_openligadb_entry(match) for match in matches]
        return {"matches": [format_football_json_entry(match) for match in matches]}


@contextmanager
def serve_on_loopback(build_response: Callable[[str], tuple[int, dict[str, str], bytes]]) -> Iterator[str]:
    """Serve `build_response(path)` as status, headers and body on a free port, and yield the base URL."""

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            status, headers, body = build_response(self.path)
            self.send_response(status)
            for name, value in headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(body)

        def log_message(self, format: str, *args: object) -> None:
            """Suppress the access log."""

    class Server(ThreadingHTTPServer):
        # All leagues connect at once; the default backlog is 5.
        request_queue_size = 32

    with Server(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, args=(0.02,), daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


def clear_football_cache(database_url: str) -> None:
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(delete(Match))
        connection.execute(delete(FeedState))


@contextmanager
def serve_dev_feeds(database_url: str) -> Iterator[DevFeeds]:
    """Discard the season of the previous run and serve a new one."""
    clear_football_cache(database_url)
    feeds = DevFeeds()

    def build_response(path: str) -> tuple[int, dict[str, str], bytes]:
        return 200, {"Content-Type": "application/json"}, json.dumps(feeds.build_reply(path[1:])).encode()

    with serve_on_loopback(build_response) as feeds.base_url:
        yield feeds
