"""Fixtures on real PostgreSQL and Redis, with a database and key prefix per test process."""

import socket
from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.database import connect_to_server, create_temporary_database, get_redis_url
from dev.media_directory import DirectoryMediaStorage
from dev.outbox_mailer import OutboxMailer
from roomwright.accounts import passwords
from roomwright.accounts.sessions import start_session
from roomwright.ai.kinds import HANDLERS
from roomwright.ai.processors import create_job_processors
from roomwright.app import create_app
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.database import create_database_engine, create_session
from roomwright.jobs.runner import JobRunner
from roomwright.media import images
from roomwright.media.transcoder import transcode_image
from roomwright.redis_client import create_redis_client
from roomwright.services import Services
from roomwright.settings import Settings
from roomwright.tables import metadata
from tests.helpers import Account, create_test_user

pytest_plugins = ["tests.billing.store_fixtures"]


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", context)


@pytest.fixture(autouse=True)
def transcode_in_process(monkeypatch):
    """Spare each upload the start of an interpreter."""
    monkeypatch.setattr(images, "run_transcoder", transcode_image)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("roomwright_test") as url:
        # A test's rows need not survive a crash, so no commit waits for the disk.
        with connect_to_server(url) as connection:
            name = make_url(url).database
            connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def app_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def reuse_app_engine(monkeypatch, database_url, app_engine):
    """Keep connections and compiled statements, which cost more than most tests, between apps."""
    # A view with listeners of its own, whose disposal leaves the shared pool alone.
    view = app_engine.execution_options()
    view.dispose = lambda: None
    monkeypatch.setattr(
        "roomwright.app.create_database_engine",
        lambda url: view if url == database_url else create_database_engine(url),
    )


@pytest.fixture
def engine(shared_engine):
    """An engine on empty tables."""
    statements = "".join(f"DELETE FROM {table.name};" for table in metadata.sorted_tables[::-1])
    with shared_engine.begin() as connection:
        connection.exec_driver_sql(f"DO $$ BEGIN {statements} END $$")
    return shared_engine


@pytest.fixture
def session(engine):
    """A session of the test's own: the API sees only what it commits."""
    with create_session(engine) as session:
        yield session


@pytest.fixture
def settings(engine, database_url, reuse_app_engine):
    settings = Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        redis_key_prefix=f"roomwright-test-{uuid4().hex}",
        secret_key="secret-key-for-tests-0123456789abcdef",
        public_url="https://api.example.com",
        # A sweep at an arbitrary moment would race with the test's own transactions.
        job_sweep_interval_seconds=10**9,
    )
    yield settings
    with create_redis_client(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def media_storage(tmp_path, settings):
    return DirectoryMediaStorage(tmp_path / "media", settings)


@pytest.fixture
def services(tmp_path, media_storage):
    return Services(
        social_providers={},
        mailer=OutboxMailer(tmp_path / "outbox"),
        media_storage=media_storage,
        job_processors=create_job_processors(),
    )


@pytest.fixture
def app(settings, services, media_storage):
    app = create_app(settings, services)
    app.include_router(media_storage.create_router())
    return app


@pytest.fixture
def run_job(engine, settings, services):
    """Return a function that runs a queued job in this process, with `processor` if given."""

    def run(job_id, processor=None):
        processors = dict.fromkeys(HANDLERS, processor) if processor else services.job_processors
        job_services = replace(services, job_processors=processors)
        runner = JobRunner(
            engine=engine, settings=settings, services=job_services, handlers=HANDLERS
        )
        runner.run_job(UUID(str(job_id)))

    return run


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_account(client, session, settings):
    """Return a function that creates an account whose sign-in outlasts any time travel."""
    lifetimes = {"access_token_lifetime_seconds": 10**8, "refresh_token_lifetime_days": 1000}

    def create(tier=Tier.FREE):
        user = create_test_user(session)
        tokens = start_session(session, settings.model_copy(update=lifetimes), user)
        grant_tier(session, user.id, tier)
        session.commit()
        return Account(user.id, user.email, client, tokens.access_token)

    return create


@pytest.fixture
def account(create_account):
    """An account on the free tier."""
    return create_account()


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
