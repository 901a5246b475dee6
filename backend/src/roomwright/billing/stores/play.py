"""Verifies purchase tokens with the Play Developer API."""

import re
from datetime import UTC, datetime
from hashlib import sha256
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import BaseModel, ValidationError

from roomwright.billing.products import CREDIT_COUNT_BY_PRODUCT_ID, TIER_BY_PRODUCT_ID
from roomwright.billing.stores.play_schemas import (
    ProductPurchase,
    ProductPurchaseState,
    ServiceAccountKey,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from roomwright.billing.stores.settings import StoreSettings
from roomwright.billing.verification import Store, VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode

PLAY_API_URL = "https://androidpublisher.googleapis.com"
PLAY_API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 5
# A token becomes one segment of a URL path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,1999}")
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

ModelT = TypeVar("ModelT", bound=BaseModel)


class PlayApiVerifier:
    """The production `PlayVerifier`."""

    def __init__(self, package_name: str, key: ServiceAccountKey, api_url: str) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._client = AssertionClient(
            token_endpoint=key.token_uri,
            issuer=key.client_email,
            subject=None,
            claims={"scope": PLAY_API_SCOPE},
            key=RSAKey.import_key(key.private_key.get_secret_value()),
            alg="RS256",
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def verify_token(self, product_id: str, purchase_token: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The purchase token is malformed.")
        if product_id in TIER_BY_PRODUCT_ID:
            return self._verify_subscription(purchase_token)
        if product_id in CREDIT_COUNT_BY_PRODUCT_ID:
            return self._verify_product(product_id, purchase_token)
        raise ApiError(ErrorCode.INVALID_RECEIPT, "productId names no product.")

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        token_path = f"{purchase.product_id}/tokens/{purchase.purchase_key}"
        if purchase.product_id in TIER_BY_PRODUCT_ID:
            self._send_request("POST", f"subscriptions/{token_path}:acknowledge")
        else:
            self._send_request("POST", f"products/{token_path}:consume")

    def list_voided_transaction_ids(self) -> list[str]:
        order_ids: list[str] = []
        # Type 1 includes subscriptions.
        parameters = {"type": "1"}
        while True:
            page = self._fetch_resource("voidedpurchases", VoidedPurchasePage, parameters)
            order_ids += (purchase.order_id for purchase in page.voided_purchases)
            if not page.token_pagination.next_page_token:
                return order_ids
            parameters["token"] = page.token_pagination.next_page_token

    def _verify_subscription(self, token: str) -> VerifiedPurchase:
        now = datetime.now(UTC)
        purchase = self._fetch_resource(f"subscriptionsv2/tokens/{token}", SubscriptionPurchase)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise ApiError(ErrorCode.PURCHASE_PENDING, "The payment is pending.")
        paid_items = [
            (item.expiry_time, item.latest_successful_order_id, item)
            for item in purchase.line_items
            if item.expiry_time and item.latest_successful_order_id
        ]
        if not paid_items:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The subscription has no paid order.")
        expires_at, order_id, item = max(paid_items, key=lambda paid_item: paid_item[0])
        return VerifiedPurchase(
            store=Store.PLAY,
            transaction_id=order_id,
            purchase_key=token,
            replaced_purchase_key=purchase.linked_purchase_token,
            product_id=item.product_id,
            account_id=_parse_account_id(
                purchase.external_account_identifiers.obfuscated_external_account_id
            ),
            # Play does not report when the current period started.
            purchased_at=min(now, expires_at),
            expires_at=expires_at,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            needs_acknowledgement=(
                purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
                and expires_at > now
            ),
            reported_at=now,
        )

    def _verify_product(self, product_id: str, token: str) -> VerifiedPurchase:
        now = datetime.now(UTC)
        purchase = self._fetch_resource(f"products/{product_id}/tokens/{token}", ProductPurchase)
        if purchase.purchase_state is ProductPurchaseState.PENDING:
            raise ApiError(ErrorCode.PURCHASE_PENDING, "The payment is pending.")
        is_canceled = purchase.purchase_state is ProductPurchaseState.CANCELED
        return VerifiedPurchase(
            store=Store.PLAY,
            transaction_id=purchase.order_id or sha256(token.encode()).hexdigest(),
            purchase_key=token,
            product_id=purchase.product_id or product_id,
            quantity=purchase.quantity,
            account_id=_parse_account_id(purchase.obfuscated_external_account_id),
            purchased_at=purchase.purchase_time_millis,
            expires_at=None,
            # A voided order can still read as purchased.
            is_revoked=True if is_canceled else None,
            needs_acknowledgement=not is_canceled and not purchase.consumption_state,
            reported_at=now,
        )

    def _fetch_resource(
        self, path: str, model: type[ModelT], parameters: dict[str, str] | None = None
    ) -> ModelT:
        response = self._send_request("GET", path, parameters)
        try:
            return model.model_validate_json(response.content)
        except ValidationError as error:
            raise ApiError(
                ErrorCode.STORE_UNAVAILABLE, f"Play's response is not a valid {model.__name__}."
            ) from error

    def _send_request(
        self, method: str, path: str, parameters: dict[str, str] | None = None
    ) -> httpx2.Response:
        url = f"{self._purchases_url}/{path}"
        try:
            response = self._client.request(method, url, params=parameters)
        except (httpx2.HTTPError, AuthlibBaseError, ValueError) as error:
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The request to Play failed.") from error
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "Play does not know the purchase token.")
        if not response.is_success:
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"Play answered {response.status_code}.")
        return response


def _parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value) if value else None
    except ValueError as error:
        raise ApiError(
            ErrorCode.RECEIPT_ACCOUNT_MISMATCH, "obfuscatedExternalAccountId is not a user id."
        ) from error


def create_play_verifier(settings: StoreSettings) -> PlayApiVerifier | None:
    if settings.play_package_name is None or settings.play_service_account_path is None:
        return None
    key = ServiceAccountKey.model_validate_json(settings.play_service_account_path.read_bytes())
    return PlayApiVerifier(settings.play_package_name, key, PLAY_API_URL)
