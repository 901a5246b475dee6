import pytest

from roomwright.billing.tiers import Tier
from tests.ar.helpers import SOFA
from tests.catalog.sample_products import seed_samples


@pytest.fixture
def subscriber(session, create_account):
    seed_samples(session, [SOFA])
    return create_account(Tier.STARTER)
