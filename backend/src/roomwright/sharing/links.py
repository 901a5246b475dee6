"""Creates, lists and revokes the links of a plan."""

import secrets
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.billing.tiers import Capabilities
from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import MAX_ACTIVE_LINKS_PER_PLAN
from roomwright.plans.access import check_not_deleted
from roomwright.plans.models import ShareLink
from roomwright.plans.roles import find_link, require_owned_plan
from roomwright.plans.schemas import LinkMode
from roomwright.settings import Settings
from roomwright.sharing.schemas import Link

# Encodes to the 32 characters of `LINK_TOKEN_PATTERN`.
TOKEN_BYTE_COUNT = 24
PAGE_PATH_PREFIX = "/s/"


def create_link(
    session: Session, user_id: UUID, capabilities: Capabilities, plan_id: UUID, mode: LinkMode
) -> ShareLink:
    check_not_deleted(require_owned_plan(session, plan_id, user_id))
    if not capabilities.can_share:
        raise ApiError(
            ErrorCode.SUBSCRIPTION_REQUIRED, "The caller's tier does not include sharing."
        )
    if len(_list_active_links(session, plan_id)) >= MAX_ACTIVE_LINKS_PER_PLAN:
        raise ApiError(
            ErrorCode.LINK_LIMIT_REACHED,
            f"A plan can have at most {MAX_ACTIVE_LINKS_PER_PLAN} active links.",
        )
    link = ShareLink(token=secrets.token_urlsafe(TOKEN_BYTE_COUNT), plan_id=plan_id, mode=mode)
    session.add(link)
    return link


def list_links(session: Session, user_id: UUID, plan_id: UUID) -> list[ShareLink]:
    require_owned_plan(session, plan_id, user_id, lock=None)
    return _list_active_links(session, plan_id)


def revoke_link(session: Session, user_id: UUID, token: str) -> ShareLink:
    link = require_link(session, token)
    plan = require_owned_plan(session, link.plan_id, user_id)
    if link.revoked_at is None:
        link.revoked_at = datetime.now(UTC)
        plan.metadata_version += 1
    return link


def require_link(session: Session, token: str) -> ShareLink:
    """Return the link, revoked or not."""
    link = find_link(session, token)
    if link is None:
        raise ApiError(ErrorCode.LINK_NOT_FOUND, "No link has this token.")
    return link


def get_link_url(settings: Settings, token: str) -> str:
    return settings.get_public_url(PAGE_PATH_PREFIX + token)


def describe_link(settings: Settings, link: ShareLink) -> Link:
    return Link(
        token=link.token,
        url=get_link_url(settings, link.token),
        mode=link.mode,
        created_at=link.created_at,
        last_edit_at=link.last_edit_at,
    )


def _list_active_links(session: Session, plan_id: UUID) -> list[ShareLink]:
    query = select(ShareLink).where(
        ShareLink.plan_id == plan_id, col(ShareLink.revoked_at).is_(None)
    )
    return list(session.exec(query.order_by(col(ShareLink.created_at).desc())))
