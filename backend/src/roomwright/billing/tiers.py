"""The tier table: the one definition of what each tier may do."""

from collections.abc import Mapping
from enum import StrEnum

from pydantic import Field

from roomwright.schemas import ApiModel


class Tier(StrEnum):
    """Declared from lowest to highest."""

    FREE = "free"
    STARTER = "starter"
    PLUS = "plus"
    PROFESSIONAL = "professional"


class Capabilities(ApiModel):
    """A null limit means unlimited."""

    plan_limit: int | None
    offline_operation_limit: int | None
    has_offline_access: bool
    has_full_catalog: bool
    can_use_3d: bool = Field(alias="canUse3d")
    can_use_ar: bool
    can_share: bool
    can_export: bool
    can_buy_credit_packs: bool
    monthly_credits: int
    has_export_footer: bool
    shows_ads: bool


def _create_capabilities(
    tier: Tier, *, plan_limit: int | None, monthly_credits: int
) -> Capabilities:
    is_paid = tier is not Tier.FREE
    is_professional = tier is Tier.PROFESSIONAL
    return Capabilities(
        plan_limit=plan_limit,
        offline_operation_limit=None if is_professional else 50,
        has_offline_access=is_professional,
        has_full_catalog=is_paid,
        can_use_3d=is_paid,
        can_use_ar=is_paid,
        can_share=is_paid,
        can_export=is_paid,
        can_buy_credit_packs=is_paid,
        monthly_credits=monthly_credits,
        has_export_footer=not is_professional,
        shows_ads=not is_paid,
    )


CAPABILITIES_BY_TIER: Mapping[Tier, Capabilities] = {
    tier: _create_capabilities(tier, plan_limit=plan_limit, monthly_credits=monthly_credits)
    for tier, plan_limit, monthly_credits in (
        (Tier.FREE, 1, 0),
        (Tier.STARTER, 25, 0),
        (Tier.PLUS, 25, 20),
        (Tier.PROFESSIONAL, None, 200),
    )
}


def get_tier_rank(tier: Tier) -> int:
    return list(Tier).index(tier)
