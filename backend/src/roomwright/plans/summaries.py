"""Describes plans to the people who can reach them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Select, select
from sqlmodel import Session, col
from sqlmodel import select as select_models

from roomwright.accounts.models import User
from roomwright.billing.entitlements import get_tier
from roomwright.billing.tiers import CAPABILITIES_BY_TIER, Capabilities
from roomwright.plans.access import EDIT_RANK_ORDER, Caller, is_live_plan_of, is_read_only
from roomwright.plans.models import LinkMember, Plan, ShareLink
from roomwright.plans.roles import PlanAccess, PlanRole, get_retention_cutoff
from roomwright.plans.schemas import ANONYMOUS_NAME, PlanOwner, PlanSummary

# Columns rather than ORM objects, which would take most of the time of a long list.
SUMMARY_QUERY: Select[*tuple[Any, ...]] = select(
    col(Plan.id),
    col(Plan.name),
    col(Plan.version),
    col(Plan.created_at),
    col(Plan.updated_at),
    col(Plan.deleted_at),
    col(Plan.thumbnail_key),
    col(User.display_name).label("last_editor_name"),
).outerjoin_from(Plan, User, col(User.id) == Plan.last_editor_id)


def load_owner_capabilities(session: Session, plan: Plan) -> Capabilities:
    return CAPABILITIES_BY_TIER[get_tier(session, plan.owner_id)]


def load_display_name(session: Session, user_id: UUID) -> str:
    user = session.get(User, user_id)
    return user.display_name if user else ANONYMOUS_NAME


def summarize_own_plan(session: Session, caller: Caller, plan: Plan) -> PlanSummary:
    """Equivalent to `summarize_plan`, without a second lookup of the caller's tier."""
    return _create_summary(session, plan, read_only=is_read_only(session, plan, caller.plan_limit))


def summarize_plan(session: Session, access: PlanAccess) -> PlanSummary:
    plan = access.plan
    capabilities = load_owner_capabilities(session, plan)
    is_viewer = access.role is PlanRole.VIEWER
    read_only = is_viewer or is_read_only(session, plan, capabilities.plan_limit)
    summary = _create_summary(session, plan, read_only=read_only)
    if access.role is not PlanRole.OWNER:
        summary.shared_by = PlanOwner(
            display_name=load_display_name(session, plan.owner_id),
            has_full_catalog=capabilities.has_full_catalog and not is_viewer,
        )
    return summary


def list_live_plans(session: Session, caller: Caller) -> list[PlanSummary]:
    query = SUMMARY_QUERY.where(is_live_plan_of(caller.user_id)).order_by(*EDIT_RANK_ORDER)
    return _load_summaries(session, query, editable_count=caller.plan_limit)


def list_deleted_plans(session: Session, caller: Caller) -> list[PlanSummary]:
    query = SUMMARY_QUERY.where(
        col(Plan.owner_id) == caller.user_id, col(Plan.deleted_at) > get_retention_cutoff()
    ).order_by(col(Plan.deleted_at).desc(), col(Plan.id))
    return _load_summaries(session, query, editable_count=None)


def list_joined_plans(session: Session, user_id: UUID) -> list[PlanSummary]:
    joined_plan_ids = (
        select(col(ShareLink.plan_id))
        .join(LinkMember)
        .where(col(LinkMember.user_id) == user_id, col(ShareLink.revoked_at).is_(None))
    )
    plans = session.exec(
        select_models(Plan)
        .where(col(Plan.id).in_(joined_plan_ids), col(Plan.deleted_at).is_(None))
        .order_by(*EDIT_RANK_ORDER)
    ).all()
    return [summarize_plan(session, PlanAccess(plan=plan, role=PlanRole.EDITOR)) for plan in plans]


def _create_summary(session: Session, plan: Plan, *, read_only: bool) -> PlanSummary:
    editor_id = plan.last_editor_id
    return PlanSummary(
        id=plan.id,
        name=plan.name,
        version=plan.version,
        created_at=plan.created_at,
        updated_at=plan.updated_at,
        deleted_at=plan.deleted_at,
        read_only=read_only,
        thumbnail_key=plan.thumbnail_key,
        last_editor_name=load_display_name(session, editor_id) if editor_id else None,
        shared_by=None,
    )


def _load_summaries(
    session: Session, query: Executable, *, editable_count: int | None
) -> list[PlanSummary]:
    rows = session.connection().execute(query).mappings().all()
    return [
        PlanSummary(
            **row, read_only=editable_count is not None and index >= editable_count, shared_by=None
        )
        for index, row in enumerate(rows)
    ]
