"""Server configuration, read from environment variables and validated at startup."""

from typing import Annotated, Literal, Self

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    BaseModel,
    HttpUrl,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("secret", "password", "change", "example", "0123456789")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True,
        # SMTP_HOST sets `smtp.host`.
        env_nested_delimiter="_",
        env_nested_max_split=1,
        # A validation error is printed at startup and must not show a secret.
        hide_input_in_errors=True,
    )


class Settings(EnvironmentSettings):
    database_url: PostgresDsn
    session_secret: SecretStr
    session_lifetime_days: PositiveInt = 90
    codes_per_address_per_hour: PositiveInt = 5
    codes_per_client_per_hour: PositiveInt = 30
    sign_ins_per_client_per_hour: PositiveInt = 120
    storage_quota_bytes: PositiveInt = 500 * 1024 * 1024


class ProductionSettings(Settings):
    @field_validator("session_secret")
    @classmethod
    def reject_weak_secret(cls, session_secret: SecretStr) -> SecretStr:
        value = session_secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"SESSION_SECRET must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -base64 48`"
            )
        return session_secret


class SmtpSettings(BaseModel):
    host: str
    port: PositiveInt = 587
    security: Literal["starttls", "tls"] = "starttls"
    sender: NameEmail
    username: str | None = None
    password: SecretStr | None = None
    timeout_sec: PositiveFloat = 10

    @model_validator(mode="after")
    def require_both_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class AppleSettings(BaseModel):
    client_id: str
    team_id: str
    key_id: str
    private_key: SecretStr
    base_url: HttpUrl = HttpUrl("https://appleid.apple.com")

    @field_validator("private_key")
    @classmethod
    def require_elliptic_curve_key(cls, private_key: SecretStr) -> SecretStr:
        key = load_pem_private_key(private_key.get_secret_value().encode(), password=None)
        if not isinstance(key, EllipticCurvePrivateKey):
            raise ValueError("APPLE_PRIVATE_KEY must be the content of the .p8 key file")
        return private_key


class GoogleSettings(BaseModel):
    client_ids: Annotated[list[str], NoDecode]
    jwks_url: HttpUrl = HttpUrl("https://www.googleapis.com/oauth2/v3/certs")

    @field_validator("client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, client_ids: str) -> list[str]:
        return client_ids.replace(",", " ").split()


class ServiceSettings(EnvironmentSettings):
    """The external services of a production server. An identity provider without settings is off."""

    smtp: SmtpSettings
    apple: AppleSettings | None = None
    google: GoogleSettings | None = None
