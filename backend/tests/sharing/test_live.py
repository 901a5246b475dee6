"""Saves go through `client`, and sockets to a second API instance that shares only the stores."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.plan_entities import create_wall
from dev.server_processes import wait_until
from roomwright.app import create_app
from tests.plans.helpers import delete_plan, get_ids, rename_plan
from tests.sharing.helpers import (
    UNKNOWN_TOKEN,
    follow_plan,
    leave_plan,
    open_socket,
    receive_matching,
    receive_update,
    revoke_link,
)


@pytest.fixture
def settings(settings):
    """Without the periodic check, whatever arrives came through Redis."""
    return settings.model_copy(update={"live_check_interval_seconds": 10**9})


@pytest.fixture
def peer_client(client, settings, services):
    with TestClient(create_app(settings, services)) as peer_client:
        channel = f"{settings.redis_key_prefix}:plan:{uuid4()}"
        wait_until(lambda: client.app.state.redis.publish(channel, "") == 2)
        yield peer_client


def receive_presence(socket, names, viewer_count):
    return receive_matching(
        socket,
        lambda message: (
            message["type"] == "presence"
            and [participant["displayName"] for participant in message["participants"]] == names
            and message["viewerCount"] == viewer_count
        ),
    )


def test_save_is_carried_to_another_process(peer_client, owner, editor):
    with follow_plan(peer_client, owner) as socket:
        editor.save(walls=[create_wall("new")], deletedIds=["wall"])
        message = receive_update(socket)

    assert (message["type"], message["baseVersion"], message["version"]) == ("change", 1, 2)
    assert message["changes"] == owner.account.get_json(owner.url, sinceVersion=1)["changes"]


def test_save_is_not_sent_back_to_its_device(peer_client, owner):
    with follow_plan(peer_client, owner) as socket:
        owner.save(walls=[create_wall("own")])
        owner.create_peer().save(walls=[create_wall("peer")])
        changes = receive_update(socket)["changes"]

    assert get_ids(changes["walls"]) == ["peer"]
    assert changes["editors"] == [{"displayName": "Ada", "isCaller": True}]


def test_large_save_is_announced_without_its_changes(peer_client, owner, view_token):
    with follow_plan(peer_client, owner, view_token) as socket:
        owner.save(walls=[create_wall(f"wall{index}") for index in range(300)])
        message = receive_update(socket)

    assert (message["type"], message["plan"]["version"]) == ("state", 2)


def test_rename_is_announced(peer_client, owner, editor):
    with follow_plan(peer_client, editor) as socket:
        rename_plan(owner, "Loft")

        assert receive_update(socket)["plan"]["name"] == "Loft"


def test_revocation_closes_the_sockets_of_its_link(peer_client, owner, editor, edit_token):
    with (
        follow_plan(peer_client, editor) as editor_socket,
        follow_plan(peer_client, owner, edit_token) as viewer_socket,
    ):
        revoke_link(owner, edit_token)

        for socket in (editor_socket, viewer_socket):
            assert receive_update(socket) == {"type": "refusal", "code": "link_revoked"}
            assert socket.receive()["type"] == "websocket.close"


def test_deletion_closes_the_socket_of_a_viewer(peer_client, owner, view_token):
    with follow_plan(peer_client, owner, view_token) as socket:
        delete_plan(owner)

        assert receive_update(socket)["code"] == "link_revoked"


def test_leaving_closes_the_socket(peer_client, editor):
    with follow_plan(peer_client, editor) as socket:
        leave_plan(editor)

        assert receive_update(socket)["code"] == "plan_not_found"


def test_presence_lists_each_person_once_across_processes(
    client, peer_client, owner, editor, view_token
):
    with (
        follow_plan(client, editor),
        follow_plan(client, owner),
        follow_plan(client, owner, view_token),
        follow_plan(peer_client, owner) as socket,
    ):
        presence = receive_presence(socket, ["Ada", "Grace"], viewer_count=1)

    assert [participant["isOwner"] for participant in presence["participants"]] == [True, False]


def test_person_who_disconnects_leaves_the_presence(client, peer_client, owner, editor):
    with follow_plan(peer_client, owner) as socket:
        with follow_plan(client, editor):
            receive_presence(socket, ["Ada", "Grace"], viewer_count=0)

        assert len(receive_presence(socket, ["Ada"], viewer_count=0)["participants"]) == 1


def test_idle_socket_holds_no_database_connection(client, owner):
    with follow_plan(client, owner):
        assert client.app.state.engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    ("hello", "code"),
    [
        ({"accessToken": "invalid"}, "unauthenticated"),
        ({"linkToken": UNKNOWN_TOKEN}, "plan_not_found"),
        ({"linkToken": "x" * 5000}, "validation_failed"),
        ({}, "validation_failed"),
    ],
)
def test_invalid_hello_is_refused(client, owner, hello, code):
    with open_socket(client, owner.plan_id, hello) as socket:
        assert socket.receive_json() == {"type": "refusal", "code": code}


def test_second_client_message_is_refused(client, owner):
    with follow_plan(client, owner) as socket:
        socket.send_text("{}")

        assert receive_update(socket)["code"] == "validation_failed"


def test_connections_are_rate_limited(client, settings, owner, view_token):
    settings.live_connection_limit_per_address = "1/hour"

    with (
        follow_plan(client, owner),
        open_socket(client, owner.plan_id, {"linkToken": view_token}) as socket,
    ):
        assert socket.receive_json()["code"] == "rate_limited"
