"""The products that the stores sell. Prices are set in the stores."""

from collections.abc import Mapping

from roomwright.billing.tiers import Tier

TIER_BY_PRODUCT_ID: Mapping[str, Tier] = {
    "roomwright.starter.monthly": Tier.STARTER,
    "roomwright.plus.monthly": Tier.PLUS,
    "roomwright.professional.monthly": Tier.PROFESSIONAL,
}

CREDIT_COUNT_BY_PRODUCT_ID: Mapping[str, int] = {
    "roomwright.credits.10": 10,
    "roomwright.credits.50": 50,
    "roomwright.credits.200": 200,
}
