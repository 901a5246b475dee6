from datetime import UTC, datetime, timedelta

import pytest

from dev.plan_entities import create_wall
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from tests.helpers import get_error, run_concurrently
from tests.plans.helpers import (
    Device,
    create_plan,
    delete_plan,
    duplicate_plan,
    rename_plan,
    restore_plan,
)

LIMIT_REACHED = (402, "plan_limit_reached")


@pytest.fixture
def downgraded_devices(create_account, session):
    """Three plans of an account that went from Starter to free, the oldest first."""
    account = create_account(Tier.STARTER)
    devices = [create_plan(account, walls=[create_wall()]) for _ in range(3)]
    grant_tier(session, account.id, Tier.FREE)
    session.commit()
    return devices


def list_editable_ids(account):
    return [plan["id"] for plan in account.get_json("/plans") if not plan["readOnly"]]


@pytest.mark.parametrize(("tier", "plan_limit"), [(Tier.FREE, 1), (Tier.STARTER, 25)])
def test_plan_beyond_limit_is_refused(create_account, tier, plan_limit):
    account = create_account(tier)
    for _ in range(plan_limit):
        create_plan(account)

    assert get_error(Device(account).save()) == LIMIT_REACHED


def test_professional_has_no_limit(create_account):
    account = create_account(Tier.PROFESSIONAL)
    for _ in range(26):
        create_plan(account)

    assert len(list_editable_ids(account)) == 26


def test_duplicate_at_limit_is_refused(account):
    assert get_error(duplicate_plan(create_plan(account))) == LIMIT_REACHED


def test_deleted_plan_does_not_count(account):
    delete_plan(create_plan(account))

    assert Device(account).save().status_code == 200


def test_restore_at_limit_is_refused(account):
    device = create_plan(account)
    delete_plan(device)
    create_plan(account)

    assert get_error(restore_plan(device)) == LIMIT_REACHED


def test_restore_of_live_plan_at_limit_succeeds(account):
    assert restore_plan(create_plan(account)).status_code == 200


def test_limit_holds_under_concurrent_creation(account):
    responses = run_concurrently(Device.save, [Device(account) for _ in range(24)])

    assert sorted(response.status_code for response in responses) == [200] + [402] * 23


def test_limit_holds_under_concurrent_restore_duplicate_and_creation(create_account):
    account = create_account(Tier.STARTER)
    deleted_devices = [create_plan(account) for _ in range(3)]
    for device in deleted_devices:
        delete_plan(device)
    live_devices = [create_plan(account) for _ in range(24)]
    calls = [(restore_plan, device) for device in deleted_devices]
    calls += [(duplicate_plan, device) for device in live_devices[:3]]
    calls += [(Device.save, Device(account)) for _ in range(3)]

    responses = run_concurrently(lambda call: call[0](call[1]), calls)

    assert sorted(response.status_code for response in responses) == [200] + [402] * 8


def test_downgrade_keeps_every_plan_and_last_edited_one_editable(downgraded_devices):
    account = downgraded_devices[0].account

    assert len(account.get_json("/plans")) == 3
    assert list_editable_ids(account) == [downgraded_devices[-1].plan_id]


def test_read_only_plan_refuses_edit(downgraded_devices):
    assert get_error(downgraded_devices[0].save(deletedIds=["wall"])) == (403, "plan_read_only")


def test_last_edited_plan_accepts_edit_after_downgrade(downgraded_devices):
    assert downgraded_devices[-1].save(deletedIds=["wall"]).status_code == 200


def test_read_only_plan_is_readable(downgraded_devices):
    device = downgraded_devices[0]

    assert device.get_summary()["readOnly"]
    assert device.get_snapshot()["walls"] == [create_wall()]


def test_rename_does_not_make_plan_editable(downgraded_devices):
    assert rename_plan(downgraded_devices[0], "Loft").json()["readOnly"]


def test_deleting_editable_plan_makes_next_one_editable(downgraded_devices):
    delete_plan(downgraded_devices[-1])

    assert list_editable_ids(downgraded_devices[0].account) == [downgraded_devices[1].plan_id]


def test_deletion_of_read_only_plan_can_be_undone(downgraded_devices):
    delete_plan(downgraded_devices[0]).raise_for_status()

    plan = restore_plan(downgraded_devices[0]).json()

    assert (plan["deletedAt"], plan["readOnly"]) == (None, True)


def test_upgrade_makes_plans_editable_again(downgraded_devices, session):
    account = downgraded_devices[0].account

    grant_tier(session, account.id, Tier.STARTER)
    session.commit()

    assert len(list_editable_ids(account)) == 3


def test_plans_become_read_only_when_period_ends(device, time_machine):
    create_plan(device.account)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=31))

    assert device.get_summary()["readOnly"]
