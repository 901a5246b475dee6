"""Baths, showers, basins, toilets and bathroom furniture."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.bathroom.sanitaryware import BASIN, BATH, TOILET
from roomwright.catalog.families.bathroom.showers import SHOWER
from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.kitchen.counters import COUNTER
from roomwright.catalog.families.storage.cabinets import CABINET

FAMILIES: tuple[Family[Any], ...] = (BATH, BASIN, TOILET, SHOWER)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, (*FAMILIES, CABINET, COUNTER))
