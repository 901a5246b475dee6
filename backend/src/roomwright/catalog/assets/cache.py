"""Reads an object from media storage, and builds it once if it is missing."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass, field

from roomwright.catalog.assets.process_pool import ProcessPool
from roomwright.errors import ApiError, ErrorCode
from roomwright.media.storage import MediaStorage

MAX_PENDING_BUILD_COUNT = 1_000

logger = logging.getLogger(__name__)


@dataclass
class PendingBuild:
    task: asyncio.Task[bytes] = field(init=False)
    waiter_count: int = 0
    is_started: bool = False


class AssetCache:
    """Concurrent requests for a key share a build, which is dropped if all leave before it runs."""

    def __init__(self, storage: MediaStorage, pool: ProcessPool) -> None:
        self.pool = pool
        self._storage = storage
        self._builds: dict[str, PendingBuild] = {}

    async def read_cached(self, key: str) -> bytes | None:
        return await asyncio.to_thread(self._storage.read_object, key)

    async def build_asset(self, key: str, content_type: str, build: Callable[[], bytes]) -> bytes:
        """Run the picklable `build` in a worker process and store its result under `key`."""
        pending = self._builds.get(key) or self._queue_build(key, content_type, build)
        pending.waiter_count += 1
        try:
            return await asyncio.shield(pending.task)
        finally:
            pending.waiter_count -= 1
            if pending.waiter_count == 0 and not pending.is_started:
                pending.task.cancel()
                del self._builds[key]

    async def build_uncached(self, description: str, build: Callable[[], bytes]) -> bytes:
        """Run the picklable `build` in a worker process, without storing its result."""
        async with self.pool.slots:
            return await self._call_builder(description, build)

    def _queue_build(self, key: str, content_type: str, build: Callable[[], bytes]) -> PendingBuild:
        if len(self._builds) >= MAX_PENDING_BUILD_COUNT:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"{MAX_PENDING_BUILD_COUNT} assets are already waiting to be built.",
                headers={"Retry-After": "10"},
            )
        pending = self._builds[key] = PendingBuild()
        pending.task = asyncio.create_task(self._run_build(pending, key, content_type, build))
        return pending

    async def _run_build(
        self, pending: PendingBuild, key: str, content_type: str, build: Callable[[], bytes]
    ) -> bytes:
        try:
            async with self.pool.slots:
                pending.is_started = True
                content = await self._call_builder(key, build)
            await asyncio.to_thread(self._storage.write_object, key, content, content_type)
            return content
        finally:
            if pending.is_started:
                del self._builds[key]

    async def _call_builder(self, key: str, build: Callable[[], bytes]) -> bytes:
        try:
            return await self.pool.run_function(build)
        except Exception as error:
            logger.error("Building %s failed.", key, exc_info=error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"Building {key} failed.") from error
