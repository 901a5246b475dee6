"""Decides which plans a caller can reach and which of them are editable."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, or_, select

from roomwright.errors import ApiError, ErrorCode
from roomwright.limits import DELETED_PLAN_RETENTION_DAYS
from roomwright.plans.models import Plan
from roomwright.plans.schemas import PlanSummary

# The first `plan_limit` live plans in this order are editable.
EDIT_RANK_ORDER = (col(Plan.updated_at).desc(), col(Plan.id))


@dataclass(frozen=True, kw_only=True)
class Caller:
    user_id: UUID
    # None means unlimited.
    plan_limit: int | None


def get_retention_cutoff() -> datetime:
    """Return the time before which a deleted plan counts as gone, purged or not."""
    return datetime.now(UTC) - timedelta(days=DELETED_PLAN_RETENTION_DAYS)


def is_live_plan_of(caller: Caller) -> ColumnElement[bool]:
    return (col(Plan.owner_id) == caller.user_id) & col(Plan.deleted_at).is_(None)


def find_plan(
    session: Session, caller: Caller, plan_id: UUID, *, shared_lock: bool = False
) -> Plan | None:
    """Return the caller's plan, locked so that its content stays at one version."""
    query = select(Plan).where(
        Plan.id == plan_id,
        Plan.owner_id == caller.user_id,
        or_(col(Plan.deleted_at).is_(None), col(Plan.deleted_at) > get_retention_cutoff()),
    )
    return session.exec(query.with_for_update(read=shared_lock)).one_or_none()


def require_plan(
    session: Session, caller: Caller, plan_id: UUID, *, shared_lock: bool = False
) -> Plan:
    plan = find_plan(session, caller, plan_id, shared_lock=shared_lock)
    if plan is None:
        raise ApiError(ErrorCode.PLAN_NOT_FOUND, f"Plan {plan_id} does not exist.")
    return plan


def check_not_deleted(plan: Plan) -> None:
    if plan.deleted_at is not None:
        raise ApiError(ErrorCode.PLAN_DELETED, f"Plan {plan.id} is deleted.")


def count_live_plans(session: Session, caller: Caller) -> int:
    return session.exec(select(func.count()).where(is_live_plan_of(caller))).one()


def check_plan_limit(session: Session, caller: Caller) -> None:
    """Refuse one more live plan at the limit. The transaction must hold the account lock."""
    if caller.plan_limit is not None and count_live_plans(session, caller) >= caller.plan_limit:
        raise ApiError(
            ErrorCode.PLAN_LIMIT_REACHED, f"The tier's plan limit is {caller.plan_limit}."
        )


def is_read_only(session: Session, caller: Caller, plan: Plan) -> bool:
    if caller.plan_limit is None or plan.deleted_at is not None:
        return False
    query = select(Plan.id).where(is_live_plan_of(caller)).order_by(*EDIT_RANK_ORDER)
    return plan.id not in session.exec(query.limit(caller.plan_limit)).all()


def create_summary(plan: Plan, *, read_only: bool) -> PlanSummary:
    return PlanSummary(
        id=plan.id,
        name=plan.name,
        version=plan.version,
        created_at=plan.created_at,
        updated_at=plan.updated_at,
        deleted_at=plan.deleted_at,
        read_only=read_only,
    )
