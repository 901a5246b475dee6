"""Paint, plaster, concrete, brick, tiles and marble."""

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.patterns.pattern import (
    Canvas,
    Pattern,
    get_edge_distance,
    smooth_step,
)

# The floor tile's size equals that of the plan's drawing.
_FLOOR_TILE_SIZE = (0.3, 0.3)
_WALL_TILE_SIZE = (0.2, 0.1)
_BRICK_SIZE = (0.225, 0.075)
_MARBLE_SLAB_SIZE = 0.8


def create_paint() -> Pattern:
    canvas = Canvas(1.5, 1.5, 0.004, seed=5)
    relief = 0.00004 * canvas.create_noise(0.008) + 0.0005 * canvas.create_noise(0.3)
    return Pattern(canvas.size, 1 + 0.007 * canvas.create_fractal_noise(0.4, 4, 0.8), relief)


def create_plaster() -> Pattern:
    canvas = Canvas(2.4, 2.4, 0.004, seed=6)
    clouds = canvas.create_fractal_noise(0.4, 6, 0.7)
    trowel_marks = np.abs(canvas.create_fractal_noise(0.2, 4))
    relief = 0.0007 * trowel_marks + 0.00008 * canvas.create_noise(0.008)
    return Pattern(canvas.size, 1 + 0.03 * clouds, relief)


def create_concrete() -> Pattern:
    canvas = Canvas(3, 3, 0.004, seed=7)
    clouds = canvas.create_fractal_noise(0.7, 7, 0.72)
    pits = smooth_step(canvas.create_noise(0.008), 2.2, 3)
    tone = (1 + 0.06 * clouds + 0.025 * canvas.create_noise(0.004)) * (1 - 0.35 * pits)
    return Pattern(canvas.size, tone, -0.0004 * pits)


def _lay_units(
    canvas: Canvas, unit_size: tuple[float, float], stagger: float
) -> tuple[FloatArray, FloatArray]:
    """Return the distance to the nearest joint, and a random value from -1 to 1 for each unit."""
    width, height = unit_size
    row = (canvas.v // height).astype(int)
    along = (canvas.u + row % 2 * stagger * width) % canvas.size[0]
    column = (along // width).astype(int)
    values = canvas.random.uniform(-1, 1, (row.max() + 1, column.max() + 1))
    distance = np.minimum(get_edge_distance(along, width), get_edge_distance(canvas.v, height))
    return distance, values[row, column]


def create_brick() -> Pattern:
    canvas = Canvas(10 * _BRICK_SIZE[0], 24 * _BRICK_SIZE[1], 0.0025, seed=8)
    distance, unit_value = _lay_units(canvas, _BRICK_SIZE, 0.5)
    grit = canvas.create_fractal_noise(0.04, 4, 0.8)
    face = smooth_step(distance + 0.0007 * grit, 0.003, 0.008)
    tone = 1 + 0.26 * unit_value + 0.09 * grit + 0.07 * canvas.create_noise(0.5)
    bloom = 0.12 * smooth_step(canvas.create_fractal_noise(0.25, 5, 0.75), 0.4, 2.5)
    relief = face * (0.004 + 0.001 * unit_value) + 0.0004 * grit
    return Pattern(canvas.size, tone.clip(0.3, None), relief, np.maximum(1 - face, bloom))


def _lay_tiles(canvas: Canvas, unit_size: tuple[float, float], stagger: float) -> Pattern:
    distance, unit_value = _lay_units(canvas, unit_size, stagger)
    joint = smooth_step(distance, 0.003, 0.0015)
    tone = 1 + 0.05 * unit_value + 0.025 * canvas.create_fractal_noise(0.12, 4, 0.7)
    relief = 0.0008 * smooth_step(distance, 0.001, 0.006) + 0.00025 * canvas.create_noise(0.07)
    return Pattern(canvas.size, tone, relief, joint)


def create_floor_tiles() -> Pattern:
    return _lay_tiles(Canvas(1.5, 1.5, 0.002, seed=9), _FLOOR_TILE_SIZE, 0)


def create_wall_tiles() -> Pattern:
    return _lay_tiles(Canvas(1.2, 1.2, 0.002, seed=10), _WALL_TILE_SIZE, 0.5)


def _create_veins(canvas: Canvas) -> FloatArray:
    diagonal = canvas.u / canvas.size[0] + canvas.v / canvas.size[1]
    tone = 1.03 + 0.025 * canvas.create_fractal_noise(0.3, 5, 0.7)
    for vein_count, width, strength in ((3, 0.03, 0.4), (7, 0.035, 0.2), (2, 0.25, 0.1)):
        phase = vein_count * (diagonal + 0.055 * canvas.create_fractal_noise(0.5, 6, 0.5))
        fade = smooth_step(canvas.create_noise(0.4), -0.8, 1.2)
        tone *= 1 - strength * fade * np.exp(-get_edge_distance(phase, 1) / width)
    return tone


def create_marble() -> Pattern:
    canvas = Canvas(1.4, 1.4, 0.0025, seed=11)
    return Pattern(canvas.size, _create_veins(canvas), np.zeros(canvas.shape))


def create_marble_slabs() -> Pattern:
    canvas = Canvas(3 * _MARBLE_SLAB_SIZE, 3 * _MARBLE_SLAB_SIZE, 0.003, seed=12)
    distance, unit_value = _lay_units(canvas, (_MARBLE_SLAB_SIZE, _MARBLE_SLAB_SIZE), 0)
    tone = canvas.sample(_create_veins(canvas), canvas.u + 5 * unit_value, canvas.v + unit_value)
    face = smooth_step(distance, 0, 0.003)
    return Pattern(canvas.size, tone * (0.5 + 0.5 * face), 0.0002 * face)
