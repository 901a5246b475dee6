import pytest

from dev.plan_entities import create_opening, create_room, create_wall
from roomwright.billing.tiers import Tier
from tests.plans.helpers import create_plan


@pytest.fixture
def device(create_account):
    """A Starter account's device with a plan at version 1: `wall`, its `door`, and `room`."""
    return create_plan(
        create_account(Tier.STARTER),
        walls=[create_wall()],
        openings=[create_opening()],
        rooms=[create_room()],
    )
