"""The light at each time of day. A radiance of 1 is that of a well-lit white wall."""

from dataclasses import dataclass

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.style import TimeOfDay

Rgb = tuple[float, float, float]

LAMP_COLOR = np.array((1.0, 0.74, 0.46))
LUMINANCE_WEIGHTS = np.array((0.2126, 0.7152, 0.0722))


@dataclass(frozen=True, kw_only=True)
class Lighting:
    sun_elevation_deg: float
    # The angle between the sun's rays and the normal of the main window.
    sun_slant_deg: float
    sun_irradiance: Rgb
    # The light that enters by the windows, for each square metre of floor.
    daylight: Rgb
    # The radiance of a white surface that no light reaches directly.
    ambient_light: Rgb
    lamp_level: float
    # What a white surface looks like after exposure and white balance.
    white: Rgb
    # The view outside, in sRGB: the sky's colours, and the tint of what stands under it.
    zenith_color: str
    horizon_color: str
    cloud_color: str
    garden_tint: str
    is_after_dark: bool = False


LIGHTINGS = {
    TimeOfDay.MORNING: Lighting(
        sun_elevation_deg=21,
        sun_slant_deg=-38,
        sun_irradiance=(8, 7.1, 5.7),
        daylight=(0.68, 0.75, 0.86),
        ambient_light=(0.06, 0.06, 0.059),
        lamp_level=0.13,
        white=(0.74, 0.74, 0.73),
        zenith_color="#9CC2EE",
        horizon_color="#FBF3E4",
        cloud_color="#FFFAF2",
        garden_tint="#FFFBEA",
    ),
    TimeOfDay.NOON: Lighting(
        sun_elevation_deg=52,
        sun_slant_deg=14,
        sun_irradiance=(7.5, 7.2, 6.5),
        daylight=(0.8, 0.86, 0.96),
        ambient_light=(0.06, 0.06, 0.059),
        lamp_level=0.1,
        white=(0.78, 0.77, 0.75),
        zenith_color="#7FB2F2",
        horizon_color="#E6F1FC",
        cloud_color="#FFFFFF",
        garden_tint="#FFFFFF",
    ),
    TimeOfDay.AFTERNOON: Lighting(
        sun_elevation_deg=33,
        sun_slant_deg=30,
        sun_irradiance=(8, 7.2, 5.9),
        daylight=(0.74, 0.8, 0.9),
        ambient_light=(0.06, 0.058, 0.054),
        lamp_level=0.15,
        white=(0.76, 0.73, 0.68),
        zenith_color="#86B6F0",
        horizon_color="#EEF3F8",
        cloud_color="#FFFDF8",
        garden_tint="#FFFCF0",
    ),
    TimeOfDay.EVENING: Lighting(
        sun_elevation_deg=9,
        sun_slant_deg=40,
        sun_irradiance=(4.2, 2.1, 0.75),
        daylight=(0.085, 0.08, 0.1),
        ambient_light=(0.04, 0.032, 0.024),
        lamp_level=0.75,
        white=(0.76, 0.65, 0.52),
        zenith_color="#7C8FC4",
        horizon_color="#FFC58A",
        cloud_color="#FFB99A",
        garden_tint="#A68E80",
        is_after_dark=True,
    ),
    TimeOfDay.NIGHT: Lighting(
        sun_elevation_deg=40,
        sun_slant_deg=20,
        sun_irradiance=(0.02, 0.03, 0.06),
        daylight=(0.008, 0.013, 0.03),
        ambient_light=(0.042, 0.034, 0.025),
        lamp_level=1,
        white=(0.68, 0.58, 0.46),
        zenith_color="#16244A",
        horizon_color="#3A4F82",
        cloud_color="#3B4668",
        garden_tint="#2E3A58",
        is_after_dark=True,
    ),
}


def get_luminance(colors: FloatArray) -> FloatArray:
    return colors @ LUMINANCE_WEIGHTS.astype(colors.dtype)
