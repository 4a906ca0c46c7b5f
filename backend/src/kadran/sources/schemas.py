from datetime import date
from typing import Any, Literal

from pydantic import AwareDatetime, ConfigDict, Field

from kadran.schemas import Schema

MatchState = Literal["scheduled", "live", "final", "postponed"]
HolidayCategory = Literal["public", "school"]


def require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class ExternalEvent(Schema):
    """A holiday or a football match. Responses contain every field."""

    model_config = ConfigDict(json_schema_extra=require_all_properties)

    id: str = Field(description="Stable across refreshes, languages and the two clubs of a match.")
    source_id: str = Field(description="The requested club id, or the country and region, such as `DE-BY`.")
    title: str
    start: AwareDatetime | date = Field(description="A date if `allDay` is true, otherwise a UTC instant.")
    end: date | None = Field(description="Exclusive end date if `allDay` is true, otherwise null.")
    all_day: bool
    is_time_confirmed: bool = Field(description="False for an all-day match whose kick-off is not fixed.")
    score_home: int | None = None
    score_away: int | None = None
    match_state: MatchState | None = None
    league_name: str | None = None
    home_name: str | None = Field(default=None, description="Short name of the home club.")
    away_name: str | None = Field(default=None, description="Short name of the away club.")
    holiday_category: HolidayCategory | None = None
    is_half_day: bool = Field(default=False, description="The holiday starts at 13:00.")
    is_stale: bool = Field(default=False, description="The latest refresh of the league's feed failed.")


class HolidayRegion(Schema):
    code: str
    name: str
    has_school_holidays: bool


class HolidayCountry(Schema):
    code: str = Field(description="ISO 3166-1 alpha-2.")
    name: str
    has_school_holidays: bool = Field(description="School holidays are known without a region.")
    regions: list[HolidayRegion]


class FootballClub(Schema):
    id: str
    name: str
    short_name: str
    aliases: list[str] = Field(description="Other names of the club, for search.")


class FootballLeague(Schema):
    id: str
    name: str
    country_code: str = Field(description="ISO 3166-1 alpha-2.")
    country_name: str
    has_feed: bool = Field(description="The operator has configured a feed of fixtures and results.")
    has_live_feed: bool = Field(description="The feed also reports scores during a match.")
    attribution: str | None = Field(description="Credit to display with this league's data.")
    clubs: list[FootballClub]
