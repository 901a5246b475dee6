"""The fields that billing reads from the Play Developer API, version 3."""

from enum import IntEnum

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, SecretStr

from roomwright.schemas import ApiModel


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class ExternalAccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[SubscriptionLineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: ExternalAccountIdentifiers = ExternalAccountIdentifiers()


class ProductPurchaseState(IntEnum):
    PURCHASED = 0
    CANCELED = 1
    PENDING = 2


class ProductPurchase(ApiModel):
    purchase_state: ProductPurchaseState
    # 1 once consumed.
    consumption_state: bool
    purchase_time_millis: AwareDatetime
    # Absent for a promo code.
    order_id: str | None = None
    product_id: str | None = None
    quantity: int = Field(default=1, ge=1)
    obfuscated_external_account_id: str | None = None


class VoidedPurchase(ApiModel):
    order_id: str


class TokenPagination(ApiModel):
    next_page_token: str | None = None


class VoidedPurchasePage(ApiModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = TokenPagination()
