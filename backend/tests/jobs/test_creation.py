import json
from unittest.mock import patch
from uuid import uuid4

import pytest

from roomwright.billing.grants import grant_pack_credits
from roomwright.billing.tiers import Tier
from roomwright.limits import MAX_BODY_BYTES, MAX_JOB_BODY_BYTES
from roomwright.media.storage import MediaStorageError
from tests.helpers import get_error, run_concurrently
from tests.jobs.helpers import (
    CHARGED,
    REFUNDED,
    create_job,
    create_job_body,
    list_job_charges,
    list_job_ids,
    post_job,
    process_without_detection,
)


def test_new_job_is_queued_and_costs_one_credit(account):
    job = post_job(account).json()

    assert (job["status"], job["stage"], job["result"]) == ("queued", None, None)
    assert list_job_charges(account) == CHARGED


def test_concurrent_repeats_create_one_job(account):
    body = create_job_body(account)

    responses = run_concurrently(lambda _: post_job(account, body), range(6))

    assert {response.json()["id"] for response in responses} == {body["id"]}
    assert list_job_charges(account) == CHARGED


def test_repeat_of_finished_job_returns_its_result(account, run_job):
    body = create_job_body(account)
    run_job(create_job(account, body), process_without_detection)

    assert post_job(account, body).json()["status"] == "done"
    assert list_job_charges(account) == CHARGED


def test_last_credit_pays_for_one_of_concurrent_jobs(create_account, session):
    account = create_account(Tier.STARTER)
    grant_pack_credits(session, account.id, 1)
    session.commit()
    body = create_job_body(account)

    responses = run_concurrently(lambda _: post_job(account, body | {"id": str(uuid4())}), range(5))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(402, "insufficient_credits")] * 4
    assert len(list_job_ids(account)) == 1


def test_free_account_needs_subscription(create_account):
    assert get_error(post_job(create_account())) == (402, "subscription_required")


def test_id_of_another_users_job_is_refused(account, create_account):
    other_account = create_account(Tier.PLUS)
    body = create_job_body(other_account) | {"id": create_job(account)}

    assert get_error(post_job(other_account, body)) == (422, "job_id_taken")
    assert list_job_charges(other_account) == []


def test_burst_past_queue_capacity_is_refused_uncharged(create_account, settings):
    settings.photo_queue_capacity = 2
    accounts = [create_account(Tier.PLUS) for _ in range(5)]
    requests = [(account, create_job_body(account)) for account in accounts]

    responses = run_concurrently(lambda request: post_job(*request), requests)

    refusals = [response for response in responses if response.is_error]
    assert [get_error(response) for response in refusals] == [(429, "queue_full")] * 3
    assert refusals[0].headers["Retry-After"] == "30"
    assert sum(len(list_job_charges(account)) for account in accounts) == 2


def test_account_capacity_counts_only_unfinished_jobs(account, settings, run_job):
    settings.job_capacity_per_account = 1
    job_id = create_job(account)
    assert get_error(post_job(account)) == (429, "too_many_jobs")

    run_job(job_id, process_without_detection)

    assert post_job(account).status_code == 200


def test_rate_limit_spares_repeated_request(account, settings):
    settings.job_limit_per_account = "1/hour"
    body = create_job_body(account)
    create_job(account, body)

    assert post_job(account, body).status_code == 200
    assert get_error(post_job(account)) == (429, "rate_limited")


def test_job_whose_input_cannot_be_stored_is_refunded(account, media_storage):
    body = create_job_body(account)

    with patch.object(media_storage, "write_object", side_effect=MediaStorageError):
        job = post_job(account, body).json()

    assert (job["status"], job["errorCode"]) == ("failed", "queue_unavailable")
    assert list_job_charges(account) == REFUNDED


def send_padded_body(account, byte_count):
    content = json.dumps(create_job_body(account)).ljust(byte_count)
    headers = {"Content-Type": "application/json"}
    return account.request("POST", "/ai/jobs", content=content, headers=headers)


def test_job_body_can_exceed_the_general_limit(account):
    assert send_padded_body(account, MAX_BODY_BYTES + 1).status_code == 200


def test_refusal_of_oversized_job_body_names_its_limit(account):
    response = send_padded_body(account, MAX_JOB_BODY_BYTES + 1)

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_JOB_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged"}])
def test_token_is_verified_before_body_is_parsed(client, headers):
    headers = {"Content-Type": "application/json", **headers}

    response = client.post("/ai/jobs", content="{", headers=headers)

    assert get_error(response) == (401, "unauthenticated")
