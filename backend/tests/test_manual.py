"""The manual names every setting, error code and scheduled task."""

from pathlib import Path

from roomwright.accounts.social.providers import SocialSettings
from roomwright.billing.stores.settings import StoreSettings
from roomwright.errors import ErrorCode
from roomwright.mail.smtp import SmtpSettings
from roomwright.media.s3 import S3Settings
from roomwright.settings import Settings
from roomwright.worker import create_worker

MANUAL_DIRECTORY = Path(__file__).parents[2] / "docs"


def list_missing_names(page_name, names):
    text = (MANUAL_DIRECTORY / page_name).read_text("utf-8")
    return [name for name in names if f"`{name}`" not in text]


def test_configuration_page_has_every_setting():
    names = [
        (settings_class.model_config["env_prefix"] + name).upper()
        for settings_class in (Settings, SocialSettings, StoreSettings, SmtpSettings, S3Settings)
        for name in settings_class.model_fields
    ]

    assert list_missing_names("configuration.md", names) == []


def test_api_page_has_every_error_code():
    assert list_missing_names("api.md", ErrorCode) == []


def test_deployment_page_has_every_scheduled_task(settings, services):
    task_names = create_worker(settings, services).conf.beat_schedule

    assert list_missing_names("deployment.md", task_names) == []
