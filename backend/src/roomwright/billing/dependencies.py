from typing import Annotated

from fastapi import Depends

from roomwright.accounts.dependencies import CurrentUser
from roomwright.billing.entitlements import get_capabilities, get_tier
from roomwright.billing.play_sync import verify_due_purchases
from roomwright.billing.tiers import Capabilities
from roomwright.dependencies import AppServices, DatabaseSession


def get_current_capabilities(
    session: DatabaseSession, services: AppServices, user: CurrentUser
) -> Capabilities:
    """Return the caller's capabilities, with any Play renewal that the worker has not seen yet."""
    if services.play_verifier is not None:
        verify_due_purchases(session, services.play_verifier, user.id)
    return get_capabilities(session, user.id, get_tier(session, user.id))


CurrentCapabilities = Annotated[Capabilities, Depends(get_current_capabilities)]
