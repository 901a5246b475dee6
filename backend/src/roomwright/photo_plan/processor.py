"""Turns a photo of a floor plan into walls and openings. Only a worker imports this module."""

from collections.abc import Callable
from io import BytesIO

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from roomwright.jobs.handler import JobContext, JobError
from roomwright.jobs.schemas import JobErrorCode, JobKind
from roomwright.media.images import PHOTO_ENCODING, encode_image
from roomwright.media.schemas import MediaPurpose
from roomwright.photo_plan.detection.detector import detect_plan
from roomwright.photo_plan.detection.schemas import DetectedPlan
from roomwright.photo_plan.perspective import Rectification, compute_rectification
from roomwright.photo_plan.scale import scale_plan
from roomwright.photo_plan.schemas import (
    PhotoPlanInput,
    PhotoPlanResult,
    PhotoPlanStage,
    TracingImage,
)
from roomwright.photo_plan.squaring import square_plan

# OpenCV's coordinates start at the centre of the first pixel.
CENTER_TO_CORNER = np.array([[1, 0, 0.5], [0, 1, 0.5], [0, 0, 1]])


def process_photo_plan(
    context: JobContext,
    payload: PhotoPlanInput,
    detect: Callable[[NDArray[np.uint8]], DetectedPlan] = detect_plan,
) -> PhotoPlanResult:
    context.report_stage(PhotoPlanStage.RECTIFYING, 0.1)
    photo = Image.open(BytesIO(context.read_photo(payload.photo_key)))
    rectification = compute_rectification(payload, photo.size)

    context.report_stage(PhotoPlanStage.DETECTING, 0.3)
    plan = detect(rectify_photo(np.asarray(photo), rectification))
    if not plan.walls:
        raise JobError(JobErrorCode.NO_PLAN_FOUND)

    context.report_stage(PhotoPlanStage.SCALING, 0.85)
    plan, rectification = square_plan(plan, rectification)
    picture = rectify_photo(np.asarray(photo), rectification)
    walls, openings, cm_per_px = scale_plan(plan, rectification, payload.marked_wall.length_cm)
    tracing_key = context.store_file(
        MediaPurpose.TRACING,
        encode_image(Image.fromarray(picture), PHOTO_ENCODING).content,
        PHOTO_ENCODING.content_type,
        plan_id=context.job_id,
    )
    return PhotoPlanResult(
        kind=JobKind.PHOTO_PLAN,
        walls=walls,
        openings=openings,
        tracing=TracingImage(
            key=tracing_key,
            width_cm=rectification.width_px * cm_per_px,
            height_cm=rectification.height_px * cm_per_px,
        ),
    )


def rectify_photo(photo: NDArray[np.uint8], rectification: Rectification) -> NDArray[np.uint8]:
    picture = cv2.warpPerspective(
        photo,
        np.linalg.inv(CENTER_TO_CORNER) @ rectification.homography @ CENTER_TO_CORNER,
        (rectification.width_px, rectification.height_px),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return np.asarray(picture, dtype=np.uint8)
