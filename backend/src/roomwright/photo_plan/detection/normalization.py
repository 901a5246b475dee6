"""Prepares an image for the network. Training and detection share this code."""

import cv2
import numpy as np
from numpy.typing import NDArray

# The illumination is estimated on a square thumbnail with this side.
THUMBNAIL_SIZE_PX = 64
ILLUMINATION_KERNEL_SIZE_PX = 15
# Bounds the gain, so that the sensor noise of a blank page is not amplified to the level of ink.
MIN_INK_CONTRAST = 0.18
MIN_ILLUMINATION_RATIO = 0.45


def has_dark_background(image: NDArray[np.uint8]) -> bool:
    """Whether `image` has light lines on a dark ground, as a blueprint or a CAD screen does."""
    gray = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    contrast = gray.astype(np.float32) - cv2.medianBlur(gray, 31)
    darkest, lightest = np.percentile(contrast[::2, ::2], (1, 99))
    return bool(np.median(gray[::4, ::4]) < 128 and lightest > -2 * darkest)


def normalize_image(image: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Return the RGB ink density of `image`: 0 for paper under any light, 255 for full ink."""
    if has_dark_background(image):
        image = 255 - image
    height, width = image.shape[:2]
    thumbnail = cv2.resize(image, (THUMBNAIL_SIZE_PX,) * 2, interpolation=cv2.INTER_AREA)
    kernel = np.ones((ILLUMINATION_KERNEL_SIZE_PX,) * 2, np.uint8)
    paper = cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, kernel).astype(np.float32)
    paper = np.maximum(paper, MIN_ILLUMINATION_RATIO * paper.max() + 1)
    illumination = cv2.resize(cv2.GaussianBlur(paper, (0, 0), 1.5), (width, height))
    ink = 1 - image / illumination.astype(np.float32)
    contrast = max(float(np.percentile(ink[::2, ::2], 99.7)), MIN_INK_CONTRAST)
    return np.asarray(np.clip(ink * (255 / contrast), 0, 255), np.uint8)
