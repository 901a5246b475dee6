"""Compares the ledger with a model of two counters over random histories."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlmodel import select

from roomwright.billing.credits import get_credit_balance, refund_credit, reserve_credit
from roomwright.billing.grants import grant_pack_credits, grant_tier
from roomwright.billing.models import CreditLedgerEntry
from roomwright.billing.schemas import CreditReason
from roomwright.billing.tiers import Tier
from roomwright.errors import ApiError
from tests.helpers import create_test_user

MONTHLY_CREDITS = {Tier.FREE: 0, Tier.STARTER: 0, Tier.PLUS: 20}
PACK_SOURCE = "pack"


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, session, clock):
        super().__init__()
        self.session = session
        self.clock = clock
        self.user_id = create_test_user(session).id
        self.tier = Tier.FREE
        self.remaining_period_count = 0
        self.period_index = 0
        self.monthly = 0
        self.pack = 0
        # The index of the period that paid, `PACK_SOURCE`, or None once refunded.
        self.source_by_job_id = {}
        self.previous_rows = []

    def teardown(self):
        self.session.rollback()

    def start_period(self, tier):
        self.tier = tier
        self.period_index += 1
        self.monthly = MONTHLY_CREDITS[tier]

    @rule(tier=st.sampled_from(list(MONTHLY_CREDITS)), period_count=st.integers(1, 2))
    def change_tier(self, tier, period_count):
        grant_tier(self.session, self.user_id, tier, day_count=30 * period_count)
        self.remaining_period_count = period_count - 1
        self.start_period(tier)

    @rule()
    def end_period(self):
        self.clock.shift(timedelta(days=30))
        self.start_period(self.tier if self.remaining_period_count > 0 else Tier.FREE)
        self.remaining_period_count -= 1

    @rule(credit_count=st.integers(1, 3))
    def add_pack(self, credit_count):
        grant_pack_credits(self.session, self.user_id, credit_count)
        self.pack += credit_count

    @rule(job_count=st.sampled_from([1, 2, 19]))
    def start_jobs(self, job_count):
        for _ in range(job_count):
            job_id = uuid4()
            if self.tier is Tier.FREE or self.monthly + self.pack == 0:
                with pytest.raises(ApiError):
                    reserve_credit(self.session, self.user_id, job_id, CreditReason.RENDER)
                return
            reserve_credit(self.session, self.user_id, job_id, CreditReason.RENDER)
            if self.monthly > 0:
                self.monthly -= 1
                self.source_by_job_id[job_id] = self.period_index
            else:
                self.pack -= 1
                self.source_by_job_id[job_id] = PACK_SOURCE

    @precondition(lambda self: self.source_by_job_id)
    @rule(index=st.integers(-3, 3))
    def fail_job(self, index):
        job_id = list(self.source_by_job_id)[index % len(self.source_by_job_id)]
        refund_credit(self.session, self.user_id, job_id)
        if self.source_by_job_id[job_id] == PACK_SOURCE:
            self.pack += 1
        elif self.source_by_job_id[job_id] == self.period_index:
            self.monthly += 1
        self.source_by_job_id[job_id] = None

    @invariant()
    def check_balance_matches_model(self):
        balance = get_credit_balance(self.session, self.user_id)
        assert (balance.monthly, balance.pack) == (self.monthly, self.pack)

    @invariant()
    def check_ledger_only_grows_and_never_goes_negative(self):
        columns = (
            CreditLedgerEntry.id,
            CreditLedgerEntry.credit_period_id,
            CreditLedgerEntry.delta,
        )
        rows = self.session.exec(select(*columns).order_by(CreditLedgerEntry.id)).all()
        assert rows[: len(self.previous_rows)] == self.previous_rows
        self.previous_rows = rows
        running_sums = {}
        for _, period_id, delta in rows:
            running_sums[period_id] = running_sums.get(period_id, 0) + delta
            assert running_sums[period_id] >= 0


def test_ledger_follows_credit_rules(session):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        run_state_machine_as_test(
            lambda: LedgerMachine(session, clock),
            settings=settings(
                max_examples=25, stateful_step_count=25, deadline=None, derandomize=True
            ),
        )
