"""Reads the CSV tables in `data/`."""

import csv
import unicodedata
from functools import cache
from importlib.resources import files

from kadran.records.fields import Language


@cache
def read_table(name: str) -> list[dict[str, str]]:
    with files("kadran.sources").joinpath("data", f"{name}.csv").open(encoding="utf-8") as table_file:
        return list(csv.DictReader(table_file))


def get_localized_name(row: dict[str, str], language: Language) -> str:
    """Return the `language` column of `row`. An empty cell means the same name as in English."""
    return row[language] or row["en"]


def fold_name(name: str) -> str:
    """Reduce `name` to lowercase letters and digits without diacritics, for sorting and comparison."""
    decomposed_name = unicodedata.normalize("NFKD", name.casefold().replace("ı", "i"))
    return "".join(character for character in decomposed_name if character.isalnum())
