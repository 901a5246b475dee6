import pytest

from tests.accounts.helpers import register


@pytest.fixture
def tokens(client):
    """The registration response of the account `EMAIL`."""
    return register(client).json()
