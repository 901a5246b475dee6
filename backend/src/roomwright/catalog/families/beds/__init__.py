"""Beds, headboards and mattresses."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.beds.bed import BED
from roomwright.catalog.families.beds.daybed import DAYBED
from roomwright.catalog.families.beds.headboards import HEADBOARD
from roomwright.catalog.families.beds.mattress import ADJUSTABLE_BED, MATTRESS
from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.ranges import load_ranges

FAMILIES: tuple[Family[Any], ...] = (BED, DAYBED, HEADBOARD, ADJUSTABLE_BED, MATTRESS)


def list_products() -> Iterator[ProductDefinition]:
    return load_ranges(Path(__file__).parent / "ranges", FAMILIES)
