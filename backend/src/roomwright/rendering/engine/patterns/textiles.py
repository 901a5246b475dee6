"""Woven cloth, velvet, leather, pile and cane."""

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.patterns.pattern import Canvas, Pattern

_THREAD_PITCH = 0.003
_CANE_PITCH = 0.012


def _create_creases(canvas: Canvas) -> FloatArray:
    """Return the relief of the soft folds that take the stiffness out of a cushion."""
    u = canvas.u + 0.035 * canvas.create_noise(0.2)
    v = canvas.v + 0.035 * canvas.create_noise(0.2)
    folds = canvas.sample(canvas.create_noise(0.3, 0.07), u, v + u)
    return 0.0012 * folds + 0.003 * canvas.create_noise(0.16)


def _create_weave(canvas: Canvas, pitch: float) -> FloatArray:
    return np.sin(np.pi * canvas.u / pitch) * np.sin(np.pi * canvas.v / pitch)


def create_fabric() -> Pattern:
    canvas = Canvas(0.9, 0.9, 0.0015, seed=13)
    weave = _create_weave(canvas, _THREAD_PITCH)
    # Uneven threads are what shows of a weave from across a room.
    slubs = canvas.create_noise(0.03, _THREAD_PITCH) + canvas.create_noise(_THREAD_PITCH, 0.03)
    tone = 1 + 0.08 * weave + 0.06 * slubs + 0.05 * canvas.create_noise(0.005)
    return Pattern(canvas.size, tone, _create_creases(canvas) + 0.0001 * weave)


def create_velvet() -> Pattern:
    canvas = Canvas(0.9, 0.9, 0.0025, seed=14)
    tone = 1 + 0.1 * canvas.create_fractal_noise(0.14, 5, 0.65)
    return Pattern(canvas.size, tone, _create_creases(canvas))


def create_leather() -> Pattern:
    canvas = Canvas(0.9, 0.9, 0.0015, seed=15)
    patina = canvas.create_fractal_noise(0.2, 6, 0.7)
    grain = np.abs(canvas.create_noise(0.004))
    relief = 0.8 * _create_creases(canvas) + 0.00008 * grain + 0.0001 * patina
    return Pattern(canvas.size, 1 + 0.08 * patina, relief)


def create_pile() -> Pattern:
    canvas = Canvas(1.2, 1.2, 0.002, seed=16)
    tufts = canvas.create_noise(0.004)
    rows = canvas.create_noise(0.12, 0.008)
    tone = 1 + 0.1 * tufts + 0.035 * rows + 0.03 * canvas.create_fractal_noise(0.2, 4, 0.8)
    return Pattern(canvas.size, tone, 0.0003 * tufts + 0.0002 * rows)


def create_cane() -> Pattern:
    canvas = Canvas(0.48, 0.48, 0.0012, seed=17)
    weave = _create_weave(canvas, _CANE_PITCH)
    strands = np.abs(weave) ** 0.5
    tone = (0.55 + 0.75 * strands) * (1 + 0.08 * canvas.create_noise(0.06, _CANE_PITCH))
    return Pattern(canvas.size, tone, 0.0012 * weave)
