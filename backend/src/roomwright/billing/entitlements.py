"""Derives a user's tier from the periods that are active at a given time."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlmodel import Session, col, func, select

from roomwright.billing.models import Entitlement
from roomwright.billing.tiers import CAPABILITIES_BY_TIER, Capabilities, Tier, get_tier_rank

IS_ACTIVE_FOR_USER = and_(
    col(Entitlement.user_id) == bindparam("user_id"),
    col(Entitlement.period_start) <= bindparam("at"),
    col(Entitlement.period_end) > bindparam("at"),
    func.coalesce(Entitlement.replaced_at, Entitlement.period_end) > bindparam("at"),
    ~col(Entitlement.is_revoked),
)
ACTIVE_ENTITLEMENTS_QUERY = (
    select(Entitlement).where(IS_ACTIVE_FOR_USER).order_by(col(Entitlement.period_end))
)
ACTIVE_TIERS_QUERY = select(col(Entitlement.tier)).where(IS_ACTIVE_FOR_USER)


def list_active_entitlements(session: Session, user_id: UUID, at: datetime) -> list[Entitlement]:
    """Return the periods that include `at`, the one that ends first leading."""
    return list(session.exec(ACTIVE_ENTITLEMENTS_QUERY, params={"user_id": user_id, "at": at}))


def find_current_entitlement(session: Session, user_id: UUID) -> Entitlement | None:
    return max(
        list_active_entitlements(session, user_id, datetime.now(UTC)),
        key=lambda entitlement: (get_tier_rank(entitlement.tier), entitlement.period_end),
        default=None,
    )


def get_tier(session: Session, user_id: UUID) -> Tier:
    tiers = session.exec(ACTIVE_TIERS_QUERY, params={"user_id": user_id, "at": datetime.now(UTC)})
    return max(tiers, key=get_tier_rank, default=Tier.FREE)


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
