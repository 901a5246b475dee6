"""A bounded pool of worker processes that survives the crash of one."""

import asyncio
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from multiprocessing.connection import Connection
from threading import Thread
from typing import TypeVar

ResultT = TypeVar("ResultT")

WORKER_NICENESS = 19


class ProcessPool:
    """Starts its processes on first use. Callers queue on `slots`, where they can be cancelled."""

    def __init__(self, process_count: int) -> None:
        self.slots = asyncio.Semaphore(process_count)
        self._process_count = process_count
        self._executor: ProcessPoolExecutor | None = None
        # Workers exit when the write end closes, which also happens if this process is killed.
        self._shutdown_reader, self._shutdown_writer = multiprocessing.Pipe(duplex=False)

    async def run_function(self, function: Callable[[], ResultT]) -> ResultT:
        """Call the picklable `function` in a worker. The caller holds one of `slots`."""
        executor = self._executor = self._executor or ProcessPoolExecutor(
            self._process_count,
            # Forking a process that has threads can deadlock.
            mp_context=multiprocessing.get_context("spawn"),
            initializer=_initialize_worker,
            initargs=(self._shutdown_reader,),
        )
        try:
            return await asyncio.wrap_future(executor.submit(function))
        except BrokenProcessPool:
            if self._executor is executor:
                self._executor = None
            raise

    async def warm_up(self, function: Callable[[], None]) -> None:
        """Start the processes by running `function` once for each."""

        async def run_in_slot() -> None:
            async with self.slots:
                await self.run_function(function)

        await asyncio.gather(*(run_in_slot() for _ in range(self._process_count)))

    def close(self) -> None:
        """End the workers for good, without waiting for the functions that they run."""
        self._shutdown_writer.close()
        if self._executor is not None:
            self._executor.shutdown()
        self._shutdown_reader.close()


def _initialize_worker(shutdown_reader: Connection) -> None:
    # The workers share the API's cores, where saving a plan must not wait for a build.
    os.nice(WORKER_NICENESS)
    # The parent handles Ctrl+C.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_on_shutdown, args=(shutdown_reader,), daemon=True).start()


def _exit_on_shutdown(shutdown_reader: Connection) -> None:
    shutdown_reader.poll(timeout=None)
    os._exit(0)
