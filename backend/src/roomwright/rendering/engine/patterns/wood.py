"""Wood grain, and floors and walls of boards. The grain runs along u."""

from functools import cache

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.patterns.pattern import (
    Canvas,
    Pattern,
    get_edge_distance,
    smooth_step,
)

# These sizes equal those of the plan's drawing.
_PLANK_SIZE = (1.5, 0.18)
_PARQUET_SIZE = (0.7, 0.14)
_PANEL_WIDTH = 0.12
_GROWTH_RING_SPACING = 0.014


@cache
def _create_grain() -> tuple[Canvas, FloatArray]:
    canvas = Canvas(1.6, 0.8, 0.0016, seed=1)
    # Bending evenly spaced growth rings by long noise gives the arches of flat-sawn timber.
    bend = 0.022 * canvas.create_noise(0.8, 0.09) + 0.0016 * canvas.create_noise(0.12, 0.02)
    ring_count = round(canvas.size[1] / _GROWTH_RING_SPACING)
    phase = (canvas.v + bend) / canvas.size[1] * ring_count % 1
    late_wood = smooth_step(phase, 0.45, 0.9) * smooth_step(phase, 1, 0.9)
    ring_strength = (0.24 + 0.1 * canvas.create_noise(0.5, 0.05)).clip(0.02, None)
    pores = canvas.create_noise(0.03, 0.0015)
    streaks = 0.06 * canvas.create_noise(0.5, 0.007) + 0.07 * canvas.create_noise(0.7, 0.045)
    tone = (1 - ring_strength * late_wood) * (1 + streaks + 0.05 * pores)
    return canvas, tone / tone.mean()


def create_veneer() -> Pattern:
    canvas, tone = _create_grain()
    return Pattern(canvas.size, tone, 0.00008 * tone)


def _lay_boards(
    canvas: Canvas,
    board_index: FloatArray,
    along: FloatArray,
    across: FloatArray,
    board_size: tuple[float, float],
) -> Pattern:
    """Cut each board from its own part of the grain, and bevel its edges."""
    indices = board_index.astype(int)
    start_u, start_v, shade, slope = canvas.random.random((4, indices.max() + 1))[:, indices]
    grain_canvas, grain = _create_grain()
    tone = grain_canvas.sample(grain, along + 1.6 * start_u, across + 0.8 * start_v)
    edge_distance = np.minimum(
        get_edge_distance(along, board_size[0]), get_edge_distance(across, board_size[1])
    )
    face = smooth_step(edge_distance, 0.0004, 0.003)
    tilt = 0.004 * (slope - 0.5) * (across % board_size[1])
    return Pattern(
        canvas.size,
        tone * (0.8 + 0.4 * shade) * (0.3 + 0.7 * face),
        0.0005 * face + 0.00008 * tone + tilt,
    )


def create_planks() -> Pattern:
    length, width = _PLANK_SIZE
    canvas = Canvas(2 * length, 10 * width, 0.00225, seed=2)
    row = canvas.v // width
    along = (canvas.u + row * 3 % 5 * length / 5) % (2 * length)
    return _lay_boards(canvas, 2 * row + along // length, along, canvas.v, _PLANK_SIZE)


def create_herringbone() -> Pattern:
    length, width = _PARQUET_SIZE
    cell_count = round(length / width)
    period = 2 * cell_count
    canvas = Canvas(2 * length, 2 * length, 0.002, seed=3)
    column, row = canvas.u // width, canvas.v // width
    phase = (column - row) % period
    is_along_u = phase < cell_count
    along = np.where(
        is_along_u,
        phase * width + canvas.u % width,
        (period - 1 - phase) * width + canvas.v % width,
    )
    across = np.where(is_along_u, canvas.v, canvas.u) % width
    board_index = np.where(is_along_u, row, period + column)
    return _lay_boards(canvas, board_index, along, across, _PARQUET_SIZE)


def create_paneling() -> Pattern:
    """Painted upright boards with a groove between them."""
    canvas = Canvas(8 * _PANEL_WIDTH, 0.5, 0.002, seed=4)
    face = smooth_step(get_edge_distance(canvas.u, _PANEL_WIDTH), 0, 0.006)
    brush_marks = canvas.create_noise(0.004, 0.2)
    return Pattern(canvas.size, 0.62 + 0.39 * face, 0.002 * face + 0.00003 * brush_marks)
