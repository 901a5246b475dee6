import pytest

from roomwright.accounts import passwords
from tests.accounts.helpers import register


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", context)


@pytest.fixture
def tokens(client):
    """The registration response of the account `EMAIL`."""
    return register(client).json()
