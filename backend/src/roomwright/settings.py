"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

import limits
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class InvalidSettingsError(Exception):
    """Names each missing or invalid environment variable, without its value."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = ["The settings are invalid:"]
        for item in error.errors():
            names = [f"{prefix}{name}".upper() for name in item["loc"][:1]]
            lines.append(": ".join([*names, item["msg"]]))
        raise InvalidSettingsError("\n  ".join(lines)) from None


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The settings of a command that uses only PostgreSQL."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    redis_url: str = Field(repr=False)
    # Lets several deployments share one Redis database.
    redis_key_prefix: str = "roomwright"
    secret_key: SecretStr = Field(min_length=32)
    # Where browsers reach the API, for links in mail and for the sign-in providers' callback.
    public_url: HttpUrl

    access_token_lifetime_seconds: int = Field(default=900, gt=0)
    refresh_token_lifetime_days: int = Field(default=90, gt=0)
    sign_in_limit_per_account: RateLimit = "10/15 minutes"
    sign_in_limit_per_address: RateLimit = "60/15 minutes"
    registration_limit_per_address: RateLimit = "20/hour"
    password_reset_limit_per_account: RateLimit = "3/15 minutes"
    password_reset_limit_per_address: RateLimit = "20/hour"
    # Each Play receipt costs a request from the app's Play Developer API quota.
    play_receipt_limit_per_account: RateLimit = "60/hour"
    ar_link_limit_per_account: RateLimit = "120/hour"
    # Photos and plan pictures are counted separately.
    upload_limit_per_account: RateLimit = "120/hour"
    upload_limit_per_address: RateLimit = "1200/hour"
    job_limit_per_account: RateLimit = "120/hour"
    link_lookup_limit_per_address: RateLimit = "120/minute"
    live_connection_limit_per_address: RateLimit = "300/minute"
    catalog_search_limit_per_address: RateLimit = "600/minute"
    # Thumbnails, symbols, models and product lookups.
    catalog_asset_limit_per_address: RateLimit = "3000/minute"

    # How often live connections are compared with PostgreSQL, which finds what Redis missed.
    live_check_interval_seconds: float = Field(default=2, gt=0)
    # The builds that may open links: "<team id>.<bundle id>", and a JSON list of SHA-256 values.
    apple_app_id: str | None = None
    android_app_id: str = "app.roomwright"
    android_certificate_fingerprints: list[str] = Field(default_factory=list)

    job_timeout_seconds: float = Field(default=180, gt=0, le=600)
    job_sweep_interval_seconds: float = Field(default=5, gt=0)
    # Unfinished jobs past which a new one is refused: what the workers finish within the timeout.
    photo_queue_capacity: int = Field(default=16, ge=1)
    render_queue_capacity: int = Field(default=6, ge=1)
    # Unfinished jobs of one account in one queue.
    job_capacity_per_account: int = Field(default=3, ge=1)
    # A rendering is 16:9.
    render_width_px: int = Field(default=1280, ge=64, le=3840)
    render_sample_count: int = Field(default=16, ge=1, le=256)

    # Worker processes of each API process, for models and again for thumbnails.
    asset_process_count: int = Field(default=2, ge=1)

    def get_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
