"""Scheduled maintenance. Every task is idempotent, and no request relies on one having run."""

import logging
from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlmodel import Session

from roomwright.accounts.cleanup import purge_expired_tokens
from roomwright.billing.credits import list_users_with_period_change, settle_credits
from roomwright.billing.play_sync import revoke_voided_purchases, verify_due_purchases
from roomwright.database import create_database_engine, create_session
from roomwright.plans.service import purge_deleted_plans
from roomwright.redis_client import REDIS_TIMEOUT_SECONDS
from roomwright.services import Services
from roomwright.settings import Settings

MAINTENANCE_QUEUE = "maintenance"
TASK_TIME_LIMIT_SECONDS = 600
SETTLEMENT_LOOKBACK = timedelta(hours=3)


def settle_recent_periods(session: Session) -> None:
    for user_id in list_users_with_period_change(session, SETTLEMENT_LOOKBACK):
        settle_credits(session, user_id)
        session.commit()


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = Celery("roomwright", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_default_queue=MAINTENANCE_QUEUE,
        task_ignore_result=True,
        task_publish_retry=False,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        # A crontab needs no stored state, so the scheduler keeps no file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={},
    )
    # At INFO it logs URLs, which hold Play purchase tokens.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    # The engine connects on first use, which is after the pool has forked.
    engine = create_database_engine(settings.database_url)

    def schedule_task(name: str, schedule: crontab, run_task: Callable[[Session], None]) -> None:
        @worker.task(name=name, shared=False)
        def run_in_session() -> None:
            with create_session(engine) as session:
                run_task(session)
                session.commit()

        worker.conf.beat_schedule[name] = {"task": name, "schedule": schedule}

    schedule_task("purge_expired_tokens", crontab(minute="0", hour="3"), purge_expired_tokens)
    schedule_task("purge_deleted_plans", crontab(minute="10"), purge_deleted_plans)
    schedule_task("settle_recent_periods", crontab(minute="20"), settle_recent_periods)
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
