from datetime import timedelta

import pytest

from kadran.sources.football import feed_client
from kadran.sources.football.refresh import get_retry_delay
from tests.sources.feed_entries import KICKOFF_AT, build_football_json_entry, build_openligadb_entry


@pytest.fixture(autouse=True)
def configure_bundesliga(harness):
    harness.configure_feed("de1", "openligadb")
    harness.set_reply([build_openligadb_entry()])


def count_requests_after(harness, **duration):
    """Advance the clock by `duration`, run the job and return the number of new upstream requests."""
    previous_count = len(harness.request_paths)
    harness.now += timedelta(**duration)
    harness.run_refresh()
    return len(harness.request_paths) - previous_count


def test_route_does_not_contact_the_upstream(harness):
    harness.run_refresh()

    harness.get_matches("dortmund")

    assert len(harness.request_paths) == 1


def test_url_placeholders_name_the_current_season(harness):
    harness.configure_feed("de1", "openligadb", "/{year}/{season}")

    harness.run_refresh()

    assert harness.request_paths == ["/2026/2026-27"]


def test_idle_feed_is_polled_hourly(harness):
    harness.run_refresh()

    assert [count_requests_after(harness, minutes=59), count_requests_after(harness, minutes=1)] == [0, 1]


def test_polling_resumes_at_kickoff(harness):
    harness.now = KICKOFF_AT - timedelta(minutes=10)
    harness.run_refresh()

    assert [count_requests_after(harness, minutes=9), count_requests_after(harness, minutes=1)] == [0, 1]


def test_feed_is_polled_within_a_minute_during_a_match(harness):
    harness.now = KICKOFF_AT
    harness.run_refresh()

    assert [count_requests_after(harness, seconds=30), count_requests_after(harness, seconds=15)] == [0, 1]


def test_feed_without_live_scores_is_not_polled_during_a_match(harness):
    harness.configure_feed("tr1", "football_json")
    harness.set_reply({"matches": [build_football_json_entry(time="17:30")]})
    harness.now = KICKOFF_AT
    harness.run_refresh()

    assert count_requests_after(harness, minutes=30) == 0


def test_changed_url_is_fetched_immediately(harness):
    harness.run_refresh()

    harness.configure_feed("de1", "openligadb", "/other")

    assert count_requests_after(harness, seconds=1) == 1


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (200, b""),
        (200, b"[]"),
        (200, b"null"),
        (200, b'[{"team1": 1}]'),
        (200, b'[{"team1":'),
        (200, b"<html>Sign in</html>"),
        (200, b"\xff\xfe"),
        (200, b"[" * 1000),
        (404, b"Not Found"),
        (500, b""),
    ],
)
def test_unusable_reply_keeps_the_matches_as_stale(harness, status, body):
    harness.run_refresh()
    [cached_event] = harness.get_matches("dortmund")
    harness.response = (status, {}, body)

    count_requests_after(harness, hours=1)

    assert harness.get_matches("dortmund") == [{**cached_event, "isStale": True}]


def test_oversized_reply_is_refused(harness, monkeypatch, caplog):
    monkeypatch.setattr(feed_client, "MAX_BODY_BYTES", 10)

    harness.run_refresh()

    assert "the body exceeds 10 bytes" in caplog.text


def test_slow_upstream_times_out(harness, monkeypatch, caplog):
    monkeypatch.setattr(feed_client, "DOWNLOAD_TIMEOUT_SEC", 0.05)
    harness.response_delay_sec = 0.3

    harness.run_refresh()

    assert "the request failed with TimeoutError" in caplog.text


def test_success_clears_the_stale_flag(harness):
    harness.response = (500, {}, b"")
    harness.run_refresh()
    harness.set_reply([build_openligadb_entry()])

    count_requests_after(harness, minutes=2)

    assert harness.get_matches("dortmund")[0]["isStale"] is False


def test_retry_delay_doubles(harness):
    harness.response = (500, {}, b"")
    harness.run_refresh()

    assert [count_requests_after(harness, seconds=delay) for delay in (59, 14, 119, 26)] == [0, 1, 0, 1]


def test_retry_delay_is_bounded():
    assert get_retry_delay(failure_count=10_000) < timedelta(minutes=77)


def test_retry_after_header_extends_the_delay(harness):
    harness.response = (429, {"Retry-After": "600"}, b"")
    harness.run_refresh()

    assert [count_requests_after(harness, minutes=9), count_requests_after(harness, minutes=1)] == [0, 1]
