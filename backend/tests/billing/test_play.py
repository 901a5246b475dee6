from dataclasses import replace

import pytest

from roomwright.billing.entitlements import get_tier
from roomwright.billing.tiers import Tier
from roomwright.worker import create_worker
from tests.billing.helpers import (
    PACK_OF_10,
    PLUS,
    PROFESSIONAL,
    get_epoch_ms,
    get_history,
    get_status,
    get_tier_and_balance,
    get_time_after,
    submit_receipt,
)
from tests.helpers import get_error

TOKEN = "abc.AO-J1_token"
SUBSCRIPTION_PATH = f"subscriptionsv2/tokens/{TOKEN}"
PACK_PATH = f"products/{PACK_OF_10}/tokens/{TOKEN}"


@pytest.fixture
def services(services, play_verifier):
    return replace(services, play_verifier=play_verifier)


@pytest.fixture
def worker(settings, services):
    return create_worker(settings, services)


@pytest.fixture
def subscription(account, play_server):
    """The Plus subscription of `account` at Play, which the server has not seen yet."""
    play_server.resources[SUBSCRIPTION_PATH] = create_subscription(account)
    return play_server.resources[SUBSCRIPTION_PATH]


def create_subscription(account, **line_item):
    return {
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account.id)},
        "lineItems": [
            {
                "productId": PLUS,
                "expiryTime": get_time_after(days=30).isoformat(),
                "latestSuccessfulOrderId": "GPA.1",
                "autoRenewingPlan": {"autoRenewEnabled": True},
            }
            | line_item
        ],
    }


def create_pack(account, **overrides):
    return {
        "purchaseState": 0,
        "consumptionState": 0,
        "purchaseTimeMillis": str(get_epoch_ms()),
        "orderId": "GPA.2",
        "obfuscatedExternalAccountId": str(account.id),
    } | overrides


def renew_subscription(subscription):
    expiry_time = get_time_after(days=30).isoformat()
    subscription["lineItems"][0] |= {
        "expiryTime": expiry_time,
        "latestSuccessfulOrderId": "GPA.1..0",
    }


def submit_token(account, product_id=PLUS, token=TOKEN):
    return submit_receipt(account, token, store="play", product_id=product_id)


@pytest.mark.usefixtures("subscription")
def test_subscription_is_granted_and_acknowledged(account, play_server):
    status = submit_token(account).json()

    assert (status["tier"], status["source"], status["credits"]["balance"]) == ("plus", "play", 20)
    assert play_server.acknowledged_paths == [f"subscriptions/{PLUS}/tokens/{TOKEN}:acknowledge"]


def test_pack_is_granted_and_consumed_once(create_account, play_server):
    account = create_account(Tier.STARTER)
    play_server.resources[PACK_PATH] = create_pack(account)
    submit_token(account, PACK_OF_10)
    play_server.resources[PACK_PATH]["consumptionState"] = 1

    submit_token(account, PACK_OF_10).raise_for_status()

    assert get_history(account) == [("pack", 10)]
    assert play_server.acknowledged_paths == [f"{PACK_PATH}:consume"]


def test_refused_pack_is_left_unconsumed(account, play_server):
    play_server.resources[PACK_PATH] = create_pack(account)

    assert get_error(submit_token(account, PACK_OF_10)) == (402, "subscription_required")
    assert play_server.acknowledged_paths == []


