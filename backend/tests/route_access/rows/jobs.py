from tests.jobs.helpers import create_job, create_job_body
from tests.route_access.table import Row, allow_account_owner, allow_signed_in


def prepare_job(scenario):
    return {"job_id": create_job(scenario.owner)}


ROWS = [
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
