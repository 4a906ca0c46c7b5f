import pytest

from kadran.sources.holidays.names import SUFFIX_TRANSLATIONS, get_name_rows, translate_holiday_name
from kadran.sources.holidays.regions import HolidayArea, build_countries
from kadran.sources.holidays.service import list_public_holidays, list_school_holidays


@pytest.fixture
def get_holidays(harness):
    return lambda **params: harness.client.get("/sources/holidays", params=params).raise_for_status().json()


def filter_by_start(events, prefix):
    return [event for event in events if event["start"].startswith(prefix)]


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("de", "Tag der Deutschen Einheit"), ("en", "German Unity Day"), ("tr", "Alman Birliği Günü")],
)
def test_title_is_in_the_requested_language(get_holidays, language, expected_title):
    [event] = filter_by_start(get_holidays(country="DE", lang=language), "2027-10-03")

    assert event["title"] == expected_title


def test_holiday_is_all_day_with_exclusive_end(get_holidays):
    [event] = filter_by_start(get_holidays(country="DE"), "2027-10-03")

    assert (event["start"], event["end"], event["allDay"]) == ("2027-10-03", "2027-10-04", True)


def test_covers_previous_current_and_next_year(get_holidays):
    assert {event["start"][:4] for event in get_holidays(country="GB")} == {"2026", "2027", "2028"}


@pytest.mark.parametrize(("region", "expected_count"), [("", 0), ("BE", 0), ("BY", 1), (" de-by ", 1)])
def test_region_selects_its_holidays(get_holidays, region, expected_count):
    assert len(filter_by_start(get_holidays(country="de", region=region), "2027-01-06")) == expected_count


def test_bavaria_has_assumption_day_marked_as_regional(get_holidays):
    [event] = filter_by_start(get_holidays(country="DE", region="BY", lang="de"), "2027-08-15")

    assert event["title"] == "Mariä Himmelfahrt (regional)"


def test_ramazan_bayrami_2027_has_a_half_day_eve(get_holidays):
    events = filter_by_start(get_holidays(country="TR", lang="tr"), "2027-03")

    assert [(event["start"], event["title"], event["isHalfDay"]) for event in events] == [
        ("2027-03-08", "Ramazan Bayramı Arifesi", True),
        ("2027-03-09", "Ramazan Bayramı", False),
        ("2027-03-10", "Ramazan Bayramı", False),
        ("2027-03-11", "Ramazan Bayramı", False),
    ]


def test_kurban_bayrami_2027_has_a_half_day_eve(get_holidays):
    events = [event for event in get_holidays(country="TR", lang="tr") if "Kurban" in event["title"]]

    assert [(event["start"], event["isHalfDay"]) for event in filter_by_start(events, "2027")] == [
        ("2027-05-15", True),
        ("2027-05-16", False),
        ("2027-05-17", False),
        ("2027-05-18", False),
        ("2027-05-19", False),
    ]


def test_two_holidays_on_one_date_are_separate_events(get_holidays):
    events = filter_by_start(get_holidays(country="TR"), "2027-05-19")

    assert len({event["id"] for event in events}) == 2


def test_ids_do_not_depend_on_language(get_holidays):
    german_ids = [event["id"] for event in get_holidays(country="TR", lang="de")]

    assert german_ids == [event["id"] for event in get_holidays(country="TR", lang="tr")]


def test_country_specific_name_overrides_the_common_one():
    assert translate_holiday_name("Ascension Day", "CH", "de") == "Auffahrt"


def test_suffixes_are_translated():
    name = "Eid al-Fitr (from 1pm) (estimated)"

    assert translate_holiday_name(name, "TR", "tr") == "Ramazan Bayramı Arifesi (tahmini)"


@pytest.mark.parametrize("country", build_countries("en"), ids=lambda country: country.code)
def test_every_name_until_2035_has_both_translations(country):
    areas = [HolidayArea(country.code, code) for code in [None, *(region.code for region in country.regions)]]
    years = range(2026, 2036)
    names = {
        holiday.name
        for area in areas
        for holiday in list_public_holidays(area, years) + list_school_holidays(area, years)
    }
    for suffix in SUFFIX_TRANSLATIONS:
        names = {name.replace(suffix, "") for name in names}
    translated_names = {name for (_, name), row in get_name_rows().items() if row["de"] and row["tr"]}

    assert names - translated_names == set()


@pytest.mark.parametrize(
    ("start", "expected_end"), [("2025-12-22", "2026-01-03"), ("2026-12-23", "2027-01-03")]
)
def test_school_break_is_one_range_across_the_year_boundary(get_holidays, start, expected_end):
    [event] = filter_by_start(get_holidays(country="DE", region="BB", category="school", lang="de"), start)

    assert (event["title"], event["end"]) == ("Weihnachtsferien", expected_end)


def test_turkish_semester_break(get_holidays):
    [event] = filter_by_start(get_holidays(country="TR", category="school", lang="tr"), "2027-01-25")

    assert (event["title"], event["end"]) == ("Yarıyıl Tatili", "2027-02-06")


def test_school_holiday_flags_agree_with_the_holidays_route(harness, get_holidays):
    for country in harness.client.get("/sources/holidays/countries").json():
        for region in [{**country, "code": ""}, *country["regions"]]:
            events = get_holidays(country=country["code"], region=region["code"], category="school")

            assert bool(events) == region["hasSchoolHolidays"], (country["code"], region["code"])


def test_countries_are_sorted_by_localized_name(harness):
    countries = harness.client.get("/sources/holidays/countries?lang=de").json()

    assert [country["name"] for country in countries][:3] == ["Deutschland", "Österreich", "Schweiz"]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("country=XX", "unknown_country"),
        ("country=%00", "unknown_country"),
        ("country=DE&region=ZH", "unknown_region"),
        ("country=TR&region=34", "unknown_region"),
    ],
)
def test_unknown_area_is_404_with_code(harness, query, expected_code):
    response = harness.client.get(f"/sources/holidays?{query}")

    assert (response.status_code, response.json()["code"]) == (404, expected_code)
