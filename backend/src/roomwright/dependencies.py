"""FastAPI dependencies that every router can use."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from anyio import CancelScope
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from redis import Redis
from sqlmodel import Session

from roomwright.database import POOL_SIZE, create_session
from roomwright.services import Services
from roomwright.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_services(request: Request) -> Services:
    return cast(Services, request.app.state.services)


async def get_redis(request: Request) -> Redis:
    return cast(Redis, request.app.state.redis)


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's transaction, which commits unless the handler raises.

    A switch to a thread costs as much as a query, so it is made only to end a transaction.
    """
    session = create_session(request.app.state.engine)
    try:
        yield session
        if session.in_transaction():
            await run_in_threadpool(session.commit)
    finally:
        if session.in_transaction():
            with CancelScope(shield=True):
                await run_in_threadpool(session.close)


def open_short_session(request: Request) -> Session:
    """Return a session that a dependency closes itself, for a handler that then waits for long."""
    return create_session(request.app.state.engine)


# The `max_concurrency` of a dependency that calls `open_short_session`.
SHORT_SESSION_CONCURRENCY = 2
AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
RedisClient = Annotated[Redis, Depends(get_redis)]
# The function scope commits before the response is sent. `max_concurrency` keeps requests that
# wait for a connection from occupying the threads that the connections' holders need.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]
