"""A model: one mesh per material slot."""

from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from roomwright.catalog.modeling.materials import Material
from roomwright.catalog.modeling.mesh import FloatArray, Mesh, merge_meshes


@dataclass(frozen=True)
class Part:
    material: Material
    mesh: Mesh


@dataclass(frozen=True)
class Model:
    parts: tuple[Part, ...]

    @property
    def bounds(self) -> FloatArray:
        corners = np.concatenate([part.mesh.bounds for part in self.parts])
        return np.array([corners.min(axis=0), corners.max(axis=0)])

    @property
    def size(self) -> tuple[float, float, float]:
        """Width, depth and height in centimetres."""
        width, height, depth = np.ptp(self.bounds, axis=0).tolist()
        return width, depth, height

    @property
    def triangle_count(self) -> int:
        return sum(len(part.mesh.faces) for part in self.parts)


class ModelBuilder:
    def __init__(self) -> None:
        self._meshes: defaultdict[Material, list[Mesh]] = defaultdict(list)

    def add(self, material: Material, *meshes: Mesh) -> None:
        for mesh in meshes:
            self._meshes[material].append(mesh)

    def add_model(self, model: Model, x: float = 0, y: float = 0, z: float = 0) -> None:
        for part in model.parts:
            self.add(part.material, part.mesh.translate(x, y, z))

    def build(self) -> Model:
        primary_count = sum(material.color is None for material in self._meshes)
        if primary_count != 1:
            raise ValueError(f"A model needs exactly 1 primary material, got {primary_count}")
        return Model(
            tuple(Part(material, merge_meshes(meshes)) for material, meshes in self._meshes.items())
        )


def fit_model(model: Model, width: float, depth: float, height: float) -> Model:
    """Scale `model` to the given size and centre its footprint on the origin, at y = 0."""
    minimum, maximum = model.bounds
    offset = -(minimum + maximum) / 2
    offset[1] = -minimum[1]
    factors = np.array((width, height, depth)) / (maximum - minimum)
    return Model(
        tuple(
            Part(part.material, part.mesh.translate(*offset).scale(*factors))
            for part in model.parts
        )
    )
