"""The types of the access table."""

from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module
from pkgutil import iter_modules
from typing import NamedTuple

from tests.route_access import rows

WEBSOCKET = "WEBSOCKET"


class Statuses(NamedTuple):
    """The expected status for each actor of `Scenario`. An accepted socket counts as 101."""

    owner: int
    editor: int
    viewer: int
    revoked: int
    other: int
    anonymous: int


def allow_everyone(status=200):
    return Statuses(*[status] * len(Statuses._fields))


def allow_signed_in(status=200):
    return allow_everyone(status)._replace(viewer=401, anonymous=401)


def allow_account_owner(status=200):
    """For something of the owner's that no link gives access to."""
    return allow_signed_in(404)._replace(owner=status)


def allow_plan_owner(status=200):
    return allow_account_owner(status)._replace(editor=403, revoked=410)


def allow_plan_editors(status=200):
    return allow_plan_owner(status)._replace(editor=status)


def allow_plan_viewers(status=200):
    return allow_plan_editors(status)._replace(viewer=status)


@dataclass(frozen=True)
class Row:
    """One route, requested by every actor in turn and by the owner last.

    `{plan_id}`, `{model_key}` and `{token}` (the actor's link) are filled in. `prepare` takes the
    `Scenario`, runs once and returns more path parameters. `options` takes the `Scenario` and
    returns the request's keyword arguments, anew for each actor.
    """

    method: str
    path: str
    expected: Statuses
    prepare: Callable = field(default=lambda scenario: {}, kw_only=True)
    options: Callable = field(default=lambda scenario: {}, kw_only=True)


def send_json(body):
    """Return `options` for a constant body."""
    return lambda scenario: {"json": body}


def load_rows():
    names = [f"{rows.__name__}.{module.name}" for module in iter_modules(rows.__path__)]
    return [row for name in names for row in import_module(name).ROWS]
