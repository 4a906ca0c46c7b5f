from datetime import timedelta

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.accounts import find_or_create_user, find_or_link_identity
from kadran.auth.email_codes import CodeExpiredError, InvalidCodeError, redeem_code, send_code
from kadran.auth.hashing import compute_keyed_hash
from kadran.auth.identity_tokens import (
    IdentityVerifier,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from kadran.auth.mail import AddressRefusedError, MailUnavailableError
from kadran.auth.models import UserSession
from kadran.auth.rate_limits import RateLimitError, count_request, enforce_hourly_limit, get_client_key
from kadran.auth.schemas import (
    AppleSignInRequest,
    EmailCodeRequest,
    EmailVerifyRequest,
    IdentitySignInRequest,
    ProvidersResponse,
    SessionResponse,
)
from kadran.auth.sessions import CurrentUser, InvalidSessionError, start_session
from kadran.database import DatabaseSession
from kadran.dependencies import AppServices, AppSettings
from kadran.errors import ApiError, describe_errors
from kadran.settings import Settings
from kadran.sync.notifications import publish_change

# Longer than any identity token is valid.
NONCE_RETENTION = timedelta(days=2)

router = APIRouter(prefix="/auth", tags=["auth"])


class ProviderNotConfiguredError(ApiError):
    status_code = 404
    code = "provider_not_configured"


IDENTITY_ERRORS = describe_errors(
    InvalidIdentityTokenError, ProviderNotConfiguredError, RateLimitError, ProviderUnavailableError
)


async def limit_sign_ins(request: Request, session: DatabaseSession, settings: AppSettings) -> None:
    limit = settings.sign_ins_per_client_per_hour
    await enforce_hourly_limit(session, settings, "sign-ins per client", get_client_key(request), limit)


async def redeem_identity_token(
    session: AsyncSession, settings: Settings, verifier: IdentityVerifier | None, body: IdentitySignInRequest
) -> VerifiedIdentity:
    """Verify the token and use up its nonce, so that it cannot be replayed."""
    if verifier is None:
        raise ProviderNotConfiguredError("This server has no settings for the provider.")
    verified = await run_in_threadpool(verifier.verify_token, body.identity_token, body.nonce)
    nonce_hash = compute_keyed_hash(settings, "nonce", verified.provider, verified.subject, body.nonce)
    use_count, _ = await count_request(session, nonce_hash, NONCE_RETENTION)
    if use_count > 1:
        raise InvalidIdentityTokenError("nonce was already used.")
    return verified


@router.get("/providers")
async def get_providers(services: AppServices) -> ProvidersResponse:
    """Report which identity providers this server accepts."""
    return ProvidersResponse(
        apple=services.apple_verifier is not None, google=services.google_verifier is not None
    )


@router.post(
    "/email/request",
    status_code=204,
    responses=describe_errors(AddressRefusedError, RateLimitError, MailUnavailableError),
)
async def request_email_code(
    body: EmailCodeRequest,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
) -> None:
    """Mail a sign-in code. The reply does not depend on whether an account exists."""
    for scope, key, limit in (
        ("codes per client", get_client_key(request), settings.codes_per_client_per_hour),
        ("codes per address", body.email, settings.codes_per_address_per_hour),
    ):
        await enforce_hourly_limit(session, settings, scope, key, limit)
    await send_code(session, settings, services.mailer, body.email, body.language)


@router.post(
    "/email/verify",
    dependencies=[Depends(limit_sign_ins)],
    responses=describe_errors(InvalidCodeError, CodeExpiredError, RateLimitError),
)
async def verify_email_code(
    body: EmailVerifyRequest, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    await redeem_code(session, settings, body.email, body.code)
    return await start_session(session, settings, await find_or_create_user(session, body.email))


@router.post("/apple", dependencies=[Depends(limit_sign_ins)], responses=IDENTITY_ERRORS)
async def sign_in_with_apple(
    body: AppleSignInRequest, session: DatabaseSession, settings: AppSettings, services: AppServices
) -> SessionResponse:
    verified = await redeem_identity_token(session, settings, services.apple_verifier, body)
    token_api = services.apple_token_api
    refresh_token = await token_api.exchange_code(body.authorization_code) if token_api else None
    identity = await find_or_link_identity(session, verified)
    identity.refresh_token = refresh_token or identity.refresh_token
    return await start_session(session, settings, identity.user_id)


@router.post("/google", dependencies=[Depends(limit_sign_ins)], responses=IDENTITY_ERRORS)
async def sign_in_with_google(
    body: IdentitySignInRequest, session: DatabaseSession, settings: AppSettings, services: AppServices
) -> SessionResponse:
    verified = await redeem_identity_token(session, settings, services.google_verifier, body)
    identity = await find_or_link_identity(session, verified)
    return await start_session(session, settings, identity.user_id)


@router.post("/signout", status_code=204, responses=describe_errors(InvalidSessionError))
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke this session. The user's other sessions stay valid."""
    await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    await publish_change(session, user.id)
    await session.commit()
