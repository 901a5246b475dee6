import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from joserfc.jwk import RSAKey
from typer.testing import CliRunner

from roomwright.billing.stores.app_store import SignedDataVerifier
from roomwright.billing.stores.play import PlayApiVerifier
from roomwright.cli import cli
from roomwright.main import create_production_app
from tests.billing.app_store_signer import AppStoreSigner
from tests.billing.helpers import get_status


@pytest.fixture
def run_command(database_url):
    def run(*arguments):
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def production_environment(monkeypatch, settings):
    for name, value in {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": "s" * 32,
        "PUBLIC_URL": "https://api.example.com",
        "S3_BUCKET": "roomwright",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
        "AWS_EC2_METADATA_DISABLED": "true",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "roomwright@example.com",
    }.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_grant_tier_changes_tier(account, run_command):
    result = run_command("grant-tier", account.email.upper(), "plus")

    assert result.output == f"{account.email}: tier plus, 20 credits\n"
    assert get_status(account)["tier"] == "plus"


def test_grant_of_free_ends_earlier_grant(account, run_command):
    run_command("grant-tier", account.email, "plus", "--days", "90")

    run_command("grant-tier", account.email, "free")

    assert get_status(account)["tier"] == "free"


def test_grant_credits_adds_pack_credits(account, run_command):
    run_command("grant-credits", account.email, "7")

    assert get_status(account)["credits"]["pack"] == 7


def test_grant_to_unknown_address_fails(run_command):
    result = run_command("grant-credits", "nobody@example.com", "7")

    assert result.exit_code == 1
    assert "nobody@example.com" in result.stderr


def test_export_openapi_needs_no_settings():
    result = CliRunner().invoke(cli, ["export-openapi"], env={"DATABASE_URL": None})

    assert json.loads(result.stdout)["info"]["x-limits"]["maxWallCount"] == 2000


@pytest.mark.parametrize("command", ["serve", "run-worker --queue photo"])
@pytest.mark.parametrize("secret_key", ["", "too-short-secret"])
def test_production_refuses_to_start_without_secret(
    production_environment, run_command, command, secret_key
):
    production_environment.setenv("SECRET_KEY", secret_key)

    result = run_command(*command.split())

    assert result.exit_code == 1
    assert "SECRET_KEY" in result.stderr
    assert "too-short-secret" not in result.output


def test_missing_setting_is_named_with_its_prefix(production_environment, run_command):
    production_environment.delenv("SMTP_HOST")

    assert "SMTP_HOST: Field required" in run_command("serve").stderr


def test_production_refuses_incomplete_store_settings(production_environment, run_command):
    production_environment.setenv("APP_STORE_BUNDLE_ID", "app.roomwright")

    assert "APP_STORE_ROOT_CERTIFICATE_PATH" in run_command("serve").stderr


def test_production_uses_real_verifiers(production_environment, tmp_path, closed_port):
    certificate_path, key_path = tmp_path / "root.cer", tmp_path / "key.json"
    certificate_path.write_bytes(AppStoreSigner().root.public_bytes(Encoding.DER))
    key = {
        "client_email": "a@example.com",
        "private_key": RSAKey.generate_key().as_pem(private=True).decode(),
    }
    key_path.write_text(json.dumps(key | {"token_uri": f"http://127.0.0.1:{closed_port}"}))
    production_environment.setenv("APP_STORE_BUNDLE_ID", "app.roomwright")
    production_environment.setenv("APP_STORE_ROOT_CERTIFICATE_PATH", str(certificate_path))
    production_environment.setenv("PLAY_PACKAGE_NAME", "app.roomwright")
    production_environment.setenv("PLAY_SERVICE_ACCOUNT_PATH", str(key_path))

    services = create_production_app().state.services

    assert isinstance(services.app_store_verifier, SignedDataVerifier)
    assert isinstance(services.play_verifier, PlayApiVerifier)
