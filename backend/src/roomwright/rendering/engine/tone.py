"""Develops traced light into a photograph: exposure, white balance and a filmic curve."""

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.materials import encode_srgb
from roomwright.rendering.engine.filters import blur_image, resize_image
from roomwright.rendering.engine.lighting import LIGHTINGS, get_luminance
from roomwright.rendering.style import RenderStyle

_STOPS_PER_BRIGHTNESS_STEP = 0.4
_TINT_PER_WARMTH_STEP = np.array((1.085, 1, 0.85))
# Dark surfaces tell little about the light, since their gloss outweighs their colour.
_MIN_METERED_ALBEDO = 0.03
_MIN_ALBEDO = 0.012
# Keeps a dark garden from being exposed as if by day.
_MIN_LEVEL = 0.13
# The most that white balance takes out of each channel. Moonlight stays blue.
_CAST_RANGE = ((0.85, 0.85, 0.35), (1.6, 1.1, 1.2))
_METERED_PERCENTILE = 55
_METERING_WIDTH = 160
# How far the exposure lifts a dark room. At 1 its average would match that of a white one.
_DARK_ROOM_LIFT = 0.28
_TYPICAL_ALBEDO = 0.55
# The share of the large differences in illumination that is evened out.
_LOCAL_COMPRESSION = 0.15
# Illumination more than this many stops over the metered level, such as sunlight, is held back.
_HIGHLIGHT_STOPS = 1.2
_HIGHLIGHT_COMPRESSION = 0.42
_SHOULDER_START = 0.55
_CONTRAST = 1.14
_MIDDLE_GRAY = 0.25
_BLOOM_STRENGTH = 0.035
_VIGNETTE_STRENGTH = 0.1
_SHARPENING = 0.45


def _blur(image: FloatArray, radius_ratio: float) -> FloatArray:
    """Blur by a share of the image's width, at a low resolution."""
    height, width = image.shape[:2]
    small = resize_image(
        image, _METERING_WIDTH, _METERING_WIDTH * height // width + 1, cv2.INTER_AREA
    )
    blurred = blur_image(small, radius_ratio * _METERING_WIDTH)
    return resize_image(blurred, width, height, cv2.INTER_LINEAR)


def expose_radiance(
    radiance: FloatArray, albedo: FloatArray, subject: NDArray[np.bool_], style: RenderStyle
) -> FloatArray:
    """Meter the light that falls on the subject, so that a green wall is not balanced to grey."""
    is_lit = albedo.max(axis=-1) > _MIN_METERED_ALBEDO
    is_metered = is_lit & subject
    if not is_metered.any():
        return radiance
    illumination = radiance / np.maximum(albedo, _MIN_ALBEDO) + 1e-6
    step = max(1, int(is_metered.sum()) // _METERING_WIDTH**2)
    samples, sample_albedo = illumination[is_metered][::step], albedo[is_metered][::step]
    levels = get_luminance(samples)
    level = max(float(np.percentile(levels, _METERED_PERCENTILE)), _MIN_LEVEL)
    cast = np.median(samples / levels[:, None], axis=0).clip(*_CAST_RANGE)

    warmth_tint = _TINT_PER_WARMTH_STEP**style.warmth
    white = LIGHTINGS[style.time_of_day].white * warmth_tint / get_luminance(warmth_tint)
    white *= 2 ** (_STOPS_PER_BRIGHTNESS_STEP * style.brightness)
    white *= (_TYPICAL_ALBEDO / get_luminance(sample_albedo).mean()) ** _DARK_ROOM_LIFT

    stops = np.log2(get_luminance(illumination) / level).clip(-3, 5) * is_lit
    excess_stops = np.maximum(cv2.medianBlur(stops.astype(np.float32), 3) - _HIGHLIGHT_STOPS, 0)
    local_gain = 2 ** -(
        _LOCAL_COMPRESSION * _blur(stops - excess_stops, 0.05)
        + _HIGHLIGHT_COMPRESSION * excess_stops
    )
    return np.asarray(radiance * local_gain[..., None] * (white / (level * cast)), np.float32)


def _apply_filmic_curve(color: FloatArray) -> FloatArray:
    """Add contrast about middle grey, then roll highlights off toward white with their hue kept."""
    color = color * (get_luminance(color)[..., None] / _MIDDLE_GRAY) ** (_CONTRAST - 1)
    peak = np.maximum(color.max(axis=-1, keepdims=True), 1e-6)
    excess, headroom = np.maximum(peak - _SHOULDER_START, 0), 1 - _SHOULDER_START
    new_peak = peak - excess + headroom * excess / (excess + headroom)
    whiteness = 1 - 1 / (1 + 0.16 * (peak - new_peak))
    return np.asarray(new_peak * (color / peak * (1 - whiteness) + whiteness))


def develop_image(exposed: FloatArray) -> Image.Image:
    height, width = exposed.shape[:2]
    color = exposed + _BLOOM_STRENGTH * _blur((exposed - 1).clip(0, 6), 0.012)
    y, x = np.ogrid[-1 : 1 : height * 1j, -1 : 1 : width * 1j]
    color *= (1 - _VIGNETTE_STRENGTH * (0.7 * x * x + 0.3 * y * y))[..., None]
    pixels = encode_srgb(_apply_filmic_curve(color.clip(0, None)))
    softened = blur_image(pixels, 0.55)
    pixels = softened + _SHARPENING * (softened - blur_image(softened, 1.3))
    # Dither keeps a plain wall's gradient from banding.
    dither = np.random.default_rng(0).random((height, width, 1), dtype=np.float32)
    return Image.fromarray((pixels * 255 + dither).clip(0, 255).astype(np.uint8))
