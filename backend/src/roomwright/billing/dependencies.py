from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import Session

from roomwright.accounts.dependencies import CurrentUser
from roomwright.billing.entitlements import get_capabilities, get_tier
from roomwright.billing.play_sync import verify_due_purchases
from roomwright.billing.tiers import Capabilities, Tier
from roomwright.dependencies import AppServices, DatabaseSession
from roomwright.services import Services


def load_current_tier(session: Session, services: Services, user_id: UUID) -> Tier:
    """Return the user's tier, with any Play renewal that the worker has not seen yet."""
    if services.play_verifier is not None:
        verify_due_purchases(session, services.play_verifier, user_id)
    return get_tier(session, user_id)


def get_current_capabilities(
    session: DatabaseSession, services: AppServices, user: CurrentUser
) -> Capabilities:
    return get_capabilities(session, user.id, load_current_tier(session, services, user.id))


CurrentCapabilities = Annotated[Capabilities, Depends(get_current_capabilities)]
