"""Authenticates a request by its bearer token."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any, cast
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roomwright.accounts.models import User
from roomwright.accounts.sessions import find_session_user
from roomwright.accounts.tokens import decode_access_token
from roomwright.dependencies import AppSettings, DatabaseSession
from roomwright.errors import ApiError, ErrorCode

read_bearer_token = HTTPBearer()


async def get_current_session_id(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(read_bearer_token)],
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


class TokenFirstRoute(APIRoute):
    """Verifies the token before a large body is read. FastAPI parses a body before dependencies."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def verify_token_first(request: Request) -> Response:
            credentials = cast(HTTPAuthorizationCredentials, await read_bearer_token(request))
            decode_access_token(request.app.state.settings, credentials.credentials)
            return await handle_request(request)

        return verify_token_first
