"""Runs the network at the scale that it was trained on."""

import math
from functools import cache
from pathlib import Path
from threading import Lock

import cv2
import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.normalization import normalize_image

NETWORK_PATH = Path(__file__).with_name("plan_network.onnx")
NETWORK_STRIDE_PX = 32
WALL_CHANNEL, DOOR_CHANNEL, WINDOW_CHANNEL = range(3)

# Every length in pixels in the vectoriser assumes this scale.
WORKING_PIXELS_PER_METER = 38
DOOR_WIDTH_PX = 0.8 * WORKING_PIXELS_PER_METER
# The image's long side in the first pass, which only estimates the scale.
SURVEY_SIZE_PX = 544
# The estimate understates a large error, so the survey is repeated at the corrected scale.
SURVEY_COUNT = 2
MAX_SCALE_ERROR = 0.12
ZOOM_RANGE = (0.5, 2)
MAX_SOURCE_SIZE_PX = 2048
MAX_WORKING_AREA_PX = 1_000_000
# The (relative scale, quarter turns) of each view. Their errors differ, so their mean is better.
VIEWS = ((1.0, 1), (1.25, 2), (0.8, 3), (1.1, 0))
# Views past this total area are skipped, which bounds the time.
MAX_TOTAL_VIEW_AREA_PX = 2_000_000

# Of shape (height, width, 3): the probability of wall (openings included), door and window.
Probabilities = NDArray[np.float32]

# A network holds its input and buffers, so only one thread may run it at a time.
network_lock = Lock()


@cache
def load_network() -> cv2.dnn.Net:
    return cv2.dnn.readNetFromONNX(str(NETWORK_PATH))


def resize_image(image: NDArray[np.uint8], scale: float) -> NDArray[np.uint8]:
    height, width = (max(round(size * scale), 1) for size in image.shape[:2])
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def run_network(ink: NDArray[np.uint8]) -> tuple[Probabilities, float]:
    """Return the probabilities, and the factor that would bring `ink` to the working scale."""
    height, width = ink.shape[:2]
    padding = [(0, -size % NETWORK_STRIDE_PX) for size in (height, width)]
    blob = cv2.dnn.blobFromImage(np.pad(ink, [*padding, (0, 0)]), 1 / 255)
    with network_lock:
        network = load_network()
        network.setInput(blob)
        logits, log_scales = network.forward(["logits", "log_scale"])
    padded = np.asarray(0.5 + 0.5 * np.tanh(cv2.merge(list(logits[0])) / 2), np.float32)
    wall_coverage = cv2.resize(
        padded[..., WALL_CHANNEL] ** 2, log_scales.shape[:1:-1], interpolation=cv2.INTER_AREA
    )
    log_scale = (log_scales[0, 0] * wall_coverage).sum() / (wall_coverage.sum() + 1)
    return padded[:height, :width], math.exp(-log_scale)


def estimate_scale(image: NDArray[np.uint8]) -> float:
    """Return the factor that brings the plan in `image` to the working scale."""
    height, width = image.shape[:2]
    scale: float = SURVEY_SIZE_PX / max(height, width)
    max_scale = math.sqrt(MAX_WORKING_AREA_PX / (height * width))
    for _ in range(SURVEY_COUNT):
        _, zoom = run_network(normalize_image(resize_image(image, scale)))
        scale = min(scale * float(np.clip(zoom, *ZOOM_RANGE)), max_scale)
        if abs(math.log(zoom)) < MAX_SCALE_ERROR:
            break
    return scale


def segment_image(image: NDArray[np.uint8]) -> Probabilities:
    """Return the probabilities for the whole of `image`, resized to the working scale."""
    image = resize_image(image, min(MAX_SOURCE_SIZE_PX / max(image.shape), 1))
    height, width = image.shape[:2]
    scale = estimate_scale(image)
    size = max(round(width * scale), 1), max(round(height * scale), 1)

    views, total_area = [], 0.0
    for relative_scale, turn_count in VIEWS:
        area = size[0] * size[1] * relative_scale**2
        if total_area + area <= MAX_TOTAL_VIEW_AREA_PX:
            total_area += area
            ink = normalize_image(resize_image(image, scale * relative_scale))
            view, _ = run_network(np.rot90(ink, turn_count))
            views.append(cv2.resize(np.rot90(view, -turn_count), size))
    return np.asarray(sum(views) / len(views), np.float32)
