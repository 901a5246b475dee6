"""Degrades a clean page as a pen, a printer, a scanner, a screen or a camera would."""

import cv2
import numpy as np
from numpy.typing import NDArray

from training.generator.sampling import WHITE, Sampler

Image = NDArray[np.uint8]
FloatImage = NDArray[np.float32]


def distort_geometry(
    sampler: Sampler, image: Image, labels: Image, is_sketch: bool
) -> tuple[Image, Image]:
    """Apply rotation, perspective and an unsteady hand to `image` and `labels` alike."""
    if not is_sketch and sampler.is_chosen(0.35):
        return image, labels
    height, width = labels.shape[:2]
    degrees = sampler.uniform(-45, 45) if sampler.is_chosen(0.16) else sampler.gauss(0, 1)
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    jitter = sampler.sample_noise(4, 2) * sampler.uniform(0, 0.025) * min(width, height)
    moved = cv2.transform(corners[None], rotation)[0] + jitter
    grid = np.dstack(np.meshgrid(np.arange(width), np.arange(height))).astype(np.float32)
    source = cv2.perspectiveTransform(grid, cv2.getPerspectiveTransform(corners, moved))
    for period_px, amplitude_px in ((170, 4), (28, 0.8)) if is_sketch else ():
        fields = [sampler.sample_field(height, width, period_px) for _ in range(2)]
        source += np.dstack(fields) * sampler.sample_log_uniform(0.06, 1) * amplitude_px
    border = sampler.sample_color((0, 0.6), (0, 0.8)) if sampler.is_chosen(0.2) else WHITE
    source_x, source_y = cv2.split(source)
    warped = cv2.remap(image, source_x, source_y, cv2.INTER_CUBIC, borderValue=border)
    warped_labels = cv2.remap(labels, source_x, source_y, cv2.INTER_LINEAR)
    return np.asarray(warped, np.uint8), np.asarray(warped_labels, np.uint8)


def degrade_ink(sampler: Sampler, image: FloatImage, is_sketch: bool) -> FloatImage:
    height, width = image.shape[:2]
    ink = 255 - image
    if is_sketch or sampler.is_chosen(0.25):
        pressure = sampler.sample_field(height, width, sampler.sample_log_uniform(2, 60))
        ink *= np.clip(0.85 + sampler.uniform(0.05, 0.22) * pressure, 0.25, 1)[..., None]
    if sampler.is_chosen(0.15):
        # A photocopy thickens and darkens thin lines.
        ink = np.minimum(cv2.GaussianBlur(ink, (0, 0), 0.6) * sampler.uniform(1.2, 2), 255)
    elif sampler.is_chosen(0.25):
        ink *= sampler.uniform(0.3, 0.9)
    if sampler.is_chosen(0.12):
        specks = sampler.sample_field(height, width, 2) > sampler.uniform(2.4, 3.2)
        ink[specks] = sampler.uniform(80, 230)
    return 255 - ink


def apply_lighting(sampler: Sampler, image: FloatImage) -> FloatImage:
    height, width = image.shape[:2]
    tint = np.array(sampler.sample_color((0, 0.22), (0.6, 1)), np.float32) / 255
    light = 0.85 + sampler.uniform(0.02, 0.13) * sampler.sample_field(height, width, 300)
    if sampler.is_chosen(0.25):
        # The edge of a shadow or a fold.
        edge = sampler.sample_field(height, width, 400) * sampler.sample_log_uniform(3, 60)
        light *= 1 - sampler.uniform(0.1, 0.4) * np.clip(edge, 0, 1)
    if sampler.is_chosen(0.15):
        # Moire from a screen.
        phase = np.add.outer(*(np.arange(n) * sampler.uniform(-1, 1) for n in (height, width)))
        light *= 1 + sampler.uniform(0.01, 0.06) * np.sin(phase)
    flare = sampler.uniform(0, 45)
    image = (flare + image * (1 - flare / 255)) * light[..., None] * tint
    if sampler.is_chosen(0.1):
        glare = np.clip(sampler.sample_field(height, width, 150) - 0.8, 0, 1)[..., None]
        image += (255 - image) * glare * sampler.uniform(0.1, 0.5)
    return np.asarray(image, np.float32)


def degrade_image(sampler: Sampler, page: Image, is_sketch: bool) -> Image:
    height, width = page.shape[:2]
    image = degrade_ink(sampler, page.astype(np.float32), is_sketch)
    if sampler.is_chosen(0.03):
        ground = np.array(sampler.choice(((20, 60, 140), (25, 28, 32))), np.float32)
        image = np.asarray(ground + (255 - image) * (1 - ground / 255), np.float32)
    is_photo = sampler.is_chosen(0.8 if is_sketch else 0.5)
    if is_photo:
        image = apply_lighting(sampler, image)
    if sampler.is_chosen(0.5):
        image = np.asarray(cv2.GaussianBlur(image, (0, 0), sampler.uniform(0.35, 1)), np.float32)
    # Noise and compression act at the source's resolution, which may be below the network's.
    scale = sampler.uniform(0.55, 1) if sampler.is_chosen(0.35) else 1
    resized = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    source = np.asarray(resized, np.float32)
    if is_photo:
        source += sampler.uniform(0.5, 5) * sampler.sample_noise(*source.shape[:2], 1)
    parameters = (cv2.IMWRITE_JPEG_QUALITY, sampler.randint(45, 98))
    _, encoded = cv2.imencode(".jpg", source.clip(0, 255).astype(np.uint8), parameters)
    decoded = np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))
    return np.asarray(cv2.resize(decoded, (width, height), interpolation=cv2.INTER_CUBIC), np.uint8)
