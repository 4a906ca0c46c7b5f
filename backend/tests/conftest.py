from contextlib import ExitStack
from ipaddress import IPv6Address
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.api_client import create_email, sign_in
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


@pytest.fixture
def database(database_url):
    """An autocommit connection for arranging and inspecting rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def create_client(database_url):
    """Start an application with other services or settings, seen from a client address of its own."""
    with ExitStack() as stack:

        def start_client(services=None, **settings):
            app = create_dev_app(database_url, services, **settings)
            address = (str(IPv6Address(uuid4().int)), 50000)
            return stack.enter_context(TestClient(app, client=address))

        yield start_client


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def account(client):
    return sign_in(client)
