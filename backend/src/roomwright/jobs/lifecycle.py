"""The transitions of a job. Each is one conditional UPDATE, so only one outcome can win.

A transaction locks the account before any of its jobs.
"""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select, update

from roomwright.billing.account_lock import lock_account
from roomwright.billing.credits import refund_credit
from roomwright.errors import ApiError
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobErrorCode, JobStatus
from roomwright.media.service import discard_media

IS_UNFINISHED = col(AiJob.finished_at).is_(None)


def is_running() -> ColumnElement[bool]:
    """Match the jobs that can still succeed."""
    return IS_UNFINISHED & (col(AiJob.deadline) > datetime.now(UTC))


def start_job(session: Session, job_id: UUID) -> AiJob | None:
    """Return None if the job is gone, overdue or already taken by a worker."""
    condition = is_running() & (col(AiJob.status) == JobStatus.QUEUED)
    return _update_job(session, job_id, condition, status=JobStatus.PROCESSING)


def update_running_job(session: Session, job_id: UUID, **values: Any) -> AiJob | None:
    return _update_job(session, job_id, is_running(), **values)


def complete_job(session: Session, job: AiJob, result: BaseModel) -> AiJob | None:
    """Return None if the result is late."""
    values = {"status": JobStatus.DONE, "progress": 1, "result": result.model_dump(mode="json")}
    return _finish_job(session, job, is_running(), **values)


def fail_job(session: Session, job: AiJob, error_code: JobErrorCode) -> None:
    """Fail the job and refund its credit, unless it has finished."""
    if _finish_job(session, job, IS_UNFINISHED, status=JobStatus.FAILED, error_code=error_code):
        refund_credit(session, job.user_id, job.id)


def expire_overdue_jobs(session: Session, user_id: UUID | None = None) -> None:
    """Fail the overdue jobs of `user_id`, or of every user, committing after each."""
    query = select(AiJob).where(IS_UNFINISHED, col(AiJob.deadline) <= datetime.now(UTC))
    if user_id is not None:
        query = query.where(AiJob.user_id == user_id)
    for job in session.exec(query).all():
        fail_job(session, job, JobErrorCode.TIMED_OUT)
        session.commit()


def _finish_job(
    session: Session, job: AiJob, condition: ColumnElement[bool], **values: Any
) -> AiJob | None:
    try:
        lock_account(session, job.user_id)
    except ApiError:
        # The account was deleted, and the job with it.
        return None
    values |= {"stage": None, "preview_key": None, "finished_at": datetime.now(UTC)}
    finished_job = _update_job(session, job.id, condition, **values)
    if finished_job is not None:
        discard_media(session, [job.payload_key])
    return finished_job


def _update_job(
    session: Session, job_id: UUID, condition: ColumnElement[bool], **values: Any
) -> AiJob | None:
    query = update(AiJob).where(col(AiJob.id) == job_id, condition).values(values).returning(AiJob)
    return session.scalars(query.execution_options(populate_existing=True)).one_or_none()
