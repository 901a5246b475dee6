"""A bounded pool of worker processes that survives the crash of one."""

import asyncio
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from threading import Thread
from typing import TypeVar

ResultT = TypeVar("ResultT")


class ProcessPool:
    """Starts its processes on first use. Calls wait here, where they can still be cancelled."""

    def __init__(self, process_count: int) -> None:
        self.process_count = process_count
        self.slots = asyncio.Semaphore(process_count)
        self._executor: ProcessPoolExecutor | None = None

    async def run_function(self, function: Callable[[], ResultT]) -> ResultT:
        """Call the picklable `function` in a worker. The caller holds one of `slots`."""
        executor = self._executor = self._executor or ProcessPoolExecutor(
            self.process_count,
            # Forking a process that has threads can deadlock.
            mp_context=multiprocessing.get_context("spawn"),
            initializer=_initialize_worker,
        )
        try:
            return await asyncio.wrap_future(executor.submit(function))
        except BrokenProcessPool:
            if self._executor is executor:
                self._executor = None
            raise

    def close(self) -> None:
        if self._executor is not None:
            self._executor.shutdown(cancel_futures=True)
            self._executor = None


def _initialize_worker() -> None:
    # The parent handles Ctrl+C, and a worker must not outlive a parent that was killed.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
