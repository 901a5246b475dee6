import asyncio
from contextlib import suppress

from roomwright.sharing.live.hub import LiveHub


class CancellationDroppingBus:
    """Like redis-py, whose `asyncio.wait_for` can drop a cancellation before Python 3.12."""

    def __init__(self):
        self.is_listening = asyncio.Event()

    async def listen(self):
        self.is_listening.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        yield await asyncio.Future()


def test_hub_stops_although_a_cancellation_is_dropped():
    async def count_tasks_after_shutdown():
        bus = CancellationDroppingBus()
        async with asyncio.timeout(60), LiveHub(bus, None, check_interval_seconds=1).run_tasks():
            await bus.is_listening.wait()
        return len(asyncio.all_tasks() - {asyncio.current_task()})

    assert asyncio.run(count_tasks_after_shutdown()) == 0
