"""Authorizes a request that can carry a bearer token, a link token, both or neither."""

from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from roomwright.accounts.dependencies import get_current_user
from roomwright.accounts.tokens import decode_access_token
from roomwright.dependencies import AppSettings
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.roles import PlanAccess, require_plan_access


@dataclass(frozen=True, kw_only=True)
class Visitor:
    """Credentials that have not been compared with the database yet."""

    session_id: UUID | None = None
    link_token: str | None = field(default=None, repr=False)


async def get_visitor(
    settings: AppSettings,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    link_token: Annotated[str | None, Header(alias="X-Link-Token")] = None,
) -> Visitor:
    session_id = decode_access_token(settings, credentials.credentials) if credentials else None
    return Visitor(session_id=session_id, link_token=link_token)


CurrentVisitor = Annotated[Visitor, Depends(get_visitor)]


def authenticate_visitor(session: Session, visitor: Visitor) -> UUID | None:
    """Return the id of the signed-in user, or None for a request without a bearer token."""
    return get_current_user(visitor.session_id, session).id if visitor.session_id else None


def identify_visitor(session: Session, visitor: Visitor) -> UUID | None:
    """Like `authenticate_visitor`, but refuse a request that has no token of either kind."""
    if visitor.session_id is None and visitor.link_token is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "A bearer token or a link token is required.")
    return authenticate_visitor(session, visitor)


def authorize_visitor(session: Session, visitor: Visitor, plan_id: UUID) -> PlanAccess:
    user_id = identify_visitor(session, visitor)
    return require_plan_access(session, plan_id, user_id=user_id, link_token=visitor.link_token)
