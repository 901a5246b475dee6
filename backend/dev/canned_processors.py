"""Stand-ins for the AI processors: a fixed result, or a failure, after a delay."""

import time
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps
from pydantic import BaseModel

from roomwright.jobs.handler import JobContext, JobError, JobProcessor
from roomwright.jobs.schemas import JobErrorCode, JobKind
from roomwright.media.schemas import MediaPurpose
from roomwright.photo_3d.schemas import ObjectInput
from roomwright.photo_plan.detection.schemas import DetectedOpening, DetectedPlan, DetectedWall
from roomwright.photo_plan.schemas import PhotoPlanInput
from roomwright.rendering.pictures import CONTENT_TYPE, encode_picture
from roomwright.rendering.schemas import RenderPayload, RenderResult, RenderStage

CANNED_RENDERING_PATH = Path(__file__).parents[2] / "frontend/assets/styles/scandinavian.webp"
# Two rooms, as fractions of the picture's width and height.
CANNED_WALLS = (
    (0.1, 0.1, 0.6, 0.1),
    (0.6, 0.1, 0.9, 0.1),
    (0.9, 0.1, 0.9, 0.9),
    (0.9, 0.9, 0.6, 0.9),
    (0.6, 0.9, 0.1, 0.9),
    (0.1, 0.9, 0.1, 0.1),
    (0.6, 0.1, 0.6, 0.9),
)


class ProcessorMode(StrEnum):
    REAL = "real"
    CANNED = "canned"
    FAILING = "failing"


def detect_canned_plan(picture: NDArray[np.uint8]) -> DetectedPlan:
    height, width = picture.shape[:2]
    walls = [
        DetectedWall(
            x1=x1 * width, y1=y1 * height, x2=x2 * width, y2=y2 * height, thickness_px=width / 50
        )
        for x1, y1, x2, y2 in CANNED_WALLS
    ]
    openings = [
        DetectedOpening(type="door", x=0.6 * width, y=0.5 * height, width_px=0.15 * height),
        DetectedOpening(type="window", x=0.35 * width, y=0.1 * height, width_px=0.2 * width),
    ]
    return DetectedPlan(walls=walls, openings=openings)


def process_canned_plan(context: JobContext, payload: PhotoPlanInput) -> BaseModel:
    # Imported here because it loads OpenCV, which an idle worker does not need.
    from roomwright.photo_plan.processor import process_photo_plan

    return process_photo_plan(context, payload, detect_canned_plan)


def process_canned_object(context: JobContext, payload: ObjectInput) -> BaseModel:
    # Imported here because they load OpenCV.
    from dev.canned_object import reconstruct_canned_object
    from roomwright.photo_3d.processor import process_object

    return process_object(context, payload, reconstruct_canned_object)


def process_canned_render(context: JobContext, payload: RenderPayload) -> RenderResult:
    context.report_stage(RenderStage.RENDERING, 0.5)
    with Image.open(CANNED_RENDERING_PATH) as card:
        image = ImageOps.fit(card.convert("RGB"), (640, 360))
    image_key = context.store_file(
        MediaPurpose.RENDERING, encode_picture(image, has_footer=False), CONTENT_TYPE
    )
    return RenderResult(kind=JobKind.RENDER, image_key=image_key)


CANNED_PROCESSORS: Mapping[JobKind, JobProcessor] = {
    JobKind.PHOTO_PLAN: process_canned_plan,
    JobKind.PHOTO_3D: process_canned_object,
    JobKind.RENDER: process_canned_render,
}


def create_canned_processors(
    *, delay_seconds: float, is_failing: bool = False
) -> dict[JobKind, JobProcessor]:
    def add_delay(processor: JobProcessor) -> JobProcessor:
        def process_job(context: JobContext, payload: Any) -> BaseModel:
            time.sleep(delay_seconds)
            if is_failing:
                raise JobError(JobErrorCode.PROCESSING_FAILED)
            return processor(context, payload)

        return process_job

    return {kind: add_delay(processor) for kind, processor in CANNED_PROCESSORS.items()}
