import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from fastapi import BackgroundTasks
from sqlalchemy import event
from sqlmodel import select

from roomwright.accounts.models import PasswordResetToken
from tests.accounts.helpers import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    create_headers,
    get_account,
    log_in,
)
from tests.helpers import get_error

REFUSED = (400, "invalid_reset_token")


def read_outbox(services):
    return [path.read_text() for path in sorted(services.mailer.directory.glob("*.txt"))]


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def request_reset_token(client, services):
    request_reset(client)
    pattern = r"^https://api\.example\.com/reset-password#(\S+)$"
    return re.search(pattern, read_outbox(services)[-1], re.MULTILINE)[1]


def confirm_reset(client, token, new_password=NEW_PASSWORD):
    body = {"token": token, "newPassword": new_password}
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def reset_token(client, services, tokens):
    return request_reset_token(client, services)


def test_mail_goes_to_the_accounts_address(client, services, tokens):
    request_reset(client, " ADA@example.com")

    [mail] = read_outbox(services)
    assert mail.startswith(f"To: {EMAIL}\n")


def test_unknown_address_gets_the_same_response_and_no_mail(client, services):
    response = request_reset(client, "nobody@example.com")

    assert (response.status_code, response.content, read_outbox(services)) == (204, b"", [])


def test_response_is_sent_before_the_account_is_looked_up(app, client, tokens, monkeypatch):
    async def skip_tasks(_):
        pass

    monkeypatch.setattr(BackgroundTasks, "__call__", skip_tasks)
    statements = []
    event.listen(app.state.engine, "before_execute", lambda *args: statements.append(args))

    assert request_reset(client).status_code == 204
    assert statements == []


def test_reset_replaces_the_password(client, reset_token):
    confirm_reset(client, reset_token)

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_ends_other_sessions_and_starts_a_new_one(client, tokens, reset_token):
    new_tokens = confirm_reset(client, reset_token).json()

    assert get_account(client, tokens).status_code == 401
    assert get_account(client, new_tokens).status_code == 200


def test_token_works_once(client, reset_token):
    confirm_reset(client, reset_token)

    assert get_error(confirm_reset(client, reset_token)) == REFUSED


def test_token_works_once_under_concurrency(client, reset_token):
    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: confirm_reset(client, reset_token), range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_token_expires_after_an_hour(client, reset_token, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=61))

    assert get_error(confirm_reset(client, reset_token)) == REFUSED


def test_earlier_link_works_until_one_is_used(client, services, reset_token):
    later_token = request_reset_token(client, services)

    assert confirm_reset(client, reset_token).status_code == 200
    assert get_error(confirm_reset(client, later_token)) == REFUSED


def test_password_change_invalidates_the_link(client, tokens, reset_token):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    client.post("/account/password", json=body, headers=create_headers(tokens))

    assert get_error(confirm_reset(client, reset_token)) == REFUSED


def test_refused_password_does_not_spend_the_token(client, reset_token):
    assert confirm_reset(client, reset_token, new_password="short").status_code == 422
    assert confirm_reset(client, reset_token).status_code == 200


def test_stored_value_is_not_a_usable_token(client, session, reset_token):
    stored_value = session.exec(select(PasswordResetToken.token_hash)).one()

    assert get_error(confirm_reset(client, stored_value)) == REFUSED


def test_reset_lifts_the_sign_in_limit(client, settings, reset_token):
    settings.sign_in_limit_per_account = "1/hour"
    log_in(client, password="incorrect")
    confirm_reset(client, reset_token)

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_linked_page_opens_the_app(client):
    response = client.get("/reset-password")

    assert response.headers["Content-Type"].startswith("text/html")
    assert "roomwright://reset-password?token=" in response.text
