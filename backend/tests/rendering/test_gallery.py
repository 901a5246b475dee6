import pytest

from dev.plan_entities import create_wall
from roomwright.errors import ApiError
from roomwright.media.service import require_media
from tests.helpers import get_error
from tests.jobs.helpers import acknowledge_job, get_job
from tests.plans.helpers import create_plan
from tests.rendering.helpers import Chat, fail_render


def list_gallery_ids(account):
    plans = account.get_json("/renderings")
    return [(plan["planId"], [entry["id"] for entry in plan["entries"]]) for plan in plans]


def test_gallery_groups_by_plan_with_the_newest_first(chat, run_job):
    other = Chat(create_plan(chat.account, walls=[create_wall()]), run_job)
    first = chat.render_prompt("coastal")
    second = other.render_prompt("coastal")
    third = chat.render_prompt("warmer")

    assert list_gallery_ids(chat.account) == [
        (chat.device.plan_id, [third, first]),
        (other.device.plan_id, [second]),
    ]


def test_failure_is_listed_until_it_is_acknowledged(chat):
    job_id = chat.render_prompt("coastal", fail_render)
    assert list_gallery_ids(chat.account) == [(chat.device.plan_id, [job_id])]

    acknowledge_job(chat.account, job_id)

    assert list_gallery_ids(chat.account) == []


def test_deleting_a_rendering_discards_its_file_and_keeps_the_others(chat, session):
    first, second = chat.render_prompt("coastal"), chat.render_prompt("warmer")
    image_key = get_job(chat.account, first)["result"]["imageKey"]

    chat.account.request("DELETE", f"/renderings/{first}").raise_for_status()

    assert list_gallery_ids(chat.account) == [(chat.device.plan_id, [second])]
    with pytest.raises(ApiError):
        require_media(session, image_key)


def test_deleting_the_last_rendering_deletes_the_thread(chat):
    job_id = chat.render_prompt("coastal")

    chat.account.request("DELETE", f"/renderings/{job_id}").raise_for_status()

    assert chat.account.request("GET", f"/render-threads/{chat.thread_id}").status_code == 404


def test_deleting_a_thread_deletes_its_renderings(chat):
    chat.render_prompt("coastal")
    chat.render_prompt("warmer")

    chat.account.request("DELETE", f"/render-threads/{chat.thread_id}").raise_for_status()

    assert list_gallery_ids(chat.account) == []


def test_thread_with_a_running_job_is_not_deleted(chat):
    chat.post_prompt("coastal").raise_for_status()

    response = chat.account.request("DELETE", f"/render-threads/{chat.thread_id}")

    assert get_error(response) == (409, "rendering_in_progress")
