from datetime import UTC, datetime, timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlmodel import select

from roomwright.database import create_session
from roomwright.jobs.handler import JobError
from roomwright.jobs.lifecycle import complete_job, fail_job
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobErrorCode
from roomwright.media.models import Media
from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import is_live_media
from roomwright.photo_plan.schemas import PhotoPlanStage, TracingImage
from tests.helpers import get_error, run_concurrently
from tests.jobs.helpers import (
    CHARGED,
    REFUNDED,
    acknowledge_job,
    create_job,
    get_job,
    get_outcome,
    list_job_charges,
    list_job_ids,
    process_without_detection,
)
from tests.media.helpers import get_media


@pytest.fixture
def job_id(account):
    return create_job(account)


@pytest.fixture
def advance_time(time_machine):
    return lambda seconds: time_machine.move_to(datetime.now(UTC) + timedelta(seconds=seconds))


def list_live_purposes(session):
    return sorted(session.exec(select(Media.purpose).where(is_live_media())))


def test_poll_shows_stage_and_preview_of_running_job(account, job_id, run_job):
    polls = []

    def process_job(context, payload):
        context.report_stage(PhotoPlanStage.DETECTING, 0.4)
        context.publish_preview(b"preview", "image/jpeg")
        job = get_job(account, job_id)
        preview = get_media(account, job["previewKey"]).content
        polls.append((job["status"], job["stage"], job["progress"], preview))
        return process_without_detection(context, payload)

    run_job(job_id, process_job)

    assert polls == [("processing", "detecting", 0.4, b"preview")]


def test_success_keeps_credit_and_result_file_only(account, job_id, run_job, session):
    def process_job(context, payload):
        context.publish_preview(b"first", "image/jpeg")
        context.publish_preview(b"second", "image/jpeg")
        return process_without_detection(context, payload)

    run_job(job_id, process_job)

    job = get_job(account, job_id)
    assert (job["status"], job["progress"], job["previewKey"]) == ("done", 1, None)
    assert list_job_charges(account) == CHARGED
    assert list_live_purposes(session) == ["photo", "tracing"]


@pytest.mark.parametrize(
    ("error", "error_code"),
    [(JobError(JobErrorCode.NO_PLAN_FOUND), "no_plan_found"), (MemoryError(), "processing_failed")],
)
def test_failure_refunds_credit(account, job_id, run_job, error, error_code):
    run_job(job_id, Mock(side_effect=error))

    assert get_outcome(account, job_id) == ("failed", error_code)
    assert list_job_charges(account) == REFUNDED


def test_redelivered_job_is_processed_once(job_id, run_job):
    processor = Mock(side_effect=process_without_detection)

    run_job(job_id, processor)
    run_job(job_id, processor)

    assert processor.call_count == 1


def test_job_times_out_at_three_minutes(account, job_id, advance_time):
    advance_time(170)
    assert get_outcome(account, job_id) == ("queued", None)

    advance_time(10)

    outcomes = run_concurrently(lambda _: get_outcome(account, job_id), range(4))
    assert outcomes == [("failed", "timed_out")] * 4
    assert list_job_charges(account) == REFUNDED


def test_overdue_job_is_not_started(job_id, run_job, advance_time):
    processor = Mock()
    advance_time(180)

    run_job(job_id, processor)

    processor.assert_not_called()


def test_late_result_is_discarded_before_any_sweep(account, job_id, run_job, advance_time, session):
    def process_job(context, payload):
        advance_time(180)
        return process_without_detection(context, payload)

    run_job(job_id, process_job)

    assert list_job_charges(account) == REFUNDED
    assert list_live_purposes(session) == ["photo"]


def test_stage_report_stops_an_overdue_processor(job_id, run_job, advance_time):
    completed_stages = []

    def process_job(context, payload):
        for stage in PhotoPlanStage:
            context.report_stage(stage, 0.5)
            completed_stages.append(stage)
            advance_time(180)

    run_job(job_id, process_job)

    assert completed_stages == [PhotoPlanStage.RECTIFYING]


def test_result_and_failure_never_both_win(account, job_id, engine, session):
    job = session.get_one(AiJob, UUID(job_id))

    def finish_job(is_success):
        with create_session(engine) as own_session:
            if is_success:
                complete_job(own_session, job, TracingImage(key="", width_cm=1, height_cm=1))
            else:
                fail_job(own_session, job, JobErrorCode.TIMED_OUT)
            own_session.commit()

    run_concurrently(finish_job, [True, False] * 3)

    session.refresh(job)
    assert (job.status, list_job_charges(account)) in [("done", CHARGED), ("failed", REFUNDED)]


def test_account_deletion_during_job_leaves_no_file(account, job_id, run_job, session):
    def process_job(context, payload):
        result = process_without_detection(context, payload)
        account.request("DELETE", "/account").raise_for_status()
        return result

    run_job(job_id, process_job)

    assert list_live_purposes(session) == []


def test_rendering_is_not_served_as_media(account, job_id, run_job):
    keys = []

    def process_job(context, payload):
        keys.append(context.store_file(MediaPurpose.RENDERING, b"no footer", "image/jpeg"))
        return process_without_detection(context, payload)

    run_job(job_id, process_job)

    assert get_error(get_media(account, keys[0])) == (404, "media_not_found")


def test_job_is_listed_until_acknowledged_after_it_finishes(account, job_id, run_job):
    acknowledge_job(account, job_id).raise_for_status()
    run_job(job_id, process_without_detection)
    assert list_job_ids(account) == [job_id]

    acknowledge_job(account, job_id).raise_for_status()

    assert list_job_ids(account) == []
    assert get_outcome(account, job_id) == ("done", None)


def test_job_is_private(job_id, create_account):
    other_account = create_account()

    assert get_error(other_account.request("GET", f"/ai/jobs/{job_id}")) == (404, "job_not_found")
    assert get_error(acknowledge_job(other_account, job_id)) == (404, "job_not_found")
    assert list_job_ids(other_account) == []
