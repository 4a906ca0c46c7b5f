"""Session tokens. A token names a row of `sessions`, which alone decides on expiry and revocation."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.models import User, UserSession
from kadran.auth.schemas import SessionResponse
from kadran.database import DatabaseSession
from kadran.dependencies import AppSettings
from kadran.errors import ApiError
from kadran.settings import Settings

TOKEN_ALGORITHM = "HS256"
# Limits the sliding expiry to one write per session and interval.
RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_SESSION = (
    select(UserSession.expires_at, User.id, User.email, User.sync_epoch, User.revision)
    .join(User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now())
)


class InvalidSessionError(ApiError):
    status_code = 401
    code = "invalid_session"

    def __init__(self) -> None:
        super().__init__(
            "The bearer token is missing, invalid, expired or revoked.", {"WWW-Authenticate": "Bearer"}
        )


@dataclass(frozen=True)
class AuthenticatedUser:
    """The user's row as it was when the token was checked."""

    session_id: UUID
    id: UUID
    email: str | None
    sync_epoch: UUID
    revision: int


def compute_expiry(settings: Settings) -> datetime:
    return datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)


async def start_session(session: AsyncSession, settings: Settings, user_id: UUID) -> SessionResponse:
    """Create a session and commit the open transaction."""
    user_session = UserSession(user_id=user_id, expires_at=compute_expiry(settings))
    session.add(user_session)
    await session.commit()
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    token = jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)
    return SessionResponse(token=token, user_id=user_id)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> AuthenticatedUser:
    """Resolve `token` and extend its session, or raise InvalidSessionError."""
    try:
        claims = jwt.decode(token, settings.session_secret.get_secret_value(), [TOKEN_ALGORITHM])
        session_id = UUID(claims["sid"])
    except (jwt.InvalidTokenError, KeyError, ValueError):
        raise InvalidSessionError from None
    row = (await session.execute(SELECT_SESSION, {"session_id": session_id})).one_or_none()
    if row is None:
        raise InvalidSessionError
    renewed_expiry = compute_expiry(settings)
    if renewed_expiry - row.expires_at > RENEWAL_INTERVAL:
        renewal = update(UserSession).where(UserSession.id == session_id).values(expires_at=renewed_expiry)
        await session.execute(renewal)
        await session.commit()
    return AuthenticatedUser(session_id, row.id, row.email, row.sync_epoch, row.revision)


async def authenticate_request(
    session: DatabaseSession,
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AuthenticatedUser:
    if credentials is None:
        raise InvalidSessionError
    return await authenticate_token(session, settings, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_request)]
