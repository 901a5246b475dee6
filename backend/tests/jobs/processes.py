"""Celery workers that a test starts, breaks and stops."""

import multiprocessing
import os
import signal
import time
from contextlib import contextmanager, suppress

from dev.media_directory import DirectoryMediaStorage
from dev.outbox_mailer import OutboxMailer
from dev.server_processes import POLL_INTERVAL_SECONDS, wait_until
from roomwright.jobs.schemas import JobKind
from roomwright.services import Services
from roomwright.worker import consume_queue, create_worker
from tests.jobs.helpers import process_without_detection


class ProcessorGate:
    """Holds each job in its processor until the test releases it."""

    def __init__(self, directory):
        self.directory = directory

    def process_job(self, context, payload):
        (self.directory / f"{context.job_id}.started").write_text(str(os.getpid()))
        while not (self.directory / f"{context.job_id}.released").exists():
            time.sleep(POLL_INTERVAL_SECONDS)
        return process_without_detection(context, payload)

    def wait_for_start(self, job_id):
        """Return the id of the process that runs the job."""
        path = self.directory / f"{job_id}.started"
        wait_until(lambda: path.exists() and path.read_text())
        return int(path.read_text())

    def release_job(self, job_id):
        (self.directory / f"{job_id}.released").touch()


def run_worker(settings, directory, queue):
    os.setpgrp()
    services = Services(
        social_providers={},
        mailer=OutboxMailer(directory / "outbox"),
        media_storage=DirectoryMediaStorage(directory / "media", settings),
        job_processors={JobKind.PHOTO_PLAN: ProcessorGate(directory).process_job},
    )
    consume_queue(create_worker(settings, services), queue, concurrency=1, log_level="WARNING")


@contextmanager
def start_worker(settings, directory, queue):
    # The fork server imports the application once for all tests.
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload(["roomwright.worker"])
    process = context.Process(target=run_worker, args=(settings, directory, queue))
    process.start()
    try:
        yield process
    finally:
        kill_worker(process)


def kill_worker(process):
    if process.is_alive():
        # First, so that it cannot start a pool process after its group is killed.
        process.kill()
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
    process.join()
