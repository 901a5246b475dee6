"""Signs and verifies the token in an AR URL. It holds all that is needed to build the files."""

from datetime import datetime
from uuid import UUID

import jwt

from roomwright.accounts.models import Units
from roomwright.accounts.tokens import ALGORITHM, decode_token, load_signing_key
from roomwright.ar.schemas import Appearance
from roomwright.errors import ErrorCode
from roomwright.schemas import ApiModel
from roomwright.settings import Settings

AUDIENCE = "ar"


class ArClaims(ApiModel):
    # Identifies the link to the rate limiter.
    link_id: str
    model_key: str
    name: str
    appearance: Appearance
    units: Units
    # Set for a private model, to which this user must still have access at each download.
    user_id: UUID | None = None


def encode_ar_token(settings: Settings, claims: ArClaims, expires_at: datetime) -> str:
    payload = {"aud": AUDIENCE, "exp": expires_at, "piece": claims.model_dump(mode="json")}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_ar_token(settings: Settings, token: str) -> ArClaims:
    """Raise `NOT_FOUND` if `token` is expired, altered or meant for another audience."""
    return ArClaims.model_validate(
        decode_token(settings, token, AUDIENCE, ErrorCode.NOT_FOUND)["piece"]
    )
