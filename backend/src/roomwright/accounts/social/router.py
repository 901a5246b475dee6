"""The browser's round trip through a provider, and the exchange of its ID token.

Neither Google nor Apple redirects to an app's own scheme, so both post to the callback here.
"""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, Json

from roomwright.accounts.schemas import SessionResponse, Token
from roomwright.accounts.sessions import start_session
from roomwright.accounts.social.apple_grants import record_apple_grant
from roomwright.accounts.social.id_tokens import consume_nonce, verify_id_token
from roomwright.accounts.social.providers import SocialProvider, SocialProviderName
from roomwright.accounts.social.schemas import (
    AppleUser,
    PkceValue,
    ShortText,
    SocialProviderList,
    SocialSignInRequest,
)
from roomwright.accounts.social.service import find_or_create_user
from roomwright.dependencies import AppServices, AppSettings, DatabaseSession, RedisClient
from roomwright.errors import ApiError, ErrorCode
from roomwright.rate_limits import AppRateLimiter, ClientAddress
from roomwright.services import Services

APP_REDIRECT_URI = "roomwright://social-sign-in"
CALLBACK_PATH = "/auth/social/callback"
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")

router = APIRouter()


class ProviderCallback(BaseModel):
    state: ShortText
    id_token: Token | None = None
    code: Token | None = None
    error: ShortText | None = None
    user: Json[AppleUser] | None = None


def get_provider(services: Services, name: SocialProviderName) -> SocialProvider:
    if name not in services.social_providers:
        raise ApiError(ErrorCode.NOT_FOUND, f"The provider {name} is not configured.")
    return services.social_providers[name]


def create_redirect(url: str, parameters: dict[str, str]) -> RedirectResponse:
    query = urlencode(parameters, quote_via=quote)
    return RedirectResponse(f"{url}?{query}", HTTPStatus.SEE_OTHER, {"Cache-Control": "no-store"})


@router.get("/auth/providers")
async def list_social_providers(services: AppServices) -> SocialProviderList:
    return SocialProviderList(providers=sorted(services.social_providers))


@router.get("/auth/social/{name}/authorize", include_in_schema=False)
async def redirect_to_provider(
    name: SocialProviderName,
    state: ShortText,
    code_challenge: PkceValue,
    settings: AppSettings,
    services: AppServices,
) -> RedirectResponse:
    provider = get_provider(services, name)
    parameters = {
        "client_id": provider.client_id,
        "redirect_uri": settings.get_public_url(CALLBACK_PATH),
        # Apple issues an ID token only together with a code.
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": provider.scope,
        "state": state,
        "nonce": code_challenge,
    }
    return create_redirect(provider.authorization_url, parameters)


@router.post(CALLBACK_PATH, include_in_schema=False)
async def redirect_to_app(callback: Annotated[ProviderCallback, Form()]) -> RedirectResponse:
    """Relay the provider's answer. The app checks `state`, and `POST /auth/social` the token."""
    parameters = {"state": callback.state}
    if callback.id_token:
        parameters["id_token"] = callback.id_token
    else:
        is_cancelled = callback.error in CANCELLATION_ERRORS
        parameters["error"] = "access_denied" if is_cancelled else "server_error"
    if callback.code:
        parameters["code"] = callback.code
    if callback.user:
        name = callback.user.name
        parameters["display_name"] = f"{name.first_name} {name.last_name}"
    return create_redirect(APP_REDIRECT_URI, parameters)


@router.post("/auth/social")
def log_in_with_provider(
    body: SocialSignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    services: AppServices,
    redis: RedisClient,
    limiter: AppRateLimiter,
    address: ClientAddress,
) -> SessionResponse:
    """Exchange a provider's ID token for a session, creating the account on first use."""
    limiter.count_attempt("sign-in", address, settings.sign_in_limit_per_address)
    provider = get_provider(services, body.provider)
    claims = verify_id_token(provider, body.id_token, body.code_verifier)
    consume_nonce(redis, settings.redis_key_prefix, claims)
    user = find_or_create_user(session, body, claims)
    if provider.token_client is not None:
        if body.authorization_code is None:
            raise ApiError(ErrorCode.INVALID_SOCIAL_TOKEN, "authorizationCode is required.")
        refresh_token = provider.token_client.exchange_code(
            body.authorization_code, settings.get_public_url(CALLBACK_PATH), claims.sub
        )
        record_apple_grant(session, user.id, claims.sub, refresh_token)
    return start_session(session, settings, user)
