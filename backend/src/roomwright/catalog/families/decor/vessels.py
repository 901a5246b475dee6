"""Turned vases and plant pots."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import PRIMARY_CERAMIC
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_lathe,
    create_smooth_mesh,
    smooth_path,
)

VesselShape = Literal[
    "bottle", "urn", "moon", "trumpet", "gourd", "teardrop", "cylinder", "tapered", "bowl", "belly"
]
Texture = Literal["smooth", "fluted", "ribbed"]

# (radius, height) as fractions of the vessel's own.
_PROFILES: dict[VesselShape, tuple[tuple[float, float], ...]] = {
    "bottle": ((0.85, 0), (1, 0.1), (1, 0.45), (0.4, 0.66), (0.28, 0.85), (0.34, 1)),
    "urn": ((0.5, 0), (0.8, 0.3), (1, 0.62), (0.5, 0.86), (0.62, 1)),
    "moon": ((0.45, 0), (0.88, 0.2), (1, 0.48), (0.8, 0.78), (0.36, 0.93), (0.38, 1)),
    "trumpet": ((0.7, 0), (0.42, 0.25), (0.55, 0.7), (1, 1)),
    "gourd": ((0.6, 0), (1, 0.22), (0.45, 0.5), (0.72, 0.7), (0.3, 0.9), (0.32, 1)),
    "teardrop": ((0.6, 0), (1, 0.22), (0.6, 0.62), (0.26, 1)),
    "cylinder": ((0.94, 0), (1, 0.08), (1, 0.5), (1, 1)),
    "tapered": ((0.68, 0), (0.85, 0.5), (1, 1)),
    "bowl": ((0.5, 0), (0.88, 0.35), (1, 1)),
    "belly": ((0.7, 0), (1, 0.42), (0.88, 0.78), (0.92, 1)),
}


class VaseParameters(BrandedParameters):
    shape: VesselShape
    texture: Texture = "smooth"


def create_vessel(shape: VesselShape, texture: Texture, diameter: float, height: float) -> Mesh:
    outside = smooth_path(_PROFILES[shape], 48 if texture == "ribbed" else 18)
    if texture == "ribbed":
        outside[:, 0] *= 1 - 0.05 * (np.arange(len(outside)) % 3 == 1)
    outside *= (diameter / 2 / outside[:, 0].max(), height)
    inside = outside[: len(outside) // 2 : -2] * (0.9, 1)
    profile = [(0, 0), *outside, *inside, (0, inside[-1, 1])]
    if texture != "fluted":
        return create_lathe(profile, 28)
    vessel = create_lathe(profile, 80)
    vertices = vessel.vertices.copy()
    vertices[:, ::2] *= 0.965 + 0.035 * np.cos(20 * np.arctan2(vertices[:, 2:], vertices[:, :1]))
    return create_smooth_mesh(vertices, vessel.faces)


def build_vase(vase: VaseParameters) -> Model:
    builder = ModelBuilder()
    builder.add(PRIMARY_CERAMIC, create_vessel(vase.shape, vase.texture, vase.width, vase.height))
    return builder.build()


VASE = Family("vase", VaseParameters, build_vase)
