from sqlalchemy import func, select

from roomwright.tables import metadata
from tests.accounts.helpers import (
    NEW_PASSWORD,
    PASSWORD,
    create_headers,
    get_account,
    log_in,
    refresh,
    register,
)
from tests.helpers import get_error


def update_account(client, tokens, **body):
    return client.patch("/account", json=body, headers=create_headers(tokens))


def change_password(client, tokens, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/account/password", json=body, headers=create_headers(tokens))


def delete_account(client, tokens):
    return client.delete("/account", headers=create_headers(tokens))


def test_update_changes_only_the_given_field(client, tokens):
    update_account(client, tokens, units="imperial")

    assert get_account(client, tokens).json() == tokens["user"] | {"units": "imperial"}


def test_display_name_is_stored_verbatim(client, tokens):
    name = "<b>Zoë</b> 'O'; 李"
    update_account(client, tokens, displayName=name)

    assert get_account(client, tokens).json()["displayName"] == name


def test_update_ignores_null_and_other_fields(client, tokens):
    update_account(client, tokens, displayName=None, email="eve@example.com", passwordHash="x")

    assert get_account(client, tokens).json() == tokens["user"]


def test_password_change_replaces_the_password(client, tokens):
    assert change_password(client, tokens).status_code == 204

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_accounts_other_sessions(client, tokens):
    other_device = log_in(client).json()
    other_account = register(client, email="grace@example.com").json()
    change_password(client, tokens)

    assert get_account(client, other_device).status_code == 401
    assert get_account(client, tokens).status_code == 200
    assert get_account(client, other_account).status_code == 200


def test_password_change_needs_the_current_password(client, tokens):
    response = change_password(client, tokens, current_password="incorrect")

    assert get_error(response) == (403, "wrong_password")
    assert log_in(client).status_code == 200


def test_password_change_refuses_a_short_password(client, tokens):
    response = change_password(client, tokens, new_password="short")

    assert get_error(response) == (422, "validation_failed")


def test_deletion_invalidates_the_token_and_the_password(client, tokens):
    assert delete_account(client, tokens).status_code == 204

    assert get_account(client, tokens).status_code == 401
    assert log_in(client).status_code == 401


def test_other_devices_learn_of_the_deletion_on_refresh(client, tokens):
    other_device = log_in(client).json()
    delete_account(client, tokens)

    assert get_error(refresh(client, other_device)) == (401, "account_deleted")


def test_deletion_leaves_no_rows(client, tokens, session):
    plan = {"deviceId": tokens["user"]["id"], "baseVersion": 0, "name": "Flat", "operations": []}
    path = "/plans/00000000-0000-4000-8000-000000000001"
    client.put(path, json=plan, headers=create_headers(tokens)).raise_for_status()
    client.post("/auth/password-reset", json={"email": tokens["user"]["email"]})
    delete_account(client, tokens)

    populated_tables = [
        table.name
        for table in metadata.sorted_tables
        if session.scalar(select(func.count()).select_from(table))
    ]
    assert populated_tables == []


def test_deletion_leaves_other_accounts(client, tokens):
    other_account = register(client, email="grace@example.com").json()
    delete_account(client, tokens)

    assert get_account(client, other_account).status_code == 200


def test_deleted_accounts_email_can_register_again(client, tokens):
    delete_account(client, tokens)

    assert register(client).json()["user"]["id"] != tokens["user"]["id"]
