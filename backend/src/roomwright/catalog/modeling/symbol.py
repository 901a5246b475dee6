"""Derives a model's top-view plan symbol from the outlines of its visible components."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from roomwright.catalog.modeling.materials import Material
from roomwright.catalog.modeling.mesh import FloatArray, IndexArray, Mesh, get_face_normals
from roomwright.catalog.modeling.model import Model, Part

MAX_SHAPE_COUNT = 40
# Areas and distances are fractions of the footprint.
_MIN_VISIBLE_AREA = 0.002
_TOLERANCE = 0.003
_MAX_CANDIDATE_COUNT = 160


@dataclass(frozen=True)
class SymbolShape:
    # Points from -0.5 to 0.5 with the front at +y. Rings after the first are holes.
    rings: list[list[tuple[float, float]]]
    # None stands for the item's own colour.
    color: str | None
    # A brightness factor: 1 leaves the colour as it is.
    shade: float


@dataclass(frozen=True)
class _Component:
    material: Material
    triangles: FloatArray
    area: float
    # The mean height of the upward faces, weighted by their area.
    elevation: float


def _label_faces(mesh: Mesh) -> IndexArray:
    """Give faces that are connected through equal vertex positions the same label."""
    _, vertex_indices = np.unique(mesh.vertices.round(4), axis=0, return_inverse=True)
    faces = vertex_indices.ravel()[mesh.faces]
    labels = np.arange(len(mesh.vertices))
    while np.ptp(labels[faces], axis=1).any():
        np.minimum.at(labels, labels[faces], labels[faces].min(axis=1, keepdims=True))
        while (labels != labels[labels]).any():
            labels = labels[labels]
    return labels[faces[:, 0]]


def _list_components(part: Part, bounds: FloatArray) -> Iterator[_Component]:
    vertices = (part.mesh.vertices - bounds.mean(axis=0)) / np.ptp(bounds, axis=0)
    areas = get_face_normals(vertices, part.mesh.faces)[:, 1] / 2
    labels = np.where(areas > 1e-9, _label_faces(part.mesh), -1)
    totals = np.bincount(labels + 1, weights=areas)[1:]
    for label in np.flatnonzero(totals > _MIN_VISIBLE_AREA):
        triangles = vertices[part.mesh.faces[labels == label]]
        elevation = triangles[..., 1].mean(axis=1) @ areas[labels == label] / totals[label]
        yield _Component(part.material, triangles[..., ::2], totals[label], elevation)


def _get_outline(component: _Component) -> BaseGeometry:
    hull = shapely.LineString(component.triangles.reshape(-1, 2)).convex_hull
    if abs(hull.area - component.area) < 0.03 * hull.area:
        return hull.simplify(_TOLERANCE)
    union = shapely.union_all(shapely.polygons(component.triangles))
    return union.buffer(_TOLERANCE / 4, join_style="bevel").simplify(_TOLERANCE)


def _create_shapes(outline: BaseGeometry, color: str | None, shade: float) -> list[SymbolShape]:
    return [
        SymbolShape(
            [
                [(x, y) for x, y in np.array(ring.coords)[:-1].clip(-0.5, 0.5).round(3).tolist()]
                for ring in (polygon.exterior, *polygon.interiors)
                if shapely.Polygon(ring).area >= _MIN_VISIBLE_AREA
            ],
            color,
            round(shade, 2),
        )
        for polygon in shapely.get_parts(outline)
        if polygon.area >= _MIN_VISIBLE_AREA
    ]


def create_symbol(model: Model) -> list[SymbolShape]:
    """Return shapes in painting order. A model without large components gets its convex hull."""
    bounds = model.bounds
    components = [entry for part in model.parts for entry in _list_components(part, bounds)]
    candidates = sorted(components, key=lambda entry: -entry.area)[:_MAX_CANDIDATE_COUNT]
    covered: BaseGeometry = shapely.Polygon()
    visible = []
    for component in sorted(candidates, key=lambda entry: -entry.elevation):
        outline = _get_outline(component)
        visible_area = outline.difference(covered).area
        if visible_area >= max(_MIN_VISIBLE_AREA, 0.06 * outline.area):
            visible.append((visible_area, component, outline))
            covered = covered.union(outline)
    largest = sorted(visible, key=lambda entry: -entry[0])[:MAX_SHAPE_COUNT]
    # The largest visible surface has the true colour; backs and arms above it are darker.
    reference_elevation = largest[0][1].elevation if largest else 0
    shapes = []
    for _, component, outline in sorted(largest, key=lambda entry: entry[1].elevation):
        shade = 1 - min(0.45 * abs(float(component.elevation - reference_elevation)), 0.14)
        shapes += _create_shapes(outline, component.material.color, shade)
    if shapes:
        return shapes
    vertices = np.concatenate([part.mesh.vertices for part in model.parts])
    points = ((vertices - bounds.mean(axis=0)) / np.ptp(bounds, axis=0))[:, ::2]
    return _create_shapes(shapely.LineString(points).convex_hull.simplify(_TOLERANCE), None, 1)
