"""Creates and migrates development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from kadran.database import CONNECT_TIMEOUT_SEC, build_driver_url

# Without a user name, libpq connects as the operating-system user.
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/kadran"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_maintenance_engine(database_url: str) -> Engine:
    return create_engine(
        build_driver_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )


def create_database_if_missing(database_url: str) -> None:
    name = str(build_driver_url(database_url).database)
    with create_maintenance_engine(database_url).connect() as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def drop_database(database_url: str) -> None:
    name = str(build_driver_url(database_url).database)
    with create_maintenance_engine(database_url).connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    pyproject_path = Path(__file__).parent.parent / "pyproject.toml"
    return Config(toml_file=pyproject_path, attributes={"database_url": database_url})


def apply_migrations(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the server that DATABASE_URL names, then drop it."""
    url = make_url(get_database_url()).set(database=f"kadran_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        apply_migrations(database_url)
        yield database_url
    finally:
        drop_database(database_url)
