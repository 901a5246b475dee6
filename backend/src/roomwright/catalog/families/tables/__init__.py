"""Dining, occasional and meeting tables."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.ranges import load_ranges
from roomwright.catalog.families.tables.table import TABLE

FAMILIES: tuple[Family[Any], ...] = (TABLE,)


def list_products() -> Iterator[ProductDefinition]:
    return load_ranges(Path(__file__).parent / "ranges", FAMILIES)
