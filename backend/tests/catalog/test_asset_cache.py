import asyncio
import os
import signal
from concurrent.futures.process import BrokenProcessPool
from functools import partial

import pytest

from roomwright.catalog.assets import cache as cache_module
from roomwright.catalog.assets.cache import AssetCache
from roomwright.catalog.assets.process_pool import ProcessPool
from roomwright.errors import ApiError

pytestmark = pytest.mark.anyio


class GatedPool(ProcessPool):
    """Runs one function at a time in this process, once `gate` is set."""

    def __init__(self):
        super().__init__(1)
        self.gate = asyncio.Event()
        self.results = []

    async def run_function(self, function):
        await self.gate.wait()
        self.results.append(function())
        return self.results[-1]


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def cache(media_storage):
    return AssetCache(media_storage, GatedPool())


async def start_build(cache, key):
    task = asyncio.create_task(cache.build_asset(key, "text/plain", key.encode))
    # One turn of the loop for the request and one for its build.
    for _ in range(2):
        await asyncio.sleep(0)
    return task


async def test_concurrent_requests_share_one_stored_build(cache):
    tasks = [await start_build(cache, "a") for _ in range(3)]
    cache.pool.gate.set()

    assert await asyncio.gather(*tasks) == [b"a"] * 3
    assert (cache.pool.results, await cache.read_cached("a")) == ([b"a"], b"a")


async def test_queued_build_is_dropped_when_its_request_leaves(cache):
    first, abandoned, last = [await start_build(cache, key) for key in "abc"]

    abandoned.cancel()
    await asyncio.wait([abandoned])
    cache.pool.gate.set()
    await asyncio.gather(first, last)

    assert cache.pool.results == [b"a", b"c"]


async def test_queued_build_stays_for_its_other_request(cache):
    _, abandoned, remaining = [await start_build(cache, key) for key in "abb"]

    abandoned.cancel()
    cache.pool.gate.set()

    assert await remaining == b"b"


async def test_full_queue_refuses_a_build(cache, monkeypatch):
    monkeypatch.setattr(cache_module, "MAX_PENDING_BUILD_COUNT", 1)
    first = await start_build(cache, "a")

    with pytest.raises(ApiError, match="waiting"):
        await cache.build_asset("b", "text/plain", bytes)

    cache.pool.gate.set()
    await first


async def test_failed_build_is_tried_again(cache):
    cache.pool.gate.set()
    with pytest.raises(ApiError, match="Building a failed"):
        await cache.build_asset("a", "text/plain", partial(bytes, -1))

    assert await cache.build_asset("a", "text/plain", "a".encode) == b"a"


async def test_pool_recovers_from_a_crashed_process():
    pool = ProcessPool(1)
    with pytest.raises(BrokenProcessPool):
        await pool.run_function(partial(os._exit, 1))

    process_id = await pool.run_function(os.getpid)
    pool.close()

    assert process_id != os.getpid()


async def test_closing_the_pool_ends_a_running_function():
    pool = ProcessPool(1)
    task = asyncio.create_task(pool.run_function(signal.pause))
    await asyncio.sleep(0)

    pool.close()

    with pytest.raises(BrokenProcessPool):
        await task
