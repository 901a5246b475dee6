"""The rules for granting, spending, refunding and expiring credits."""

from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.billing import ledger
from roomwright.billing.account_lock import lock_account
from roomwright.billing.entitlements import list_active_entitlements
from roomwright.billing.models import Entitlement
from roomwright.billing.schemas import CreditBalance, CreditReason
from roomwright.billing.tiers import CAPABILITIES_BY_TIER
from roomwright.errors import ApiError, ErrorCode

JobReason = Literal[CreditReason.RENDER, CreditReason.PHOTO_PLAN, CreditReason.PHOTO_3D]


def settle_credits(session: Session, user_id: UUID) -> list[UUID]:
    """Lock the account, expire the credits of ended periods and grant those of active ones.

    Idempotent. Returns the ids of the active credit periods, the one that ends first leading.
    """
    lock_account(session, user_id)
    allowances: dict[UUID, int] = {}
    for entitlement in list_active_entitlements(session, user_id, datetime.now(UTC)):
        allowances[entitlement.credit_period_id] = max(
            CAPABILITIES_BY_TIER[entitlement.tier].monthly_credits,
            allowances.get(entitlement.credit_period_id, 0),
        )

    for period_id, remaining in ledger.sum_credits_by_period(session, user_id).items():
        if period_id is not None and period_id not in allowances and remaining > 0:
            reason = _get_removal_reason(session, user_id, period_id)
            ledger.append_entry(session, user_id, -remaining, reason, credit_period_id=period_id)

    # Net of removals, so that a period which becomes active again (a grace period, a reversed
    # refund) gets back exactly what it lost.
    granted = ledger.sum_credits_by_period(
        session,
        user_id,
        CreditReason.MONTHLY_GRANT,
        CreditReason.MONTHLY_EXPIRY,
        CreditReason.REVOCATION,
    )
    for period_id, allowance in allowances.items():
        shortfall = max(0, allowance - granted.get(period_id, 0))
        ledger.append_entry(
            session, user_id, shortfall, CreditReason.MONTHLY_GRANT, credit_period_id=period_id
        )
    return list(allowances)


def get_credit_balance(session: Session, user_id: UUID) -> CreditBalance:
    settle_credits(session, user_id)
    return ledger.sum_credit_balance(session, user_id)


def reserve_credit(session: Session, user_id: UUID, job_id: UUID, reason: JobReason) -> None:
    """Spend one credit on `job_id`, once: a monthly credit if there is one, else a pack credit."""
    active_period_ids = settle_credits(session, user_id)
    if ledger.list_job_entries(session, user_id, job_id):
        return
    if not active_period_ids:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "Spending credits needs a subscription.")
    remaining = ledger.sum_credits_by_period(session, user_id)
    for period_id in (*active_period_ids, None):
        if remaining.get(period_id, 0) > 0:
            ledger.append_entry(
                session, user_id, -1, reason, credit_period_id=period_id, job_id=job_id
            )
            return
    raise ApiError(ErrorCode.INSUFFICIENT_CREDITS, "The credit balance is 0.")


def refund_credit(session: Session, user_id: UUID, job_id: UUID) -> None:
    """Return the credit of `job_id` to its type, once. It expires if its period has ended."""
    lock_account(session, user_id)
    entries = ledger.list_job_entries(session, user_id, job_id)
    if not entries or any(entry.reason is CreditReason.REFUND for entry in entries):
        return
    ledger.append_entry(
        session,
        user_id,
        1,
        CreditReason.REFUND,
        credit_period_id=entries[0].credit_period_id,
        job_id=job_id,
    )
    settle_credits(session, user_id)


def list_users_with_period_change(session: Session, interval: timedelta) -> list[UUID]:
    """Return the users who have a period that started or ended in the last `interval`."""
    now = datetime.now(UTC)
    query = select(Entitlement.user_id).where(
        col(Entitlement.period_start).between(now - interval, now)
        | col(Entitlement.period_end).between(now - interval, now)
    )
    return list(session.exec(query.distinct()))


def _get_removal_reason(session: Session, user_id: UUID, credit_period_id: UUID) -> CreditReason:
    query = select(Entitlement.is_revoked).where(
        Entitlement.user_id == user_id, Entitlement.credit_period_id == credit_period_id
    )
    is_revoked = any(session.exec(query).all())
    return CreditReason.REVOCATION if is_revoked else CreditReason.MONTHLY_EXPIRY
