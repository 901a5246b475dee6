"""Cabinets, shelving, desks and coat racks."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.storage.cabinets import CABINET
from roomwright.catalog.families.storage.coat_racks import COAT_RACK
from roomwright.catalog.families.storage.desks import DESK
from roomwright.catalog.families.storage.shelving import SHELVING

FAMILIES: tuple[Family[Any], ...] = (CABINET, COAT_RACK, DESK, SHELVING)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, FAMILIES)
