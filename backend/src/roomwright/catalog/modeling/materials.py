"""Material slots and the physically based surface of each kind of material."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from roomwright.catalog.modeling.mesh import FloatArray
from roomwright.catalog.taxonomy import BRANDS, COLORS

MaterialKind = Literal[
    "fabric", "velvet", "leather", "wood", "paint", "plastic", "metal", "chrome", "mirror",
    "glass", "stone", "ceramic", "rattan", "foliage", "emissive",
]  # fmt: skip


@dataclass(frozen=True)
class Material:
    kind: MaterialKind
    # None marks the primary slot, which takes the user's colour.
    color: str | None = None


@dataclass(frozen=True)
class Surface:
    roughness: float
    metallic: float = 0
    opacity: float = 1


# Metals stay partly diffuse so that they keep their colour without an environment map.
SURFACES: dict[MaterialKind, Surface] = {
    "fabric": Surface(0.95),
    "velvet": Surface(0.75),
    "leather": Surface(0.45),
    "wood": Surface(0.55),
    "paint": Surface(0.5),
    "plastic": Surface(0.38),
    "metal": Surface(0.38, metallic=0.5),
    "chrome": Surface(0.18, metallic=0.7),
    "mirror": Surface(0.05, metallic=0.7),
    "glass": Surface(0.05, opacity=0.35),
    "stone": Surface(0.3),
    "ceramic": Surface(0.15),
    "rattan": Surface(0.75),
    "foliage": Surface(0.55),
    "emissive": Surface(0.9),
}


def get_wood(brand_id: str) -> Material:
    return Material("wood", COLORS[BRANDS[brand_id].wood].hex)


def get_metal(brand_id: str) -> Material:
    metal = BRANDS[brand_id].metal
    return Material("chrome" if metal == "chrome" else "metal", COLORS[metal].hex)


def decode_color(hex_color: str) -> FloatArray:
    """Convert sRGB `#RRGGBB` to linear RGB."""
    channels = np.array(list(bytes.fromhex(hex_color[1:]))) / 255
    curve = ((channels + 0.055) / 1.055) ** 2.4
    return np.asarray(np.where(channels <= 0.04045, channels / 12.92, curve))


def encode_srgb(linear: FloatArray) -> FloatArray:
    """Convert linear RGB to sRGB in the range 0 to 1."""
    channels = linear.clip(0, 1)
    curve = 1.055 * channels ** (1 / 2.4) - 0.055
    return np.asarray(np.where(channels <= 0.0031308, channels * 12.92, curve))
