"""Mirrors, pictures, clocks, vases and plants."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.decor.plants import PLANT
from roomwright.catalog.families.decor.vessels import VASE
from roomwright.catalog.families.decor.wall_decor import CLOCK, PICTURES, WALL_MIRROR
from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs

FAMILIES: tuple[Family[Any], ...] = (PLANT, VASE, WALL_MIRROR, PICTURES, CLOCK)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, FAMILIES)
