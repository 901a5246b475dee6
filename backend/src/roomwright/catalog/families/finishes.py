"""Finishes: what a product's primary material is, and how shoppers name and colour it."""

from dataclasses import dataclass
from typing import Literal

from roomwright.catalog.families.definition import Parameters
from roomwright.catalog.modeling import Material, MaterialKind, get_metal, get_wood
from roomwright.catalog.taxonomy import BRANDS, COLORS, MATERIALS, get_colors

FinishId = Literal[
    "fabric", "linen", "boucle", "velvet", "leather", "mesh", "wood", "teak", "paint", "rattan",
    "metal", "plastic", "acrylic", "glass", "marble", "concrete",
]  # fmt: skip

CANE = Material("rattan", "#D8B984")
DARK_PLASTIC = Material("plastic", "#2A2B2E")
WHITE_LINEN = Material("fabric", "#F1EFEA")
CREAM_FABRIC = Material("fabric", "#E3DAC8")


@dataclass(frozen=True)
class Finish:
    kind: MaterialKind
    materials: tuple[str, ...]
    # Keys of COLORS. Empty selects the brand's palette for the material kind.
    color_ids: str = ""


FINISHES: dict[FinishId, Finish] = {
    "fabric": Finish("fabric", ("fabric",)),
    "linen": Finish("fabric", ("linen", "fabric")),
    "boucle": Finish("fabric", ("boucle", "fabric"), "ivory cream taupe sage terracotta charcoal"),
    "velvet": Finish("velvet", ("velvet", "fabric")),
    "leather": Finish("leather", ("leather",), "cognac tan chocolate black cream olive burgundy"),
    "mesh": Finish("fabric", ("mesh",), "charcoal grey denim sage red white black"),
    "wood": Finish("wood", ("wood",)),
    "teak": Finish("wood", ("teak", "wood"), "teak oak smoked-oak grey white"),
    "paint": Finish("paint", ("wood",)),
    "rattan": Finish("rattan", ("rattan",), "pine tan taupe white charcoal"),
    "metal": Finish("metal", ("metal",)),
    "plastic": Finish("plastic", ("plastic",)),
    "acrylic": Finish("glass", ("acrylic", "plastic"), "sky light-grey charcoal apricot mint"),
    "glass": Finish("glass", ("glass",), "sky mint grey bronze"),
    "marble": Finish("stone", ("marble", "stone"), "ivory white sand charcoal forest"),
    "concrete": Finish("stone", ("concrete", "stone"), "light-grey grey sand charcoal"),
}
_SOFT_KINDS = ("fabric", "velvet", "leather")


class FinishedParameters(Parameters):
    """Parameters with a brand, which supplies the secondary woods and metals, and a finish."""

    brand: str
    finish: FinishId

    @property
    def primary(self) -> Material:
        return Material(FINISHES[self.finish].kind)

    @property
    def is_upholstered(self) -> bool:
        return self.primary.kind in _SOFT_KINDS

    @property
    def wood(self) -> Material:
        """The material of wooden parts: a timber finish covers them too."""
        is_timber = self.primary.kind in ("wood", "paint", "rattan")
        return self.primary if is_timber else get_wood(self.brand)

    @property
    def metal(self) -> Material:
        return self.primary if self.finish == "metal" else get_metal(self.brand)

    def get_leg_material(self, style: str) -> Material:
        is_brass = style == "sabre" and self.brand == "luxe"
        is_metal = is_brass or style in ("pin", "hairpin", "sled") or self.finish == "metal"
        return self.metal if is_metal else self.wood


def get_finish_colors(finish_id: FinishId, brand_id: str) -> tuple[str, ...]:
    finish, brand = FINISHES[finish_id], BRANDS[brand_id]
    if finish.color_ids:
        return get_colors(*finish.color_ids.split())
    if finish.kind in _SOFT_KINDS:
        return brand.fabric_colors
    return brand.wood_colors if finish.kind == "wood" else brand.paint_colors


def get_finish_materials(finish_id: FinishId, brand_id: str) -> tuple[str, ...]:
    """Return keys of MATERIALS, with the species of the brand's timber for a wood finish."""
    species = COLORS[BRANDS[brand_id].wood].name.split()[-1].lower()
    has_species = finish_id == "wood" and species in MATERIALS
    return FINISHES[finish_id].materials + ((species,) if has_species else ())
