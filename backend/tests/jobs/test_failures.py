"""Failures of real processes. No test polls a job, so every timeout comes from the sweep."""

import os
import signal
from datetime import UTC, datetime
from unittest.mock import patch
from uuid import UUID

import pytest
from sqlmodel import select, update

from dev.server_processes import RedisServer, wait_until
from roomwright.jobs import broker
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobQueue
from roomwright.photo_plan.handler import PhotoPlanHandler
from roomwright.worker import WorkerQueue
from tests.helpers import get_error
from tests.jobs.helpers import (
    CHARGED,
    REFUNDED,
    create_job,
    create_job_body,
    list_job_charges,
    post_job,
)
from tests.jobs.processes import ProcessorGate, kill_worker, start_worker

TIMED_OUT = ("failed", "timed_out")
DONE = ("done", None)


@pytest.fixture
def redis_server(tmp_path):
    with RedisServer(tmp_path) as server:
        yield server


@pytest.fixture
def settings(settings, redis_server):
    changes = {"redis_url": redis_server.url, "job_sweep_interval_seconds": 0.2}
    return settings.model_copy(update=changes)


@pytest.fixture
def gate(tmp_path):
    return ProcessorGate(tmp_path)


@pytest.fixture
def photo_worker(settings, tmp_path):
    with start_worker(settings, tmp_path, WorkerQueue.PHOTO) as process:
        yield process


@pytest.fixture
def wait_for_outcome(session):
    def wait(job_id):
        query = select(AiJob.status, AiJob.error_code).where(AiJob.id == UUID(job_id))
        wait_until(lambda: session.exec(query).one().status in ("done", "failed"))
        return tuple(session.exec(query).one())

    return wait


@pytest.fixture
def reach_deadline(session):
    """A short timeout could pass before a slow machine has started the job."""

    def reach(job_id):
        query = update(AiJob).where(AiJob.id == UUID(job_id))
        session.exec(query.values(deadline=datetime.now(UTC)))
        session.commit()

    return reach


@pytest.fixture
def run_next_job(account, gate, wait_for_outcome):
    def run():
        job_id = create_job(account)
        gate.release_job(job_id)
        return wait_for_outcome(job_id)

    return run


def test_job_of_killed_worker_is_refunded(
    account, photo_worker, gate, reach_deadline, wait_for_outcome
):
    job_id = create_job(account)
    gate.wait_for_start(job_id)

    kill_worker(photo_worker)
    reach_deadline(job_id)

    assert wait_for_outcome(job_id) == TIMED_OUT
    assert list_job_charges(account) == REFUNDED


@pytest.mark.usefixtures("photo_worker")
def test_crash_of_pool_process_costs_one_refunded_job(
    account, gate, reach_deadline, wait_for_outcome, run_next_job
):
    job_id = create_job(account)

    os.kill(gate.wait_for_start(job_id), signal.SIGKILL)
    reach_deadline(job_id)

    assert wait_for_outcome(job_id) == TIMED_OUT
    assert run_next_job() == DONE
    assert list_job_charges(account) == REFUNDED + CHARGED


@pytest.mark.usefixtures("photo_worker")
def test_late_result_changes_neither_outcome_nor_refund(
    account, gate, reach_deadline, wait_for_outcome, run_next_job
):
    job_id = create_job(account)
    gate.wait_for_start(job_id)
    reach_deadline(job_id)
    wait_for_outcome(job_id)

    gate.release_job(job_id)

    # The worker has one process, so it has finished the late job by then.
    assert run_next_job() == DONE
    assert wait_for_outcome(job_id) == TIMED_OUT
    assert list_job_charges(account) == REFUNDED + CHARGED


@pytest.mark.usefixtures("photo_worker")
def test_process_that_exceeds_the_time_limit_is_replaced(account, settings, run_next_job):
    # Gives a time limit of one second without bringing the deadline forward.
    with patch.object(broker, "KILL_DELAY_SECONDS", 1 - int(settings.job_timeout_seconds)):
        create_job(account)

    assert run_next_job() == DONE


def test_queued_job_is_refunded_while_redis_is_down(
    account, settings, redis_server, wait_for_outcome
):
    settings.job_timeout_seconds = 1
    job_id = create_job(account)

    redis_server.kill()

    assert wait_for_outcome(job_id) == TIMED_OUT
    assert list_job_charges(account) == REFUNDED


def test_request_while_redis_is_down_is_refused_uncharged(account, redis_server):
    body = create_job_body(account)

    redis_server.kill()

    assert get_error(post_job(account, body)) == (503, "service_unavailable")
    assert list_job_charges(account) == []


@pytest.mark.parametrize("redis_signal", [signal.SIGKILL, signal.SIGSTOP])
@pytest.mark.parametrize("earlier_job_count", [0, 1])
def test_job_is_refunded_if_redis_fails_between_charge_and_publication(
    account, redis_server, media_storage, redis_signal, earlier_job_count
):
    for _ in range(earlier_job_count):
        create_job(account)
    body = create_job_body(account)

    def signal_redis(*_):
        redis_server.process.send_signal(redis_signal)
        os.waitid(os.P_PID, redis_server.process.pid, os.WEXITED | os.WSTOPPED | os.WNOWAIT)

    with patch.object(media_storage, "write_object", side_effect=signal_redis):
        job = post_job(account, body).json()

    assert (job["status"], job["errorCode"]) == ("failed", "queue_unavailable")
    assert list_job_charges(account) == CHARGED * earlier_job_count + REFUNDED


@pytest.mark.usefixtures("photo_worker")
def test_running_job_finishes_without_redis_and_worker_reconnects(
    account, redis_server, gate, wait_for_outcome, run_next_job
):
    job_id = create_job(account)
    gate.wait_for_start(job_id)

    redis_server.kill()
    gate.release_job(job_id)
    assert wait_for_outcome(job_id) == DONE

    redis_server.start()
    assert run_next_job() == DONE


@pytest.mark.usefixtures("photo_worker")
def test_busy_render_queue_does_not_delay_photo_job(
    account, settings, tmp_path, gate, run_next_job
):
    with patch.object(PhotoPlanHandler, "queue", JobQueue.RENDER):
        render_job_ids = [create_job(account) for _ in range(2)]

    with start_worker(settings, tmp_path, WorkerQueue.RENDER):
        gate.wait_for_start(render_job_ids[0])

        assert run_next_job() == DONE
