"""Potted plants. The pot takes the user's colour."""

import numpy as np

from roomwright.catalog.families.decor.foliage import Species, grow_plant
from roomwright.catalog.families.decor.vessels import Texture, VesselShape, create_vessel
from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import PRIMARY_CERAMIC
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.modeling import Material, Model, ModelBuilder, create_cylinder, merge_meshes

_SOIL = Material("stone", "#3B2E25")
_BARK = Material("wood", "#75604A")
_SPECIES = {
    "fiddle-leaf fig": Species("trunk", "#3E7038", 34, 0.3, 0.66, 70, trunk_height=0.25),
    "rubber": Species("trunk", "#2C5238", 24, 0.32, 0.48, 65, 0.35, trunk_height=0.1),
    "monstera": Species("stalks", "#2F6B3C", 15, 0.4, 0.9, 95, is_split=True),
    "bird of paradise": Species("stalks", "#3F7D45", 11, 0.55, 0.36, 40),
    "calathea": Species("stalks", "#4F8553", 26, 0.36, 0.55, 75),
    "pilea": Species("stalks", "#5C9A48", 34, 0.19, 1, 100, 0.1),
    "snake": Species("rosette", "#47744A", 20, 1, 0.1, 15, 0.04),
    "aloe": Species("rosette", "#6E9C78", 24, 0.8, 0.15, 50, 0.12),
    "yucca": Species("rosette", "#4C8244", 60, 0.5, 0.09, 105, 0.2, trunk_height=0.55),
    "spider": Species("rosette", "#7FAE5E", 60, 0.7, 0.05, 60, 0.55),
    "areca palm": Species("fronds", "#4F8F42", 14, 0.24, 0.14, 26),
    "parlour palm": Species("fronds", "#3C7A3F", 11, 0.28, 0.13, 70, trunk_height=0.6),
    "fern": Species("fronds", "#5A9A45", 24, 0.14, 0.34, 62),
    "olive": Species("canopy", "#738A62", 520, 0.085, 0.3, trunk_height=0.36),
    "weeping fig": Species("canopy", "#417C3D", 480, 0.1, 0.5, trunk_height=0.22),
    "bay": Species("canopy", "#34612F", 560, 0.07, 0.55, trunk_height=0.52),
    "boxwood": Species("canopy", "#46793A", 600, 0.13, 0.65, trunk_height=0.03),
    "cactus": Species("cactus", "#5B8A58", 3, 1, 1),
}


class PlantParameters(BrandedParameters):
    species: str
    pot: VesselShape


def build_plant(plant: PlantParameters) -> Model:
    width, depth, height = plant.size
    builder, species = ModelBuilder(), _SPECIES[plant.species]
    pot_height = min(height * 0.3, 14 + height * 0.12)
    pot_diameter = min(pot_height * 1.15, width * 0.75)
    texture: Texture = "ribbed" if plant.pot == "belly" else "smooth"
    builder.add(PRIMARY_CERAMIC, create_vessel(plant.pot, texture, pot_diameter, pot_height))
    soil_y = pot_height * 0.88
    builder.add(_SOIL, create_cylinder(pot_diameter * 0.43, 1).translate(y=soil_y - 1))

    # A plant has no true proportions, so its crown is grown to fill the listed size.
    growth = grow_plant(species)
    leaves, stems = merge_meshes(growth.leaves), merge_meshes(growth.stems)
    extent = np.ptp(leaves.bounds, axis=0)
    factors = (width / extent[0], (height - soil_y) / leaves.bounds[1, 1], depth / extent[2])
    builder.add(Material("foliage", species.color), leaves.scale(*factors).translate(y=soil_y))
    builder.add(_BARK, stems.scale(*factors).translate(y=soil_y))
    return builder.build()


PLANT = Family("plant", PlantParameters, build_plant)
