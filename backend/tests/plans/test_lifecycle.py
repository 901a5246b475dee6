from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, func, select

from dev.plan_entities import create_changes, create_wall
from roomwright.billing.tiers import Tier
from roomwright.tables import metadata
from tests.helpers import get_error
from tests.plans.helpers import (
    Device,
    create_plan,
    delete_plan,
    duplicate_plan,
    get_ids,
    rename_plan,
    restore_plan,
)


def test_list_has_last_edited_plan_first(device):
    newer = create_plan(device.account)
    device.save(walls=[create_wall("new")])

    assert get_ids(device.account.get_json("/plans")) == [device.plan_id, newer.plan_id]


def test_query_count_of_list_is_independent_of_plan_count(app, create_account):
    account = create_account(Tier.STARTER)
    statements = []
    event.listen(app.state.engine, "before_cursor_execute", lambda *call: statements.append(call))
    query_counts = []

    for new_plan_count in (1, 9):
        for _ in range(new_plan_count):
            create_plan(account)
        statements.clear()
        account.get_json("/plans")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1] > 0


def test_rename_changes_only_name(device):
    summary = device.get_summary()

    rename_plan(device, "  Loft ")

    assert device.get_summary() == summary | {"name": "Loft"}


@pytest.mark.parametrize("name", ["", "  ", "a" * 61, "a\x00"], ids=ascii)
def test_invalid_name_is_refused(device, name):
    assert get_error(rename_plan(device, name)) == (422, "validation_failed")


def test_duplicate_has_same_content(device):
    copy = Device(device.account, duplicate_plan(device).json()["id"])

    assert copy.get_snapshot() == device.get_snapshot()
    assert copy.get_summary()["name"] == "Flat (copy)"


def test_edit_of_duplicate_leaves_source_unchanged(device):
    copy = Device(device.account, duplicate_plan(device).json()["id"], base_version=1)

    copy.save(walls=[create_wall(x2=500)]).raise_for_status()

    assert device.get_snapshot()["walls"] == [create_wall()]


def test_repeated_duplicate_returns_same_copy(device):
    copy_id = str(uuid4())

    first, second = (duplicate_plan(device, copy_id).json() for _ in range(2))

    assert first == second
    assert len(device.account.get_json("/plans")) == 2


def test_duplicate_onto_unrelated_plan_is_refused(device):
    other = create_plan(device.account)

    assert get_error(duplicate_plan(device, other.plan_id)) == (422, "plan_id_taken")


def test_deleted_plan_moves_to_recently_deleted(device):
    delete_plan(device)

    assert device.account.get_json("/plans") == []
    assert get_ids(device.account.get_json("/plans", deleted=True)) == [device.plan_id]


def test_repeated_delete_keeps_deletion_time(device):
    assert delete_plan(device).json()["deletedAt"] == delete_plan(device).json()["deletedAt"]


def test_deleted_plan_stays_readable(device):
    delete_plan(device)

    assert device.get_snapshot()["walls"] == [create_wall()]


@pytest.mark.parametrize(
    "send_request", [Device.save, duplicate_plan, lambda device: rename_plan(device, "Loft")]
)
def test_deleted_plan_refuses_changes(device, send_request):
    delete_plan(device)

    assert get_error(send_request(device)) == (410, "plan_deleted")


def test_repeated_save_is_acknowledged_after_deletion(device):
    body = device.create_body(create_changes(walls=[create_wall("new")]))
    device.send_body(body)
    delete_plan(device)

    assert device.send_body(body).json()["lastAppliedSequenceNumber"] == 2


def test_restore_brings_back_same_plan(device):
    summary = device.get_summary()
    delete_plan(device)

    restore_plan(device)

    assert device.account.get_json("/plans") == [summary]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 404)])
def test_plan_is_restorable_for_30_days(device, time_machine, day_count, expected_status):
    delete_plan(device)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    assert restore_plan(device).status_code == expected_status


def test_recently_deleted_omits_plan_past_retention(device, time_machine):
    delete_plan(device)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=31))

    assert device.account.get_json("/plans", deleted=True) == []


def test_account_deletion_leaves_no_rows(device, session):
    device.save(deletedIds=["room"])

    device.account.request("DELETE", "/account").raise_for_status()

    row_counts = {
        table.name: session.scalar(select(func.count()).select_from(table))
        for table in metadata.sorted_tables
    }
    assert row_counts == dict.fromkeys(row_counts, 0)
