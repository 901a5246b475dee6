"""One worker for each queue, with the dev stand-ins: `python -m dev.workers`."""

import gc
import multiprocessing
import os
import signal
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from pydantic_settings import BaseSettings

from dev.app import create_dev_app, create_dev_settings
from dev.canned_processors import ProcessorMode, create_canned_processors
from dev.database import get_database_url
from dev.media_directory import DirectoryMediaStorage, get_media_directory
from dev.outbox_mailer import OutboxMailer
from roomwright.ai.processors import create_job_processors
from roomwright.services import Services
from roomwright.worker import WorkerQueue, consume_queue, create_worker

CONCURRENCY_BY_QUEUE = {WorkerQueue.PHOTO: 2, WorkerQueue.RENDER: 1, WorkerQueue.MAINTENANCE: 1}


class ProcessorSettings(BaseSettings):
    processors: ProcessorMode = ProcessorMode.REAL
    canned_delay_seconds: float = 2


def run_worker(queue: WorkerQueue) -> None:
    settings = create_dev_settings(get_database_url())
    options = ProcessorSettings()
    if options.processors is ProcessorMode.REAL:
        processors = create_job_processors()
    else:
        processors = create_canned_processors(
            delay_seconds=options.canned_delay_seconds,
            is_failing=options.processors is ProcessorMode.FAILING,
        )
    services = Services(
        social_providers={},
        mailer=OutboxMailer(),
        media_storage=DirectoryMediaStorage(get_media_directory(), settings),
        job_processors=processors,
    )
    worker = create_worker(settings, services)
    consume_queue(worker, queue, CONCURRENCY_BY_QUEUE[queue], log_level="WARNING")


def run_workers() -> None:
    """Run until standard input closes, which it does however the parent process ends."""
    # Forking shares the imports, and freezing keeps the collector from copying their pages.
    gc.freeze()
    for queue in WorkerQueue:
        multiprocessing.get_context("fork").Process(target=run_worker, args=[queue]).start()
    sys.stdin.read()
    os.killpg(os.getpid(), signal.SIGKILL)


@asynccontextmanager
async def manage_workers(_: FastAPI) -> AsyncIterator[None]:
    command = [sys.executable, "-m", "dev.workers"]
    with subprocess.Popen(command, stdin=subprocess.PIPE, process_group=0):
        yield


def create_dev_app_with_workers() -> FastAPI:
    """The workers start and stop with the API, so a reload gives them the new code too."""
    app = create_dev_app()
    app.include_router(APIRouter(lifespan=manage_workers))
    return app


if __name__ == "__main__":
    run_workers()
