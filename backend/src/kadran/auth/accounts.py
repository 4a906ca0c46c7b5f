"""Finds, creates and deletes users. The caller commits."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.identity_tokens import VerifiedIdentity
from kadran.auth.models import EmailCode, Identity, User


async def find_or_create_user(session: AsyncSession, proven_email: str | None) -> UUID:
    """Return the id of the user with `proven_email`. None always creates a user."""
    # The no-op update makes RETURNING yield the existing row, also one that was inserted concurrently.
    statement = (
        insert(User)
        .values(email=proven_email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": proven_email})
        .returning(User.id)
    )
    return (await session.scalars(statement)).one()


async def find_or_link_identity(session: AsyncSession, verified: VerifiedIdentity) -> Identity:
    # Serializes concurrent first sign-ins of one identity.
    lock_key = func.hashtextextended(f"{verified.provider}:{verified.subject}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    identity = await session.get(Identity, (verified.provider, verified.subject))
    if identity is None:
        user_id = await find_or_create_user(session, verified.proven_email)
        identity = Identity(provider=verified.provider, subject=verified.subject, user_id=user_id)
        session.add(identity)
    return identity


async def delete_user(session: AsyncSession, user_id: UUID) -> list[str]:
    """Delete the user and, by cascade, all dependent rows. Return the Apple refresh tokens to revoke."""
    refresh_tokens = await session.scalars(select(Identity.refresh_token).where(Identity.user_id == user_id))
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await session.execute(delete(EmailCode).where(EmailCode.email == email))
    await session.execute(delete(User).where(User.id == user_id))
    return [token for token in refresh_tokens if token]
