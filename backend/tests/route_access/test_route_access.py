from http import HTTPStatus

import pytest
from fastapi.routing import iter_route_contexts

from roomwright.app import create_api
from roomwright.errors import STATUS_BY_CODE, ErrorCode
from tests.route_access.scenario import create_scenario
from tests.route_access.table import WEBSOCKET, Statuses, load_rows
from tests.sharing.helpers import UNKNOWN_TOKEN

ROWS = load_rows()


def request_socket(client, url, actor):
    hello = {"linkToken": actor.link_token or UNKNOWN_TOKEN}
    with client.websocket_connect(url) as socket:
        socket.send_json({"accessToken": actor.account.access_token} if actor.account else hello)
        message = socket.receive_json()
    if message["type"] == "refusal":
        return STATUS_BY_CODE[ErrorCode(message["code"])]
    return HTTPStatus.SWITCHING_PROTOCOLS


def test_table_has_every_route():
    routes = {
        (method, route.path)
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or [WEBSOCKET]
    }

    assert {(row.method, row.path) for row in ROWS} == routes


@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.path}")
def test_route_admits_only_the_expected_actors(client, session, media_storage, create_account, row):
    scenario = create_scenario(session, media_storage, create_account)
    path_parameters = row.prepare(scenario)
    statuses = {}

    for name, actor in scenario.actors.items():
        url = row.path.format_map(scenario.get_path_parameters(actor) | path_parameters)
        if row.method == WEBSOCKET:
            statuses[name] = request_socket(client, url, actor)
        else:
            options = {"follow_redirects": False, **row.options(scenario)}
            response = client.request(row.method, url, headers=actor.create_headers(), **options)
            statuses[name] = response.status_code

    assert Statuses(**statuses) == row.expected
