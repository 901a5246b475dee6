import jwt
import pytest

from roomwright.billing.stores.app_store import SignedDataVerifier
from roomwright.errors import ApiError
from tests.billing.app_store_signer import AppStoreSigner
from tests.billing.helpers import (
    BUNDLE_ID,
    PROFESSIONAL,
    STARTER,
    create_transaction,
    get_epoch_ms,
    get_status,
    submit_receipt,
)
from tests.helpers import get_error

INVALID_RECEIPT = (400, "invalid_receipt")


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_grants_tier(account, submit_transaction, environment):
    response = submit_transaction(account, create_transaction(account, environment=environment))

    status = response.json()
    assert (status["tier"], status["source"], status["willRenew"]) == ("plus", "app_store", True)
    assert get_status(account) == status


def test_product_comes_from_receipt_and_not_from_request(account, signer):
    receipt = signer.sign_payload(create_transaction(account, STARTER))

    assert submit_receipt(account, receipt, product_id=PROFESSIONAL).json()["tier"] == "starter"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"environment": "Xcode"},
        {"productId": "unknown"},
        {"expiresDate": None},
        {"signedDate": get_epoch_ms(days=400)},
        {"signedDate": get_epoch_ms(days=-400)},
        {"signedDate": "0001-01-01T00:00:00+23:00"},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_transaction_with_invalid_field_is_refused(account, submit_transaction, overrides):
    response = submit_transaction(account, create_transaction(account, **overrides))

    assert get_error(response) == INVALID_RECEIPT


def test_transaction_outlives_its_certificate(account, signer, advance_time):
    receipt = signer.sign_payload(create_transaction(account))
    advance_time(days=400)

    assert submit_receipt(account, receipt).status_code == 200


def test_chain_of_other_root_is_refused(account):
    receipt = AppStoreSigner().sign_payload(create_transaction(account))

    assert get_error(submit_receipt(account, receipt)) == INVALID_RECEIPT


def test_foreign_chain_that_names_trusted_root_is_refused(account, signer):
    other_signer = AppStoreSigner()
    other_signer.chain[2] = signer.chain[2]
    receipt = other_signer.sign_payload(create_transaction(account))

    assert get_error(submit_receipt(account, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [
        (AppStoreSigner().signing_key, "ES256"),
        (jwt.Key.load("k" * 32, "HS256"), "HS256"),
        (None, "none"),
    ],
    ids=["other key", "HS256", "unsigned"],
)
def test_trusted_chain_without_leaf_signature_is_refused(account, signer, key, algorithm):
    payload = create_transaction(account, signedDate=get_epoch_ms())
    receipt = jwt.encode(payload, key, algorithm=algorithm, headers={"x5c": signer.chain})

    assert get_error(submit_receipt(account, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_chain_without_app_store_extension_is_refused(account, missing_oid):
    signer = AppStoreSigner(**{missing_oid: None})
    receipt = signer.sign_payload(create_transaction(account))

    with pytest.raises(ApiError, match="signature is invalid"):
        SignedDataVerifier(BUNDLE_ID, signer.root).verify_transaction(receipt)


@pytest.mark.parametrize("chain", [None, [], "abc", [1, 2, 3], ["", "é", "AAAA"]], ids=ascii)
def test_malformed_chain_is_refused(account, signer, chain):
    payload = create_transaction(account, signedDate=get_epoch_ms())
    receipt = jwt.encode(payload, signer.signing_key, headers={"x5c": chain})

    assert get_error(submit_receipt(account, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "receipt", ["text", "a.b.c", "..", "\x00", '{"transactionId": "1"}'], ids=ascii
)
def test_text_that_is_no_jws_is_refused(account, receipt):
    assert get_error(submit_receipt(account, receipt)) == INVALID_RECEIPT


def test_store_without_settings_is_unavailable(account):
    assert get_error(submit_receipt(account, "token", store="play")) == (503, "store_unavailable")
