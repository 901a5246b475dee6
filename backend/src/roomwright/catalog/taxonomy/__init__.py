"""The vocabulary by which products are classified, browsed and searched."""

from roomwright.catalog.taxonomy.brands import BRANDS, Brand, FrontStyle, HandleStyle, LegStyle
from roomwright.catalog.taxonomy.category import CATEGORIES, Category, Mount, Role
from roomwright.catalog.taxonomy.colors import COLOR_FAMILIES, COLORS, NamedColor, get_colors
from roomwright.catalog.taxonomy.terms import MATERIALS, ROOMS, STYLES, Room, Term, create_slug

__all__ = [
    "BRANDS", "CATEGORIES", "COLORS", "COLOR_FAMILIES", "MATERIALS", "ROOMS", "STYLES", "Brand",
    "Category", "FrontStyle", "HandleStyle", "LegStyle", "Mount", "NamedColor", "Role", "Room",
    "Term", "create_slug", "get_colors",
]  # fmt: skip
