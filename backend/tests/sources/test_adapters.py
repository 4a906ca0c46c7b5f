import json
from codecs import BOM_UTF8
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from kadran.sources.football.feed_client import parse_feed
from tests.sources.feed_entries import (
    KICKOFF_AT,
    build_football_json_entry,
    build_goals,
    build_openligadb_entry,
    build_result,
)


def parse_openligadb_entries(*entries):
    return parse_feed(json.dumps(entries).encode(), "openligadb", ZoneInfo("Europe/Berlin"))


def parse_football_json_entry(time_zone="Europe/Istanbul", **fields):
    body = json.dumps({"matches": [build_football_json_entry(**fields)]}).encode()
    [fixture] = parse_feed(body, "football_json", ZoneInfo(time_zone))
    return fixture


def test_openligadb_kickoff_comes_from_the_utc_field():
    assert parse_openligadb_entries(build_openligadb_entry())[0].kickoff_at == KICKOFF_AT


@pytest.mark.parametrize("step", [1, -1])
def test_openligadb_final_score_is_the_full_time_result_in_any_order(step):
    results = [build_result(1, 1, 0), build_result(2, 1, 2)][::step]
    entry = build_openligadb_entry(matchIsFinished=True, matchResults=results, goals=build_goals((4, 4)))

    assert parse_openligadb_entries(entry)[0].score == (1, 2)


def test_openligadb_live_score_is_the_highest_running_total():
    goals = build_goals((1, 0), (2, 1), (None, None), (1, 1))
    entry = build_openligadb_entry(goals=goals, matchResults=[build_result(2, 1, 0)])

    assert parse_openligadb_entries(entry)[0].score == (2, 1)


@pytest.mark.parametrize(
    "fields",
    [
        {"matchDateTimeUTC": None},
        {"matchDateTimeUTC": "1970-01-01T00:00:00Z"},
        {"matchDateTimeUTC": "0001-01-01T00:00:00Z"},
        {"team1": None},
        {"team1": {"teamName": "FC\x00"}},
        {"goals": build_goals((2**40, 0))},
    ],
)
def test_invalid_entry_is_skipped_alone(fields):
    fixtures = parse_openligadb_entries(
        build_openligadb_entry(**fields), build_openligadb_entry("RB Leipzig")
    )

    assert [fixture.home_name for fixture in fixtures] == ["RB Leipzig"]


def test_byte_order_mark_is_ignored():
    body = BOM_UTF8 + json.dumps([build_openligadb_entry()]).encode()

    assert len(parse_feed(body, "openligadb", ZoneInfo("Europe/Berlin"))) == 1


def test_kickoff_shared_by_a_whole_round_is_unconfirmed_except_in_the_last_round():
    early_round = [build_openligadb_entry(f"Club {index}") for index in range(9)]
    last_round = [
        build_openligadb_entry(f"Club {index}", round_number=34, matchDateTimeUTC="2027-05-22T13:30:00Z")
        for index in range(9)
    ]

    fixtures = parse_openligadb_entries(*early_round, *last_round)

    assert [fixture.kickoff_at is not None for fixture in fixtures] == [False] * 9 + [True] * 9


@pytest.mark.parametrize(
    ("time_zone", "day", "expected_hour"),
    [("Europe/Istanbul", 16, 17), ("Europe/London", 16, 20), ("Europe/Berlin", 17, 19)],
)
def test_football_json_time_is_league_local(time_zone, day, expected_hour):
    fixture = parse_football_json_entry(time_zone, date=f"2027-01-{day}", time="20:00")

    assert fixture.kickoff_at == datetime(2027, 1, day, expected_hour, tzinfo=UTC)


@pytest.mark.parametrize("fields", [{}, {"time": None}, {"time": ""}, {"time": "TBD"}])
def test_football_json_match_without_time_keeps_its_date(fields):
    fixture = parse_football_json_entry(**fields)

    assert (fixture.local_date, fixture.kickoff_at) == (date(2027, 1, 16), None)


@pytest.mark.parametrize(
    ("score", "expected_score"),
    [(None, None), ({}, None), ({"ht": [1, 0]}, None), ({"ft": [2, 1]}, (2, 1)), ([0, 0], (0, 0))],
)
def test_football_json_score_shapes(score, expected_score):
    fixture = parse_football_json_entry(score=score)

    assert (fixture.score, fixture.is_finished) == (expected_score, expected_score is not None)


@pytest.mark.parametrize("status", ["postponed", "cancelled", "canceled", "abandoned"])
def test_football_json_unplayed_match_is_postponed(status):
    fixture = parse_football_json_entry(status=status, time="20:00", score={"ft": [1, 0]})

    assert (fixture.is_postponed, fixture.is_finished, fixture.kickoff_at) == (True, False, None)
