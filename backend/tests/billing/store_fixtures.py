"""Local stand-ins for the two stores, and the real verifiers on them."""

from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from roomwright.billing.stores.app_store import SignedDataVerifier
from roomwright.billing.stores.play import PlayApiVerifier
from roomwright.billing.stores.play_schemas import ServiceAccountKey
from tests.billing.app_store_signer import AppStoreSigner
from tests.billing.helpers import BUNDLE_ID
from tests.billing.play_server import PACKAGE_NAME, PlayServer


@pytest.fixture(scope="session")
def signer():
    return AppStoreSigner()


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def play_server(service_account_key):
    with PlayServer(service_account_key.public_key()) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def play_verifier(play_server, service_account_key):
    private_key = service_account_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    key = ServiceAccountKey(
        client_email="billing@example.com",
        private_key=private_key.decode(),
        token_uri=f"{play_server.url}/token",
    )
    return PlayApiVerifier(PACKAGE_NAME, key, play_server.url)


@pytest.fixture
def app_store_verifier(signer):
    return SignedDataVerifier(BUNDLE_ID, signer.root)
