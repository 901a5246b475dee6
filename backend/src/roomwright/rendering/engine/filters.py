"""OpenCV's filters, typed for the float images that they take and return here."""

from typing import cast

import cv2

from roomwright.catalog.modeling import FloatArray


def blur_image(image: FloatArray, sigma_px: float) -> FloatArray:
    return cast(FloatArray, cv2.GaussianBlur(image, (0, 0), sigma_px))


def resize_image(image: FloatArray, width: int, height: int, interpolation: int) -> FloatArray:
    return cast(FloatArray, cv2.resize(image, (width, height), interpolation=interpolation))
