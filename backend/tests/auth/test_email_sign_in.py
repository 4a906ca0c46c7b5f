from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import request_code, sign_in


def verify_code(client, email, code):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_yields_a_working_session(client, email):
    account = sign_in(client, email)

    assert client.get("/account", headers=account.headers).json() == {
        "userId": account.user_id,
        "email": email,
    }


def test_address_matches_regardless_of_case_and_spaces(client, email):
    assert sign_in(client, f"  {email.upper()} ").user_id == sign_in(client, email).user_id


def test_code_may_contain_spaces(client, email):
    code = request_code(client, email)

    assert verify_code(client, email, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "address", ["", "ada", "ada@", "a@example.com\r\nBcc: b@example.com", "a\0@example.com"]
)
def test_invalid_address_is_refused(client, address):
    response = client.post("/auth/email/request", json={"email": address, "language": "en"})

    assert response.status_code == 422
    assert response.json()["detail"].startswith("body.email:")


def test_code_is_single_use(client, email):
    code = request_code(client, email)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: verify_code(client, email, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_is_valid_for_ten_minutes(client, database, email):
    request_code(client, email)

    query = "SELECT expires_at - now() FROM email_codes WHERE email = %s"
    (remaining_time,) = database.execute(query, [email]).fetchone()

    assert remaining_time.total_seconds() == pytest.approx(600, abs=30)


def test_expired_code_is_refused(client, database, email):
    code = request_code(client, email)
    database.execute("UPDATE email_codes SET expires_at = now() WHERE email = %s", [email])

    assert verify_code(client, email, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, email, wrong_attempt_count, expected_status):
    code = request_code(client, email)
    for _ in range(wrong_attempt_count):
        verify_code(client, email, get_wrong_code(code))

    assert verify_code(client, email, code).status_code == expected_status


def test_parallel_guesses_share_the_attempt_limit(client, email):
    wrong_code = get_wrong_code(request_code(client, email))

    with ThreadPoolExecutor(12) as executor:
        responses = executor.map(lambda _: verify_code(client, email, wrong_code), range(12))

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_new_code_replaces_the_previous_one(client, email, monkeypatch):
    numbers = iter([42, 43])
    monkeypatch.setattr("kadran.auth.email_codes.secrets.randbelow", lambda _limit: next(numbers))
    request_code(client, email)
    request_code(client, email)

    assert [verify_code(client, email, code).status_code for code in ("000042", "000043")] == [400, 200]


def test_code_is_stored_hashed(client, database, email):
    code = request_code(client, email)

    (code_hash,) = database.execute("SELECT code_hash FROM email_codes WHERE email = %s", [email]).fetchone()

    assert code_hash.startswith("$argon2id$")
    assert code not in code_hash


def test_replies_do_not_reveal_whether_an_account_exists(client, email):
    def collect_replies(address):
        without_code = verify_code(client, address, "123456")
        with_wrong_code = verify_code(client, address, get_wrong_code(request_code(client, address)))
        return [(response.status_code, response.text) for response in (without_code, with_wrong_code)]

    sign_in(client, email)

    assert collect_replies(email) == collect_replies(f"unknown-{email}")
