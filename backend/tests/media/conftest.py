import pytest

from roomwright.billing.tiers import Tier
from roomwright.worker import create_worker


@pytest.fixture
def account(create_account):
    return create_account(Tier.PLUS)


@pytest.fixture
def worker(settings, services):
    return create_worker(settings, services)


@pytest.fixture
def list_stored_keys(tmp_path):
    """Return a function that lists the users' objects in the store."""
    directory = tmp_path / "media"
    return lambda: {
        str(path.relative_to(directory))
        for prefix in ("media", "uploads")
        for path in (directory / prefix).glob("*")
    }
