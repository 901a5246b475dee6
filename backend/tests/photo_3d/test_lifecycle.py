from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from roomwright.catalog.models import CatalogProduct
from roomwright.worker import create_worker
from tests.helpers import get_error
from tests.media.helpers import get_media, upload_image
from tests.photo_3d.helpers import (
    delete_object,
    get_model_status,
    list_objects,
    look_up_object,
    process_without_reconstruction,
    start_object,
)
from tests.plans.helpers import Device, create_item, create_plan
from tests.sharing.helpers import create_link, join_plan


@pytest.fixture
def purge_after(settings, services, time_machine):
    def purge(days):
        time_machine.move_to(datetime.now(UTC) + timedelta(days=days))
        create_worker(settings, services).tasks["purge_objects"]()

    return purge


@pytest.fixture
def count_files(tmp_path):
    return lambda: len(list((tmp_path / "media").rglob("user-object-*")))


def rename_object(account, product, name):
    account.request("PATCH", product.url, json={"name": name}).raise_for_status()


def test_new_name_reaches_the_product(account, chair):
    rename_object(account, chair, " Gran's chair ")

    assert list_objects(account)[0]["input"]["name"] == "Gran's chair"
    assert look_up_object(account, chair)["product"]["name"] == "Gran's chair"


def test_name_given_during_the_job_is_kept(account, run_job):
    chair = start_object(account)
    rename_object(account, chair, "Reading chair")

    run_job(chair.object_id, process_without_reconstruction)

    assert look_up_object(account, chair)["product"]["name"] == "Reading chair"


def test_photo_outlasts_an_unused_upload(account, chair, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=2))

    assert get_media(account, list_objects(account)[0]["input"]["photoKey"]).is_success


def test_running_object_cannot_be_deleted(account):
    assert get_error(delete_object(account, start_object(account))) == (409, "object_in_progress")


def test_photo_is_deleted_with_its_last_object(account, create_object):
    photo_key = upload_image(account)
    statuses = []

    for product in [create_object(account, photo_key) for _ in range(2)]:
        delete_object(account, product)
        statuses.append(get_media(account, photo_key).status_code)

    assert (statuses, list_objects(account)) == ([200, 404], [])


def test_plan_keeps_a_deleted_object(account, device, chair, purge_after):
    delete_object(account, chair)

    purge_after(days=31)

    assert get_model_status(account, chair) == 200
    assert device.save(items=[create_item(chair, widthCm=100)]).is_success


def test_unplaced_object_is_purged_30_days_after_its_deletion(
    account, chair, purge_after, count_files
):
    purge_after(days=31)
    delete_object(account, chair)

    purge_after(days=29)
    assert count_files() == 3
    purge_after(days=2)
    assert count_files() == 0


def test_queued_edit_can_place_a_purged_object(account, chair, purge_after):
    delete_object(account, chair)
    purge_after(days=31)

    assert Device(account).save(items=[create_item(chair)]).is_success
    assert look_up_object(account, chair)["product"]["name"] == "Deleted object"


def test_files_of_a_failed_job_are_purged(account, run_job, purge_after, count_files):
    def fail_after_storing(context, payload):
        process_without_reconstruction(context, payload)
        raise RuntimeError

    run_job(start_object(account).object_id, fail_after_storing)
    assert count_files() == 3

    purge_after(days=31)

    assert count_files() == 0


def test_deleted_account_leaves_nothing(session, account, device, purge_after, count_files):
    account.request("DELETE", "/account").raise_for_status()

    purge_after(days=0)

    assert count_files() == 0
    assert session.exec(select(CatalogProduct)).all() == []


def test_undo_restores_a_purged_object_of_a_deleted_editor(
    account, other_account, chair, purge_after
):
    owner = create_plan(other_account)
    editor = join_plan(account, create_link(owner, "edit"))
    editor.save(items=[create_item(chair)]).raise_for_status()
    editor.save(deletedIds=["item"]).raise_for_status()
    owner.base_version = editor.base_version
    account.request("DELETE", "/account").raise_for_status()

    purge_after(days=0)

    assert owner.save(items=[create_item(chair)]).is_success


def test_plan_keeps_the_object_of_a_deleted_editor(account, other_account, chair, purge_after):
    owner = create_plan(other_account)
    join_plan(account, create_link(owner, "edit")).save(items=[create_item(chair)])
    account.request("DELETE", "/account").raise_for_status()

    purge_after(days=31)

    assert get_model_status(other_account, chair) == 200
