"""The production entry. It raises `InvalidSettingsError` if a setting is missing or invalid."""

from celery import Celery
from fastapi import FastAPI

from roomwright.accounts.social.providers import SocialSettings, create_social_providers
from roomwright.ai.processors import create_job_processors
from roomwright.app import create_app
from roomwright.billing.stores.app_store import create_app_store_verifier
from roomwright.billing.stores.play import create_play_verifier
from roomwright.billing.stores.settings import StoreSettings
from roomwright.mail.smtp import SmtpMailer, SmtpSettings
from roomwright.media.s3 import S3MediaStorage, S3Settings
from roomwright.services import Services
from roomwright.settings import Settings, load_settings
from roomwright.worker import create_worker


def create_production_services() -> Services:
    store_settings = load_settings(StoreSettings)
    return Services(
        app_store_verifier=create_app_store_verifier(store_settings),
        play_verifier=create_play_verifier(store_settings),
        social_providers=create_social_providers(load_settings(SocialSettings)),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        media_storage=S3MediaStorage(load_settings(S3Settings)),
        job_processors=create_job_processors(),
    )


def create_production_app() -> FastAPI:
    return create_app(load_settings(Settings), create_production_services())


def create_production_worker() -> Celery:
    return create_worker(load_settings(Settings), create_production_services())
