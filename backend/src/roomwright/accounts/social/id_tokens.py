"""Verifies a provider's ID token."""

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from authlib.oidc.core import CodeIDToken
from joserfc.errors import JoseError
from pydantic import ValidationError
from redis import Redis

from roomwright.accounts.social.providers import SocialProvider
from roomwright.accounts.social.schemas import IdentityClaims
from roomwright.errors import ApiError, ErrorCode

CLOCK_LEEWAY_SECONDS = 60


def verify_id_token(provider: SocialProvider, id_token: str, code_verifier: str) -> IdentityClaims:
    """Return the claims of `id_token`, whose nonce must be the challenge of `code_verifier`."""
    try:
        key = provider.key_client.get_signing_key_from_jwt(id_token)
        # PyJWT checks the signature and the expiry, and Authlib the OpenID Connect claims.
        token = jwt.decode_complete(
            id_token, key, ["RS256"], options={"verify_aud": False}, leeway=CLOCK_LEEWAY_SECONDS
        )
        CodeIDToken(
            token["payload"],
            token["header"],
            options={"iss": {"essential": True, "values": list(provider.issuers)}},
            params={
                "client_id": provider.client_id,
                "nonce": create_s256_code_challenge(code_verifier),
            },
        ).validate(leeway=CLOCK_LEEWAY_SECONDS)
        return IdentityClaims.model_validate(token["payload"])
    except jwt.PyJWKClientConnectionError as error:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "The provider's signing keys are unavailable."
        ) from error
    except (jwt.PyJWTError, JoseError, ValidationError):
        raise ApiError(ErrorCode.INVALID_SOCIAL_TOKEN, "idToken is invalid or expired.") from None


def consume_nonce(redis: Redis, key_prefix: str, claims: IdentityClaims) -> None:
    """Refuse a token whose nonce was accepted before."""
    key = f"{key_prefix}:social-nonce:{claims.nonce}"
    if not redis.set(key, 1, nx=True, exat=claims.exp + CLOCK_LEEWAY_SECONDS):
        raise ApiError(ErrorCode.INVALID_SOCIAL_TOKEN, "idToken was already used.")
