import json
from dataclasses import replace

import pytest
from sqlmodel import select

from dev.connectivity import list_connection_errors
from dev.fake_store import FakeAppStoreVerifier
from dev.seed import seed_database
from roomwright.accounts.models import User
from roomwright.billing.entitlements import get_tier
from roomwright.catalog.families import list_product_definitions
from roomwright.catalog.seed import write_definitions
from roomwright.plans.models import Plan
from tests.billing.helpers import PLUS, PROFESSIONAL, get_time_after, submit_receipt


@pytest.fixture
def services(services):
    return replace(services, app_store_verifier=FakeAppStoreVerifier())


def submit_fake_receipt(account, product_id):
    receipt = {
        "transactionId": product_id,
        "productId": product_id,
        "accountId": str(account.id),
        "purchasedAt": get_time_after().isoformat(),
        "expiresAt": get_time_after(days=30).isoformat(),
    }
    return submit_receipt(account, json.dumps(receipt), product_id=product_id)


def test_repeated_seed_leaves_one_login_per_tier_and_one_flat_per_paid_login(session):
    free_products = [product for product in list_product_definitions() if product.free]
    write_definitions(session, free_products, "free")

    seed_database(session)
    seed_database(session)

    tiers = {user.email: get_tier(session, user.id) for user in session.exec(select(User)).all()}
    assert tiers == {
        f"{tier}@example.com": tier for tier in ("free", "starter", "plus", "professional")
    }
    assert len(session.exec(select(Plan)).all()) == 3


def test_later_fake_subscription_replaces_earlier_one(account):
    submit_fake_receipt(account, PROFESSIONAL).raise_for_status()

    status = submit_fake_receipt(account, PLUS).json()

    assert (status["tier"], status["credits"]["balance"]) == ("plus", 20)


def test_reachable_services_report_no_error(settings):
    assert list_connection_errors(settings.database_url, settings.redis_url) == []


def test_unreachable_services_are_named_without_password(closed_port):
    address = f"127.0.0.1:{closed_port}"

    database_error, redis_error = list_connection_errors(
        f"postgresql://user:hidden@{address}/roomwright", f"redis://:hidden@{address}/0"
    )

    assert database_error.startswith(f"PostgreSQL is unreachable at {address}.")
    assert redis_error.startswith(f"Redis is unreachable at {address}.")
    assert "hidden" not in database_error + redis_error
