import pytest

from roomwright.billing.grants import grant_pack_credits, grant_tier
from roomwright.billing.tiers import Tier
from tests.billing.helpers import STARTER, create_transaction, get_status
from tests.helpers import get_error

EXPECTED_BY_CAPABILITY = {
    "planLimit": [1, 25, 25, None],
    "offlineOperationLimit": [50, 50, 50, None],
    "hasOfflineAccess": [False, False, False, True],
    "hasFullCatalog": [False, True, True, True],
    "canUse3d": [False, True, True, True],
    "canUseAr": [False, True, True, True],
    "canShare": [False, True, True, True],
    "canExport": [False, True, True, True],
    "canBuyCreditPacks": [False, True, True, True],
    "monthlyCredits": [0, 0, 20, 200],
    "hasExportFooter": [True, True, True, False],
    "showsAds": [True, False, False, False],
}


def test_offers_hold_tier_table(client):
    offers = client.get("/billing/offers").json()["tiers"]

    assert [offer["tier"] for offer in offers] == ["free", "starter", "plus", "professional"]
    assert {
        name: [offer["capabilities"][name] for offer in offers]
        for name in offers[0]["capabilities"]
    } == EXPECTED_BY_CAPABILITY


def test_offers_name_products(client):
    offers = client.get("/billing/offers").json()

    assert [offer["productId"] for offer in offers["tiers"][:2]] == [None, STARTER]
    assert offers["creditPacks"][1] == {"productId": "roomwright.credits.50", "creditCount": 50}


def test_new_account_is_on_free_tier(account):
    status = get_status(account)

    assert (status["tier"], status["periodEnd"], status["source"]) == ("free", None, None)
    assert status["capabilities"]["planLimit"] == 1


def test_former_subscriber_differs_from_free_tier_only_in_export(
    account, create_account, advance_time
):
    former_subscriber = create_account(Tier.STARTER)
    advance_time(days=31)

    free, former = (get_status(user)["capabilities"] for user in (account, former_subscriber))

    assert {name for name in free if free[name] != former[name]} == {"canExport"}


def test_highest_active_tier_applies(create_account, submit_transaction):
    account = create_account(Tier.PROFESSIONAL)

    response = submit_transaction(account, create_transaction(account, STARTER))

    assert response.json()["tier"] == "professional"


def test_ending_grant_keeps_store_subscription(account, session, submit_transaction):
    submit_transaction(account, create_transaction(account))

    grant_tier(session, account.id, Tier.FREE)
    session.commit()

    assert get_status(account)["tier"] == "plus"


def test_history_is_paged_newest_first(account, session):
    for credit_count in range(1, 5):
        grant_pack_credits(session, account.id, credit_count)
    session.commit()

    first = account.get_json("/billing/credits", limit=2)
    second = account.get_json("/billing/credits", limit=2, cursor=first["nextCursor"])

    assert [entry["delta"] for entry in first["entries"] + second["entries"]] == [4, 3, 2, 1]
    assert second["nextCursor"] is None


def test_history_omits_other_accounts(account, create_account):
    create_account(Tier.PLUS)

    assert account.get_json("/billing/credits")["entries"] == []


@pytest.mark.parametrize(
    ("method", "url"),
    [("GET", "/billing/status"), ("GET", "/billing/credits"), ("POST", "/billing/purchases")],
)
def test_route_needs_token(client, method, url):
    assert get_error(client.request(method, url)) == (401, "unauthenticated")
