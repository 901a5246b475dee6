"""The drawing conventions that one page keeps throughout."""

from dataclasses import dataclass
from typing import Literal

from training.generator.canvas import FONTS, Font, Pen
from training.generator.sampling import WHITE, Color, Sampler

Family = Literal["solid", "colored", "outlined", "hatched", "sketch"]
Pattern = Literal["none", "diagonal", "cross", "layers", "insulation", "stipple", "concrete"]

FAMILY_WEIGHTS: dict[Family, int] = {
    "solid": 22,
    "colored": 17,
    "outlined": 27,
    "hatched": 18,
    "sketch": 16,
}
PATTERN_WEIGHTS: dict[Pattern, int] = {
    "diagonal": 3,
    "cross": 1,
    "layers": 2,
    "insulation": 3,
    "stipple": 1,
    "concrete": 1,
}
# In pixels a metre. Detection resizes a plan to the first range. The second teaches the network
# to tell the scale.
WORKING_SCALE_RANGE = (26, 52)
SURVEY_SCALE_RANGE = (16, 105)


@dataclass(frozen=True)
class WallStyle:
    fill: Color
    outline: Pen | None
    pattern: Pattern = "none"


@dataclass(frozen=True)
class Style:
    family: Family
    pixels_per_meter: float
    # Each wall is one pen stroke.
    is_single_line: bool
    exterior_wall: WallStyle
    interior_wall: WallStyle
    symbol_pen: Pen
    furniture_pen: Pen
    font: Font
    has_colored_floors: bool
    # The share of rooms that are furnished, and the amount of annotation, from 0 to 1.
    clutter: float


def sample_wall_style(sampler: Sampler, family: Family, ink: Color, width_px: int) -> WallStyle:
    outline = Pen(ink, width_px + sampler.choice((0, 0, 0, 1, 1, 2)))
    if family == "outlined":
        fill = WHITE if sampler.is_chosen(0.75) else sampler.sample_gray(170, 240)
        if sampler.is_chosen(0.08):
            fill = sampler.sample_color((0.2, 0.9), (0.8, 1))
        return WallStyle(fill, outline, "layers" if sampler.is_chosen(0.2) else "none")
    if family == "hatched":
        fill = WHITE if sampler.is_chosen(0.8) else sampler.sample_color((0, 0.4), (0.7, 1))
        [pattern] = sampler.choices(list(PATTERN_WEIGHTS), list(PATTERN_WEIGHTS.values()))
        return WallStyle(fill, outline, pattern)
    if sampler.is_chosen(0.62):
        return WallStyle(sampler.sample_gray(0, 50), None)
    fill = sampler.choice(
        (sampler.sample_gray(60, 205), sampler.sample_color((0.3, 1), (0.25, 0.9)))
    )
    return WallStyle(fill, Pen(ink, width_px) if sampler.is_chosen(0.55) else None)


def sample_style(sampler: Sampler, family: Family | None = None) -> Style:
    family = family or sampler.choices(list(FAMILY_WEIGHTS), list(FAMILY_WEIGHTS.values()))[0]
    ink = sampler.sample_gray(0, 60 if sampler.is_chosen(0.75) else 140)
    scales = WORKING_SCALE_RANGE if sampler.is_chosen(0.62) else SURVEY_SCALE_RANGE
    pixels_per_meter = sampler.sample_log_uniform(*scales)
    width_px = round(sampler.choice((1, 1, 2, 2, 2, 3)) * max(pixels_per_meter / 45, 1))
    is_single_line = family == "sketch" and sampler.is_chosen(0.8)
    wall_family = family
    if family == "sketch":
        ink = sampler.choice((ink, ink, (30, 40, sampler.randint(110, 200))))
        width_px = sampler.choice((1, 2, 2, 3, 4))
        wall_family = sampler.choice(("outlined", "hatched", "solid"))
    elif family == "colored" and sampler.is_chosen(0.12):
        wall_family = "outlined"
    exterior = interior = sample_wall_style(sampler, wall_family, ink, width_px)
    if is_single_line or (family == "sketch" and wall_family == "solid"):
        exterior = interior = WallStyle(ink, None)
    elif sampler.is_chosen(0.55 if wall_family == "hatched" else 0.15):
        other_family: Family = sampler.choice(("outlined", "outlined", "solid"))
        interior = sample_wall_style(sampler, other_family, ink, width_px)
    elif exterior.pattern == "layers":
        interior = WallStyle(exterior.fill, exterior.outline)
    symbol_ink = ink if sampler.is_chosen(0.7) else sampler.sample_gray(60, 170)
    symbol_pen = Pen(symbol_ink, max(width_px - sampler.choice((0, 0, 1)), 1))
    furniture_pen = symbol_pen
    if sampler.is_chosen(0.2):
        furniture_pen = Pen(sampler.sample_color((0, 0.5), (0.1, 0.7)), sampler.randint(1, 3))
    elif not is_single_line and sampler.is_chosen(0.3):
        furniture_pen = Pen(ink, width_px + sampler.randint(0, 1))
    font = Font(
        sampler.randrange(len(FONTS)),
        sampler.choice((300, 400, 400, 600, 800)),
        sampler.sample_log_uniform(0.17, 0.5),
        sampler.uniform(0.7, 1.25),
        ink,
    )
    clutter = sampler.choice((0.2, 0.6, 0.9, 1, 1))
    if is_single_line:
        clutter = sampler.choice((0, 0, 0.2, 0.5))
    has_colored_floors = family == "colored" or (family == "hatched" and sampler.is_chosen(0.15))
    return Style(
        family,
        pixels_per_meter,
        is_single_line,
        exterior,
        interior,
        symbol_pen,
        furniture_pen,
        font,
        has_colored_floors,
        clutter,
    )
