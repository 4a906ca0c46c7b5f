"""Test logins for the preview and for automated tests."""

from fastapi import APIRouter, HTTPException, Request

from dev.fakes import FakeMailer, Provider, build_identity_claims, sign_identity_token
from kadran.auth.schemas import Email
from kadran.schemas import Schema

router = APIRouter(prefix="/dev", tags=["dev"])


class IdentityTokenRequest(Schema):
    provider: Provider
    email: Email
    nonce: str


@router.get("/mail")
async def get_newest_code(to: Email, request: Request) -> dict[str, str]:
    mailer: FakeMailer = request.app.state.services.mailer
    if to not in mailer.code_by_address:
        raise HTTPException(404, f"No mail was sent to {to}.")
    return {"code": mailer.code_by_address[to]}


@router.post("/identity-token")
async def issue_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
    """Return what the phone's Apple or Google sign-in sheet would return."""
    claims = build_identity_claims(body.provider, body.email, body.nonce)
    return {"identityToken": sign_identity_token(claims), "authorizationCode": "dev-authorization-code"}
