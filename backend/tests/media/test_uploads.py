from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from roomwright.limits import MAX_PHOTO_BYTES, MAX_PLAN_PICTURE_BYTES
from tests.helpers import get_error
from tests.media.helpers import (
    complete_upload,
    create_photo,
    download_image,
    get_media,
    request_upload,
    send_upload,
    upload_image,
)
from tests.plans.helpers import create_plan


def test_completion_reports_size_and_can_be_repeated(account):
    key = send_upload(account, create_photo((400, 300)))

    results = [complete_upload(account, key).json() for _ in range(2)]

    assert results == [{"key": key, "widthPx": 400, "heightPx": 300}] * 2


def test_completion_deletes_the_original(account, list_stored_keys):
    key = upload_image(account)

    assert list_stored_keys() == {f"media/{key}"}


def test_upload_is_not_served_before_completion(account):
    key = send_upload(account, create_photo())

    assert get_error(get_media(account, key)) == (404, "media_not_found")


def test_reused_upload_url_does_not_change_completed_image(account, client):
    content = create_photo((400, 300))
    target = request_upload(account, len(content)).json()
    for body in (content, b"x" * len(content)):
        client.put(target["uploadUrl"], content=body).raise_for_status()
        complete_upload(account, target["key"]).raise_for_status()

    assert download_image(account, target["key"]).size == (400, 300)


def test_completion_without_upload_is_refused(account):
    key = request_upload(account, 100).json()["key"]

    assert get_error(complete_upload(account, key)) == (409, "upload_missing")


def test_other_user_cannot_complete_upload(account, create_account):
    key = send_upload(account, create_photo())

    assert get_error(complete_upload(create_account(), key)) == (404, "media_not_found")


def test_invalid_image_is_refused_by_name(account):
    key = send_upload(account, b"%PDF-1.7")

    assert get_error(complete_upload(account, key)) == (422, "not_an_image")


def test_photo_over_size_limit_gets_no_target(account):
    response = request_upload(account, MAX_PHOTO_BYTES + 1)

    assert get_error(response) == (422, "file_too_large")


def test_plan_picture_has_smaller_size_limit(account):
    plan_id = create_plan(account).plan_id

    response = request_upload(account, MAX_PLAN_PICTURE_BYTES + 1, "plan_picture", plan_id)

    assert get_error(response) == (422, "file_too_large")


@pytest.mark.parametrize(
    ("purpose", "plan_id"), [("plan_picture", None), ("photo", uuid4()), ("rendering", None)]
)
def test_purpose_must_match_plan_id(account, purpose, plan_id):
    assert get_error(request_upload(account, 100, purpose, plan_id)) == (422, "validation_failed")


@pytest.mark.parametrize("limit_name", ["upload_limit_per_account", "upload_limit_per_address"])
def test_uploads_are_rate_limited(account, settings, limit_name):
    setattr(settings, limit_name, "1/hour")
    request_upload(account, 100).raise_for_status()

    assert get_error(request_upload(account, 100)) == (429, "rate_limited")


def test_plan_pictures_do_not_use_up_the_photo_limit(account, settings):
    settings.upload_limit_per_account = "1/hour"
    request_upload(account, 100, "plan_picture", create_plan(account).plan_id).raise_for_status()

    assert request_upload(account, 100).status_code == 201


def test_dev_upload_url_refuses_another_size(account, client):
    url = request_upload(account, 100).json()["uploadUrl"]

    assert client.put(url, content=b"x" * 101).status_code == 422


def test_dev_upload_url_expires(account, client, time_machine):
    url = request_upload(account, 1).json()["uploadUrl"]
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=11))

    assert client.put(url, content=b"x").status_code == 404
