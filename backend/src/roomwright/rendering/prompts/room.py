"""What the interpreter needs to know of the scene: its furniture, colours and obstacles."""

import math
from collections.abc import Collection

import numpy as np

from roomwright.plans.entities import FloorMaterial
from roomwright.rendering.prompts.terms import Surface, Target
from roomwright.rendering.scene_input import (
    MeshMaterial,
    RenderCamera,
    RenderItem,
    RenderMesh,
    SceneInput,
)
from roomwright.rendering.style import KINDS_BY_CATEGORY, FurnitureKind

Vector = tuple[float, float, float]

ASPECT_RATIO = 16 / 9
MAX_LEVEL_PITCH_DEG = 25
CENTIMETERS_PER_METER = 100
# Stands in for a surface that no ray from the camera meets.
NEUTRAL_COLOR = "#E4E1DA"
MIN_DETERMINANT = 1e-12
MESH_MATERIALS_BY_SURFACE = {
    Surface.WALLS: {MeshMaterial.WALL},
    Surface.CEILING: {MeshMaterial.CEILING},
    Surface.FLOOR: {MeshMaterial(material) for material in FloorMaterial},
}


def get_direction(yaw_deg: float, pitch_deg: float = 0) -> Vector:
    """Return a unit vector in plan x, plan y and height."""
    yaw, pitch = math.radians(yaw_deg), math.radians(pitch_deg)
    return math.cos(yaw) * math.cos(pitch), math.sin(yaw) * math.cos(pitch), math.sin(pitch)


def list_items(scene: SceneInput, kinds: Collection[Target]) -> list[RenderItem]:
    """Return the items of `kinds`, the nearest to the camera first."""
    camera = scene.camera
    items = [item for item in scene.items if KINDS_BY_CATEGORY.get(item.category or "") in kinds]
    return sorted(items, key=lambda item: math.hypot(item.x - camera.x, item.y - camera.y))


def may_be_in_view(scene: SceneInput, kind: FurnitureKind) -> bool:
    """Return False only if every item of `kind` is beside or behind the camera."""
    camera = scene.camera
    half_fov = math.atan(math.tan(math.radians(camera.vertical_fov_deg / 2)) * ASPECT_RATIO)

    def is_within_angle(item: RenderItem) -> bool:
        distance_cm = math.hypot(item.x - camera.x, item.y - camera.y)
        radius_cm = math.hypot(item.width_cm, item.depth_cm) / 2
        bearing = math.atan2(item.y - camera.y, item.x - camera.x) - math.radians(camera.yaw)
        return distance_cm <= radius_cm or (
            abs(math.remainder(bearing, math.tau)) <= half_fov + math.asin(radius_cm / distance_cm)
        )

    items = list_items(scene, {kind})
    # A tilted camera sees more to its sides.
    is_tilted = scene.is_cutaway or abs(camera.pitch) > MAX_LEVEL_PITCH_DEG
    return any(is_tilted or is_within_angle(item) for item in items)


def cast_ray(
    meshes: list[RenderMesh], camera: RenderCamera, direction: Vector
) -> tuple[float, RenderMesh] | None:
    """Return the distance in centimetres to the first mesh on the ray, and that mesh."""
    if not meshes:
        return None
    triangle_lists = [mesh.decode_triangles() for mesh in meshes]
    # Meshes have Y up.
    triangles = (
        np.concatenate(triangle_lists)[:, :, [0, 2, 1]].astype(float) * CENTIMETERS_PER_METER
    )
    # The Möller-Trumbore test.
    first_edges = triangles[:, 1] - triangles[:, 0]
    second_edges = triangles[:, 2] - triangles[:, 0]
    offsets = np.array([camera.x, camera.y, camera.z]) - triangles[:, 0]
    crossed_direction = np.cross(direction, second_edges)
    crossed_offsets = np.cross(offsets, first_edges)
    determinants = np.vecdot(first_edges, crossed_direction)
    determinants[np.abs(determinants) < MIN_DETERMINANT] = np.nan
    u = np.vecdot(offsets, crossed_direction) / determinants
    v = crossed_offsets @ direction / determinants
    distances = np.vecdot(second_edges, crossed_offsets) / determinants
    distances[~((u >= 0) & (v >= 0) & (u + v <= 1) & (distances >= 0))] = np.inf
    index = int(distances.argmin())
    if np.isinf(distances[index]):
        return None
    mesh_ends = np.cumsum([len(triangle_list) for triangle_list in triangle_lists])
    return float(distances[index]), meshes[int(np.searchsorted(mesh_ends, index, side="right"))]


def find_surface_mesh(scene: SceneInput, surface: Surface) -> RenderMesh | None:
    """Return the mesh of `surface` that the camera faces, or else one around it."""
    camera = scene.camera
    meshes = [mesh for mesh in scene.meshes if mesh.material in MESH_MATERIALS_BY_SURFACE[surface]]
    directions = [get_direction(camera.yaw, pitch) for pitch in (camera.pitch, -89, 89)]
    directions += [get_direction(camera.yaw + turn) for turn in (30, -30, 180)]
    hits = (cast_ray(meshes, camera, direction) for direction in directions)
    return next((hit[1] for hit in hits if hit), None)


def find_plan_color(scene: SceneInput, target: Target) -> str:
    """Return the plan's own colour of the `target` that the camera is nearest to or faces."""
    if isinstance(target, FurnitureKind):
        return next((item.color for item in list_items(scene, {target})), NEUTRAL_COLOR)
    mesh = find_surface_mesh(scene, target)
    return mesh.color if mesh else NEUTRAL_COLOR
