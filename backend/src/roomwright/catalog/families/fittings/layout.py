"""Parses the notation in which design tables describe the front of a cabinet.

`"3: door open*2 / drawer"` has two rows, top first, with heights in the ratio 3 to 1. Spaces
separate a row's equal columns. Within a column `*2` repeats a cell and `+` stacks different ones.
"""

from dataclasses import dataclass
from typing import Literal

from pydantic import TypeAdapter

from roomwright.catalog.modeling import get_cell_centers

CellKind = Literal[
    "door", "glass", "mirror", "cane", "sliding", "drawer", "file", "flap", "open", "books",
    "crockery", "basket", "rail", "shoes", "wine", "towels", "oven",
]  # fmt: skip
_STACK_ADAPTER = TypeAdapter(list[CellKind])


@dataclass(frozen=True)
class Cell:
    kind: CellKind
    x: float
    bottom: float
    width: float
    height: float
    # 1 if a door's handle is at its right edge, -1 at its left.
    handle_side: int

    @property
    def center_y(self) -> float:
        return self.bottom + self.height / 2


def _parse_stack(text: str) -> list[CellKind]:
    entries = (entry.partition("*") for entry in text.split("+"))
    return _STACK_ADAPTER.validate_python(
        [kind for kind, _, count in entries for _ in range(int(count or 1))]
    )


def parse_layout(layout: str, width: float, bottom: float, top: float) -> list[Cell]:
    """Divide the area of `width` around x = 0 between `bottom` and `top` into cells."""
    rows = [row.rpartition(":") for row in layout.split("/")]
    unit_height = (top - bottom) / sum(float(weight or 1) for weight, _, _ in rows)
    cells = []
    for weight, _, text in rows:
        row_height = unit_height * float(weight or 1)
        columns = [_parse_stack(column) for column in text.split()]
        for index, x in enumerate(get_cell_centers(width, len(columns))):
            is_last = index == len(columns) - 1
            side = -1 if index % 2 or is_last else 1
            height = row_height / len(columns[index])
            cells += [
                Cell(kind, x, top - height * level, width / len(columns), height, side)
                for level, kind in enumerate(columns[index], start=1)
            ]
        top -= row_height
    return cells
