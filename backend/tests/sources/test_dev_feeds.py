import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.feeds.server import serve_dev_feeds


@pytest.fixture
def dev_client(database_url):
    with (
        serve_dev_feeds(database_url) as feeds,
        TestClient(create_dev_app(database_url, feeds=feeds)) as client,
    ):
        client.put("/dev/live-match", json={"scoreHome": 2, "scoreAway": 1}).raise_for_status()
        yield client


def test_live_match_has_the_updated_score(dev_client):
    events = dev_client.get("/sources/matches?club=dortmund").json()

    [event] = [event for event in events if event["homeName"] == "Bayern"]

    assert (event["matchState"], event["scoreHome"], event["scoreAway"]) == ("live", 2, 1)


def test_generated_season_is_a_double_round_robin(dev_client):
    assert len(dev_client.get("/sources/matches?club=galatasaray").json()) == 34
