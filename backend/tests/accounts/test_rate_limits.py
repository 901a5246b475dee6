from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from roomwright.settings import Settings
from tests.accounts.helpers import EMAIL, create_headers, log_in, register
from tests.helpers import get_error

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def other_address_client(app):
    """Calls the same app in process, from an address reserved for documentation."""
    return TestClient(app, client=("192.0.2.1", 1000))


def fail_login(client, count, email=EMAIL):
    for _ in range(count):
        assert log_in(client, email=email, password="incorrect").status_code == 401


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def test_account_limit_holds_across_addresses_and_spellings(client, other_address_client, tokens):
    fail_login(client, 10, email=" ADA@example.com")

    assert get_error(log_in(other_address_client)) == RATE_LIMITED


def test_refusal_says_when_to_retry(client):
    fail_login(client, 10)

    assert 840 < int(log_in(client).headers["Retry-After"]) <= 900


def test_limit_ends_with_its_window(client, tokens, time_machine):
    fail_login(client, 10)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert log_in(client).status_code == 200


def test_successful_login_clears_the_accounts_failures(client, tokens):
    fail_login(client, 9)
    log_in(client)
    fail_login(client, 9)

    assert log_in(client).status_code == 200


def test_address_limit_holds_across_accounts(client, other_address_client, settings, tokens):
    settings.sign_in_limit_per_address = "2/minute"
    fail_login(client, 1, email="first@example.com")
    fail_login(client, 1, email="second@example.com")

    assert get_error(log_in(client)) == RATE_LIMITED
    assert log_in(other_address_client).status_code == 200


def test_registration_is_limited_per_address(client, settings):
    settings.registration_limit_per_address = "1/hour"
    register(client)

    assert get_error(register(client, email="second@example.com")) == RATE_LIMITED


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_reset_is_limited_per_email_whether_or_not_it_has_an_account(client, tokens, email):
    statuses = [request_reset(client, email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_reset_is_limited_per_address(client, settings):
    settings.password_reset_limit_per_address = "1/hour"
    request_reset(client, "first@example.com")

    assert get_error(request_reset(client, "second@example.com")) == RATE_LIMITED


def test_guessing_the_current_password_is_limited(client, settings, tokens):
    settings.sign_in_limit_per_account = "2/minute"
    body = {"currentPassword": "incorrect", "newPassword": "a new password"}
    statuses = [
        client.post("/account/password", json=body, headers=create_headers(tokens)).status_code
        for _ in range(3)
    ]

    assert statuses == [403, 403, 429]


def test_malformed_limit_is_refused_at_startup(settings):
    with pytest.raises(ValidationError, match="sign_in_limit_per_account"):
        Settings(**settings.model_dump() | {"sign_in_limit_per_account": "often"})


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_ipv6_network_counts_as_one_address(
    app, client, settings, first_host, second_host, expected_status
):
    settings.password_reset_limit_per_address = "1/hour"
    request_reset(TestClient(app, client=(first_host, 1000)), EMAIL).raise_for_status()

    response = request_reset(TestClient(app, client=(second_host, 1000)), EMAIL)

    assert response.status_code == expected_status
