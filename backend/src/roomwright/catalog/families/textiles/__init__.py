"""Rugs, curtains, blinds and scatter cushions."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.fittings.designs import load_designs
from roomwright.catalog.families.textiles.curtains import BLIND, CURTAINS
from roomwright.catalog.families.textiles.cushions import CUSHION
from roomwright.catalog.families.textiles.rugs import RUG

FAMILIES: tuple[Family[Any], ...] = (CURTAINS, BLIND, CUSHION, RUG)


def list_products() -> Iterator[ProductDefinition]:
    return load_designs(Path(__file__).parent, FAMILIES)
