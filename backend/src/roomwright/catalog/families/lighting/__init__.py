"""Lamps, wall lights, ceiling lights and ceiling fans."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.lighting.ceiling import CEILING_FAN, CHANDELIER, PENDANT
from roomwright.catalog.families.lighting.flush import FLUSH_LIGHT
from roomwright.catalog.families.lighting.lamps import LAMP, WALL_LIGHT

FAMILIES: tuple[Family[Any], ...] = (
    PENDANT,
    CHANDELIER,
    CEILING_FAN,
    FLUSH_LIGHT,
    LAMP,
    WALL_LIGHT,
)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, FAMILIES)
