import logging
import secrets
from threading import Thread

import httpx2
import pytest
import uvicorn

from dev.server_processes import wait_until
from roomwright.log_redaction import redact_url

TOKEN = secrets.token_urlsafe(24)
PLAN_URL = "/plans/0b337bc0-1111-4222-8333-444455556666/links"


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        (f"/shared/{TOKEN}/join", "/shared/[redacted]/join"),
        (f"/S/{TOKEN[:-1]}", "/S/[redacted]"),
        (f"/ar/{TOKEN}.{TOKEN}.{TOKEN}/model.glb", "/ar/[redacted]/model.glb"),
        (f"/reset-password?token={TOKEN}", "/reset-password?[redacted]"),
        (PLAN_URL, PLAN_URL),
    ],
)
def test_only_secrets_are_redacted(url, expected):
    assert redact_url(url) == expected


def test_request_log_of_uvicorn_holds_no_token(app, caplog):
    caplog.set_level(logging.INFO, "uvicorn")
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None))
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        port = server.servers[0].sockets[0].getsockname()[1]
        httpx2.get(f"http://127.0.0.1:{port}/s/{TOKEN}", timeout=None)
    finally:
        server.should_exit = True
        thread.join()

    assert "GET /s/[redacted] " in caplog.text
    assert TOKEN not in caplog.text
