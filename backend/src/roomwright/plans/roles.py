"""Decides in which role a user or a link token reaches a plan."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import Enum, StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import DELETED_PLAN_RETENTION_DAYS
from roomwright.plans.models import LinkMember, Plan, ShareLink

LINK_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")


class PlanRole(StrEnum):
    OWNER = "owner"
    # A user who joined through an edit link.
    EDITOR = "editor"
    # Anyone who presents the token of an active link, of either mode.
    VIEWER = "viewer"


class PlanLock(Enum):
    # Keeps the plan at one version while its content is read.
    SHARED = auto()
    # Whatever changes the content or withdraws access holds this one.
    EXCLUSIVE = auto()


PLAN_QUERY = (
    select(Plan)
    .where(
        Plan.id == bindparam("plan_id"),
        col(Plan.deleted_at).is_(None) | (col(Plan.deleted_at) > bindparam("retention_cutoff")),
    )
    .execution_options(populate_existing=True)
)
PLAN_QUERY_BY_LOCK = {
    None: PLAN_QUERY,
    PlanLock.SHARED: PLAN_QUERY.with_for_update(read=True),
    PlanLock.EXCLUSIVE: PLAN_QUERY.with_for_update(),
}


@dataclass(frozen=True, kw_only=True)
class PlanAccess:
    plan: Plan
    role: PlanRole
    # The link that grants the role. None for the owner.
    link: ShareLink | None = None


def get_retention_cutoff() -> datetime:
    """Return the time before which a deleted plan counts as gone, purged or not."""
    return datetime.now(UTC) - timedelta(days=DELETED_PLAN_RETENTION_DAYS)


def find_plan(session: Session, plan_id: UUID, lock: PlanLock | None = None) -> Plan | None:
    """Return the plan, whoever owns it."""
    parameters = {"plan_id": plan_id, "retention_cutoff": get_retention_cutoff()}
    return session.exec(PLAN_QUERY_BY_LOCK[lock], params=parameters).one_or_none()


def require_plan_access(
    session: Session,
    plan_id: UUID,
    *,
    user_id: UUID | None = None,
    link_token: str | None = None,
    lock: PlanLock | None = None,
) -> PlanAccess:
    """Return the highest role that `user_id` or `link_token` has in the plan.

    Raise `LINK_REVOKED` if the role has ended and `PLAN_NOT_FOUND` if there never was one. Only
    its owner reaches a deleted plan.
    """
    # The links are read after the lock is granted, so a revocation that held it is visible.
    plan = find_plan(session, plan_id, lock)
    if plan is not None and plan.owner_id == user_id:
        return PlanAccess(plan=plan, role=PlanRole.OWNER)

    grants = _list_link_grants(session, plan_id, user_id, link_token)
    if plan is None or not grants:
        raise ApiError(ErrorCode.PLAN_NOT_FOUND, f"Plan {plan_id} does not exist.")
    for role, link in grants:
        if link.revoked_at is None and plan.deleted_at is None:
            return PlanAccess(plan=plan, role=role, link=link)
    raise create_revoked_error()


def require_owned_plan(
    session: Session, plan_id: UUID, user_id: UUID, lock: PlanLock | None = PlanLock.EXCLUSIVE
) -> Plan:
    access = require_plan_access(session, plan_id, user_id=user_id, lock=lock)
    if access.role is not PlanRole.OWNER:
        raise ApiError(ErrorCode.ROLE_REQUIRED, f"The caller is not the owner of plan {plan_id}.")
    return access.plan


def find_link(session: Session, token: str) -> ShareLink | None:
    if not LINK_TOKEN_PATTERN.fullmatch(token):
        return None
    query = select(ShareLink).where(ShareLink.token == token)
    return session.exec(query.execution_options(populate_existing=True)).one_or_none()


def create_revoked_error() -> ApiError:
    return ApiError(ErrorCode.LINK_REVOKED, "The link was revoked, or its plan was deleted.")


def _list_link_grants(
    session: Session, plan_id: UUID, user_id: UUID | None, link_token: str | None
) -> list[tuple[PlanRole, ShareLink]]:
    """List the links, revoked or not, with the highest role and the newest link first."""
    grants: list[tuple[PlanRole, ShareLink]] = []
    if user_id is not None:
        joined_links = session.exec(
            select(ShareLink)
            .join(LinkMember)
            .where(ShareLink.plan_id == plan_id, LinkMember.user_id == user_id)
            .order_by(col(ShareLink.created_at).desc())
        )
        grants.extend((PlanRole.EDITOR, link) for link in joined_links)
    link = find_link(session, link_token) if link_token else None
    if link is not None and link.plan_id == plan_id:
        grants.append((PlanRole.VIEWER, link))
    return grants
