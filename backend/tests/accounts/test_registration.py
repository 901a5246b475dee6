import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from roomwright.accounts.service import find_user_by_email
from tests.accounts.helpers import EMAIL, PASSWORD, get_account, log_in, register
from tests.helpers import get_error


def test_registration_signs_the_new_user_in(client):
    response = register(client, displayName="  Ada Lovelace ", units="imperial")

    assert response.status_code == 201
    user = get_account(client, response.json()).json()
    assert user == response.json()["user"]
    assert (user["email"], user["displayName"], user["units"]) == (
        EMAIL,
        "Ada Lovelace",
        "imperial",
    )


def test_password_is_stored_as_a_bcrypt_hash(client, session):
    register(client)

    assert find_user_by_email(session, EMAIL).password_hash.startswith("$bcrypt-sha256$")


def test_email_is_taken_whatever_its_case_and_spaces(client, tokens):
    assert get_error(register(client, email=" ADA@Example.com ")) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(client):
    with ThreadPoolExecutor(6) as executor:
        statuses = list(executor.map(lambda _: register(client).status_code, range(6)))

    assert sorted(statuses) == [201, 409, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ada"),
        ("email", "a\x00@example.com"),
        ("email", "\ud800@example.com"),
        ("email", "ada@example.com\r\nBcc: eve@example.com"),
        ("email", "a" * 300 + "@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("password", "password\ud800"),
        ("displayName", "   "),
        ("displayName", "x" * 61),
        ("displayName", "A\x00da"),
        ("units", "cubits"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_field_is_refused_by_name(client, field, value):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Ada", "units": "metric"}
    response = client.post(
        "/auth/register",
        content=json.dumps(body | {field: value}),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fields"]) == [field]


def test_login_ignores_case_and_spaces_of_the_email(client, tokens):
    assert log_in(client, email="  Ada@EXAMPLE.com ").json()["user"] == tokens["user"]


def test_wrong_password_and_unknown_email_get_the_same_response(client, tokens):
    wrong_password = log_in(client, password="incorrect")
    unknown_email = log_in(client, email="nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize("prefix", ["x" * 100, "before\x00after"], ids=["long", "nul"])
def test_every_character_of_a_password_counts(client, prefix):
    register(client, password=f"{prefix}a")

    assert log_in(client, password=f"{prefix}a").status_code == 200
    assert log_in(client, password=f"{prefix}b").status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client):
    register(client, password="caf\u00e9 au lait")

    assert log_in(client, password="cafe\u0301 au lait").status_code == 200
