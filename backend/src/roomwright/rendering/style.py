"""The look that a picture is asked to have. The default keeps the plan's own colours."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from roomwright.plans.entities import Color
from roomwright.schemas import ApiModel

MAX_LIGHT_LEVEL = 3

# 0 is neutral, and one step is a clearly visible change.
LightLevel = Annotated[int, Field(ge=-MAX_LIGHT_LEVEL, le=MAX_LIGHT_LEVEL)]


class InteriorStyle(StrEnum):
    SCANDINAVIAN = "scandinavian"
    MODERN = "modern"
    MINIMALIST = "minimalist"
    INDUSTRIAL = "industrial"
    TRADITIONAL = "traditional"
    FARMHOUSE = "farmhouse"
    RUSTIC = "rustic"
    MID_CENTURY = "mid-century"
    COASTAL = "coastal"
    BOHEMIAN = "bohemian"
    GLAM = "glam"
    JAPANDI = "japandi"
    MEDITERRANEAN = "mediterranean"
    MOODY = "moody"


class TimeOfDay(StrEnum):
    MORNING = "morning"
    NOON = "noon"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    NIGHT = "night"


class SurfaceMaterial(StrEnum):
    """A material of walls and ceilings."""

    PAINT = "paint"
    PLASTER = "plaster"
    BRICK = "brick"
    PANELING = "paneling"
    WOOD = "wood"
    TILES = "tiles"
    CONCRETE = "concrete"
    MARBLE = "marble"


class FlooringMaterial(StrEnum):
    """A plan's `FloorMaterial`, or marble."""

    PLAIN = "plain"
    PLANKS = "planks"
    HERRINGBONE = "herringbone"
    TILES = "tiles"
    CARPET = "carpet"
    CONCRETE = "concrete"
    MARBLE = "marble"


class FurnitureMaterial(StrEnum):
    FABRIC = "fabric"
    VELVET = "velvet"
    LEATHER = "leather"
    WOOD = "wood"
    PAINT = "paint"
    METAL = "metal"
    MARBLE = "marble"
    RATTAN = "rattan"


class FurnitureKind(StrEnum):
    SOFA = "sofa"
    ARMCHAIR = "armchair"
    CHAIR = "chair"
    TABLE = "table"
    BED = "bed"
    STORAGE = "storage"
    KITCHEN = "kitchen"
    RUG = "rug"
    CURTAINS = "curtains"
    CUSHIONS = "cushions"
    LAMP = "lamp"
    PLANT = "plant"
    ART = "art"
    MIRROR = "mirror"
    TELEVISION = "television"


class Decor(StrEnum):
    PLANTS = "plants"
    CURTAINS = "curtains"
    FLOOR_LAMP = "floorLamp"


class SurfaceFinish(ApiModel):
    color: Color | None = None
    material: SurfaceMaterial | None = None


class FloorFinish(ApiModel):
    color: Color | None = None
    material: FlooringMaterial | None = None


class FurnitureFinish(ApiModel):
    """Applies to the part of a model that takes the item's colour."""

    color: Color | None = None
    material: FurnitureMaterial | None = None


class Palette(ApiModel):
    """A null colour or material, or a missing kind, keeps the plan's own."""

    walls: SurfaceFinish = SurfaceFinish()
    ceiling: SurfaceFinish = SurfaceFinish()
    floor: FloorFinish = FloorFinish()
    furniture: dict[FurnitureKind, FurnitureFinish] = Field(default={})


class RenderStyle(Palette):
    """The inherited fields override the palette of `interiorStyle`."""

    interior_style: InteriorStyle | None = None
    time_of_day: TimeOfDay = TimeOfDay.AFTERNOON
    warmth: LightLevel = 0
    brightness: LightLevel = 0
    hidden_kinds: list[FurnitureKind] = Field(default=[], max_length=len(FurnitureKind))
    added_decor: list[Decor] = Field(default=[], max_length=len(Decor))


_CATEGORIES_BY_KIND = {
    FurnitureKind.SOFA: "sofas sectional-sofas sofa-beds chaise-lounges outdoor-sofas",
    FurnitureKind.ARMCHAIR: "armchairs recliners rocking-chairs ottomans bean-bags",
    FurnitureKind.CHAIR: (
        "dining-chairs folding-chairs bar-stools stools benches office-chairs gaming-chairs "
        "kids-chairs outdoor-chairs"
    ),
    FurnitureKind.TABLE: (
        "dining-tables coffee-tables side-tables console-tables bar-tables folding-tables desks "
        "dressing-tables meeting-tables kids-tables outdoor-tables"
    ),
    FurnitureKind.BED: "beds adjustable-beds daybeds headboards kids-beds bunk-beds cots",
    FurnitureKind.STORAGE: (
        "wardrobes dressers nightstands bookcases wall-shelves sideboards accent-cabinets "
        "display-cabinets tv-stands shoe-storage office-storage-cabinets bathroom-storage "
        "bathroom-vanities"
    ),
    FurnitureKind.KITCHEN: (
        "kitchen-base-cabinets kitchen-wall-cabinets pantry-cabinets kitchen-islands kitchen-sinks"
    ),
    FurnitureKind.RUG: "rugs",
    FurnitureKind.CURTAINS: "curtains",
    FurnitureKind.CUSHIONS: "cushions",
    FurnitureKind.LAMP: (
        "pendant-lights chandeliers flush-mount-lights floor-lamps table-lamps wall-lights "
        "vanity-lights"
    ),
    FurnitureKind.PLANT: "plants",
    FurnitureKind.ART: "wall-art",
    FurnitureKind.MIRROR: "mirrors",
    FurnitureKind.TELEVISION: "televisions",
}

# Keyed by the id of a catalogue category. No style changes a category that is absent.
KINDS_BY_CATEGORY = {
    category: kind
    for kind, categories in _CATEGORIES_BY_KIND.items()
    for category in categories.split()
}
