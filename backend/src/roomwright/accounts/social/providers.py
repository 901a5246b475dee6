from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Self

import httpx2
from jwt import PyJWKClient
from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from roomwright.accounts.social.apple_tokens import APPLE_ORIGIN, AppleTokenClient

REQUEST_TIMEOUT_SECONDS = 5


class SocialProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True, kw_only=True)
class SocialProvider:
    client_id: str
    authorization_url: str
    scope: str
    # The accepted values of an ID token's `iss`.
    issuers: tuple[str, ...]
    key_client: PyJWKClient
    # None for a provider whose grants need no revocation.
    token_client: AppleTokenClient | None = None


class SocialSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    # The `.p8` file of the Sign in with Apple key.
    apple_private_key_path: FilePath | None = None
    google_client_id: str = ""

    @model_validator(mode="after")
    def check_apple_is_complete(self) -> Self:
        values = [value for name, value in self if name.startswith("apple_")]
        if any(values) and not all(values):
            raise ValueError(
                "APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_PATH "
                "must be set together"
            )
        return self


def create_social_providers(
    settings: SocialSettings,
) -> Mapping[SocialProviderName, SocialProvider]:
    """Return the providers that have a client id."""
    providers = {}
    if settings.apple_private_key_path:
        providers[SocialProviderName.APPLE] = SocialProvider(
            client_id=settings.apple_client_id,
            authorization_url=f"{APPLE_ORIGIN}/auth/authorize",
            scope="name email",
            issuers=(APPLE_ORIGIN,),
            key_client=PyJWKClient(f"{APPLE_ORIGIN}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS),
            token_client=AppleTokenClient(
                httpx2.Client(base_url=APPLE_ORIGIN, timeout=REQUEST_TIMEOUT_SECONDS),
                client_id=settings.apple_client_id,
                team_id=settings.apple_team_id,
                key_id=settings.apple_key_id,
                private_key=settings.apple_private_key_path.read_text(),
            ),
        )
    if settings.google_client_id:
        providers[SocialProviderName.GOOGLE] = SocialProvider(
            client_id=settings.google_client_id,
            authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
            scope="openid email profile",
            issuers=("https://accounts.google.com", "accounts.google.com"),
            key_client=PyJWKClient(
                "https://www.googleapis.com/oauth2/v3/certs", timeout=REQUEST_TIMEOUT_SECONDS
            ),
        )
    return providers
