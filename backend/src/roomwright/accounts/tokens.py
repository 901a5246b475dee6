"""Encodes and decodes the signed access and refresh tokens."""

from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid4

import jwt

from roomwright.accounts.models import AuthSession
from roomwright.accounts.schemas import TokenPair
from roomwright.errors import ApiError, ErrorCode
from roomwright.settings import Settings

ALGORITHM = "HS256"
# Distinct audiences keep one kind of token from being accepted as the other.
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"


class AccessClaims(NamedTuple):
    session_id: UUID
    # In seconds since the epoch.
    expiry_time: float


class RefreshClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    token_id: UUID
    # The refresh token that was exchanged for this one.
    parent_token_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_token_pair(settings: Settings, auth_session: AuthSession) -> TokenPair:
    key = load_signing_key(settings)
    access_claims = {
        "aud": ACCESS_AUDIENCE,
        "sid": str(auth_session.id),
        "exp": datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    refresh_claims = {
        "aud": REFRESH_AUDIENCE,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "jti": str(uuid4()),
        "parent": str(auth_session.last_used_token_id),
        "exp": auth_session.expires_at,
    }
    return TokenPair(
        access_token=jwt.encode(access_claims, key, ALGORITHM),
        refresh_token=jwt.encode(refresh_claims, key, ALGORITHM),
    )


def decode_token(
    settings: Settings, token: str, audience: str, error_code: ErrorCode
) -> dict[str, Any]:
    try:
        return jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise ApiError(error_code, f"The {audience} token is invalid or expired.") from None


def decode_access_claims(settings: Settings, token: str) -> AccessClaims:
    claims = decode_token(settings, token, ACCESS_AUDIENCE, ErrorCode.UNAUTHENTICATED)
    return AccessClaims(session_id=UUID(claims["sid"]), expiry_time=claims["exp"])


def decode_access_token(settings: Settings, token: str) -> UUID:
    """Return the id of the token's `AuthSession`."""
    return decode_access_claims(settings, token).session_id


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    claims = decode_token(settings, token, REFRESH_AUDIENCE, ErrorCode.INVALID_REFRESH_TOKEN)
    return RefreshClaims(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims["sid"]),
        token_id=UUID(claims["jti"]),
        parent_token_id=UUID(claims["parent"]),
    )
