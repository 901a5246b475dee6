"""The live channel's database queries. Each holds a connection only while it runs."""

from collections.abc import Collection
from dataclasses import dataclass
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Engine, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session, col, select

from roomwright.accounts.models import AuthSession
from roomwright.database import create_session
from roomwright.dependencies import SHORT_SESSION_CONCURRENCY
from roomwright.plans.models import Plan
from roomwright.plans.roles import PlanRole, require_plan_access
from roomwright.plans.schemas import PlanSummary
from roomwright.plans.summaries import load_display_name, summarize_plan
from roomwright.plans.visitors import Visitor, authenticate_visitor
from roomwright.sharing.live.schemas import LiveParticipant

PARTICIPANT_ID_LENGTH = 16


@dataclass(frozen=True, kw_only=True)
class Grant:
    """A visitor's access to a plan, valid while the plan is at `metadata_version`."""

    summary: PlanSummary
    metadata_version: int
    # Both are None for a viewer.
    user_id: UUID | None
    participant: LiveParticipant | None


class PlanVersions(NamedTuple):
    version: int
    metadata_version: int


@dataclass(frozen=True, kw_only=True)
class DatabaseSnapshot:
    """Omits the plans and sign-in sessions that no longer exist."""

    versions_by_plan_id: dict[UUID, PlanVersions]
    session_ids: set[UUID]


class GrantLoader:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        # However many sockets reconnect at once, saves keep their threads and connections.
        self._grant_limiter = CapacityLimiter(SHORT_SESSION_CONCURRENCY)

    async def load_grant(self, visitor: Visitor, plan_id: UUID) -> Grant:
        """Raise `ApiError` if `visitor` has no access."""

        def run_queries() -> Grant:
            with create_session(self._engine) as session:
                return _load_grant(session, visitor, plan_id)

        return await to_thread.run_sync(run_queries, limiter=self._grant_limiter)

    async def load_snapshot(
        self, plan_ids: Collection[UUID], session_ids: Collection[UUID]
    ) -> DatabaseSnapshot:
        def run_queries() -> DatabaseSnapshot:
            with create_session(self._engine) as session:
                return _load_snapshot(session, plan_ids, session_ids)

        return await to_thread.run_sync(run_queries)


def _load_grant(session: Session, visitor: Visitor, plan_id: UUID) -> Grant:
    user_id = authenticate_visitor(session, visitor)
    access = require_plan_access(session, plan_id, user_id=user_id, link_token=visitor.link_token)
    participant = None
    if user_id is not None:
        participant = LiveParticipant(
            id=sha256(plan_id.bytes + user_id.bytes).hexdigest()[:PARTICIPANT_ID_LENGTH],
            display_name=load_display_name(session, user_id),
            is_owner=access.role is PlanRole.OWNER,
        )
    return Grant(
        summary=summarize_plan(session, access),
        metadata_version=access.plan.metadata_version,
        user_id=user_id,
        participant=participant,
    )


def _load_snapshot(
    session: Session, plan_ids: Collection[UUID], session_ids: Collection[UUID]
) -> DatabaseSnapshot:
    plan_query = select(Plan.id, Plan.version, Plan.metadata_version).where(
        col(Plan.id) == any_(literal(list(plan_ids), ARRAY(Uuid)))
    )
    session_query = select(AuthSession.id).where(
        col(AuthSession.id) == any_(literal(list(session_ids), ARRAY(Uuid)))
    )
    return DatabaseSnapshot(
        versions_by_plan_id={
            plan_id: PlanVersions(version, metadata_version)
            for plan_id, version, metadata_version in session.exec(plan_query)
        },
        session_ids=set(session.exec(session_query)),
    )
