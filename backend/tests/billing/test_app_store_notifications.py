from uuid import uuid4

import pytest

from roomwright.billing.credits import reserve_credit
from roomwright.billing.schemas import CreditReason
from roomwright.billing.tiers import Tier
from tests.billing.app_store_signer import AppStoreSigner
from tests.billing.helpers import (
    PACK_OF_10,
    STARTER,
    create_transaction,
    get_epoch_ms,
    get_history,
    get_status,
    get_tier_and_balance,
    submit_receipt,
)
from tests.helpers import get_error

NOTIFICATIONS_URL = "/billing/app-store/notifications"


@pytest.fixture
def notify(client, signer):
    def send_notification(transaction, **renewal_info):
        data = {"signedTransactionInfo": signer.sign_payload(transaction)}
        if "expiresDate" in transaction:
            data["signedRenewalInfo"] = signer.sign_payload({"autoRenewStatus": 1} | renewal_info)
        body = {"signedPayload": signer.sign_payload({"data": data})}
        return client.post(NOTIFICATIONS_URL, json=body).raise_for_status()

    return send_notification


def revoke_transaction(transaction):
    return transaction | {"revocationDate": get_epoch_ms()}


def test_purchase_is_recorded_without_app(account, notify):
    notify(create_transaction(account))

    assert get_tier_and_balance(account) == ("plus", 20)


def test_early_renewal_starts_when_its_period_does(account, notify, advance_time):
    first = create_transaction(account)
    notify(first)
    advance_time(days=29)
    dates = {"purchaseDate": first["expiresDate"], "expiresDate": get_epoch_ms(days=31)}
    notify(create_transaction(account, STARTER, **dates))
    status_before = get_tier_and_balance(account)

    advance_time(days=2)

    assert (status_before, get_tier_and_balance(account)) == (("plus", 20), ("starter", 0))


def test_renewal_without_account_token_reaches_subscriber(account, notify, advance_time):
    notify(create_transaction(account))
    advance_time(days=31)

    notify(create_transaction(account, appAccountToken=None))

    assert get_tier_and_balance(account) == ("plus", 20)


def test_cancelled_subscription_lasts_until_period_end(account, notify):
    notify(create_transaction(account), autoRenewStatus=0)

    status = get_status(account)
    assert (status["tier"], status["willRenew"]) == ("plus", False)


def test_delayed_notification_does_not_override_newer_one(account, notify):
    transaction = create_transaction(account)
    notify(transaction, autoRenewStatus=0)

    notify(transaction | {"signedDate": get_epoch_ms(minutes=-5)}, autoRenewStatus=1)

    assert not get_status(account)["willRenew"]


def test_grace_period_survives_restored_receipt(account, notify, submit_transaction, advance_time):
    transaction = create_transaction(account)
    notify(transaction, gracePeriodExpiresDate=get_epoch_ms(days=36))
    advance_time(days=33)

    submit_transaction(account, transaction)

    assert get_tier_and_balance(account) == ("plus", 20)


def test_subscription_refund_ends_tier_and_revokes_credits(account, notify):
    transaction = create_transaction(account)
    notify(transaction)

    notify(revoke_transaction(transaction))

    assert get_status(account)["tier"] == "free"
    assert get_history(account) == [("monthly_grant", 20), ("revocation", -20)]


@pytest.mark.parametrize("product_id", [STARTER, PACK_OF_10])
def test_receipt_signed_before_refund_grants_nothing(account, signer, notify, product_id):
    transaction = create_transaction(account, product_id)
    receipt = signer.sign_payload(transaction | {"signedDate": get_epoch_ms(minutes=-5)})
    notify(revoke_transaction(transaction))

    submit_receipt(account, receipt).raise_for_status()

    assert get_tier_and_balance(account) == ("free", 0)


def test_pack_refund_removes_only_what_remains_and_only_once(create_account, session, notify):
    account = create_account(Tier.STARTER)
    pack = create_transaction(account, PACK_OF_10)
    notify(pack)
    reserve_credit(session, account.id, uuid4(), CreditReason.RENDER)
    session.commit()

    notify(revoke_transaction(pack))
    notify(create_transaction(account, PACK_OF_10))
    notify(revoke_transaction(pack))

    assert get_history(account) == [("pack", 10), ("render", -1), ("revocation", -9), ("pack", 10)]


def test_reversed_refunds_restore_tier_and_credits(account, notify):
    transactions = [create_transaction(account), create_transaction(account, PACK_OF_10)]
    for transaction in (*transactions, *map(revoke_transaction, transactions)):
        notify(transaction)

    for transaction in transactions:
        notify(transaction)

    assert get_tier_and_balance(account) == ("plus", 30)


def test_notification_for_unknown_account_is_acknowledged(account, notify):
    assert notify(create_transaction(account, appAccountToken=str(uuid4()))).status_code == 204


def test_notified_pack_without_subscription_stays_usable(account, notify, submit_transaction):
    pack = create_transaction(account, PACK_OF_10)
    notify(pack)
    notify(create_transaction(account, STARTER))

    assert submit_transaction(account, pack).json()["credits"]["pack"] == 10


def test_notification_without_transaction_is_acknowledged(client, signer):
    body = {"signedPayload": signer.sign_payload({"notificationType": "TEST", "data": {}})}

    assert client.post(NOTIFICATIONS_URL, json=body).status_code == 204


def test_notification_of_other_signer_is_refused(account, client, signer):
    data = {"signedTransactionInfo": signer.sign_payload(create_transaction(account))}
    body = {"signedPayload": AppStoreSigner().sign_payload({"data": data})}

    assert get_error(client.post(NOTIFICATIONS_URL, json=body)) == (400, "invalid_receipt")
