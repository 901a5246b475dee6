import redis.asyncio
import redis.asyncio.retry
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUT_SECONDS = 2
# One retry replaces a stale connection. Retrying a timeout would only double the wait.
RETRIED_ERRORS = (redis.ConnectionError,)


def create_redis_client(redis_url: str) -> Redis:
    """Return a client that fails within `REDIS_TIMEOUT_SECONDS`."""
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1, supported_errors=RETRIED_ERRORS),
    )


def create_async_redis_client(redis_url: str) -> redis.asyncio.Redis:
    """Return the equivalent of `create_redis_client` for the event loop."""
    return redis.asyncio.Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=redis.asyncio.retry.Retry(NoBackoff(), retries=1, supported_errors=RETRIED_ERRORS),
    )
