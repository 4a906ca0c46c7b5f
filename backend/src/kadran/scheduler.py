"""Periodic jobs. Every process schedules them; a PostgreSQL advisory lock prevents concurrent runs."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler  # type: ignore[import-untyped]
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine


@dataclass(frozen=True)
class Job:
    """`name` identifies the advisory lock. `run` must be idempotent: processes run it in turn."""

    name: str
    interval: timedelta
    run: Callable[[AsyncEngine], Awaitable[None]]
    runs_at_startup: bool = False


async def run_with_advisory_lock(engine: AsyncEngine, job: Job) -> None:
    """Run `job`, or skip it while another connection holds its lock."""
    async with engine.begin() as connection:
        lock_key = func.hashtextextended(job.name, 0)
        if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await job.run(engine)


def start_scheduler(engine: AsyncEngine, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_with_advisory_lock,
            "interval",
            args=(engine, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC) + (timedelta() if job.runs_at_startup else job.interval),
        )
    scheduler.start()
    return scheduler
