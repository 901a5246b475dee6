from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from tests.accounts.helpers import get_account, log_in, refresh
from tests.helpers import get_error

REFUSED = (401, "invalid_refresh_token")
UNAUTHENTICATED = (401, "unauthenticated")


def log_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


def test_refresh_rotates_the_refresh_token(client, tokens):
    rotated = refresh(client, tokens).json()

    assert rotated["refreshToken"] != tokens["refreshToken"]
    assert get_account(client, rotated).status_code == 200


def test_retries_after_lost_responses_keep_the_session(client, tokens):
    refresh(client, tokens)
    refresh(client, tokens)

    assert refresh(client, refresh(client, tokens).json()).status_code == 200


def test_delayed_duplicate_does_not_invalidate_the_delivered_token(client, tokens):
    delivered = refresh(client, tokens).json()
    refresh(client, tokens)

    assert refresh(client, delivered).status_code == 200


def test_concurrent_refreshes_of_one_token_all_succeed(client, tokens):
    with ThreadPoolExecutor(6) as executor:
        statuses = set(executor.map(lambda _: refresh(client, tokens).status_code, range(6)))

    assert statuses == {200}


def test_reuse_of_a_superseded_token_revokes_the_family(client, tokens):
    latest = refresh(client, refresh(client, tokens).json()).json()

    assert get_error(refresh(client, tokens)) == REFUSED
    assert get_error(refresh(client, latest)) == REFUSED
    assert get_error(get_account(client, latest)) == UNAUTHENTICATED


def test_two_holders_of_one_token_are_detected(client, tokens):
    first_successor = refresh(client, tokens).json()
    second_successor = refresh(client, tokens).json()
    latest = refresh(client, first_successor).json()

    assert get_error(refresh(client, second_successor)) == REFUSED
    assert get_error(refresh(client, latest)) == REFUSED


def test_logout_revokes_both_tokens(client, tokens):
    assert log_out(client, tokens).status_code == 204

    assert get_error(get_account(client, tokens)) == UNAUTHENTICATED
    assert get_error(refresh(client, tokens)) == REFUSED


def test_logout_leaves_other_devices_signed_in(client, tokens):
    other_device = log_in(client).json()
    log_out(client, tokens)

    assert get_account(client, other_device).status_code == 200


def test_logout_can_be_repeated(client, tokens):
    log_out(client, tokens)

    assert log_out(client, tokens).status_code == 204


def test_access_token_expires(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert get_error(get_account(client, tokens)) == UNAUTHENTICATED


def test_unused_refresh_token_expires(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=91))

    assert get_error(refresh(client, tokens)) == REFUSED


def test_refresh_extends_the_session(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=80))
    rotated = refresh(client, tokens).json()
    time_machine.shift(timedelta(days=80))

    assert refresh(client, rotated).status_code == 200


def test_tokens_are_not_interchangeable(client, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert get_error(get_account(client, swapped)) == UNAUTHENTICATED
    assert get_error(refresh(client, swapped)) == REFUSED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    resigned = {"accessToken": jwt.encode(claims, key, algorithm)}

    assert get_error(get_account(client, resigned)) == UNAUTHENTICATED


@pytest.mark.parametrize("value", [b"", b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff"])
def test_malformed_authorization_header_is_refused(client, value):
    assert get_error(client.get("/account", headers={"Authorization": value})) == UNAUTHENTICATED
