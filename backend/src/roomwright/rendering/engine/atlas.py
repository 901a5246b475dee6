"""Packs a scene's patterns into one lookup table, so that one BSDF can show them all.

A BSDF for each material makes a kernel that takes LLVM half a minute to compile, for each scene.
"""

import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any

import cv2
import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.tracing import (
    Plugin,
    create_tensor,
    describe_attribute,
    load_plugin,
)
from roomwright.rendering.engine.patterns.pattern import Pattern

PatternFactory = Callable[[], Pattern]

# Mitsuba computes the index as a 32-bit float, which addresses no more texels than this exactly.
_TEXEL_COUNT = 2**22
# A pattern starts on a whole block, whose index is small enough to survive interpolation.
_BLOCK_SIZE = 4096
_PACKING_EFFICIENCY = 0.96
# A texel's first channel holds its tone, plus this much for each step of its joint's coverage.
_JOINT_STEP = 4
_JOINT_STEP_COUNT = 15

# in[0] holds u and v in repeats, and the first block. in[1] holds the columns and the rows.
_INDEX_EXPRESSION = f"""
    tmp[0] = round(in[1]);
    tmp[1] = min(floor((in[0] - floor(in[0])) * tmp[0]), tmp[0] - 1);
    round(in[0].b) * {_BLOCK_SIZE} + tmp[1].g * tmp[0].r + tmp[1].r
"""
# Leaves the tone in tmp[1] and the joint's coverage in tmp[2], for a texel in in[0].
UNPACK_EXPRESSION = f"""
    tmp[0] = floor(in[0].r / {_JOINT_STEP});
    tmp[1] = in[0].r - {_JOINT_STEP} * tmp[0];
    tmp[2] = tmp[0] / {_JOINT_STEP_COUNT};
"""
NORMAL_EXPRESSION = "0.5 + 0.5 * rgb(in[0].g, in[0].b, 1)"


@dataclass(frozen=True)
class Region:
    first_block: int
    column_count: int
    row_count: int
    # Of one repeat, in metres.
    size: tuple[float, float]


@dataclass(frozen=True)
class Atlas:
    texture: Any
    regions: dict[PatternFactory, Region]


def describe_math(expression: str, *inputs: Any) -> Plugin:
    return {"type": "math", "expr": expression} | {
        f"in{i}": value for i, value in enumerate(inputs)
    }


@cache
def _pack_pattern(create_pattern: PatternFactory) -> tuple[FloatArray, tuple[float, float]]:
    """Return texels of tone with joint, and of the normal's u and v, and the repeat's size."""
    pattern = create_pattern()
    tone = pattern.tone.clip(0.01, _JOINT_STEP - 1)
    channels = [tone + _JOINT_STEP * np.round(pattern.joint * _JOINT_STEP_COUNT)]
    for axis, size in zip((1, 0), pattern.size, strict=True):
        rise = np.roll(pattern.relief, 1, axis) - np.roll(pattern.relief, -1, axis)
        channels.append((rise * tone.shape[axis] / (2 * size)).clip(-1, 1))
    return np.stack(channels, axis=-1, dtype=np.float32), pattern.size


def create_atlas(factories: Iterable[PatternFactory]) -> Atlas:
    """Pack the patterns, all at a lower resolution if they would not fit."""
    patterns = {factory: _pack_pattern(factory) for factory in factories}
    total_count = sum(texels.size // 3 + _BLOCK_SIZE for texels, _ in patterns.values())
    scale = min(1, math.sqrt(_PACKING_EFFICIENCY * _TEXEL_COUNT / max(total_count, 1)))
    table = np.tile(np.array((1, 0, 0), np.float32), (_TEXEL_COUNT, 1))
    regions, block = {}, 0
    for factory, (texels, size) in patterns.items():
        row_count, column_count = (max(int(count * scale), 1) for count in texels.shape[:2])
        resized = cv2.resize(texels, (column_count, row_count), interpolation=cv2.INTER_NEAREST)
        table[block * _BLOCK_SIZE :][: row_count * column_count] = resized.reshape(-1, 3)
        regions[factory] = Region(block, column_count, row_count, size)
        block += math.ceil(row_count * column_count / _BLOCK_SIZE)
    index = describe_math(
        _INDEX_EXPRESSION, describe_attribute("repeat"), describe_attribute("size")
    )
    lookup = {
        "type": "lut",
        "data": create_tensor(table),
        "input": index,
        "input_min": 0,
        "input_max": _TEXEL_COUNT - 1,
        "filter_type": "nearest",
    }
    return Atlas(load_plugin(lookup), regions)
