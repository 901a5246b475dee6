import json
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.plan_entities import create_changes, create_opening, create_room, create_wall
from roomwright.billing.tiers import Tier
from roomwright.errors import STATUS_BY_CODE, ErrorCode
from roomwright.json_limit import MAX_JSON_VALUE_COUNT
from roomwright.limits import MAX_BODY_BYTES
from tests.helpers import get_error
from tests.plans.helpers import Device

PLAN_URL = f"/plans/{uuid4()}"
JSON_HEADERS = {"Content-Type": "application/json"}
EXTREME_VALUES = [None, True, -1, 1e-320, 1e308, 10**30, float("nan"), "", "\x00", "\ud800", [], {}]


def list_mutations(value):
    """Yield copies of the JSON `value`, each with one node replaced by an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in list_mutations(child))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in list_mutations(value[0]))


def test_every_code_has_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_unknown_route_has_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_unknown_method_has_error_format(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 5_000],
    ids=["empty", "truncated", "binary", "deeply nested", "long integer"],
)
def test_malformed_json_is_refused(account, content):
    response = account.request("PUT", PLAN_URL, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "url",
    [
        "/plans/%00",
        f"{PLAN_URL}?sinceVersion={2**31}",
        f"{PLAN_URL}?deviceId=1",
        f"/billing/credits?cursor={2**63}",
    ],
    ids=["plan id", "sinceVersion", "deviceId", "cursor"],
)
def test_invalid_parameter_is_refused(account, url):
    assert get_error(account.request("GET", url)) == (422, "validation_failed")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_with_limit_named(account, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)
    content = iter([body]) if is_chunked else body

    response = account.request("PUT", PLAN_URL, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("value", [b"[]", b"{}", b"0"])
def test_body_with_too_many_values_is_refused_with_limit_named(client, value):
    content = b"[" + b",".join([value] * (MAX_JSON_VALUE_COUNT + 1)) + b"]"

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")
    assert str(MAX_JSON_VALUE_COUNT) in response.json()["message"]


def test_no_extreme_value_in_save_causes_server_error(create_account):
    account = create_account(Tier.PROFESSIONAL)
    wall = create_wall(lockedLength={"side": "left", "lengthCm": 400})
    changes = create_changes(
        walls=[wall], openings=[create_opening()], rooms=[create_room()], deletedIds=["old"]
    )

    statuses = {
        account.request(
            "PUT", f"/plans/{uuid4()}", content=json.dumps(body), headers=JSON_HEADERS
        ).status_code
        for body in list_mutations(Device(account).create_body(changes))
    }

    assert statuses <= {200, 404, 422}


def test_unexpected_exception_hides_its_message(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("secret")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/failure")

    assert response.json() == {"code": "internal_error", "message": "The server failed."}
