"""The real processors. Each imports its libraries on first use, in a worker's pool process."""

from collections.abc import Mapping
from pkgutil import resolve_name
from typing import Any, cast

from pydantic import BaseModel

from roomwright.jobs.handler import JobContext, JobProcessor
from roomwright.jobs.schemas import JobKind

PROCESSOR_NAMES: Mapping[JobKind, str] = {
    JobKind.PHOTO_PLAN: "roomwright.photo_plan.processor:process_photo_plan",
    JobKind.PHOTO_3D: "roomwright.photo_3d.processor:process_object",
    JobKind.RENDER: "roomwright.rendering.processor:process_render",
}


def create_lazy_processor(name: str) -> JobProcessor:
    def process_job(context: JobContext, payload: Any) -> BaseModel:
        return cast(JobProcessor, resolve_name(name))(context, payload)

    return process_job


def create_job_processors() -> dict[JobKind, JobProcessor]:
    return {kind: create_lazy_processor(name) for kind, name in PROCESSOR_NAMES.items()}
