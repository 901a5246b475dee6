"""Tiers and credits that an operator grants without a purchase."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.billing import ledger
from roomwright.billing.account_lock import lock_account
from roomwright.billing.credits import settle_credits
from roomwright.billing.models import Entitlement
from roomwright.billing.schemas import CreditReason, EntitlementSource
from roomwright.billing.tiers import Tier

PERIOD_DAYS = 30


def grant_tier(session: Session, user_id: UUID, tier: Tier, day_count: int = PERIOD_DAYS) -> None:
    """Replace the user's earlier grants with `day_count` days of `tier`, in 30-day periods."""
    lock_account(session, user_id)
    now = datetime.now(UTC)
    earlier_grants = select(Entitlement).where(
        Entitlement.user_id == user_id,
        Entitlement.source == EntitlementSource.OPERATOR,
        col(Entitlement.replaced_at).is_(None),
    )
    for entitlement in session.exec(earlier_grants):
        entitlement.replaced_at = now

    if tier is not Tier.FREE:
        for start_day in range(0, day_count, PERIOD_DAYS):
            end_day = min(start_day + PERIOD_DAYS, day_count)
            session.add(
                Entitlement(
                    user_id=user_id,
                    tier=tier,
                    source=EntitlementSource.OPERATOR,
                    period_start=now + timedelta(days=start_day),
                    period_end=now + timedelta(days=end_day),
                    will_renew=end_day < day_count,
                )
            )
    settle_credits(session, user_id)


def grant_pack_credits(session: Session, user_id: UUID, credit_count: int) -> None:
    lock_account(session, user_id)
    ledger.append_entry(session, user_id, credit_count, CreditReason.PACK)
