"""The surfaces of walls, floors, ceilings and joinery, in a palette's finishes."""

from collections.abc import Iterator
from dataclasses import replace

import numpy as np
import shapely

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.materials import decode_color
from roomwright.rendering.engine.lighting import Lighting, get_luminance
from roomwright.rendering.engine.materials import MaterialName
from roomwright.rendering.engine.space import Space
from roomwright.rendering.engine.surface import (
    METERS_PER_CM,
    Surface,
    create_flat_mesh,
    map_building,
)
from roomwright.rendering.scene_input import MeshMaterial, RenderMesh, SceneInput
from roomwright.rendering.style import FlooringMaterial, Palette, SurfaceFinish, SurfaceMaterial

_SURFACE_MATERIALS: dict[SurfaceMaterial, MaterialName] = {
    SurfaceMaterial.PAINT: "emulsion",
    SurfaceMaterial.PLASTER: "plaster",
    SurfaceMaterial.BRICK: "brick",
    SurfaceMaterial.PANELING: "paneling",
    SurfaceMaterial.WOOD: "cladding",
    SurfaceMaterial.TILES: "wall_tiles",
    SurfaceMaterial.CONCRETE: "concrete",
    SurfaceMaterial.MARBLE: "marble_slabs",
}
_FLOOR_MATERIALS: dict[FlooringMaterial, MaterialName] = {
    FlooringMaterial.PLAIN: "paint",
    FlooringMaterial.PLANKS: "planks",
    FlooringMaterial.HERRINGBONE: "herringbone",
    FlooringMaterial.TILES: "floor_tiles",
    FlooringMaterial.CARPET: "pile",
    FlooringMaterial.CONCRETE: "concrete",
    FlooringMaterial.MARBLE: "marble_slabs",
}
# A ceiling glows by this much of the ambient light, as under a photographer's bounced flash.
_CEILING_GLOW_RATIO = 1.9
# Seen from a room, a sunlit terrace would otherwise burn out to white.
_TERRACE_DARKENING = 0.25
_MAX_METAL_LUMINANCE = 0.2
_METAL_COLOR = "#3A3B3D"
_SECTION_COLOR = "#E9E7E2"
# Just under the slab that the plan stands on.
_GROUND_HEIGHT = -0.121
_STUDIO_GROUND_RADIUS = 4_000
_LAWN_RADIUS = 13.5
_STUDIO_GROUND_COLOR = "#B9BDC2"
_LAWN_COLOR = "#8C9A62"


def _create_surface(
    triangles: FloatArray, material: MaterialName, color: str, rotation_deg: float = 0
) -> Surface:
    mesh = create_flat_mesh(triangles)
    return Surface(mesh, map_building(mesh, rotation_deg), material, decode_color(color))


def _apply_finish(triangles: FloatArray, color: str, finish: SurfaceFinish) -> Surface:
    material = _SURFACE_MATERIALS[finish.material or SurfaceMaterial.PAINT]
    return _create_surface(triangles, material, finish.color or color)


def _create_floors(
    source: RenderMesh, triangles: FloatArray, space: Space, palette: Palette
) -> Iterator[Surface]:
    x, _, y = triangles.mean(axis=1).T / METERS_PER_CM
    is_indoor = shapely.contains_xy(space.indoor_floor, x, y)
    own_material = FlooringMaterial(source.material)
    indoor_material = _FLOOR_MATERIALS[palette.floor.material or own_material]
    indoor_color, rotation_deg = palette.floor.color or source.color, source.pattern_rotation_deg
    yield _create_surface(triangles[is_indoor], indoor_material, indoor_color, rotation_deg)
    outdoor_material = _FLOOR_MATERIALS[own_material]
    terrace = _create_surface(triangles[~is_indoor], outdoor_material, source.color, rotation_deg)
    if space.is_camera_inside:
        terrace = replace(terrace, color=_TERRACE_DARKENING * terrace.color)
    yield terrace


def _create_surfaces(
    source: RenderMesh, space: Space, palette: Palette, lighting: Lighting
) -> Iterator[Surface]:
    triangles = source.decode_triangles().astype(float)
    match source.material:
        case MeshMaterial.GLASS:
            # Clean panes do not show in a photograph, and would only add noise.
            return
        case MeshMaterial.WALL:
            is_slab = triangles[..., 1].max(axis=1) <= 0
            yield _create_surface(triangles[is_slab], "concrete", source.color)
            yield _apply_finish(triangles[~is_slab], source.color, palette.walls)
        case MeshMaterial.WALL_TOP:
            yield _create_surface(triangles, "matte", _SECTION_COLOR)
        case MeshMaterial.TRIM if get_luminance(decode_color(source.color)) < _MAX_METAL_LUMINANCE:
            yield _create_surface(triangles, "metal", _METAL_COLOR)
        case MeshMaterial.TRIM:
            yield _create_surface(triangles, "paint", source.color)
        case MeshMaterial.CEILING:
            ceiling = _apply_finish(triangles, source.color, palette.ceiling)
            is_underside = ceiling.mesh.normals[:, 1:2] < 0
            glow = _CEILING_GLOW_RATIO * is_underside * np.array(lighting.ambient_light)
            yield replace(ceiling, emission=glow * ceiling.color, indirect_emission=glow)
        case _:
            yield from _create_floors(source, triangles, space, palette)


def _create_ground(scene: SceneInput) -> Surface:
    """Create a studio floor for a cutaway, or else a lawn that ends at the backdrop's hedge."""
    eye = np.array((scene.camera.x, 0, scene.camera.y)) * METERS_PER_CM
    reaches = (np.abs(mesh.decode_triangles() - eye).max() for mesh in scene.meshes)
    radius = _STUDIO_GROUND_RADIUS if scene.is_cutaway else max([_LAWN_RADIUS, *reaches])
    angles = np.linspace(0, -2 * np.pi, 49)
    rim = radius * np.stack([np.cos(angles), 0 * angles, np.sin(angles)], axis=1)
    triangles = np.stack([0 * rim[1:], rim[:-1], rim[1:]], axis=1) + eye
    triangles[..., 1] = _GROUND_HEIGHT
    if scene.is_cutaway:
        return _create_surface(triangles, "matte", _STUDIO_GROUND_COLOR)
    return _create_surface(triangles, "pile", _LAWN_COLOR)


def create_building(
    scene: SceneInput, space: Space, palette: Palette, lighting: Lighting
) -> list[Surface]:
    surfaces = [
        surface
        for source in scene.meshes
        for surface in _create_surfaces(source, space, palette, lighting)
    ]
    return surfaces if space.is_camera_inside else [*surfaces, _create_ground(scene)]
