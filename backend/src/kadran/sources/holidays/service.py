"""Builds public and school holidays from the `holidays` package and the bundled tables."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import lru_cache

from holidays import country_holidays

from kadran.records.fields import Language
from kadran.sources.holidays.names import translate_holiday_name
from kadran.sources.holidays.regions import HolidayArea
from kadran.sources.schemas import ExternalEvent, HolidayCategory
from kadran.sources.tables import fold_name, read_table

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True, order=True)
class Holiday:
    """`end` is exclusive and `name` is the untranslated English name."""

    start: date
    end: date
    name: str
    is_half_day: bool = False


def list_package_holidays(area: HolidayArea, years: range, category: str) -> list[Holiday]:
    """Return one Holiday per date and name, in date order."""
    # With an unsupported language such as "en", the package falls back to the process locale.
    calendar = country_holidays(
        area.country, subdiv=area.region, years=years, categories=(category,), language="en_US"
    )
    return [
        Holiday(day, day + ONE_DAY, name, is_half_day=category == "half_day")
        for day in sorted(calendar)
        for name in calendar.get_list(day)
    ]


def list_public_holidays(area: HolidayArea, years: range) -> list[Holiday]:
    holidays = list_package_holidays(area, years, "public")
    if area.code == "TR":
        holidays += list_package_holidays(area, years, "half_day")
    if area.code == "DE-BY":
        # Assumption Day is statutory in most Bavarian municipalities, including Munich.
        for holiday in list_package_holidays(area, years, "catholic"):
            holidays.append(replace(holiday, name=f"{holiday.name} (regional)"))
    return holidays


def merge_consecutive_days(days: list[Holiday]) -> list[Holiday]:
    ranges: list[Holiday] = []
    for day in days:
        if ranges and ranges[-1].name == day.name and ranges[-1].end == day.start:
            ranges[-1] = replace(ranges[-1], end=day.end)
        else:
            ranges.append(day)
    return ranges


def list_school_holidays(area: HolidayArea, years: range) -> list[Holiday]:
    if not area.has_school_holidays:
        return []
    if area.country == "TR":
        return [
            Holiday(
                date.fromisoformat(row["first_day"]),
                date.fromisoformat(row["last_day"]) + ONE_DAY,
                row["name"],
            )
            for row in read_table("school_holidays_tr")
        ]
    # The package cuts a break at the year boundary, so the adjacent years complete the Christmas breaks.
    return merge_consecutive_days(list_package_holidays(area, range(years[0] - 1, years[-1] + 2), "school"))


@lru_cache(maxsize=1024)
def build_holiday_events(
    area: HolidayArea, category: HolidayCategory, language: Language, current_year: int
) -> tuple[ExternalEvent, ...]:
    """Return the holidays that overlap the year before `current_year`, that year and the next."""
    years = range(current_year - 1, current_year + 2)
    list_holidays = list_school_holidays if category == "school" else list_public_holidays
    return tuple(
        ExternalEvent(
            id=f"{category}-{area.country}-{holiday.start}-{fold_name(holiday.name)}",
            source_id=area.code,
            title=translate_holiday_name(holiday.name, area.country, language),
            start=holiday.start,
            end=holiday.end,
            all_day=True,
            is_time_confirmed=True,
            holiday_category=category,
            is_half_day=holiday.is_half_day,
        )
        for holiday in sorted(list_holidays(area, years))
        if holiday.start.year in years or (holiday.end - ONE_DAY).year in years
    )
