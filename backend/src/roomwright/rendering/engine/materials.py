"""Every material that a picture can hold. A surface adds its own colour."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

from roomwright.rendering.engine.patterns import masonry, textiles, wood
from roomwright.rendering.engine.patterns.pattern import Pattern, create_flat_pattern

TexturedName = Literal[
    "emulsion", "plaster", "concrete", "brick", "paneling", "wall_tiles", "floor_tiles", "marble",
    "marble_slabs", "planks", "herringbone", "cladding", "wood", "fabric", "velvet", "leather",
    "pile", "rattan", "paint", "plastic", "ceramic", "metal", "chrome", "foliage", "matte",
]  # fmt: skip
MaterialName = TexturedName | Literal["glass", "mirror"]


@dataclass(frozen=True)
class TexturedMaterial:
    create_pattern: Callable[[], Pattern]
    # None for a material with no gloss at all.
    roughness: float | None = None
    metallic: float = 0
    # The turn of the pattern on its surface.
    rotation_deg: float = 0


MATERIALS: dict[MaterialName, TexturedMaterial] = {
    "emulsion": TexturedMaterial(masonry.create_paint),
    "plaster": TexturedMaterial(masonry.create_plaster),
    "concrete": TexturedMaterial(masonry.create_concrete, 0.42),
    "brick": TexturedMaterial(masonry.create_brick),
    "paneling": TexturedMaterial(wood.create_paneling, 0.5),
    "wall_tiles": TexturedMaterial(masonry.create_wall_tiles, 0.16),
    "floor_tiles": TexturedMaterial(masonry.create_floor_tiles, 0.28),
    "marble": TexturedMaterial(masonry.create_marble, 0.18),
    "marble_slabs": TexturedMaterial(masonry.create_marble_slabs, 0.13),
    "planks": TexturedMaterial(wood.create_planks, 0.34),
    "herringbone": TexturedMaterial(wood.create_herringbone, 0.32, rotation_deg=45),
    "cladding": TexturedMaterial(wood.create_planks, 0.6),
    "wood": TexturedMaterial(wood.create_veneer, 0.47),
    "fabric": TexturedMaterial(textiles.create_fabric),
    # A broad reflection in the cloth's own colour stands for the sheen of its pile.
    "velvet": TexturedMaterial(textiles.create_velvet, 0.62, metallic=0.55),
    "leather": TexturedMaterial(textiles.create_leather, 0.4),
    "pile": TexturedMaterial(textiles.create_pile),
    "rattan": TexturedMaterial(textiles.create_cane, 0.55),
    "paint": TexturedMaterial(create_flat_pattern, 0.38),
    "plastic": TexturedMaterial(create_flat_pattern, 0.33),
    "ceramic": TexturedMaterial(create_flat_pattern, 0.12),
    "metal": TexturedMaterial(create_flat_pattern, 0.34, metallic=0.8),
    "chrome": TexturedMaterial(create_flat_pattern, 0.13, metallic=1),
    "foliage": TexturedMaterial(textiles.create_velvet, 0.52),
    "matte": TexturedMaterial(create_flat_pattern),
}
