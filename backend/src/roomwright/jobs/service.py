"""Creates, submits and finds a user's jobs."""

import logging
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from pydantic import BaseModel
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, exists, func, select, update

from roomwright.billing.account_lock import lock_account
from roomwright.billing.credits import JobReason, reserve_credit
from roomwright.billing.schemas import CreditReason
from roomwright.billing.tiers import Capabilities
from roomwright.errors import ApiError, ErrorCode
from roomwright.jobs.broker import publish_job
from roomwright.jobs.handler import JobAdmission, JobHandler
from roomwright.jobs.lifecycle import fail_job, is_running
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobErrorCode, JobKind, JobQueue, JobStatus
from roomwright.media.models import Media
from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import add_media
from roomwright.media.storage import MediaStorage, MediaStorageError
from roomwright.plans.models import Plan
from roomwright.settings import Settings

PAYLOAD_CONTENT_TYPE = "application/json"
QUEUE_FULL_RETRY_SECONDS = 30
MAX_LISTED_JOB_COUNT = 100
CREDIT_REASON_BY_KIND: Mapping[JobKind, JobReason] = {
    JobKind.RENDER: CreditReason.RENDER,
    JobKind.PHOTO_PLAN: CreditReason.PHOTO_PLAN,
    JobKind.PHOTO_3D: CreditReason.PHOTO_3D,
}
# A Photo to Plan result is claimed by creating the plan that has the job's id.
HAS_PLAN = (col(AiJob.kind) == JobKind.PHOTO_PLAN) & exists().where(
    col(Plan.id) == AiJob.id, col(Plan.owner_id) == AiJob.user_id
)
IS_OUTSTANDING = col(AiJob.acknowledged_at).is_(None) & ~HAS_PLAN

logger = logging.getLogger(__name__)


def find_repeated_job(session: Session, user_id: UUID, job_id: UUID, kind: JobKind) -> AiJob | None:
    """Lock the account, then return the job that an earlier request with `job_id` created."""
    lock_account(session, user_id)
    job = session.get(AiJob, job_id)
    if job is not None and (job.user_id, job.kind) != (user_id, kind):
        raise create_id_taken_error(job_id)
    return job


def create_job(
    session: Session,
    settings: Settings,
    *,
    job_id: UUID,
    user_id: UUID,
    capabilities: Capabilities,
    kind: JobKind,
    handler: JobHandler[Any, Any, Any],
    job_input: BaseModel,
) -> tuple[AiJob, BaseModel]:
    """Return a paid job and its payload. The transaction must hold the account lock."""
    now = datetime.now(UTC)
    job = AiJob(
        id=job_id,
        user_id=user_id,
        kind=kind,
        queue=handler.queue,
        payload_key=add_media(session, user_id, MediaPurpose.JOB_INPUT, PAYLOAD_CONTENT_TYPE).key,
        created_at=now,
        deadline=now + timedelta(seconds=settings.job_timeout_seconds),
    )
    session.add(job)
    try:
        session.flush()
    except IntegrityError as error:
        raise create_id_taken_error(job_id) from error
    admission = JobAdmission(session=session, job=job, capabilities=capabilities, settings=settings)
    payload = handler.admit_job(admission, job_input)
    reserve_credit(session, user_id, job_id, CREDIT_REASON_BY_KIND[kind])
    _check_capacity(session, settings, job)
    return job, payload


def submit_job(
    session: Session, storage: MediaStorage, celery: Celery, job: AiJob, payload: BaseModel
) -> None:
    """Commit the job and queue it. If it cannot be queued, it fails and is refunded."""
    object_key = session.get_one(Media, job.payload_key).object_key
    session.commit()
    try:
        storage.write_object(object_key, payload.model_dump_json().encode(), PAYLOAD_CONTENT_TYPE)
        publish_job(celery, job)
    except (MediaStorageError, OperationalError):
        logger.exception("Job %s could not be queued.", job.id)
        fail_job(session, job, JobErrorCode.QUEUE_UNAVAILABLE)


def require_job(session: Session, user_id: UUID, job_id: UUID) -> AiJob:
    query = select(AiJob).where(AiJob.id == job_id, AiJob.user_id == user_id)
    job = session.exec(query).one_or_none()
    if job is None:
        raise ApiError(ErrorCode.JOB_NOT_FOUND, f"Job {job_id} does not exist.")
    return job


def list_outstanding_jobs(session: Session, user_id: UUID) -> list[AiJob]:
    query = select(AiJob).where(AiJob.user_id == user_id, IS_OUTSTANDING)
    ordered_query = query.order_by(col(AiJob.created_at).desc())
    return list(session.exec(ordered_query.limit(MAX_LISTED_JOB_COUNT)))


def acknowledge_job(job: AiJob) -> None:
    """Ignore an unfinished job, since its outcome has not been seen."""
    if job.finished_at is not None and job.acknowledged_at is None:
        job.acknowledged_at = datetime.now(UTC)


def acknowledge_claimed_jobs(session: Session) -> None:
    """Record each claim, so that the result is not offered again once its plan is purged."""
    query = update(AiJob).where(
        col(AiJob.acknowledged_at).is_(None), col(AiJob.status) == JobStatus.DONE, HAS_PLAN
    )
    session.exec(query.values(acknowledged_at=datetime.now(UTC)))


def _check_capacity(session: Session, settings: Settings, job: AiJob) -> None:
    """Refuse a job that would wait too long. The counts include `job`."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"job-queue:{job.queue}"))))
    query = select(AiJob.user_id).where(AiJob.queue == job.queue, is_running())
    user_ids = list(session.exec(query))
    if user_ids.count(job.user_id) > settings.job_capacity_per_account:
        raise ApiError(
            ErrorCode.TOO_MANY_JOBS,
            f"An account can run {settings.job_capacity_per_account} {job.queue} jobs at a time.",
        )
    capacity = {
        JobQueue.PHOTO: settings.photo_queue_capacity,
        JobQueue.RENDER: settings.render_queue_capacity,
    }[job.queue]
    if len(user_ids) > capacity:
        raise ApiError(
            ErrorCode.QUEUE_FULL,
            f"The {job.queue} queue is at its capacity of {capacity} jobs.",
            headers={"Retry-After": str(QUEUE_FULL_RETRY_SECONDS)},
        )


def create_id_taken_error(job_id: UUID) -> ApiError:
    return ApiError(ErrorCode.JOB_ID_TAKEN, f"The id {job_id} belongs to another job.")
