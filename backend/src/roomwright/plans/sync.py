"""The versioned, idempotent exchange of changes between a device and the server."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session, col, select

from roomwright.accounts.models import User
from roomwright.billing.account_lock import lock_account
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans import content
from roomwright.plans.access import (
    Caller,
    check_not_deleted,
    create_summary,
    find_plan,
    is_read_only,
    require_plan,
)
from roomwright.plans.batch import compute_batch_effect, get_referenced_ids
from roomwright.plans.entities import Opening, PlacedItem, Room, Wall, filter_by_type
from roomwright.plans.items import admit_items
from roomwright.plans.models import Plan, PlanWriter
from roomwright.plans.schemas import (
    Operation,
    PlanChanges,
    PlanEditor,
    PlanSyncResponse,
    SavePlanRequest,
    VersionConflictResponse,
)
from roomwright.plans.service import create_plan
from roomwright.plans.validation import check_counters, check_openings, update_counters


class VersionConflictError(ApiError):
    def __init__(self, base_version: int, sync: PlanSyncResponse) -> None:
        super().__init__(
            ErrorCode.VERSION_CONFLICT,
            f"baseVersion is {base_version}; the plan is at version {sync.plan.version}.",
        )
        self.sync = sync

    def create_body(self) -> VersionConflictResponse:
        return VersionConflictResponse(code=self.code, message=self.message, sync=self.sync)


@dataclass(frozen=True, kw_only=True)
class SyncState:
    """A locked plan as one device sees it."""

    plan: Plan
    read_only: bool
    base_version: int
    # Not yet in the session if the device has never written to the plan.
    writer: PlanWriter
    # The people who wrote after `base_version` from other devices.
    editors: list[PlanEditor]


def get_plan_changes(
    session: Session, caller: Caller, plan_id: UUID, since_version: int, device_id: UUID
) -> PlanSyncResponse:
    plan = require_plan(session, caller, plan_id, shared_lock=True)
    state = _load_sync_state(session, caller, plan, since_version, device_id)
    return _create_response(session, state, include_tombstones=since_version > 0)


def save_plan(
    session: Session, caller: Caller, plan_id: UUID, request: SavePlanRequest
) -> PlanSyncResponse:
    if request.base_version == 0:
        lock_account(session, caller.user_id)
        if find_plan(session, caller, plan_id) is None:
            return _save_new_plan(session, caller, plan_id, request)

    plan = require_plan(session, caller, plan_id)
    state = _load_sync_state(session, caller, plan, request.base_version, request.device_id)
    operations = [
        operation
        for operation in request.operations
        if operation.sequence_number > state.writer.last_applied_sequence_number
    ]
    if operations:
        check_not_deleted(plan)
        if state.read_only:
            raise ApiError(
                ErrorCode.PLAN_READ_ONLY,
                f"Plan {plan_id} is beyond the tier's plan limit of {caller.plan_limit}.",
            )
        # A device's own writes never conflict: it misses them only when a response was lost.
        if state.editors or request.base_version > plan.version:
            raise VersionConflictError(request.base_version, _create_response(session, state))
        _apply_operations(session, state, operations, plan.version + 1)
    return _create_response(session, state)


def _save_new_plan(
    session: Session, caller: Caller, plan_id: UUID, request: SavePlanRequest
) -> PlanSyncResponse:
    plan = create_plan(session, caller, plan_id, request.name)
    state = _load_sync_state(session, caller, plan, 0, request.device_id)
    if request.operations:
        _apply_operations(session, state, request.operations, plan.version)
    return _create_response(session, state)


def _load_sync_state(
    session: Session, caller: Caller, plan: Plan, version: int, device_id: UUID
) -> SyncState:
    # A device is ahead only of a database restored from a backup, and then needs every change.
    base_version = version if version <= plan.version else 0
    rows = session.exec(
        select(PlanWriter, User.display_name)
        .join(User)
        .where(
            PlanWriter.plan_id == plan.id,
            (col(PlanWriter.device_id) == device_id)
            | (col(PlanWriter.last_written_version) > base_version),
        )
        .order_by(col(PlanWriter.last_written_version).desc())
    ).all()
    own_writer = next((writer for writer, _ in rows if writer.device_id == device_id), None)
    editor_by_user_id = {
        writer.user_id: PlanEditor(display_name=name, is_caller=writer.user_id == caller.user_id)
        for writer, name in rows
        if writer is not own_writer
    }
    return SyncState(
        plan=plan,
        read_only=is_read_only(session, caller, plan),
        base_version=base_version,
        writer=own_writer
        or PlanWriter(plan_id=plan.id, device_id=device_id, user_id=caller.user_id),
        editors=list(editor_by_user_id.values()),
    )


def _apply_operations(
    session: Session, state: SyncState, operations: list[Operation], new_version: int
) -> None:
    plan = state.plan
    change_sets = [operation.changes for operation in operations]
    stored = content.load_content_by_id(session, plan.id, get_referenced_ids(change_sets))
    effect = compute_batch_effect(change_sets, stored)
    if not effect.is_empty:
        update_counters(plan, effect)
        check_counters(plan)
        check_openings(stored, effect)
        admit_items(session, plan, effect)
        content.write_batch_effect(session, plan.id, new_version, effect)
        plan.version = new_version
        plan.updated_at = datetime.now(UTC)
        state.writer.last_written_version = new_version
    state.writer.last_applied_sequence_number = operations[-1].sequence_number
    session.add(state.writer)


def _create_response(
    session: Session, state: SyncState, *, include_tombstones: bool = True
) -> PlanSyncResponse:
    changed = content.load_content_since(session, state.plan.id, state.base_version)
    return PlanSyncResponse(
        plan=create_summary(state.plan, read_only=state.read_only),
        changes=PlanChanges(
            walls=filter_by_type(changed.entities.values(), Wall),
            openings=filter_by_type(changed.entities.values(), Opening),
            rooms=filter_by_type(changed.entities.values(), Room),
            items=filter_by_type(changed.entities.values(), PlacedItem),
            deleted_ids=sorted(changed.tombstone_ids) if include_tombstones else [],
            editors=state.editors,
        ),
        last_applied_sequence_number=state.writer.last_applied_sequence_number,
        server_time_ms=int(datetime.now(UTC).timestamp() * 1000),
    )
