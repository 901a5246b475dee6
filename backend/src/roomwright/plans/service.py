"""The life cycle of a plan. A transaction locks the account before any of its plans."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete

from roomwright.billing.account_lock import lock_account
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.access import (
    Caller,
    check_not_deleted,
    check_plan_limit,
    count_live_plans,
)
from roomwright.plans.content import copy_entities
from roomwright.plans.models import Plan, PlanWriter
from roomwright.plans.roles import PlanLock, find_plan, get_retention_cutoff, require_owned_plan
from roomwright.plans.schemas import DuplicatePlanRequest, PlanSummary
from roomwright.plans.summaries import summarize_own_plan

INITIAL_VERSION = 1


def create_plan(session: Session, caller: Caller, plan_id: UUID, name: str) -> Plan:
    """Insert an empty plan. The transaction must hold the account lock."""
    check_plan_limit(session, caller)
    if session.get(Plan, plan_id) is not None:
        raise _create_id_taken_error(plan_id)
    now = datetime.now(UTC)
    plan = Plan(
        id=plan_id,
        owner_id=caller.user_id,
        name=name,
        version=INITIAL_VERSION,
        last_editor_id=caller.user_id,
        created_at=now,
        updated_at=now,
    )
    session.add(plan)
    try:
        session.flush()
    except IntegrityError as error:
        # Another account created the id concurrently.
        if isinstance(error.orig, UniqueViolation):
            raise _create_id_taken_error(plan_id) from error
        raise
    return plan


def rename_plan(session: Session, caller: Caller, plan_id: UUID, name: str) -> PlanSummary:
    plan = require_owned_plan(session, plan_id, caller.user_id)
    check_not_deleted(plan)
    plan.name = name
    plan.metadata_version += 1
    return summarize_own_plan(session, caller, plan)


def duplicate_plan(
    session: Session, caller: Caller, source_plan_id: UUID, request: DuplicatePlanRequest
) -> PlanSummary:
    lock_account(session, caller.user_id)
    existing_copy = find_plan(session, request.id)
    if existing_copy is not None:
        if (
            existing_copy.owner_id != caller.user_id
            or existing_copy.source_plan_id != source_plan_id
        ):
            raise _create_id_taken_error(request.id)
        return summarize_own_plan(session, caller, existing_copy)

    source = require_owned_plan(session, source_plan_id, caller.user_id, PlanLock.SHARED)
    check_not_deleted(source)
    copy = create_plan(session, caller, request.id, request.name)
    copy.source_plan_id = source.id
    copy.wall_count = source.wall_count
    copy.opening_count = source.opening_count
    copy.room_count = source.room_count
    copy.item_count = source.item_count
    copy.unlocked_product_ids = source.unlocked_product_ids
    copy.polygon_point_count = source.polygon_point_count
    copy_entities(session, source.id, copy.id, copy.version)
    # No device has seen the copied content, so it counts as the write of an unknown device.
    session.add(
        PlanWriter(
            plan_id=copy.id,
            device_id=uuid4(),
            user_id=caller.user_id,
            last_written_version=copy.version,
        )
    )
    return summarize_own_plan(session, caller, copy)


def delete_plan(session: Session, caller: Caller, plan_id: UUID) -> PlanSummary:
    lock_account(session, caller.user_id)
    plan = require_owned_plan(session, plan_id, caller.user_id)
    if plan.deleted_at is None:
        plan.is_restorable_over_limit = (
            caller.plan_limit is not None and count_live_plans(session, caller) > caller.plan_limit
        )
        plan.deleted_at = datetime.now(UTC)
        plan.metadata_version += 1
    return summarize_own_plan(session, caller, plan)


def restore_plan(session: Session, caller: Caller, plan_id: UUID) -> PlanSummary:
    lock_account(session, caller.user_id)
    plan = require_owned_plan(session, plan_id, caller.user_id)
    if plan.deleted_at is not None:
        if not plan.is_restorable_over_limit:
            check_plan_limit(session, caller)
        plan.deleted_at = None
        plan.metadata_version += 1
    return summarize_own_plan(session, caller, plan)


def purge_deleted_plans(session: Session) -> None:
    session.exec(delete(Plan).where(col(Plan.deleted_at) <= get_retention_cutoff()))


def _create_id_taken_error(plan_id: UUID) -> ApiError:
    return ApiError(ErrorCode.PLAN_ID_TAKEN, f"The id {plan_id} belongs to another plan.")
