"""The versioned, idempotent exchange of changes between a device and the server."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session

from roomwright.billing.account_lock import lock_account
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans import content
from roomwright.plans.access import Caller, check_not_deleted
from roomwright.plans.batch import BatchEffect, compute_batch_effect, get_referenced_ids
from roomwright.plans.events import PlanSaved
from roomwright.plans.items import admit_items
from roomwright.plans.roles import PlanAccess, PlanLock, PlanRole, require_plan_access
from roomwright.plans.schemas import (
    Operation,
    PlanEditor,
    PlanSyncResponse,
    SavePlanRequest,
    VersionConflictResponse,
)
from roomwright.plans.service import create_plan
from roomwright.plans.summaries import load_display_name
from roomwright.plans.sync_state import (
    SyncState,
    create_sync_response,
    load_sync_response,
    load_sync_state,
)
from roomwright.plans.validation import check_counters, check_openings, update_counters

MAX_EVENT_CHANGES_LENGTH = 32 * 1024


class VersionConflictError(ApiError):
    def __init__(self, base_version: int, sync: PlanSyncResponse) -> None:
        super().__init__(
            ErrorCode.VERSION_CONFLICT,
            f"baseVersion is {base_version}; the plan is at version {sync.plan.version}.",
        )
        self.sync = sync

    def create_body(self) -> VersionConflictResponse:
        return VersionConflictResponse(code=self.code, message=self.message, sync=self.sync)


@dataclass(frozen=True)
class SaveResult:
    response: PlanSyncResponse
    # None if the plan is new or unchanged.
    event: PlanSaved | None = None


def get_plan_changes(
    session: Session, caller: Caller, plan_id: UUID, since_version: int, device_id: UUID
) -> PlanSyncResponse:
    access = require_plan_access(session, plan_id, user_id=caller.user_id, lock=PlanLock.SHARED)
    state = load_sync_state(session, caller, access, since_version, device_id)
    return load_sync_response(session, state, include_tombstones=since_version > 0)


def save_plan(
    session: Session, caller: Caller, plan_id: UUID, request: SavePlanRequest
) -> SaveResult:
    if request.base_version == 0:
        lock_account(session, caller.user_id)
    try:
        access = require_plan_access(
            session, plan_id, user_id=caller.user_id, lock=PlanLock.EXCLUSIVE
        )
    except ApiError as error:
        if request.base_version == 0 and error.code is ErrorCode.PLAN_NOT_FOUND:
            return SaveResult(_save_new_plan(session, caller, plan_id, request))
        raise

    plan = access.plan
    state = load_sync_state(session, caller, access, request.base_version, request.device_id)
    operations = [
        operation
        for operation in request.operations
        if operation.sequence_number > state.writer.last_applied_sequence_number
    ]
    if not operations:
        return SaveResult(load_sync_response(session, state))
    check_not_deleted(plan)
    if state.summary.read_only:
        raise ApiError(
            ErrorCode.PLAN_READ_ONLY,
            f"Plan {plan_id} is beyond the plan limit of its owner's tier.",
        )
    # A device's own writes never conflict: it misses them only when a response was lost.
    if state.editors or request.base_version > plan.version:
        raise VersionConflictError(request.base_version, load_sync_response(session, state))
    event = _apply_operations(session, state, operations, plan.version + 1)
    if (
        event is not None
        and event.changes is not None
        and request.base_version == event.version - 1
    ):
        # This save is the only change after the base, so the rows need not be read back.
        changes = event.changes.model_copy(update={"editors": []})
        return SaveResult(create_sync_response(state, changes), event)
    return SaveResult(load_sync_response(session, state), event)


def _save_new_plan(
    session: Session, caller: Caller, plan_id: UUID, request: SavePlanRequest
) -> PlanSyncResponse:
    plan = create_plan(session, caller, plan_id, request.name)
    access = PlanAccess(plan=plan, role=PlanRole.OWNER)
    state = load_sync_state(session, caller, access, 0, request.device_id)
    if request.operations:
        _apply_operations(session, state, request.operations, plan.version)
    return load_sync_response(session, state)


def _apply_operations(
    session: Session, state: SyncState, operations: list[Operation], new_version: int
) -> PlanSaved | None:
    plan = state.access.plan
    change_sets = [operation.changes for operation in operations]
    stored = content.load_content_by_id(session, plan.id, get_referenced_ids(change_sets))
    effect = compute_batch_effect(change_sets, stored)
    event = None
    if not effect.is_empty:
        update_counters(plan, effect)
        check_counters(plan)
        check_openings(stored, effect)
        admit_items(session, plan, effect, state.user_id)
        content.write_batch_effect(session, plan.id, new_version, effect)
        editor = PlanEditor(display_name=load_display_name(session, state.user_id), is_caller=False)
        _record_edit(state, new_version, editor)
        event = _create_event(state, effect, editor)
    state.writer.last_applied_sequence_number = operations[-1].sequence_number
    session.add(state.writer)
    return event


def _record_edit(state: SyncState, new_version: int, editor: PlanEditor) -> None:
    plan, summary = state.access.plan, state.summary
    plan.version = summary.version = state.writer.last_written_version = new_version
    plan.updated_at = summary.updated_at = datetime.now(UTC)
    plan.last_editor_id = state.user_id
    summary.last_editor_name = editor.display_name
    if state.access.link is not None:
        state.access.link.last_edit_at = plan.updated_at


def _create_event(state: SyncState, effect: BatchEffect, editor: PlanEditor) -> PlanSaved:
    plan = state.access.plan
    changes = content.create_plan_changes(effect.upserted.values(), effect.tombstoned_ids, [editor])
    return PlanSaved(
        version=plan.version,
        metadata_version=plan.metadata_version,
        updated_at=plan.updated_at,
        user_id=state.user_id,
        device_id=state.writer.device_id,
        changes=changes if len(changes.model_dump_json()) <= MAX_EVENT_CHANGES_LENGTH else None,
    )
