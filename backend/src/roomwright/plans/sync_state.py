"""A locked plan as one device sees it."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from roomwright.accounts.models import User
from roomwright.plans.access import Caller
from roomwright.plans.content import load_plan_changes
from roomwright.plans.models import Plan, PlanWriter
from roomwright.plans.roles import PlanAccess, PlanRole
from roomwright.plans.schemas import (
    ANONYMOUS_NAME,
    PlanChanges,
    PlanEditor,
    PlanSummary,
    PlanSyncResponse,
)
from roomwright.plans.summaries import summarize_own_plan, summarize_plan

WRITERS_QUERY = (
    select(PlanWriter, User.display_name)
    .outerjoin(User)
    .where(
        PlanWriter.plan_id == bindparam("plan_id"),
        (col(PlanWriter.device_id) == bindparam("device_id"))
        | (col(PlanWriter.last_written_version) > bindparam("base_version")),
    )
    .order_by(col(PlanWriter.last_written_version).desc())
)


@dataclass(frozen=True, kw_only=True)
class SyncState:
    access: PlanAccess
    user_id: UUID
    summary: PlanSummary
    base_version: int
    # Not yet in the session if the device has never written to the plan.
    writer: PlanWriter
    # The people who wrote after `base_version` from other devices.
    editors: list[PlanEditor]


def get_base_version(plan: Plan, client_version: int) -> int:
    # A device is ahead only of a database restored from a backup, and then needs every change.
    return client_version if client_version <= plan.version else 0


def load_sync_state(
    session: Session, caller: Caller, access: PlanAccess, version: int, device_id: UUID
) -> SyncState:
    plan = access.plan
    base_version = get_base_version(plan, version)
    parameters = {"plan_id": plan.id, "device_id": device_id, "base_version": base_version}
    rows = session.exec(WRITERS_QUERY, params=parameters).all()
    own_writer = next((writer for writer, _ in rows if writer.device_id == device_id), None)
    editor_by_user_id = {
        writer.user_id: PlanEditor(
            display_name=name or ANONYMOUS_NAME, is_caller=writer.user_id == caller.user_id
        )
        for writer, name in rows
        if writer is not own_writer
    }
    return SyncState(
        access=access,
        user_id=caller.user_id,
        summary=summarize_own_plan(session, caller, plan)
        if access.role is PlanRole.OWNER
        else summarize_plan(session, access),
        base_version=base_version,
        writer=own_writer
        or PlanWriter(plan_id=plan.id, device_id=device_id, user_id=caller.user_id),
        editors=list(editor_by_user_id.values()),
    )


def load_sync_response(
    session: Session, state: SyncState, *, include_tombstones: bool = True
) -> PlanSyncResponse:
    changes = load_plan_changes(
        session,
        state.access.plan.id,
        state.base_version,
        state.editors,
        include_tombstones=include_tombstones,
    )
    return create_sync_response(state, changes)


def create_sync_response(state: SyncState, changes: PlanChanges) -> PlanSyncResponse:
    return PlanSyncResponse(
        plan=state.summary,
        changes=changes,
        last_applied_sequence_number=state.writer.last_applied_sequence_number,
        server_time_ms=int(datetime.now(UTC).timestamp() * 1000),
    )
