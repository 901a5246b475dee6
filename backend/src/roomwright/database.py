"""The PostgreSQL engine and the conventions that all tables share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import Engine, Enum, create_engine, make_url
from sqlmodel import Session

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    """Return a psycopg engine for a `postgresql://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return an `sa_type` that stores the members' values as text."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
