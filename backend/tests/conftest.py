"""Fixtures on real PostgreSQL and Redis, with a database and key prefix per test process."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database, get_redis_url
from dev.outbox_mailer import OutboxMailer
from roomwright.app import create_app
from roomwright.database import create_database_engine, create_session
from roomwright.redis_client import create_redis_client
from roomwright.services import Services
from roomwright.settings import Settings
from roomwright.tables import metadata


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("roomwright_test") as url:
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine):
    """An engine on empty tables."""
    with shared_engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    return shared_engine


@pytest.fixture
def session(engine):
    """A session of the test's own: the API sees only what it commits."""
    with create_session(engine) as session:
        yield session


@pytest.fixture
def settings(engine, database_url):
    settings = Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        redis_key_prefix=f"roomwright-test-{uuid4().hex}",
        secret_key="secret-key-for-tests-0123456789abcdef",
        public_url="https://api.example.com",
    )
    yield settings
    with create_redis_client(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def services(tmp_path):
    return Services(social_providers={}, mailer=OutboxMailer(tmp_path / "outbox"))


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
