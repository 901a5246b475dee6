"""Times jobs out from the API process, so that a refund needs neither Redis nor a worker."""

import asyncio
import logging

from sqlalchemy import Engine

from roomwright.database import create_session
from roomwright.jobs.lifecycle import expire_overdue_jobs

logger = logging.getLogger(__name__)


async def sweep_overdue_jobs(engine: Engine, interval_seconds: float) -> None:
    """Run until cancelled. Any number of processes can sweep at once."""

    def expire_jobs() -> None:
        with create_session(engine) as session:
            expire_overdue_jobs(session)

    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await asyncio.to_thread(expire_jobs)
        except Exception:
            logger.exception("The sweep of overdue jobs failed.")
