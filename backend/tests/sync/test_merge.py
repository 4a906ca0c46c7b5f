from datetime import UTC, datetime, timedelta

from dev.api_client import build_project, build_tombstone, sign_in
from kadran.schemas import format_instant

LATER = "2025-03-08T09:00:00.001Z"


def test_pull_returns_the_pushed_record_unchanged(account):
    record = build_project(name='Isınma "1" \\u0000 \n 🏃')

    reply = account.push_records(record)

    assert (reply["superseded"], reply["rejected"]) == ([], [])
    assert account.pull_records() == [record]


def test_newer_write_replaces_the_stored_one(account):
    newer = build_project(name="Newer", updatedAt=LATER)
    account.push_records(build_project())

    account.push_records(newer)

    assert account.pull_records() == [newer]


def test_stale_write_is_answered_with_the_stored_version(account):
    newer = build_project(name="Newer", updatedAt=LATER)
    account.push_records(newer)

    reply = account.push_records(build_project(), build_project("other"))

    assert reply["superseded"] == [newer]
    assert account.pull_records() == [newer, build_project("other")]


def test_device_id_breaks_a_tie_by_character_code(account):
    for device_id in ("B", "a", "Z"):
        account.push_records(build_project(deviceId=device_id))

    assert account.pull_records() == [build_project(deviceId="a")]


def test_repeated_push_changes_nothing(account):
    account.push_records(build_project())
    cursor = account.pull_page()["cursor"]

    reply = account.push_records(build_project())

    assert reply["superseded"] == []
    assert account.pull_page()["cursor"] == cursor


def test_duplicate_ids_in_a_batch_are_merged(account):
    newer = build_project(name="Newer", updatedAt=LATER)

    account.push_records(build_project(), newer, build_project())

    assert account.pull_records() == [newer]


def test_same_id_in_two_collections_names_two_records(account):
    records = [build_project("shared"), {**build_tombstone("shared"), "collection": "item"}]

    account.push_records(*records)

    assert account.pull_records() == records


def test_stale_write_does_not_undo_a_tombstone(account):
    account.push_records(build_tombstone())

    account.push_records(build_project())

    assert account.pull_records() == [build_tombstone()]


def test_newer_write_restores_a_deleted_record(account):
    restored = build_project(updatedAt="2025-04-01T00:00:00.000Z")
    account.push_records(build_tombstone())

    account.push_records(restored)

    assert account.pull_records() == [restored]


def test_tombstone_keeps_no_data(account):
    account.push_records(build_project(deleted=True))

    assert account.pull_records() == [build_project(deleted=True, data=None)]


def test_stamp_over_five_minutes_ahead_is_rejected(account):
    records = [
        build_project(str(minutes), updatedAt=format_instant(datetime.now(UTC) + timedelta(minutes=minutes)))
        for minutes in (4, 6)
    ]

    reply = account.push_records(*records)

    assert reply["rejected"] == [{"collection": "project", "id": "6", "code": "future_timestamp"}]


def test_users_with_the_same_record_id_never_see_each_other(client, account):
    other_account = sign_in(client)
    account.push_records(build_project(name="Private", updatedAt=LATER), build_project("second"))

    reply = other_account.push_records(build_project())

    assert reply["superseded"] == []
    assert other_account.pull_records() == [build_project()]


def test_tombstone_does_not_delete_the_record_of_another_user(client, account):
    account.push_records(build_project())

    sign_in(client).push_records(build_tombstone())

    assert account.pull_records() == [build_project()]
