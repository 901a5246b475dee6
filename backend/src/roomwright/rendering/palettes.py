"""The palette of each interior style, and the palette that a `RenderStyle` resolves to."""

import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from roomwright.rendering.style import (
    FloorFinish,
    FurnitureFinish,
    InteriorStyle,
    Palette,
    RenderStyle,
    SurfaceFinish,
)

FinishT = TypeVar("FinishT", SurfaceFinish, FloorFinish, FurnitureFinish)


class StylePreset(Palette):
    name: str
    description: str


STYLE_PRESETS = TypeAdapter(dict[InteriorStyle, StylePreset]).validate_python(
    tomllib.loads(Path(__file__).with_name("palettes.toml").read_text(encoding="utf-8"))
)


def _merge_finishes(base: FinishT, override: FinishT) -> FinishT:
    return base.model_copy(update=override.model_dump(exclude_none=True))


def resolve_palette(style: RenderStyle) -> Palette:
    """Lay the overrides of `style` over its preset. The result applies to every indoor room."""
    preset = STYLE_PRESETS[style.interior_style] if style.interior_style else Palette()
    unchanged = FurnitureFinish()
    return Palette(
        walls=_merge_finishes(preset.walls, style.walls),
        ceiling=_merge_finishes(preset.ceiling, style.ceiling),
        floor=_merge_finishes(preset.floor, style.floor),
        furniture={
            kind: _merge_finishes(
                preset.furniture.get(kind, unchanged), style.furniture.get(kind, unchanged)
            )
            for kind in preset.furniture | style.furniture
        },
    )