def test_pending_subscription_is_refused(account, subscription):
    subscription["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"

    assert get_error(submit_token(account)) == (409, "purchase_pending")


@pytest.mark.parametrize(("purchase_state", "expected_status"), [(1, 200), (2, 409)])
def test_unpaid_pack_grants_nothing(create_account, play_server, purchase_state, expected_status):
    account = create_account(Tier.STARTER)
    play_server.resources[PACK_PATH] = create_pack(account, purchaseState=purchase_state)

    assert submit_token(account, PACK_OF_10).status_code == expected_status
    assert get_history(account) == []


@pytest.mark.usefixtures("subscription")
def test_token_of_other_account_is_refused(create_account):
    assert get_error(submit_token(create_account())) == (409, "receipt_account_mismatch")


def test_unknown_token_is_refused(account):
    assert get_error(submit_token(account)) == (400, "invalid_receipt")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a\n"], ids=ascii)
def test_malformed_token_is_refused_without_request(account, play_server, token):
    assert get_error(submit_token(account, token=token)) == (400, "invalid_receipt")
    assert play_server.requested_paths == []


def test_receipt_beyond_rate_limit_is_refused(account, settings):
    settings.play_receipt_limit_per_account = "1/hour"
    submit_token(account)

    assert get_error(submit_token(account)) == (429, "rate_limited")


def test_outage_is_reported_as_unavailable(account, play_server):
    play_server.failing_methods = {"GET"}

    assert get_error(submit_token(account)) == (503, "store_unavailable")


@pytest.mark.usefixtures("subscription")
def test_failed_acknowledgement_is_retried(account, play_server, worker, advance_time):
    play_server.failing_methods = {"POST"}
    assert submit_token(account).json()["tier"] == "plus"
    play_server.failing_methods = set()
    advance_time(minutes=6)

    worker.tasks["verify_due_purchases"]()

    assert len(play_server.acknowledged_paths) == 1


def test_worker_records_renewal(account, subscription, session, worker, advance_time):
    submit_token(account)
    advance_time(days=30, minutes=1)
    renew_subscription(subscription)

    worker.tasks["verify_due_purchases"]()

    assert get_tier(session, account.id) is Tier.PLUS


def test_request_records_renewal_without_worker(account, subscription, advance_time):
    submit_token(account)
    advance_time(days=30, minutes=1)
    renew_subscription(subscription)

    assert get_tier_and_balance(account) == ("plus", 20)


def test_play_is_asked_once_per_renewal(account, subscription, play_server, advance_time):
    submit_token(account)
    advance_time(days=30, minutes=1)
    renew_subscription(subscription)

    for _ in range(3):
        get_status(account)

    assert play_server.requested_paths == [SUBSCRIPTION_PATH] * 2


def test_renewal_is_recorded_after_outage(account, subscription, play_server, advance_time):
    submit_token(account)
    advance_time(days=30, minutes=1)
    renew_subscription(subscription)
    play_server.failing_methods = {"GET"}
    get_status(account)
    play_server.failing_methods = set()

    advance_time(minutes=6)

    assert get_status(account)["tier"] == "plus"


def test_cancelled_subscription_lasts_until_expiry(account, subscription, advance_time):
    submit_token(account)
    subscription["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
    subscription["lineItems"][0]["autoRenewingPlan"] = {}

    advance_time(days=29)
    status = get_status(account)
    advance_time(days=2)

    assert (status["tier"], status["willRenew"]) == ("plus", False)
    assert get_tier_and_balance(account) == ("free", 0)


def test_upgrade_replaces_linked_token_and_tops_up(account, subscription, play_server):
    submit_token(account)
    play_server.resources["subscriptionsv2/tokens/upgrade"] = create_subscription(
        account,
        productId=PROFESSIONAL,
        latestSuccessfulOrderId="GPA.3",
        expiryTime=subscription["lineItems"][0]["expiryTime"],
    ) | {"linkedPurchaseToken": TOKEN}

    submit_token(account, PROFESSIONAL, "upgrade")

    assert get_history(account) == [("monthly_grant", 20), ("monthly_grant", 180)]


@pytest.mark.usefixtures("subscription")
def test_voided_order_stays_revoked(account, play_server, worker):
    submit_token(account)
    play_server.resources |= {
        "voidedpurchases?type=1": {"tokenPagination": {"nextPageToken": "next"}},
        "voidedpurchases?type=1&token=next": {"voidedPurchases": [{"orderId": "GPA.1"}]},
    }

    worker.tasks["revoke_voided_purchases"]()
    submit_token(account).raise_for_status()

    assert get_tier_and_balance(account) == ("free", 0)
