from datetime import UTC, datetime
from uuid import UUID, uuid4

from roomwright.jobs.models import AiJob
from roomwright.rendering.models import RenderingRow, RenderThreadRow
from tests.jobs.helpers import create_job
from tests.media.helpers import upload_image
from tests.route_access.table import Row, allow_account_owner, allow_everyone, allow_signed_in

CAMERA = {"x": 0, "y": 0, "z": 150, "yaw": 0, "pitch": 0, "verticalFovDeg": 60}


def prepare_rendering(scenario):
    """Insert a finished rendering of the shared plan, which stays private to who paid for it."""
    session, owner, now = scenario.session, scenario.owner, datetime.now(UTC)
    job_id, image_key = UUID(create_job(owner)), upload_image(owner)
    session.get_one(AiJob, job_id).finished_at = now
    thread = RenderThreadRow(
        id=uuid4(), user_id=owner.id, plan_id=UUID(scenario.device.plan_id), plan_name="Flat"
    )
    session.add(thread)
    session.flush()
    session.add(
        RenderingRow(
            id=job_id,
            thread_id=thread.id,
            title="Kitchen",
            prompt="",
            answer={"applied": [], "notes": [], "unknownPhrases": []},
            state={"style": {}, "camera": CAMERA, "isCutaway": False},
            requested_view={"camera": CAMERA, "isCutaway": False},
            suggestions=[],
            image_key=image_key,
            created_at=now,
        )
    )
    session.commit()
    return {"thread_id": thread.id, "rendering_id": job_id}


ROWS = [
    Row("GET", "/render-styles", allow_everyone()),
    Row("GET", "/renderings", allow_signed_in()),
    *(
        Row(method, path, allow_account_owner(status), prepare=prepare_rendering)
        for method, path, status in (
            ("GET", "/render-threads/{thread_id}", 200),
            ("DELETE", "/render-threads/{thread_id}", 204),
            ("GET", "/renderings/{rendering_id}/image", 200),
            ("DELETE", "/renderings/{rendering_id}", 204),
        )
    ),
]
