from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from jwt import PyJWKClient
from pydantic_settings import BaseSettings, SettingsConfigDict

KEY_FETCH_TIMEOUT_SECONDS = 5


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


class SocialSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    apple_client_id: str | None = None
    google_client_id: str | None = None


def create_social_providers(
    settings: SocialSettings,
) -> Mapping[SocialProviderName, SocialProvider]:
    """Return the providers that have a client id."""
    providers = {}
    if settings.apple_client_id:
        providers[SocialProviderName.APPLE] = SocialProvider(
            client_id=settings.apple_client_id,
            authorization_url="https://appleid.apple.com/auth/authorize",
            scope="name email",
            issuers=("https://appleid.apple.com",),
            key_client=PyJWKClient(
                "https://appleid.apple.com/auth/keys", timeout=KEY_FETCH_TIMEOUT_SECONDS
            ),
        )
    if settings.google_client_id:
        providers[SocialProviderName.GOOGLE] = SocialProvider(
            client_id=settings.google_client_id,
            authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
            scope="openid email profile",
            issuers=("https://accounts.google.com", "accounts.google.com"),
            key_client=PyJWKClient(
                "https://www.googleapis.com/oauth2/v3/certs", timeout=KEY_FETCH_TIMEOUT_SECONDS
            ),
        )
    return providers
