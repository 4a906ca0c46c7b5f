"""Sign in with Apple: token verification, and the revocation that account deletion requires."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx
import jwt

from kadran.auth.identity_tokens import PROVIDER_TIMEOUT_SEC, IdentityVerifier, KeyGetter
from kadran.settings import AppleSettings

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"


def create_apple_verifier(client_id: str, get_key: KeyGetter) -> IdentityVerifier:
    return IdentityVerifier(
        provider="apple",
        issuers=[APPLE_ISSUER],
        audiences=[client_id],
        get_key=get_key,
        is_authoritative_for_email=lambda _claims: True,
    )


class AppleTokenApi(Protocol):
    """Neither call raises: an outage at Apple must not block sign-in or account deletion."""

    async def exchange_code(self, authorization_code: str) -> str | None:
        """Return the refresh token, or None on failure."""

    async def revoke_token(self, refresh_token: str) -> None: ...


@dataclass(frozen=True)
class AppleTokenClient:
    settings: AppleSettings

    async def exchange_code(self, authorization_code: str) -> str | None:
        try:
            response = await self._post_form(
                "/auth/token", code=authorization_code, grant_type="authorization_code"
            )
            return str(response.json()["refresh_token"])
        except (httpx.HTTPError, ValueError, KeyError) as error:
            logger.error("Apple authorization code exchange failed: %r", error)
            return None

    async def revoke_token(self, refresh_token: str) -> None:
        try:
            await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")
        except httpx.HTTPError as error:
            logger.error("Apple token revocation failed: %r", error)

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        form = {"client_id": self.settings.client_id, "client_secret": self._sign_client_secret(), **fields}
        base_url = str(self.settings.base_url)
        async with httpx.AsyncClient(base_url=base_url, timeout=PROVIDER_TIMEOUT_SEC) as client:
            return (await client.post(path, data=form)).raise_for_status()

    def _sign_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.settings.team_id,
            "sub": self.settings.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + timedelta(minutes=5),
        }
        private_key = self.settings.private_key.get_secret_value()
        return jwt.encode(claims, private_key, "ES256", headers={"kid": self.settings.key_id})
