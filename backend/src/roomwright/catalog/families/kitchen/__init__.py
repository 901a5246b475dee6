"""Fitted kitchen units and household appliances."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.kitchen.appliances import APPLIANCE, LAUNDRY_MACHINE, MICROWAVE
from roomwright.catalog.families.kitchen.counters import COUNTER
from roomwright.catalog.families.kitchen.hoods import HOOD
from roomwright.catalog.families.kitchen.televisions import TELEVISION
from roomwright.catalog.families.storage.cabinets import CABINET

FAMILIES: tuple[Family[Any], ...] = (
    APPLIANCE,
    LAUNDRY_MACHINE,
    MICROWAVE,
    COUNTER,
    HOOD,
    TELEVISION,
)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, (*FAMILIES, CABINET))
