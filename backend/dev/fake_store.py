"""Accepts the unsigned receipts of the app's fake `Billing`."""

from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationError

from roomwright.billing.verification import Store, VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode
from roomwright.schemas import SINGLE_LINE_PATTERN, ApiModel


class FakeReceipt(ApiModel):
    transaction_id: str = Field(max_length=100, pattern=SINGLE_LINE_PATTERN)
    product_id: str
    account_id: UUID
    purchased_at: AwareDatetime
    expires_at: AwareDatetime | None


class FakeAppStoreVerifier:
    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        try:
            receipt = FakeReceipt.model_validate_json(signed_transaction)
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The fake receipt is malformed.") from error
        is_subscription = receipt.expires_at is not None
        return VerifiedPurchase(
            store=Store.APP_STORE,
            transaction_id=receipt.transaction_id,
            # An account has one subscription, so a new tier replaces the previous one.
            purchase_key=str(receipt.account_id) if is_subscription else receipt.transaction_id,
            product_id=receipt.product_id,
            account_id=receipt.account_id,
            purchased_at=receipt.purchased_at,
            expires_at=receipt.expires_at,
            reported_at=receipt.purchased_at,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase:
        return self.verify_transaction(signed_payload)
