from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from kadran.records.fields import Language
from kadran.schemas import Schema


def normalize_email(email: str) -> str:
    """Return the trimmed lower-case address with an ASCII domain. Raises ValueError if it is invalid."""
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]
OpaqueToken = Annotated[str, Field(max_length=8192, pattern=r"^[!-~]+$")]


class EmailCodeRequest(Schema):
    email: Email
    language: Language


class EmailVerifyRequest(Schema):
    email: Email
    code: Code


class IdentitySignInRequest(Schema):
    identity_token: OpaqueToken
    nonce: OpaqueToken = Field(description="The exact value passed to the provider; new for each sign-in.")


class AppleSignInRequest(IdentitySignInRequest):
    authorization_code: OpaqueToken


class SessionResponse(Schema):
    token: str
    user_id: UUID


class ProvidersResponse(Schema):
    apple: bool
    google: bool


class AccountResponse(Schema):
    user_id: UUID
    email: str | None
