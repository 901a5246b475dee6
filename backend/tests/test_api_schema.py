"""Schemathesis: no request causes a server error, or a response outside the OpenAPI document.

Each row of the access table supplies real ids and a valid request, which generated values then
replace in part, so that the requests get past authentication and the lookups.
"""

import os
from dataclasses import replace
from unittest.mock import AsyncMock

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.app import raise_rate_limits
from roomwright.app import create_openapi_document
from roomwright.billing.grants import grant_pack_credits
from roomwright.catalog.assets.process_pool import ProcessPool
from tests.route_access.scenario import create_scenario
from tests.route_access.table import load_rows

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
# A body has far more possible values than a path and a query.
BODY_EXAMPLE_FACTOR = 3
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# The probability that a valid value is kept in place of the generated one.
VALID_VALUE_PROBABILITY = 0.8
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
DOCUMENT = create_openapi_document()
ROWS = [row for row in load_rows() if row.method.lower() in DOCUMENT["paths"].get(row.path, {})]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def settings(settings):
    capacities = {name: 10**6 for name, _ in settings if "_capacity" in name}
    return raise_rate_limits(settings).model_copy(update=capacities)


@pytest.fixture
def services(services, request, row):
    names = ("app_store_verifier", "play_verifier") if row.path.startswith("/billing") else ()
    return replace(services, **{name: request.getfixturevalue(name) for name in names})


@pytest.fixture(autouse=True)
def skip_asset_builds(monkeypatch):
    """Every generated color would cost a render."""
    monkeypatch.setattr(ProcessPool, "run_function", AsyncMock(return_value=b"asset"))


def merge_values(valid, generated, random):
    """Return `valid` with some of its nodes replaced by those of `generated`."""
    if isinstance(valid, dict) and isinstance(generated, dict):
        return generated | {
            key: merge_values(value, generated.get(key, value), random)
            for key, value in valid.items()
        }
    if isinstance(valid, list) and isinstance(generated, list) and valid and generated:
        return [merge_values(valid[0], generated[0], random), *valid[1:]]
    return valid if random.random() < VALID_VALUE_PROBABILITY else generated


def send_case(account, case):
    request = case.as_transport_kwargs(base_url=str(account.client.base_url))
    options = {name: request[name] for name in ("params", "json") if name in request}
    headers = {name: value.encode("latin-1") for name, value in (case.headers or {}).items()}
    headers.pop("Authorization", None)
    response = account.request(case.method, request["url"], headers=headers, **options)
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.path}")
def test_responses_conform_to_the_schema(schema, session, media_storage, create_account, row):
    scenario = create_scenario(session, media_storage, create_account)
    operation = schema[row.path][row.method]
    example_count = EXAMPLE_COUNT * (BODY_EXAMPLE_FACTOR if operation.body else 1)
    grant_pack_credits(session, scenario.owner.id, example_count)
    session.commit()
    parameters = scenario.get_path_parameters(scenario.actors["owner"]) | row.prepare(scenario)
    path_parameters = {
        name: str(value) for name, value in parameters.items() if f"{{{name}}}" in row.path
    }
    options = row.options(scenario)
    body = {"body": options["json"], "media_type": "application/json"} if "json" in options else {}
    valid_case = operation.Case(
        path_parameters=path_parameters, query=options.get("params"), **body
    )
    assert send_case(scenario.owner, valid_case).status_code == row.expected.owner

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=example_count,
        # Requests change the server's state, so a failure cannot be replayed to shrink it.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
        deadline=None,
        database=None,
    )
    @hypothesis.given(
        strategies.one_of(*map(operation.as_strategy, schemathesis.GenerationMode)),
        strategies.randoms(use_true_random=True),
    )
    def send_generated_case(case, random):
        case.freeze_metadata()
        valid_options = row.options(scenario)
        case.path_parameters = merge_values(path_parameters, case.path_parameters, random)
        case.query = merge_values(valid_options.get("params", {}), case.query or {}, random)
        if valid_options.get("json"):
            case.body = merge_values(valid_options["json"], case.body, random)
        send_case(scenario.owner, case)

    send_generated_case()
