"""Named swatches, each in the colour family under which search finds it."""

from dataclasses import dataclass

from roomwright.catalog.taxonomy.terms import create_slug, index_terms


@dataclass(frozen=True)
class NamedColor:
    id: str
    name: str
    hex: str
    family: str


COLOR_FAMILIES = index_terms(
    ("white", "White", "off white"),
    ("beige", "Beige", "natural, neutral"),
    ("grey", "Grey", "gray"),
    ("black", "Black", ""),
    ("brown", "Brown", "espresso"),
    ("red", "Red", ""),
    ("orange", "Orange", ""),
    ("yellow", "Yellow", ""),
    ("green", "Green", ""),
    ("blue", "Blue", ""),
    ("purple", "Purple", "violet"),
    ("pink", "Pink", "rose"),
    ("gold", "Gold", "golden"),
    ("silver", "Silver", "nickel, stainless"),
)

_SWATCHES = {
    "white": {"White": "#F4F3EF", "Ivory": "#EFE8D8"},
    "beige": {"Cream": "#E6DAC3", "Sand": "#D2BE9C", "Taupe": "#A89886", "Ash": "#DCC6A0"},
    "grey": {"Light grey": "#C5C7C8", "Grey": "#8E9296", "Charcoal": "#45494E"},
    "black": {"Black": "#232426"},
    "brown": {
        "Oak": "#C69C68",
        "Pine": "#DDB87F",
        "Teak": "#A9703F",
        "Walnut": "#6F4A31",
        "Smoked oak": "#806247",
        "Mahogany": "#5A3325",
        "Tan": "#B47A48",
        "Cognac": "#94552D",
        "Chocolate": "#4B342A",
        "Bronze": "#6B563E",
    },
    "red": {"Red": "#B5372F", "Rust": "#A2543F", "Burgundy": "#6E2835"},
    "orange": {"Terracotta": "#C8754F", "Apricot": "#DDA47E", "Copper": "#B9734A"},
    "yellow": {"Mustard": "#CFA13D", "Yellow": "#EBCB63"},
    "green": {
        "Sage": "#8FA88F",
        "Olive": "#7C7F48",
        "Forest": "#35583F",
        "Emerald": "#1F6B55",
        "Mint": "#B7D6C2",
    },
    "blue": {
        "Sky": "#A7BBD3",
        "Denim": "#587699",
        "Navy": "#2D3E58",
        "Teal": "#2E6F73",
        "Turquoise": "#57B0B0",
    },
    "purple": {"Plum": "#62405E", "Lilac": "#B7A6CB"},
    "pink": {"Blush": "#DDB3AB", "Pink": "#D98A9C"},
    "gold": {"Brass": "#C5A059"},
    "silver": {"Steel": "#B4B8BC", "Chrome": "#D5D8DB"},
}

COLORS = {
    create_slug(name): NamedColor(create_slug(name), name, hex_color, family)
    for family, swatches in _SWATCHES.items()
    for name, hex_color in swatches.items()
}


def get_colors(*color_ids: str) -> tuple[str, ...]:
    return tuple(COLORS[color_id].hex for color_id in color_ids)
