from contextlib import ExitStack
from ipaddress import IPv6Address
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.api_client import create_email, sign_in
from dev.app import create_dev_app
from dev.database import (
    create_temporary_database,
)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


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
