import pytest

from dev.plan_entities import create_wall
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.sharing import links
from tests.helpers import get_error
from tests.plans.helpers import create_plan, delete_plan, duplicate_plan, get_ids, restore_plan
from tests.sharing.helpers import UNKNOWN_TOKEN, request_link, revoke_link, set_display_name


def list_links(device):
    return device.account.get_json(f"{device.url}/links")


def test_list_holds_the_urls_of_active_links_newest_first(owner, view_token, edit_token):
    revoke_link(owner, request_link(owner, "view").json()["token"])

    assert [(link["mode"], link["url"]) for link in list_links(owner)] == [
        ("edit", f"https://api.example.com/s/{edit_token}"),
        ("view", f"https://api.example.com/s/{view_token}"),
    ]


def test_last_edit_belongs_to_the_link_that_the_editor_joined(owner, view_token, editor):
    edit_time = editor.save(walls=[create_wall("new")]).json()["plan"]["updatedAt"]

    assert [link["lastEditAt"] for link in list_links(owner)] == [edit_time, None]


def test_free_tier_cannot_create_a_link(account):
    assert get_error(request_link(create_plan(account), "view")) == (402, "subscription_required")


def test_former_subscriber_link_works_until_it_is_revoked(client, session, owner, view_token):
    grant_tier(session, owner.account.id, Tier.FREE)
    session.commit()
    assert client.get(f"/shared/{view_token}").is_success

    revoke_link(owner, list_links(owner)[0]["token"])

    assert get_error(client.get(f"/shared/{view_token}")) == (410, "link_revoked")


def test_number_of_active_links_is_limited(monkeypatch, owner, view_token):
    monkeypatch.setattr(links, "MAX_ACTIVE_LINKS_PER_PLAN", 1)

    assert get_error(request_link(owner, "view")) == (409, "link_limit_reached")


def test_link_is_inactive_while_its_plan_is_deleted(client, owner, view_token):
    delete_plan(owner)
    assert get_error(client.get(f"/shared/{view_token}")) == (410, "link_revoked")

    restore_plan(owner)

    assert client.get(f"/shared/{view_token}").is_success


def test_copy_of_a_plan_has_no_links(owner, view_token):
    copy_id = duplicate_plan(owner).json()["id"]

    assert owner.account.get_json(f"/plans/{copy_id}/links") == []


@pytest.mark.parametrize("token", [UNKNOWN_TOKEN, "%00", "short"])
def test_unknown_token_is_not_found(client, token):
    assert get_error(client.get(f"/shared/{token}")) == (404, "link_not_found")


def test_viewer_gets_the_content_and_its_last_editor(client, view_token, editor):
    editor.save(walls=[create_wall("new")])

    shared = client.get(f"/shared/{view_token}").json()

    assert get_ids(shared["changes"]["walls"]) == ["new", "wall"]
    assert (shared["plan"]["lastEditorName"], shared["plan"]["readOnly"]) == ("Grace", True)


def test_viewer_catches_up_from_a_version(client, owner, view_token):
    owner.save(walls=[create_wall("new")], deletedIds=["wall"])

    changes = client.get(f"/shared/{view_token}?sinceVersion=1").json()["changes"]

    assert (get_ids(changes["walls"]), changes["deletedIds"]) == (["new"], ["wall"])


@pytest.mark.parametrize("path", ["/shared/", "/s/"])
def test_email_address_in_a_display_name_is_hidden(client, session, owner, view_token, path):
    set_display_name(session, owner.account, f"Ada <{owner.account.email}>")

    text = client.get(path + view_token).text

    assert "Ada" in text
    assert owner.account.email not in text


def test_lookups_are_rate_limited(client, settings, view_token):
    settings.link_lookup_limit_per_address = "1/hour"
    client.get(f"/s/{UNKNOWN_TOKEN}")

    assert get_error(client.get(f"/shared/{view_token}")) == (429, "rate_limited")
