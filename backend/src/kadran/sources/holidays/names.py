"""Translates the `holidays` package's English names, because it lacks most German and Turkish ones."""

from functools import cache

from kadran.records.fields import Language
from kadran.sources.tables import get_localized_name, read_table

SUFFIX_TRANSLATIONS: dict[str, dict[Language, str]] = {
    " (observed)": {"de": " (Ersatztag)", "en": " (observed)", "tr": " (telafi günü)"},
    " (regional)": {"de": " (regional)", "en": " (regional)", "tr": " (bölgesel)"},
    " (estimated)": {"de": " (voraussichtlich)", "en": " (estimated)", "tr": " (tahmini)"},
}


@cache
def get_name_rows() -> dict[tuple[str, str], dict[str, str]]:
    """Index the names by country and source name. A row with an empty country applies to all countries."""
    return {(row["country"], row["source_name"] or row["en"]): row for row in read_table("holiday_names")}


def translate_holiday_name(name: str, country: str, language: Language) -> str:
    """Translate `name`, or return it unchanged if the table has no row for it."""
    for suffix, translations in SUFFIX_TRANSLATIONS.items():
        if name.endswith(suffix):
            base_name = translate_holiday_name(name.removesuffix(suffix), country, language)
            return base_name + translations[language]
    row = get_name_rows().get((country, name)) or get_name_rows().get(("", name))
    return get_localized_name(row, language) if row else name
