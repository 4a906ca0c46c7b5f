"""Issues and redeems six-digit sign-in codes."""

import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from passlib.hash import argon2  # type: ignore[import-untyped]
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.auth.hashing import compute_keyed_hash
from kadran.auth.mail import Mailer, build_code_message
from kadran.auth.models import EmailCode
from kadran.errors import ApiError
from kadran.records.fields import Language
from kadran.settings import Settings

CODE_LIFETIME_MIN = 10
MAX_ATTEMPT_COUNT = 5

# 19 MiB per hash, so that a full thread pool stays below 1 GB.
code_hasher = argon2.using(memory_cost=19 * 1024, rounds=2, parallelism=1)


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"

    def __init__(self) -> None:
        super().__init__(f"No unused, unexpired code with fewer than {MAX_ATTEMPT_COUNT} attempts exists.")


async def send_code(
    session: AsyncSession, settings: Settings, mailer: Mailer, email: str, language: Language
) -> None:
    """Mail a new code. It replaces the previous one only after the mail was accepted."""
    code = f"{secrets.randbelow(1_000_000):06}"
    code_hash = await run_in_threadpool(code_hasher.hash, compute_keyed_hash(settings, "code", email, code))
    await run_in_threadpool(mailer.send_message, build_code_message(email, language, code, CODE_LIFETIME_MIN))
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MIN),
    }
    await session.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    await session.commit()


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Delete the matching code in the open transaction, or raise."""
    # The attempt is committed before the comparison, so that parallel guesses cannot exceed the limit.
    code_hash = await session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.expires_at > func.now(),
            EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    await session.commit()
    if code_hash is None:
        raise CodeExpiredError
    keyed_code = compute_keyed_hash(settings, "code", email, code)
    if not await run_in_threadpool(code_hasher.verify, keyed_code, code_hash):
        raise InvalidCodeError("The code does not match.")
    deletion = delete(EmailCode).where(EmailCode.email == email, EmailCode.code_hash == code_hash)
    if await session.scalar(deletion.returning(EmailCode.email)) is None:
        raise CodeExpiredError
