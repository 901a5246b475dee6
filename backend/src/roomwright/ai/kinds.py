"""The registry of the kinds of job."""

from collections.abc import Mapping
from typing import Annotated, Any

from pydantic import Field

from roomwright.jobs.handler import JobHandler
from roomwright.jobs.schemas import JobKind
from roomwright.photo_plan.handler import PhotoPlanHandler
from roomwright.photo_plan.schemas import PhotoPlanJobRequest, PhotoPlanResult, PhotoPlanStage
from roomwright.rendering.handler import RenderHandler
from roomwright.rendering.schemas import RenderJobRequest, RenderResult, RenderStage

JobRequest = Annotated[PhotoPlanJobRequest | RenderJobRequest, Field(discriminator="kind")]
JobResult = Annotated[PhotoPlanResult | RenderResult, Field(discriminator="kind")]
JobStage = PhotoPlanStage | RenderStage

HANDLERS: Mapping[JobKind, JobHandler[Any, Any, Any]] = {
    JobKind.PHOTO_PLAN: PhotoPlanHandler(),
    JobKind.RENDER: RenderHandler(),
}
