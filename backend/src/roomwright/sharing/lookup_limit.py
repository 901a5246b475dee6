"""Rate limits for the routes that take a link token."""

from contextlib import suppress

from fastapi import Depends
from redis import RedisError

from roomwright.dependencies import AppSettings
from roomwright.rate_limits import AppRateLimiter, ClientAddress, RateLimiter


def count_link_attempt(limiter: RateLimiter, action: str, address: str, limit: str) -> None:
    """Admit the attempt while Redis is down: a token is unguessable without the limit too."""
    with suppress(RedisError):
        limiter.count_attempt(action, address, limit)


def count_link_lookup(
    limiter: AppRateLimiter, address: ClientAddress, settings: AppSettings
) -> None:
    count_link_attempt(limiter, "link lookup", address, settings.link_lookup_limit_per_address)


# Threads of their own, so that lookups that wait for Redis cannot delay a save.
LIMITER_CONCURRENCY = 8
LINK_LOOKUP_LIMIT = Depends(count_link_lookup, max_concurrency=LIMITER_CONCURRENCY)
