from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from kadran.database import DatabaseSession
from kadran.errors import describe_errors
from kadran.records.fields import Language
from kadran.sources.football.catalog import UnknownClubError
from kadran.sources.football.service import MatchesUnavailableError, build_leagues, list_match_events
from kadran.sources.holidays.regions import (
    UnknownCountryError,
    UnknownRegionError,
    build_countries,
    resolve_area,
)
from kadran.sources.holidays.service import build_holiday_events
from kadran.sources.schemas import ExternalEvent, FootballLeague, HolidayCategory, HolidayCountry
from kadran.sources.settings import SourceSettings

router = APIRouter(prefix="/sources", tags=["sources"])


async def get_source_settings(request: Request) -> SourceSettings:
    settings: SourceSettings = request.app.state.source_settings
    return settings


async def get_current_time() -> datetime:
    return datetime.now(UTC)


ActiveSettings = Annotated[SourceSettings, Depends(get_source_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
CodeParameter = Annotated[str, Query(max_length=60)]


@router.get("/holidays", responses=describe_errors(UnknownCountryError, UnknownRegionError))
def list_holidays(
    now: CurrentTime,
    country: CodeParameter,
    region: CodeParameter = "",
    lang: Language = "en",
    category: HolidayCategory = "public",
) -> list[ExternalEvent]:
    """List the holidays of the previous, current and next year."""
    return list(build_holiday_events(resolve_area(country, region), category, lang, now.year))


@router.get("/holidays/countries")
def list_holiday_countries(lang: Language = "en") -> list[HolidayCountry]:
    """List the supported countries and regions, sorted by their names in `lang`."""
    return build_countries(lang)


@router.get("/clubs")
def list_leagues(settings: ActiveSettings, lang: Language = "en") -> list[FootballLeague]:
    """List the leagues with their clubs. `lang` applies to `countryName`."""
    return build_leagues(settings, lang)


@router.get("/matches", responses=describe_errors(UnknownClubError, MatchesUnavailableError))
async def list_matches(
    session: DatabaseSession, settings: ActiveSettings, now: CurrentTime, club: CodeParameter
) -> list[ExternalEvent]:
    """List a club's cached matches. The array is empty if its league has no feed."""
    return await list_match_events(session, settings, club, now)
