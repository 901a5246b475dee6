"""Rooms, styles and materials, with the words that shoppers use for them."""

import re
import unicodedata
from dataclasses import dataclass


@dataclass(frozen=True)
class Term:
    id: str
    name: str
    synonyms: tuple[str, ...]


Room = Term


def create_slug(text: str) -> str:
    unaccented = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.sub(r"[^a-z0-9]+", "-", unaccented.lower()).strip("-")


def split_list(text: str) -> tuple[str, ...]:
    """Split comma-separated `text` into its non-empty entries."""
    return tuple(entry.strip() for entry in text.split(",") if entry.strip())


def index_terms(*rows: tuple[str, str, str]) -> dict[str, Term]:
    return {key: Term(key, name, split_list(synonyms)) for key, name, synonyms in rows}


ROOMS = index_terms(
    ("living", "Living room", "lounge, sitting room, family room, front room"),
    ("bedroom", "Bedroom", "guest room, master bedroom"),
    ("dining", "Dining room", "dining area, breakfast nook"),
    ("kitchen", "Kitchen", "kitchenette"),
    ("bathroom", "Bathroom", "bath room, washroom, ensuite, restroom, powder room"),
    ("office", "Office", "study, home office, workspace"),
    ("kids", "Children's room", "nursery, playroom, kids room"),
    ("hallway", "Hallway", "hall, entryway, entrance, foyer, mudroom"),
    ("laundry", "Laundry room", "utility room"),
    ("outdoor", "Outdoor", "garden, patio, balcony, terrace, porch, deck"),
)

STYLES = index_terms(
    ("scandinavian", "Scandinavian", "scandi"),
    ("modern", "Modern", "contemporary"),
    ("minimalist", "Minimalist", "minimal"),
    ("industrial", "Industrial", "urban"),
    ("traditional", "Traditional", "classic, antique, victorian"),
    ("farmhouse", "Farmhouse", "country, cottage"),
    ("rustic", "Rustic", "reclaimed"),
    ("mid-century", "Mid-century", "mid century, midcentury, retro, vintage"),
    ("coastal", "Coastal", "beach, nautical"),
    ("bohemian", "Bohemian", "boho"),
    ("glam", "Glam", "art deco, glamorous, luxury"),
    ("japandi", "Japandi", "japanese"),
)

MATERIALS = index_terms(
    ("fabric", "Fabric", "upholstered, textile, cloth"),
    ("velvet", "Velvet", "velour"),
    ("linen", "Linen", ""),
    ("boucle", "Bouclé", "boucle, teddy, sherpa"),
    ("leather", "Leather", "faux leather"),
    ("wool", "Wool", "woollen"),
    ("cotton", "Cotton", "canvas"),
    ("jute", "Jute", "sisal, seagrass"),
    ("wood", "Wood", "wooden, timber, solid wood, hardwood"),
    ("oak", "Oak", ""),
    ("walnut", "Walnut", ""),
    ("ash", "Ash", ""),
    ("teak", "Teak", ""),
    ("pine", "Pine", ""),
    ("rattan", "Rattan", "wicker, cane"),
    ("metal", "Metal", "steel, iron, aluminium, aluminum"),
    ("brass", "Brass", ""),
    ("chrome", "Chrome", ""),
    ("glass", "Glass", ""),
    ("acrylic", "Acrylic", "perspex"),
    ("plastic", "Plastic", "resin, polypropylene"),
    ("mesh", "Mesh", ""),
    ("marble", "Marble", ""),
    ("stone", "Stone", "granite, travertine, quartz"),
    ("concrete", "Concrete", "cement"),
    ("ceramic", "Ceramic", "porcelain, stoneware"),
    ("paper", "Paper", ""),
)
