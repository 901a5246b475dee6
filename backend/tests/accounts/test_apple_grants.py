from dataclasses import replace

import pytest
from joserfc.jwk import ECKey
from sqlmodel import select

from dev.apple_token_server import LocalAppleTokenServer
from dev.social_provider import LocalSocialProvider
from roomwright.accounts.models import AppleGrant
from roomwright.accounts.social.providers import SocialSettings, create_social_providers
from roomwright.settings import InvalidSettingsError, load_settings
from roomwright.worker import create_worker
from tests.accounts.helpers import create_headers
from tests.accounts.social_helpers import APPLE, create_grant, exchange_grant, post_callback
from tests.helpers import get_error

SUBJECT = "001234.ada"


@pytest.fixture(scope="module")
def provider():
    return LocalSocialProvider()


@pytest.fixture
def apple(provider):
    return LocalAppleTokenServer(provider, "https://api.example.com/auth/social/callback")


@pytest.fixture
def services(services, provider, apple):
    apple_provider = replace(provider.create_providers()[APPLE], token_client=apple.create_client())
    return replace(services, social_providers={APPLE: apple_provider})


@pytest.fixture
def sign_in(client, provider, apple):
    def send_grant(**overrides):
        grant = create_grant(provider, APPLE, sub=SUBJECT)
        code = apple.issue_code(SUBJECT)
        relayed = post_callback(client, state="s", id_token=grant["idToken"], code=code)
        return exchange_grant(client, grant | {"authorizationCode": relayed["code"]} | overrides)

    return send_grant


@pytest.fixture
def revoke_grants(settings, services):
    return create_worker(settings, services).tasks["revoke_orphaned_grants"]


def delete_account(client, sign_in_response):
    headers = create_headers(sign_in_response.raise_for_status().json())
    client.delete("/account", headers=headers).raise_for_status()


def test_account_deletion_revokes_the_grant(client, session, apple, sign_in, revoke_grants):
    delete_account(client, sign_in())
    assert apple.subject_by_refresh_token

    revoke_grants()

    assert not apple.subject_by_refresh_token
    assert session.exec(select(AppleGrant)).all() == []


def test_grant_of_an_existing_account_is_kept(apple, sign_in, revoke_grants):
    sign_in()

    revoke_grants()

    assert list(apple.subject_by_refresh_token.values()) == [SUBJECT]


def test_revocation_is_retried_after_an_outage(client, apple, sign_in, revoke_grants):
    response = sign_in()
    apple.is_reachable = False
    delete_account(client, response)
    revoke_grants()

    apple.is_reachable = True
    revoke_grants()

    assert not apple.subject_by_refresh_token


def test_new_sign_in_cancels_a_pending_revocation(client, apple, sign_in, revoke_grants):
    delete_account(client, sign_in())
    sign_in().raise_for_status()

    revoke_grants()

    assert len(apple.subject_by_refresh_token) == 2


@pytest.mark.parametrize("code", [None, "unknown"])
def test_sign_in_without_a_valid_code_is_refused(sign_in, code):
    assert get_error(sign_in(authorizationCode=code)) == (401, "invalid_social_token")


def test_code_of_another_subject_is_refused(apple, sign_in):
    response = sign_in(authorizationCode=apple.issue_code("another subject"))

    assert get_error(response) == (401, "invalid_social_token")


def test_refused_client_secret_is_reported_as_unavailable(services, apple, sign_in):
    providers = services.social_providers
    providers[APPLE] = replace(providers[APPLE], token_client=apple.create_client("OTHERTEAM1"))

    assert get_error(sign_in()) == (503, "service_unavailable")


def test_client_id_without_a_key_is_an_invalid_setting(monkeypatch):
    monkeypatch.setenv("APPLE_CLIENT_ID", "app.roomwright.web")

    with pytest.raises(InvalidSettingsError, match="APPLE_PRIVATE_KEY_PATH"):
        load_settings(SocialSettings)


def test_complete_settings_give_apple_a_token_client(tmp_path):
    key_path = tmp_path / "AuthKey.p8"
    key_path.write_bytes(ECKey.generate_key("P-256").as_pem(private=True))
    settings = SocialSettings(
        apple_client_id="id",
        apple_team_id="team",
        apple_key_id="k",
        apple_private_key_path=key_path,
    )

    assert create_social_providers(settings)[APPLE].token_client is not None
