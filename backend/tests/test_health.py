import pytest
from fastapi.testclient import TestClient

from roomwright.app import create_app
from tests.helpers import get_error


def test_health_is_ok_with_both_dependencies(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("name", "setting"), [("postgresql", "database_url"), ("redis", "redis_url")]
)
def test_health_names_unreachable_dependency(settings, services, closed_port, name, setting):
    settings = settings.model_copy(update={setting: f"{name}://127.0.0.1:{closed_port}/0"})

    with TestClient(create_app(settings, services)) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["fields"]) == (503, {name: "unreachable"})


@pytest.mark.parametrize(
    ("scheme", "setting", "expected_status"),
    [("postgresql", "database_url", 503), ("redis", "redis_url", 200)],
)
def test_readiness_depends_only_on_postgresql(
    settings, services, closed_port, scheme, setting, expected_status
):
    settings = settings.model_copy(update={setting: f"{scheme}://127.0.0.1:{closed_port}/0"})

    with TestClient(create_app(settings, services)) as client:
        assert client.get("/health/ready").status_code == expected_status


def test_request_during_database_outage_is_unavailable(settings, services, account, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/roomwright"
    app = create_app(settings.model_copy(update={"database_url": database_url}), services)

    with TestClient(app) as account.client:
        response = account.request("GET", "/plans")

    assert get_error(response) == (503, "service_unavailable")
