"""Revokes the Sign in with Apple grant of a deleted account, as the App Store requires.

The grant's row outlives the account, so a deletion succeeds while Apple is unreachable.
"""

from contextlib import suppress
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from roomwright.accounts.models import AppleGrant
from roomwright.accounts.social.apple_tokens import AppleTokenClient
from roomwright.errors import ApiError


def record_apple_grant(session: Session, user_id: UUID, subject: str, refresh_token: str) -> None:
    """Replace the subject's earlier grant, which cancels a revocation that is still pending."""
    values = {"user_id": user_id, "refresh_token": refresh_token}
    statement = insert(AppleGrant).values(subject=subject, **values)
    session.exec(statement.on_conflict_do_update(index_elements=["subject"], set_=values))


def revoke_orphaned_grants(session: Session, client: AppleTokenClient) -> None:
    """A grant whose revocation fails stays for the next run."""
    is_orphaned = col(AppleGrant.user_id).is_(None)
    for subject in session.exec(select(AppleGrant.subject).where(is_orphaned)).all():
        query = select(AppleGrant).where(AppleGrant.subject == subject, is_orphaned)
        if grant := session.exec(query.with_for_update(skip_locked=True)).one_or_none():
            with suppress(ApiError):
                client.revoke_token(grant.refresh_token)
                session.delete(grant)
        session.commit()
