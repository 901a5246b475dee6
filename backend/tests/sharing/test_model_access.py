import pytest

from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from tests.catalog.sample_products import PAID_SOFA, seed_samples
from tests.helpers import get_error
from tests.plans.helpers import create_item, create_plan
from tests.sharing.helpers import store_model


@pytest.fixture
def model_url(session, media_storage):
    seed_samples(session, [PAID_SOFA])
    return f"/catalog/models/{store_model(media_storage, PAID_SOFA)}"


def get_as_viewer(client, model_url, plan_id, token):
    return client.get(model_url, params={"planId": plan_id}, headers={"X-Link-Token": token})


def get_as_member(device, model_url):
    return device.account.request("GET", model_url, params={"planId": device.plan_id})


def test_link_loses_a_model_that_is_removed_from_the_plan(client, owner, view_token, model_url):
    owner.save(items=[create_item(PAID_SOFA)])
    assert get_as_viewer(client, model_url, owner.plan_id, view_token).content == b"model"

    owner.save(deletedIds=["item"])

    response = get_as_viewer(client, model_url, owner.plan_id, view_token)
    assert get_error(response) == (402, "product_locked")


def test_link_gives_no_model_of_another_plan(client, owner, view_token, model_url):
    other_plan = create_plan(owner.account, items=[create_item(PAID_SOFA)])

    response = get_as_viewer(client, model_url, other_plan.plan_id, view_token)

    assert get_error(response) == (404, "plan_not_found")


def test_editor_has_the_catalogue_of_the_owner_inside_the_plan(editor, model_url):
    assert get_as_member(editor, model_url).is_success
    assert editor.save(items=[create_item(PAID_SOFA)]).is_success


def test_editor_has_no_paid_model_outside_the_plan(editor, model_url):
    own_plan = create_plan(editor.account)

    assert get_error(get_as_member(own_plan, model_url)) == (402, "product_locked")


def test_editor_loses_unplaced_models_with_the_subscription(session, owner, editor, model_url):
    grant_tier(session, owner.account.id, Tier.FREE)
    session.commit()

    assert get_error(get_as_member(editor, model_url)) == (402, "product_locked")


def test_placed_model_outlasts_the_subscription(session, owner, editor, model_url):
    owner.save(items=[create_item(PAID_SOFA)])
    grant_tier(session, owner.account.id, Tier.FREE)
    session.commit()

    assert get_as_member(editor, model_url).is_success
