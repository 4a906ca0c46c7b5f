from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncEngine

from kadran.auth.models import EmailCode, RateLimitCounter, UserSession
from kadran.scheduler import Job


async def delete_expired_rows(engine: AsyncEngine) -> None:
    for model in (EmailCode, RateLimitCounter, UserSession):
        async with engine.begin() as connection:
            await connection.execute(delete(model).where(model.expires_at <= func.now()))


CLEANUP_JOB = Job("delete_expired_rows", timedelta(minutes=15), delete_expired_rows)
