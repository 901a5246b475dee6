"""What the camera sees where its rays leave the plan.

It is laid in after exposure, as a photographer blends in a second frame for the windows.
"""

from functools import cache

import numpy as np
from scipy.ndimage import map_coordinates

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.materials import decode_color
from roomwright.rendering.engine import garden
from roomwright.rendering.engine.lighting import LAMP_COLOR, Lighting
from roomwright.rendering.engine.patterns.pattern import Canvas, smooth_step

# The view is brighter than the room, but keeps its detail.
_SKY_GAIN = 1.45
_GARDEN_GAIN = 1.9
_LIT_WINDOW_RADIANCE = 0.8


@cache
def _create_clouds() -> FloatArray:
    canvas = Canvas(1, 1, 1 / 512, seed=22)
    return smooth_step(canvas.create_fractal_noise(0.1, 6), 0.1, 1.6)[..., None]


def _sample_image(image: FloatArray, u: FloatArray, v: FloatArray) -> FloatArray:
    """Read `image` at coordinates from 0 to 1, repeating along u."""
    row_count, column_count, channel_count = image.shape
    coordinates = [v.clip(0, 1) * (row_count - 1), u % 1 * (column_count - 1)]
    channels = [map_coordinates(image[..., c], coordinates, order=1) for c in range(channel_count)]
    return np.stack(channels, axis=-1)


def _paint_sky(directions: FloatArray, lighting: Lighting) -> FloatArray:
    x, height, z = directions.T
    height = height.clip(0, 1)
    ratio = 1 - np.exp(-3.5 * height[:, None])
    sky = ratio * decode_color(lighting.zenith_color)
    sky += (1 - ratio) * decode_color(lighting.horizon_color)
    # The clouds lie on a level plane, so they crowd together toward the horizon.
    scale = 0.12 / (height + 0.2)
    clouds = 0.85 * _sample_image(_create_clouds(), x * scale, (z * scale + 0.5) % 1)
    return np.asarray(sky + clouds * (decode_color(lighting.cloud_color) - sky))


def paint_backdrop(directions: FloatArray, lighting: Lighting) -> FloatArray:
    """Return exposed linear RGB for a list of unit directions."""
    x, height, z = directions.T
    u = np.arctan2(z, x) * garden.RADIUS / garden.WIDTH
    strip_height = garden.RADIUS * height / np.maximum(np.hypot(x, z), 1e-6)
    v = (strip_height - garden.BOTTOM) / (garden.TOP - garden.BOTTOM)
    strip = garden.paint_garden()
    color = _GARDEN_GAIN * decode_color(lighting.garden_tint) * _sample_image(strip.color, u, v)
    if lighting.is_after_dark:
        color += _LIT_WINDOW_RADIANCE * LAMP_COLOR**1.5 * _sample_image(strip.windows, u, v)
    sky = _SKY_GAIN * _paint_sky(directions, lighting)
    return np.asarray(color + (1 - _sample_image(strip.coverage, u, v)) * sky)
