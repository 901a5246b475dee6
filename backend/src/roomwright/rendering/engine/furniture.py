"""The surfaces of the placed items, in a palette's finishes."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from functools import cache

import numpy as np

from roomwright.catalog.modeling import (
    FloatArray,
    Material,
    Mesh,
    Model,
    Part,
    create_box,
    fit_model,
)
from roomwright.catalog.modeling.glb import load_glb
from roomwright.catalog.modeling.materials import MaterialKind, decode_color
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.materials import MaterialName
from roomwright.rendering.engine.surface import METERS_PER_CM, Surface, map_pieces
from roomwright.rendering.scene_input import RenderItem
from roomwright.rendering.style import (
    KINDS_BY_CATEGORY,
    FurnitureFinish,
    FurnitureKind,
    FurnitureMaterial,
    Palette,
)

# Returns the GLB of a model key, or None if there is no such model.
GlbLoader = Callable[[str], bytes | None]

# Bounds memory and set-up time. The items that matter least to the picture become boxes.
MAX_TRIANGLE_COUNT = 900_000
MAX_MODEL_COUNT = 200
# An item outside the frame counts as being this many times as far away.
_OUT_OF_FRAME_PENALTY = 3

_MATERIALS_BY_KIND: dict[MaterialKind, MaterialName] = {
    "fabric": "fabric", "velvet": "velvet", "leather": "leather", "wood": "wood", "paint": "paint",
    "plastic": "plastic", "metal": "metal", "chrome": "chrome", "mirror": "mirror",
    "glass": "glass", "stone": "marble", "ceramic": "ceramic", "rattan": "rattan",
    "foliage": "foliage", "emissive": "matte",
}  # fmt: skip
_MATERIALS_BY_FINISH: dict[FurnitureMaterial | None, MaterialName] = {
    FurnitureMaterial.FABRIC: "fabric",
    FurnitureMaterial.VELVET: "velvet",
    FurnitureMaterial.LEATHER: "leather",
    FurnitureMaterial.WOOD: "wood",
    FurnitureMaterial.PAINT: "paint",
    FurnitureMaterial.METAL: "metal",
    FurnitureMaterial.MARBLE: "marble",
    FurnitureMaterial.RATTAN: "rattan",
}
_NO_FINISH = FurnitureFinish()
# Cloth with every linear channel above this is bed linen, which stays white.
_MIN_LINEN_CHANNEL = 0.6
_BOX_MODEL = Model((Part(Material("paint"), create_box(50, 50, 50)),))


@dataclass(frozen=True)
class PlacedModel:
    item: RenderItem
    model: Model


def get_kind(item: RenderItem) -> FurnitureKind | None:
    return KINDS_BY_CATEGORY.get(item.category or "")


def get_center(item: RenderItem) -> FloatArray:
    center_cm: FloatArray = np.array([item.x, item.elevation_cm + item.height_cm / 2, item.y])
    return center_cm * METERS_PER_CM


def load_models(items: Iterable[RenderItem], camera: Camera, load: GlbLoader) -> list[PlacedModel]:
    """Give each item its model, nearest first, until the budget of triangles or models is spent."""

    @cache
    def load_model(model_key: str) -> Model:
        is_allowed = load_model.cache_info().currsize < MAX_MODEL_COUNT
        data = load(model_key) if is_allowed else None
        return _BOX_MODEL if data is None else load_glb(data)

    def get_priority(item: RenderItem) -> float:
        x, _, depth = camera.project_points(get_center(item))
        distance = float(np.linalg.norm(get_center(item) - camera.origin))
        return distance if depth > 0 and abs(x) < 1.2 else distance * _OUT_OF_FRAME_PENALTY

    placed_models, triangle_count = [], 0
    for item in sorted(items, key=get_priority):
        is_in_budget = triangle_count < MAX_TRIANGLE_COUNT
        model = load_model(item.model_key) if item.model_key and is_in_budget else _BOX_MODEL
        triangle_count += model.triangle_count
        placed_models.append(PlacedModel(item, model))
    return placed_models


def _place_mesh(mesh: Mesh, item: RenderItem) -> Mesh:
    position = np.array([item.x, item.elevation_cm, item.y]) * METERS_PER_CM
    return mesh.rotate_y(-item.rotation_deg).translate(*position)


def _get_look(material: Material, item: RenderItem, palette: Palette) -> tuple[MaterialName, str]:
    kind = get_kind(item)
    name = _MATERIALS_BY_KIND[material.kind]
    if kind is FurnitureKind.RUG and name == "fabric":
        name = "pile"
    if material.color is None:
        finish = palette.furniture.get(kind, _NO_FINISH) if kind else _NO_FINISH
        return _MATERIALS_BY_FINISH.get(finish.material, name), finish.color or item.color
    is_accent = name == "fabric" and decode_color(material.color).min() < _MIN_LINEN_CHANNEL
    if is_accent and kind in (FurnitureKind.BED, FurnitureKind.SOFA):
        # Throws and scatter cushions are part of these models.
        cushions = palette.furniture.get(FurnitureKind.CUSHIONS, _NO_FINISH)
        return name, cushions.color or material.color
    return name, material.color


def create_item_surfaces(placed: PlacedModel, palette: Palette) -> Iterator[Surface]:
    item = placed.item
    size = np.array([item.width_cm, item.depth_cm, item.height_cm]) * METERS_PER_CM
    for part in fit_model(placed.model, *size).parts:
        mesh, uvs = map_pieces(part.mesh)
        material, color = _get_look(part.material, item, palette)
        linear_color = decode_color(color)
        emission = linear_color * (part.material.kind == "emissive")
        yield Surface(_place_mesh(mesh, item), uvs, material, linear_color, emission)
