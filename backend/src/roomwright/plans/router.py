from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Query
from fastapi.concurrency import run_in_threadpool

from roomwright.accounts.dependencies import CurrentSessionId, CurrentUser, get_current_user
from roomwright.billing.dependencies import load_current_tier
from roomwright.billing.tiers import CAPABILITIES_BY_TIER
from roomwright.dependencies import AppServices, DatabaseSession
from roomwright.plans import service, summaries, sync
from roomwright.plans.access import Caller
from roomwright.plans.events import AppPlanNotifier, PlanOutdated
from roomwright.plans.schemas import (
    MAX_VERSION,
    DuplicatePlanRequest,
    PlanSummary,
    PlanSyncResponse,
    RenamePlanRequest,
    SavePlanRequest,
    VersionConflictResponse,
)

router = APIRouter(prefix="/plans", tags=["plans"])


def get_caller(session: DatabaseSession, services: AppServices, user: CurrentUser) -> Caller:
    tier = load_current_tier(session, services, user.id)
    return Caller(user_id=user.id, plan_limit=CAPABILITIES_BY_TIER[tier].plan_limit)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


@router.get("")
def list_plans(
    session: DatabaseSession, caller: CurrentCaller, deleted: bool = False
) -> list[PlanSummary]:
    """List the caller's live plans and then the joined ones, each last edited first.

    With `deleted`, list the restorable plans instead, last deleted first.
    """
    if deleted:
        return summaries.list_deleted_plans(session, caller)
    own_plans = summaries.list_live_plans(session, caller)
    return own_plans + summaries.list_joined_plans(session, caller.user_id)


@router.get("/{plan_id}")
def get_plan(
    session: DatabaseSession,
    caller: CurrentCaller,
    plan_id: UUID,
    since_version: Annotated[int, Query(alias="sinceVersion", ge=0, le=MAX_VERSION)] = 0,
    device_id: Annotated[UUID | None, Query(alias="deviceId")] = None,
) -> PlanSyncResponse:
    """Return the changes after `sinceVersion`. Version 0 gives a snapshot without tombstones."""
    return sync.get_plan_changes(session, caller, plan_id, since_version, device_id or uuid4())


@router.put("/{plan_id}", responses={HTTPStatus.CONFLICT.value: {"model": VersionConflictResponse}})
async def save_plan(
    session: DatabaseSession,
    session_id: CurrentSessionId,
    services: AppServices,
    notifier: AppPlanNotifier,
    plan_id: UUID,
    body: SavePlanRequest,
) -> PlanSyncResponse:
    """Apply the operations that are new for the device. `baseVersion` 0 creates the plan."""

    # The most frequent request takes one switch to a thread, where dependencies would take five.
    def commit_save() -> sync.SaveResult:
        user = get_current_user(session_id, session)
        result = sync.save_plan(session, get_caller(session, services, user), plan_id, body)
        session.commit()
        return result

    result = await run_in_threadpool(commit_save)
    if result.event is not None:
        notifier.notify(plan_id, result.event)
    return result.response


@router.patch("/{plan_id}")
def rename_plan(
    session: DatabaseSession,
    caller: CurrentCaller,
    notifier: AppPlanNotifier,
    plan_id: UUID,
    body: RenamePlanRequest,
) -> PlanSummary:
    notifier.notify(plan_id, PlanOutdated())
    return service.rename_plan(session, caller, plan_id, body.name)


@router.post("/{plan_id}/duplicate")
def duplicate_plan(
    session: DatabaseSession, caller: CurrentCaller, plan_id: UUID, body: DuplicatePlanRequest
) -> PlanSummary:
    """Copy the plan. A repeated request returns the same copy."""
    return service.duplicate_plan(session, caller, plan_id, body)


@router.delete("/{plan_id}")
def delete_plan(
    session: DatabaseSession, caller: CurrentCaller, notifier: AppPlanNotifier, plan_id: UUID
) -> PlanSummary:
    """Move the plan to the recently deleted ones."""
    notifier.notify(plan_id, PlanOutdated())
    return service.delete_plan(session, caller, plan_id)


@router.post("/{plan_id}/restore")
def restore_plan(
    session: DatabaseSession, caller: CurrentCaller, notifier: AppPlanNotifier, plan_id: UUID
) -> PlanSummary:
    notifier.notify(plan_id, PlanOutdated())
    return service.restore_plan(session, caller, plan_id)
