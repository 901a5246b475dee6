"""Sofas, chairs, stools, benches and ottomans."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.families.ranges import load_ranges
from roomwright.catalog.families.seating.chair import CHAIR
from roomwright.catalog.families.seating.folding_chair import FOLDING_CHAIR
from roomwright.catalog.families.seating.frame_seat import FRAME_SEAT
from roomwright.catalog.families.seating.ottoman import BAG, OTTOMAN
from roomwright.catalog.families.seating.recliner import RECLINER
from roomwright.catalog.families.seating.shell_chair import SHELL_CHAIR
from roomwright.catalog.families.seating.sofa import SOFA
from roomwright.catalog.families.seating.stool import STOOL
from roomwright.catalog.families.seating.task_chair import TASK_CHAIR

FAMILIES: tuple[Family[Any], ...] = (
    CHAIR,
    FOLDING_CHAIR,
    FRAME_SEAT,
    BAG,
    OTTOMAN,
    RECLINER,
    SHELL_CHAIR,
    SOFA,
    STOOL,
    TASK_CHAIR,
)


def list_products() -> Iterator[ProductDefinition]:
    return load_ranges(Path(__file__).parent / "ranges", FAMILIES)
