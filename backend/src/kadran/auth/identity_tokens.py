"""Verifies OpenID Connect identity tokens."""

import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey

from kadran.auth.schemas import normalize_email
from kadran.errors import ApiError

logger = logging.getLogger(__name__)

PROVIDER_TIMEOUT_SEC = 5
JWKS_CACHE_SEC = 3600
CLOCK_LEEWAY_SEC = 60

Claims = dict[str, Any]
# Returns the public key that the header of the given token names.
KeyGetter = Callable[[str], RSAPublicKey]


class InvalidIdentityTokenError(ApiError):
    status_code = 401
    code = "invalid_identity_token"


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "provider_unavailable"


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: str
    subject: str
    proven_email: str | None


@dataclass(frozen=True)
class IdentityVerifier:
    provider: str
    issuers: list[str]
    audiences: list[str]
    get_key: KeyGetter
    is_authoritative_for_email: Callable[[Claims], bool]

    def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        """Check signature, issuer, audience, expiry and nonce. Blocks while the JWKS is fetched."""
        try:
            claims = jwt.decode(
                identity_token,
                self.get_key(identity_token),
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self.audiences,
                leeway=CLOCK_LEEWAY_SEC,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, ValueError) as error:
            logger.error("JWKS of provider %s is unavailable: %s", self.provider, type(error).__name__)
            raise ProviderUnavailableError(f"The keys of provider {self.provider} are unavailable.") from None
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(f"identityToken is invalid: {type(error).__name__}.") from None
        if claims["nonce"] != nonce:
            raise InvalidIdentityTokenError("The nonce claim of identityToken differs from nonce.")
        return VerifiedIdentity(self.provider, claims["sub"], self._get_proven_email(claims))

    def _get_proven_email(self, claims: Claims) -> str | None:
        # Apple sends `email_verified` as a boolean or as a string.
        if claims.get("email_verified") in (True, "true") and self.is_authoritative_for_email(claims):
            with suppress(ValueError):
                return normalize_email(claims.get("email", ""))
        return None


def create_jwks_key_getter(jwks_url: str) -> KeyGetter:
    client = jwt.PyJWKClient(jwks_url, lifespan=JWKS_CACHE_SEC, timeout=PROVIDER_TIMEOUT_SEC)
    return lambda token: client.get_signing_key_from_jwt(token).key
