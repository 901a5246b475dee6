from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from roomwright.accounts.cleanup import purge_expired_tokens
from roomwright.accounts.models import AuthSession, PasswordResetToken
from tests.accounts.helpers import EMAIL


@pytest.mark.parametrize(
    ("elapsed_days", "expected_counts"), [(0, [1, 1]), (1, [1, 0]), (91, [0, 0])]
)
def test_purge_deletes_only_expired_rows(
    client, tokens, session, time_machine, elapsed_days, expected_counts
):
    client.post("/auth/password-reset", json={"email": EMAIL})
    time_machine.move_to(datetime.now(UTC) + timedelta(days=elapsed_days))

    purge_expired_tokens(session)

    counts = [len(session.exec(select(table)).all()) for table in (AuthSession, PasswordResetToken)]
    assert counts == expected_counts
