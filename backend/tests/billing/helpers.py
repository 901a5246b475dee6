from datetime import UTC, datetime, timedelta
from uuid import uuid4

BUNDLE_ID = "app.roomwright"
STARTER = "roomwright.starter.monthly"
PLUS = "roomwright.plus.monthly"
PROFESSIONAL = "roomwright.professional.monthly"
PACK_OF_10 = "roomwright.credits.10"


def get_time_after(days=0, minutes=0):
    return datetime.now(UTC) + timedelta(days=days, minutes=minutes)


def get_epoch_ms(days=0, minutes=0):
    return int(get_time_after(days, minutes).timestamp() * 1000)


def create_transaction(account, product_id=PLUS, **overrides):
    """Return the payload of an App Store transaction that was bought just now."""
    transaction_id = str(uuid4().int)[:15]
    is_pack = product_id == PACK_OF_10
    transaction = {
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id if is_pack else f"subscription-{account.id}",
        "bundleId": BUNDLE_ID,
        "productId": product_id,
        "environment": "Production",
        "quantity": 1,
        "appAccountToken": str(account.id),
        "purchaseDate": get_epoch_ms(),
        "expiresDate": None if is_pack else get_epoch_ms(days=30),
    }
    return {key: value for key, value in (transaction | overrides).items() if value is not None}


def submit_receipt(account, receipt, *, store="app_store", product_id=PLUS):
    body = {"store": store, "productId": product_id, "receipt": receipt}
    return account.request("POST", "/billing/purchases", json=body)


def get_status(account):
    return account.get_json("/billing/status")


def get_tier_and_balance(account):
    status = get_status(account)
    return status["tier"], status["credits"]["balance"]


def get_history(account):
    """Return the ledger as `(reason, delta)`, oldest first."""
    entries = account.get_json("/billing/credits")["entries"]
    return [(entry["reason"], entry["delta"]) for entry in reversed(entries)]
