"""The registry of the kinds of job."""

from collections.abc import Mapping
from typing import Any

from roomwright.jobs.handler import JobHandler
from roomwright.jobs.schemas import JobKind
from roomwright.photo_plan.handler import PhotoPlanHandler
from roomwright.photo_plan.schemas import PhotoPlanJobRequest, PhotoPlanResult, PhotoPlanStage

JobRequest = PhotoPlanJobRequest
JobResult = PhotoPlanResult
JobStage = PhotoPlanStage

HANDLERS: Mapping[JobKind, JobHandler[Any, Any, Any]] = {
    JobKind.PHOTO_PLAN: PhotoPlanHandler(),
}
