from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from kadran.sources.football.feed_client import FeedError, parse_feed


def parse_lines(*lines):
    body = "\r\n".join(["= Test League 2026/27", "# Teams 4", "▪ Round 1", "Sat Dec 19 2026", *lines])
    return parse_feed(body.encode(), "football_txt", ZoneInfo("Europe/Istanbul"))


@pytest.mark.parametrize(
    "line",
    [
        "  19:00   Kuzey 04  2-1 (0-1)  Güney-Doğu  ",
        "  19:00  Kuzey 04    v Güney-Doğu    2-1 (0-1)",
        "  19:00  Kuzey 04 v Güney-Doğu  2-1  [awarded]  # a comment",
    ],
)
def test_result_is_read_in_each_layout(line):
    [fixture] = parse_lines(line)

    assert (fixture.home_name, fixture.away_name, fixture.score) == ("Kuzey 04", "Güney-Doğu", (2, 1))
    assert fixture.is_finished


def test_match_without_a_time_continues_the_time_above():
    fixtures = parse_lines("  19:00  A v B", "         C v D")

    assert [fixture.kickoff_at for fixture in fixtures] == [datetime(2026, 12, 19, 16, tzinfo=UTC)] * 2


def test_new_date_resets_the_time():
    fixtures = parse_lines("  19:00  A v B", "Sun Dec 20", "  C v D")

    assert (fixtures[1].local_date, fixtures[1].kickoff_at) == (date(2026, 12, 20), None)


def test_date_without_a_year_continues_the_year_above():
    [fixture] = parse_lines("Sun Jan 17 2027", "▪ Round 2", "Sun Jan 24", "  A v B")

    assert (fixture.local_date, fixture.round_name) == (date(2027, 1, 24), "Round 2")


def test_scorer_list_is_not_a_match():
    assert len(parse_lines("  A  1-1  B", "    (Jan v Berg 12';", "     Piet v Dam 90+2'(p))")) == 1


def test_postponed_match_has_no_kickoff():
    [fixture] = parse_lines("  19:00  A v B  [postponed]")

    assert (fixture.is_postponed, fixture.kickoff_at) == (True, None)


def test_match_on_an_invalid_date_is_skipped():
    assert len(parse_lines("  A v B", "Tue Feb 30 2027", "  C v D")) == 1


def test_html_page_is_a_feed_error():
    with pytest.raises(FeedError, match="no valid match"):
        parse_feed(b"<html>\n<p>A v B</p>\xff", "football_txt", ZoneInfo("UTC"))
