"""Loads `designs.toml`: the catalogue designs from which each kind's search starts.

A row of a kind's `designs` names a table under `families`, a category, the usual width, depth and
height, an optional rarity, and parameters that replace the family's `defaults`. A family's
`options`, and its `category_options` for the row's category, list the values that the search tries.
Its `generator` names the catalogue family, where that differs from the table's name.
"""

import math
import tomllib
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path
from typing import Any

from roomwright.catalog.families import Size
from roomwright.photo_3d.reconstruction.schemas import ObjectKind

ParameterValue = str | float | bool

_MAX_WIDTH_FACTOR = 1.65


@dataclass(frozen=True)
class KindPrior:
    # Standard deviations of the logarithms of width, depth and height.
    size_deviations: tuple[float, float, float]
    # The standard deviation of the relative change in width from the middle to the floor or top.
    taper_deviation: float
    # The largest angle between the camera and the piece's front that is searched.
    max_yaw_degrees: float
    # How much thicker each side of a leg or rail can get, as a fraction of the piece's diagonal.
    max_thickening: float = 0
    # The depth follows the width, which a photo of a round piece cannot tell apart from it.
    is_round: bool = False


@dataclass(frozen=True)
class Design:
    family: str
    category: str
    # The usual size, which the fitted size is measured against.
    size: Size
    parameters: dict[str, ParameterValue]
    # The values that the search tries for each parameter.
    options: dict[str, list[ParameterValue]]
    # 0 for a common design. A rarer one has to fit better to be chosen.
    rarity: float
    prior: KindPrior

    def get_fixed_parameters(self) -> dict[str, ParameterValue]:
        return {name: value for name, value in self.parameters.items() if name not in self.options}

    def with_option(self, name: str, value: ParameterValue) -> "Design":
        return replace(self, parameters=self.parameters | {name: value})


@cache
def _load_table() -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def _parse_design(row: dict[str, Any], prior: KindPrior) -> Design:
    parameters = dict(row)
    name, category = parameters.pop("family"), parameters.pop("category")
    size, rarity = Size(*parameters.pop("size")), parameters.pop("rarity", 0)
    family = _load_table()["families"][name]
    options = family.get("options", {}) | family.get("category_options", {}).get(category, {})
    generator = family.get("generator", name)
    return Design(
        generator, category, size, family["defaults"] | parameters, options, rarity, prior
    )


def list_designs(kind: ObjectKind, width_cm: float | None = None) -> list[Design]:
    """List the designs of any kind but `OTHER`, leaving out those that are never `width_cm` wide.

    A photo has no scale, so only the width tells a side table from a dining table.
    """
    fields = dict(_load_table()["kinds"][kind])
    rows = fields.pop("designs")
    designs = [_parse_design(row, KindPrior(**fields)) for row in rows]
    if width_cm is None:
        return designs
    widths = [design.size.width for design in designs]
    target_cm = min(max(width_cm, min(widths)), max(widths))
    errors = [abs(math.log(width / target_cm)) for width in widths]
    max_error = max(math.log(_MAX_WIDTH_FACTOR), min(errors))
    return [design for design, error in zip(designs, errors, strict=True) if error <= max_error]
