from pathlib import Path

import pytest
from pydantic import ValidationError

from kadran.sources.football.catalog import find_club, get_leagues
from kadran.sources.settings import SourceSettings

EXAMPLE_SETTINGS_PATH = Path(__file__).parents[2] / "football-feeds.example.env"


def test_club_ids_are_unique():
    club_ids = [club.id for league in get_leagues().values() for club in league.clubs]

    assert len(club_ids) == len(set(club_ids))


def test_every_name_resolves_to_its_own_club():
    for league in get_leagues().values():
        for club in league.clubs:
            for name in (club.name, club.short_name, *club.aliases):
                assert find_club(league, name) == club


def test_no_league_has_a_feed_by_default(harness):
    assert {league["hasFeed"] for league in harness.client.get("/sources/clubs").json()} == {False}


@pytest.mark.parametrize(("feed_format", "is_live"), [("openligadb", True), ("football_json", False)])
def test_league_describes_its_feed(harness, feed_format, is_live):
    harness.configure_feed("de1", feed_format, attribution="Feed credit")

    league = harness.client.get("/sources/clubs").json()[0]

    assert (league["hasFeed"], league["hasLiveFeed"], league["attribution"]) == (True, is_live, "Feed credit")


def test_example_settings_file_is_valid():
    feeds = SourceSettings(_env_file=EXAMPLE_SETTINGS_PATH).football_feeds

    assert sorted(feeds) == ["ch1", "de1", "en1", "en2", "es1", "fr1", "it1", "nl1", "pt1", "tr1"]


@pytest.mark.parametrize(
    ("league_id", "feed_format", "url", "expected_message"),
    [
        ("XX1", "openligadb", "https://feed.test/", "unknown league ids"),
        ("DE1", "csv", "https://feed.test/", "'openligadb', 'football_json' or 'football_txt'"),
        ("DE1", "openligadb", "feed.test/bl1", "valid URL"),
        ("DE1", "openligadb", "https://feed.test/{saison}", "only the placeholders"),
    ],
)
def test_invalid_setting_names_the_cause(monkeypatch, league_id, feed_format, url, expected_message):
    monkeypatch.setenv(f"FOOTBALL_FEEDS__{league_id}__FORMAT", feed_format)
    monkeypatch.setenv(f"FOOTBALL_FEEDS__{league_id}__URL", url)

    with pytest.raises(ValidationError, match=expected_message):
        SourceSettings()
