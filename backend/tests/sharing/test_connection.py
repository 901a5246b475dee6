import asyncio
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from dev.plan_entities import create_changes, create_wall
from roomwright.plans.events import PlanSaved
from roomwright.plans.visitors import Visitor
from roomwright.sharing.live import connection as connection_module
from roomwright.sharing.live.connection import Connection, LiveClient
from roomwright.sharing.live.grants import GrantLoader


@pytest.fixture
def connection(engine, owner, view_token):
    visitor = Visitor(link_token=view_token)
    plan_id = UUID(owner.plan_id)
    client = LiveClient(plan_id=plan_id, visitor=visitor, device_id=None, expiry_time=None)
    return Connection(client, lambda _: GrantLoader(engine).load_grant(visitor, plan_id))


def create_save(version):
    return PlanSaved(
        version=version,
        metadata_version=0,
        updated_at=datetime.now(UTC),
        user_id=uuid4(),
        device_id=uuid4(),
        changes=create_changes(editors=[]),
    )


def test_backlog_of_a_slow_client_collapses_into_one_state(connection, owner):
    async def receive_after_backlog():
        await connection.wait_for_message()
        owner.save(walls=[create_wall("new")])
        for index in range(connection_module.MAX_PENDING_SAVE_COUNT + 1):
            connection.add_save(create_save(version=2 + index))
        return await connection.wait_for_message()

    message = asyncio.run(receive_after_backlog())

    assert (message.type, message.plan.version) == ("state", 2)


def test_idle_client_gets_a_heartbeat(monkeypatch, connection):
    monkeypatch.setattr(connection_module, "HEARTBEAT_INTERVAL_SECONDS", 0)

    async def receive_two_types():
        return [(await connection.wait_for_message()).type for _ in range(2)]

    assert asyncio.run(receive_two_types()) == ["state", "heartbeat"]
