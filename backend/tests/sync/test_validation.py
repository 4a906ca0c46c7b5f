import json

import pytest

from dev.api_client import build_project, build_tombstone, sign_in


def build_invalid_project(**data):
    return build_project("invalid", data={**build_project()["data"], **data})


@pytest.mark.parametrize(
    "record",
    [
        build_invalid_project(name=""),
        build_invalid_project(name="a\0b"),
        build_invalid_project(name="a\\\0b"),
        build_invalid_project(name="a\ud83d"),
        build_invalid_project(targetCount="5"),
        build_invalid_project(targetCount=True),
        build_invalid_project(targetCount=float("nan")),
        build_invalid_project(startDate="2025-02-30"),
        build_invalid_project(startDate=0),
        build_invalid_project(unknownField=1),
        build_project("invalid", data=None),
        build_project("invalid", deleted=0),
        build_project("invalid", deviceId="cihaz-ş"),
        build_project("invalid", updatedAt=1741424400000),
        build_project("invalid", updatedAt="2025-03-08T09:00:00"),
        build_project("invalid", updatedAt="0001-01-01T00:00:00+01:00"),
        build_project("invalid", collection="unknown"),
        build_project("invalid", collection="item"),
    ],
)
def test_invalid_record_is_rejected_alone(account, record):
    reply = account.push_body(json.dumps({"records": [record, build_project()]})).json()

    assert reply["rejected"] == [
        {"collection": record["collection"], "id": "invalid", "code": "invalid_record"}
    ]
    assert account.pull_records() == [build_project()]


def test_snake_case_field_is_rejected(account):
    record = build_project()
    record["data"]["target_count"] = record["data"].pop("targetCount")

    assert account.push_records(record)["rejected"][0]["code"] == "invalid_record"


def test_updated_at_is_normalized_to_utc_milliseconds(account):
    account.push_records(build_project(updatedAt="2025-03-08T12:00:00.000999+03:00"))

    assert account.pull_records() == [build_project()]


@pytest.mark.parametrize("instant", ["2025-03-08T09:00:00.000Z", "2025-03-08T09:00:00.120Z"])
def test_instant_in_data_round_trips_unchanged(account, instant):
    badge = build_project("first", collection="badge", data={"code": "first", "unlockedAt": instant})

    account.push_records(badge)

    assert account.pull_records() == [badge]


def test_oversized_record_is_rejected_alone(account):
    reply = account.push_records(build_invalid_project(name="a" * 256 * 1024), build_project())

    assert [rejection["code"] for rejection in reply["rejected"]] == ["record_too_large"]
    assert account.pull_records() == [build_project()]


@pytest.mark.parametrize(("record_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_push_takes_at_most_500_records(account, record_count, expected_status):
    records = [build_project(str(index)) for index in range(record_count)]

    assert account.push_body(json.dumps({"records": records})).status_code == expected_status


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_request_is_refused(account, is_chunked):
    body = b" " * (5 * 1024 * 1024 + 1)

    assert account.push_body(iter([body]) if is_chunked else body).status_code == 413


@pytest.fixture
def full_account(create_client):
    """An account whose quota holds the two records it has, and no third."""
    account = sign_in(create_client(storage_quota_bytes=500))
    assert account.push_records(build_project("a"), build_project("b"))["rejected"] == []
    return account


@pytest.mark.parametrize("record", [build_project("c"), build_tombstone("c")])
def test_new_record_past_the_quota_is_rejected(full_account, record):
    reply = full_account.push_records(record)

    assert reply["rejected"] == [{"collection": "project", "id": "c", "code": "quota_exceeded"}]
    assert len(full_account.pull_records()) == 2


def test_edit_of_the_same_size_uses_no_more_quota(full_account):
    assert full_account.push_records(build_project("a", deviceId="device-b"))["rejected"] == []


def test_deletion_is_stored_although_its_batch_exceeds_the_quota(full_account):
    reply = full_account.push_records(build_project("c"), build_tombstone("a"))

    assert [rejection["id"] for rejection in reply["rejected"]] == ["c"]
    assert full_account.pull_records() == [build_project("b"), build_tombstone("a")]
