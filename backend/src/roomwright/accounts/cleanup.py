from datetime import UTC, datetime

from sqlmodel import Session, col, delete

from roomwright.accounts.models import AuthSession, PasswordResetToken


def purge_expired_tokens(session: Session) -> None:
    """Delete the sessions and reset tokens that can no longer be used."""
    now = datetime.now(UTC)
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now))
    session.exec(delete(PasswordResetToken).where(col(PasswordResetToken.expires_at) < now))
