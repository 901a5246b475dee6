"""Authenticates a request by its bearer token."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roomwright.accounts.models import User
from roomwright.accounts.sessions import find_session_user
from roomwright.accounts.tokens import decode_access_token
from roomwright.dependencies import AppSettings, DatabaseSession
from roomwright.errors import ApiError, ErrorCode


async def get_current_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    settings: AppSettings,
) -> UUID:
    return decode_access_token(settings, credentials.credentials)


CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


def get_current_user(session_id: CurrentSessionId, session: DatabaseSession) -> User:
    # Reading through the session's row makes a revocation apply to unexpired access tokens.
    user = find_session_user(session, session_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session was revoked.")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
