from dataclasses import replace

import pytest

from dev.plan_entities import create_wall
from roomwright.billing.tiers import Tier
from tests.helpers import get_error
from tests.plans.helpers import (
    Device,
    create_plan,
    delete_plan,
    duplicate_plan,
    rename_plan,
    restore_plan,
)

PLAN_REQUESTS = {
    "get": lambda device: device.account.request("GET", device.url),
    "save": lambda device: device.save(walls=[create_wall("new")]),
    "rename": lambda device: rename_plan(device, "Loft"),
    "duplicate": duplicate_plan,
    "delete": delete_plan,
    "restore": restore_plan,
}


@pytest.mark.parametrize("name", PLAN_REQUESTS)
def test_plan_of_other_account_is_not_found(device, create_account, name):
    other_device = Device(create_account(Tier.STARTER), device.plan_id, base_version=1)

    assert get_error(PLAN_REQUESTS[name](other_device)) == (404, "plan_not_found")


@pytest.mark.parametrize("name", PLAN_REQUESTS)
def test_request_needs_valid_token(device, name):
    device.account = replace(device.account, access_token="invalid")

    assert get_error(PLAN_REQUESTS[name](device)) == (401, "unauthenticated")


def test_plan_id_of_other_account_cannot_be_claimed(device, account):
    assert get_error(Device(account, device.plan_id).save()) == (422, "plan_id_taken")


def test_lists_omit_plans_of_other_accounts(device, account):
    delete_plan(create_plan(device.account))

    assert account.get_json("/plans") == account.get_json("/plans", deleted=True) == []


def test_same_entity_id_in_other_plan_is_unaffected(device, account):
    create_plan(account, walls=[create_wall(x2=900)]).save(deletedIds=["wall"]).raise_for_status()

    assert device.get_snapshot()["walls"] == [create_wall()]
