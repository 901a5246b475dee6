"""Samples augmented crops from generated pages."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.segmentation import WORKING_PIXELS_PER_METER

CROP_SIZE_PX = 224
BATCH_SIZE = 8


@dataclass(frozen=True)
class Batch:
    """Each array is of shape (batch size, height, width, channel count)."""

    inputs: NDArray[np.float32]
    labels: NDArray[np.float32]
    log_scales: NDArray[np.float32]


def sample_crop(random: np.random.Generator, page_path: Path) -> NDArray[np.uint8]:
    """Return 3 channels of ink density followed by 3 of labels."""
    layers = [np.asarray(cv2.imread(page_path.with_suffix(suffix))) for suffix in (".jpg", ".png")]
    slices = []
    for size in layers[0].shape[:2]:
        start = random.integers(max(size - CROP_SIZE_PX, 0) + 1)
        slices.append(slice(start, start + CROP_SIZE_PX))
    image, labels = (layer[tuple(slices)] for layer in layers)
    crop = np.zeros((CROP_SIZE_PX, CROP_SIZE_PX, 6), np.uint8)
    crop[: len(image), : image.shape[1]] = np.dstack([image[..., random.permutation(3)], labels])
    return np.rot90(crop if random.integers(2) else crop[::-1], int(random.integers(4)))


def sample_batch(page_paths: list[Path], seed: int, step: int) -> Batch:
    """Return the same batch for the same `seed` and `step`."""
    random = np.random.default_rng((seed, step))
    paths = [page_paths[index] for index in random.integers(len(page_paths), size=BATCH_SIZE)]
    crops = np.stack([sample_crop(random, path) for path in paths])
    scales = np.array([json.loads(path.read_text())["pixels_per_meter"] for path in paths])
    log_scales = np.log(scales / WORKING_PIXELS_PER_METER).astype(np.float32).reshape(-1, 1, 1, 1)
    gains = random.uniform(0.7, 1.15, (BATCH_SIZE, 1, 1, 1)).astype(np.float32)
    return Batch(
        np.asarray(crops[..., :3] * (gains / 255), np.float32),
        crops[..., 3:] * np.float32(1 / 255),
        log_scales,
    )
