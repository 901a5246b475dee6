from datetime import UTC, datetime
from uuid import UUID

from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobStatus
from tests.photo_3d.helpers import start_object, store_product
from tests.plans.helpers import create_item
from tests.route_access.table import (
    Row,
    allow_account_owner,
    allow_everyone,
    allow_plan_viewers,
    allow_signed_in,
    send_json,
)


def place_object(scenario):
    """Put a finished object of the owner's in the shared plan."""
    session, product = scenario.session, start_object(scenario.owner)
    job = session.get_one(AiJob, UUID(product.object_id))
    job.status, job.finished_at = JobStatus.DONE, datetime.now(UTC)
    store_product(session, scenario.media_storage, job.id, job.user_id)
    scenario.device.save(items=[create_item(product, id="object")]).raise_for_status()
    return {"object_id": product.object_id, "model_key": product.id}


ROWS = [
    Row("GET", "/objects", allow_signed_in()),
    Row(
        "PATCH",
        "/objects/{object_id}",
        allow_account_owner(204),
        prepare=place_object,
        options=send_json({"name": "Chair"}),
    ),
    Row("DELETE", "/objects/{object_id}", allow_account_owner(204), prepare=place_object),
    # The answer omits what the caller cannot see.
    Row(
        "POST",
        "/objects/lookup",
        allow_everyone()._replace(anonymous=401),
        options=send_json({"ids": ["none"]}),
    ),
    *(
        Row("GET", path, allow_plan_viewers()._replace(revoked=404), prepare=place_object)
        for path in ("/objects/models/{model_key}", "/objects/thumbnails/{model_key}")
    ),
]
