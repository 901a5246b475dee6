"""What the billing routes do."""

from typing import TypeVar
from uuid import UUID

from sqlmodel import Session

from roomwright.billing import ledger
from roomwright.billing.credits import get_credit_balance, settle_credits
from roomwright.billing.entitlements import find_current_entitlement, get_capabilities
from roomwright.billing.play_sync import record_play_purchase
from roomwright.billing.products import CREDIT_COUNT_BY_PRODUCT_ID, TIER_BY_PRODUCT_ID
from roomwright.billing.purchases import record_notified_purchase, record_purchase
from roomwright.billing.schemas import (
    BillingOffers,
    BillingStatus,
    CreditHistoryPage,
    CreditPackOffer,
    PurchaseRequest,
    TierOffer,
)
from roomwright.billing.tiers import CAPABILITIES_BY_TIER, Tier
from roomwright.billing.verification import Store
from roomwright.errors import ApiError, ErrorCode
from roomwright.services import Services

VerifierT = TypeVar("VerifierT")


def get_billing_status(session: Session, user_id: UUID) -> BillingStatus:
    balance = get_credit_balance(session, user_id)
    entitlement = find_current_entitlement(session, user_id)
    tier = entitlement.tier if entitlement else Tier.FREE
    return BillingStatus(
        tier=tier,
        period_end=entitlement.period_end if entitlement else None,
        will_renew=entitlement.will_renew if entitlement else False,
        source=entitlement.source if entitlement else None,
        capabilities=get_capabilities(session, user_id, tier),
        credits=balance,
    )


def get_billing_offers() -> BillingOffers:
    product_id_by_tier = {tier: product_id for product_id, tier in TIER_BY_PRODUCT_ID.items()}
    return BillingOffers(
        tiers=[
            TierOffer(tier=tier, product_id=product_id_by_tier.get(tier), capabilities=capabilities)
            for tier, capabilities in CAPABILITIES_BY_TIER.items()
        ],
        credit_packs=[
            CreditPackOffer(product_id=product_id, credit_count=credit_count)
            for product_id, credit_count in CREDIT_COUNT_BY_PRODUCT_ID.items()
        ],
    )


def submit_purchase(
    session: Session, services: Services, user_id: UUID, request: PurchaseRequest
) -> None:
    """Verify and record a receipt. The product that counts is the one that the store reports."""
    if request.store is Store.APP_STORE:
        app_store_verifier = _require_verifier(services.app_store_verifier, request.store)
        record_purchase(session, user_id, app_store_verifier.verify_transaction(request.receipt))
    else:
        play_verifier = _require_verifier(services.play_verifier, request.store)
        report = play_verifier.verify_token(request.product_id, request.receipt)
        record_play_purchase(session, play_verifier, user_id, report)


def receive_app_store_notification(
    session: Session, services: Services, signed_payload: str
) -> None:
    verifier = _require_verifier(services.app_store_verifier, Store.APP_STORE)
    if report := verifier.verify_notification(signed_payload):
        record_notified_purchase(session, report)


def get_credit_history(
    session: Session, user_id: UUID, cursor: int | None, page_size: int
) -> CreditHistoryPage:
    settle_credits(session, user_id)
    return ledger.load_history_page(session, user_id, cursor, page_size)


def _require_verifier(verifier: VerifierT | None, store: Store) -> VerifierT:
    if verifier is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"The store {store} is not configured.")
    return verifier
