"""Verifies StoreKit 2 signed transactions and App Store Server Notifications, version 2."""

from dataclasses import replace
from typing import Literal, TypeVar
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, Field, ValidationError

from roomwright.billing.stores.settings import StoreSettings
from roomwright.billing.stores.signed_data import SignedPayload, verify_signed_data
from roomwright.billing.verification import Store, VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode
from roomwright.schemas import ApiModel

PayloadT = TypeVar("PayloadT", bound=SignedPayload)


class Transaction(SignedPayload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    # App Review buys in the sandbox. Both environments are signed by the same root.
    environment: Literal["Production", "Sandbox"]
    quantity: int = Field(default=1, ge=1)
    app_account_token: UUID | None = None
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


class SignedDataVerifier:
    """The production `AppStoreVerifier`. It makes no network request."""

    def __init__(self, bundle_id: str, root_certificate: x509.Certificate) -> None:
        self._bundle_id = bundle_id
        self._root_certificate = root_certificate

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = self._decode_payload(signed_transaction, Transaction)
        if transaction.bundle_id != self._bundle_id:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The transaction is for another app.")
        return VerifiedPurchase(
            store=Store.APP_STORE,
            # Ids are unique only within an environment.
            transaction_id=f"{transaction.environment}:{transaction.transaction_id}",
            purchase_key=f"{transaction.environment}:{transaction.original_transaction_id}",
            product_id=transaction.product_id,
            quantity=transaction.quantity,
            account_id=transaction.app_account_token,
            purchased_at=transaction.purchase_date,
            expires_at=transaction.expires_date,
            is_revoked=transaction.revocation_date is not None,
            reported_at=transaction.signed_date,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        data = self._decode_payload(signed_payload, Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        purchase = self.verify_transaction(data.signed_transaction_info)
        if data.signed_renewal_info is None or purchase.expires_at is None:
            return purchase
        renewal = self._decode_payload(data.signed_renewal_info, RenewalInfo)
        grace_period_end = renewal.grace_period_expires_date or purchase.expires_at
        return replace(
            purchase,
            will_renew=renewal.auto_renew_status,
            expires_at=max(purchase.expires_at, grace_period_end),
        )

    def _decode_payload(self, signed_data: str, payload_type: type[PayloadT]) -> PayloadT:
        payload = verify_signed_data(signed_data, self._root_certificate)
        try:
            return payload_type.model_validate(payload)
        except ValidationError as error:
            raise ApiError(
                ErrorCode.INVALID_RECEIPT, f"The payload is not a valid {payload_type.__name__}."
            ) from error


def create_app_store_verifier(settings: StoreSettings) -> SignedDataVerifier | None:
    if settings.app_store_bundle_id is None or settings.app_store_root_certificate_path is None:
        return None
    certificate_bytes = settings.app_store_root_certificate_path.read_bytes()
    return SignedDataVerifier(
        settings.app_store_bundle_id, x509.load_der_x509_certificate(certificate_bytes)
    )
