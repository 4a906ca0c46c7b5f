import asyncio
import json
import time
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.feeds.server import clear_football_cache, serve_on_loopback
from kadran.database import create_database_engine
from kadran.sources.football.refresh import refresh_feeds
from kadran.sources.router import get_current_time, get_source_settings
from kadran.sources.settings import FeedSettings, SourceSettings


class FeedHarness:
    """Connects a loopback upstream, the refresh and the routes, with a clock that the test sets."""

    def __init__(self, database_url):
        self.database_url = database_url
        self.now = datetime(2027, 1, 16, 12, 0, tzinfo=UTC)
        self.base_url = ""
        self.response = (200, {}, b"[]")
        self.response_delay_sec = 0
        self.request_paths = []
        self.settings = SourceSettings()
        app = create_dev_app(database_url)
        app.dependency_overrides[get_current_time] = lambda: self.now
        app.dependency_overrides[get_source_settings] = lambda: self.settings
        self.client = TestClient(app)

    def build_response(self, path):
        self.request_paths.append(path)
        time.sleep(self.response_delay_sec)
        return self.response

    def configure_feed(self, league_id, feed_format, path="/feed", **options):
        feed = FeedSettings(format=feed_format, url=self.base_url + path, **options)
        self.settings = SourceSettings(football_feeds={league_id: feed})

    def set_reply(self, document):
        self.response = (200, {}, json.dumps(document).encode())

    def run_refresh(self):
        """Run the job with a new engine, as a separate server process would."""

        async def refresh_and_dispose():
            engine = create_database_engine(self.database_url)
            await refresh_feeds(engine, self.settings, self.now)
            await engine.dispose()

        asyncio.run(refresh_and_dispose())

    def get_matches(self, club_id):
        return self.client.get("/sources/matches", params={"club": club_id}).raise_for_status().json()


@pytest.fixture
def harness(database_url):
    clear_football_cache(database_url)
    feed_harness = FeedHarness(database_url)
    with serve_on_loopback(feed_harness.build_response) as feed_harness.base_url, feed_harness.client:
        yield feed_harness
