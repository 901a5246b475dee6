"""Rate limits, counted in Redis so that every API process shares them."""

import math
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from hashlib import sha256
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Any, cast

import limits
import redis
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from roomwright.dependencies import AppSettings
from roomwright.errors import ApiError, ErrorCode
from roomwright.settings import Settings

# After a timeout, attempts fail at once for this long. Most callers hold a database connection,
# so a Redis that hangs would otherwise take the connections that saves need.
CIRCUIT_OPEN_SECONDS = 10
# Threads for the limits of public routes, so that waiting for Redis there cannot delay a save.
ADDRESS_LIMIT_CONCURRENCY = 8
# One subscriber can use any address of a network of this size.
IPV6_PREFIX_LENGTH = 64


class RateLimiter:
    """Counts attempts at an `action` per `key`, against a `limit` such as "10/15 minutes"."""

    def __init__(self, client: redis.Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "redis://",
            connection_pool=client.connection_pool,
            key_prefix=f"{key_prefix}:rate-limit",
        )
        self._strategy = MovingWindowRateLimiter(storage)
        self._circuit_close_time = 0.0

    def count_attempt(self, action: str, key: str, limit: str) -> None:
        """Raise `RATE_LIMITED` if this attempt is over the limit."""
        item = limits.parse(limit)
        with self._guard_redis_call():
            if self._strategy.hit(item, action, hash_key(key)):
                return
            reset_time = self._strategy.get_window_stats(item, action, hash_key(key)).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {item} for {action} is exceeded.",
            headers={"Retry-After": str(retry_after_seconds)},
        )

    def count_attempt_if_available(self, action: str, key: str, limit: str) -> None:
        """Like `count_attempt`, but admit the attempt while Redis is down."""
        with suppress(redis.RedisError):
            self.count_attempt(action, key, limit)

    def clear_attempts(self, action: str, key: str, limit: str) -> None:
        with self._guard_redis_call():
            self._strategy.clear(limits.parse(limit), action, hash_key(key))

    @contextmanager
    def _guard_redis_call(self) -> Iterator[None]:
        if time.monotonic() < self._circuit_close_time:
            raise redis.TimeoutError(f"Redis timed out in the last {CIRCUIT_OPEN_SECONDS} s.")
        try:
            yield
        except redis.TimeoutError:
            self._circuit_close_time = time.monotonic() + CIRCUIT_OPEN_SECONDS
            raise


def hash_key(key: str) -> str:
    """Keep e-mail and IP addresses out of Redis in plain text."""
    return sha256(key.encode()).hexdigest()


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's address, or its IPv6 network. Uvicorn applies `X-Forwarded-For`."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]


def create_address_limit(action: str, get_limit: Callable[[Settings], str]) -> Any:
    """Return a dependency for a public route that stays open while Redis is down."""

    def count_request(
        limiter: AppRateLimiter, address: ClientAddress, settings: AppSettings
    ) -> None:
        limiter.count_attempt_if_available(action, address, get_limit(settings))

    return Depends(count_request, max_concurrency=ADDRESS_LIMIT_CONCURRENCY)
