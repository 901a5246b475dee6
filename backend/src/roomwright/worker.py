"""The Celery worker: AI jobs and scheduled maintenance.

Every task is idempotent, and no request relies on a maintenance task having run.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from roomwright.accounts.cleanup import purge_expired_tokens
from roomwright.accounts.social.apple_grants import revoke_orphaned_grants
from roomwright.accounts.social.providers import SocialProviderName
from roomwright.ai.kinds import HANDLERS
from roomwright.billing.credits import list_users_with_period_change, settle_credits
from roomwright.billing.play_sync import revoke_voided_purchases, verify_due_purchases
from roomwright.database import create_database_engine, create_session
from roomwright.jobs.broker import RUN_JOB_TASK, create_celery
from roomwright.jobs.runner import JobRunner
from roomwright.jobs.schemas import JobQueue
from roomwright.jobs.service import acknowledge_claimed_jobs
from roomwright.media.purge import purge_media
from roomwright.photo_3d.purge import purge_objects
from roomwright.plans.service import purge_deleted_plans
from roomwright.services import Services
from roomwright.settings import Settings

TASK_TIME_LIMIT_SECONDS = 600
MAX_JOB_RETRY_COUNT = 7
SETTLEMENT_LOOKBACK = timedelta(hours=3)


class WorkerQueue(StrEnum):
    PHOTO = JobQueue.PHOTO.value
    RENDER = JobQueue.RENDER.value
    MAINTENANCE = "maintenance"


def settle_recent_periods(session: Session) -> None:
    for user_id in list_users_with_period_change(session, SETTLEMENT_LOOKBACK):
        settle_credits(session, user_id)
        session.commit()


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = create_celery(settings)
    worker.conf.update(
        task_default_queue=WorkerQueue.MAINTENANCE.value,
        # A process takes a message only when it is free, so no job waits behind a long one.
        worker_disable_prefetch=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        # A crontab needs no stored state, so the scheduler keeps no file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={},
    )
    # At INFO it logs URLs, which hold Play purchase tokens.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    # The engine connects on first use, which is after the pool has forked.
    engine = create_database_engine(settings.database_url)
    runner = JobRunner(engine=engine, settings=settings, services=services, handlers=HANDLERS)

    # The retries keep a queued job through a restart of PostgreSQL. A started job is not run again.
    @worker.task(
        name=RUN_JOB_TASK,
        shared=False,
        autoretry_for=(OperationalError,),
        retry_backoff=True,
        max_retries=MAX_JOB_RETRY_COUNT,
    )
    def run_job(job_id: str) -> None:
        runner.run_job(UUID(job_id))

    def schedule_task(name: str, schedule: crontab, run_task: Callable[[Session], None]) -> None:
        @worker.task(name=name, shared=False)
        def run_in_session() -> None:
            with create_session(engine) as session:
                run_task(session)
                session.commit()

        worker.conf.beat_schedule[name] = {"task": name, "schedule": schedule}

    schedule_task("purge_expired_tokens", crontab(minute="0", hour="3"), purge_expired_tokens)
    schedule_task("acknowledge_claimed_jobs", crontab(minute="5"), acknowledge_claimed_jobs)
    schedule_task(
        "purge_media",
        crontab(minute="*/10"),
        lambda session: purge_media(session, services.media_storage),
    )
    schedule_task(
        "purge_objects",
        crontab(minute="15"),
        lambda session: purge_objects(session, services.media_storage),
    )
    schedule_task("purge_deleted_plans", crontab(minute="10"), purge_deleted_plans)
    schedule_task("settle_recent_periods", crontab(minute="20"), settle_recent_periods)
    apple = services.social_providers.get(SocialProviderName.APPLE)
    if apple and (token_client := apple.token_client):
        schedule_task(
            "revoke_orphaned_grants",
            crontab(minute="*"),
            lambda session: revoke_orphaned_grants(session, token_client),
        )
    if play_verifier := services.play_verifier:
        schedule_task(
            "verify_due_purchases",
            crontab(minute="*"),
            lambda session: verify_due_purchases(session, play_verifier),
        )
        schedule_task(
            "revoke_voided_purchases",
            crontab(minute="30"),
            lambda session: revoke_voided_purchases(session, play_verifier),
        )
    return worker


def consume_queue(worker: Celery, queue: WorkerQueue, concurrency: int, log_level: str) -> None:
    """Run until a signal stops the worker. The maintenance worker also runs the scheduler."""
    worker.worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={queue}",
            f"--hostname={queue}@%h",
            f"--concurrency={concurrency}",
            f"--loglevel={log_level}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
            *(["--beat"] if queue is WorkerQueue.MAINTENANCE else []),
        ]
    )
