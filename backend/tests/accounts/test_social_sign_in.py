import json
import re
import time
from dataclasses import replace
from secrets import token_urlsafe
from urllib.parse import parse_qsl, urlsplit

import jwt
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.social_provider import LocalKeyClient, LocalSocialProvider
from roomwright.accounts.social.providers import (
    SocialSettings,
    create_social_providers,
)
from tests.accounts.helpers import EMAIL, get_account, log_in
from tests.accounts.social_helpers import APPLE, GOOGLE, create_grant, exchange_grant, post_callback
from tests.helpers import get_error

REFUSED = (401, "invalid_social_token")


@pytest.fixture(scope="module")
def provider():
    return LocalSocialProvider()


@pytest.fixture
def services(services, provider):
    return replace(services, social_providers=provider.create_providers())


def test_browser_round_trip_ends_in_a_session(app, client, provider):
    app.include_router(provider.create_router())
    code_verifier = token_urlsafe()
    query = {"state": "app-state", "code_challenge": create_s256_code_challenge(code_verifier)}

    page = client.get("/auth/social/google/authorize", params=query).text
    assert 'action="https://api.example.com/auth/social/callback"' in page
    result = post_callback(
        client, **dict(re.findall(r'name="(state|id_token)" value="(.*?)"', page))
    )
    grant = {"provider": "google", "idToken": result["id_token"], "codeVerifier": code_verifier}

    assert result["state"] == "app-state"
    assert get_account(client, exchange_grant(client, grant).json()).status_code == 200


def test_first_sign_in_creates_an_account_without_a_password(client, provider):
    user = exchange_grant(client, create_grant(provider, email="Ada@Example.com")).json()["user"]

    assert (user["email"], user["displayName"]) == (EMAIL, "Google Tester")
    assert (user["units"], user["hasPassword"]) == ("imperial", False)
    assert log_in(client, password="").status_code == 401


def test_subject_keeps_its_account_when_the_email_changes(client, provider):
    first = exchange_grant(client, create_grant(provider)).json()
    second = exchange_grant(client, create_grant(provider, email="new@example.com")).json()

    assert second["user"] == first["user"]


def test_same_subject_at_another_provider_is_another_account(client, provider):
    google = exchange_grant(client, create_grant(provider, GOOGLE, sub="1")).json()
    apple = exchange_grant(client, create_grant(provider, APPLE, sub="1")).json()

    assert google["user"]["id"] != apple["user"]["id"]


def test_existing_account_is_never_linked_by_email(client, provider, tokens):
    response = exchange_grant(client, create_grant(provider, email=EMAIL))

    assert get_error(response) == (409, "email_taken")


def test_apple_name_and_string_boolean_are_understood(client, provider):
    grant = create_grant(provider, APPLE, name=None, email_verified="true")
    apple_user = json.dumps({"name": {"firstName": "Ada", "lastName": "Lovelace"}})
    result = post_callback(client, state="s", id_token=grant["idToken"], user=apple_user)

    response = exchange_grant(client, grant | {"displayName": result["display_name"]})

    assert response.json()["user"]["displayName"] == "Ada Lovelace"


@pytest.mark.parametrize(("name", "expected"), [(None, "Roomwright user"), ("x" * 100, "x" * 60)])
def test_display_name_is_always_valid(client, provider, name, expected):
    response = exchange_grant(client, create_grant(provider, name=name))

    assert response.json()["user"]["displayName"] == expected


@pytest.mark.parametrize(
    "claims",
    [
        {"exp": int(time.time()) - 120},
        {"exp": None},
        {"aud": "another-app"},
        {"aud": None},
        {"iss": "https://apple.example.com"},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"sub": None},
        {"email": None},
        {"email_verified": False},
        {"email_verified": "false"},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_token_with_an_invalid_claim_is_refused(client, provider, claims):
    assert get_error(exchange_grant(client, create_grant(provider, **claims))) == REFUSED


def test_token_signed_by_an_unknown_key_is_refused(client):
    assert get_error(exchange_grant(client, create_grant(LocalSocialProvider()))) == REFUSED


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_with_another_algorithm_is_refused(client, provider, key, algorithm):
    grant = create_grant(provider)
    token = jwt.decode_complete(grant["idToken"], options={"verify_signature": False})
    resigned = jwt.encode(token["payload"], key, algorithm, {"kid": token["header"]["kid"]})

    assert get_error(exchange_grant(client, grant | {"idToken": resigned})) == REFUSED


def test_token_with_a_replaced_payload_is_refused(client, provider):
    grant = create_grant(provider)
    signature = create_grant(provider)["idToken"].rpartition(".")[2]
    id_token = f"{grant['idToken'].rpartition('.')[0]}.{signature}"

    assert get_error(exchange_grant(client, grant | {"idToken": id_token})) == REFUSED


def test_malformed_token_is_refused(client, provider):
    assert get_error(exchange_grant(client, create_grant(provider) | {"idToken": "é"})) == REFUSED


def test_grant_works_once(client, provider):
    grant = create_grant(provider)
    exchange_grant(client, grant)

    assert get_error(exchange_grant(client, grant)) == REFUSED


def test_unreachable_key_set_is_reported_as_unavailable(client, provider, monkeypatch):
    def fail_fetch(_):
        raise jwt.PyJWKClientConnectionError

    monkeypatch.setattr(LocalKeyClient, "fetch_data", fail_fetch)

    assert get_error(exchange_grant(client, create_grant(provider))) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ("access_denied", "access_denied"),
        ("user_cancelled_authorize", "access_denied"),
        ("invalid_client", "server_error"),
    ],
)
def test_callback_relays_a_providers_error(client, error, expected):
    assert post_callback(client, state="s", error=error) == {"state": "s", "error": expected}


def test_unconfigured_provider_is_neither_listed_nor_accepted(client, services, provider):
    del services.social_providers[APPLE]

    assert client.get("/auth/providers").json() == {"providers": ["google"]}
    assert exchange_grant(client, create_grant(provider, APPLE)).status_code == 404


def test_client_id_configures_its_provider_only(client, services):
    services.social_providers.clear()
    services.social_providers.update(create_social_providers(SocialSettings(google_client_id="id")))
    query = {"state": "s", "code_challenge": token_urlsafe()}

    response = client.get("/auth/social/google/authorize", params=query, follow_redirects=False)

    location = urlsplit(response.headers["Location"])
    assert list(services.social_providers) == [GOOGLE]
    assert location.hostname == "accounts.google.com"
    assert dict(parse_qsl(location.query))["client_id"] == "id"
