"""Records verified purchases. Each transaction counts once and for one account."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session, col, func, select

from roomwright.accounts.models import User
from roomwright.billing import ledger
from roomwright.billing.account_lock import lock_account
from roomwright.billing.credits import settle_credits
from roomwright.billing.entitlements import list_active_entitlements
from roomwright.billing.models import Purchase
from roomwright.billing.products import CREDIT_COUNT_BY_PRODUCT_ID, TIER_BY_PRODUCT_ID
from roomwright.billing.schemas import CreditReason
from roomwright.billing.subscriptions import find_entitlement, record_subscription_period
from roomwright.billing.tiers import CAPABILITIES_BY_TIER
from roomwright.billing.verification import VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def record_purchase(session: Session, user_id: UUID, report: VerifiedPurchase) -> Purchase:
    """Apply the store's report to the user's entitlements and credits. Idempotent."""
    if report.product_id not in (*TIER_BY_PRODUCT_ID, *CREDIT_COUNT_BY_PRODUCT_ID):
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The receipt is for an unknown product.")
    lock_account(session, user_id)
    # Serializes two accounts that submit the same receipt.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(report.purchase_key, 0))))
    purchase = _find_purchase(session, report)
    _check_owner(session, user_id, purchase, report)
    purchase = purchase or _create_purchase(session, user_id, report)

    if purchase.product_id in TIER_BY_PRODUCT_ID:
        record_subscription_period(session, user_id, purchase, report)
    if report.is_revoked is not None and report.reported_at >= purchase.reported_at:
        purchase.reported_at = report.reported_at
        set_revoked(session, user_id, purchase, is_revoked=report.is_revoked)
    settle_credits(session, user_id)
    return purchase


def record_notified_purchase(session: Session, report: VerifiedPurchase) -> None:
    """Record a purchase that the store reports by itself, unless a retry could not succeed."""
    latest_purchase = _find_latest_purchase_with_key(session, report)
    user_id = report.account_id or (latest_purchase.user_id if latest_purchase else None)
    if user_id is None or session.get(User, user_id) is None:
        return
    try:
        with session.begin_nested():
            record_purchase(session, user_id, report)
    except ApiError as error:
        logger.warning("Transaction %s is not recorded: %s.", report.transaction_id, error.code)


def set_revoked(session: Session, user_id: UUID, purchase: Purchase, *, is_revoked: bool) -> None:
    """Apply a store refund or its reversal. The transaction must hold the account lock."""
    if purchase.is_revoked == is_revoked:
        return
    purchase.is_revoked = is_revoked
    if entitlement := find_entitlement(session, purchase):
        entitlement.is_revoked = is_revoked
    elif is_revoked:
        remaining = ledger.sum_credit_balance(session, user_id).pack
        delta = -min(remaining, _get_pack_credit_count(purchase))
        ledger.append_entry(
            session, user_id, delta, CreditReason.REVOCATION, purchase_id=purchase.id
        )
    else:
        _grant_pack_credits(session, user_id, purchase)


def _find_purchase(session: Session, report: VerifiedPurchase) -> Purchase | None:
    query = select(Purchase).where(
        Purchase.store == report.store, Purchase.transaction_id == report.transaction_id
    )
    # The session may hold a copy that it read before it took the locks.
    return session.exec(query.execution_options(populate_existing=True)).one_or_none()


def _find_latest_purchase_with_key(session: Session, report: VerifiedPurchase) -> Purchase | None:
    query = select(Purchase).where(
        Purchase.store == report.store, Purchase.purchase_key == report.purchase_key
    )
    return session.exec(query.order_by(col(Purchase.reported_at).desc()).limit(1)).first()


def _check_owner(
    session: Session, user_id: UUID, purchase: Purchase | None, report: VerifiedPurchase
) -> None:
    if purchase is None and report.account_id is not None:
        is_owner = report.account_id == user_id
    else:
        # A receipt that names no account belongs to whoever submitted its subscription first.
        claimed_purchase = purchase or _find_latest_purchase_with_key(session, report)
        is_owner = claimed_purchase is None or claimed_purchase.user_id == user_id
    if not is_owner:
        raise ApiError(
            ErrorCode.RECEIPT_ACCOUNT_MISMATCH, "The receipt belongs to another account."
        )


def _create_purchase(session: Session, user_id: UUID, report: VerifiedPurchase) -> Purchase:
    purchase = Purchase(
        user_id=user_id,
        store=report.store,
        transaction_id=report.transaction_id,
        purchase_key=report.purchase_key,
        product_id=report.product_id,
        quantity=report.quantity,
        reported_at=report.reported_at,
    )
    session.add(purchase)
    session.flush()
    if report.product_id in CREDIT_COUNT_BY_PRODUCT_ID:
        if report.is_revoked:
            purchase.is_revoked = True
        else:
            _check_pack_eligibility(session, user_id, report)
            _grant_pack_credits(session, user_id, purchase)
    return purchase


def _check_pack_eligibility(session: Session, user_id: UUID, report: VerifiedPurchase) -> None:
    """Accept a subscription at either time, so that a receipt that arrives late still counts."""
    if not any(
        CAPABILITIES_BY_TIER[entitlement.tier].can_buy_credit_packs
        for at in (datetime.now(UTC), report.purchased_at)
        for entitlement in list_active_entitlements(session, user_id, at)
    ):
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "A credit pack needs a subscription.")


def _grant_pack_credits(session: Session, user_id: UUID, purchase: Purchase) -> None:
    granted = ledger.sum_credits_of_purchase(session, user_id, purchase.id)
    delta = _get_pack_credit_count(purchase) - granted
    ledger.append_entry(session, user_id, delta, CreditReason.PACK, purchase_id=purchase.id)


def _get_pack_credit_count(purchase: Purchase) -> int:
    return CREDIT_COUNT_BY_PRODUCT_ID[purchase.product_id] * purchase.quantity
