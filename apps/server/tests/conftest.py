"""Fixtures for every test. A domain's own fixtures are in its directory's conftest.py."""

import uuid
from datetime import UTC, datetime

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.clock import FakeClock
from dev.databases import build_database_url, create_database_if_missing, drop_database
from dev.roblox.stand_in import RobloxStandIn
from lobbylark.app import create_app
from lobbylark.context import Context
from lobbylark.database import TableModel, apply_migrations, create_database_engine
from lobbylark.roblox.client import create_roblox_client
from lobbylark.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    database_name = f"lobbylark_test_{uuid.uuid4().hex}"
    create_database_if_missing(database_name)
    yield build_database_url(database_name)
    drop_database(database_name)


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    apply_migrations(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An empty database. Commits are real, since jobs and requests use separate connections."""
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for table in reversed(TableModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock(datetime(2027, 1, 10, 12, tzinfo=UTC))


@pytest.fixture
def setting_overrides():
    """Redefine this fixture in a module or directory to change settings."""
    return {}


@pytest.fixture
def settings(database_url, tmp_path, setting_overrides):
    defaults = {
        "database_url": database_url,
        "token_secret": "t" * 32,
        "account_secret": "a" * 32,
        "image_cache_directory": tmp_path / "images",
        "roblox_polling_enabled": False,
        "roblox_request_interval_factor": 0,
    }
    return Settings.model_validate(defaults | setting_overrides)


@pytest.fixture
def roblox(clock):
    """The Roblox stand-in, with no games or items until the test adds them."""
    return RobloxStandIn(clock=clock)


@pytest.fixture
def roblox_client(settings, clock, roblox):
    transport = httpx.MockTransport(roblox.handle_request)
    return create_roblox_client(settings=settings, clock=clock, transport=transport)


@pytest.fixture
def context(settings, clock, engine, roblox_client):
    return Context(settings=settings, clock=clock, engine=engine, roblox=roblox_client)


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
