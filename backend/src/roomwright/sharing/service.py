"""What the holder of a link can do: read its plan, join it and leave it."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from roomwright.accounts.models import Units, User
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.content import load_plan_changes
from roomwright.plans.models import LinkMember, Plan, ShareLink
from roomwright.plans.roles import (
    PlanAccess,
    PlanLock,
    PlanRole,
    create_revoked_error,
    find_plan,
    require_plan_access,
)
from roomwright.plans.schemas import LinkMode, PlanSummary
from roomwright.plans.summaries import summarize_plan
from roomwright.plans.sync_state import get_base_version
from roomwright.sharing.links import require_link
from roomwright.sharing.schemas import SharedPlan


def require_active_link(
    session: Session, token: str, lock: PlanLock | None = None
) -> tuple[ShareLink, Plan]:
    link = require_link(session, token)
    try:
        return link, require_plan_access(session, link.plan_id, link_token=token, lock=lock).plan
    except ApiError:
        # Includes a plan that is past its retention and not purged yet.
        raise create_revoked_error() from None


def load_owner_units(session: Session, plan: Plan) -> Units:
    return session.get_one(User, plan.owner_id).units


def get_shared_plan(session: Session, token: str, since_version: int) -> SharedPlan:
    link, plan = require_active_link(session, token, PlanLock.SHARED)
    base_version = get_base_version(plan, since_version)
    return SharedPlan(
        mode=link.mode,
        units=load_owner_units(session, plan),
        plan=summarize_plan(session, PlanAccess(plan=plan, role=PlanRole.VIEWER)),
        changes=load_plan_changes(
            session, plan.id, base_version, editors=[], include_tombstones=since_version > 0
        ),
    )


def join_plan(session: Session, user_id: UUID, token: str) -> PlanSummary:
    link, plan = require_active_link(session, token)
    if plan.owner_id == user_id:
        return summarize_plan(session, PlanAccess(plan=plan, role=PlanRole.OWNER))
    if link.mode is not LinkMode.EDIT:
        raise ApiError(ErrorCode.ROLE_REQUIRED, f"The link's mode is {link.mode}.")
    session.exec(
        insert(LinkMember).values(link_id=link.id, user_id=user_id).on_conflict_do_nothing()
    )
    return summarize_plan(session, PlanAccess(plan=plan, role=PlanRole.EDITOR))


def leave_plan(session: Session, user_id: UUID, plan_id: UUID) -> bool:
    """Return whether the user was a member."""
    plan = find_plan(session, plan_id, PlanLock.EXCLUSIVE)
    if plan is None:
        return False
    link_ids = select(ShareLink.id).where(ShareLink.plan_id == plan_id)
    result = session.exec(
        delete(LinkMember).where(
            col(LinkMember.user_id) == user_id, col(LinkMember.link_id).in_(link_ids)
        )
    )
    if result.rowcount > 0:
        plan.metadata_version += 1
    return result.rowcount > 0
