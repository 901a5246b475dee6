"""Runs one job in a worker."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Engine
from sqlmodel import Session

from roomwright.database import create_session
from roomwright.jobs import lifecycle
from roomwright.jobs.handler import JobError, JobHandler
from roomwright.jobs.models import AiJob
from roomwright.jobs.schemas import JobErrorCode, JobKind
from roomwright.media.schemas import MediaPurpose
from roomwright.media.service import (
    add_media,
    discard_media,
    read_media,
    require_own_media,
    retain_media,
)
from roomwright.media.storage import MediaStorage
from roomwright.services import Services
from roomwright.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(kw_only=True)
class WorkerJobContext:
    """Implements `JobContext`. It holds no connection between calls."""

    job_id: UUID
    user_id: UUID
    settings: Settings
    storage: MediaStorage
    engine: Engine
    stored_keys: list[str] = field(default_factory=list)
    # A replaced preview lasts until the job ends, since the app may be loading it.
    preview_keys: list[str] = field(default_factory=list)

    def open_session(self) -> Session:
        return create_session(self.engine)

    def report_stage(self, stage: StrEnum, progress: float) -> None:
        self._update_job(stage=stage.value, progress=progress)

    def publish_preview(self, content: bytes, content_type: str) -> None:
        key = self._write_file(MediaPurpose.PREVIEW, content, content_type, None)
        self.preview_keys.append(key)
        self._update_job(preview_key=key)

    def read_photo(self, key: str) -> bytes:
        return self.read_file(key, MediaPurpose.PHOTO)

    def read_file(self, key: str, purpose: MediaPurpose) -> bytes:
        with self.open_session() as session:
            media = require_own_media(session, self.user_id, key, purpose)
        return read_media(self.storage, media)

    def store_file(
        self, purpose: MediaPurpose, content: bytes, content_type: str, plan_id: UUID | None = None
    ) -> str:
        key = self._write_file(purpose, content, content_type, plan_id)
        self.stored_keys.append(key)
        return key

    def _write_file(
        self, purpose: MediaPurpose, content: bytes, content_type: str, plan_id: UUID | None
    ) -> str:
        with self.open_session() as session:
            media = add_media(session, self.user_id, purpose, content_type, plan_id=plan_id)
            session.commit()
        self.storage.write_object(media.object_key, content, content_type)
        return media.key

    def _update_job(self, **values: Any) -> None:
        with self.open_session() as session:
            if lifecycle.update_running_job(session, self.job_id, **values) is None:
                raise JobError(JobErrorCode.TIMED_OUT)
            session.commit()


@dataclass(frozen=True, kw_only=True)
class JobRunner:
    engine: Engine
    settings: Settings
    services: Services
    handlers: Mapping[JobKind, JobHandler[Any, Any, Any]]

    def run_job(self, job_id: UUID) -> None:
        """Process the job, unless it has been started before or is overdue."""
        with create_session(self.engine) as session:
            job = lifecycle.start_job(session, job_id)
            session.commit()
        if job is None:
            return
        context = WorkerJobContext(
            job_id=job.id,
            user_id=job.user_id,
            settings=self.settings,
            storage=self.services.media_storage,
            engine=self.engine,
        )
        try:
            payload_json = context.read_file(job.payload_key, MediaPurpose.JOB_INPUT)
            payload = self.handlers[job.kind].payload_type.model_validate_json(payload_json)
            result = self.services.job_processors[job.kind](context, payload)
            self._record_result(context, job, result)
        except JobError as error:
            self._record_failure(context, job, error.code)
        except Exception:
            logger.exception("Job %s failed.", job_id)
            self._record_failure(context, job, JobErrorCode.PROCESSING_FAILED)

    def _record_result(self, context: WorkerJobContext, job: AiJob, result: BaseModel) -> None:
        with create_session(self.engine) as session:
            done_job = lifecycle.complete_job(session, job, result)
            if done_job is None:
                raise JobError(JobErrorCode.TIMED_OUT)
            retain_media(session, context.stored_keys)
            discard_media(session, context.preview_keys)
            self.handlers[job.kind].record_result(session, done_job, result)
            session.commit()

    def _record_failure(self, context: WorkerJobContext, job: AiJob, code: JobErrorCode) -> None:
        with create_session(self.engine) as session:
            lifecycle.fail_job(session, job, code)
            discard_media(session, context.stored_keys + context.preview_keys)
            session.commit()
