"""A client that sends nothing, or reads nothing, holds no connection open."""

import asyncio
import json

from roomwright.sharing.live import router

ACCEPT = "websocket.accept"


async def run_stalled_client(app, plan_id, hello=None):
    """Return the types that the server tried to send before it ended the connection."""
    received = asyncio.Queue()
    received.put_nowait({"type": "websocket.connect"})
    if hello is not None:
        received.put_nowait({"type": "websocket.receive", "text": json.dumps(hello)})
    sent_types = []

    async def send_to_full_buffer(message):
        sent_types.append(message["type"])
        if message["type"] != ACCEPT:
            await asyncio.Future()

    scope = {"type": "websocket", "path": f"/plans/{plan_id}/live", "headers": []}
    async with asyncio.timeout(60):
        await app(scope | {"query_string": b""}, received.get, send_to_full_buffer)
    return sent_types


def test_client_without_hello_is_dropped(app, client, owner, monkeypatch):
    monkeypatch.setattr(router, "HELLO_TIMEOUT_SECONDS", 0.01)

    assert client.portal.call(run_stalled_client, app, owner.plan_id) == [ACCEPT]


def test_client_that_does_not_read_is_dropped(app, client, owner, view_token, monkeypatch):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", 0.01)

    sent_types = client.portal.call(
        run_stalled_client, app, owner.plan_id, {"linkToken": view_token}
    )

    assert sent_types == [ACCEPT, "websocket.send"]
