import pytest

from roomwright.billing.tiers import Tier
from tests.plans.helpers import create_opening, create_plan, create_room, create_wall


@pytest.fixture
def device(create_account):
    """A Starter account's device with a plan at version 1: `wall`, its `door`, and `room`."""
    return create_plan(
        create_account(Tier.STARTER),
        walls=[create_wall()],
        openings=[create_opening()],
        rooms=[create_room()],
    )
