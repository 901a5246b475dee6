from types import SimpleNamespace

import pytest

from dev.canned_processors import process_canned_object
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.rendering.processor import load_glb
from tests.ar.helpers import request_links
from tests.catalog.sample_products import PAID_SOFA, seed_samples
from tests.helpers import get_error
from tests.media.helpers import get_media
from tests.photo_3d.helpers import get_model_status, list_objects, look_up_object, start_object
from tests.plans.helpers import Device, create_item, create_plan, duplicate_plan
from tests.sharing.helpers import create_link, join_plan, revoke_link, store_model


@pytest.fixture
def edit_token(device):
    return create_link(device, "edit")


@pytest.fixture
def editor(other_account, edit_token):
    return join_plan(other_account, edit_token)


@pytest.mark.parametrize("asset_name", ["models", "symbols", "thumbnails"])
def test_catalogue_routes_serve_no_file_of_an_object(account, chair, asset_name):
    assert account.request("GET", f"/catalog/{asset_name}/{chair.id}").status_code == 404


def test_catalogue_neither_lists_nor_looks_up_an_object(client, chair):
    assert client.get("/catalog/products", params={"query": "chair"}).json()["products"] == []
    assert client.post("/catalog/products/lookup", json={"ids": [chair.id]}).json() == []


def test_object_route_serves_no_catalogue_model(create_account, session, media_storage):
    seed_samples(session, [PAID_SOFA])
    url = f"/objects/models/{store_model(media_storage, PAID_SOFA)}"

    assert create_account().request("GET", url).status_code == 404


def test_paid_tier_gives_no_access_to_an_object(other_account, device, chair):
    assert look_up_object(other_account, chair) is None
    assert get_model_status(other_account, chair) == 404


def test_object_of_another_account_cannot_be_placed(other_account, chair):
    response = Device(other_account).save(items=[create_item(chair)])

    assert get_error(response) == (422, "invalid_plan")


def test_former_subscriber_places_an_own_object(session, account, chair):
    grant_tier(session, account.id, Tier.FREE)
    session.commit()

    assert Device(account).save(items=[create_item(chair)]).is_success


def test_editor_sees_a_placed_object_but_not_its_photo(account, other_account, editor, chair):
    photo_key = list_objects(account)[0]["input"]["photoKey"]

    assert look_up_object(other_account, chair)["isOwn"] is False
    assert get_media(other_account, photo_key).status_code == 404


def test_editor_can_neither_see_nor_place_an_unplaced_object(account, editor, create_object):
    lamp = create_object(account)

    assert get_model_status(editor.account, lamp) == 404
    assert get_error(editor.save(items=[create_item(lamp, id="lamp")])) == (422, "invalid_plan")


def test_editor_duplicates_and_resizes_a_placed_object(editor, chair):
    assert editor.save(items=[create_item(chair, id="copy", widthCm=120)]).is_success


def test_editor_undoes_the_removal_of_an_object(editor, chair):
    editor.save(deletedIds=["item"]).raise_for_status()

    assert editor.save(items=[create_item(chair)]).is_success


def test_editor_cannot_take_an_object_to_another_plan(editor, chair):
    own_plan = create_plan(editor.account)

    assert get_error(own_plan.save(items=[create_item(chair)])) == (422, "invalid_plan")


def test_object_of_an_editor_follows_a_duplicated_plan(account, device, editor, create_object):
    lamp = create_object(editor.account)
    editor.save(items=[create_item(lamp, id="lamp")]).raise_for_status()
    duplicate_plan(device).raise_for_status()

    editor.save(deletedIds=["lamp"]).raise_for_status()

    assert get_model_status(account, lamp) == 200


def test_link_loses_an_object_that_is_removed_from_the_plan(client, device, chair):
    headers = {"X-Link-Token": create_link(device, "view")}
    assert client.get(chair.model_url, headers=headers).headers["Cache-Control"] == "no-store"

    device.save(deletedIds=["item"])

    assert client.get(chair.model_url, headers=headers).status_code == 404


def test_ar_link_needs_access_to_the_object(account, other_account, chair):
    assert request_links(account, productId=chair.id).is_success
    assert get_error(request_links(other_account, productId=chair.id)) == (404, "not_found")


def test_ar_link_serves_the_model_of_an_object(client, account, run_job):
    chair = start_object(account)
    run_job(chair.object_id, process_canned_object)

    links = request_links(account, productId=chair.id).raise_for_status().json()

    assert client.get(links["glbUrl"]).content.startswith(b"glTF")


def test_revocation_ends_an_ar_link(client, device, edit_token, editor, chair):
    links = request_links(editor.account, productId=chair.id).raise_for_status().json()

    revoke_link(device, edit_token)

    assert client.get(links["glbUrl"]).status_code == 404


def test_renderer_loads_only_an_object_that_its_user_can_see(
    session, media_storage, create_account, editor, chair
):
    def load_model(account):
        context = SimpleNamespace(
            user_id=account.id, storage=media_storage, open_session=lambda: session
        )
        return load_glb(context, chair.id)

    assert load_model(editor.account) == b"model"
    assert load_model(create_account(Tier.PLUS)) is None
