"""Announces committed changes to every API process, through Redis.

Delivery is best effort. A process that misses an event finds the change in PostgreSQL.
"""

import logging
from collections.abc import AsyncIterator, Mapping
from datetime import datetime
from typing import Annotated, Literal, cast
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Request
from redis import RedisError
from redis.asyncio import Redis

from roomwright.plans.schemas import PlanChanges
from roomwright.schemas import ApiModel

LISTEN_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


class PlanOutdated(ApiModel):
    """Makes each live connection of a plan authorize itself again and reload the summary."""

    type: Literal["outdated"] = "outdated"


class PlanSaved(ApiModel):
    """A save that produced `version`. `changes` is None if it is too large to carry."""

    type: Literal["saved"] = "saved"
    version: int
    metadata_version: int
    updated_at: datetime
    user_id: UUID
    device_id: UUID
    changes: PlanChanges | None


class PlanEventBus:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._channel_prefix = f"{key_prefix}:plan:"

    async def publish(self, event_by_plan_id: Mapping[UUID, ApiModel]) -> None:
        try:
            async with self._redis.pipeline(transaction=False) as pipeline:
                for plan_id, event in event_by_plan_id.items():
                    pipeline.publish(f"{self._channel_prefix}{plan_id}", event.model_dump_json())
                await pipeline.execute()
        except RedisError as error:
            logger.warning("Plan events were not published: %s", error)

    async def listen(self) -> AsyncIterator[tuple[UUID, bytes]]:
        """Yield the plan id and JSON of each event. Raise `RedisError` if the connection fails."""
        async with self._redis.pubsub() as subscription:
            await subscription.psubscribe(f"{self._channel_prefix}*")
            is_awaiting_pong = False
            while True:
                message = await subscription.get_message(timeout=LISTEN_TIMEOUT_SECONDS)
                if message is None and is_awaiting_pong:
                    raise RedisError(f"PING had no reply within {LISTEN_TIMEOUT_SECONDS} s.")
                # A connection that was dropped without a reset looks like an idle one.
                is_awaiting_pong = message is None
                if message is None:
                    await subscription.ping()
                elif message["type"] == "pmessage":
                    plan_id = message["channel"].decode().removeprefix(self._channel_prefix)
                    yield UUID(plan_id), message["data"]


class PlanNotifier:
    """Publishes after the commit and the response, so that no request waits for Redis."""

    def __init__(self, bus: PlanEventBus, tasks: BackgroundTasks) -> None:
        self._bus = bus
        self._tasks = tasks

    def notify(self, plan_id: UUID, event: PlanSaved | PlanOutdated) -> None:
        """Nothing is published if the request fails."""
        self._tasks.add_task(self._bus.publish, {plan_id: event})


async def get_plan_notifier(request: Request, tasks: BackgroundTasks) -> PlanNotifier:
    return PlanNotifier(cast(PlanEventBus, request.app.state.plan_event_bus), tasks)


AppPlanNotifier = Annotated[PlanNotifier, Depends(get_plan_notifier)]
