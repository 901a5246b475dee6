"""Roomwright's own collections and the details that make each one recognisable."""

from dataclasses import dataclass
from typing import Literal

from roomwright.catalog.taxonomy.colors import get_colors

LegStyle = Literal[
    "tapered", "turned", "block", "square", "pin", "hairpin", "bun", "sabre", "cylinder"
]
HandleStyle = Literal["knob", "bar", "bow", "cup", "ring", "edge", "tab"]
FrontStyle = Literal["slab", "shaker", "raised", "fluted", "louvred", "planked", "framed"]


@dataclass(frozen=True)
class Brand:
    id: str
    name: str
    description: str
    styles: tuple[str, ...]
    leg: LegStyle
    handle: HandleStyle
    front: FrontStyle
    # `wood` and `metal` are keys of COLORS; the palettes hold hex colours.
    wood: str
    metal: str
    wood_colors: tuple[str, ...]
    fabric_colors: tuple[str, ...]
    paint_colors: tuple[str, ...]


_BRANDS = (
    Brand(
        "nordic", "Roomwright Nordic", "Pale oak, tapered legs and soft, quiet colours.",
        ("scandinavian", "modern"), "tapered", "knob", "slab", "oak", "black",
        get_colors("oak", "ash", "walnut", "white", "black", "sage"),
        get_colors("sage", "cream", "apricot", "sky", "navy", "rust", "light-grey"),
        get_colors("white", "sage", "light-grey", "sky", "blush", "black"),
    ),
    Brand(
        "studio", "Roomwright Studio", "Clean lines, slim steel and confident colour.",
        ("modern", "minimalist"), "pin", "edge", "slab", "ash", "chrome",
        get_colors("ash", "white", "black", "oak", "grey", "navy"),
        get_colors("denim", "light-grey", "charcoal", "mustard", "red", "olive", "white"),
        get_colors("white", "black", "grey", "denim", "yellow", "red", "mint"),
    ),
    Brand(
        "loft", "Roomwright Loft", "Black steel, smoked oak and worn leather.",
        ("industrial", "rustic"), "hairpin", "bar", "planked", "smoked-oak", "black",
        get_colors("smoked-oak", "teak", "oak", "charcoal", "black"),
        get_colors("charcoal", "teal", "rust", "olive", "grey", "cognac", "black"),
        get_colors("charcoal", "black", "olive", "rust", "navy", "steel"),
    ),
    Brand(
        "heritage", "Roomwright Heritage", "Turned legs, rolled arms and panelled fronts.",
        ("traditional", "farmhouse"), "turned", "cup", "raised", "mahogany", "bronze",
        get_colors("mahogany", "oak", "walnut", "ivory", "pine", "black"),
        get_colors("sand", "forest", "burgundy", "navy", "ivory", "grey", "denim"),
        get_colors("ivory", "sage", "navy", "forest", "grey", "burgundy"),
    ),
    Brand(
        "midcentury", "Roomwright Midcentury", "Walnut, splayed legs and warm sixties tones.",
        ("mid-century", "modern"), "tapered", "bow", "framed", "walnut", "brass",
        get_colors("walnut", "teak", "oak", "black", "white"),
        get_colors("mustard", "teal", "terracotta", "olive", "cream", "charcoal", "turquoise"),
        get_colors("teal", "mustard", "ivory", "terracotta", "olive", "black"),
    ),
    Brand(
        "coastal", "Roomwright Coastal", "Painted timber, rattan and washed linen.",
        ("coastal", "farmhouse", "bohemian"), "square", "tab", "louvred", "pine", "steel",
        get_colors("pine", "white", "ash", "sky", "light-grey", "navy"),
        get_colors("ivory", "sky", "sand", "denim", "mint", "blush", "navy"),
        get_colors("white", "sky", "mint", "navy", "sand", "turquoise"),
    ),
    Brand(
        "luxe", "Roomwright Luxe", "Velvet, fluting, marble and brass.",
        ("glam", "modern"), "sabre", "ring", "fluted", "chocolate", "brass",
        get_colors("chocolate", "black", "ivory", "walnut", "navy"),
        get_colors("emerald", "navy", "blush", "plum", "ivory", "mustard", "black"),
        get_colors("navy", "emerald", "ivory", "black", "blush", "plum"),
    ),
    Brand(
        "zen", "Roomwright Zen", "Low, rounded forms in ash and earth tones.",
        ("japandi", "minimalist"), "cylinder", "edge", "shaker", "ash", "charcoal",
        get_colors("ash", "oak", "smoked-oak", "black", "ivory"),
        get_colors("cream", "taupe", "olive", "terracotta", "charcoal", "ivory", "lilac"),
        get_colors("cream", "taupe", "charcoal", "olive", "terracotta", "white"),
    ),
)  # fmt: skip

BRANDS = {brand.id: brand for brand in _BRANDS}
