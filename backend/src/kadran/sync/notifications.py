"""Carries "this user changed" between server processes through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from pydantic import PostgresDsn
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kadran.database import CONNECT_TIMEOUT_SEC, build_driver_url

logger = logging.getLogger(__name__)

CHANNEL = "user_changed"
RECONNECT_DELAY_SEC = 1


async def publish_change(session: AsyncSession, user_id: UUID) -> None:
    """Notify all processes when the open transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    """Holds this process's one LISTEN connection and sets the events of the subscribers."""

    def __init__(self, database_url: PostgresDsn) -> None:
        libpq_url = build_driver_url(database_url).set(drivername="postgresql")
        self._connection_string = libpq_url.render_as_string(hide_password=False)
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._listen_with_reconnect())
            yield
            task.cancel()

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while this process was not listening are lost.
            for user_id in self._events_by_user_id:
                self._set_events(user_id)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
