"""What the app sends to be rendered. Lengths are plan centimetres unless a field says otherwise."""

import base64
from enum import StrEnum
from typing import Annotated, Self

import numpy as np
from numpy.typing import NDArray
from pydantic import Field, StringConstraints, model_validator

from roomwright import limits
from roomwright.plans.entities import (
    MAX_POLYGON_POINT_COUNT,
    MAX_SPAN_CM,
    Color,
    CoordinateCm,
    ItemSizeCm,
)
from roomwright.schemas import ApiModel, Slug

MAX_MESH_COUNT = 2 * limits.MAX_WALL_COUNT + 2 * limits.MAX_ROOM_COUNT
_CHARACTERS_PER_TRIANGLE = 48
# A wall's thickness and an open door reach past the limit of its centre line.
_MAX_COORDINATE_METERS = 2 * limits.MAX_COORDINATE_CM / 100
# An orbit camera backs away until the largest plan fits in its view.
_MAX_CAMERA_COORDINATE_CM = 20 * limits.MAX_COORDINATE_CM

CameraCoordinateCm = Annotated[
    float, Field(ge=-_MAX_CAMERA_COORDINATE_CM, le=_MAX_CAMERA_COORDINATE_CM)
]
HeightCm = Annotated[float, Field(ge=0, le=2 * limits.MAX_WALL_HEIGHT_CM)]
AngleDeg = Annotated[float, Field(ge=-360, le=360)]


class MeshMaterial(StrEnum):
    """The solid and glass materials of the app's `domain/scene`."""

    WALL = "wall"
    WALL_TOP = "wallTop"
    TRIM = "trim"
    GLASS = "glass"
    CEILING = "ceiling"
    PLAIN = "plain"
    PLANKS = "planks"
    HERRINGBONE = "herringbone"
    TILES = "tiles"
    CARPET = "carpet"
    CONCRETE = "concrete"


class RenderCamera(ApiModel):
    """`x` and `y` are a plan point and `z` is the height above the floor, in centimetres.

    `yaw` is a plan angle in degrees: 0 looks along +x and 90 along +y, so it grows in a turn to the
    right. A positive `pitch` looks up.
    """

    x: CameraCoordinateCm
    y: CameraCoordinateCm
    z: float = Field(gt=0, le=_MAX_CAMERA_COORDINATE_CM)
    yaw: AngleDeg
    pitch: float = Field(ge=-90, le=90)
    vertical_fov_deg: float = Field(ge=10, le=100)


class RenderMesh(ApiModel):
    """Flat triangles of one material and colour.

    `triangles` is Base64 of little-endian 32-bit floats, nine for each triangle: three corners in
    metres with Y up, counter-clockwise seen from the front.
    """

    material: MeshMaterial
    color: Color
    pattern_rotation_deg: AngleDeg
    triangles: Annotated[
        str,
        StringConstraints(
            pattern=r"^(?:[A-Za-z0-9+/]{48})+$",
            max_length=limits.MAX_RENDER_TRIANGLE_COUNT * _CHARACTERS_PER_TRIANGLE,
        ),
    ]

    def decode_triangles(self) -> NDArray[np.float32]:
        """Return an array indexed by triangle, corner and axis."""
        return np.frombuffer(base64.b64decode(self.triangles), "<f4").reshape(-1, 3, 3)

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        # NaN fails the comparison too.
        if not (np.abs(self.decode_triangles()) <= _MAX_COORDINATE_METERS).all():
            raise ValueError(f"triangles must lie within {_MAX_COORDINATE_METERS:.0f} m of 0")
        return self


class RenderWindow(ApiModel):
    """An opening that lets daylight into a room, by its centre on the wall's centre line."""

    x: CoordinateCm
    y: CoordinateCm
    inward_angle_deg: AngleDeg
    width_cm: float = Field(ge=1, le=MAX_SPAN_CM)
    height_cm: HeightCm = Field(ge=1)
    sill_cm: HeightCm
    wall_thickness_cm: float = Field(ge=0, le=limits.MAX_WALL_THICKNESS_CM)
    is_door: bool


class RenderRoom(ApiModel):
    """An indoor room. `polygon` is the outline of its floor."""

    polygon: list[tuple[CoordinateCm, CoordinateCm]] = Field(
        min_length=3, max_length=MAX_POLYGON_POINT_COUNT, fail_fast=True
    )
    height_cm: HeightCm = Field(ge=limits.MIN_WALL_HEIGHT_CM)


class RenderItem(ApiModel):
    """A `PlacedItem`. With a null `modelKey` it is drawn as a box, as in the 3D view."""

    model_key: Slug | None
    category: Slug | None
    x: CoordinateCm
    y: CoordinateCm
    rotation_deg: AngleDeg
    width_cm: ItemSizeCm
    depth_cm: ItemSizeCm
    height_cm: ItemSizeCm
    elevation_cm: float = Field(ge=0, le=limits.MAX_ITEM_ELEVATION_CM)
    color: Color


class SceneInput(ApiModel):
    """`isCutaway` marks an orbit view: no ceilings, and the near walls cut down."""

    camera: RenderCamera
    is_cutaway: bool
    meshes: list[RenderMesh] = Field(max_length=MAX_MESH_COUNT, fail_fast=True)
    windows: list[RenderWindow] = Field(max_length=limits.MAX_OPENING_COUNT, fail_fast=True)
    rooms: list[RenderRoom] = Field(max_length=limits.MAX_ROOM_COUNT, fail_fast=True)
    items: list[RenderItem] = Field(max_length=limits.MAX_ITEM_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_triangle_count(self) -> Self:
        count = sum(len(mesh.triangles) for mesh in self.meshes) // _CHARACTERS_PER_TRIANGLE
        if count > limits.MAX_RENDER_TRIANGLE_COUNT:
            raise ValueError(
                f"meshes hold {count} triangles; the limit is {limits.MAX_RENDER_TRIANGLE_COUNT}"
            )
        return self
