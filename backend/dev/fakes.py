"""In-memory replacements of the external services."""

import re
from collections import deque
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from functools import cache
from typing import Literal
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from kadran.auth.apple import APPLE_ISSUER, create_apple_verifier
from kadran.auth.google import GOOGLE_ISSUER, create_google_verifier
from kadran.push.gateway import PushDevice
from kadran.services import Services

CLIENT_ID = "kadran-dev"
KEY_ID = "dev-key"

Provider = Literal["apple", "google"]


class FakeMailer:
    """Prints each code and keeps the newest one per address."""

    def __init__(self) -> None:
        self.code_by_address: dict[str, str] = {}

    def send_message(self, message: EmailMessage) -> None:
        (code,) = re.findall(r"\d{6}", message["Subject"])
        self.code_by_address[str(message["To"])] = code
        print(f"Sign-in code for {message['To']}: {code}", flush=True)


class RecordingPushGateway:
    def __init__(self) -> None:
        self.devices_by_user_id: dict[UUID, dict[UUID, PushDevice]] = {}
        self.messages: deque[tuple[UUID, Mapping[str, str]]] = deque(maxlen=1000)

    async def register_device(self, user_id: UUID, session_id: UUID, device: PushDevice) -> None:
        self.devices_by_user_id.setdefault(user_id, {})[session_id] = device

    async def send_message(self, user_id: UUID, payload: Mapping[str, str]) -> None:
        self.messages.append((user_id, payload))


@cache
def get_issuer_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_identity_claims(provider: Provider, email: str, nonce: str) -> dict[str, object]:
    return {
        "iss": APPLE_ISSUER if provider == "apple" else GOOGLE_ISSUER,
        "aud": CLIENT_ID,
        "sub": f"{provider}-{email}",
        "exp": datetime.now(UTC) + timedelta(minutes=10),
        "nonce": nonce,
        "email": email,
        "email_verified": True,
    }


def sign_identity_token(claims: dict[str, object]) -> str:
    return jwt.encode(claims, get_issuer_key(), "RS256", headers={"kid": KEY_ID})


def create_fake_services() -> Services:
    def get_key(_token: str) -> rsa.RSAPublicKey:
        return get_issuer_key().public_key()

    return Services(
        mailer=FakeMailer(),
        apple_verifier=create_apple_verifier(CLIENT_ID, get_key),
        google_verifier=create_google_verifier([CLIENT_ID], get_key),
        push_gateway=RecordingPushGateway(),
    )
