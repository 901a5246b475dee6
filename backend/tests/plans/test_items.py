import pytest

from roomwright import limits
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from tests.catalog.sample_products import FRIDGE, PAID_SOFA, RUG, seed_samples
from tests.helpers import get_error
from tests.plans.helpers import Device, create_item, create_plan, duplicate_plan, get_ids


@pytest.fixture(autouse=True)
def _seed_catalog(session):
    seed_samples(session)


@pytest.fixture
def downgraded_device(create_account, session):
    """A free account's device, whose plan got a paid sofa during a subscription."""
    device = create_plan(create_account(Tier.STARTER), items=[create_item(PAID_SOFA)])
    grant_tier(session, device.account.id, Tier.FREE)
    session.commit()
    return device


@pytest.mark.parametrize(
    "item",
    [
        create_item(variant="rolled", widthCm=1000, depthCm=5),
        create_item(RUG, widthCm=400),
        create_item(FRIDGE),
    ],
)
def test_valid_item_is_stored(account, item):
    assert create_plan(account, items=[item]).get_snapshot()["items"] == [item]


@pytest.mark.parametrize(
    ("item", "expected_code"),
    [
        (create_item(productId="unknown"), "invalid_plan"),
        (create_item(variant="unknown"), "invalid_plan"),
        (create_item(widthCm=4.9), "invalid_plan"),
        (create_item(FRIDGE, widthCm=70), "invalid_plan"),
        (create_item(widthCm=1000.1), "validation_failed"),
        (create_item(productId="a\x00"), "validation_failed"),
        (create_item(elevationCm=-1), "validation_failed"),
    ],
)
def test_invalid_item_is_refused(account, item, expected_code):
    assert get_error(Device(account).save(items=[item])) == (422, expected_code)


def test_resize_of_a_placed_item_is_checked(account):
    device = create_plan(account, items=[create_item(FRIDGE)])

    assert get_error(device.save(items=[create_item(FRIDGE, heightCm=90)])) == (422, "invalid_plan")


def test_deleted_item_reaches_another_device(account):
    device = create_plan(account, items=[create_item()])
    peer = device.create_peer()

    device.save(deletedIds=["item"])

    changes = account.get_json(peer.url, sinceVersion=peer.base_version)["changes"]
    assert (changes["items"], changes["deletedIds"]) == ([], ["item"])


def test_item_over_the_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr(limits, "MAX_ITEM_COUNT", 1)
    device = create_plan(account, items=[create_item()])

    assert get_error(device.save(items=[create_item(id="other")])) == (422, "invalid_plan")


def test_paid_product_is_locked_in_a_free_owners_plan(account):
    assert get_error(Device(account).save(items=[create_item(PAID_SOFA)])) == (
        402,
        "product_locked",
    )


def test_restoring_a_free_item_as_a_paid_product_is_locked(account):
    device = create_plan(account, items=[create_item()])
    device.save(deletedIds=["item"])

    response = device.save(items=[create_item(PAID_SOFA)], restoredIds=["item"])

    assert get_error(response) == (402, "product_locked")


def test_placed_paid_product_stays_editable_after_a_downgrade(downgraded_device):
    item = create_item(PAID_SOFA, x=0, widthCm=220)

    assert downgraded_device.save(items=[item]).json()["changes"]["items"] == [item]


def test_deleted_paid_product_can_be_restored_after_a_downgrade(downgraded_device):
    downgraded_device.save(deletedIds=["item"])

    downgraded_device.save(items=[create_item(PAID_SOFA)], restoredIds=["item"])

    assert get_ids(downgraded_device.get_snapshot()["items"]) == ["item"]


def test_copy_keeps_paid_products_editable_after_a_downgrade(create_account, session):
    source = create_plan(create_account(Tier.STARTER), items=[create_item(PAID_SOFA)])
    copy = Device(source.account, duplicate_plan(source).json()["id"], base_version=1)
    grant_tier(session, source.account.id, Tier.FREE)
    session.commit()

    assert copy.get_snapshot()["items"] == [create_item(PAID_SOFA)]
    assert copy.save(items=[create_item(PAID_SOFA, widthCm=200)]).is_success
