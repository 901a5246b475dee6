"""Verifies the JWS in which the App Store signs transactions and notifications."""

from base64 import b64decode
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, BaseModel, Field

from roomwright.errors import ApiError, ErrorCode
from roomwright.schemas import ApiModel

# Apple's root also certifies developers. These extensions mark its own signing certificates.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignedHeader(BaseModel):
    x5c: list[str] = Field(min_length=3, max_length=3)


class SignedPayload(ApiModel):
    signed_date: AwareDatetime


def verify_signed_data(signed_data: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `signed_data` if its certificate chain ends in `root_certificate`."""
    try:
        unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
        header = SignedHeader.model_validate(unverified["header"])
        leaf, intermediate = map(x509.load_der_x509_certificate, map(b64decode, header.x5c[:2]))
        # A restored transaction can be older than its certificate's expiry.
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        _verify_chain(leaf, intermediate, root_certificate, signed_at)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ValueError("The leaf certificate has no elliptic-curve key.")
        return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"))
    except (
        ValueError,
        OverflowError,
        jwt.PyJWTError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        UnsupportedAlgorithm,
        VerificationError,
    ) as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The App Store signature is invalid.") from error


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root_certificate: x509.Certificate,
    at: datetime,
) -> None:
    verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        .time(at)
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root_certificate]:
        raise ValueError("The leaf certificate is not issued by the intermediate one.")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
