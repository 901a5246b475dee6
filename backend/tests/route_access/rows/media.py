from tests.media.helpers import create_photo, send_upload, upload_image, upload_plan_picture
from tests.route_access.table import (
    Row,
    allow_account_owner,
    allow_plan_editors,
    allow_plan_viewers,
)


def prepare_photo(scenario):
    return {"key": upload_image(scenario.owner)}


def prepare_plan_picture(scenario):
    return {"key": upload_plan_picture(scenario.owner, scenario.device.plan_id)}


def create_upload_options(scenario):
    return {"json": {"purpose": "plan_picture", "byteCount": 1, "planId": scenario.device.plan_id}}


def create_thumbnail_options(scenario):
    return {
        "json": {"thumbnailKey": scenario.device.get_summary()["thumbnailKey"], "floorAreaCm2": 1}
    }


ROWS = [
    Row("POST", "/media", allow_plan_editors(201), options=create_upload_options),
    Row(
        "POST",
        "/media/{key}/complete",
        allow_account_owner(),
        prepare=lambda scenario: {"key": send_upload(scenario.owner, create_photo())},
    ),
    Row("GET", "/media/{key}", allow_plan_viewers(), prepare=prepare_plan_picture),
    Row("GET", "/media/{key}", allow_account_owner()._replace(viewer=404), prepare=prepare_photo),
    Row("DELETE", "/media/{key}", allow_account_owner(204), prepare=prepare_photo),
    Row(
        "PUT",
        "/plans/{plan_id}/thumbnail",
        allow_plan_editors(),
        prepare=prepare_plan_picture,
        options=create_thumbnail_options,
    ),
]
