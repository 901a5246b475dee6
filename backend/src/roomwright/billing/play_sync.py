"""Acknowledges Play purchases and polls Play for their renewals and refunds.

These functions commit, so that no lock is held during a request to Play.
"""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update

from roomwright.billing.account_lock import lock_account
from roomwright.billing.credits import settle_credits
from roomwright.billing.models import Purchase
from roomwright.billing.purchases import record_purchase, set_revoked
from roomwright.billing.verification import PlayVerifier, Store, VerifiedPurchase
from roomwright.errors import ApiError, ErrorCode

RETRY_INTERVAL = timedelta(minutes=5)
POLL_INTERVAL = timedelta(days=1)
# Play recovers a subscription from account hold, or resumes a paused one, within this time.
RECOVERY_WINDOW = timedelta(days=120)

logger = logging.getLogger(__name__)


def record_play_purchase(
    session: Session, verifier: PlayVerifier, user_id: UUID, report: VerifiedPurchase
) -> None:
    """Record the purchase, then acknowledge it. A failed acknowledgement is retried later."""
    purchase = record_purchase(session, user_id, report)
    _set_next_verification(session, purchase, datetime.now(UTC) + RETRY_INTERVAL)
    session.commit()
    if report.needs_acknowledgement:
        try:
            verifier.acknowledge_purchase(report)
        except ApiError as error:
            logger.warning("Order %s is not acknowledged: %s.", report.transaction_id, error.code)
            return
    _set_next_verification(session, purchase, _get_next_verification_time(report))
    session.commit()


def verify_due_purchases(
    session: Session, verifier: PlayVerifier, user_id: UUID | None = None
) -> None:
    """Ask Play again about the purchases that are due: those of `user_id`, or everyone's."""
    query = select(Purchase).where(col(Purchase.next_verification_at) <= datetime.now(UTC))
    if user_id is not None:
        query = query.where(Purchase.user_id == user_id)
    for purchase in session.exec(query).all():
        _verify_purchase(session, verifier, purchase)


def revoke_voided_purchases(session: Session, verifier: PlayVerifier) -> None:
    query = select(Purchase).where(
        Purchase.store == Store.PLAY,
        col(Purchase.transaction_id).in_(verifier.list_voided_transaction_ids()),
        ~col(Purchase.is_revoked),
    )
    for purchase in session.exec(query).all():
        if purchase.user_id is not None:
            lock_account(session, purchase.user_id)
            session.refresh(purchase)
            set_revoked(session, purchase.user_id, purchase, is_revoked=True)
            settle_credits(session, purchase.user_id)
            session.commit()


def _verify_purchase(session: Session, verifier: PlayVerifier, purchase: Purchase) -> None:
    if purchase.user_id is None:
        _set_next_verification(session, purchase, None)
    else:
        try:
            report = verifier.verify_token(purchase.product_id, purchase.purchase_key)
            record_play_purchase(session, verifier, purchase.user_id, report)
        except ApiError as error:
            session.rollback()
            logger.warning("Order %s is not verified: %s.", purchase.transaction_id, error.code)
            can_retry = error.code in (ErrorCode.STORE_UNAVAILABLE, ErrorCode.PURCHASE_PENDING)
            retry_at = datetime.now(UTC) + RETRY_INTERVAL if can_retry else None
            _set_next_verification(session, purchase, retry_at)
    session.commit()


def _get_next_verification_time(report: VerifiedPurchase) -> datetime | None:
    now = datetime.now(UTC)
    if report.expires_at is None:
        return None
    if report.expires_at > now:
        return min(report.expires_at, now + POLL_INTERVAL)
    overdue = now - report.expires_at
    if report.will_renew and overdue < RECOVERY_WINDOW:
        # A renewal that is late is polled at doubling intervals.
        return now + min(max(overdue, RETRY_INTERVAL), POLL_INTERVAL)
    return None


def _set_next_verification(session: Session, purchase: Purchase, at: datetime | None) -> None:
    """Schedule `purchase` alone among the orders of its token, since Play reports the latest."""
    session.exec(
        update(Purchase)
        .where(
            col(Purchase.store) == Store.PLAY,
            col(Purchase.purchase_key) == purchase.purchase_key,
            col(Purchase.id) != purchase.id,
            col(Purchase.next_verification_at).is_not(None),
        )
        .values(next_verification_at=None)
    )
    purchase.next_verification_at = at
