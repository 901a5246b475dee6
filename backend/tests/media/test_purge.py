from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
from sqlmodel import select

from roomwright.media.models import Media
from roomwright.media.storage import MediaStorageError
from tests.media.helpers import (
    create_photo,
    request_upload,
    send_upload,
    upload_image,
    upload_plan_picture,
)
from tests.plans.helpers import create_plan, delete_plan


@pytest.fixture
def purge_after(worker, time_machine):
    def purge(**interval):
        time_machine.move_to(datetime.now(UTC) + timedelta(**interval))
        for task_name in ("purge_deleted_plans", "purge_media"):
            worker.tasks[task_name]()

    return purge


def test_abandoned_upload_is_purged(account, session, purge_after, list_stored_keys):
    send_upload(account, create_photo())

    purge_after(minutes=21)

    assert list_stored_keys() == set()
    assert session.exec(select(Media)).all() == []


def test_photo_lasts_one_day(account, purge_after, list_stored_keys):
    key = upload_image(account)

    purge_after(hours=23)
    assert list_stored_keys() == {f"media/{key}"}
    purge_after(hours=2)
    assert list_stored_keys() == set()


def test_only_current_plan_picture_is_kept(account, purge_after, list_stored_keys):
    plan_id = create_plan(account).plan_id
    _, current_key = (upload_plan_picture(account, plan_id) for _ in range(2))

    purge_after(days=100)

    assert list_stored_keys() == {f"media/{current_key}"}


def test_picture_lasts_as_long_as_its_deleted_plan(account, purge_after, list_stored_keys):
    plan = create_plan(account)
    key = upload_plan_picture(account, plan.plan_id)
    delete_plan(plan)

    purge_after(days=29)
    assert list_stored_keys() == {f"media/{key}"}
    purge_after(days=2)
    assert list_stored_keys() == set()


def test_deleted_account_loses_only_its_own_media(
    account, create_account, purge_after, list_stored_keys
):
    upload_image(account)
    upload_plan_picture(account, create_plan(account).plan_id)
    other_key = upload_image(create_account())
    account.request("DELETE", "/account").raise_for_status()

    purge_after(minutes=21)

    assert list_stored_keys() == {f"media/{other_key}"}


def test_upload_after_account_deletion_is_purged(account, client, purge_after, list_stored_keys):
    url = request_upload(account, 1).json()["uploadUrl"]
    account.request("DELETE", "/account").raise_for_status()
    purge_after(minutes=1)
    client.put(url, content=b"x").raise_for_status()

    purge_after(minutes=21)

    assert list_stored_keys() == set()


def test_purge_makes_up_for_storage_outage(account, media_storage, purge_after, list_stored_keys):
    upload_image(account)
    purge_after(minutes=21)
    with patch.object(media_storage, "delete_object", side_effect=MediaStorageError):
        account.request("DELETE", "/account").raise_for_status()
        with pytest.raises(MediaStorageError):
            purge_after(minutes=10)

    purge_after(minutes=10)

    assert list_stored_keys() == set()
