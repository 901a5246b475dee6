"""The interface through which a feature adds a kind of job."""

from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, ClassVar, Generic, Protocol, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session

from roomwright.billing.tiers import Capabilities
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobErrorCode, JobQueue
from roomwright.media.schemas import MediaPurpose
from roomwright.media.storage import MediaStorage
from roomwright.settings import Settings

InputT = TypeVar("InputT", bound=BaseModel)
PayloadT = TypeVar("PayloadT", bound=BaseModel)
ResultT = TypeVar("ResultT", bound=BaseModel)


class JobError(Exception):
    """Raised by a processor to fail its job with `code`. The credit is refunded."""

    def __init__(self, code: JobErrorCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True, kw_only=True)
class JobAdmission:
    """The transaction that creates `job`. It holds the account lock, and `job` is flushed."""

    session: Session
    job: AiJob
    capabilities: Capabilities
    settings: Settings


class JobContext(Protocol):
    """What a processor can do. Reporting raises once the job has ended, which stops the work."""

    job_id: UUID
    user_id: UUID
    settings: Settings
    storage: MediaStorage

    def open_session(self) -> Session:
        """Return a session to use in a short `with` block."""

    def report_stage(self, stage: StrEnum, progress: float) -> None:
        """`progress` is the completed fraction of the whole job."""

    def publish_preview(self, content: bytes, content_type: str) -> None:
        """Replace the picture that the job's owner sees until the job ends."""

    def read_photo(self, key: str) -> bytes:
        """Return a photo that the job's owner uploaded, as an upright JPEG."""

    def store_file(
        self, purpose: MediaPurpose, content: bytes, content_type: str, plan_id: UUID | None = None
    ) -> str:
        """Return the key of a new file of the job's owner. It is kept only if the job succeeds."""


# Takes the handler's payload and returns its result.
JobProcessor = Callable[[JobContext, Any], BaseModel]


class JobHandler(ABC, Generic[InputT, PayloadT, ResultT]):
    """The database side of one kind of job. Its processor is passed separately in `Services`."""

    queue: ClassVar[JobQueue]
    payload_type: type[PayloadT]

    @abstractmethod
    def admit_job(self, admission: JobAdmission, job_input: InputT) -> PayloadT:
        """Return the processor's input, or raise `ApiError` to refuse the job at no cost."""

    def record_result(self, session: Session, job: AiJob, result: ResultT) -> None:
        """Write the feature's own rows, in the transaction that marks `job` as done."""
