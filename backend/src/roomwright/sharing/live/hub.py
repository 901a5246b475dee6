"""Passes events to the live connections of one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated
from uuid import UUID

from anyio import create_task_group
from pydantic import Field, TypeAdapter, ValidationError
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from roomwright.plans.events import PlanEventBus, PlanOutdated, PlanSaved
from roomwright.sharing.live.connection import Connection, LiveClient
from roomwright.sharing.live.grants import Grant, GrantLoader
from roomwright.sharing.live.presence import PresenceAnnounced, PresenceTracker

Event = PlanSaved | PlanOutdated | PresenceAnnounced
EVENT_ADAPTER = TypeAdapter[Event](Annotated[Event, Field(discriminator="type")])
RESUBSCRIBE_DELAY_SECONDS = 1
# Lets the event of a save that a snapshot has seen arrive first, since it carries the changes.
EVENT_GRACE_SECONDS = 0.2

logger = logging.getLogger(__name__)


class LiveHub:
    def __init__(
        self, bus: PlanEventBus, grant_loader: GrantLoader, check_interval_seconds: float
    ) -> None:
        self._bus = bus
        self._grant_loader = grant_loader
        self._check_interval_seconds = check_interval_seconds
        self._connections_by_plan_id: dict[UUID, set[Connection]] = {}
        self._presence = PresenceTracker(bus, self._connections_by_plan_id)

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        # AnyIO repeats a cancellation until the task ends. redis-py can drop a single one.
        async with create_task_group() as group:
            group.start_soon(self._dispatch_events)
            group.start_soon(self._check_connections)
            group.start_soon(self._presence.announce_changes)
            group.start_soon(self._presence.refresh_announcements)
            yield
            group.cancel_scope.cancel()

    @contextmanager
    def connect_client(self, client: LiveClient) -> Iterator[Connection]:
        """Register before authorizing, so that no save falls between the two."""
        connection = Connection(client, self._load_grant)
        connections = self._connections_by_plan_id.setdefault(client.plan_id, set())
        connections.add(connection)
        try:
            yield connection
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_plan_id[client.plan_id]
                self._presence.forget_plan(client.plan_id)
            if connection.grant is not None:
                self._presence.mark_changed(client.plan_id)

    async def _load_grant(self, client: LiveClient) -> Grant:
        grant = await self._grant_loader.load_grant(client.visitor, client.plan_id)
        self._presence.mark_changed(client.plan_id)
        return grant

    async def _dispatch_events(self) -> None:
        while True:
            try:
                async for plan_id, event_json in self._bus.listen():
                    if plan_id in self._connections_by_plan_id:
                        self._dispatch_event(plan_id, EVENT_ADAPTER.validate_json(event_json))
            # Another release's event can fail validation during a deployment.
            except (RedisError, ValidationError) as error:
                logger.warning("The subscription to plan events failed: %s", type(error).__name__)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _dispatch_event(self, plan_id: UUID, event: Event) -> None:
        if isinstance(event, PresenceAnnounced):
            self._presence.receive_announcement(plan_id, event)
            return
        for connection in self._connections_by_plan_id[plan_id]:
            if isinstance(event, PlanSaved):
                connection.add_save(event)
            else:
                connection.mark_outdated()

    async def _check_connections(self) -> None:
        """Find sign-outs, and the saves and revocations whose events were lost."""
        while True:
            await asyncio.sleep(self._check_interval_seconds)
            connections = [
                item for items in self._connections_by_plan_id.values() for item in items
            ]
            if not connections:
                continue
            try:
                snapshot = await self._grant_loader.load_snapshot(
                    {item.client.plan_id for item in connections},
                    set(filter(None, (item.client.visitor.session_id for item in connections))),
                )
            except SQLAlchemyError as error:
                logger.warning("Live connections were not checked: %s", type(error).__name__)
                continue
            await asyncio.sleep(EVENT_GRACE_SECONDS)
            for connection in connections:
                connection.compare_with_snapshot(snapshot)
