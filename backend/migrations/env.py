"""Alembic environment. The URL comes from the `database_url` attribute, else from DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing a model registers its table. The app imports all but the one that sync uses through SQL text.
import kadran.app
import kadran.sync.models  # noqa: F401
from kadran.database import Base, build_driver_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
