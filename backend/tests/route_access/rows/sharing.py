from tests.route_access.rows.media import prepare_plan_picture
from tests.route_access.table import (
    WEBSOCKET,
    Row,
    allow_everyone,
    allow_plan_editors,
    allow_plan_owner,
    allow_plan_viewers,
    allow_signed_in,
    send_json,
)

LINK_HOLDERS = allow_plan_viewers()._replace(anonymous=404)

ROWS = [
    Row("POST", "/plans/{plan_id}/links", allow_plan_owner(), options=send_json({"mode": "view"})),
    Row("GET", "/plans/{plan_id}/links", allow_plan_owner()),
    Row(
        "DELETE",
        "/links/{token}",
        allow_plan_owner(204),
        prepare=lambda scenario: {"token": scenario.edit_token},
    ),
    Row("GET", "/shared/{token}", LINK_HOLDERS),
    Row("POST", "/shared/{token}/join", allow_plan_editors()),
    Row("DELETE", "/plans/{plan_id}/membership", allow_signed_in(204)),
    Row(WEBSOCKET, "/plans/{plan_id}/live", allow_plan_viewers(101)._replace(anonymous=404)),
    Row("GET", "/s/{token}", LINK_HOLDERS),
    Row(
        "GET",
        "/s/{token}/picture.png",
        LINK_HOLDERS,
        prepare=prepare_plan_picture,
    ),
    Row("GET", "/.well-known/apple-app-site-association", allow_everyone()),
    Row("GET", "/.well-known/assetlinks.json", allow_everyone()),
]
