from uuid import uuid4

from dev.plan_entities import create_changes, create_wall
from tests.plans.helpers import Device
from tests.route_access.table import (
    Row,
    allow_plan_editors,
    allow_plan_owner,
    allow_signed_in,
    send_json,
)


def create_save_options(scenario):
    device = Device(scenario.owner, base_version=scenario.device.get_summary()["version"])
    return {"json": device.create_body(create_changes(walls=[create_wall(uuid4().hex)]))}


ROWS = [
    Row("GET", "/plans", allow_signed_in()),
    Row("GET", "/plans/{plan_id}", allow_plan_editors()),
    Row("PUT", "/plans/{plan_id}", allow_plan_editors(), options=create_save_options),
    Row("PATCH", "/plans/{plan_id}", allow_plan_owner(), options=send_json({"name": "Loft"})),
    Row("DELETE", "/plans/{plan_id}", allow_plan_owner()),
    Row("POST", "/plans/{plan_id}/restore", allow_plan_owner()),
    Row(
        "POST",
        "/plans/{plan_id}/duplicate",
        allow_plan_owner(),
        options=send_json({"id": str(uuid4()), "name": "Copy"}),
    ),
]
