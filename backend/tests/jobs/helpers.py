from uuid import uuid4

from roomwright.jobs.schemas import JobKind
from roomwright.media.schemas import MediaPurpose
from roomwright.photo_plan.schemas import PhotoPlanResult, TracingImage
from tests.billing.helpers import get_history
from tests.media.helpers import upload_image

WHOLE_PHOTO = ((0, 0), (1, 0), (1, 1), (0, 1))
CHARGED = [("photo_plan", -1)]
REFUNDED = [("photo_plan", -1), ("refund", 1)]


def create_job_input(photo_key, corners=WHOLE_PHOTO, mark=((0.1, 0.1), (0.6, 0.1)), length_cm=400):
    start, end = ({"x": x, "y": y} for x, y in mark)
    return {
        "photoKey": photo_key,
        "corners": [{"x": x, "y": y} for x, y in corners],
        "markedWall": {"start": start, "end": end, "lengthCm": length_cm},
    }


def create_job_body(account, photo_key=None, **options):
    job_input = create_job_input(photo_key or upload_image(account), **options)
    return {"id": str(uuid4()), "kind": "photo_plan", "input": job_input}


def post_job(account, body=None):
    return account.request("POST", "/ai/jobs", json=body or create_job_body(account))


def create_job(account, body=None):
    return post_job(account, body).raise_for_status().json()["id"]


def get_job(account, job_id):
    return account.get_json(f"/ai/jobs/{job_id}")


def get_outcome(account, job_id):
    job = get_job(account, job_id)
    return job["status"], job["errorCode"]


def list_job_ids(account):
    return [job["id"] for job in account.get_json("/ai/jobs")]


def acknowledge_job(account, job_id):
    return account.request("POST", f"/ai/jobs/{job_id}/acknowledge")


def list_job_charges(account):
    return [entry for entry in get_history(account) if entry[0] in ("photo_plan", "refund")]


def process_without_detection(context, payload):
    """A processor that stores one file and succeeds."""
    key = context.store_file(MediaPurpose.TRACING, b"picture", "image/jpeg", context.job_id)
    tracing = TracingImage(key=key, width_cm=100, height_cm=100)
    return PhotoPlanResult(kind=JobKind.PHOTO_PLAN, walls=[], openings=[], tracing=tracing)
