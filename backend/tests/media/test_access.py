import pytest

from tests.helpers import get_error
from tests.media.helpers import (
    get_media,
    request_upload,
    set_plan_picture,
    upload_image,
    upload_plan_picture,
)
from tests.plans.helpers import create_plan


@pytest.fixture
def plan(account):
    return create_plan(account)


@pytest.fixture
def link_token(account, plan):
    return account.request("POST", f"{plan.url}/links", json={"mode": "edit"}).json()["token"]


@pytest.fixture
def editor(create_account, link_token):
    editor = create_account()
    editor.request("POST", f"/shared/{link_token}/join").raise_for_status()
    return editor


def get_media_by_link(client, key, link_token, **headers):
    return client.get(f"/media/{key}", headers={"X-Link-Token": link_token, **headers})


def test_photo_is_private_to_its_owner(account, editor, client, link_token):
    key = upload_image(account)

    assert get_media(account, key).headers["Content-Type"] == "image/jpeg"
    assert get_error(get_media(editor, key)) == (404, "media_not_found")
    assert get_error(get_media_by_link(client, key, link_token)) == (404, "media_not_found")
    assert get_error(client.get(f"/media/{key}")) == (401, "unauthenticated")


def test_deleted_photo_is_unreachable_at_once(account):
    key = upload_image(account)

    account.request("DELETE", f"/media/{key}").raise_for_status()

    assert get_error(get_media(account, key)) == (404, "media_not_found")


def test_other_user_cannot_delete_photo(account, create_account):
    key = upload_image(account)

    assert create_account().request("DELETE", f"/media/{key}").status_code == 404
    assert get_media(account, key).status_code == 200


def test_plan_picture_is_visible_to_those_who_see_the_plan(
    account, plan, editor, client, link_token, create_account
):
    key = upload_plan_picture(account, plan.plan_id)

    assert plan.get_summary()["thumbnailKey"] == key
    assert get_media(account, key).headers["Content-Type"] == "image/png"
    assert get_media(editor, key).status_code == 200
    assert get_media_by_link(client, key, link_token).status_code == 200
    assert get_error(get_media(create_account(), key)) == (404, "media_not_found")


def test_link_does_not_reach_picture_of_another_plan(account, client, link_token):
    key = upload_plan_picture(account, create_plan(account).plan_id)

    assert get_error(get_media_by_link(client, key, link_token)) == (404, "media_not_found")


def test_revocation_applies_to_cached_picture_and_to_its_uploader(
    account, plan, editor, client, link_token
):
    key = upload_plan_picture(editor, plan.plan_id)
    condition = {"If-None-Match": get_media(editor, key).headers["ETag"]}
    assert get_media_by_link(client, key, link_token, **condition).status_code == 304

    account.request("DELETE", f"/links/{link_token}").raise_for_status()

    assert get_media_by_link(client, key, link_token, **condition).status_code == 410
    assert get_error(get_media(editor, key)) == (410, "link_revoked")


def test_picture_outlives_the_editor_who_uploaded_it(account, plan, editor):
    key = upload_plan_picture(editor, plan.plan_id)

    editor.request("DELETE", "/account").raise_for_status()

    assert get_media(account, key).status_code == 200


def test_repeated_request_keeps_the_picture(account, plan):
    key = upload_plan_picture(account, plan.plan_id)

    set_plan_picture(account, plan.plan_id, key).raise_for_status()

    assert get_media(account, key).status_code == 200


def test_only_an_upload_for_the_plan_can_be_its_picture(account, plan):
    other_plan_key = upload_plan_picture(account, create_plan(account).plan_id)

    for key in (upload_image(account), other_plan_key):
        assert get_error(set_plan_picture(account, plan.plan_id, key)) == (404, "media_not_found")
    assert plan.get_summary()["thumbnailKey"] is None


def test_other_user_gets_no_upload_target_for_the_plan(plan, create_account):
    response = request_upload(create_account(), 100, "plan_picture", plan.plan_id)

    assert get_error(response) == (404, "plan_not_found")
