import pytest
from fastapi import Request

from dev.api_client import create_email
from kadran.auth.rate_limits import get_client_key


def request_mail(client, email):
    return client.post("/auth/email/request", json={"email": email, "language": "en"})


def test_address_limit_holds_across_clients_and_applications(create_client, email):
    clients = [create_client(codes_per_address_per_hour=2) for _ in range(3)]

    assert [request_mail(client, email).status_code for client in clients] == [204, 204, 429]


def test_client_limit_holds_across_addresses(create_client):
    client = create_client(codes_per_client_per_hour=2)

    assert [request_mail(client, create_email()).status_code for _ in range(3)] == [204, 204, 429]


def test_limited_reply_names_the_waiting_time(create_client, email):
    client = create_client(codes_per_address_per_hour=1)
    request_mail(client, email)

    response = request_mail(client, email)

    assert response.json()["code"] == "rate_limited"
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_after_its_window(create_client, database, email):
    client = create_client(codes_per_address_per_hour=1)
    request_mail(client, email)
    database.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert [request_mail(client, email).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize("path", ["/auth/email/verify", "/auth/apple", "/auth/google"])
def test_sign_in_attempts_are_limited_per_client(create_client, path):
    client = create_client(sign_ins_per_client_per_hour=1)

    assert [client.post(path, json={}).status_code for _ in range(2)] == [422, 429]


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8::5:6", "2001:db8::/64")],
)
def test_client_key_is_the_address_or_its_ipv6_network(host, expected_key):
    assert get_client_key(Request({"type": "http", "client": (host, 50000)})) == expected_key
