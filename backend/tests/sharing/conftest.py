import pytest

from dev.plan_entities import create_wall
from roomwright.billing.tiers import Tier
from tests.plans.helpers import create_plan
from tests.sharing.helpers import create_link, join_plan, set_display_name


@pytest.fixture
def owner(create_account):
    """The device of Ada, on Starter, with a plan at version 1 that holds `wall`."""
    return create_plan(create_account(Tier.STARTER), walls=[create_wall()])


@pytest.fixture
def view_token(owner):
    return create_link(owner, "view")


@pytest.fixture
def edit_token(owner):
    return create_link(owner, "edit")


@pytest.fixture
def editor(account, session, edit_token):
    """The device of Grace, on the free tier, who joined through `edit_token`."""
    set_display_name(session, account, "Grace")
    return join_plan(account, edit_token)
