"""A local certificate chain with the shape of the App Store's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from roomwright.billing.stores.signed_data import INTERMEDIATE_AUTHORITY_OID, RECEIPT_SIGNING_OID

ASN1_NULL = b"\x05\x00"


def create_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def create_certificate(name, key, issuer_name, issuer_key, *, is_authority, marker_oid=None):
    now = datetime.now(UTC)
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(create_name(name))
        .issuer_name(create_name(issuer_name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=365))
        .not_valid_after(now + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, ASN1_NULL), False)
    return builder.sign(issuer_key, hashes.SHA384())


class AppStoreSigner:
    def __init__(self, leaf_oid=RECEIPT_SIGNING_OID, intermediate_oid=INTERMEDIATE_AUTHORITY_OID):
        root_key, intermediate_key = (ec.generate_private_key(ec.SECP384R1()) for _ in range(2))
        leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.signing_key = jwt.Key.load(leaf_key, "ES256")
        self.root = create_certificate("Root", root_key, "Root", root_key, is_authority=True)
        intermediate = create_certificate(
            "Intermediate",
            intermediate_key,
            "Root",
            root_key,
            is_authority=True,
            marker_oid=intermediate_oid,
        )
        leaf = create_certificate(
            "Leaf",
            leaf_key,
            "Intermediate",
            intermediate_key,
            is_authority=False,
            marker_oid=leaf_oid,
        )
        self.chain = [
            b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload):
        payload = {"signedDate": int(datetime.now(UTC).timestamp() * 1000)} | payload
        return jwt.encode(payload, self.signing_key, headers={"x5c": self.chain})
