from uuid import uuid4

from roomwright.billing.credits import reserve_credit
from roomwright.billing.schemas import CreditReason
from roomwright.billing.tiers import Tier
from tests.billing.helpers import (
    PACK_OF_10,
    PLUS,
    PROFESSIONAL,
    STARTER,
    create_transaction,
    get_epoch_ms,
    get_history,
    get_status,
    get_tier_and_balance,
)
from tests.helpers import get_error, run_concurrently

ACCOUNT_MISMATCH = (409, "receipt_account_mismatch")


def test_repeated_subscription_receipt_grants_credits_once(account, submit_transaction):
    transaction = create_transaction(account)

    for _ in range(2):
        submit_transaction(account, transaction).raise_for_status()

    assert get_history(account) == [("monthly_grant", 20)]


def test_concurrent_pack_receipts_count_once(create_account, submit_transaction):
    account = create_account(Tier.STARTER)
    pack = create_transaction(account, PACK_OF_10)

    responses = run_concurrently(lambda _: submit_transaction(account, pack), range(6))

    assert [response.json()["credits"]["pack"] for response in responses] == [10] * 6


def test_receipt_of_other_account_is_refused(account, create_account, submit_transaction):
    response = submit_transaction(create_account(), create_transaction(account))

    assert get_error(response) == ACCOUNT_MISMATCH


def test_receipt_without_account_counts_for_one_account(create_account, submit_transaction):
    accounts = [create_account() for _ in range(6)]
    transaction = create_transaction(accounts[0], appAccountToken=None)

    responses = run_concurrently(lambda account: submit_transaction(account, transaction), accounts)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_renewal_without_account_belongs_to_subscriber(account, create_account, submit_transaction):
    submit_transaction(account, create_transaction(account))
    renewal = create_transaction(account, appAccountToken=None)

    assert get_error(submit_transaction(create_account(), renewal)) == ACCOUNT_MISMATCH


def test_receipt_stays_spent_after_account_deletion(account, create_account, submit_transaction):
    transaction = create_transaction(account, appAccountToken=None)
    submit_transaction(account, transaction)
    account.request("DELETE", "/account").raise_for_status()

    assert get_error(submit_transaction(create_account(), transaction)) == ACCOUNT_MISMATCH


def test_subscription_ends_by_itself(account, submit_transaction, advance_time):
    submit_transaction(account, create_transaction(account))

    advance_time(days=30, minutes=1)

    assert get_tier_and_balance(account) == ("free", 0)


def test_expired_receipt_grants_nothing(account, submit_transaction):
    dates = {"purchaseDate": get_epoch_ms(days=-40), "expiresDate": get_epoch_ms(days=-10)}

    submit_transaction(account, create_transaction(account, **dates)).raise_for_status()

    assert get_tier_and_balance(account) == ("free", 0)


def test_purchase_counts_at_once_when_store_clock_is_ahead(account, submit_transaction):
    transaction = create_transaction(account, purchaseDate=get_epoch_ms(minutes=1))

    assert submit_transaction(account, transaction).json()["tier"] == "plus"


def test_upgrade_with_new_period_gets_its_grant(account, submit_transaction, advance_time):
    submit_transaction(account, create_transaction(account, PLUS))
    advance_time(days=10)

    submit_transaction(account, create_transaction(account, PROFESSIONAL))

    assert get_history(account) == [
        ("monthly_grant", 20),
        ("monthly_expiry", -20),
        ("monthly_grant", 200),
    ]


def test_upgrade_within_period_tops_grant_up(account, session, submit_transaction, advance_time):
    plus = create_transaction(account, PLUS)
    submit_transaction(account, plus)
    reserve_credit(session, account.id, uuid4(), CreditReason.RENDER)
    session.commit()
    advance_time(days=10)

    upgrade = create_transaction(account, PROFESSIONAL, expiresDate=plus["expiresDate"])
    submit_transaction(account, upgrade)

    assert get_history(account) == [("monthly_grant", 20), ("render", -1), ("monthly_grant", 180)]


def test_restored_older_receipt_does_not_replace_newer_one(account, submit_transaction):
    submit_transaction(account, create_transaction(account, STARTER))

    older = create_transaction(account, PLUS, purchaseDate=get_epoch_ms(days=-5))
    submit_transaction(account, older).raise_for_status()

    assert get_tier_and_balance(account) == ("starter", 0)


def test_pack_without_subscription_is_refused(account, submit_transaction):
    response = submit_transaction(account, create_transaction(account, PACK_OF_10))

    assert get_error(response) == (402, "subscription_required")
    assert get_history(account) == []


def test_refused_pack_counts_after_subscribing(account, submit_transaction):
    pack = create_transaction(account, PACK_OF_10)
    submit_transaction(account, pack)
    submit_transaction(account, create_transaction(account, STARTER))

    assert submit_transaction(account, pack).json()["credits"]["pack"] == 10


def test_pack_bought_during_subscription_counts_after_it_ends(
    create_account, submit_transaction, advance_time
):
    account = create_account(Tier.STARTER)
    pack = create_transaction(account, PACK_OF_10, purchaseDate=get_epoch_ms(days=1))
    advance_time(days=31)

    submit_transaction(account, pack)

    assert get_tier_and_balance(account) == ("free", 10)


def test_pack_quantity_multiplies_credits(create_account, submit_transaction):
    account = create_account(Tier.PLUS)

    submit_transaction(account, create_transaction(account, PACK_OF_10, quantity=3))

    assert get_status(account)["credits"] == {"balance": 50, "monthly": 20, "pack": 30}
