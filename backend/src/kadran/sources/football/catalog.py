"""The bundled leagues and clubs."""

from dataclasses import dataclass
from functools import cache
from zoneinfo import ZoneInfo

from kadran.errors import ApiError
from kadran.records.fields import Language
from kadran.sources.schemas import FootballClub
from kadran.sources.tables import fold_name, read_table


class UnknownClubError(ApiError):
    status_code = 404
    code = "unknown_club"


@dataclass(frozen=True)
class League:
    id: str
    name: str
    country_code: str
    country_names: dict[Language, str]
    time_zone: ZoneInfo
    clubs: list[FootballClub]


def build_clubs(league_id: str) -> list[FootballClub]:
    clubs = [
        FootballClub(
            id=row["id"],
            name=row["name"],
            short_name=row["short_name"] or row["name"],
            aliases=row["aliases"].split("|") if row["aliases"] else [],
        )
        for row in read_table("football_clubs")
        if row["league_id"] == league_id
    ]
    return sorted(clubs, key=lambda club: fold_name(club.short_name))


@cache
def get_leagues() -> dict[str, League]:
    """Return the leagues by id, in display order."""
    return {
        row["id"]: League(
            id=row["id"],
            name=row["name"],
            country_code=row["country_code"],
            country_names={"de": row["de"], "en": row["en"], "tr": row["tr"]},
            time_zone=ZoneInfo(row["time_zone"]),
            clubs=build_clubs(row["id"]),
        )
        for row in read_table("football_leagues")
    }


def get_club_league(club_id: str) -> League:
    for league in get_leagues().values():
        if any(club.id == club_id for club in league.clubs):
            return league
    raise UnknownClubError(f"club={club_id!r} is not an id from GET /sources/clubs.")


@cache
def get_clubs_by_folded_name(country_code: str) -> dict[str, FootballClub]:
    """Index all leagues of a country together, so that a promoted or relegated club is still found."""
    return {
        fold_name(name): club
        for league in get_leagues().values()
        if league.country_code == country_code
        for club in league.clubs
        for name in (club.name, club.short_name, *club.aliases)
    }


def find_club(league: League, feed_name: str) -> FootballClub | None:
    return get_clubs_by_folded_name(league.country_code).get(fold_name(feed_name))
