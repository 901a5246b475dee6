"""Expands TOML tables of designs into product definitions.

A table is a category. Its plain keys are defaults for the designs under its `designs` key, and
keys that `Design` does not declare are generator parameters. A parameter given as a list yields
one design per value, which `{parameter}` inserts into the name. Each design becomes one product
per brand and size.
"""

import itertools
import tomllib
import zlib
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict

from roomwright.catalog.families.definition import Family, ProductDefinition, Size, define_product
from roomwright.catalog.families.series import SERIES_NAMES
from roomwright.catalog.taxonomy import BRANDS, COLORS, MATERIALS, Brand, Mount, get_colors

_DEFAULT_COLOR_CHOICE_COUNT = 3
# Designs that differ only in these have the same construction.
_NON_STRUCTURAL_PARAMETERS = ("finish", "base_height", "bottom_clearance", "top_clearance")


class Design(BaseModel):
    """Fields of several values hold them separated by spaces."""

    model_config = ConfigDict(extra="allow")

    family: str
    # Each is WIDTHxDEPTHxHEIGHT in centimetres.
    sizes: str
    # Ends the name when there are several sizes.
    size_label: str = "{width:g} cm"
    # Several brands are only for generators whose geometry follows the brand.
    brands: str = " ".join(BRANDS)
    # The brand's `wood`, `paint`, `fabric` or `metal` palette, or colour ids.
    colors: str = "wood"
    materials: str = "wood"
    keywords: str = ""
    styles: str = ""
    rooms: str = ""
    mount: Mount | None = None
    elevation_cm: float = 0
    resizable: bool = True
    # Applies to the first brand.
    free: bool = False


def _get_swatches(design: Design, brand: Brand, seed: int) -> tuple[str, ...]:
    match design.colors:
        case "wood":
            return brand.wood_colors
        case "metal":
            return get_colors(brand.metal, "black", "brass", "chrome", "white", "copper")
        case "paint" | "fabric":
            palette = brand.paint_colors if design.colors == "paint" else brand.fabric_colors
            return (palette[0 if design.free else seed % _DEFAULT_COLOR_CHOICE_COUNT], *palette)
        case color_ids:
            return get_colors(*color_ids.split())


def _list_materials(design: Design, default_color: str) -> list[str]:
    """List the design's materials, and the timber or metal that its default colour depicts."""
    depicted = [color.id for color in COLORS.values() if color.hex == default_color]
    return [*design.materials.split(), *(name for name in depicted if name in MATERIALS)]


def _expand_options(name: str, design: Design) -> Iterator[tuple[str, dict[str, Any]]]:
    extra = design.model_extra or {}
    choices = [value if isinstance(value, list) else [value] for value in extra.values()]
    for values in itertools.product(*choices):
        options = dict(zip(extra, values, strict=True))
        yield name.format_map(options), options


def _define_products(
    category: str, name_template: str, design: Design, family: Family[Any]
) -> Iterator[ProductDefinition]:
    sizes = [Size(*map(float, text.split("x")))._asdict() for text in design.sizes.split()]
    brand_ids = design.brands.split()
    named_options = _expand_options(name_template, design)
    for (name, options), brand_id in itertools.product(named_options, brand_ids):
        seed = zlib.crc32(name.encode())
        series = SERIES_NAMES[brand_id][seed % len(SERIES_NAMES[brand_id])]
        swatches = _get_swatches(design, BRANDS[brand_id], seed)
        features = [
            f"{key}={value}"
            for key, value in sorted(options.items())
            if key not in _NON_STRUCTURAL_PARAMETERS
        ]
        features += [brand_id] if len(brand_ids) > 1 else []
        for size in sizes:
            label = f", {design.size_label.format_map(size)}" if len(sizes) > 1 else ""
            yield define_product(
                name=f"{series} {name}{label}",
                category=category,
                brand=brand_id,
                model=family.parse_spec({**options, **size, "brand": brand_id}),
                construction=",".join(features),
                colors=swatches,
                materials=_list_materials(design, swatches[0]),
                keywords=design.keywords.split(),
                styles=design.styles.split(),
                rooms=design.rooms.split() or None,
                resizable=design.resizable,
                mount=design.mount,
                elevation_cm=design.elevation_cm,
                free=design.free and brand_id == brand_ids[0],
            )


def load_designs(directory: Path, families: Iterable[Family[Any]]) -> Iterator[ProductDefinition]:
    """Yield the products of every TOML file in `directory`."""
    families_by_name = {family.name: family for family in families}
    for path in sorted(directory.glob("*.toml")):
        for category, defaults in tomllib.loads(path.read_text(encoding="utf-8")).items():
            for name, fields in defaults.pop("designs").items():
                design = Design.model_validate(defaults | fields)
                yield from _define_products(category, name, design, families_by_name[design.family])
