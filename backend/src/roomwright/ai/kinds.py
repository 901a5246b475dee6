"""The registry of the kinds of job."""

from collections.abc import Mapping
from typing import Annotated, Any

from pydantic import Field

from roomwright.jobs.handler import JobHandler
from roomwright.jobs.schemas import JobKind
from roomwright.photo_3d.handler import ObjectHandler
from roomwright.photo_3d.reconstruction.schemas import ReconstructionStage
from roomwright.photo_3d.schemas import ObjectJobRequest, ObjectResult
from roomwright.photo_plan.handler import PhotoPlanHandler
from roomwright.photo_plan.schemas import PhotoPlanJobRequest, PhotoPlanResult, PhotoPlanStage
from roomwright.rendering.handler import RenderHandler
from roomwright.rendering.schemas import RenderJobRequest, RenderResult, RenderStage

JobRequest = Annotated[
    PhotoPlanJobRequest | ObjectJobRequest | RenderJobRequest, Field(discriminator="kind")
]
JobResult = Annotated[PhotoPlanResult | ObjectResult | RenderResult, Field(discriminator="kind")]
JobStage = PhotoPlanStage | ReconstructionStage | RenderStage

HANDLERS: Mapping[JobKind, JobHandler[Any, Any, Any]] = {
    JobKind.PHOTO_PLAN: PhotoPlanHandler(),
    JobKind.PHOTO_3D: ObjectHandler(),
    JobKind.RENDER: RenderHandler(),
}
