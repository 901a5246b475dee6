import pytest

from roomwright.billing.tiers import Tier
from tests.photo_3d.helpers import process_without_reconstruction, start_object
from tests.plans.helpers import create_item, create_plan


@pytest.fixture
def account(create_account):
    return create_account(Tier.PLUS)


@pytest.fixture
def other_account(create_account):
    return create_account(Tier.PLUS)


@pytest.fixture
def create_object(run_job):
    def create(account, photo_key=None):
        product = start_object(account, photo_key)
        run_job(product.object_id, process_without_reconstruction)
        return product

    return create


@pytest.fixture
def chair(account, create_object):
    return create_object(account)


@pytest.fixture
def device(account, chair):
    """A plan of `account` that places `chair`."""
    return create_plan(account, items=[create_item(chair)])
