from uuid import uuid4

from tests.jobs.helpers import create_job, create_job_body
from tests.rendering.helpers import create_scene
from tests.route_access.table import Row, allow_account_owner, allow_plan_editors, allow_signed_in


def prepare_job(scenario):
    return {"job_id": create_job(scenario.owner)}


def create_render_options(scenario):
    job_input = {
        "threadId": str(uuid4()),
        "planId": scenario.device.plan_id,
        "title": "Kitchen",
        "prompt": "",
        "scene": create_scene(),
    }
    return {"json": {"id": str(uuid4()), "kind": "render", "input": job_input}}


ROWS = [
    # The editor is admitted to the plan, but has no subscription.
    Row(
        "POST", "/ai/jobs", allow_plan_editors()._replace(editor=402), options=create_render_options
    ),
    Row(
        "POST",
        "/ai/jobs",
        allow_account_owner(),
        options=lambda scenario: {"json": create_job_body(scenario.owner)},
    ),
    Row("GET", "/ai/jobs", allow_signed_in()),
    Row("GET", "/ai/jobs/{job_id}", allow_account_owner(), prepare=prepare_job),
    Row("POST", "/ai/jobs/{job_id}/acknowledge", allow_account_owner(204), prepare=prepare_job),
]
