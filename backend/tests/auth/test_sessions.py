import jwt
import pytest

from dev.api_client import build_project, request_code, sign_in
from kadran.auth.cleanup import delete_expired_rows
from kadran.database import Base

PROTECTED_ROUTES = [
    ("GET", "/sync"),
    ("POST", "/sync"),
    ("GET", "/account"),
    ("DELETE", "/account"),
    ("POST", "/auth/signout"),
    ("PUT", "/push/device"),
]


def get_pull_status(account):
    return account.client.get("/sync", headers=account.headers).status_code


def set_remaining_time(database, account, interval):
    query = "UPDATE sessions SET expires_at = now() + %s::interval WHERE user_id = %s"
    database.execute(query, [interval, account.user_id])


def count_rows_containing(database, text):
    return {
        table: database.execute(
            f"SELECT count(*) FROM {table} t WHERE strpos(t::text, %s) > 0", [text]
        ).fetchone()[0]
        for table in Base.metadata.tables
    }


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_needs_a_token(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff"])
def test_malformed_token_is_refused(client, header):
    assert client.get("/sync", headers={b"Authorization": header}).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    account.token = jwt.encode(claims, key, algorithm)

    assert get_pull_status(account) == 401


def test_expired_session_is_refused(account, database):
    set_remaining_time(database, account, "0 seconds")

    assert get_pull_status(account) == 401


def test_request_extends_the_session(account, database):
    set_remaining_time(database, account, "1 minute")

    account.pull_page()

    query = "SELECT expires_at - now() FROM sessions WHERE user_id = %s"
    assert database.execute(query, [account.user_id]).fetchone()[0].days >= 89


def test_sign_out_revokes_only_its_own_session(client, email):
    first, second = sign_in(client, email), sign_in(client, email)

    client.post("/auth/signout", headers=first.headers)

    assert (get_pull_status(first), get_pull_status(second)) == (401, 200)


def test_deletion_revokes_all_sessions(client, email):
    first, second = sign_in(client, email), sign_in(client, email)

    client.delete("/account", headers=first.headers)

    assert (get_pull_status(first), get_pull_status(second)) == (401, 401)


def test_deletion_erases_every_row(client, database, email):
    account = sign_in(client, email)
    account.push_records(build_project())
    identity = client.post("/dev/identity-token", json={"provider": "apple", "email": email, "nonce": "n"})
    client.post("/auth/apple", json={**identity.json(), "nonce": "n"}).raise_for_status()
    request_code(client, email)

    assert client.delete("/account", headers=account.headers).status_code == 204

    assert not any(count_rows_containing(database, account.user_id).values())
    assert not any(count_rows_containing(database, email).values())


def test_deletion_keeps_other_accounts(client, account):
    account.push_records(build_project())

    client.delete("/account", headers=sign_in(client).headers)

    assert account.pull_records() == [build_project()]


def test_signing_up_after_deletion_creates_an_empty_account(client, email):
    deleted_account = sign_in(client, email)
    deleted_account.push_records(build_project())
    client.delete("/account", headers=deleted_account.headers)

    account = sign_in(client, email)

    assert account.user_id != deleted_account.user_id
    assert account.pull_records() == []


def test_cleanup_deletes_only_expired_rows(client, database, account, email):
    expired_account = sign_in(client)
    set_remaining_time(database, expired_account, "0 seconds")
    request_code(client, email)
    database.execute("UPDATE email_codes SET expires_at = now() WHERE email = %s", [email])

    client.portal.call(delete_expired_rows, client.app.state.engine)

    assert count_rows_containing(database, email)["email_codes"] == 0
    assert count_rows_containing(database, expired_account.user_id)["sessions"] == 0
    assert get_pull_status(account) == 200
