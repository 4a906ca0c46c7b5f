from datetime import timedelta

import pytest

from tests.sources.feed_entries import (
    KICKOFF_AT,
    build_football_json_entry,
    build_goals,
    build_openligadb_entry,
    build_result,
)


def load_bundesliga(harness, *entries):
    harness.configure_feed("de1", "openligadb")
    harness.set_reply(entries)
    harness.run_refresh()


def load_super_lig(harness, *entries):
    harness.configure_feed("tr1", "football_json")
    harness.set_reply({"matches": entries})
    harness.run_refresh()


def get_state_and_score(event):
    return event["matchState"], event["scoreHome"], event["scoreAway"]


def test_live_match_event(harness):
    harness.now = KICKOFF_AT + timedelta(minutes=30)
    load_bundesliga(harness, build_openligadb_entry(goals=build_goals((1, 0))))

    assert harness.get_matches("dortmund") == [
        {
            "id": "de1:2026:bayern-munchen:dortmund:1",
            "sourceId": "dortmund",
            "title": "FC Bayern München – Borussia Dortmund",
            "start": "2027-01-16T14:30:00Z",
            "end": None,
            "allDay": False,
            "isTimeConfirmed": True,
            "scoreHome": 1,
            "scoreAway": 0,
            "matchState": "live",
            "leagueName": "Bundesliga",
            "homeName": "Bayern",
            "awayName": "Dortmund",
            "holidayCategory": None,
            "isHalfDay": False,
            "isStale": False,
        }
    ]


@pytest.mark.parametrize(
    ("elapsed_min", "expected"),
    [(-1, ("scheduled", None, None)), (0, ("live", 0, 0)), (150, ("scheduled", None, None))],
)
def test_unfinished_match_is_live_only_within_the_window(harness, elapsed_min, expected):
    harness.now = KICKOFF_AT + timedelta(minutes=elapsed_min)
    load_bundesliga(harness, build_openligadb_entry())

    assert get_state_and_score(harness.get_matches("dortmund")[0]) == expected


def test_live_score_is_unknown_without_a_refresh_since_kickoff(harness):
    load_bundesliga(harness, build_openligadb_entry())
    harness.now = KICKOFF_AT + timedelta(minutes=30)

    assert get_state_and_score(harness.get_matches("dortmund")[0]) == ("live", None, None)


def test_finished_match_is_final(harness):
    load_bundesliga(
        harness, build_openligadb_entry(matchIsFinished=True, matchResults=[build_result(2, 2, 3)])
    )

    assert get_state_and_score(harness.get_matches("dortmund")[0]) == ("final", 2, 3)


def test_match_from_a_feed_without_live_scores_is_never_live(harness):
    harness.now = KICKOFF_AT + timedelta(minutes=30)
    load_super_lig(harness, build_football_json_entry(time="17:30"))

    assert get_state_and_score(harness.get_matches("besiktas")[0]) == ("scheduled", None, None)


def test_unconfirmed_kickoff_is_an_all_day_event(harness):
    load_super_lig(harness, build_football_json_entry())

    [event] = harness.get_matches("besiktas")

    assert (event["start"], event["end"]) == ("2027-01-16", "2027-01-17")
    assert (event["allDay"], event["isTimeConfirmed"]) == (True, False)


def test_postponed_match(harness):
    load_super_lig(harness, build_football_json_entry(status="postponed"))

    assert harness.get_matches("besiktas")[0]["matchState"] == "postponed"


def test_title_uses_catalog_spelling(harness):
    load_super_lig(harness, build_football_json_entry(team1="Atiker Konyaspor", team2="KASIMPASA"))

    assert harness.get_matches("konyaspor")[0]["title"] == "Konyaspor – Kasımpaşa"


def test_opponent_outside_the_catalog_keeps_the_feed_name(harness):
    load_bundesliga(harness, build_openligadb_entry("SV Neustadt"))

    assert harness.get_matches("dortmund")[0]["title"] == "SV Neustadt – Borussia Dortmund"


def test_both_clubs_share_the_match_id(harness):
    load_bundesliga(harness, build_openligadb_entry())

    assert harness.get_matches("dortmund")[0]["id"] == harness.get_matches("bayern-munchen")[0]["id"]


def test_rescheduled_match_keeps_its_id(harness):
    load_super_lig(harness, build_football_json_entry())
    [original] = harness.get_matches("besiktas")
    harness.now += timedelta(hours=1)

    load_super_lig(harness, build_football_json_entry(date="2027-02-03"))

    [event] = harness.get_matches("besiktas")
    assert (event["id"], event["start"]) == (original["id"], "2027-02-03")


def test_repeated_pairing_gives_two_matches(harness):
    load_super_lig(harness, build_football_json_entry(), build_football_json_entry(date="2027-04-10"))

    assert len({event["id"] for event in harness.get_matches("besiktas")}) == 2


def test_partial_reply_removes_no_match(harness):
    load_bundesliga(harness, build_openligadb_entry(), build_openligadb_entry("RB Leipzig"))
    harness.now += timedelta(hours=1)

    load_bundesliga(harness, build_openligadb_entry())

    assert len(harness.get_matches("dortmund")) == 2


def test_complete_reply_removes_a_replaced_match(harness):
    load_bundesliga(harness, build_openligadb_entry())
    harness.now += timedelta(hours=1)

    load_bundesliga(harness, build_openligadb_entry("RB Leipzig"))

    assert [event["homeName"] for event in harness.get_matches("dortmund")] == ["Leipzig"]


def test_cache_keeps_two_seasons(harness):
    for year in (2027, 2028, 2029):
        harness.now = harness.now.replace(year=year)
        load_super_lig(harness, build_football_json_entry(date=f"{year}-01-16"))

    assert [event["start"] for event in harness.get_matches("besiktas")] == ["2028-01-16", "2029-01-16"]


def test_league_without_feed_has_no_matches(harness):
    assert harness.get_matches("galatasaray") == []


def test_feed_that_was_never_fetched_is_503(harness):
    harness.configure_feed("de1", "openligadb")

    response = harness.client.get("/sources/matches?club=dortmund")

    assert (response.status_code, response.json()["code"]) == (503, "matches_unavailable")


def test_unknown_club_is_404(harness):
    response = harness.client.get("/sources/matches?club=unknown")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_club")
