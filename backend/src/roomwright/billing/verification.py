"""The interface between billing and the app stores.

A verifier raises `ApiError` with `invalid_receipt`, `purchase_pending` or `store_unavailable`.
"""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY = "play"


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """One payment as its store reports it: a credit pack or one period of a subscription."""

    store: Store
    transaction_id: str
    # Shared by every renewal of a subscription: the original transaction id or the purchase token.
    purchase_key: str
    # The subscription that this one replaces in an upgrade or downgrade.
    replaced_purchase_key: str | None = None
    product_id: str
    quantity: int = 1
    # The user id that the app passed to the store. None for a code redeemed outside the app.
    account_id: UUID | None
    purchased_at: datetime
    # None for a credit pack.
    expires_at: datetime | None
    # None if the report has no renewal information.
    will_renew: bool | None = None
    # None if the report cannot tell.
    is_revoked: bool | None = None
    needs_acknowledgement: bool = False
    # When the store made this report. An older report never overrides a newer one.
    reported_at: datetime


class AppStoreVerifier(Protocol):
    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase: ...

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return the notification's purchase, or None if it concerns none."""


class PlayVerifier(Protocol):
    def verify_token(self, product_id: str, purchase_token: str) -> VerifiedPurchase: ...

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Acknowledge a subscription or consume a pack, or else Play refunds it in three days."""

    def list_voided_transaction_ids(self) -> list[str]:
        """Return the orders that were refunded or charged back in the last 30 days."""
