"""The supported countries and their regions."""

from dataclasses import dataclass

from kadran.errors import ApiError
from kadran.records.fields import Language
from kadran.sources.schemas import HolidayCountry, HolidayRegion
from kadran.sources.tables import fold_name, get_localized_name, read_table


class UnknownCountryError(ApiError):
    status_code = 404
    code = "unknown_country"


class UnknownRegionError(ApiError):
    status_code = 404
    code = "unknown_region"


@dataclass(frozen=True)
class HolidayArea:
    """A country, or one of its regions, in the codes of the `holidays` package."""

    country: str
    region: str | None

    @property
    def code(self) -> str:
        return f"{self.country}-{self.region}" if self.region else self.country

    @property
    def has_school_holidays(self) -> bool:
        return self.country == "TR" or (self.country == "DE" and self.region is not None)


def resolve_area(country: str, region: str | None) -> HolidayArea:
    """Validate the codes, ignoring case and surrounding spaces. `region` may be `BY` or `DE-BY`."""
    country_code = country.strip().upper()
    country_codes = [row["code"] for row in read_table("holiday_countries")]
    if country_code not in country_codes:
        raise UnknownCountryError(f"country={country!r} is not one of {', '.join(country_codes)}.")
    region_code = (region or "").strip().upper().removeprefix(f"{country_code}-")
    if not region_code:
        return HolidayArea(country_code, None)
    for row in get_region_rows(country_code):
        if row["code"].upper() == region_code:
            return HolidayArea(country_code, row["code"])
    raise UnknownRegionError(f"region={region!r} is not a region of country={country_code!r}.")


def get_region_rows(country_code: str) -> list[dict[str, str]]:
    return [row for row in read_table("holiday_regions") if row["country"] == country_code]


def build_regions(country_code: str, language: Language) -> list[HolidayRegion]:
    regions = [
        HolidayRegion(
            code=row["code"],
            name=get_localized_name(row, language),
            has_school_holidays=HolidayArea(country_code, row["code"]).has_school_holidays,
        )
        for row in get_region_rows(country_code)
    ]
    return sorted(regions, key=lambda region: fold_name(region.name))


def build_countries(language: Language) -> list[HolidayCountry]:
    countries = [
        HolidayCountry(
            code=row["code"],
            name=get_localized_name(row, language),
            has_school_holidays=HolidayArea(row["code"], None).has_school_holidays,
            regions=build_regions(row["code"], language),
        )
        for row in read_table("holiday_countries")
    ]
    return sorted(countries, key=lambda country: fold_name(country.name))
