import runpy
import secrets

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.api_client import build_project, sign_in
from dev.app import DEV_DEFAULTS


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SESSION_SECRET", secrets.token_urlsafe(48))
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    monkeypatch.setenv("SMTP_SENDER", "Kadran <sign-in@example.com>")


def load_app():
    return runpy.run_module("kadran.main")["app"]


@pytest.mark.parametrize(
    "secret",
    [
        "",
        "Zk3v9Qw1",
        "ab" * 32,
        "please-change-me-to-something-long-and-random",
        DEV_DEFAULTS["session_secret"],
    ],
)
def test_missing_or_weak_secret_is_refused(monkeypatch, secret):
    monkeypatch.setenv("SESSION_SECRET", secret)

    with pytest.raises(ValidationError, match="session_secret"):
        load_app()


def test_startup_error_shows_no_secret(monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "Zk3v9Qw1")

    with pytest.raises(ValidationError, match="SMTP_USERNAME") as raised:
        load_app()

    assert "Zk3v9Qw1" not in str(raised.value)


def test_missing_smtp_host_is_refused(monkeypatch):
    monkeypatch.delenv("SMTP_HOST")

    with pytest.raises(ValidationError, match=r"smtp\.host"):
        load_app()


def test_incomplete_apple_settings_are_refused(monkeypatch):
    monkeypatch.setenv("APPLE_CLIENT_ID", "com.example.kadran")

    with pytest.raises(ValidationError, match=r"apple\.private_key"):
        load_app()


def test_environment_turns_a_provider_on(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client,ios-client")
    monkeypatch.setenv("APPLE_CLIENT_ID", "")

    assert TestClient(load_app()).get("/auth/providers").json() == {"apple": False, "google": True}


def test_has_no_test_login():
    client = TestClient(load_app())

    assert client.get("/dev/mail").status_code == 404
    assert client.post("/dev/identity-token").status_code == 404


def test_syncs_without_a_push_gateway(client):
    account = sign_in(client)

    with TestClient(load_app()) as account.client:
        account.push_records(build_project())

        assert account.pull_records() == [build_project()]
