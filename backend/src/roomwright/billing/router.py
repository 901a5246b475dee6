from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from roomwright.accounts.dependencies import CurrentUser
from roomwright.billing import service
from roomwright.billing.dependencies import get_current_capabilities
from roomwright.billing.schemas import (
    AppStoreNotificationRequest,
    BillingOffers,
    BillingStatus,
    CreditHistoryPage,
    PurchaseRequest,
)
from roomwright.billing.verification import Store
from roomwright.dependencies import AppServices, AppSettings, DatabaseSession
from roomwright.rate_limits import AppRateLimiter
from roomwright.schemas import MAX_SAFE_INTEGER

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/status", dependencies=[Depends(get_current_capabilities)])
def get_billing_status(session: DatabaseSession, user: CurrentUser) -> BillingStatus:
    return service.get_billing_status(session, user.id)


@router.get("/offers")
async def get_billing_offers() -> BillingOffers:
    """List the tiers, lowest first, and the credit packs."""
    return service.get_billing_offers()


@router.post("/purchases", dependencies=[Depends(get_current_capabilities)])
def submit_purchase(
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    limiter: AppRateLimiter,
    user: CurrentUser,
    body: PurchaseRequest,
) -> BillingStatus:
    """Record a new or restored purchase. A repeated receipt changes nothing."""
    if body.store is Store.PLAY:
        limiter.count_attempt("Play receipt", str(user.id), settings.play_receipt_limit_per_account)
    service.submit_purchase(session, services, user.id, body)
    return service.get_billing_status(session, user.id)


@router.get("/credits")
def get_credit_history(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Annotated[int | None, Query(ge=0, le=MAX_SAFE_INTEGER)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> CreditHistoryPage:
    return service.get_credit_history(session, user.id, cursor, limit)


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    session: DatabaseSession, services: AppServices, body: AppStoreNotificationRequest
) -> None:
    """Receive an App Store Server Notification, version 2. Its signature authenticates it."""
    service.receive_app_store_notification(session, services, body.signed_payload)
