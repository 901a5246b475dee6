"""Detects the plan in an image file, for the `detect-plan` command."""

from pathlib import Path

import numpy as np

from roomwright.media.images import ERROR_BY_REASON
from roomwright.media.transcoder import MAX_SIDE_PX, ImageRefusedError, decode_image
from roomwright.photo_plan.detection.detector import detect_plan
from roomwright.photo_plan.detection.schemas import DetectedPlan


class UnreadableImageError(Exception):
    pass


def detect_plan_in_file(path: Path) -> DetectedPlan:
    """Return the plan in the pixels of the upright image at its full size."""
    try:
        image = decode_image(path.read_bytes(), MAX_SIDE_PX)
    except ImageRefusedError as refusal:
        _, message = ERROR_BY_REASON[refusal.reason]
        raise UnreadableImageError(f"{path}: {message}") from refusal
    return detect_plan(np.asarray(image))
