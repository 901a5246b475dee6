"""Request and response bodies of the billing routes."""

from datetime import datetime
from enum import StrEnum

from pydantic import Field

from roomwright.billing.tiers import Capabilities, Tier
from roomwright.billing.verification import Store
from roomwright.schemas import ApiModel

MAX_RECEIPT_LENGTH = 65_536


class EntitlementSource(StrEnum):
    APP_STORE = "app_store"
    PLAY = "play"
    OPERATOR = "operator"


class CreditType(StrEnum):
    MONTHLY = "monthly"
    PACK = "pack"


class CreditReason(StrEnum):
    MONTHLY_GRANT = "monthly_grant"
    MONTHLY_EXPIRY = "monthly_expiry"
    PACK = "pack"
    RENDER = "render"
    PHOTO_PLAN = "photo_plan"
    PHOTO_3D = "photo_3d"
    REFUND = "refund"
    REVOCATION = "revocation"


class CreditBalance(ApiModel):
    """`balance` is `monthly` plus `pack`. Pack credits are spendable only with a subscription."""

    balance: int
    monthly: int
    pack: int


class BillingStatus(ApiModel):
    """`periodEnd` and `source` are null on the free tier."""

    tier: Tier
    period_end: datetime | None
    will_renew: bool
    source: EntitlementSource | None
    capabilities: Capabilities
    credits: CreditBalance


class TierOffer(ApiModel):
    """`productId` is null for the free tier."""

    tier: Tier
    product_id: str | None
    capabilities: Capabilities


class CreditPackOffer(ApiModel):
    product_id: str
    credit_count: int


class BillingOffers(ApiModel):
    tiers: list[TierOffer]
    credit_packs: list[CreditPackOffer]


class PurchaseRequest(ApiModel):
    """`receipt` is an App Store signed transaction or a Play purchase token."""

    store: Store
    product_id: str = Field(min_length=1, max_length=100)
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class AppStoreNotificationRequest(ApiModel):
    signed_payload: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class CreditHistoryEntry(ApiModel):
    id: int
    delta: int
    reason: CreditReason
    credit_type: CreditType
    created_at: datetime


class CreditHistoryPage(ApiModel):
    """Newest entries first. `nextCursor` is null on the last page."""

    entries: list[CreditHistoryEntry]
    next_cursor: int | None
