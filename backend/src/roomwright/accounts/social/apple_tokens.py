"""The token endpoints of the Sign in with Apple REST API."""

import logging
from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from pydantic import BaseModel

from roomwright.errors import ApiError, ErrorCode

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class AppleTokenClient:
    """`private_key` is the PEM text of the Sign in with Apple key that `key_id` names."""

    def __init__(
        self, http: httpx2.Client, *, client_id: str, team_id: str, key_id: str, private_key: str
    ) -> None:
        self._http = http
        self._client_id = client_id
        self._team_id = team_id
        self._key_id = key_id
        self._key = jwt.Key.load(private_key, "ES256")

    def exchange_code(self, code: str, redirect_uri: str, subject: str) -> str:
        """Return a refresh token, if `code` is an unused authorization code of `subject`."""
        response = self._post_form(
            "/auth/token", grant_type="authorization_code", code=code, redirect_uri=redirect_uri
        )
        tokens = TokenResponse.model_validate_json(response.content)
        # The token comes straight from the issuer over TLS (OpenID Connect Core, 3.1.3.7).
        if jwt.decode(tokens.id_token, options={"verify_signature": False})["sub"] != subject:
            raise _create_invalid_code_error()
        return tokens.refresh_token

    def revoke_token(self, refresh_token: str) -> None:
        """Apple also accepts a token that is already invalid."""
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post_form(self, path: str, **fields: str) -> httpx2.Response:
        credentials = {"client_id": self._client_id, "client_secret": self._create_client_secret()}
        try:
            return self._http.post(path, data=credentials | fields).raise_for_status()
        except httpx2.HTTPStatusError as error:
            if '"invalid_grant"' in error.response.text:
                raise _create_invalid_code_error() from None
            logger.error("Apple's %s answered %.200s", path, error.response.text)
        except httpx2.RequestError as error:
            logger.error("Apple's %s is unreachable: %s", path, error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"The request to Apple's {path} failed.")

    def _create_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._team_id,
            "sub": self._client_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._key, "ES256", headers={"kid": self._key_id})


def _create_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_SOCIAL_TOKEN, "authorizationCode is invalid or expired.")
