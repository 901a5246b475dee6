from typing import Literal

from fastapi import APIRouter, Request
from redis import Redis, RedisError
from sqlalchemy import Engine, text
from sqlalchemy.exc import SQLAlchemyError

from roomwright.dependencies import RedisClient
from roomwright.errors import ApiError, ErrorCode
from roomwright.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


def is_database_reachable(engine: Engine) -> bool:
    try:
        with engine.connect() as connection:
            connection.execute(text("SELECT 1"))
    except SQLAlchemyError:
        return False
    return True


def is_redis_reachable(redis: Redis) -> bool:
    try:
        redis.ping()
    except RedisError:
        return False
    return True


def require_dependencies(**is_reachable_by_name: bool) -> Health:
    failures = {name: "unreachable" for name, value in is_reachable_by_name.items() if not value}
    if failures:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "A dependency is unreachable.", fields=failures
        )
    return Health(status="ok")


@router.get("/health")
def check_health(request: Request, redis: RedisClient) -> Health:
    """Answer 503 with the names of the unreachable dependencies in `fields`, if there are any."""
    return require_dependencies(
        postgresql=is_database_reachable(request.app.state.engine), redis=is_redis_reachable(redis)
    )


@router.get("/health/ready")
def check_readiness(request: Request) -> Health:
    """For a load balancer. It ignores Redis, without which plans can still be saved."""
    return require_dependencies(postgresql=is_database_reachable(request.app.state.engine))
