"""The SQLAlchemy engine, the declarative base and the per-request session."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import PostgresDsn
from sqlalchemy import URL, DateTime, MetaData, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SEC = 3


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True)}


def build_driver_url(database_url: PostgresDsn | str) -> URL:
    """Select psycopg 3 for a `postgres://` or `postgresql://` URL."""
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: PostgresDsn) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_pre_ping=True,
        # Bound parameters hold user data and must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(connection.app.state.engine, expire_on_commit=False) as session:
        yield session


# The function scope returns the connection to the pool before the response is sent to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
