"""The Celery configuration that the API, which publishes, shares with the workers."""

from celery import Celery

from roomwright.jobs.models import AiJob
from roomwright.redis_client import REDIS_TIMEOUT_SECONDS
from roomwright.settings import Settings

RUN_JOB_TASK = "run_job"
# Lets the sweep record the timeout before Celery kills the process that runs the job.
KILL_DELAY_SECONDS = 5


def create_celery(settings: Settings) -> Celery:
    celery = Celery("roomwright", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


def publish_job(celery: Celery, job: AiJob) -> None:
    """Raise `kombu.exceptions.OperationalError` if Redis is unreachable."""
    celery.send_task(
        RUN_JOB_TASK,
        args=[str(job.id)],
        queue=job.queue.value,
        time_limit=(job.deadline - job.created_at).seconds + KILL_DELAY_SECONDS,
    )
