from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.database import apply_migrations, create_database_if_missing, drop_database, get_database_url


@pytest.fixture(scope="session")
def database_url():
    """A new migrated database on the server that DATABASE_URL names."""
    url = make_url(get_database_url()).set(database=f"kadran_test_{uuid4().hex}")
    rendered_url = url.render_as_string(hide_password=False)
    create_database_if_missing(rendered_url)
    apply_migrations(rendered_url)
    yield rendered_url
    drop_database(rendered_url)


@pytest.fixture
def client(database_url):
    with TestClient(create_dev_app(database_url)) as test_client:
        yield test_client
