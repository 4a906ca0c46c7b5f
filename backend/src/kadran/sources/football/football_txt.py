"""Adapter for a league season in openfootball's Football.TXT format.

A line starts a round, sets the date, or lists a match as `Home v Away 2-1 (1-0)` or `Home 2-1 (1-0) Away`.
A date without a year continues the year above it, and a match without a time continues the time above it.
"""

import re
from collections.abc import Iterator
from zoneinfo import ZoneInfo

from kadran.sources.football.fixtures import Fixture, validate_entries
from kadran.sources.football.football_json import MatchEntry, convert_entry

MAX_LINE_LENGTH = 200
MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"]

DATE_LINE = re.compile(
    rf"[A-Z][a-z]{{2}} (?P<month>{'|'.join(MONTH_NAMES)}) (?P<day>\d{{1,2}})(?: (?P<year>\d{{4}}))?"
)
TIME = r"(?:(?P<time>\d{1,2}:\d\d) )?"
SCORE = r"(?P<home_goals>\d+)-(?P<away_goals>\d+)(?: \(\d+-\d+\))?"
STATUS = r"(?: \[(?P<status>[^]]*)\])?"
MATCH_LINES = [
    re.compile(rf"{TIME}(?P<home>.+?) v (?P<away>.+?)(?: {SCORE})?{STATUS}"),
    re.compile(rf"{TIME}(?P<home>.+?) {SCORE} (?P<away>.+?){STATUS}"),
]


def read_lines(text: str) -> Iterator[str]:
    """Yield each line with single spaces and without its comment. Lists of scorers are omitted."""
    for raw_line in text.splitlines():
        line = " ".join(raw_line.partition("#")[0].split())
        is_scorer_list = line.startswith("(") or re.search(r"\d'", line)
        if len(line) <= MAX_LINE_LENGTH and not is_scorer_list:
            yield line


def read_entries(text: str) -> Iterator[dict[str, object]]:
    """Yield the matches as unvalidated football.json entries."""
    round_name, year, local_date, local_time = "", "", "", None
    for line in read_lines(text):
        if line.startswith("▪"):
            round_name = line.lstrip("▪ ")
        elif date_line := DATE_LINE.fullmatch(line):
            year = date_line["year"] or year
            local_date = f"{year}-{MONTH_NAMES.index(date_line['month']) + 1:02}-{int(date_line['day']):02}"
            local_time = None
        elif match := MATCH_LINES[0].fullmatch(line) or MATCH_LINES[1].fullmatch(line):
            local_time = match["time"] or local_time
            yield {
                "round": round_name,
                "date": local_date,
                "time": local_time,
                "team1": match["home"],
                "team2": match["away"],
                "score": match["home_goals"] and (match["home_goals"], match["away_goals"]),
                "status": match["status"],
            }


def parse_football_txt(body: bytes, time_zone: ZoneInfo) -> list[Fixture]:
    """The format states no time zone; its times are read in the league's `time_zone`."""
    entries = validate_entries(MatchEntry, read_entries(body.decode(errors="replace")))
    return [convert_entry(entry, time_zone) for entry in entries]
