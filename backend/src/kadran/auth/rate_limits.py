"""Fixed-window request counters in the database, shared by all server processes."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil

from fastapi import Request
from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.hashing import compute_keyed_hash
from kadran.auth.models import RateLimitCounter
from kadran.errors import ApiError
from kadran.settings import Settings


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


def get_client_key(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls entirely."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_request(session: AsyncSession, key_hash: str, window: timedelta) -> tuple[int, timedelta]:
    """Commit one request; return the count in the current window and the window's remaining time."""
    has_expired = RateLimitCounter.expires_at <= func.now()
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=1, expires_at=func.now() + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((has_expired, func.now() + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )
    request_count, expires_at, now = (await session.execute(statement)).one()
    await session.commit()
    return request_count, expires_at - now


async def enforce_hourly_limit(
    session: AsyncSession, settings: Settings, scope: str, key: str, limit: int
) -> None:
    key_hash = compute_keyed_hash(settings, scope, key)
    request_count, remaining_time = await count_request(session, key_hash, timedelta(hours=1))
    if request_count > limit:
        retry_after_sec = ceil(remaining_time.total_seconds())
        raise RateLimitError(
            f"Limit of {limit} {scope} per hour exceeded.", headers={"Retry-After": str(retry_after_sec)}
        )
