from uuid import uuid4

import pytest

from roomwright.billing.tiers import Tier
from roomwright.limits import MAX_PROMPT_LENGTH
from tests.helpers import get_error
from tests.plans.helpers import delete_plan
from tests.rendering.helpers import Chat, fail_render, get_balance, post_render
from tests.sharing.helpers import create_link, join_plan, revoke_link

SAGE = "#8FA88F"


def list_prompts(chat):
    return [rendering["prompt"] for rendering in chat.get_thread()["renderings"]]


@pytest.fixture
def collaborator_chat(chat, create_account, run_job):
    token = create_link(chat.device, "edit")
    return Chat(join_plan(create_account(Tier.PLUS), token), run_job), token


def test_each_message_costs_one_credit(chat):
    chat.render_prompt("coastal")
    chat.render_prompt("warmer")

    assert get_balance(chat.account) == 18
    assert list_prompts(chat) == ["coastal", "warmer"]


def test_reply_keeps_the_earlier_look(chat):
    chat.render_prompt("sage walls")
    chat.render_prompt("navy sofa")

    colors = chat.get_thread()["renderings"][-1]["colors"]
    assert (colors["wallColor"], colors["itemColors"]["sofas"]) == (SAGE, "#2D3E58")


def test_answer_says_what_was_applied_and_what_was_not_understood(chat):
    chat.render_prompt("sage walls and a unicorn")

    assert chat.get_thread()["renderings"][0]["answer"] == {
        "applied": [{"text": "Sage walls", "color": SAGE}],
        "notes": [],
        "unknownPhrases": ["a unicorn"],
    }


def test_processor_gets_the_camera_after_the_move(chat):
    payloads = []
    chat.render_prompt("turn left 20 degrees", lambda _, payload: payloads.append(payload))

    (rendering,) = chat.get_thread()["renderings"]
    assert payloads[0].scene.camera.yaw == rendering["view"]["camera"]["yaw"] == 70
    assert rendering["requestedView"]["camera"]["yaw"] == 90


def test_reply_that_is_not_understood_is_free_and_suggests_replies(chat):
    chat.render_prompt("coastal")

    response = chat.post_prompt("flibbertigibbet")

    assert get_error(response) == (422, "nothing_to_render")
    assert response.json()["answer"]["unknownPhrases"] == ["flibbertigibbet"]
    assert "Warmer" in response.json()["suggestions"]
    assert (get_balance(chat.account), list_prompts(chat)) == (19, ["coastal"])


def test_refused_first_prompt_leaves_no_thread(chat):
    chat.post_prompt("flibbertigibbet")

    assert chat.account.request("GET", f"/render-threads/{chat.thread_id}").status_code == 404


def test_failed_job_is_refunded_and_shown(chat):
    chat.render_prompt("coastal", fail_render)

    (rendering,) = chat.get_thread()["renderings"]
    assert (rendering["status"], rendering["errorCode"]) == ("failed", "processing_failed")
    assert get_balance(chat.account) == 20


def test_reply_does_not_build_on_a_failed_picture(chat):
    chat.render_prompt("sage walls")
    chat.render_prompt("navy walls", fail_render)
    chat.render_prompt("warmer")

    assert chat.get_thread()["renderings"][-1]["colors"]["wallColor"] == SAGE


def test_full_queue_refuses_at_no_cost(create_chat, settings):
    settings.render_queue_capacity = 1
    first, second = create_chat(), create_chat()
    first.post_prompt("coastal").raise_for_status()

    assert get_error(second.post_prompt("coastal")) == (429, "queue_full")
    assert (get_balance(second.account), second.account.get_json("/renderings")) == (20, [])


def test_account_without_credits_is_refused(create_chat):
    assert get_error(create_chat(Tier.STARTER).post_prompt("coastal"))[0] == 402


@pytest.mark.parametrize("prompt", ["warm\x00", "w" * (MAX_PROMPT_LENGTH + 1)])
def test_invalid_prompt_is_refused(chat, prompt):
    assert get_error(chat.post_prompt(prompt)) == (422, "validation_failed")


def test_plan_of_another_account_is_refused(create_chat):
    first, second = create_chat(), create_chat()

    response = second.post_prompt("coastal", planId=first.device.plan_id)

    assert get_error(response) == (404, "plan_not_found")


def test_unknown_plan_is_refused(chat):
    assert get_error(chat.post_prompt("coastal", planId=str(uuid4()))) == (404, "plan_not_found")


def test_deleted_plan_is_refused(chat):
    delete_plan(chat.device)

    assert get_error(chat.post_prompt("coastal")) == (410, "plan_deleted")


def test_collaborator_spends_only_his_own_credits(chat, collaborator_chat):
    collaborator, _ = collaborator_chat

    collaborator.render_prompt("coastal")

    assert (get_balance(collaborator.account), get_balance(chat.account)) == (19, 20)
    assert chat.account.get_json("/renderings") == []


def test_collaborator_cannot_write_to_the_owners_thread(chat, collaborator_chat):
    collaborator, _ = collaborator_chat
    chat.render_prompt("coastal")

    assert get_error(post_render(collaborator.device, "warmer", chat.thread_id)) == (
        404,
        "not_found",
    )


def test_revoked_collaborator_keeps_his_pictures_and_gets_no_more(chat, collaborator_chat):
    collaborator, token = collaborator_chat
    collaborator.render_prompt("coastal")

    revoke_link(chat.device, token)

    assert get_error(collaborator.post_prompt("warmer")) == (410, "link_revoked")
    assert list_prompts(collaborator) == ["coastal"]
