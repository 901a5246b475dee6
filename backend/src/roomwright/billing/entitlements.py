"""Derives a user's tier from the periods that are active at a given time."""

from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session, col, func, select

from roomwright.billing.models import Entitlement
from roomwright.billing.tiers import CAPABILITIES_BY_TIER, Capabilities, Tier, get_tier_rank


def list_active_entitlements(session: Session, user_id: UUID, at: datetime) -> list[Entitlement]:
    """Return the periods that include `at`, the one that ends first leading."""
    query = select(Entitlement).where(
        Entitlement.user_id == user_id,
        Entitlement.period_start <= at,
        Entitlement.period_end > at,
        func.coalesce(Entitlement.replaced_at, Entitlement.period_end) > at,
        ~col(Entitlement.is_revoked),
    )
    return list(session.exec(query.order_by(col(Entitlement.period_end))))


def find_current_entitlement(session: Session, user_id: UUID) -> Entitlement | None:
    return max(
        list_active_entitlements(session, user_id, datetime.now(UTC)),
        key=lambda entitlement: (get_tier_rank(entitlement.tier), entitlement.period_end),
        default=None,
    )


def get_tier(session: Session, user_id: UUID) -> Tier:
    entitlement = find_current_entitlement(session, user_id)
    return entitlement.tier if entitlement else Tier.FREE


def get_capabilities(session: Session, user_id: UUID, tier: Tier) -> Capabilities:
    """Return the capabilities of `tier`. A former subscriber also keeps the right to export."""
    capabilities = CAPABILITIES_BY_TIER[tier]
    if not capabilities.can_export and _has_subscribed(session, user_id):
        return capabilities.model_copy(update={"can_export": True})
    return capabilities


def _has_subscribed(session: Session, user_id: UUID) -> bool:
    query = select(Entitlement.id).where(
        Entitlement.user_id == user_id, ~col(Entitlement.is_revoked)
    )
    return session.exec(query.limit(1)).first() is not None
