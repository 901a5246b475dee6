"""Reads a package's range files. A range sells each of its designs in each of its formats."""

import tomllib
import zlib
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import (
    Family,
    ModelSpec,
    ProductDefinition,
    Variant,
    define_product,
)
from roomwright.catalog.families.finishes import get_finish_colors, get_finish_materials
from roomwright.catalog.taxonomy import create_slug
from roomwright.catalog.taxonomy.terms import split_list

_EMPTY_CELL = "-"
_LISTING_COLUMNS = ("series", "tier", "label", "category", "variants", "keywords", "name")
_FINISH_PARAMETERS = ("brand", "finish")
_NATURAL_FINISHES = ("wood", "teak", "rattan", "marble", "concrete", "glass", "acrylic")


def parse_table(text: str) -> list[dict[str, str]]:
    """Parse whitespace-separated rows under a header. The last column may contain spaces."""
    header, *lines = text.strip().splitlines()
    columns = header.split()
    rows = (zip(columns, line.split(maxsplit=len(columns) - 1), strict=True) for line in lines)
    return [{column: cell for column, cell in row if cell != _EMPTY_CELL} for row in rows]


def get_construction(model: ModelSpec) -> str:
    """Join the parameters that choose parts. Numbers only size them, so they are left out."""
    return " ".join(
        f"{name}={value}"
        for name, value in model.parameters.items()
        if isinstance(value, str | bool) and name not in _FINISH_PARAMETERS
    )


def _define_range_product(
    family: Family[Any], row: dict[str, str], source: dict[str, Any], variant_sets: dict[str, Any]
) -> ProductDefinition:
    parameters = {key: value for key, value in row.items() if key not in _LISTING_COLUMNS}
    model = family.parse_spec(parameters)
    brand, finish = model.parameters["brand"], model.parameters["finish"]
    colors = get_finish_colors(finish, brand)
    is_free = row["tier"] == "free"
    # Paid designs open on different swatches so that a list of them is varied.
    is_rotated = not is_free and finish not in _NATURAL_FINISHES
    first_index = zlib.crc32(row["series"].encode()) % 4 if is_rotated else 0
    variants = variant_sets[row["variants"]] if "variants" in row else {}
    return define_product(
        name=" ".join([row["series"], *row["name"].format(row.get("label", "")).split()]),
        category=row["category"],
        brand=brand,
        model=model,
        construction=get_construction(model),
        colors=colors[first_index:] + colors[:first_index],
        materials=get_finish_materials(finish, brand),
        keywords=[*source.get("keywords", ()), *split_list(row.get("keywords", ""))],
        resizable=source.get("resizable", True),
        free=is_free,
        variants=[
            Variant(create_slug(label), label, family.parse_spec(parameters | overrides))
            for label, overrides in variants.items()
        ],
    )


def load_ranges(directory: Path, families: Iterable[Family[Any]]) -> Iterator[ProductDefinition]:
    families_by_name = {family.name: family for family in families}
    for path in sorted(directory.glob("*.toml")):
        document = tomllib.loads(path.read_text(encoding="utf-8"))
        for source in document["ranges"]:
            formats = parse_table(source["formats"])
            for design in parse_table(source["designs"]):
                for product_format in formats:
                    yield _define_range_product(
                        families_by_name[source["family"]],
                        design | product_format,
                        source,
                        document.get("variants", {}),
                    )
