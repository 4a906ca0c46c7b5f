"""Seeded fuzzing of /sync. The test client raises on any unhandled server error."""

import json
from itertools import count

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.api_client import build_project
from kadran.app import create_api
from kadran.schemas import format_instant

SCHEMAS = create_api().openapi()["components"]["schemas"]
MAX_SAFE_INTEGER = 2**53 - 1

seeded = settings(
    derandomize=True, database=None, deadline=None, max_examples=200, suppress_health_check=list(HealthCheck)
)
record_ids = count()

any_text = st.text(st.characters(codec=None) | st.sampled_from('\0\\"u0\ud800'), max_size=12)
any_json = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | any_text
    | st.datetimes().map("{}+14:00".format),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(any_text, children, max_size=3),
    max_leaves=6,
)


def build_strategy(schema):
    """Generate values that are valid against an OpenAPI schema."""
    match schema:
        case {"$ref": reference}:
            return build_strategy(SCHEMAS[reference.rpartition("/")[2]])
        case {"oneOf": options} | {"anyOf": options}:
            return st.one_of(*map(build_strategy, options))
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"properties": properties}:
            return st.fixed_dictionaries({name: build_strategy(item) for name, item in properties.items()})
        case {"items": item}:
            min_size = schema.get("minItems", 0)
            return st.lists(build_strategy(item), min_size=min_size, max_size=schema.get("maxItems", 3))
        case {"format": "date"}:
            return st.dates().map(str)
        case {"format": "date-time"}:
            return st.datetimes().map(lambda value: f"{format_instant(value)}Z")
        case {"pattern": pattern}:
            return st.from_regex(pattern, fullmatch=True)
        case {"type": "string"}:
            alphabet = st.characters(codec="utf-8", exclude_characters="\0")
            return st.text(alphabet, min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
        case {"type": "integer"}:
            return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", MAX_SAFE_INTEGER)))
        case {"type": "number"}:
            minimum = schema.get("minimum", schema.get("exclusiveMinimum", -1e9) + 0.001)
            return st.floats(minimum, schema.get("maximum", 1e9))
        case _:
            return {"boolean": st.booleans(), "null": st.none()}[schema["type"]]


live_records = build_strategy(SCHEMAS["SyncRecord"]).filter(lambda record: record["data"] is not None)


@st.composite
def generate_valid_record(draw):
    record = draw(live_records)
    return build_project(f"fuzz-{next(record_ids)}", collection=record["collection"], data=record["data"])


@st.composite
def generate_mutated_record(draw):
    record = draw(generate_valid_record())
    parent = draw(st.sampled_from([record, record["data"]]))
    parent[draw(st.sampled_from(sorted(parent)))] = draw(any_json)
    return record


@seeded
@given(record=generate_valid_record())
def test_record_valid_against_openapi_round_trips(account, record):
    cursor = account.pull_page()["cursor"]

    assert account.push_records(record)["rejected"] == []

    assert account.pull_page(since=cursor)["records"] == [record]


@seeded
@given(records=st.lists(generate_mutated_record() | any_json, max_size=4))
def test_arbitrary_records_never_fail_their_batch(account, records):
    valid_record = build_project(f"valid-{next(record_ids)}")

    response = account.push_body(json.dumps({"records": [*records, valid_record]}))

    assert response.status_code == 200
    assert valid_record in account.pull_records()


@seeded
@given(
    body=st.binary() | any_json.map(json.dumps) | any_json.map(lambda value: json.dumps({"records": value}))
)
def test_arbitrary_body_causes_no_server_error(account, body):
    assert account.push_body(body).status_code in (200, 400, 422)


@pytest.mark.parametrize("depth", [150, 400, 100_000])
def test_deep_nesting_causes_no_server_error(account, depth):
    assert account.push_body(f'{{"records":{"[" * depth}{"]" * depth}}}').status_code in (200, 400)


@seeded
@given(since=st.text(), limit=st.text() | st.integers(-1, 1001))
def test_arbitrary_query_causes_no_server_error(account, since, limit):
    response = account.client.get("/sync", params={"since": since, "limit": limit}, headers=account.headers)

    assert response.status_code in (200, 409, 422)
