"""Development entry point: `python -m dev`. Honours PORT and DATABASE_URL."""

import os
import sys

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.database import apply_migrations, create_database_if_missing, get_database_url
from dev.feeds.server import serve_dev_feeds


def main() -> None:
    database_url = get_database_url()
    try:
        create_database_if_missing(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)}; start it or set DATABASE_URL: {reason}")
    apply_migrations(database_url)
    port = int(os.environ.get("PORT", "8000"))
    with serve_dev_feeds(database_url) as feeds:
        # All interfaces, so that a phone on the same network can connect.
        uvicorn.run(create_dev_app(database_url, feeds=feeds), host="0.0.0.0", port=port)


main()
