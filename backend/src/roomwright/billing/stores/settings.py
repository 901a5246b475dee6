"""The settings of the app stores. A store without settings is not offered."""

from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    app_store_bundle_id: str | None = None
    # "Apple Root CA - G3" in DER format, as Apple publishes it.
    app_store_root_certificate_path: FilePath | None = None
    play_package_name: str | None = None
    # The JSON key of a service account with access to the Play Developer API.
    play_service_account_path: FilePath | None = None

    @model_validator(mode="after")
    def check_stores_are_complete(self) -> Self:
        for first, second in (
            ("app_store_bundle_id", "app_store_root_certificate_path"),
            ("play_package_name", "play_service_account_path"),
        ):
            if (getattr(self, first) is None) != (getattr(self, second) is None):
                raise ValueError(f"{first.upper()} and {second.upper()} must be set together")
        return self
