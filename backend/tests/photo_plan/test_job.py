from datetime import UTC, datetime, timedelta
from functools import partial

import numpy as np
import pytest
from PIL import Image, ImageDraw

from dev.canned_processors import create_canned_processors, process_canned_plan
from roomwright.billing.tiers import Tier
from roomwright.jobs.schemas import JobKind
from roomwright.worker import create_worker
from tests.helpers import get_error
from tests.jobs.helpers import (
    REFUNDED,
    create_job,
    create_job_body,
    get_job,
    get_outcome,
    list_job_charges,
    list_job_ids,
    post_job,
)
from tests.media.helpers import download_image, encode_image, get_media, upload_image
from tests.photo_plan.camera import PHOTO_SIZE, project_corners, project_points
from tests.plans.helpers import Device, create_plan, delete_plan

SHEET_RATIO = 1.5
CAMERA_ANGLES = (30, 15, 8)
project_sheet_points = partial(
    project_points, aspect_ratio=SHEET_RATIO, angles_degrees=CAMERA_ANGLES
)


@pytest.fixture
def account(create_account):
    return create_account(Tier.PLUS)


@pytest.fixture
def done_job_id(account, run_job):
    job_id = create_job(account)
    run_job(job_id, process_canned_plan)
    return job_id


@pytest.fixture
def run_maintenance_after(settings, services, time_machine):
    worker = create_worker(settings, services)

    def run(days):
        time_machine.move_to(datetime.now(UTC) + timedelta(days=days))
        for task_name in ("acknowledge_claimed_jobs", "purge_deleted_plans", "purge_media"):
            worker.tasks[task_name]()

    return run


def create_tilted_job_body(account, rectangles, mark):
    """Photograph a sheet with black `rectangles`. Coordinates are fractions of the sheet."""
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    for left, top, right, bottom in rectangles:
        points = project_sheet_points([(left, top), (right, top), (right, bottom), (left, bottom)])
        ImageDraw.Draw(photo).polygon((np.array(points) * PHOTO_SIZE).ravel().tolist(), "black")
    return create_job_body(
        account,
        upload_image(account, encode_image(photo)),
        corners=project_corners(SHEET_RATIO, CAMERA_ANGLES),
        mark=project_sheet_points(mark),
    )


def test_tracing_picture_is_the_rectified_photo_at_the_typed_scale(account, run_job):
    body = create_tilted_job_body(account, [(0.2, 0.3, 0.6, 0.5)], ((0.2, 0.5), (0.6, 0.5)))

    run_job(create_job(account, body), process_canned_plan)

    tracing = get_job(account, body["id"])["result"]["tracing"]
    assert (tracing["widthCm"], tracing["heightCm"]) == pytest.approx((1000, 667), rel=0.005)
    picture = download_image(account, tracing["key"])
    bounds = picture.convert("L").point(lambda value: value < 128).getbbox()
    assert np.divide(bounds, picture.size * 2) == pytest.approx((0.2, 0.3, 0.6, 0.5), abs=0.005)


def test_blank_photo_finds_no_plan_and_is_refunded(account, run_job):
    job_id = create_job(account)

    run_job(job_id)

    assert get_outcome(account, job_id) == ("failed", "no_plan_found")
    assert list_job_charges(account) == REFUNDED


def test_canned_processor_can_be_set_to_fail(account, run_job):
    job_id = create_job(account)

    run_job(job_id, create_canned_processors(delay_seconds=0, is_failing=True)[JobKind.PHOTO_PLAN])

    assert get_outcome(account, job_id) == ("failed", "processing_failed")


def test_photo_of_another_user_is_refused(account, create_account):
    body = create_job_body(create_account())

    assert get_error(post_job(account, body)) == (404, "media_not_found")


def test_invalid_crop_is_refused_uncharged(account):
    response = post_job(account, create_job_body(account, corners=((0, 0),) * 4))

    assert list(response.json()["fields"]) == ["input.corners"]
    assert (list_job_charges(account), list_job_ids(account)) == ([], [])


def test_id_of_existing_plan_is_refused(account):
    body = create_job_body(account) | {"id": create_plan(account).plan_id}

    assert get_error(post_job(account, body)) == (422, "job_id_taken")


def test_plan_limit_counts_unclaimed_results_before_charging(account, done_job_id):
    for _ in range(23):
        create_plan(account)
    # A claimed result counts once, as a plan.
    Device(account, done_job_id).save().raise_for_status()
    create_job(account)

    assert get_error(post_job(account)) == (402, "plan_limit_reached")
    assert len(list_job_charges(account)) == 2


def test_result_is_claimable_until_its_plan_exists(account, done_job_id, run_maintenance_after):
    run_maintenance_after(days=60)
    assert list_job_ids(account) == [done_job_id]

    Device(account, done_job_id).save().raise_for_status()

    assert list_job_ids(account) == []


def test_purged_plan_is_not_offered_again(account, done_job_id, run_maintenance_after):
    plan = Device(account, done_job_id)
    plan.save().raise_for_status()
    delete_plan(plan)

    run_maintenance_after(days=31)

    assert list_job_ids(account) == []


def test_tracing_picture_lasts_as_long_as_its_plan(account, done_job_id, run_maintenance_after):
    key = get_job(account, done_job_id)["result"]["tracing"]["key"]
    run_maintenance_after(days=20)
    plan = Device(account, done_job_id)
    plan.save().raise_for_status()

    run_maintenance_after(days=100)
    assert get_media(account, key).status_code == 200

    delete_plan(plan)
    run_maintenance_after(days=31)
    assert get_media(account, key).status_code == 404
