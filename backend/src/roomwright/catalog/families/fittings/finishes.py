"""The materials that keep their colour, and the primary material of each kind."""

from roomwright.catalog.modeling import Material

PRIMARY_CERAMIC = Material("ceramic")
PRIMARY_FABRIC = Material("fabric")
PRIMARY_METAL = Material("metal")
PRIMARY_PAINT = Material("paint")
PRIMARY_WOOD = Material("wood")

BLACK_GLASS = Material("ceramic", "#17191C")
CANE = Material("rattan", "#D3B27C")
CHROME = Material("chrome", "#D5D8DB")
DISPLAY = Material("emissive", "#9FD8F2")
FLAME = Material("emissive", "#FF9A3C")
GLASS = Material("glass", "#D6E8EC")
GRAPHITE = Material("metal", "#4A4E54")
IRON = Material("metal", "#26272A")
LINEN = Material("fabric", "#EFE8D8")
MARBLE = Material("stone", "#ECEAE5")
MIRROR = Material("mirror", "#D3E1E8")
OPAL = Material("emissive", "#FFF3DA")
PORCELAIN = Material("ceramic", "#F7F7F5")
SLATE = Material("stone", "#46494D")
STEEL = Material("metal", "#B4B8BC")
WHITE_PAINT = Material("paint", "#F4F3EF")

# For books, clothes and other contents.
ACCENTS = (Material("fabric", "#B5654A"), Material("fabric", "#40566F"), LINEN)
