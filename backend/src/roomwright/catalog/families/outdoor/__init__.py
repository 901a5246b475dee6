"""Garden furniture, with weatherproof versions of seats and tables."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families import seating, tables
from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.outdoor.garden import LOUNGER, PARASOL, PICNIC_TABLE, PORCH_CHAIR
from roomwright.catalog.families.ranges import load_ranges

FAMILIES: tuple[Family[Any], ...] = (LOUNGER, PARASOL, PICNIC_TABLE, PORCH_CHAIR)


def list_products() -> Iterator[ProductDefinition]:
    return load_ranges(
        Path(__file__).parent / "ranges", FAMILIES + seating.FAMILIES + tables.FAMILIES
    )
