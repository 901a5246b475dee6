"""The outside dependencies that an entry point passes to `create_app` and `create_worker`."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from roomwright.accounts.social.providers import SocialProvider, SocialProviderName
from roomwright.billing.verification import AppStoreVerifier, PlayVerifier
from roomwright.jobs.handler import JobProcessor
from roomwright.jobs.schemas import JobKind
from roomwright.mail.mailer import Mailer
from roomwright.media.storage import MediaStorage


@dataclass(frozen=True, kw_only=True)
class Services:
    # None for a store that is not configured.
    app_store_verifier: AppStoreVerifier | None = None
    play_verifier: PlayVerifier | None = None
    # A provider that is not configured has no entry.
    social_providers: Mapping[SocialProviderName, SocialProvider]
    mailer: Mailer
    media_storage: MediaStorage
    # Used only by workers.
    job_processors: Mapping[JobKind, JobProcessor] = field(default_factory=dict)
