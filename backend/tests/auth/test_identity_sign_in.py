"""Apple and Google sign-in with the production services, against a provider on loopback."""

import json
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from dev.api_client import sign_in
from dev.fakes import (
    CLIENT_ID,
    KEY_ID,
    FakeMailer,
    build_identity_claims,
    get_issuer_key,
    sign_identity_token,
)
from kadran.auth.apple import APPLE_ISSUER
from kadran.services import Services, create_services
from kadran.settings import ServiceSettings

APPLE_KEY = ec.generate_private_key(ec.SECP256R1())

each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.jwks_request_count += 1
        jwk = RSAAlgorithm.to_jwk(get_issuer_key().public_key(), as_dict=True)
        self.send_json({"keys": [{**jwk, "kid": KEY_ID}]})

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.form_by_path[self.path] = dict(parse_qsl(body))
        self.send_json({"refresh_token": "apple-refresh-token"})

    def send_json(self, body):
        self.send_response(500 if self.path in self.server.failing_paths else 200)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def provider_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.jwks_request_count, server.form_by_path, server.failing_paths = 0, {}, []
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture(name="client")
def create_provider_client(create_client, provider_server):
    base_url = f"http://127.0.0.1:{provider_server.server_port}"
    settings = ServiceSettings(
        smtp={"host": "smtp.invalid", "sender": "sign-in@example.com"},
        google={"client_ids": f"web-client, {CLIENT_ID}", "jwks_url": f"{base_url}/auth/keys"},
        apple={
            "client_id": CLIENT_ID,
            "team_id": "TEAM",
            "key_id": "KEY",
            "private_key": APPLE_KEY.private_bytes(
                Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
            ).decode(),
            "base_url": base_url,
        },
    )
    services = create_services(settings)
    services.mailer = FakeMailer()
    return create_client(services)


def post_token(client, provider, identity_token, nonce):
    extra_fields = {"authorizationCode": "apple-code"} if provider == "apple" else {}
    return client.post(
        f"/auth/{provider}", json={"identityToken": identity_token, "nonce": nonce, **extra_fields}
    )


def post_claims(client, provider, address, **overrides):
    """An override of None removes the claim."""
    nonce = uuid4().hex
    claims = {**build_identity_claims(provider, address, nonce), **overrides}
    token = sign_identity_token({name: value for name, value in claims.items() if value is not None})
    return post_token(client, provider, token, nonce)


def delete_account(client, sign_in_response):
    return client.delete("/account", headers={"Authorization": f"Bearer {sign_in_response.json()['token']}"})


@each_provider
def test_subject_identifies_the_account(client, provider, email):
    first = post_claims(client, provider, email)
    second = post_claims(client, provider, email, email=None)

    assert first.json()["userId"] == second.json()["userId"]


@each_provider
@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://issuer.invalid"},
        {"aud": "another-app"},
        {"exp": datetime.now(UTC) - timedelta(minutes=2)},
        {"exp": None},
        {"sub": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
)
def test_token_with_a_wrong_claim_is_refused(client, provider, email, overrides):
    response = post_claims(client, provider, email, **overrides)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        (rsa.generate_private_key(65537, 2048), "RS256", KEY_ID),
        (get_issuer_key(), "RS256", "unknown-key"),
        ("k" * 32, "HS256", KEY_ID),
        (None, "none", KEY_ID),
    ],
)
def test_token_with_a_wrong_signature_is_refused(client, email, key, algorithm, key_id):
    token = jwt.encode(build_identity_claims("google", email, "n"), key, algorithm, headers={"kid": key_id})

    assert post_token(client, "google", token, "n").status_code == 401


def test_text_that_is_no_token_is_refused(client):
    assert post_token(client, "google", "a.b.c", "n").status_code == 401


@each_provider
def test_token_cannot_be_replayed(client, provider, email):
    token = sign_identity_token(build_identity_claims(provider, email, "n"))

    assert [post_token(client, provider, token, "n").status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize(
    ("provider", "domain", "claims", "is_linked"),
    [
        ("apple", "example.com", {"email_verified": True}, True),
        ("apple", "example.com", {"email_verified": "true"}, True),
        ("apple", "example.com", {"email_verified": "false"}, False),
        ("apple", "example.com", {"email_verified": None}, False),
        ("google", "gmail.com", {}, True),
        ("google", "gmail.com", {"email_verified": False}, False),
        ("google", "example.com", {"hd": "example.com"}, True),
        ("google", "example.com", {}, False),
    ],
)
def test_identity_joins_an_account_only_on_a_proven_address(client, provider, domain, claims, is_linked):
    address = f"{uuid4().hex}@{domain}"
    account = sign_in(client, address)

    response = post_claims(client, provider, address.upper(), **claims)

    assert (response.json()["userId"] == account.user_id) is is_linked


def test_unproven_address_does_not_capture_its_owners_later_sign_in(client, email):
    response = post_claims(client, "google", email)

    assert sign_in(client, email).user_id != response.json()["userId"]


def test_jwks_is_cached(client, provider_server, email):
    for _ in range(3):
        post_claims(client, "google", email).raise_for_status()

    assert provider_server.jwks_request_count == 1


def test_jwks_outage_is_reported_as_unavailable(client, provider_server, email):
    provider_server.failing_paths = ["/auth/keys"]

    response = post_claims(client, "google", email)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_deletion_revokes_the_apple_token(client, provider_server, email):
    delete_account(client, post_claims(client, "apple", email))

    form = provider_server.form_by_path["/auth/revoke"]
    claims = jwt.decode(form["client_secret"], APPLE_KEY.public_key(), ["ES256"], audience=APPLE_ISSUER)
    assert provider_server.form_by_path["/auth/token"]["code"] == "apple-code"
    assert (form["token"], claims["iss"], claims["sub"]) == ("apple-refresh-token", "TEAM", CLIENT_ID)


@pytest.mark.parametrize("failing_path", ["/auth/token", "/auth/revoke"])
def test_apple_outage_blocks_neither_sign_in_nor_deletion(client, provider_server, email, failing_path):
    provider_server.failing_paths = [failing_path]

    assert delete_account(client, post_claims(client, "apple", email)).status_code == 204


def test_configured_providers_are_listed(client):
    assert client.get("/auth/providers").json() == {"apple": True, "google": True}


@each_provider
def test_provider_without_settings_is_off(create_client, provider, email):
    client = create_client(Services(FakeMailer()))

    assert client.get("/auth/providers").json()[provider] is False
    assert post_claims(client, provider, email).json()["code"] == "provider_not_configured"
