import pytest

from dev.api_client import build_project, sign_in


def get_ids(page):
    return [record["id"] for record in page["records"]]


def get_error_code(account, cursor):
    response = account.client.get("/sync", params={"since": cursor}, headers=account.headers)
    assert response.status_code == 409
    return response.json()["code"]


def test_pull_has_the_documented_fields(account):
    assert list(account.pull_page()) == ["records", "cursor", "hasMore", "serverTime"]


def test_pages_continue_from_the_cursor(account):
    account.push_records(*(build_project(record_id) for record_id in "abcd"))

    first = account.pull_page(limit=2)
    second = account.pull_page(limit=2, since=first["cursor"])

    assert (get_ids(first), first["hasMore"]) == (["a", "b"], True)
    assert (get_ids(second), second["hasMore"]) == (["c", "d"], False)


def test_page_ends_at_the_byte_limit(account, monkeypatch):
    monkeypatch.setattr("kadran.sync.service.MAX_PAGE_BYTES", 500)
    account.push_records(*(build_project(record_id) for record_id in "abcde"))

    assert get_ids(account.pull_page()) == ["a", "b"]
    assert len(account.pull_records()) == 5


def test_pull_without_changes_is_empty(account):
    account.push_records(build_project())
    cursor = account.pull_page()["cursor"]

    page = account.pull_page(since=cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_old_edit_pushed_late_reaches_a_newer_cursor(account):
    account.push_records(build_project("noon", updatedAt="2025-03-08T12:00:00.000Z"))
    cursor = account.pull_page()["cursor"]

    account.push_records(build_project("morning", updatedAt="2025-03-08T09:00:00.000Z"))

    assert get_ids(account.pull_page(since=cursor)) == ["morning"]


def test_record_edited_between_pages_is_delivered_again(account):
    account.push_records(build_project("a"), build_project("b"))
    cursor = account.pull_page(limit=1)["cursor"]

    account.push_records(build_project("a", deviceId="device-b"))

    assert get_ids(account.pull_page(since=cursor)) == ["b", "a"]


def test_epoch_rotation_invalidates_cursors(account, database):
    cursor = account.pull_page()["cursor"]

    database.execute("UPDATE users SET sync_epoch = gen_random_uuid()")

    assert get_error_code(account, cursor) == "invalid_cursor"


def test_cursor_ahead_of_the_database_is_invalid(account, database):
    account.push_records(build_project())
    cursor = account.pull_page()["cursor"]

    database.execute("UPDATE users SET revision = 0 WHERE id = %s", [account.user_id])

    assert get_error_code(account, cursor) == "invalid_cursor"


def test_cursor_of_another_user_is_invalid(client, account):
    assert get_error_code(account, sign_in(client).pull_page()["cursor"]) == "invalid_cursor"


@pytest.mark.parametrize("limit", [0, 1001, "many"])
def test_limit_outside_its_range_is_refused(client, account, limit):
    assert client.get("/sync", params={"limit": limit}, headers=account.headers).status_code == 422
