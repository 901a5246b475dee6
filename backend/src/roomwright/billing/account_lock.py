from uuid import UUID

from sqlmodel import Session, select

from roomwright.accounts.models import User
from roomwright.errors import ApiError, ErrorCode


def lock_account(session: Session, user_id: UUID) -> None:
    """Serialize changes to the user's plan count, entitlements and credits until the commit."""
    # `key_share` selects FOR NO KEY UPDATE, which does not block inserts that reference the user.
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if session.exec(query).one_or_none() is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account does not exist.")
