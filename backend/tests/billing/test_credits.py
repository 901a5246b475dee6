from uuid import uuid4

import pytest

from roomwright.billing.credits import get_credit_balance, refund_credit, reserve_credit
from roomwright.billing.grants import grant_pack_credits, grant_tier
from roomwright.billing.ledger import load_history_page, sum_credit_balance
from roomwright.billing.schemas import CreditReason
from roomwright.billing.tiers import Tier
from roomwright.database import create_session
from roomwright.errors import ApiError, ErrorCode
from tests.helpers import create_test_user, run_concurrently


@pytest.fixture
def user_id(session):
    """A user with two periods of Plus and 2 pack credits."""
    user = create_test_user(session)
    grant_tier(session, user.id, Tier.PLUS, day_count=60)
    grant_pack_credits(session, user.id, 2)
    session.commit()
    return user.id


def get_monthly_and_pack(session, user_id):
    balance = get_credit_balance(session, user_id)
    return balance.monthly, balance.pack


def start_jobs(session, user_id, job_count):
    job_ids = [uuid4() for _ in range(job_count)]
    for job_id in job_ids:
        reserve_credit(session, user_id, job_id, CreditReason.RENDER)
    return job_ids


def run_transactions_concurrently(engine, run_transaction, transaction_count):
    """Return the error code of each transaction, or None for one that commits."""

    def run_in_session(_):
        with create_session(engine) as session:
            try:
                run_transaction(session)
            except ApiError as error:
                return error.code
            session.commit()
        return None

    return run_concurrently(run_in_session, range(transaction_count))


@pytest.mark.parametrize(("job_count", "expected"), [(1, (19, 2)), (20, (0, 2)), (21, (0, 1))])
def test_monthly_credits_are_spent_first(session, user_id, job_count, expected):
    start_jobs(session, user_id, job_count)

    assert get_monthly_and_pack(session, user_id) == expected


def test_reservation_at_zero_balance_is_refused(session, user_id):
    start_jobs(session, user_id, 22)

    with pytest.raises(ApiError, match="balance is 0"):
        start_jobs(session, user_id, 1)


def test_job_reserves_once(session, user_id):
    [job_id] = start_jobs(session, user_id, 1)

    reserve_credit(session, user_id, job_id, CreditReason.RENDER)

    assert get_monthly_and_pack(session, user_id) == (19, 2)


def test_pack_credits_wait_without_subscription(session, user_id, advance_time):
    advance_time(days=61)

    with pytest.raises(ApiError, match="needs a subscription"):
        start_jobs(session, user_id, 1)
    assert get_monthly_and_pack(session, user_id) == (0, 2)


def test_starter_spends_pack_credits(session, user_id):
    grant_tier(session, user_id, Tier.STARTER)

    start_jobs(session, user_id, 1)

    assert get_monthly_and_pack(session, user_id) == (0, 1)


def test_unused_monthly_credits_do_not_carry_over(session, user_id, advance_time):
    start_jobs(session, user_id, 5)

    advance_time(days=31)

    assert get_monthly_and_pack(session, user_id) == (20, 2)


@pytest.mark.parametrize(("job_index", "expected"), [(0, (1, 1)), (20, (0, 2))])
def test_refund_returns_to_type_that_paid(session, user_id, job_index, expected):
    job_ids = start_jobs(session, user_id, 21)

    refund_credit(session, user_id, job_ids[job_index])

    assert get_monthly_and_pack(session, user_id) == expected


def test_refund_of_unknown_job_changes_nothing(session, user_id):
    refund_credit(session, user_id, uuid4())

    assert get_monthly_and_pack(session, user_id) == (20, 2)


def test_refund_expires_when_its_period_has_ended(session, user_id, advance_time):
    [job_id] = start_jobs(session, user_id, 1)
    advance_time(days=31)
    get_credit_balance(session, user_id)

    refund_credit(session, user_id, job_id)

    entries = load_history_page(session, user_id, cursor=None, page_size=2).entries
    assert [(entry.reason, entry.delta) for entry in entries] == [
        ("monthly_expiry", -1),
        ("refund", 1),
    ]


def test_concurrent_reservations_never_overdraw(engine, session, user_id):
    errors = run_transactions_concurrently(engine, lambda other: start_jobs(other, user_id, 1), 40)

    assert (errors.count(None), errors.count(ErrorCode.INSUFFICIENT_CREDITS)) == (22, 18)
    assert get_monthly_and_pack(session, user_id) == (0, 0)


def test_concurrent_refunds_count_once(engine, session, user_id):
    [job_id] = start_jobs(session, user_id, 1)
    session.commit()

    run_transactions_concurrently(engine, lambda other: refund_credit(other, user_id, job_id), 8)

    assert get_monthly_and_pack(session, user_id) == (20, 2)


def test_concurrent_settlements_grant_once(engine, session, user_id, advance_time):
    advance_time(days=31)

    run_transactions_concurrently(engine, lambda other: get_credit_balance(other, user_id), 8)

    assert sum_credit_balance(session, user_id).monthly == 20
