"""Mail through a real SMTP server: the npm package smtp-server."""

import json
import re
import socket
import subprocess
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from email import message_from_string, policy
from ipaddress import ip_address
from pathlib import Path

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from kadran.services import create_services
from kadran.settings import ServiceSettings


@pytest.fixture
def pem_path(tmp_path, monkeypatch):
    """A trusted self-signed certificate for 127.0.0.1, with its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "smtp.pem"
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


@pytest.fixture
def start_smtp_server(pem_path):
    """Return the server's port and a function that reads the next delivery."""
    with ExitStack() as stack:

        def start_process(security="starttls"):
            command = ["node", Path(__file__).with_name("smtp_server.mjs"), security, pem_path]
            process = stack.enter_context(subprocess.Popen(command, stdout=subprocess.PIPE))
            stack.callback(process.kill)
            return int(process.stdout.readline()), lambda: json.loads(process.stdout.readline())

        yield start_process


@pytest.fixture
def request_mail(create_client):
    def send_request(port, email, language="en", **overrides):
        smtp = {
            "host": "127.0.0.1",
            "port": port,
            "sender": "Kadran <sign-in@example.com>",
            "username": "kadran",
            "password": "smtp-password",
            **overrides,
        }
        client = create_client(create_services(ServiceSettings(smtp=smtp)))
        return client.post("/auth/email/request", json={"email": email, "language": language})

    return send_request


def parse_message(delivery):
    return message_from_string(delivery["message"], policy=policy.default)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_code_delivered_over_tls_signs_in(start_smtp_server, request_mail, client, email, security):
    port, read_delivery = start_smtp_server(security)

    assert request_mail(port, email, security=security).status_code == 204

    delivery = read_delivery()
    (code,) = re.findall(r"\d{6}", parse_message(delivery).get_content())
    assert (delivery["isEncrypted"], delivery["recipients"]) == (True, [email])
    assert client.post("/auth/email/verify", json={"email": email, "code": code}).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [
        ("de", "Kadran-Anmeldecode", "10 Minuten gültig"),
        ("en", "Kadran sign-in code", "valid for 10 minutes"),
        ("tr", "Kadran giriş kodun", "10 dakika geçerli"),
    ],
)
def test_mail_is_in_the_users_language(
    start_smtp_server, request_mail, email, language, expected_subject, expected_text
):
    port, read_delivery = start_smtp_server()

    request_mail(port, email, language).raise_for_status()

    message = parse_message(read_delivery())
    assert expected_subject in message["Subject"]
    assert expected_text in message.get_content()


def test_server_without_starttls_gets_no_mail(start_smtp_server, request_mail, email):
    port, _ = start_smtp_server("plaintext")

    assert request_mail(port, email).json()["code"] == "mail_unavailable"


def test_server_with_an_untrusted_certificate_gets_no_mail(
    start_smtp_server, request_mail, email, monkeypatch
):
    port, _ = start_smtp_server()
    monkeypatch.delenv("SSL_CERT_FILE")

    assert request_mail(port, email).json()["code"] == "mail_unavailable"


def test_wrong_password_is_reported_as_unavailable(start_smtp_server, request_mail, email):
    port, _ = start_smtp_server()

    assert request_mail(port, email, password="wrong").json()["code"] == "mail_unavailable"


def test_refused_recipient_is_reported_and_not_logged(start_smtp_server, request_mail, email, caplog):
    port, _ = start_smtp_server()

    assert request_mail(port, f"unknown-{email}").json()["code"] == "address_refused"
    assert "SMTPRecipientsRefused" in caplog.text
    assert email not in caplog.text


def test_unresponsive_server_times_out(request_mail, email):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        response = request_mail(listener.getsockname()[1], email, timeout_sec=0.2)

    assert response.json()["code"] == "mail_unavailable"
