import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated, cast
from uuid import UUID

from celery import Celery
from fastapi import APIRouter, Depends, FastAPI, Request

from roomwright import limits
from roomwright.accounts.dependencies import CurrentUser, TokenFirstRoute
from roomwright.ai.kinds import HANDLERS, JobRequest
from roomwright.ai.schemas import Job
from roomwright.billing.dependencies import CurrentCapabilities
from roomwright.dependencies import AppServices, AppSettings, DatabaseSession
from roomwright.jobs import service
from roomwright.jobs.broker import create_celery
from roomwright.jobs.lifecycle import expire_overdue_jobs
from roomwright.jobs.sweep import sweep_overdue_jobs
from roomwright.rate_limits import AppRateLimiter


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings
    app.state.celery = create_celery(settings)
    sweep = asyncio.create_task(
        sweep_overdue_jobs(app.state.engine, settings.job_sweep_interval_seconds)
    )
    yield
    sweep.cancel()
    app.state.celery.close()


async def get_celery(request: Request) -> Celery:
    return cast(Celery, request.app.state.celery)


router = APIRouter(
    prefix="/ai/jobs", tags=["jobs"], lifespan=manage_lifespan, route_class=TokenFirstRoute
)


@router.post("", max_body_size=limits.MAX_JOB_BODY_BYTES)
def create_job(
    body: JobRequest,
    user: CurrentUser,
    capabilities: CurrentCapabilities,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    limiter: AppRateLimiter,
    celery: Annotated[Celery, Depends(get_celery)],
) -> Job:
    """Reserve one credit and queue the job. A repeated `id` returns the same job at no cost."""
    job = service.find_repeated_job(session, user.id, body.id, body.kind)
    if job is None:
        limiter.count_attempt("AI job", str(user.id), settings.job_limit_per_account)
        job, payload = service.create_job(
            session,
            settings,
            job_id=body.id,
            user_id=user.id,
            capabilities=capabilities,
            kind=body.kind,
            handler=HANDLERS[body.kind],
            job_input=body.input,
        )
        service.submit_job(session, services.media_storage, celery, job, payload)
    return Job.model_validate(job)


@router.get("")
def list_jobs(user: CurrentUser, session: DatabaseSession) -> list[Job]:
    """List the jobs that are neither acknowledged nor claimed as a plan, newest first."""
    expire_overdue_jobs(session, user.id)
    return [Job.model_validate(job) for job in service.list_outstanding_jobs(session, user.id)]


@router.get("/{job_id}")
def get_job(job_id: UUID, user: CurrentUser, session: DatabaseSession) -> Job:
    expire_overdue_jobs(session, user.id)
    return Job.model_validate(service.require_job(session, user.id, job_id))


@router.post("/{job_id}/acknowledge", status_code=HTTPStatus.NO_CONTENT)
def acknowledge_job(job_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Remove a finished job from the list. It can still be read by its id."""
    service.acknowledge_job(service.require_job(session, user.id, job_id))
