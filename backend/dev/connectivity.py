"""Explains which service is unreachable, without printing a password."""

from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import connect_to_server
from roomwright.health import is_redis_reachable
from roomwright.redis_client import create_redis_client


def format_address(service_url: str, default_port: int) -> str:
    url = make_url(service_url)
    return f"{url.host or 'localhost'}:{url.port or default_port}"


def list_connection_errors(database_url: str, redis_url: str) -> list[str]:
    errors = []
    try:
        with connect_to_server(database_url):
            pass
    except OperationalError as error:
        errors.append(
            f"PostgreSQL is unreachable at {format_address(database_url, 5432)}. "
            f"Start it, or set DATABASE_URL.\n  {str(error.orig).splitlines()[0]}"
        )
    with create_redis_client(redis_url) as redis:
        if not is_redis_reachable(redis):
            errors.append(
                f"Redis is unreachable at {format_address(redis_url, 6379)}. "
                "Start it, or set REDIS_URL."
            )
    return errors
