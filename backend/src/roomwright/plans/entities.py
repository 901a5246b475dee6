"""The entities of a plan, with the rules that each must satisfy by itself."""

import math
from collections.abc import Iterable
from enum import StrEnum
from typing import Annotated, Self, TypeVar

from pydantic import Field, StringConstraints, model_validator

from roomwright import limits
from roomwright.schemas import MAX_SAFE_INTEGER, SINGLE_LINE_PATTERN, ApiModel, Slug

# A ring can pass along both sides of a wall.
MAX_POLYGON_POINT_COUNT = 2 * limits.MAX_WALL_COUNT
# A mitred face can be longer than its centre line.
MAX_FACE_LENGTH_CM = 2 * limits.MAX_WALL_LENGTH_CM
MAX_SPAN_CM = limits.MAX_WALL_LENGTH_CM + limits.GEOMETRY_TOLERANCE_CM

EntityId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,36}$")]
Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-F]{6}$")]
CoordinateCm = Annotated[float, Field(ge=-limits.MAX_COORDINATE_CM, le=limits.MAX_COORDINATE_CM)]
# The lower bound depends on the product.
ItemSizeCm = Annotated[float, Field(gt=0, le=limits.MAX_ITEM_SIZE_CM)]
EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
RoomLabel = Annotated[
    str, StringConstraints(max_length=limits.MAX_ROOM_LABEL_LENGTH, pattern=SINGLE_LINE_PATTERN)
]


class WallKind(StrEnum):
    WALL = "wall"
    RAILING = "railing"
    DIVIDER = "divider"


class WallSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class WallEnd(StrEnum):
    START = "start"
    END = "end"


class OpeningType(StrEnum):
    DOOR = "door"
    WINDOW = "window"


class OpeningStyle(StrEnum):
    SINGLE = "single"
    DOUBLE = "double"
    SLIDING = "sliding"
    DOORWAY = "doorway"
    FULL_HEIGHT = "fullHeight"


class RoomKind(StrEnum):
    INDOOR = "indoor"
    OUTDOOR = "outdoor"
    SOLID = "solid"


class FloorMaterial(StrEnum):
    PLAIN = "plain"
    PLANKS = "planks"
    HERRINGBONE = "herringbone"
    TILES = "tiles"
    CARPET = "carpet"
    CONCRETE = "concrete"


class Entity(ApiModel):
    id: EntityId
    updated_at: EpochMilliseconds


class LockedLength(ApiModel):
    side: WallSide
    length_cm: float = Field(gt=0, le=MAX_FACE_LENGTH_CM)


class Wall(Entity):
    """A wall, stored by its centre line."""

    kind: WallKind
    x1: CoordinateCm
    y1: CoordinateCm
    x2: CoordinateCm
    y2: CoordinateCm
    thickness_cm: float = Field(ge=limits.MIN_WALL_THICKNESS_CM, le=limits.MAX_WALL_THICKNESS_CM)
    height_cm: float = Field(ge=limits.MIN_WALL_HEIGHT_CM, le=limits.MAX_WALL_HEIGHT_CM)
    color_left: Color
    color_right: Color
    locked_length: LockedLength | None

    @property
    def length_cm(self) -> float:
        return math.hypot(self.x2 - self.x1, self.y2 - self.y1)

    @model_validator(mode="after")
    def check_length(self) -> Self:
        min_length_cm = limits.MIN_WALL_LENGTH_CM - limits.GEOMETRY_TOLERANCE_CM
        if not min_length_cm <= self.length_cm <= MAX_SPAN_CM:
            raise ValueError(
                f"length is {self.length_cm:.2f} cm; it must be from "
                f"{limits.MIN_WALL_LENGTH_CM} to {limits.MAX_WALL_LENGTH_CM} cm"
            )
        return self


class Opening(Entity):
    """A door or window. `offsetCm` runs along the wall from (x1, y1) to the near edge."""

    wall_id: EntityId
    type: OpeningType
    style: OpeningStyle
    offset_cm: float = Field(ge=-limits.GEOMETRY_TOLERANCE_CM, le=MAX_SPAN_CM)
    width_cm: float = Field(
        ge=limits.MIN_OPENING_SIZE_CM - limits.GEOMETRY_TOLERANCE_CM, le=MAX_SPAN_CM
    )
    height_cm: float = Field(
        ge=limits.MIN_OPENING_SIZE_CM - limits.GEOMETRY_TOLERANCE_CM,
        le=limits.MAX_WALL_HEIGHT_CM + limits.GEOMETRY_TOLERANCE_CM,
    )
    sill_cm: float = Field(ge=0, le=limits.MAX_WALL_HEIGHT_CM)
    hinge_side: WallEnd
    swing_direction: WallSide


class Room(Entity):
    """A room. `polygon` is the outer ring along the centre lines of its walls."""

    kind: RoomKind
    is_enclosed: bool
    polygon: list[tuple[CoordinateCm, CoordinateCm]] = Field(
        min_length=3, max_length=MAX_POLYGON_POINT_COUNT, fail_fast=True
    )
    label: RoomLabel | None
    floor_color: Color
    floor_material: FloorMaterial


class PlacedItem(Entity):
    """A product in a plan, stored by its centre.

    `rotationDeg` turns it clockwise on the screen. At 0 its width runs along x and its front faces
    +y. A null `variant` is the product's default.
    """

    product_id: Slug
    variant: Slug | None
    x: CoordinateCm
    y: CoordinateCm
    rotation_deg: float = Field(ge=0, le=360)
    width_cm: ItemSizeCm
    depth_cm: ItemSizeCm
    height_cm: ItemSizeCm
    elevation_cm: float = Field(ge=0, le=limits.MAX_ITEM_ELEVATION_CM)
    color: Color
    locked: bool


EntityT = TypeVar("EntityT", bound=Entity)


def filter_by_type(entities: Iterable[Entity], entity_type: type[EntityT]) -> list[EntityT]:
    return [entity for entity in entities if isinstance(entity, entity_type)]
