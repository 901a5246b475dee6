"""Starts, rotates and revokes sign-in sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from roomwright.accounts import schemas
from roomwright.accounts.models import AuthSession, User
from roomwright.accounts.tokens import create_token_pair, decode_refresh_token
from roomwright.errors import ApiError, ErrorCode
from roomwright.settings import Settings

# Built once, like every query that a save runs: building one costs as much as executing it.
SESSION_USER_QUERY = select(User).join(AuthSession).where(AuthSession.id == bindparam("session_id"))


def get_session_expiry(settings: Settings) -> datetime:
    return datetime.now(UTC) + timedelta(days=settings.refresh_token_lifetime_days)


def start_session(session: Session, settings: Settings, user: User) -> schemas.SessionResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_session_expiry(settings))
    session.add(auth_session)
    tokens = create_token_pair(settings, auth_session)
    return schemas.SessionResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=schemas.User.model_validate(user),
    )


def refresh_session(session: Session, settings: Settings, refresh_token: str) -> schemas.TokenPair:
    """Exchange `refresh_token` for a new pair.

    A token can be exchanged again until one of its successors is used, so a client that lost the
    response can retry. Any other reuse means that two clients hold the session, and revokes it.
    """
    claims = decode_refresh_token(settings, refresh_token)
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None:
        # The distinct code tells each of the account's devices to erase its cache.
        if session.get(User, claims.user_id) is None:
            raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account was deleted.")
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "The session was revoked.")
    if auth_session.last_used_token_id not in (claims.token_id, claims.parent_token_id):
        session.delete(auth_session)
        # The error would otherwise roll the revocation back.
        session.commit()
        raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "The refresh token was superseded.")
    auth_session.last_used_token_id = claims.token_id
    auth_session.expires_at = get_session_expiry(settings)
    return create_token_pair(settings, auth_session)


def find_session_user(session: Session, session_id: UUID) -> User | None:
    return session.exec(SESSION_USER_QUERY, params={"session_id": session_id}).first()


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


def revoke_user_sessions(session: Session, user: User, except_id: UUID | None = None) -> None:
    session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user.id, col(AuthSession.id) != except_id
        )
    )
