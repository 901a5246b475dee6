import pytest

from roomwright.billing.tiers import Tier


@pytest.fixture
def account(create_account):
    return create_account(Tier.PLUS)
