import pytest

from dev.plan_entities import create_wall
from roomwright.billing.tiers import Tier
from tests.plans.helpers import create_plan
from tests.rendering.helpers import Chat


@pytest.fixture
def create_chat(create_account, run_job):
    def create(tier=Tier.PLUS):
        return Chat(create_plan(create_account(tier), walls=[create_wall()]), run_job)

    return create


@pytest.fixture
def chat(create_chat):
    """An empty thread of a Plus account with 20 credits."""
    return create_chat()
