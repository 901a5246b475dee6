"""The API with stand-ins for mail, media storage, social sign-in and the app stores."""

import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl, SecretStr
from sqlalchemy import make_url

from dev.database import get_database_url, get_redis_url
from dev.fake_store import FakeAppStoreVerifier
from dev.media_directory import DirectoryMediaStorage, get_media_directory
from dev.outbox_mailer import OutboxMailer
from dev.social_provider import LocalSocialProvider
from roomwright.app import create_app
from roomwright.services import Services
from roomwright.settings import Settings

DEFAULT_PUBLIC_URL = "http://localhost:8000"
# End-to-end tests register and sign in many times from one address.
HIGH_RATE_LIMIT = "10000/minute"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def raise_rate_limits(settings: Settings) -> Settings:
    limits = {name: HIGH_RATE_LIMIT for name, _ in settings if "_limit_per_" in name}
    return settings.model_copy(update=limits)


def create_dev_settings(database_url: str) -> Settings:
    settings = Settings(
        database_url=database_url,
        redis_url=get_redis_url(),
        redis_key_prefix=str(make_url(database_url).database),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        public_url=HttpUrl(os.environ.get("PUBLIC_URL") or DEFAULT_PUBLIC_URL),
    )
    return raise_rate_limits(settings)


def create_dev_app() -> FastAPI:
    settings = create_dev_settings(get_database_url())
    social_provider = LocalSocialProvider()
    media_storage = DirectoryMediaStorage(get_media_directory(), settings)
    services = Services(
        app_store_verifier=FakeAppStoreVerifier(),
        social_providers=social_provider.create_providers(),
        mailer=OutboxMailer(),
        media_storage=media_storage,
    )
    app = create_app(settings, services)
    app.include_router(social_provider.create_router())
    app.include_router(media_storage.create_router())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
