"""A Redis that accepts connections and never answers."""

import socket

import pytest

from dev.plan_entities import create_wall
from roomwright import rate_limits, redis_client
from roomwright.billing.tiers import Tier
from tests.helpers import get_error
from tests.media.helpers import request_upload
from tests.plans.helpers import create_plan
from tests.sharing.helpers import create_link, follow_plan, receive_update


@pytest.fixture
def silent_listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def settings(settings, silent_listener, monkeypatch):
    monkeypatch.setattr(redis_client, "REDIS_TIMEOUT_SECONDS", 0.05)
    redis_url = f"redis://127.0.0.1:{silent_listener.getsockname()[1]}/0"
    return settings.model_copy(update={"redis_url": redis_url, "live_check_interval_seconds": 0.01})


@pytest.fixture
def owner(create_account):
    return create_plan(create_account(Tier.STARTER), walls=[create_wall()])


@pytest.fixture
def get_redis_call_count(app, monkeypatch):
    calls = []
    pool = app.state.redis.connection_pool
    get_connection = pool.get_connection
    monkeypatch.setattr(pool, "get_connection", lambda: calls.append(None) or get_connection())
    return calls.__len__


def test_save_reaches_a_viewer(client, owner):
    with follow_plan(client, owner, create_link(owner, "view")) as viewer_socket:
        owner.save(walls=[create_wall("new")]).raise_for_status()

        assert receive_update(viewer_socket)["plan"]["version"] == 2


def test_catalog_stays_open(client):
    assert client.get("/catalog/products").status_code == 200


def test_health_names_redis(client):
    assert client.get("/health").json()["fields"] == {"redis": "unreachable"}


def test_only_the_first_limited_request_waits_for_redis(account, get_redis_call_count, monkeypatch):
    monkeypatch.setattr(rate_limits, "CIRCUIT_OPEN_SECONDS", 10**9)

    errors = {get_error(request_upload(account, 1)) for _ in range(3)}

    assert errors == {(503, "service_unavailable")}
    assert get_redis_call_count() == 1


def test_redis_is_tried_again_after_the_open_interval(account, get_redis_call_count, monkeypatch):
    monkeypatch.setattr(rate_limits, "CIRCUIT_OPEN_SECONDS", 0)

    for _ in range(2):
        request_upload(account, 1)

    assert get_redis_call_count() == 2
