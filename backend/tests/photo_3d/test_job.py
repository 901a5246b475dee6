import pytest

from dev.canned_processors import process_canned_object
from roomwright.catalog.modeling.glb import load_glb
from tests.billing.helpers import get_history
from tests.helpers import get_error
from tests.jobs.helpers import get_outcome, post_job
from tests.media.helpers import create_photo, get_media, upload_image
from tests.photo_3d.helpers import (
    create_object_body,
    list_objects,
    look_up_object,
    process_without_reconstruction,
    start_object,
    upload_red_box,
)


def list_charges(account):
    return [reason for reason, _ in get_history(account) if reason in ("photo_3d", "refund")]


def test_real_processor_takes_proportions_and_color_from_the_photo(account, run_job):
    box = start_object(account, upload_red_box(account, (80, 90, 320, 210)), widthCm=120)

    run_job(box.object_id)

    entry = look_up_object(account, box)
    product = entry["product"]
    red, green, blue = bytes.fromhex(product["colors"][0][1:])
    assert (product["widthCm"], product["heightCm"]) == (120, pytest.approx(60, abs=4))
    assert red > 2 * max(green, blue)
    assert entry["symbols"][box.id]["shapes"]
    model = load_glb(account.request("GET", box.model_url).content)
    assert model.size[0] == pytest.approx(120, abs=0.1)
    assert list_charges(account) == ["photo_3d"]


def test_photo_without_an_object_fails_and_is_refunded(account, run_job):
    start = start_object(account)

    run_job(start.object_id)

    [entry] = list_objects(account)
    assert (entry["status"], entry["errorCode"]) == ("failed", "no_object_found")
    assert list_charges(account) == ["photo_3d", "refund"]


def test_object_that_no_plan_could_hold_fails(account, run_job):
    pole = start_object(account, upload_red_box(account, (150, 30, 250, 270)), widthCm=600)

    run_job(pole.object_id)

    assert get_outcome(account, pole.object_id) == ("failed", "implausible_scale")


def test_canned_processor_gives_an_armchair_of_the_typed_width(account, run_job):
    run_job(start_object(account, widthCm=95).object_id, process_canned_object)

    product = list_objects(account)[0]["product"]
    assert (product["category"], product["widthCm"]) == ("armchairs", 95)


def test_list_follows_the_job(account, run_job):
    chair = start_object(account)
    entries = list_objects(account)

    def process(context, payload):
        result = process_without_reconstruction(context, payload)
        entries.extend(list_objects(account))
        return result

    run_job(chair.object_id, process)

    entries.extend(list_objects(account))
    assert [(entry["status"], entry["product"] is not None) for entry in entries] == [
        ("queued", False),
        ("processing", False),
        ("ready", True),
    ]


def test_retry_replaces_the_failed_object_and_keeps_its_photo(account, run_job):
    photo_key = upload_image(account)
    run_job(start_object(account, photo_key).object_id)

    retry = start_object(account, photo_key)

    assert [entry["id"] for entry in list_objects(account)] == [retry.object_id]
    assert get_media(account, photo_key).is_success


@pytest.mark.parametrize(
    "overrides", [{"widthCm": 9}, {"widthCm": 601}, {"name": " "}, {"objectKind": "boat"}]
)
def test_invalid_input_costs_nothing(account, overrides):
    response = post_job(account, create_object_body(account, **overrides))

    assert get_error(response) == (422, "validation_failed")
    assert (list_charges(account), list_objects(account)) == ([], [])


def test_tiny_photo_is_refused(account):
    photo_key = upload_image(account, create_photo((400, 63)))

    response = post_job(account, create_object_body(account, photo_key))

    assert list(response.json()["fields"]) == ["input.photoKey"]


def test_photo_of_another_account_is_refused(account, other_account):
    response = post_job(account, create_object_body(other_account))

    assert get_error(response) == (404, "media_not_found")
