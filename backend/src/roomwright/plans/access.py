"""Applies the plan limit of an owner's tier: which plans can be added, and which edited."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam
from sqlmodel import Session, col, func, select

from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.models import Plan

# The first `plan_limit` live plans in this order are editable.
EDIT_RANK_ORDER = (col(Plan.updated_at).desc(), col(Plan.id))


@dataclass(frozen=True, kw_only=True)
class Caller:
    user_id: UUID
    # None means unlimited.
    plan_limit: int | None


def is_live_plan_of(owner_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return (col(Plan.owner_id) == owner_id) & col(Plan.deleted_at).is_(None)


EDITABLE_IDS_QUERY = (
    select(Plan.id)
    .where(is_live_plan_of(bindparam("owner_id")))
    .order_by(*EDIT_RANK_ORDER)
    .limit(bindparam("plan_limit"))
)


def check_not_deleted(plan: Plan) -> None:
    if plan.deleted_at is not None:
        raise ApiError(ErrorCode.PLAN_DELETED, f"Plan {plan.id} is deleted.")


def count_live_plans(session: Session, caller: Caller) -> int:
    return session.exec(select(func.count()).where(is_live_plan_of(caller.user_id))).one()


def check_plan_limit(session: Session, caller: Caller) -> None:
    """Refuse one more live plan at the limit. The transaction must hold the account lock."""
    if caller.plan_limit is not None and count_live_plans(session, caller) >= caller.plan_limit:
        raise ApiError(
            ErrorCode.PLAN_LIMIT_REACHED, f"The tier's plan limit is {caller.plan_limit}."
        )


def is_read_only(session: Session, plan: Plan, owner_plan_limit: int | None) -> bool:
    if owner_plan_limit is None or plan.deleted_at is not None:
        return False
    parameters = {"owner_id": plan.owner_id, "plan_limit": owner_plan_limit}
    return plan.id not in session.exec(EDITABLE_IDS_QUERY, params=parameters).all()
