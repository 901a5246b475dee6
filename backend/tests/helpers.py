from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Barrier
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from roomwright.accounts.models import Units
from roomwright.accounts.service import create_user


@dataclass
class Account:
    """A signed-in user of the API."""

    id: UUID
    email: str
    client: TestClient
    access_token: str

    def request(self, method, url, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **options.pop("headers", {})}
        return self.client.request(method, url, headers=headers, **options)

    def get_json(self, url, **parameters):
        return self.request("GET", url, params=parameters).raise_for_status().json()


def create_test_user(session):
    email = f"{uuid4().hex}@example.com"
    return create_user(session, email=email, password=None, display_name="Ada", units=Units.METRIC)


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(function, arguments):
    """Call `function` with each argument in a thread of its own, starting all at once."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
