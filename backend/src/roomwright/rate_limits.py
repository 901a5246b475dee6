"""Rate limits, counted in Redis so that every API process shares them."""

import math
import time
from hashlib import sha256
from typing import Annotated, cast

import limits
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from roomwright.errors import ApiError, ErrorCode


class RateLimiter:
    """Counts attempts at an `action` per `key`, against a `limit` such as "10/15 minutes"."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "redis://", connection_pool=redis.connection_pool, key_prefix=f"{key_prefix}:rate-limit"
        )
        self._strategy = MovingWindowRateLimiter(storage)

    def count_attempt(self, action: str, key: str, limit: str) -> None:
        """Raise `RATE_LIMITED` if this attempt is over the limit."""
        item = limits.parse(limit)
        if self._strategy.hit(item, action, hash_key(key)):
            return
        reset_time = self._strategy.get_window_stats(item, action, hash_key(key)).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {item} for {action} is exceeded.",
            headers={"Retry-After": str(retry_after_seconds)},
        )

    def clear_attempts(self, action: str, key: str, limit: str) -> None:
        self._strategy.clear(limits.parse(limit), action, hash_key(key))


def hash_key(key: str) -> str:
    """Keep e-mail and IP addresses out of Redis in plain text."""
    return sha256(key.encode()).hexdigest()


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's address. Uvicorn takes it from a trusted proxy's `X-Forwarded-For`."""
    return connection.client.host if connection.client else ""


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
