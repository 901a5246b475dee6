from dataclasses import replace

import pytest

from tests.billing.helpers import get_time_after, submit_receipt


@pytest.fixture
def services(services, app_store_verifier):
    return replace(services, app_store_verifier=app_store_verifier)


@pytest.fixture
def submit_transaction(signer):
    def submit(account, transaction):
        receipt = signer.sign_payload(transaction)
        return submit_receipt(account, receipt, product_id=transaction["productId"])

    return submit


@pytest.fixture
def advance_time(time_machine):
    def advance(days=0, minutes=0):
        time_machine.move_to(get_time_after(days, minutes))

    return advance
