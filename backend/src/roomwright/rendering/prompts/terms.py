"""The meanings that a phrase of a prompt can have."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Literal

from roomwright.rendering.style import (
    FlooringMaterial,
    FurnitureKind,
    FurnitureMaterial,
    SurfaceMaterial,
)


class Surface(StrEnum):
    """The values are field names of `Palette`."""

    WALLS = auto()
    CEILING = auto()
    FLOOR = auto()


Target = Surface | FurnitureKind
LightAxis = Literal["warmth", "brightness"]


class TermKind(StrEnum):
    UNKNOWN = auto()
    FILLER = auto()

    COMMA = auto()
    CONJUNCTION = auto()
    BOUNDARY = auto()

    TARGET = auto()
    COLOR = auto()
    MATERIAL = auto()
    STYLE = auto()
    TIME = auto()
    LIGHT = auto()
    LIGHT_SOURCE = auto()
    SWITCH_OFF = auto()
    WINDOW = auto()

    NEGATION = auto()
    REMOVAL = auto()
    ADDITION = auto()
    PRESERVATION = auto()
    EXCESS = auto()
    INCREASE = auto()
    SUFFICIENCY = auto()
    STATE = auto()
    CONTRAST = auto()
    MATCH = auto()
    LOCATION = auto()
    POSITION = auto()
    AMOUNT = auto()

    TURN = auto()
    MOVE = auto()
    FOCUS = auto()
    DIRECTION = auto()
    NUMBER = auto()
    UNIT = auto()

    PICTURE = auto()
    ORDINAL = auto()
    PREVIOUS = auto()
    RETURN = auto()
    ORIGINAL = auto()
    RESTART = auto()
    REPEAT = auto()


@dataclass(frozen=True)
class NamedColor:
    name: str
    hex: str
    # A word such as "green", which a more exact colour before it overrides.
    is_family: bool = False


@dataclass(frozen=True, kw_only=True)
class Material:
    """A material's value for each kind of target, or None where it does not apply."""

    name: str
    rank: int
    target: Target
    surface: SurfaceMaterial | None = None
    floor: FlooringMaterial | None = None
    furniture: FurnitureMaterial | None = None
    color: str | None = None
    # Its colour is not applied to something that is wooden already.
    is_generic_wood: bool = False

    def get_value(
        self, target: Target
    ) -> SurfaceMaterial | FlooringMaterial | FurnitureMaterial | None:
        if isinstance(target, FurnitureKind):
            return self.furniture
        return self.floor if target is Surface.FLOOR else self.surface


@dataclass(frozen=True, kw_only=True)
class LightWord:
    axis: LightAxis
    step: int
    is_comparative: bool
    shades: Literal["only", "always", "color", "never"]


@dataclass(frozen=True)
class Term:
    """Only the field that belongs to `kind` is set."""

    kind: TermKind
    # Of a style, time, amount, direction or unit.
    id: str = ""
    number: float = 0
    targets: tuple[Target, ...] = ()
    color: NamedColor | None = None
    material: Material | None = None
    light: LightWord | None = None
