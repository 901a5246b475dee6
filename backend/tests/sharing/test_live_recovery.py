"""What reaches a socket when no event announces it."""

from datetime import UTC, datetime, timedelta
from threading import Thread
from uuid import uuid4

import pytest
import time_machine

from dev.plan_entities import create_wall
from dev.server_processes import wait_until
from roomwright.accounts.models import User
from roomwright.accounts.sessions import revoke_user_sessions
from roomwright.app import create_app
from roomwright.redis_client import create_redis_client
from tests.sharing.helpers import follow_plan, receive_update, revoke_link
from tests.sharing.redis_proxy import POLL_INTERVAL_SECONDS, RedisProxy


@pytest.fixture
def redis_proxy(settings):
    with RedisProxy(settings.redis_url) as proxy:
        Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        yield proxy
        proxy.shutdown()


@pytest.fixture
def check_interval_seconds():
    return 0.01


@pytest.fixture
def app(settings, services, redis_proxy, check_interval_seconds):
    update = {"redis_url": redis_proxy.url, "live_check_interval_seconds": check_interval_seconds}
    return create_app(settings.model_copy(update=update), services)


def wait_for_subscriber_count(settings, expected_count):
    channel = f"{settings.redis_key_prefix}:plan:{uuid4()}"
    with create_redis_client(settings.redis_url) as redis:
        wait_until(lambda: redis.publish(channel, "") == expected_count)


def test_save_reaches_a_new_socket_while_redis_is_down(client, redis_proxy, owner, view_token):
    redis_proxy.is_available = False

    with follow_plan(client, owner, view_token) as socket:
        owner.save(walls=[create_wall("new")]).raise_for_status()

        assert receive_update(socket)["plan"]["version"] == 2


def test_link_opens_while_redis_is_down(client, redis_proxy, view_token):
    redis_proxy.is_available = False

    assert client.get(f"/shared/{view_token}").is_success


def test_revocation_closes_a_socket_while_redis_is_down(client, redis_proxy, owner, view_token):
    with follow_plan(client, owner, view_token) as socket:
        redis_proxy.is_available = False
        revoke_link(owner, view_token)

        assert receive_update(socket)["code"] == "link_revoked"


@pytest.mark.parametrize("check_interval_seconds", [10**9])
def test_first_save_after_an_outage_reaches_only_unrevoked_sockets(
    client, settings, redis_proxy, owner, editor, view_token
):
    with (
        follow_plan(client, editor) as editor_socket,
        follow_plan(client, owner, view_token) as viewer_socket,
    ):
        redis_proxy.is_available = False
        revoke_link(owner, view_token)
        wait_for_subscriber_count(settings, 0)
        redis_proxy.is_available = True
        wait_for_subscriber_count(settings, 1)

        owner.save(walls=[create_wall("new")])

        assert receive_update(editor_socket)["plan"]["version"] == 2
        assert receive_update(viewer_socket) == {"type": "refusal", "code": "link_revoked"}


def test_sign_out_closes_the_socket(client, session, owner):
    with follow_plan(client, owner) as socket:
        revoke_user_sessions(session, session.get_one(User, owner.account.id))
        session.commit()

        assert receive_update(socket)["code"] == "unauthenticated"


def test_expiry_of_the_access_token_closes_the_socket(client, owner):
    with (
        follow_plan(client, owner) as socket,
        time_machine.travel(datetime.now(UTC) + timedelta(days=2000)),
    ):
        assert receive_update(socket)["code"] == "unauthenticated"


def test_deletion_of_the_owner_closes_the_socket_of_an_editor(client, owner, editor):
    with follow_plan(client, editor) as socket:
        owner.account.request("DELETE", "/account").raise_for_status()

        assert receive_update(socket)["code"] == "plan_not_found"
