from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from dev.plan_entities import create_opening, create_wall
from roomwright.billing.ledger import sum_credit_balance
from roomwright.billing.tiers import Tier
from roomwright.jobs.broker import RUN_JOB_TASK
from roomwright.jobs.runner import JobRunner
from roomwright.plans.models import Plan
from roomwright.worker import create_worker
from tests.plans.helpers import create_plan, delete_plan


@pytest.fixture
def worker(settings, services):
    return create_worker(settings, services)


def test_purge_removes_only_plans_past_retention(create_account, session, worker, time_machine):
    account = create_account(Tier.STARTER)
    expired, recent, live = (
        create_plan(account, walls=[create_wall()], openings=[create_opening()]) for _ in range(3)
    )
    for device, day_count in ((expired, 2), (recent, 29)):
        delete_plan(device)
        time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    worker.tasks["purge_deleted_plans"]()

    assert set(map(str, session.exec(select(Plan.id)))) == {recent.plan_id, live.plan_id}


def test_settlement_expires_credits_without_request(create_account, session, worker, time_machine):
    account = create_account(Tier.PLUS)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=30, hours=1))

    worker.tasks["settle_recent_periods"]()

    assert sum_credit_balance(session, account.id).balance == 0


def test_play_tasks_are_not_scheduled_without_play(worker):
    assert not {"verify_due_purchases", "revoke_voided_purchases"} & set(worker.conf.beat_schedule)


def test_job_is_taken_again_after_a_database_failure(worker):
    failure = OperationalError("SELECT 1", None, ConnectionError())

    with patch.object(JobRunner, "run_job", side_effect=[failure, None]) as run_job:
        result = worker.tasks[RUN_JOB_TASK].apply([str(uuid4())])

    assert (run_job.call_count, result.state) == (2, "SUCCESS")
