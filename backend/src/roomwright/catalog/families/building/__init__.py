"""Radiators, fireplaces and stairs."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.building.heating import FIREPLACE, RADIATOR
from roomwright.catalog.families.building.stairs import STAIR
from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs

FAMILIES: tuple[Family[Any], ...] = (RADIATOR, FIREPLACE, STAIR)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, FAMILIES)
