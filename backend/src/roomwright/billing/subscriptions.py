"""Keeps the entitlement of a subscription payment in step with the store's reports."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.billing.models import Entitlement, Purchase
from roomwright.billing.products import TIER_BY_PRODUCT_ID
from roomwright.billing.schemas import EntitlementSource
from roomwright.billing.verification import VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode

MAX_CLOCK_SKEW = timedelta(minutes=5)


def find_entitlement(session: Session, purchase: Purchase) -> Entitlement | None:
    query = select(Entitlement).where(Entitlement.purchase_id == purchase.id)
    return session.exec(query).one_or_none()


def record_subscription_period(
    session: Session, user_id: UUID, purchase: Purchase, report: VerifiedPurchase
) -> None:
    if report.expires_at is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The subscription has no expiry time.")
    entitlement = find_entitlement(session, purchase) or _create_entitlement(
        session, user_id, purchase, report, report.expires_at
    )
    if report.will_renew is None:
        # Without renewal information the report omits any grace period, so it can only extend.
        entitlement.period_end = max(entitlement.period_end, report.expires_at)
    elif (entitlement.renewal_reported_at or report.reported_at) <= report.reported_at:
        entitlement.period_end = report.expires_at
        entitlement.will_renew = report.will_renew
        entitlement.renewal_reported_at = report.reported_at


def _create_entitlement(
    session: Session,
    user_id: UUID,
    purchase: Purchase,
    report: VerifiedPurchase,
    period_end: datetime,
) -> Entitlement:
    now = datetime.now(UTC)
    # The App Store reports a renewal up to a day before its period starts.
    is_future_period = report.purchased_at > now + MAX_CLOCK_SKEW
    entitlement = Entitlement(
        user_id=user_id,
        purchase_id=purchase.id,
        tier=TIER_BY_PRODUCT_ID[purchase.product_id],
        source=EntitlementSource(purchase.store.value),
        period_start=report.purchased_at if is_future_period else min(report.purchased_at, now),
        period_end=period_end,
        will_renew=True,
    )
    for other in _list_related_entitlements(session, user_id, report):
        earlier, later = sorted((other, entitlement), key=lambda period: period.period_start)
        earlier.replaced_at = min(earlier.replaced_at or later.period_start, later.period_start)
        if other.period_end == period_end:
            entitlement.credit_period_id = other.credit_period_id
    session.add(entitlement)
    return entitlement


def _list_related_entitlements(
    session: Session, user_id: UUID, report: VerifiedPurchase
) -> list[Entitlement]:
    """Return the other periods of the subscription, and those of the one that it replaces."""
    keys = [key for key in (report.purchase_key, report.replaced_purchase_key) if key]
    query = (
        select(Entitlement)
        .join(Purchase)
        .where(
            Entitlement.user_id == user_id,
            Purchase.store == report.store,
            col(Purchase.purchase_key).in_(keys),
        )
    )
    return list(session.exec(query))
